import { readTextAsset } from '@/device/assets';
import { readEditionText } from '../translations';
import { Searcher } from './Searcher';

export const searcher = new Searcher({
  readArabicIndex: () => readTextAsset(require('../../../assets/generated/search.txt')),
  readEdition: readEditionText,
});
