import { expect, test } from 'vitest';
import { splitWords } from '@core/words';
import { readSourceAyahs } from '../../../tools/text/source';
import { openingOf } from './opening';

test("every ayah's opening is its own first words, unaltered and whole", () => {
  const texts = readSourceAyahs().map(({ text }) => text);
  for (const [at, text] of texts.entries()) {
    const { lines, isCut } = openingOf(texts.slice(at, at + 3));
    expect(
      isCut
        ? text.startsWith(`${lines[0]} `)
        : lines.join() === texts.slice(at, at + lines.length).join(),
    ).toBe(true);
    expect(splitWords(lines.join(' ')).length).toBeLessThanOrEqual(12);
  }
  expect(texts).toHaveLength(6236);
});
