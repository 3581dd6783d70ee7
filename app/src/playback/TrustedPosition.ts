// How far the player is into its track. Phones report stale positions after a seek or a new track.
import type { PlayerStatus } from '@/device/player/Player';
import { SPEED } from './options';

/** A seek may land this far past its target. */
const SEEK_ERROR_MS = 60;
/** After this long the player is believed, wherever it says that it is. */
const SETTLED_MS = 2000;

export class TrustedPosition {
  /** It never goes back within a track, and so holds the target while a seek settles. */
  ms = 0;
  /** The track has played, so the player's position is its own even while it waits. */
  private begun = false;
  private sought = { ms: 0, at: 0 };

  seekTo(ms: number): void {
    this.ms = ms;
    this.sought = { ms, at: Date.now() };
  }

  take({ state, positionMs }: PlayerStatus, isNewTrack: boolean): void {
    if (isNewTrack) [this.ms, this.sought.at] = [0, 0];
    this.begun = state === 'playing' || (this.begun && !isNewTrack);
    const sinceMs = Date.now() - this.sought.at;
    const reachable =
      sinceMs > SETTLED_MS || positionMs <= this.sought.ms + sinceMs * SPEED.max + SEEK_ERROR_MS;
    if (reachable && (this.begun || state === 'paused')) this.ms = Math.max(this.ms, positionMs);
  }
}
