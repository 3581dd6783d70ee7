// Facts about the surahs and juz in the Hafs reading.
import rows from './surahs.json' with { type: 'json' };

export interface Surah {
  number: number;
  nameArabic: string;
  nameTranslit: string;
  ayahCount: number;
  revelation: 'meccan' | 'medinan';
}

export interface Juz {
  number: number;
  startSurah: number;
  startAyah: number;
}

export const TOTAL_AYAHS = 6236;

export const SURAHS: readonly Surah[] = (
  rows as [string, string, number, Surah['revelation']][]
).map(([nameArabic, nameTranslit, ayahCount, revelation], index) => ({
  number: index + 1,
  nameArabic,
  nameTranslit,
  ayahCount,
  revelation,
}));

// prettier-ignore
const JUZ_STARTS: [number, number][] = [
  [1, 1], [2, 142], [2, 253], [3, 93], [4, 24], [4, 148], [5, 82], [6, 111], [7, 88], [8, 41],
  [9, 93], [11, 6], [12, 53], [15, 1], [17, 1], [18, 75], [21, 1], [23, 1], [25, 21], [27, 56],
  [29, 46], [33, 31], [36, 28], [39, 32], [41, 47], [46, 1], [51, 31], [58, 1], [67, 1], [78, 1],
];

export const JUZS: readonly Juz[] = JUZ_STARTS.map(([startSurah, startAyah], index) => ({
  number: index + 1,
  startSurah,
  startAyah,
}));

export function getSurah(number: number): Surah {
  const surah = SURAHS[number - 1];
  if (!surah) throw new RangeError(`No such surah: ${number}`);
  return surah;
}

/** In surah 1 the basmala is ayah 1, and surah 9 has none. */
export const hasBasmalaHeader = (surah: number) => surah !== 1 && surah !== 9;
