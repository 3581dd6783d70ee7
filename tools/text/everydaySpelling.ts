// The text as people type it today, and how its words line up with the Uthmani words.
import { formatRef } from '@core/reference';
import { splitWords } from '@core/words';
import type { SourceAyah } from './source';

// The source writes out long vowels that everyday spelling, Tanzil's Simple Clean, leaves unwritten.
const RESPELLINGS: [RegExp, string][] = [
  [/رحمان/, 'رحمن'],
  [/ذالك/, 'ذلك'],
  [/اولايك/, 'اوليك'],
  [/^(و?)لاكن/, '$1لكن'],
  [/ها(ذا|ذه|كذا|ولاء)/, 'ه$1'],
  [/^([واف]?)الاه(?!ل)/, '$1اله'],
  [/^(ويلت|حسرت|الزن)ا$/, '$1ي'],
];

/** Everyday words that the Uthmani script writes as one with the next word. */
const JOINED_TO_NEXT = /^(و?يا|ها)$/;
const JOINED_IN_AYAH: Record<string, string> = { '20:94': 'ابن', '72:16': 'وان' };

/** A word count where both spellings agree, else each everyday word's first and last Uthmani word. */
export type WordMapEntry = number | [first: number, last: number][];

export const everydayWords = ({ textSimple }: SourceAyah) =>
  splitWords(textSimple).map((word) =>
    RESPELLINGS.reduce((spelt, [pattern, everyday]) => spelt.replace(pattern, everyday), word),
  );

export function mapWords(ayah: SourceAyah): WordMapEntry {
  const words = everydayWords(ayah);
  let next = 1;
  const map = words.map((word): [number, number] => {
    const own = next;
    if (!JOINED_TO_NEXT.test(word) && JOINED_IN_AYAH[formatRef(ayah)] !== word) next += 1;
    return [own, own];
  });
  const uthmaniCount = splitWords(ayah.text).length;
  if (next - 1 !== uthmaniCount) {
    throw new Error(`The two spellings of ${formatRef(ayah)} do not line up.`);
  }
  return words.length === uthmaniCount ? uthmaniCount : map;
}
