import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatRef, inRange, nextRef, refOfNumber, refsInRange } from '@core/reference';
import { JUZS } from '@core/surahs';
import { DEFAULT_OPTIONS, PLAY_MODES, RECITE_BACK_FACTORS, REPEAT_FOREVER } from './options';
import { afterAyah, beforeAyah, enterAyah, nextStep, skipFrom } from './plan';

const anyRange = fc
  .tuple(
    fc.oneof(fc.integer({ min: 1, max: 6236 }), fc.integer({ min: 6190, max: 6236 })),
    fc.nat(12),
  )
  .map(([first, more]) => ({
    from: refOfNumber(first),
    to: refOfNumber(Math.min(6236, first + more)),
  }));

const anyOptions = fc
  .record({
    mode: fc.constantFrom(...PLAY_MODES),
    repeatCount: fc.integer({ min: 1, max: 10 }),
    reciteBack: fc.constantFrom(...RECITE_BACK_FACTORS),
    range: anyRange,
  })
  .map((options) => ({ ...DEFAULT_OPTIONS, phrase: null, ...options }));

function stepsOf(options, most, from = options.range.from) {
  const steps = [];
  for (
    let step = enterAyah(options, from);
    step && steps.length < most;
    step = nextStep(options, step)
  )
    steps.push(step);
  return steps;
}

const named = (steps) => steps.map(({ kind, ref }) => `${kind} ${formatRef(ref)}`);
const withoutBasmala = (steps) => steps.filter(({ kind }) => kind !== 'basmala');

function ayahSteps({ mode, reciteBack }, ref, plays) {
  const repeated =
    mode === 'translation' ? ['translation'] : ['recitation', ...(reciteBack ? ['silence'] : [])];
  const kinds = [
    ...Array(plays).fill(repeated).flat(),
    ...(mode === 'both' ? ['translation'] : []),
  ];
  return kinds.map((kind) => ({ kind, ref }));
}

test('one pass gives each ayah its basmala, repeats, pauses and translation, in order', () =>
  fc.assert(
    fc.property(anyOptions, (options) => {
      const opens = (ref) =>
        options.mode !== 'translation' && ref.ayah === 1 && ![1, 9].includes(ref.surah);
      const expected = refsInRange(options.range).flatMap((ref) => [
        ...(opens(ref) ? [{ kind: 'basmala', ref }] : []),
        ...ayahSteps(options, ref, options.repeatCount),
      ]);
      expect(named(stepsOf({ ...options, loopCount: 1 }, 1000))).toEqual(named(expected));
    }),
  ));

test('a counted loop is that many passes, wherever playback would otherwise stop', () =>
  fc.assert(
    fc.property(anyOptions, fc.integer({ min: 1, max: 10 }), (options, loopCount) => {
      const pass = named(withoutBasmala(stepsOf({ ...options, loopCount: 1 }, 1000)));
      const all = stepsOf({ ...options, loopCount, stopAt: 'surah' }, 10_000);
      expect(named(withoutBasmala(all))).toEqual(Array(loopCount).fill(pass).flat());
    }),
  ));

test('a loop for ever never ends and never leaves its range', () =>
  fc.assert(
    fc.property(anyOptions, fc.boolean(), (options, buildUp) => {
      const steps = stepsOf({ ...options, buildUp }, 700);
      expect(steps.filter(({ ref }) => inRange(ref, options.range))).toHaveLength(700);
    }),
  ));

test('a build-up plays each ayah alone with its repeats, and then all so far once', () =>
  fc.assert(
    fc.property(anyOptions, (options) => {
      const refs = refsInRange(options.range);
      const expected = refs.flatMap((ref, at) => [
        ...ayahSteps(options, ref, options.repeatCount),
        ...refs.slice(0, at && at + 1).flatMap((known) => ayahSteps(options, known, 1)),
      ]);
      const steps = stepsOf({ ...options, buildUp: true, loopCount: 1 }, 10_000);
      expect(named(withoutBasmala(steps))).toEqual(named(expected));
    }),
  ));

test('a stop comes at the first end of a surah or juz, and Next goes past it', () =>
  fc.assert(
    fc.property(anyOptions, fc.constantFrom('surah', 'juz'), (drawn, stopAt) => {
      const options = { ...drawn, range: null, repeatCount: 1, stopAt };
      const opens = ({ surah, ayah }) =>
        stopAt === 'surah'
          ? ayah === 1
          : JUZS.some((juz) => juz.startSurah === surah && juz.startAyah === ayah);
      let last = drawn.range.from;
      while (nextRef(last) && !opens(nextRef(last))) last = nextRef(last);
      const step = stepsOf(options, 10_000, drawn.range.from).at(-1);
      expect(step.ref).toEqual(last);
      expect(skipFrom(options, step)?.ref ?? null).toEqual(nextRef(last));
    }),
  ));

test('a phrase is recited the set number of times in any mode, or for ever in place of once', () =>
  fc.assert(
    fc.property(anyOptions, fc.boolean(), (options, buildUp) => {
      const phrase = { ref: options.range.from, words: [2, 4] };
      const steps = stepsOf({ ...options, buildUp, phrase }, 100);
      const plays = options.repeatCount === 1 ? 100 : options.repeatCount;
      const expected = ayahSteps({ ...options, mode: 'recitation' }, phrase.ref, plays);
      expect(steps).toMatchObject(
        expected.slice(0, 100).map((step) => ({ ...step, phrase: [2, 4] })),
      );
    }),
  ));

test('in a loop Next always leads on, and Previous undoes it', () =>
  fc.assert(
    fc.property(anyOptions, fc.constantFrom(REPEAT_FOREVER, 2), (drawn, loopCount) => {
      const options = { ...drawn, loopCount };
      for (const step of withoutBasmala(stepsOf(options, 300)))
        expect(beforeAyah(options, skipFrom(options, step)).ref).toEqual(step.ref);
    }),
  ));

test('in a build-up, Previous undoes Next', () =>
  fc.assert(
    fc.property(anyOptions, (drawn) => {
      const options = { ...drawn, buildUp: true, loopCount: 1 };
      for (const { ref, stage, ...rest } of stepsOf(options, 300)) {
        const next = afterAyah(options, { ref, stage, ...rest });
        if (next) expect(beforeAyah(options, next)).toMatchObject({ ref, stage });
      }
    }),
  ));
