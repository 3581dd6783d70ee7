import type { AyahRef } from '@core/reference';
import { loadSurah } from './surahText';

/** Adds each ayah's Arabic, reading each surah once. */
export async function withArabic<Ref extends AyahRef>(refs: Ref[]) {
  const numbers = [...new Set(refs.map(({ surah }) => surah))];
  const surahs = await Promise.all(numbers.map(loadSurah));
  return refs.map((ref) => ({
    ...ref,
    textArabic: surahs[numbers.indexOf(ref.surah)]![ref.ayah - 1]!.textArabic,
  }));
}
