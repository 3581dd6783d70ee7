// The words of an ayah. Pause marks, ۞ and ۩ stand alone between spaces and are not words.

/** Offsets into the ayah's text; `end` is exclusive. */
export interface WordSpan {
  start: number;
  end: number;
}

const LETTER = /[\u0621-\u064a\u0671]/;

export function wordSpans(text: string): WordSpan[] {
  const spans: WordSpan[] = [];
  let start = 0;
  for (const token of text.split(' ')) {
    if (LETTER.test(token)) spans.push({ start, end: start + token.length });
    start += token.length + 1;
  }
  return spans;
}

export const splitWords = (text: string) =>
  wordSpans(text).map(({ start, end }) => text.slice(start, end));

/** Each word with its signs, which no line may part from it. Joined by spaces, they are the text. */
export function signedWords(text: string): string[] {
  const starts = wordSpans(text).map(({ start }, index) => (index === 0 ? 0 : start));
  if (starts.length === 0) return [text];
  return starts.map((start, index) => text.slice(start, (starts[index + 1] ?? Infinity) - 1));
}
