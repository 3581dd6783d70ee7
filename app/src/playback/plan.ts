// What plays next. Modes, repeats, loops and surah crossings are decided here and nowhere else.
import {
  inRange,
  nextRef,
  previousRef,
  sameRef,
  wholeSurah,
  type AyahRange,
  type AyahRef,
} from '@core/reference';
import { hasBasmalaHeader } from '@core/surahs';
import { REPEAT_FOREVER, type ListeningOptions } from './options';

export interface Step {
  /** A silence is the pause to recite back. A basmala belongs to the ayah 1 that it opens. */
  kind: 'basmala' | 'recitation' | 'silence' | 'translation';
  ref: AyahRef;
  /** Which repeat this is, from 1. */
  play: number;
}

export interface PlanOptions extends Pick<
  ListeningOptions,
  'mode' | 'repeatCount' | 'range' | 'reciteBack'
> {
  /** Stop at the range's end instead of looping. */
  once: boolean;
}

export const sameStep = (a: Step, b: Step | null) =>
  a.kind === b?.kind && a.play === b.play && sameRef(a.ref, b.ref);

/** The ayah's own first step. */
export const restartAyah = ({ mode }: PlanOptions, ref: AyahRef): Step => ({
  kind: mode === 'translation' ? 'translation' : 'recitation',
  ref: { surah: ref.surah, ayah: ref.ayah },
  play: 1,
});

/** The first step on arriving at an ayah, which may be its basmala. */
export function enterAyah(options: PlanOptions, ref: AyahRef): Step {
  const step = restartAyah(options, ref);
  const opensSurah = ref.ayah === 1 && hasBasmalaHeader(ref.surah);
  return opensSurah && step.kind === 'recitation' ? { ...step, kind: 'basmala' } : step;
}

function wrapTo(options: PlanOptions, range: AyahRange): Step {
  const reachesSurahEnd = inRange(wholeSurah(range.from.surah).to, range);
  return (reachesSurahEnd ? enterAyah : restartAyah)(options, range.from);
}

/** The first step of the following ayah; null when playback ends. */
export function afterAyah(options: PlanOptions, ref: AyahRef): Step | null {
  const { range, once } = options;
  const next = nextRef(ref);
  if (range && !(next && inRange(next, range))) return once ? null : wrapTo(options, range);
  return next && enterAyah(options, next);
}

/** The first step of the ayah before, or of this one when there is none. */
export function beforeAyah(options: PlanOptions, ref: AyahRef): Step {
  const { range, once } = options;
  if (range && sameRef(ref, range.from)) return enterAyah(options, once ? ref : range.to);
  return enterAyah(options, previousRef(ref) ?? ref);
}

/** Null when playback ends. `step` may come from earlier options: they change in mid-ayah. */
export function nextStep(options: PlanOptions, step: Step): Step | null {
  const { mode, repeatCount, reciteBack } = options;
  const { kind, ref, play } = step;
  const repeats = repeatCount === REPEAT_FOREVER || play < repeatCount;

  if (kind === 'basmala') return restartAyah(options, ref);
  if (kind === 'translation') {
    return mode === 'translation' && repeats
      ? { kind, ref, play: play + 1 }
      : afterAyah(options, ref);
  }
  if (kind === 'recitation' && reciteBack > 0) return { kind: 'silence', ref, play };
  if (mode !== 'translation' && repeats) return { kind: 'recitation', ref, play: play + 1 };
  return mode === 'recitation' ? afterAyah(options, ref) : { kind: 'translation', ref, play: 1 };
}

export function belongsInMode({ mode }: PlanOptions, { kind }: Step): boolean {
  return mode === 'both' || (mode === 'translation') === (kind === 'translation');
}
