// Everything that may be heard, as one run of numbered words: the Quran, then the formulas said
// around it. A line is an ayah, by its number from 1 to 6,236, or a formula.
import { readFileSync } from 'node:fs';
import { SURAHS } from '@core/surahs';
import { splitWords } from '@core/words';
import { packagePath } from '../../paths';
import { BASMALA_LINE } from '../Hearing';

export const AYAH_TEXTS = readFileSync(packagePath('dist/alignment/quran.txt'), 'utf8').split('\n');

const FORMULAS = [
  AYAH_TEXTS[0]!,
  'أَعُوذُ بِٱللَّهِ مِنَ ٱلشَّيْطَانِ ٱلرَّجِيمِ',
  'ٱللَّهُ أَكْبَرُ',
  'صَدَقَ ٱللَّهُ ٱلْعَظِيمُ',
  'سَمِعَ ٱللَّهُ لِمَنْ حَمِدَهُ',
  'ءَامِينَ',
  // The rules expect a shadda before its vowel, as the Quran's text has it.
].map((text) => text.replace(/([\u064b-\u0650])\u0651/g, '\u0651$1'));

export const FORMULA_LINES = FORMULAS.map((_, index) => BASMALA_LINE + index);
export const AMIN_LINE = FORMULA_LINES.at(-1)!;

export const WORDS: string[] = [];
const lineOfWord: number[] = [];
const lineStarts = [0];
for (const [index, text] of [...AYAH_TEXTS, ...FORMULAS].entries()) {
  for (const word of splitWords(text)) {
    WORDS.push(word);
    lineOfWord.push(index + 1);
  }
  lineStarts.push(WORDS.length);
}

export const lineOf = (word: number) => lineOfWord[word]!;
export const firstWordOf = (line: number) => lineStarts[line - 1]!;
export const wordCountOf = (line: number) => lineStarts[line]! - lineStarts[line - 1]!;
export const opensLine = (word: number) => lineOfWord[word - 1] !== lineOfWord[word];

export const QURAN_WORD_COUNT = firstWordOf(BASMALA_LINE);
export const isFormula = (word: number) => word >= QURAN_WORD_COUNT;

let surahLine = 1;
const passageStarts = new Set([...FORMULA_LINES.map(firstWordOf), WORDS.length]);
for (const { ayahCount } of SURAHS) {
  passageStarts.add(firstWordOf(surahLine));
  surahLine += ayahCount;
}

/** Opens a surah or a formula, and so does not simply follow the word before it. */
export const opensPassage = (word: number) => passageStarts.has(word);
