// Finds Arabic in the bundled index, which tools/text/searchAssets.ts writes.

export interface ArabicIndex {
  everyday: string[];
  uthmani: string[];
  /** Each everyday word's Uthmani word, as "1,2,2,3"; empty where they agree. */
  wordMaps: string[];
}

export interface ArabicMatch {
  /** The ayah's place in the Quran, from 0. */
  index: number;
  /** The first and last displayed word, from 1. */
  words: [first: number, last: number];
}

/** Alef wasla, the small alef and recitation signs, which no one types. */
const UTHMANI_SIGN = /[\u0670\u06d6-\u06ed\u0671]/;

export function parseArabicIndex(text: string): ArabicIndex {
  const lines = text.split('\n').map((line) => line.split('\t'));
  const column = (number: number) => lines.map((line) => line[number] ?? '');
  return { everyday: column(0), uthmani: column(1), wordMaps: column(2) };
}

function findIn(column: string[], query: string, wordMaps?: string[]): ArabicMatch[] {
  const extraWords = query.split(' ').length - 1;
  const matches: ArabicMatch[] = [];
  column.forEach((text, index) => {
    const offset = text.indexOf(query);
    if (offset < 0) return;
    const first = text.slice(0, offset).split(' ').length;
    const map = wordMaps?.[index]?.split(',');
    const displayed = (word: number) => Number(map?.[word - 1] || word);
    matches.push({ index, words: [displayed(first), displayed(first + extraWords)] });
  });
  return matches;
}

/** Searches the spelling that `typed` seems to be in, and the other if that finds nothing. */
export function findArabic(index: ArabicIndex, query: string, typed: string): ArabicMatch[] {
  const everyday = () => findIn(index.everyday, query, index.wordMaps);
  const uthmani = () => findIn(index.uthmani, query);
  const [likely, other] = UTHMANI_SIGN.test(typed) ? [uthmani, everyday] : [everyday, uthmani];
  const matches = likely();
  return matches.length > 0 ? matches : other();
}
