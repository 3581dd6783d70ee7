// Searching the Arabic, in the index that tools/text/searchAssets.ts writes.
import {
  arabicLetters,
  OPEN_TA,
  plainLetters,
  UNWRITTEN_ALEF,
  WEAK_ALEF,
} from '@core/arabicLetters';
import { SOFT_BREAK } from '@core/foldText';
import type { Column } from './Column';
import { buildQuery, type Query, type WordPattern } from './Finder';

/** The Quran never has this many weak letters in a row. */
const NO_SUCH_RUN = /(?:[اأءوؤيئى][ ']*){12}/;
/** More than the longest ayah has. */
const MAX_LETTERS = 900;
/** What spellings disagree on. */
const NOT_IN_KEY = new RegExp(`[${WEAK_ALEF}${UNWRITTEN_ALEF} 'اأءوؤيئى]+`, 'g');
const TA_OR_HA = new RegExp(`[ةت${OPEN_TA}]`, 'g');

const ALEF = `اأ${WEAK_ALEF}`;
const HAMZA = 'ءأؤئ';

/** What each typed letter finds. */
// prettier-ignore
const AS_SPELT: Record<string, string> = {
  'ا': ALEF, 'أ': ALEF, [WEAK_ALEF]: ALEF + UNWRITTEN_ALEF, 'ء': HAMZA, 'و': 'وؤ', 'ؤ': 'وؤ',
  'ي': 'يئى', 'ئ': 'يئى', 'ى': 'يئى', 'ه': `هة${OPEN_TA}`, 'ة': `هة${OPEN_TA}`, 'ت': `ت${OPEN_TA}`,
};
// prettier-ignore
const IN_OTHER_SPELLINGS: Record<string, string> = {
  'ا': `ى${UNWRITTEN_ALEF}`, 'أ': HAMZA, 'ؤ': HAMZA, 'ئ': HAMZA, 'ى': ALEF, 'ت': 'ة',
};

/** The Quran writes these both as one word and as two. */
const JOINED_PARTICLES = /^[وفل]?(كل|اين|ان|في|بيس|حيث|كي|او|بعد|يوم)(ما|لا|لم|هم|من)$/;

const keyOf = (letters: string) => letters.replace(NOT_IN_KEY, '').replace(TA_OR_HA, 'ه');

export const addAyah = (column: Column, letters: string) => column.add(letters, keyOf(letters));

/** A typed ة ends its word. */
function letterPattern(letter: string, others = ''): string {
  if (!AS_SPELT[letter]) return letter;
  return `[${AS_SPELT[letter]}${others}]${letter === 'ة' ? "(?![^ '])" : ''}`;
}

const asSpelt = (word: string): WordPattern => ({
  letters: [...word].map((letter) => letterPattern(letter)),
  skips: UNWRITTEN_ALEF,
  isOneWord: !JOINED_PARTICLES.test(plainLetters(word)),
});

function inAnySpelling(word: string): WordPattern {
  const letters = [...word].map((letter, at) => {
    const found = letterPattern(letter, IN_OTHER_SPELLINGS[letter]);
    // ءامن is آمن, and يدعوا is يدعو.
    if ((letter === 'ء' && word[at + 1] === 'ا') || word.slice(at - 1) === 'وا') return `${found}?`;
    // داود is داوود, رؤف is رءوف, and يحي is يحيي.
    if ('وؤ'.includes(letter)) return `${found}[وؤ]?`;
    return 'يئى'.includes(letter) ? `${found}[يئى]?` : found;
  });
  return { letters, skips: `ء${UNWRITTEN_ALEF}${WEAK_ALEF}` };
}

/**
 * The readings of `typed`, to be tried in turn. A word that the Quran has is first taken as it is
 * spelt, so that كتب does not find كتاب, nor إلا إلى. Any other word may be another spelling of one.
 */
export function arabicQueries(typed: string, everydayWords: Set<string>): Query[] {
  // A lone و, ف, ب or ل belongs to the next word.
  const letters = arabicLetters(typed).replace(/(^| )([وفبل]) /g, `$1$2${SOFT_BREAK}`);
  if (letters.length > MAX_LETTERS || !/^[\u0621-\u064a][\u0670\u0621-\u064a ']+$/.test(letters)) {
    return [];
  }
  if (NO_SUCH_RUN.test(letters)) return [];
  const isKnown = (word: string) =>
    !word.includes(WEAK_ALEF) && everydayWords.has(plainLetters(word).replace(/'/g, ''));
  const likeliest = (word: string) => (isKnown(word) ? asSpelt(word) : inAnySpelling(word));
  // Other printings of the Quran set their small alefs elsewhere.
  const bare = letters
    .replace(/\u0670/g, '')
    .split(/ +/)
    .filter(Boolean);
  const words = letters.split(' ');
  // A word or two in everyday spelling would meet chance likenesses in the Uthmani.
  const spellings = words.length < 3 && words.every(isKnown) ? 1 : undefined;
  return [
    { ...buildQuery(words, keyOf, likeliest), spellings },
    buildQuery(bare, keyOf, inAnySpelling),
  ];
}
