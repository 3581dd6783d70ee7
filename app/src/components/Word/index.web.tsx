// A word that no line breaks. It is a bare span: a screen holds hundreds, and a Text costs far more.
import type { CSSProperties } from 'react';
import { INVISIBLE, type WordProps } from './WordProps';

/** Justifying would stretch the space between the word and its sign. */
const UNBROKEN: CSSProperties = { whiteSpace: 'nowrap', textJustify: 'none' };

const covered = (cover: string): CSSProperties => ({
  color: INVISIBLE,
  userSelect: 'none',
  background: `linear-gradient(${cover}, ${cover}) 0 68% / 100% 0.16em no-repeat`,
});

export function Word({ text, color, cover, testID, onPress }: WordProps) {
  const style = { ...UNBROKEN, color, cursor: onPress && 'pointer', ...(cover && covered(cover)) };
  return (
    <span
      data-testid={testID}
      aria-hidden={cover ? true : undefined}
      onClick={onPress}
      style={style}
    >
      {text}
    </span>
  );
}
