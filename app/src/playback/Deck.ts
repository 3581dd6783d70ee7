// The player with its commands in single file, and a memory of whether we told it to play.
import type { Player, PlayerStatus } from '@/device/player/Player';

export class Deck {
  private last: Promise<unknown> = Promise.resolve();
  private toldToPlay = false;

  constructor(readonly player: Player) {}

  /** Runs the task once every earlier one has finished. */
  use<Result>(task: (player: Player) => Promise<Result>): Promise<Result> {
    const result = this.last.then(() => task(this.player));
    this.last = result.catch(() => {});
    return result;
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
