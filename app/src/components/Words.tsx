// Goes inside a QuranText. Every word is always a run of its own, so marking one moves no glyph.
import { memo, useMemo } from 'react';
import { signedWords } from '@core/words';
import { Word } from './Word';
import type { WordProps } from './Word/WordProps';

interface Props {
  text: string;
  /** How to draw a word, counted from 1. */
  mark?(word: number): Omit<WordProps, 'text'>;
}

export const Words = memo(function Words({ text, mark }: Props) {
  const words = useMemo(() => signedWords(text), [text]);
  return words.flatMap((word, index) => [
    index > 0 && ' ',
    <Word key={index} text={word} {...mark?.(index + 1)} />,
  ]);
});
