// Our record of the player's queue: the sounding clip, then those that wait.
import type { Clip } from './clips/Clip';
import type { PlaybackConfig } from './config';
import type { Step } from './plan';
import { playsStraight } from './timeline';

export interface Queued extends Clip {
  id: string;
  /** The last segment to be heard. Earlier than the file's last when the plan turns elsewhere. */
  lastIndex: number;
}

/** Enough to ride out a short outage, without spending much data that a skip would waste. */
const AHEAD_MS = 45_000;
const LEAST_CLIPS = 3;
const MOST_CLIPS = 20;

let clipsMade = 0;

export const lastSegment = ({ segments, lastIndex }: Queued) => segments[lastIndex]!;

export const endsEarly = ({ segments, lastIndex }: Queued) => lastIndex < segments.length - 1;

export class ClipQueue {
  private clips: Queued[] = [];

  get active(): Queued | undefined {
    return this.clips[0];
  }

  get upcoming(): Queued | undefined {
    return this.clips[1];
  }

  get lastStep(): Step {
    return lastSegment(this.clips[this.clips.length - 1]!).step;
  }

  add(clip: Clip): Queued {
    const queued = { ...clip, id: String(++clipsMade), lastIndex: clip.segments.length - 1 };
    this.clips.push(queued);
    return queued;
  }

  /** Drops what has played, and gives the track's clip if it is one of ours. */
  advanceTo(trackId: string | null): Queued | undefined {
    const index = this.clips.findIndex(({ id }) => id === trackId);
    if (index < 0) return undefined;
    this.clips.splice(0, index).forEach((clip) => clip.release());
    return this.active;
  }

  dropFrom(index: number): void {
    this.clips.splice(index).forEach((clip) => clip.release());
  }

  /** Ends the active clip after the segment now sounding, unless the plan still runs along it. */
  fitActive(config: PlaybackConfig, soundingIndex: number): void {
    const clip = this.active!;
    const straight = playsStraight(config, clip.segments.slice(soundingIndex));
    clip.lastIndex = straight ? clip.segments.length - 1 : soundingIndex;
  }

  wantsMore(positionMs: number, speed: number): boolean {
    const { length } = this.clips;
    const aheadMs = this.clips.reduce((sum, clip) => sum + lastSegment(clip).endMs, -positionMs);
    return length < LEAST_CLIPS || (length < MOST_CLIPS && aheadMs / speed < AHEAD_MS);
  }
}
