// Timing lists for per-surah files: AyahTiming rows, or a Quran.com response.
import { z } from 'zod';
import { getSurah } from '@core/surahs';
import { OperatorError } from '../../OperatorError';
import { numberedTimings, type WordTimings } from './wordTimings';

export interface TimedAyah {
  ayah: number;
  startMs: number;
  words?: WordTimings;
}

/** An opening no longer than this is a breath before ayah 1, and not a basmala. */
const LONGEST_BREATH_MS = 1500;
/** Less than a frame or two cannot be an ayah; the list is probably in seconds. */
const SHORTEST_AYAH_MS = 40;

const rows = z.array(z.record(z.string(), z.unknown()));
const quranCom = z.object({ audio_files: z.tuple([z.object({ verse_timings: rows })]) });

/** Lists that have been through a spreadsheet hold their numbers as text. */
const numberOf = (value: unknown) =>
  typeof value === 'number' || (typeof value === 'string' && value.trim()) ? Number(value) : NaN;

/**
 * Quran.com numbers Uthmani words. But some of its lists were timed on everyday words and then cut
 * to that count, which puts every word after a split one out of step. In those lists each ayah's
 * words run to its very end, except in the ayahs that were cut.
 */
function readVerses(verses: z.infer<typeof rows>) {
  const runsToEnd = verses.map(
    ({ segments, timestamp_to }) =>
      numberedTimings(segments, 'uthmani').segments.at(-1)?.endMs === timestamp_to,
  );
  const mayBeCut = runsToEnd.filter(Boolean).length >= verses.length / 4;
  return verses.map((verse, index) => ({
    key: String(verse.verse_key),
    start: verse.timestamp_from,
    words: numberedTimings(verse.segments, mayBeCut && !runsToEnd[index] ? 'everyday' : 'uthmani'),
  }));
}

function readRows(json: unknown, surah: number) {
  const own = rows.safeParse(json).data?.map((row) => ({
    key: `${numberOf(row.surah ?? surah)}:${numberOf(row.ayah)}`,
    start: row.startMs,
    words: undefined,
  }));
  const verses = quranCom.safeParse(json).data?.audio_files[0].verse_timings;
  const found = own ?? (verses && readVerses(verses));
  if (!found) throw new OperatorError('it is neither AyahTiming rows nor a Quran.com response');
  return found;
}

/** Every ayah of the surah, in order. A refusal names the ayah at fault. */
export function parseAyahTimings(json: unknown, surah: number): TimedAyah[] {
  const found = readRows(json, surah);
  const { ayahCount } = getSurah(surah);
  const timed: TimedAyah[] = [];
  for (let ayah = 1; ayah <= ayahCount; ayah++) {
    const key = `${surah}:${ayah}`;
    const row = found[ayah - 1];
    if (row?.key !== key) {
      const listed = found.some((other) => other.key === key);
      throw new OperatorError(
        `${key} is ${listed ? `out of order, after ${row?.key}` : 'missing'}`,
      );
    }
    const startMs = Math.round(numberOf(row.start));
    if (!(startMs >= 0)) throw new OperatorError(`${key} has no start time in milliseconds`);
    const previous = timed.at(-1);
    if (previous && startMs < previous.startMs + SHORTEST_AYAH_MS) {
      const before = `${surah}:${previous.ayah} at ${previous.startMs} ms`;
      throw new OperatorError(`${key} is out of order: it starts at ${startMs} ms, and ${before}`);
    }
    timed.push({ ayah, startMs, words: row.words });
  }
  const extra = found[ayahCount];
  if (extra)
    throw new OperatorError(`${extra.key} follows the surah's last ayah, ${surah}:${ayahCount}`);
  return timed;
}

/** Real lists have gaps and overlaps, so each ayah runs until the next one starts. */
export function normaliseTimings(timed: TimedAyah[], surah: number, durationMs: number) {
  const late = timed.find(({ startMs }) => startMs >= durationMs);
  if (late) {
    const times = `starts at ${late.startMs} ms, and the audio ends at ${durationMs} ms`;
    throw new OperatorError(`${surah}:${late.ayah} ${times}`);
  }
  return timed.map((ayah, index) => ({
    ...ayah,
    startMs: index === 0 && ayah.startMs <= LONGEST_BREATH_MS ? 0 : ayah.startMs,
    endMs: timed[index + 1]?.startMs ?? durationMs,
  }));
}
