import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ayahNumber, refOfNumber } from '@core/reference';
import { getSurah, TOTAL_AYAHS } from '@core/surahs';
import { hear } from './hear';
import { BASMALA_LINE } from './Hearing';
import { passagesOf } from './passages';
import { recite, wordsOf } from './testing/recite';
import { AYAH_TEXTS, WORDS } from './text/script';

const ISTIADHAH_LINE = BASMALA_LINE + 1;
const RUNS = { numRuns: 10 };
const pause = { pause: 25 };
const seed = fc.nat();
const lineOf = (surah, ayah) => ayahNumber({ surah, ayah });
const linesFrom = (first, count) => Array.from({ length: count }, (_, at) => first + at);
const withPauses = (lines) => lines.flatMap((line) => [wordsOf(line), pause]);
const surahLines = (surah) => linesFrom(lineOf(surah, 1), getSurah(surah).ayahCount);
const expecting = (lines) => ({ first: lines[0], last: lines.at(-1) });
const heardLines = ({ readings }) => readings.map(({ line }) => line);
const textsOf = (lines) => lines.map((line) => AYAH_TEXTS[line - 1]);

/** Three ayahs of one surah, the middle one of several words. */
const threeAyahs = fc
  .integer({ min: 8, max: TOTAL_AYAHS - 2 })
  .filter((line) => refOfNumber(line).surah === refOfNumber(line + 2).surah)
  .filter((line) => wordsOf(line + 1).length >= 6)
  .map((line) => linesFrom(line, 3));

function expectTimes({ readings }, spoken) {
  const heard = readings.flatMap(({ line, words }) => words.map((word) => ({ line, ...word })));
  const named = (words) => words.map(({ line, word }) => `${line}.${word}`);
  expect(named(heard)).toEqual(named(spoken));
  heard.forEach(({ line, word, startMs }, at) => {
    // A word that opens on a shadda shares that sound, up to 200 ms here, with the word before.
    const isShared = WORDS[wordsOf(line)[word - 1]][1] === '\u0651';
    expect(startMs - spoken[at].startMs).toBeGreaterThanOrEqual(-80);
    expect(startMs - spoken[at].startMs).toBeLessThanOrEqual(isShared ? 160 : 40);
  });
}

