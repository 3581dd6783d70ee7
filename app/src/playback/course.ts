// Which ayah follows which: loops, their passes, building up and where to stop.
import {
  ayahNumber,
  inRange,
  nextRef,
  previousRef,
  refOfNumber,
  sameRef,
  type AyahRange,
  type AyahRef,
} from '@core/reference';
import { JUZS } from '@core/surahs';
import { REPEAT_FOREVER, type ListeningOptions } from './options';

/** An ayah, and how far through a loop it comes. */
export interface Visit {
  ref: AyahRef;
  /** From 1. A loop with no end does not count. */
  pass: number;
  /** Of a build-up, from 1; otherwise 0. Stages 3, 5, 7 and so on join the ayahs learned so far. */
  stage: number;
}

export type Course = Pick<ListeningOptions, 'range' | 'loopCount' | 'buildUp' | 'stopAt'>;

export const joinsAyahs = ({ stage }: Pick<Visit, 'stage'>) => stage > 1 && stage % 2 === 1;

export const stageCount = ({ from, to }: AyahRange) => 2 * (ayahNumber(to) - ayahNumber(from)) + 1;

/** The ayahs that a stage plays. */
export function stageRange(range: AyahRange, stage: number): AyahRange {
  if (stage === 0 || stage > stageCount(range)) return range;
  const to = refOfNumber(ayahNumber(range.from) + Math.floor(stage / 2));
  return { from: joinsAyahs({ stage }) ? range.from : to, to };
}

/** Going straight to an ayah. In a build-up, that is the stage where it is learned alone. */
export function firstVisit({ range, buildUp }: Course, { surah, ayah }: AyahRef): Visit {
  const ref = { surah, ayah };
  const builds = buildUp && range && inRange(ref, range);
  const stage = builds ? Math.max(1, 2 * (ayahNumber(ref) - ayahNumber(range.from))) : 0;
  return { ref, pass: 1, stage };
}

function isStop({ stopAt }: Course, next: AyahRef): boolean {
  if (stopAt === 'surah') return next.ayah === 1;
  const opensJuz = JUZS.some((juz) =>
    sameRef(next, { surah: juz.startSurah, ayah: juz.startAyah }),
  );
  return stopAt === 'juz' && opensJuz;
}

/** Null when playback ends. */
export function nextVisit(course: Course, { ref, pass, stage: reached }: Visit): Visit | null {
  const { range, loopCount, buildUp } = course;
  const next = nextRef(ref);
  if (!range) return next && !isStop(course, next) ? firstVisit(course, next) : null;

  const stage = buildUp ? reached : 0;
  if (next && inRange(next, stageRange(range, stage))) return { ref: next, pass, stage };
  if (stage > 0 && stage < stageCount(range))
    return { ref: stageRange(range, stage + 1).from, pass, stage: stage + 1 };
  if (loopCount === REPEAT_FOREVER) return { ref: range.from, pass: 1, stage };
  return pass < loopCount ? { ref: range.from, pass: pass + 1, stage } : null;
}

/** It wraps inside a loop, and stays at the first ayah of the Quran or of a build-up. */
export function previousVisit({ range }: Course, { ref, pass, stage }: Visit): Visit {
  if (!range || !sameRef(ref, stageRange(range, stage).from))
    return { ref: previousRef(ref) ?? ref, pass, stage };
  const earlier = stage > 1 ? stage - 1 : stage;
  return { ref: stageRange(range, earlier).to, pass, stage: earlier };
}
