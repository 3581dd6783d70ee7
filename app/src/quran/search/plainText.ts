// Searching a translation or a note, in any language.
import { foldWords, SOFT_BREAK } from '@core/foldText';
import type { Column } from './Column';
import { buildQuery, UNSPACED, type Query } from './Finder';

const NEEDLESS_SPACE = new RegExp(` (?=${UNSPACED})`, 'g');

export const lettersOf = (folded: string) => folded.replace(/[ ']/g, '');

export function addText(column: Column, text: string): void {
  const folded = foldWords(text).replace(NEEDLESS_SPACE, SOFT_BREAK);
  column.add(folded, lettersOf(folded));
}

export const textQuery = (typed: string): Query =>
  buildQuery(foldWords(typed).split(' '), lettersOf, (word) => ({
    letters: [...word].map((letter) => letter.replace(/[$*\\]/, '\\$&')),
    skips: '',
  }));
