// An audio element's clock jumps a little when a file starts, then stands until the sound reaches the
// speaker. That delay belongs to the output, so each start tells how long the next will take.

type Playing = Pick<HTMLMediaElement, 'currentTime' | 'playbackRate'>;

/** A clock that has come this far is really running. */
const RUNNING_MS = 40;
/** The start is told this early, since what follows it shows only with the next frame. */
const LEAD_MS = 15;

export class ElementClock {
  private delayMs = 0;
  private startedAt: number | null = null;

  /** On `playing`. */
  start({ currentTime, playbackRate }: Playing): void {
    this.startedAt = (currentTime * 1000) / playbackRate < RUNNING_MS ? performance.now() : null;
  }

  /** 0 until the file is heard. */
  positionMs({ currentTime, playbackRate }: Playing): number {
    const positionMs = currentTime * 1000;
    if (this.startedAt === null) return positionMs;
    const sinceMs = performance.now() - this.startedAt;
    const playedMs = positionMs / playbackRate;
    if (playedMs < RUNNING_MS) return sinceMs < this.delayMs - LEAD_MS ? 0 : positionMs;
    this.delayMs = sinceMs - playedMs;
    this.startedAt = null;
    return positionMs;
  }
}
