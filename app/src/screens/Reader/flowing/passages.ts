// The paragraphs of flowing text: a surah's part of each page of the printed mushaf.
import { JUZS } from '@core/surahs';
import type { Ayah } from '@/quran/surahText';

export interface Passage {
  ayahs: [Ayah, ...Ayah[]];
  /** A rule stands above it. */
  ruled: boolean;
  opensJuz: boolean;
}

const opensJuz = ({ surah, ayah, juz }: Ayah) =>
  JUZS[juz - 1]?.startSurah === surah && JUZS[juz - 1]?.startAyah === ayah;

/** The ayah `start` opens a paragraph too, so that it can stand exactly at the top. */
export function passagesOf(ayahs: Ayah[], start: number): Passage[] {
  const passages: Passage[] = [];
  for (const [index, ayah] of ayahs.entries()) {
    const ruled = ayah.page !== ayahs[index - 1]?.page || opensJuz(ayah);
    if (ruled || ayah.ayah === start)
      passages.push({ ayahs: [ayah], ruled, opensJuz: opensJuz(ayah) });
    else passages.at(-1)!.ayahs.push(ayah);
  }
  return passages;
}

export const indexOfAyah = (passages: Passage[], ayah: number) =>
  passages.findLastIndex(({ ayahs }) => ayahs[0].ayah <= ayah);

/** The fonts draw the digits inside the sign that ends an ayah. No line starts with it. */
export const rosetteOf = ({ ayah }: Ayah) =>
  `\u00a0\u06dd${String(ayah).replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'.charAt(Number(digit)))}`;
