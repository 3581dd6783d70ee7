// What plays next: the steps within an ayah, laid along the course. It is pure, and nothing else
// decides modes, repeats, phrases or the basmala.
import { compareRefs, inRange, nextRef, sameRef, wholeSurah, type AyahRef } from '@core/reference';
import { hasBasmalaHeader } from '@core/surahs';
import {
  firstVisit,
  joinsAyahs,
  nextVisit,
  previousVisit,
  stageRange,
  type Course,
  type Visit,
} from './course';
import { REPEAT_FOREVER, type ListeningOptions, type Phrase, type Words } from './options';

export interface Step extends Visit {
  /** A silence is the pause to recite back. A basmala belongs to the ayah 1 that it opens. */
  kind: 'basmala' | 'recitation' | 'silence' | 'translation';
  /** Which repeat this is, from 1. */
  play: number;
  /** Only these words of the ayah are heard. */
  phrase?: Words;
}

export interface PlanOptions
  extends Course, Pick<ListeningOptions, 'mode' | 'repeatCount' | 'reciteBack'> {
  phrase: Phrase | null;
}

export const sameStep = (a: Step, b: Step | null) =>
  a.kind === b?.kind &&
  sameRef(a.ref, b.ref) &&
  a.play === b.play &&
  a.pass === b.pass &&
  a.stage === b.stage &&
  String(a.phrase) === String(b.phrase);

/** The ayah's own first step, or that of the phrase which stands for it. */
export function restartAyah({ mode, phrase }: PlanOptions, { ref, pass, stage }: Visit): Step {
  const visit = { ref, pass, stage, play: 1 };
  if (phrase && sameRef(phrase.ref, ref))
    return { kind: 'recitation', ...visit, phrase: phrase.words };
  return { kind: mode === 'translation' ? 'translation' : 'recitation', ...visit };
}

function withBasmala(step: Step): Step {
  const opensSurah = step.ref.ayah === 1 && hasBasmalaHeader(step.ref.surah);
  const recitesAyah = step.kind === 'recitation' && !step.phrase;
  return opensSurah && recitesAyah ? { ...step, kind: 'basmala' } : step;
}

/** The first step on going to an ayah, which may be its basmala. */
export const enterAyah = (options: PlanOptions, ref: AyahRef) =>
  withBasmala(restartAyah(options, firstVisit(options, ref)));

/** The first step of the following ayah; null when playback ends. */
export function afterAyah(options: PlanOptions, visit: Visit): Step | null {
  const next = nextVisit(options, visit);
  if (!next) return null;
  const step = restartAyah(options, next);
  // Going back, the basmala is heard again only if the whole surah follows it.
  const goesBack = options.range && compareRefs(next.ref, visit.ref) <= 0;
  const partOnly =
    goesBack && !inRange(wholeSurah(next.ref.surah).to, stageRange(options.range!, next.stage));
  return partOnly ? step : withBasmala(step);
}

/** Where Next leads: from a basmala to its ayah, past a stop, and round a loop of several passes. */
export function skipFrom(options: PlanOptions, step: Step): Step | null {
  if (step.kind === 'basmala') return restartAyah(options, step);
  const pass = Math.max(1, Math.min(step.pass, options.loopCount - 1));
  const unstopped = { ...options, stopAt: 'never' } as const;
  return afterAyah(unstopped, step) ?? afterAyah(unstopped, { ...step, pass });
}

/** The first step of the ayah before, or of this one when there is none. */
export function beforeAyah(options: PlanOptions, visit: Visit): Step {
  const previous = previousVisit(options, visit);
  const wraps = previous.stage === visit.stage && compareRefs(previous.ref, visit.ref) > 0;
  return withBasmala(restartAyah(options, wraps && options.loopCount === 1 ? visit : previous));
}

/** Where Play starts once the plan has ended with this step. */
export function afterEnd(options: PlanOptions, step: Step): Step {
  const ref = step.phrase ? step.ref : (options.range?.from ?? nextRef(step.ref) ?? step.ref);
  return enterAyah(options, ref);
}

/**
 * Total plays of a step's ayah, or REPEAT_FOREVER. A phrase is there to be looped, so it never plays
 * just once, and ayahs that are being joined never repeat.
 */
export function playsOf({ repeatCount }: PlanOptions, step: Step): number {
  if (step.phrase) return repeatCount === 1 ? REPEAT_FOREVER : repeatCount;
  return joinsAyahs(step) ? 1 : repeatCount;
}

/** Null when playback ends. `step` may come from earlier options: they change in mid-ayah. */
export function nextStep(options: PlanOptions, step: Step): Step | null {
  const { kind, play, phrase } = step;
  const mode = phrase ? 'recitation' : options.mode;
  const plays = playsOf(options, step);
  const repeats = plays === REPEAT_FOREVER || play < plays;

  if (kind === 'basmala') return restartAyah(options, step);
  if (kind === 'translation')
    return mode === 'translation' && repeats
      ? { ...step, play: play + 1 }
      : afterAyah(options, step);
  if (kind === 'recitation' && options.reciteBack > 0) return { ...step, kind: 'silence' };
  if (mode !== 'translation' && repeats) return { ...step, kind: 'recitation', play: play + 1 };
  if (phrase) return null;
  return mode === 'recitation'
    ? afterAyah(options, step)
    : { ...step, kind: 'translation', play: 1 };
}

export function belongsInMode({ mode }: PlanOptions, { kind, phrase }: Step): boolean {
  return (
    Boolean(phrase) || mode === 'both' || (mode === 'translation') === (kind === 'translation')
  );
}
