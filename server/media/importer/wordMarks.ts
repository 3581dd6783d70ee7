// Turns published word timings into marks on the displayed (Uthmani) words, where they fit.
import { readFile } from 'node:fs/promises';
import type { WordMark } from '@core/media';
import { packagePath } from '../../paths';
import type { WordTimings } from '../formats/wordTimings';

/** The word count, or the Uthmani words of each everyday word where the spellings split apart. */
export type AyahWords = number | [first: number, last: number][];

/** In Quran order. */
export const readWordMap = async () =>
  JSON.parse(await readFile(packagePath('dist/data/word-map.json'), 'utf8')) as AyahWords[];

export const uthmaniCount = (words: AyahWords) =>
  typeof words === 'number' ? words : words.at(-1)![1];

/** Timings are made on other encodings of a recording, and spill this far over its edges. */
const SPILL_MS = 1000;

/** Undefined when the timings are for other words or other audio. */
export function fitWordMarks(
  { spelling, segments }: WordTimings,
  words: AyahWords,
  span: { startMs: number; endMs: number },
): WordMark[] | undefined {
  const map = spelling === 'everyday' && typeof words !== 'number' ? words : undefined;
  const count = map?.length ?? uthmaniCount(words);
  const isWord = (word: number) => Number.isInteger(word) && word >= 1 && word <= count;
  if (!segments.some(({ last }) => last === count)) return undefined;

  const marks: WordMark[] = [];
  for (const { first, last, startMs, endMs } of segments) {
    if (startMs == null || endMs == null || endMs <= startMs) continue;
    if (!isWord(first) || !isWord(last) || first > last) return undefined;
    if (startMs < span.startMs - SPILL_MS || endMs > span.endMs + SPILL_MS) return undefined;
    const at = Math.max(span.startMs, Math.round(startMs));
    const previous = marks.at(-1);
    if (at >= span.endMs || (previous && at < previous[0])) return undefined;
    const mark: WordMark = [at, map?.[first - 1]![0] ?? first, map?.[last - 1]![1] ?? last];
    if (previous?.[0] === at) marks.pop();
    else if (previous?.[1] === mark[1] && previous[2] === mark[2]) continue;
    marks.push(mark);
  }
  return marks.length > 0 ? marks : undefined;
}
