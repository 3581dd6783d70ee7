// The player with its commands in single file, and a memory of whether we told it to play.
import { createQueue } from '@/device/createQueue';
import type { Player, PlayerStatus } from '@/device/player/Player';

export class Deck {
  private readonly inTurn = createQueue();
  private toldToPlay = false;

  constructor(readonly player: Player) {}

  /** Runs the task once every earlier one has finished. */
  use<Result>(task: (player: Player) => Promise<Result>): Promise<Result> {
    return this.inTurn(() => task(this.player));
  }

  /** Call it inside `use`. */
  async setPlaying(playing: boolean): Promise<void> {
    this.toldToPlay = playing;
    await (playing ? this.player.play() : this.player.pause());
  }

  /** The system paused it: headphones came out, or the browser refused to play. */
  pausedItself({ playWhenReady }: PlayerStatus): boolean {
    return this.toldToPlay && !playWhenReady;
  }
}
