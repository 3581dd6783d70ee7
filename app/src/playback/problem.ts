// Why playback could not go on.
import { MediaFailure, type MediaFailureKind } from '@/library/MediaFailure';
import type { Step } from './plan';

export type ProblemKind =
  MediaFailureKind | 'notRecorded' | 'noTranslation' | 'noRecordings' | 'storage' | 'player';

export class Problem extends Error {
  /** `step` is where it was met, when that is known. */
  constructor(
    readonly kind: ProblemKind,
    readonly step?: Step,
  ) {
    super(kind);
  }
}

export const kindOf = (error: unknown): ProblemKind =>
  error instanceof Problem || error instanceof MediaFailure ? error.kind : 'player';
