// The translations on this device: the bundled English, and those installed in the database.
import { getSurah, SURAHS, TOTAL_AYAHS } from '@core/surahs';
import { CodedError, toFailure, type Failure } from '@/failures/Failure';
import { logProblem } from '@/failures/log';
import { loadSurah, readSurah } from './surahText';
import type { OpenOptions } from './translationsDatabase';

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

export const isBundled = ({ id, version }: InstalledEdition) =>
  id === BUNDLED_EDITION.id && version === BUNDLED_EDITION.version;

/** Loads the database's code too, so the bundled text costs neither. */
export const openTranslationTables = async (options?: OpenOptions) =>
  (await import('./translationsDatabase')).openTables(options);

async function readBundled(surah?: number): Promise<string[]> {
  const surahs = surah ? [loadSurah(surah)] : SURAHS.map(({ number }) => readSurah(number));
  return (await Promise.all(surahs)).flat().map(({ textEnglish }) => textEnglish);
}

/** One surah's texts, or with no surah all of them. */
async function readTexts(edition: InstalledEdition, surah?: number): Promise<string[]> {
  if (isBundled(edition)) return readBundled(surah);
  try {
    const tables = await openTranslationTables({ hurry: surah !== undefined });
    const texts = await tables.read(edition.id, surah);
    if (texts.length === (surah ? getSurah(surah).ayahCount : TOTAL_AYAHS)) return texts;
    throw new CodedError('translationMissing', { facts: { name: edition.name } });
  } catch (error) {
    logProblem('reading a translation', error);
    // The bundled version stands in for its update.
    if (edition.id === BUNDLED_EDITION.id) return readBundled(surah);
    throw error;
  }
}

/** An edition that cannot be read is left out, and `problem` says why. */
export async function loadTranslations(editions: InstalledEdition[], surah: number) {
  let problem: Failure | undefined;
  const loaded = await Promise.all(
    editions.map(async (edition): Promise<SurahTranslation[]> => {
      const { id: editionId, language, direction } = edition;
      try {
        return [{ editionId, language, direction, texts: await readTexts(edition, surah) }];
      } catch (error) {
        problem = toFailure(error, 'notRead');
        return [];
      }
    }),
  );
  return { translations: loaded.flat(), problem };
}

/** All 6,236 texts, in Quran order. */
export const readEditionText = (edition: InstalledEdition) => readTexts(edition);
