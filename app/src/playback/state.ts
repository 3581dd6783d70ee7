// Playback as the rest of the app sees it.
import type { Words } from './options';
import type { Step } from './plan';
import type { ProblemKind } from './problem';

export type Phase =
  | { is: 'paused' }
  /** Sound is wanted and is on its way. */
  | { is: 'loading' }
  | { is: 'sounding' }
  /** Sound broke off, and is being tried for again. */
  | { is: 'reconnecting' }
  /** Paused by a problem at the present step. */
  | { is: 'stuck'; problem: ProblemKind };

export interface PlaybackState {
  phase: Phase;
  step: Step | null;
  /** What is being recited. */
  word: Words | null;
}

export const wantsSound = ({ is }: Phase) => is !== 'paused' && is !== 'stuck';
