// A hearing as what can be published or captioned: each ayah once, surah by surah.
import { refOfNumber } from '@core/reference';
import { hasBasmalaHeader } from '@core/surahs';
import { isAyah } from './describe';
import { BASMALA_LINE, type Hearing, type Reading } from './Hearing';

export interface Passage {
  surah: number;
  /** The one that leads into ayah 1. */
  basmala?: Reading;
  /** In order, in the text and in time. An ayah ends where the next starts, if that follows it. */
  ayahs: Reading[];
}

/** An ayah that the recording opens or ends in the middle of is not held by it. */
const isHeld = (reading: Reading, at: number, ayahs: Reading[]) =>
  reading.whole ||
  (ayahs[at - 1]?.line === reading.line - 1 && ayahs[at + 1]?.line === reading.line + 1);

/** In the order heard. A surah that is read twice, as Al-Fatihah is in a prayer, gives two. */
export function passagesOf({ readings, durationMs }: Hearing, fileMs = durationMs): Passage[] {
  const passages: Passage[] = [];
  const ayahs = readings.filter(isAyah);
  let previous: Reading | undefined;
  for (const [at, reading] of ayahs.entries()) {
    if (!isHeld(reading, at, ayahs)) continue;
    const { surah, ayah } = refOfNumber(reading.line);
    const own = { ...reading, endMs: reading.endMs >= durationMs ? fileMs : reading.endMs };
    const passage = passages.at(-1);
    if (passage?.surah === surah && previous!.line < own.line) {
      if (previous!.line === own.line - 1 && ayahs[at - 1]!.line === previous!.line) {
        previous!.endMs = own.startMs;
      }
      passage.ayahs.push(own);
    } else {
      const before = readings[readings.indexOf(reading) - 1];
      const opens = ayah === 1 && hasBasmalaHeader(surah) && before?.line === BASMALA_LINE;
      const basmala = opens ? { ...before, endMs: own.startMs } : undefined;
      passages.push({ surah, basmala, ayahs: [own] });
    }
    previous = own;
  }
  return passages;
}
