// What a file that is not listened to gives to its set: its name and its timings are believed.
import { ayahNumber, type AyahRef } from '@core/reference';
import { hasBasmalaHeader } from '@core/surahs';
import { normaliseTimings, type TimedAyah } from '../formats/ayahTimings';
import type { WordTimings } from '../formats/wordTimings';
import { findSpeechStart } from '../mp3/speechStart';
import type { Part, Source, TimedSpan } from './Part';
import { fitWordMarks, type AyahWords } from './wordMarks';

export function believedAyah(
  source: Source,
  { surah, ayah }: AyahRef,
  speechStartMs: number,
  wordMap: AyahWords[],
  timings?: WordTimings,
): Part {
  const span = { startMs: 0, endMs: source.mp3.durationMs };
  const words = timings && fitWordMarks(timings, wordMap[ayahNumber({ surah, ayah }) - 1]!, span);
  return { ...source, surah, ayahs: [{ ayah, ...span, speechStartMs, words }], fillsFile: true };
}

export async function believedSurah(
  source: Source,
  surah: number,
  wordMap: AyahWords[],
  list: TimedAyah[],
): Promise<Part> {
  const { mp3 } = source;
  const ayahs: TimedSpan[] = [];
  for (const { ayah, words, ...span } of normaliseTimings(list, surah, mp3.durationMs)) {
    ayahs.push({
      ayah,
      ...span,
      speechStartMs: (await findSpeechStart(mp3, span.startMs, span.endMs)) ?? span.startMs,
      words: words && fitWordMarks(words, wordMap[ayahNumber({ surah, ayah }) - 1]!, span),
    });
  }
  // What precedes 1:1 or 9:1 is the isti'adhah, which belongs to no row and is not played.
  const openingMs = hasBasmalaHeader(surah) ? ayahs[0]!.startMs : 0;
  const basmala = openingMs > 0 ? { startMs: 0, endMs: openingMs } : undefined;
  return { ...source, surah, basmala, ayahs, fillsFile: true };
}
