// Why playback paused by itself.
import { formatRef, type AyahRef } from '@core/reference';
import type { Step } from './plan';

export type ProblemKind =
  'offline' | 'notRecorded' | 'noTranslation' | 'noRecordings' | 'damaged' | 'storage' | 'player';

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
  error instanceof Problem ? error.kind : 'player';

export function problemMessage(kind: ProblemKind, ref: AyahRef): string {
  const ayah = formatRef(ref);
  return {
    offline: 'Download this reciter to listen offline',
    notRecorded: `This server does not have ${ayah} by this reciter.`,
    noTranslation: `There is no audio of this translation for ${ayah}.`,
    noRecordings:
      'This server has no recordings yet. Its owner adds them with “npm run cli -- import” or “quran-audio import”.',
    damaged: `The recording of ${ayah} is damaged. Try again, or choose another reciter.`,
    storage: 'Not enough storage to prepare this recording.',
    player: 'The audio player could not start. Try again.',
  }[kind];
}
