import { colord } from 'colord';
import { describe, expect, test, vi } from 'vitest';
import { THEME_COLORS } from '@/store/settings';
import { createPalette } from './palette';

vi.mock('@react-native-async-storage/async-storage', () => ({ default: {} }));

const PALE = ['page', 'note', 'lifted', 'panel'];
const PAIRS = [
  ['onColor', ['card', 'sheet', 'deep'], 4.5],
  ['ink', PALE, 4.5],
  ['accent', PALE, 4.5],
  ['placeholder', ['deep'], 4.5],
  ['aside', ['lifted'], 4.5],
  ['onIdleTab', ['idleTab'], 4.5],
  ['danger', ['dangerGround'], 4.5],
  // Large text and icons.
  ['onColor', ['base'], 3],
  ['control', ['panel', 'lifted'], 3],
  ['recited', ['lifted'], 3],
];

describe.each(
  THEME_COLORS.flatMap((color) => [
    [color, false],
    [color, true],
  ]),
)('%s, dark: %s', (color, dark) => {
  test('text reads on each ground that it is drawn on', () => {
    const palette = createPalette(color, dark);
    for (const [text, grounds, least] of PAIRS) {
      for (const ground of grounds) {
        expect(
          colord(palette[text]).contrast(palette[ground]),
          `${text} on ${ground}`,
        ).toBeGreaterThanOrEqual(least);
      }
    }
  });
});
