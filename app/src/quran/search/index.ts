import { SURAHS } from '@core/surahs';
import { readTextAsset } from '@/device/assets';
import { readSurah, type Ayah } from '../surahText';
import { isBundled, readEditionText } from '../translations';
import { Searcher } from './Searcher';

/** The Arabic and the bundled English come from the same 114 files, which are read once. */
let ayahs: Ayah[] | undefined;
const readAyahs = async () =>
  (ayahs ??= (await Promise.all(SURAHS.map(({ number }) => readSurah(number)))).flat());

export const searcher = new Searcher({
  readArabicIndex: () => readTextAsset(require('../../../assets/generated/search.txt')),
  readArabicTexts: async () => (await readAyahs()).map(({ textArabic }) => textArabic),
  readEdition: async (edition) =>
    isBundled(edition)
      ? (await readAyahs()).map(({ textEnglish }) => textEnglish)
      : readEditionText(edition),
});
