// The stretch of displayed text around a match. Words are kept whole, so their letters stay joined.
import { foldText } from '@core/foldText';
import { wordSpans } from '@core/words';
import type { ArabicMatch } from './arabicIndex';

export interface Snippet {
  before: string;
  match: string;
  after: string;
}

const CONTEXT_WORDS = 4;
const CONTEXT_CHARACTERS = 60;
// Letters and marks of the scripts that put spaces between words: Latin to Sinhala, and Ethiopic.
const IN_WORD =
  /[\w\u00c0-\u060b\u0620-\u06d3\u06d5-\u0963\u0966-\u0dff\u1200-\u135f\u1e00-\u1fff]/;

const cut = (text: string, from: number, start: number, end: number, to: number): Snippet => ({
  before: (from > 0 ? '…\u00a0' : '') + text.slice(from, start).trimStart(),
  match: text.slice(start, end),
  after: text.slice(end, to).trimEnd() + (to < text.length ? '\u00a0…' : ''),
});

export function arabicSnippet(text: string, [first, last]: ArabicMatch['words']): Snippet {
  const spans = wordSpans(text);
  const from = first > CONTEXT_WORDS + 1 ? spans[first - 1 - CONTEXT_WORDS]!.start : 0;
  const to =
    last + CONTEXT_WORDS < spans.length ? spans[last - 1 + CONTEXT_WORDS]!.end : text.length;
  return cut(text, from, spans[first - 1]!.start, spans[last - 1]!.end, to);
}

/** How much of `text` folds to at most `foldedLength`. */
function unfoldedLength(text: string, foldedLength: number): number {
  let [low, high] = [0, text.length];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (foldText(text.slice(0, middle)).length <= foldedLength) low = middle;
    else high = middle - 1;
  }
  return low;
}

function toWordEdge(text: string, offset: number, step: 1 | -1): number {
  let edge = Math.min(text.length, Math.max(0, offset));
  while (IN_WORD.test(text.charAt(edge - 1)) && IN_WORD.test(text.charAt(edge))) edge += step;
  return edge;
}

/** `query` is folded, and occurs in the folded text. */
export function translationSnippet(text: string, query: string): Snippet {
  const offset = foldText(text).indexOf(query);
  const start = toWordEdge(text, unfoldedLength(text, offset), -1);
  const lastLetter = Math.max(start + 1, unfoldedLength(text, offset + query.length));
  const end = toWordEdge(text, text.slice(0, lastLetter).trimEnd().length, 1);
  const from = toWordEdge(text, start - CONTEXT_CHARACTERS, -1);
  return cut(text, from, start, end, toWordEdge(text, end + CONTEXT_CHARACTERS, 1));
}
