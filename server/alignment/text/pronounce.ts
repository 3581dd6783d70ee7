// The rules of recitation (Hafs) that turn a written word into phones.
import { lettersOf, type Letter } from './letters';

const HEAVY = 'خصضغطقظرL';
const THROAT = 'ءهعحغخ';
const BOUNCING = 'قطبجد';
const WEAK = 'اىوي';
const LENGTHENED_BY: Record<string, string> = { ا: 'aoAO', ى: 'aoiAOI', و: 'uU', ي: 'iI' };
const READ_AS: Record<string, string> = { ة: 'ت', ى: 'ي', ا: 'ء' };
const NUN_BEFORE: Record<string, string> = { ب: 'M', و: 'w', ي: 'y' };
/** Their third letter bears a "u" that is not the stem's own, so they open with "i". */
const OPENS_WITH_I = /^ٱ(سم|بن|مر|مشو|قضو|ءتو)/;

const isBare = ({ vowel, stopped, doubled }: Letter) => !vowel && !stopped && !doubled;

/** A nun with no vowel, or a tanwin, takes its sound from the letter after it. */
function nunBefore(next: string): string {
  if (next === 'ٱ') return 'نi';
  if (THROAT.includes(next)) return 'ن';
  if ('لرمن'.includes(next)) return '';
  return NUN_BEFORE[next] ?? 'n';
}

function openingVowel(letters: readonly Letter[]): string {
  const [, second, third] = letters;
  if (second?.base === 'ل') return 'a';
  const stem = second?.doubled ? second : third;
  return stem?.vowel === 'u' && !OPENS_WITH_I.test(letters.map(({ base }) => base).join(''))
    ? 'u'
    : 'i';
}

/** A reciter who stops on a word drops its last short vowel. */
function pausal(letters: readonly Letter[]): Letter[] {
  const read = letters.map((letter) => ({ ...letter }));
  const [before, last] = [read.at(-2), read.at(-1)!];
  if (WEAK.includes(last.base) && isBare(last)) {
    if (before?.tanwin) before.tanwin = false;
    return read;
  }
  if (last.tanwin && last.vowel === 'a' && last.base !== 'ة') {
    last.tanwin = false;
    return [...read, { base: 'ا', tanwin: false, doubled: false, stopped: false }];
  }
  const isLongVowel = before?.vowel !== 'a' && lengthens(last.base, before?.vowel ?? '');
  Object.assign(last, { vowel: undefined, tanwin: false, stopped: !isLongVowel || last.doubled });
  if (last.base === 'ة') last.base = 'ه';
  return read;
}

/** Whether a bare weak letter is the second half of the vowel before it. */
const lengthens = (base: string, phones: string) =>
  LENGTHENED_BY[base]?.includes(phones.at(-1) ?? '-') ?? false;

function consonantOf({ base, doubled }: Letter): string {
  if (doubled && base === 'م') return 'M';
  if (doubled && base === 'ن') return 'N';
  return READ_AS[base] ?? base;
}

/** A consonant with no mark at all merges into the next one, or is hidden by it. */
function bareSound(letter: Letter, next: Letter | undefined, endsWord: boolean): string {
  const { base } = letter;
  if (!next) return consonantOf(letter);
  if (base === 'ن') return nunBefore(next.base);
  if (base === 'م' && next.base === 'ب') return 'M';
  return next.doubled || next.base === base || endsWord ? '' : consonantOf(letter);
}

const isInAllah = (letters: readonly Letter[], at: number) =>
  letters[at - 1]?.base === 'ل' && letters[at + 1]?.base === 'ا' && letters[at + 2]?.base === 'ه';

/**
 * `previous` and `next` are the words that this one is joined to; leave one out for a pause there.
 * A sound that two words share, as in "mir-rabbihim", belongs to the second.
 */
export function pronounce(word: string, previous?: string, next?: string): string {
  // The vowel that lengthens the pronoun "hu" or "hi" goes with it at a pause.
  const spelt = next ? word : word.replace(/(ه[\u064f\u0650])[\u06e5\u06e6]\u0653?$/, '$1');
  const letters = next ? lettersOf(spelt) : pausal(lettersOf(spelt));
  const following = next ? lettersOf(next)[0] : undefined;
  let phones = '';

  for (const [at, letter] of letters.entries()) {
    const { base, vowel } = letter;
    const endsWord = at === letters.length - 1;
    const after = letters[at + 1] ?? following;
    if (base === 'ٱ') {
      if (at === 0 && !previous) phones += `ء${openingVowel(letters)}`;
    } else if (isBare(letter) && WEAK.includes(base)) {
      if (letters[at - 1]?.tanwin) continue;
      if (!lengthens(base, phones))
        phones += base === 'ا' ? '' : bareSound(letter, after, endsWord);
      // Two unvowelled letters cannot meet, so the vowel stays short.
      else if (after?.base !== 'ٱ' && !(endsWord && next && word.endsWith('\u06e0'))) {
        phones = phones.slice(0, -1) + phones.at(-1)!.toUpperCase();
      }
    } else if (isBare(letter)) {
      phones += bareSound(letter, after, endsWord);
    } else {
      const afterI = phones ? /i$/.test(phones) : endsInI(previous);
      const opensAlone = at === 0 && !previous;
      const consonant =
        base === 'ل' && letter.doubled && isInAllah(letters, at) && !afterI
          ? 'L'
          : consonantOf({ ...letter, doubled: letter.doubled && !opensAlone });
      phones += consonant;
      if (vowel) phones += vowel === 'a' && HEAVY.includes(consonant) ? 'o' : vowel;
      else if (BOUNCING.includes(base)) phones += 'e';
      if (letter.tanwin) phones += following ? nunBefore(following.base) : 'ن';
    }
  }
  return phones;
}

function endsInI(word: string | undefined): boolean {
  const last = word ? lettersOf(word).findLast(({ vowel }) => vowel) : undefined;
  return last?.vowel === 'i' || last?.tanwin === true;
}
