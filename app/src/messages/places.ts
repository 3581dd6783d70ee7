// Surahs, references and ranges as they are shown. What is stored or sent uses core/reference.
import { formatRange, type AyahRange, type AyahRef } from '@core/reference';
import { getSurah } from '@core/surahs';
import { formatNumber } from './format';
import { isRightToLeft } from './language';

export const surahName = (surah: number) =>
  getSurah(surah)[isRightToLeft() ? 'nameArabic' : 'nameTranslit'];

/** Digits round a colon are one number to the bidi algorithm, so this never turns round. */
export const showRef = ({ surah, ayah }: AyahRef) => `${formatNumber(surah)}:${formatNumber(ayah)}`;

/** A dash is not part of a number: unmarked, 36:1–5 would show as 5–36:1. */
export function showRange(range: AyahRange): string {
  const text = formatRange(range).replace(/\d+/g, (digits) => formatNumber(Number(digits)));
  return isRightToLeft() ? `\u2066${text.replace('–', '\u200e–')}\u2069` : text;
}

/** "Al-Baqarah 2:255" */
export const nameRef = (ref: AyahRef) => `${surahName(ref.surah)} ${showRef(ref)}`;
