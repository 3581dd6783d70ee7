import { inPlainDigits, parseRange } from '@core/reference';

/** The form's fields, as typed. A bare number is an ayah of `surah`. */
export interface TypedRange {
  surah?: number;
  from: string;
  to: string;
}

export function planRange({ surah, from, to }: TypedRange) {
  const lacksSurah = !surah && /^\d*$/.test(inPlainDigits(from));
  if (lacksSurah) return { field: 'from', code: 'noSurahChosen' } as const;
  return parseRange(from, to, surah);
}
