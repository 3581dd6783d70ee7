// A library file of made-up translations.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { formatRef, refOfNumber } from '@core/reference';
import { TOTAL_AYAHS } from '@core/surahs';

export interface SampleEdition {
  id: string;
  language: string;
  /** Each ayah reads as this, then its reference. */
  words: string;
}

/** Returns the path of the library file. */
export function writeSampleEditions(folder: string, editions: SampleEdition[]): string {
  const translations = editions.map(({ id, language, words }) => {
    const lines = Array.from(
      { length: TOTAL_AYAHS },
      (_, at) => `${words} ${formatRef(refOfNumber(at + 1))}.`,
    );
    writeFileSync(join(folder, `${id}.txt`), lines.join('\n'));
    return { id, language, name: `Sample ${id}`, text: `${id}.txt` };
  });
  const path = join(folder, 'library.json');
  writeFileSync(path, JSON.stringify({ recordings: [], translations }));
  return path;
}
