import { wordSpans } from '@core/words';

const MAX_HINT_WORDS = 3;

/** The first `count` words, with an ellipsis if there are more. */
export function openingWords(text: string, count: number): string {
  const spans = wordSpans(text);
  if (spans.length <= count) return text;
  return `${text.slice(0, spans[count - 1]?.end ?? 0)}\u00a0…`.trimStart();
}

/** What "first words" shows: half the words, rounded down, and three at most. */
export const hintWords = (text: string) =>
  openingWords(text, Math.min(MAX_HINT_WORDS, Math.floor(wordSpans(text).length / 2)));
