// The player with its commands in single file, and a memory of whether we told it to play.
import pLimit from 'p-limit';
import type { OpenFile } from '@/device/files/Files';
import type { Caption, Player, PlayerStatus, Track } from '@/device/player/Player';

const SILENCE_ID = 'silence';

export class Deck {
  private readonly inTurn = pLimit(1);
  private toldToPlay = false;
  private silence: OpenFile | null = null;

  constructor(readonly player: Player) {}

  /** Runs the task once every earlier one has finished. The other commands belong inside one. */
  use<Result>(task: (player: Player) => Promise<Result>): Promise<Result> {
    return this.inTurn(() => task(this.player));
  }

  async load(track: Track, startMs: number, speed: number): Promise<void> {
    this.toldToPlay = false;
    await this.player.load(track, startMs);
    await this.player.setSpeed(speed);
    this.silence?.release();
    this.silence = null;
  }

  async setPlaying(playing: boolean): Promise<void> {
    this.toldToPlay = playing;
    await (playing ? this.player.play() : this.player.pause());
  }

  get playsSilence(): boolean {
    return this.silence !== null && this.toldToPlay;
  }

  /**
   * Fills a wait. Unlike a pause, it drops the stream that stalled, keeps a locked iPhone awake,
   * and still lets unplugged headphones pause.
   */
  async playSilence(silence: OpenFile, caption: Caption): Promise<void> {
    await this.load({ id: SILENCE_ID, url: silence.url, ...caption }, 0, 1);
    this.silence = silence;
    await this.setPlaying(true);
  }

  /** The system paused it: headphones came out, or the browser refused to play. */
  pausedItself({ playWhenReady }: PlayerStatus): boolean {
    return this.toldToPlay && !playWhenReady;
  }
}
