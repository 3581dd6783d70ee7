import { wordSpans } from '@core/words';

const MAX_HINT_WORDS = 3;

/** The first `count` words, with an ellipsis if there are more. */
export function openingWords(text: string, count: number): string {
  const spans = wordSpans(text);
  if (spans.length <= count) return text;
  return `${text.slice(0, spans[count - 1]?.end ?? 0)}\u00a0…`.trimStart();
}

/** The last `count` words, after an ellipsis if there are more. */
export function closingWords(text: string, count: number): string {
  const spans = wordSpans(text);
  return spans.length <= count ? text : `…\u00a0${text.slice(spans.at(-count)!.start)}`;
}

/** How many words "first words" shows: half, rounded down, and three at most. */
export const hintLength = (text: string) =>
  Math.min(MAX_HINT_WORDS, Math.floor(wordSpans(text).length / 2));
