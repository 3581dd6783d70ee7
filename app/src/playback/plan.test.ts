import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatRef, inRange, refOfNumber, refsInRange } from '@core/reference';
import { PLAY_MODES, RECITE_BACK_FACTORS } from './options';
import { afterAyah, beforeAyah, enterAyah, nextStep } from './plan';

const anyRange = fc
  .tuple(
    fc.oneof(fc.integer({ min: 1, max: 6236 }), fc.integer({ min: 6190, max: 6236 })),
    fc.nat(12),
  )
  .map(([first, more]) => ({
    from: refOfNumber(first),
    to: refOfNumber(Math.min(6236, first + more)),
  }));

const anyOptions = fc.record({
  mode: fc.constantFrom(...PLAY_MODES),
  repeatCount: fc.integer({ min: 1, max: 10 }),
  reciteBack: fc.constantFrom(...RECITE_BACK_FACTORS),
  range: anyRange,
  once: fc.boolean(),
});

function stepsOf(options, most) {
  const steps = [];
  for (
    let step = enterAyah(options, options.range.from);
    step && steps.length < most;
    step = nextStep(options, step)
  )
    steps.push(step);
  return steps;
}

test('one pass gives each ayah its basmala, repeats, pauses and translation, in order', () =>
  fc.assert(
    fc.property(anyOptions, (options) => {
      const { mode, repeatCount, reciteBack, range } = options;
      const repeated =
        mode === 'translation'
          ? ['translation']
          : ['recitation', ...(reciteBack ? ['silence'] : [])];
      const expected = refsInRange(range).flatMap((ref) =>
        [
          ...(mode !== 'translation' && ref.ayah === 1 && ![1, 9].includes(ref.surah)
            ? ['basmala']
            : []),
          ...Array(repeatCount).fill(repeated).flat(),
          ...(mode === 'both' ? ['translation'] : []),
        ].map((kind) => `${kind} ${formatRef(ref)}`),
      );
      const steps = stepsOf({ ...options, once: true }, 1000);
      expect(steps.map(({ kind, ref }) => `${kind} ${formatRef(ref)}`)).toEqual(expected);
    }),
  ));

test('a loop never ends and never leaves its range', () =>
  fc.assert(
    fc.property(anyOptions, (options) => {
      const steps = stepsOf({ ...options, once: false }, 700);
      expect(steps.filter(({ ref }) => inRange(ref, options.range))).toHaveLength(700);
    }),
  ));

test('in a loop, Previous undoes Next', () =>
  fc.assert(
    fc.property(anyOptions, (options) => {
      const loop = { ...options, once: false };
      for (const ref of refsInRange(loop.range))
        expect(beforeAyah(loop, afterAyah(loop, ref).ref).ref).toEqual(ref);
    }),
  ));
