import { SURAHS } from '@core/surahs';
import { readTextAsset } from '@/device/assets';
import { readSurah } from '../surahText';
import { readEditionText } from '../translations';
import { Searcher } from './Searcher';

export const searcher = new Searcher({
  readArabicIndex: () => readTextAsset(require('../../../assets/generated/search.txt')),
  async readArabicTexts() {
    const surahs = await Promise.all(SURAHS.map(({ number }) => readSurah(number)));
    return surahs.flat().map(({ textArabic }) => textArabic);
  },
  readEdition: readEditionText,
});