describe('the search', () => {
  test('times every word, wherever the reciter breathes and for however long', () => {
    const breaths = fc.infiniteStream(fc.oneof(fc.constant(0), fc.constant(0), fc.nat(300)));
    const check = (lines, pauses, seed) => {
      const plan = [[]];
      for (const word of lines.flatMap(wordsOf)) {
        plan.at(-1).push(word);
        const frames = pauses.next().value;
        if (frames > 0) plan.push({ pause: 5 + frames }, []);
      }
      const { frames, spoken } = recite(plan, { seed });
      const hearing = hear(frames, expecting(lines));
      expectTimes(hearing, spoken);
      expect(hearing.readings.every(({ sure }) => sure)).toBe(true);
    };
    fc.assert(fc.property(threeAyahs, breaths, seed, check), RUNS);
  });

  test('cuts in the pauses, and leaves no gap between ayahs', () => {
    const check = (lines, seed) => {
      const [{ ayahs }] = passagesOf(
        hear(recite(withPauses(lines), { seed }).frames, expecting(lines)),
      );
      for (const [before, after] of [ayahs.slice(0, 2), ayahs.slice(1)]) {
        expect(after.startMs).toBe(before.endMs);
        expect(after.startMs).toBeGreaterThanOrEqual(before.words.at(-1).endMs);
        expect(after.startMs).toBeLessThan(after.words[0].startMs);
      }
    };
    fc.assert(fc.property(threeAyahs, seed, check), RUNS);
  });

  test('goes back with a reciter who repeats a phrase', () => {
    const check = (lines, back, seed) => {
      const [first, middle, last] = lines.map(wordsOf);
      const plan = [first, pause, middle.slice(0, 5), pause, middle.slice(5 - back), pause, last];
      const { frames, spoken } = recite(plan, { seed });
      expectTimes(hear(frames, expecting(lines)), spoken);
    };
    fc.assert(fc.property(threeAyahs, fc.integer({ min: 2, max: 5 }), seed, check), RUNS);
  });

  test("after a repeat across an ayah's end, each ayah holds its last whole reading", () => {
    const check = (lines, seed) => {
      const [first, middle, last] = lines.map(wordsOf);
      const again = [...middle.slice(-3), ...last];
      const plan = [first, pause, middle, pause, last.slice(0, 2), pause, again];
      const { frames, spoken } = recite(plan, { seed });
      const hearing = hear(frames, expecting(lines));
      expect(heardLines(hearing)).toEqual(lines);
      const { startMs, words } = hearing.readings[2];
      expect(words).toHaveLength(last.length);
      expect(Math.abs(startMs - spoken.at(-last.length).startMs)).toBeLessThanOrEqual(60);
    };
    fc.assert(fc.property(threeAyahs, seed, check), RUNS);
  });

  test('finds unnamed ayahs anywhere in the Quran', () => {
    const check = (lines, seed) => {
      const hearing = hear(recite(withPauses(lines), { seed }).frames);
      expect(textsOf(heardLines(hearing))).toEqual(textsOf(lines));
    };
    fc.assert(fc.property(threeAyahs, seed, check), RUNS);
  });

  test('hears an ayah for what it is, when its neighbour was expected', () => {
    const check = ([before, line], seed) => {
      const hearing = hear(recite([wordsOf(line)], { seed }).frames, expecting([before]));
      expect(textsOf(heardLines(hearing))).toEqual(textsOf([line]));
    };
    fc.assert(fc.property(threeAyahs, seed, check), RUNS);
  });

  test('does not take an ayah for whole when its last word is missing', () => {
    const check = ([, line], seed) => {
      const { frames } = recite([wordsOf(line).slice(0, -1)], { seed });
      expect(hear(frames, expecting([line])).readings).toMatchObject([
        { line, sure: false, lacksEnding: true },
      ]);
    };
    fc.assert(fc.property(threeAyahs, seed, check), RUNS);
  });

  test('hears no ayah in babble, whatever was expected', () => {
    const check = (lines, seed) => {
      const { frames } = recite([{ babble: 400 }, pause, { babble: 200 }], { seed });
      for (const expected of [undefined, expecting(lines), expecting([lines[0]])]) {
        expect(heardLines(hear(frames, expected))).toEqual([]);
      }
    };
    fc.assert(fc.property(threeAyahs, seed, check), { numRuns: 2 });
  });
});

describe('passages', () => {
  const passagesIn = (plan, expected) => passagesOf(hear(recite(plan).frames, expected));
  const ayahsOf = ({ ayahs }) => ayahs.map(({ line }) => line);

  test("the isti'adhah and what follows the surah belong to no ayah", () => {
    const plan = [
      ...withPauses([ISTIADHAH_LINE, BASMALA_LINE, ...surahLines(112)]),
      { babble: 150 },
    ];
    const { frames, spoken } = recite(plan);
    const [{ basmala, ayahs }] = passagesOf(hear(frames, expecting(surahLines(112))));
    expect(basmala.startMs).toBeGreaterThan(spoken[4].startMs);
    expect(basmala.endMs).toBe(ayahs[0].startMs);
    expect(ayahs.at(-1).endMs).toBeLessThanOrEqual(20 * (frames.quietness.length - 150));
  });

  test("a prayer's surahs are told apart, and the basmala is Al-Fatihah's first ayah", () => {
    const lines = [
      ...surahLines(1),
      BASMALA_LINE,
      ...surahLines(109),
      ...surahLines(1),
      ...surahLines(113),
    ];
    const passages = passagesIn(withPauses(lines));
    expect(passages.map(ayahsOf)).toEqual([1, 109, 1, 113].map(surahLines));
    expect(passages.map(({ basmala }) => Boolean(basmala))).toEqual([false, true, false, false]);
  });

  test('a surah is not taken for the expected one that opens with the same letters', () => {
    const lines = surahLines(2).slice(0, 5);
    expect(passagesIn(withPauses(lines), expecting(surahLines(3))).map(ayahsOf)).toEqual([lines]);
  });

  test('an ayah that is skipped is not invented, and one that is broken off is not held', () => {
    const [a, b, , d, e, f] = surahLines(67);
    const plan = [...withPauses([a, b, d, e]), wordsOf(f).slice(0, 3)];
    expect(passagesIn(plan, expecting(surahLines(67))).map(ayahsOf)).toEqual([[a, b, d, e]]);
  });
});
