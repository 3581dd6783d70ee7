// Finds a phrase in folded text, however the two are spaced.
import { SOFT_BREAK } from '@core/foldText';
import type { Column } from './Column';

/** Offsets into a text; the end is exclusive. */
export type Span = [start: number, end: number];

export interface WordPattern {
  /** A regular expression for each letter, or SOFT_BREAK. */
  letters: string[];
  /** Letters of the text that the word may pass over. */
  skips: string;
  /** On its own it is never two words typed as one. */
  isOneWord?: boolean;
}

export interface Query {
  phrase: Finder;
  /** Each different word on its own; empty for a query of one word. */
  words: Finder[];
  /** How many of a text's spellings to look in; all by default. */
  spellings?: number;
}

/** Arabic's and Persian's one-letter prefixes are written onto the word. */
const WORD_START = "(?<=(?:^|[ '])[وؤفبلكاأن]{0,3})";
/** A final hamza is often left untyped. */
const wordEnd = ({ skips }: WordPattern) => `(?=[${skips}]*ء?(?:[ ']|$))`;

const spelt = ({ letters, skips }: WordPattern, spaces = '') =>
  letters.map((letter) => (letter === SOFT_BREAK ? ' ?' : letter)).join(`[${spaces}${skips}']*`);

/**
 * A match may begin and end inside a word. Where its first or last word is spaced otherwise than the
 * text, it must reach that word's edge: "alot" finds "a lot", but "there" does not find "the return".
 */
function phraseSource(words: WordPattern[]): string {
  const [first, last] = [words[0]!, words.at(-1)!];
  const opening = WORD_START + spelt(first, ' ');
  if (words.length === 1) {
    return first.isOneWord ? spelt(first) : `${spelt(first)}|${opening}${wordEnd(first)}`;
  }
  return [
    `(?:${spelt(first)}${wordEnd(first)}|${opening})`,
    ...words.slice(1, -1).map((word) => spelt(word, ' ')),
    `(?:(?<=[ '])${spelt(last)}|${spelt(last, ' ')}${wordEnd(last)})`,
  ].reduce((source, next, at) => `${source}[ ء${words[at - 1]!.skips}']*${next}`);
}

export class Finder {
  private pattern?: RegExp;

  /** Every text that matches has `key` in its own key. */
  constructor(
    readonly key: string,
    private readonly words: WordPattern[],
    private readonly wholeWord = false,
  ) {}

  private compile(): RegExp {
    const [word] = this.words as [WordPattern];
    const source = this.wholeWord
      ? WORD_START + spelt(word) + wordEnd(word)
      : phraseSource(this.words);
    // Asking for the first letter first spares Hermes the look back at every other place.
    return new RegExp(`(?=${word.letters[0]})(?:${source})`);
  }

  find(text: string): Span | undefined {
    this.pattern ??= this.compile();
    const match = this.pattern.exec(text);
    return match ? [match.index, match.index + match[0].length] : undefined;
  }
}

/** The texts that have all of `finders`, and where each is. It passes over those that are `known`. */
export function findAll(finders: Finder[], column: Column, known: (index: number) => boolean) {
  const found: { index: number; folded: string; spans: Span[] }[] = [];
  for (const index of finders.length > 0 ? column.holding(finders.map(({ key }) => key)) : []) {
    if (known(index)) continue;
    const folded = column.texts[index]!;
    const spans = finders.map((finder) => finder.find(folded));
    if (spans.every((span) => span !== undefined)) found.push({ index, folded, spans });
  }
  return found;
}

const SHORT_WORD_LETTERS = 2;

/** Thai, Lao, Burmese, Khmer, Chinese, Japanese and Korean, where spaces say little about words. */
export const UNSPACED =
  '[\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u3040-\\u9fff\\uac00-\\ud7af]';
const HAS_UNSPACED = new RegExp(UNSPACED);

export function buildQuery(
  words: string[],
  keyOf: (folded: string) => string,
  patternOf: (word: string) => WordPattern,
): Query {
  // Out of its phrase, "is" would be found in nearly every text.
  const isShort = (word: string) => word.length <= SHORT_WORD_LETTERS && !HAS_UNSPACED.test(word);
  const apart = words.length > 1 ? [...new Set(words)].sort((a, b) => b.length - a.length) : [];
  return {
    phrase: new Finder(keyOf(words.join('')), words.map(patternOf)),
    words: apart.map((word) => new Finder(keyOf(word), [patternOf(word)], isShort(word))),
  };
}
