// Texts that say which ayah they are.
import { ayahNumber, formatRef, isValidRef, refOfNumber, type AyahRef } from '@core/reference';
import { TOTAL_AYAHS } from '@core/surahs';
import { OperatorError } from '../../../OperatorError';

export interface Row extends AyahRef {
  text: string;
}

/** "2:255", from a place in Quran order that counts from 0. */
export const refAt = (index: number) =>
  formatRef(refOfNumber(Math.max(1, Math.min(TOTAL_AYAHS, index + 1))));

export const wrongCount = (count: number) => `it has ${count} ayahs, not ${TOTAL_AYAHS}`;

export function inQuranOrder(rows: Row[]): string[] {
  const ayahs = new Array<string | undefined>(TOTAL_AYAHS).fill(undefined);
  for (const row of rows) {
    if (!isValidRef(row)) throw new OperatorError(`there is no ayah ${formatRef(row)}`);
    const index = ayahNumber(row) - 1;
    if (ayahs[index] !== undefined) throw new OperatorError(`${formatRef(row)} appears twice`);
    ayahs[index] = row.text;
  }
  const missing = ayahs.indexOf(undefined);
  if (missing < 0) return ayahs as string[];
  throw new OperatorError(`${wrongCount(rows.length)}; the first missing is ${refAt(missing)}`);
}
