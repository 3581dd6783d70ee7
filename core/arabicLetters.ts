// The letters in which the Arabic is indexed and asked for. Besides the plain ones there are:
//   أ ؤ ئ  a letter that bears a hamza      ة  ta marbuta      ى  a ya that is read as alef
import { foldLetters, foldWords } from './foldText';

/** An alef that the Uthmani script leaves small or does not sound, so that people may omit it. */
export const WEAK_ALEF = '\u0670';
/** An alef that is heard but not written today, as in هذا. */
export const UNWRITTEN_ALEF = '\u0672';
/** A ta marbuta that the Quran writes as ت, as in رحمت. */
export const OPEN_TA = '\u067a';

const foldKeepingHamza = (text: string) =>
  text
    .normalize('NFKC')
    .replace(/[ىیے]\u0654|ۓ/g, 'ئ')
    .replace(/[\u0654\u0655]/g, 'ء')
    .replace(/إ/g, 'أ')
    .replace(/ۃ/g, 'ة')
    // An ayah is often pasted with its number.
    .replace(/[0-9\u0660-\u0669\u06f0-\u06f9]/g, ' ')
    .replace(/[^\u0670أؤئةى]+/g, foldLetters)
    .replace(/([ىا])\u0670/g, '$1');

export const arabicLetters = (text: string) => foldWords(text, foldKeepingHamza);

/** As an everyday word is listed: no hamza on a seat, and one letter for ه and ة. */
export const plainLetters = (letters: string) =>
  foldLetters(
    letters
      .replace(/\u0670/g, 'ا')
      .replace(/\u0672/g, '')
      .replace(/\u067a/g, 'ه'),
  );
