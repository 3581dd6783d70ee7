// The stretch of displayed text around a match. Words are kept whole, so their letters stay joined.
import { foldWords } from '@core/foldText';
import { signedWords } from '@core/words';
import type { Span } from './Finder';
import { lettersOf } from './plainText';
import type { Match } from './Searcher';

/** Pieces of text in order, with "…" where some is left out. */
export type Snippet = { text: string; marked: boolean }[];

const CONTEXT_WORDS = 4;
const CONTEXT_CHARACTERS = 60;
// Letters and marks of the scripts that put spaces between words: Latin to Sinhala, and Ethiopic.
const IN_WORD =
  /[\w\u00c0-\u060b\u0620-\u06d3\u06d5-\u0963\u0966-\u0dff\u1200-\u135f\u1e00-\u1fff]/;

function merged(spans: Span[]): Span[] {
  const apart: Span[] = [];
  for (const [start, end] of [...spans].sort(([a], [b]) => a - b)) {
    const last = apart.at(-1);
    if (last && start <= last[1] + 1) last[1] = Math.max(last[1], end);
    else apart.push([start, end]);
  }
  return apart;
}

function cut(text: string, marks: Span[], windows: Span[]): Snippet {
  const pieces = merged(windows).flatMap(([start, end], at, all) => {
    const from = end - text.slice(start, end).trimStart().length;
    const to = start + text.slice(start, end).trimEnd().length;
    const edges = [
      from,
      ...merged(marks)
        .flat()
        .filter((edge) => edge >= from && edge <= to),
      to,
    ];
    const inside = edges
      .slice(1)
      .map((edge, i) => ({ text: text.slice(edges[i], edge), marked: i % 2 === 1 }));
    const isLast = at === all.length - 1;
    return [
      { text: start === 0 ? '' : at === 0 ? '…\u00a0' : '\u00a0… ', marked: false },
      ...inside,
      { text: isLast && end < text.length ? '\u00a0…' : '', marked: false },
    ];
  });
  return pieces.filter((piece) => piece.text);
}

/** The first and last displayed word of each match, from 1. A space after a soft break is inside one. */
export const markedWords = ({ folded, spans }: Match): [first: number, last: number][] =>
  spans.map(([start, end]) => {
    const wordAt = (offset: number) => folded.slice(0, offset).split(/(?<!') /).length;
    return [wordAt(start + 1), wordAt(folded.slice(0, end).trimEnd().length)];
  });

export function arabicSnippet(match: Match): Snippet {
  const words = signedWords(match.text);
  const endOf = (word: number) => words.slice(0, word).join(' ').length;
  const around = (context: number) =>
    markedWords(match).map(([first, last]): Span => [
      first - context > 1 ? endOf(first - context - 1) + 1 : 0,
      endOf(last + context),
    ]);
  return cut(match.text, around(0), around(CONTEXT_WORDS));
}

/** The length of the shortest beginning of `text` that folds to more than `letters` letters. */
function lengthBeyond(text: string, letters: number): number {
  // Each step folds only the letters that it adds to those before `low`.
  let [low, high, before] = [0, text.length, 0];
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    const count = before + lettersOf(foldWords(text.slice(low, middle))).length;
    if (count > letters) high = middle;
    else [low, before] = [middle, count];
  }
  return high;
}

function toWordEdge(text: string, offset: number, step: 1 | -1): number {
  let edge = Math.min(text.length, Math.max(0, offset));
  const isInside = () =>
    /[\u0300-\u036f\u0e31-\u0e3a\u0e47-\u0e4e\udc00-\udfff]/.test(text.charAt(edge)) ||
    (IN_WORD.test(text.charAt(edge - 1)) && IN_WORD.test(text.charAt(edge)));
  while (edge > 0 && isInside()) edge += step;
  return edge;
}

export function textSnippet({ text, folded, spans }: Match): Snippet {
  const lettersBefore = (offset: number) => lettersOf(folded.slice(0, offset)).length;
  const widened = ([start, end]: Span, by: number): Span => [
    toWordEdge(text, start - by, -1),
    toWordEdge(text, end + by, 1),
  ];
  const marks = spans.map(([start, end]) =>
    widened(
      [lengthBeyond(text, lettersBefore(start)) - 1, lengthBeyond(text, lettersBefore(end) - 1)],
      0,
    ),
  );
  return cut(
    text,
    marks,
    marks.map((mark) => widened(mark, CONTEXT_CHARACTERS)),
  );
}
