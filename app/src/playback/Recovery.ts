// Decides, after a run has broken off, how to try again or which problem to report.
import { mayPass } from '@/library/MediaFailure';
import type { ProblemKind } from './problem';
import type { Attempt, Outcome } from './RunHost';

export const RETRY_MS = 1000;
/** How long sound may be wanted and not come. */
export const PATIENCE_MS = 30_000;
export const FIRST_ATTEMPT: Attempt = { afterTrouble: false, mayStream: true, delayMs: 0 };
const MOST_BREAKS = 2;

type Trouble = Extract<Outcome, { is: 'ranOut' | 'broke' | 'failed' }>;

export class Recovery {
  /** What to report if patience runs out. */
  cause: ProblemKind = 'offline';
  /** Sound has come since the last command, so a lost server is waited for rather than reported. */
  midPlay = false;
  private streamBreaks = 0;
  private fileBreaks = 0;

  /** `movedOn` when the sound has reached another step, which leaves earlier breaks behind. */
  heardSound(movedOn: boolean): void {
    this.midPlay = true;
    this.cause = 'offline';
    if (movedOn) this.streamBreaks = this.fileBreaks = 0;
  }

  after(trouble: Trouble): Attempt | ProblemKind {
    // The queue runs dry only when the next clip could not be fetched in time.
    if (trouble.is === 'ranOut') return this.retry(0);
    if (trouble.is === 'broke') {
      if (trouble.streamed) this.streamBreaks++;
      else if (++this.fileBreaks >= MOST_BREAKS) return 'damaged';
      return this.retry(0);
    }
    if (!mayPass(trouble.problem)) return trouble.problem;
    // The network is needed only because our own copy would not play.
    if (this.fileBreaks > 0) return 'damaged';
    this.cause = trouble.problem;
    return this.midPlay ? this.retry(RETRY_MS) : trouble.problem;
  }

  /** A stream that keeps breaking gives way to whole files, which can be checked. */
  private retry(delayMs: number): Attempt {
    return { afterTrouble: true, mayStream: this.streamBreaks < MOST_BREAKS, delayMs };
  }
}
