// The bundled Arabic and English text, loaded one surah at a time.
import type { AyahRef } from '@core/reference';
import { readTextAsset } from '@/device/assets';
import { BASMALA, SURAH_ASSETS } from '../../assets/generated/surahAssets';

export { BASMALA };

/** Tanzil opens these with a shadda, since the surah before each ends in the same letter. */
const WITH_SHADDA = [95, 97];

export const basmalaOf = (surah: number) =>
  WITH_SHADDA.includes(surah) ? BASMALA.replace('\u0628', '\u0628\u0651') : BASMALA;

export interface Ayah extends AyahRef {
  juz: number;
  page: number;
  textArabic: string;
  /** Saheeh International, as bundled. */
  textEnglish: string;
}

const SURAHS_KEPT = 6;
const recent = new Map<number, Promise<Ayah[]>>();

/** Reads past the cache; for work that goes through every surah once. */
export async function readSurah(surah: number): Promise<Ayah[]> {
  const text = await readTextAsset(SURAH_ASSETS[surah - 1]!);
  return text.split('\n').map((line, index) => {
    const [juz, page, textArabic = '', textEnglish = ''] = line.split('\t');
    return {
      surah,
      ayah: index + 1,
      juz: Number(juz),
      page: Number(page),
      textArabic,
      textEnglish,
    };
  });
}

export function loadSurah(surah: number): Promise<Ayah[]> {
  const ayahs = recent.get(surah) ?? readSurah(surah);
  recent.delete(surah);
  recent.set(surah, ayahs);
  ayahs.catch(() => recent.delete(surah));
  if (recent.size > SURAHS_KEPT) recent.delete(recent.keys().next().value!);
  return ayahs;
}

export const loadAyah = async ({ surah, ayah }: AyahRef) => (await loadSurah(surah))[ayah - 1]!;
