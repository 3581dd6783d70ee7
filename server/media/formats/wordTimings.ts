// Word timings, as quran-align, QUL and Quran.com publish them.
import { z } from 'zod';
import { ayahNumber, isValidRef } from '@core/reference';
import { OperatorError } from '../../OperatorError';
import { decodeText, parseJson } from './text';

/** Words `first` to `last`, one-based. A segment may have no times. */
export interface Segment {
  first: number;
  last: number;
  startMs?: number | null;
  endMs?: number | null;
}

export interface WordTimings {
  /** Whose words are counted: the two spellings split about 360 ayahs differently. */
  spelling: 'uthmani' | 'everyday';
  segments: Segment[];
}

const tuples = z.array(z.array(z.number().nullable()));

/** `[word, startMs, endMs]`. Unreadable segments cost the ayah its word marks, and no more. */
export function numberedTimings(segments: unknown, spelling: WordTimings['spelling']): WordTimings {
  const rows = (tuples.safeParse(segments).data ?? []).filter((row) => row.length > 0);
  return {
    spelling,
    segments: rows.map((row) => {
      // Some exports put a zero-based index in front.
      const [word, startMs, endMs] = row.slice(-3);
      return { first: word ?? 0, last: word ?? 0, startMs, endMs };
    }),
  };
}

/** `[firstWord0, lastWord0 + 1, startMs, endMs]` */
const alignedTimings = (segments: unknown): WordTimings => ({
  spelling: 'uthmani',
  segments: (tuples.safeParse(segments).data ?? []).map(([before, last, startMs, endMs]) => ({
    first: (before ?? -1) + 1,
    last: last ?? 0,
    startMs,
    endMs,
  })),
});

const fieldsOf = (value: unknown) => Object(value) as Record<string, unknown>;

/** quran-align is a list of ayahs. QUL is keyed by "2:255", or by surah and then by ayah. */
function* ayahsOf(json: unknown): Generator<[surah: unknown, ayah: unknown, WordTimings]> {
  if (Array.isArray(json)) {
    for (const { surah, ayah, segments } of json.map(fieldsOf)) {
      yield [surah, ayah, alignedTimings(segments)];
    }
    return;
  }
  if (typeof json !== 'object') return;
  for (const [key, value] of Object.entries(fieldsOf(json))) {
    if (typeof value !== 'object') continue;
    const [surah, ayah] = key.split(':');
    for (const [number, timed] of Object.entries(ayah ? { [ayah]: value } : fieldsOf(value))) {
      yield [surah, number, numberedTimings(fieldsOf(timed).segments, 'everyday')];
    }
  }
}

/** By ayah number. */
export function parseWordTimings(json: unknown): Map<number, WordTimings> {
  const byAyah = new Map<number, WordTimings>();
  for (const [surah, ayah, timings] of ayahsOf(json)) {
    const ref = { surah: Number(surah), ayah: Number(ayah) };
    if (isValidRef(ref) && timings.segments.length > 0) byAyah.set(ayahNumber(ref), timings);
  }
  if (byAyah.size === 0) throw new OperatorError('it holds no quran-align or QUL word timings');
  return byAyah;
}

/** quran-align prints its list on one line, and its Sudais file was published with the tool's log. */
export function readWordTimings(content: Buffer): Map<number, WordTimings> {
  const text = decodeText(content);
  const isList = (line: string) => /^\[ ?\{/.test(line) && line.includes('"segments"');
  const list = text.split('\n').findLast((line) => isList(line) && /\} ?\]$/.test(line.trimEnd()));
  return parseWordTimings(parseJson(list ?? text));
}
