// Finds what a recording holds, and when each word of it is said.
import { FRAME_MS, type Frames } from './acoustics/Frames';
import type { Expectation, Hearing } from './Hearing';
import { bestPath, type Entry } from './search/bestPath';
import { believable, isSure } from './search/confidence';
import { heardWords } from './search/heardWords';
import { locate } from './search/locate';
import { mended } from './search/mend';
import { gapsOf, readingsOf } from './search/readings';
import { isAyahTake, isWhole, takesOf, type Take } from './search/takes';
import { firstWordOf, QURAN_WORD_COUNT, wordCountOf } from './text/script';

/** How much better other text must fit than the expected text, in nats, to be heard instead. */
const PRICE_OF_SURPRISE = 45;
const PRICE_OF_DOUBTED_NAME = 35;
const SILENT_DECIBELS = 60;
const SHORTEST_AYAH_MS = 1000;
const SHORTEST_SURAH_MS = 4000;

function expectedEntries({ first, last }: Expectation): Entry[] {
  const firstWord = firstWordOf(first);
  const end = firstWordOf(last) + wordCountOf(last);
  if (first < last) return [{ firstWord, lastWord: firstWord, price: 0 }];
  // A file of one ayah most often goes wrong by holding a neighbour, or part of one.
  const around = {
    firstWord: firstWordOf(Math.max(1, first - 1)),
    lastWord: Math.min(end, QURAN_WORD_COUNT - 1),
  };
  return [
    { firstWord, lastWord: end - 1, price: 0 },
    { ...around, price: PRICE_OF_SURPRISE },
  ];
}

function explainsAll(takes: Take[], frames: Frames, { first, last }: Expectation): boolean {
  const ayahs = takes.filter(isAyahTake);
  const isOneAyah = first === last;
  const strays = gapsOf(takes, frames).map(({ strayFrames }) => strayFrames * FRAME_MS);
  return (
    ayahs[0]?.line === first &&
    ayahs.some(isSure) &&
    ayahs.every(
      (take, at) =>
        take.line === first + at && (isWhole(take) || (!isOneAyah && at === ayahs.length - 1)),
    ) &&
    strays.every((strayMs) => strayMs < (isOneAyah ? SHORTEST_AYAH_MS : SHORTEST_SURAH_MS))
  );
}

export function hear(frames: Frames, expected?: Expectation): Hearing {
  const { costs, quietness } = frames;
  const durationMs = quietness.length * FRAME_MS;
  if (quietness.every((decibels) => decibels >= SILENT_DECIBELS)) {
    return { durationMs, silent: true, strayMs: 0, readings: [] };
  }
  const search = (entries: Entry[]) =>
    believable(takesOf(heardWords(bestPath(costs, entries), costs)), expected);
  const hearingOf = (takes: Take[]) => ({
    durationMs,
    silent: false,
    ...readingsOf(takes, frames),
  });

  const own = expected ? expectedEntries(expected) : [];
  if (expected) {
    // Most files hold what they say, and then the rest of the Quran need not be searched.
    const takes = search(own);
    if (explainsAll(takes, frames, expected)) return hearingOf(takes);
  }
  const anywhere = locate(costs).map((entry) => ({ ...entry, price: PRICE_OF_SURPRISE }));
  // Surahs that open alike are told apart by what follows, unless the name decides it too early.
  const isOneAyah = expected?.first === expected?.last;
  const named = isOneAyah ? own : own.map((entry) => ({ ...entry, price: PRICE_OF_DOUBTED_NAME }));
  return hearingOf(mended(search([...named, ...anywhere]), frames, expected));
}
