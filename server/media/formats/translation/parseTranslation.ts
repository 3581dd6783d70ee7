// Reads a translation rightly, or refuses it with the cause.
import { TOTAL_AYAHS } from '@core/surahs';
import { OperatorError } from '../../../OperatorError';
import { MAX_AYAH_CHARACTERS } from '../../limits';
import { decodeText, unzipped } from '../text';
import { describeShift, lengthFit } from './lengthFit';
import { readNumbered } from './numbered';
import { refuseOtherFormats } from './otherFormats';
import { inQuranOrder, refAt } from './rows';
import { readTable } from './table';
import { findDebris, tidyText } from './tidy';
import { readUnnumbered } from './unnumbered';
import { readXml } from './xml';

export interface Translation {
  /** The 6,236 texts in Quran order; an untranslated ayah is empty. */
  ayahs: string[];
  /** What the operator should look at, in sentences. */
  remarks: string[];
}

/** Published editions misnumber up to a hundred ayahs. More is a column pasted a row off. */
const MAX_SHIFTED_AYAHS = 200;
const PLACES_NAMED = 20;

function readAyahs(text: string, arabic: number[]): string[] {
  if (/^\s*<(\?xml|!--|quran)/.test(text)) return inQuranOrder(readXml(text.trimStart()));
  const table = readTable(text);
  return table.isNumbered ? inQuranOrder(readNumbered(table)) : readUnnumbered(table, arabic);
}

function requireWording(ayahs: string[]): void {
  const long = ayahs.findIndex((ayah) => ayah.length > MAX_AYAH_CHARACTERS);
  if (long >= 0) {
    throw new OperatorError(
      `${refAt(long)} is over the limit of ${MAX_AYAH_CHARACTERS} characters`,
    );
  }
  if (ayahs.filter((ayah) => ayah.includes('???')).length > TOTAL_AYAHS / 2) {
    throw new OperatorError('its letters have become question marks; save the original as UTF-8');
  }
}

function shiftRemarks(ayahs: string[], arabic: number[]): string[] {
  const fit = lengthFit(ayahs, arabic);
  if (!fit.followsArabic) {
    throw new OperatorError(
      "its texts' lengths do not follow the Arabic; are they in Quran order?",
    );
  }
  const shifts = fit.shifts();
  if (shifts.reduce((total, { count }) => total + count, 0) > MAX_SHIFTED_AYAHS) {
    throw new OperatorError(
      `its ayahs are shifted: by their lengths, ${describeShift(shifts[0]!)}`,
    );
  }
  return shifts.map((shift) => `Check the source's numbering: ${describeShift(shift)}.`);
}

function listRemark(heading: string, places: string[]): string[] {
  const more = places.length > PLACES_NAMED ? ` and ${places.length - PLACES_NAMED} more` : '';
  return places.length > 0
    ? [`${heading}: ${places.slice(0, PLACES_NAMED).join(', ')}${more}.`]
    : [];
}

/** `arabic` has the number of words in each ayah. */
export function parseTranslation(content: Buffer, arabic: number[]): Translation {
  const bytes = unzipped(content);
  refuseOtherFormats(bytes);
  const read = readAyahs(decodeText(bytes), arabic).map((ayah) => ayah.trim());
  requireWording(read);
  const ayahs = read.map(tidyText);
  const tidied = ayahs.flatMap((ayah, index) => (ayah === read[index] ? [] : [refAt(index)]));
  const debris = findDebris(ayahs).map(([index, sign]) => `${refAt(index)} "${sign}"`);
  const remarks = [
    ...shiftRemarks(ayahs, arabic),
    ...listRemark('Tags or control characters dropped', tidied),
    ...listRemark('Left as it is, though it looks like debris', debris),
  ];
  return { ayahs, remarks };
}
