// The translations on this device.
import { SURAHS } from '@core/surahs';
import { loadSurah, readSurah } from './surahText';

export interface InstalledEdition {
  id: string;
  name: string;
  language: string;
  direction: 'ltr' | 'rtl';
  version: number;
}

export interface SurahTranslation {
  editionId: string;
  language: string;
  direction: 'ltr' | 'rtl';
  /** One per ayah; an untranslated ayah is empty. */
  texts: string[];
}

export const BUNDLED_EDITION: InstalledEdition = {
  id: 'en.sahih',
  name: 'Saheeh International',
  language: 'en',
  direction: 'ltr',
  version: 1,
};

export async function loadTranslations(
  editions: InstalledEdition[],
  surah: number,
): Promise<SurahTranslation[]> {
  const texts = (await loadSurah(surah)).map(({ textEnglish }) => textEnglish);
  return editions.map(({ id, language, direction }) => ({
    editionId: id,
    language,
    direction,
    texts,
  }));
}

/** All 6,236 texts, in Quran order. */
export async function readEditionText(edition: InstalledEdition): Promise<string[]> {
  if (edition.id !== BUNDLED_EDITION.id) throw new Error(`${edition.name} is not installed.`);
  const surahs = await Promise.all(SURAHS.map(({ number }) => readSurah(number)));
  return surahs.flat().map(({ textEnglish }) => textEnglish);
}
