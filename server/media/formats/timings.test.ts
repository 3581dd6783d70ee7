import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { OperatorError } from '../../OperatorError';
import { fitWordMarks } from '../importer/wordMarks';
import { normaliseTimings, parseAyahTimings } from './ayahTimings';
import { numberedTimings, parseWordTimings } from './wordTimings';

const rows = (...starts) =>
  starts.map((startMs, at) => ({ surah: 103, ayah: at + 1, startMs, endMs: startMs + 900 }));
const spans = (list) =>
  normaliseTimings(parseAyahTimings(list, 103), 103, 9000).map((row) => [row.startMs, row.endMs]);

describe('timing lists', () => {
  test('gaps and overlaps close, and a short opening belongs to ayah 1', () => {
    expect(spans(rows(1500, 2000, 6000)).flat()).toEqual([0, 2000, 2000, 6000, 6000, 9000]);
    expect(spans(rows(1501, 4000, 6000))[0]).toEqual([1501, 4000]);
  });

  test.each([
    [rows(0, 1000, 2000).toSpliced(1, 1), '103:2 is missing'],
    [rows(0, 1000), '103:3 is missing'],
    [rows(0, 1000, 2000).reverse(), '103:1 is out of order'],
    [rows(0, 3000, 2000), '103:3 is out of order'],
    [rows(0, 1.5, 4.2), '103:2 is out of order'],
    [rows(0, 1000, 9000), '103:3 starts at 9000 ms, and the audio ends at 9000 ms'],
    [rows(0, null, 2000), '103:2 has no start time'],
    [rows(0, 1000, 2000, 3000), '103:4 follows'],
    [{ verses: [] }, 'neither'],
  ])('broken list %# is refused', (list, cause) => expect(() => spans(list)).toThrow(cause));
});

describe('word timings', () => {
  const span = { startMs: 1000, endMs: 5000 };
  const fit = (segments, words) => fitWordMarks(numberedTimings(segments, 'everyday'), words, span);

  test('the three published shapes are read', () => {
    const segment = { first: 1, last: 1, startMs: 10, endMs: 90 };
    const qul = { segments: [[1, 10, 90]] };
    const read = (json) => parseWordTimings(json).get(8);
    expect(read({ '2:1': qul })).toEqual({ spelling: 'everyday', segments: [segment] });
    expect(read({ 2: { 1: qul } })).toEqual({ spelling: 'everyday', segments: [segment] });
    expect(read([{ surah: 2, ayah: 1, segments: [[0, 1, 10, 90]] }])).toEqual({
      spelling: 'uthmani',
      segments: [segment],
    });
  });

  test('two everyday words that are one Uthmani word make one mark', () => {
    const segments = [
      [1, 1000, 1500],
      [2, 1600, 2000],
      [3, 2000, 3000],
      [4, 3000, 5100],
    ];
    expect(
      fit(segments, [
        [1, 1],
        [2, 2],
        [2, 2],
        [3, 3],
      ]).join(' '),
    ).toBe('1000,1,1 1600,2,2 3000,3,3');
  });

  test('Quran.com counts Uthmani words, unless an ayah stops short in a list where none do', () => {
    const spellings = (...tailsMs) => {
      const verse_timings = tailsMs.map((tailMs, at) => ({
        verse_key: `103:${at + 1}`,
        timestamp_from: at * 2000,
        timestamp_to: at * 2000 + 1900,
        segments: [[1, at * 2000, at * 2000 + 1900 - tailMs]],
      }));
      const timed = parseAyahTimings({ audio_files: [{ verse_timings }] }, 103);
      return timed.map(({ words }) => words.spelling);
    };
    expect(spellings(1200, 100, 300)).toEqual(['uthmani', 'uthmani', 'uthmani']);
    expect(spellings(1200, 0, 0)).toEqual(['everyday', 'uthmani', 'uthmani']);
  });

  test('words may repeat, and segments with no times are dropped', () => {
    const segments = [
      [1, 900, 1500],
      [1],
      [2, 2000, 2500],
      [2, 2600, 2600],
      [1, 3000, 3500],
      [2, 4000, 4500],
    ];
    expect(fit(segments, 2).join(' ')).toBe('1000,1,1 2000,2,2 3000,1,1 4000,2,2');
  });

  test.each([
    ['too few words', '[[1,1000,2000]]'],
    ['too many words', '[[1,1000,2000],[2,2000,3000],[3,3000,4000]]'],
    ['longer audio', '[[1,1000,2000],[2,4000,7000]]'],
    ['time running back', '[[1,3000,4000],[2,2000,2500]]'],
  ])('%s does not fit', (_, json) => expect(fit(JSON.parse(json), 2)).toBeUndefined());

  test('whatever fits is in order, inside the span and on real words', () => {
    const time = fc.integer({ min: 0, max: 6000 });
    const segments = fc.array(fc.tuple(fc.integer({ min: 0, max: 3 }), time, time), {
      maxLength: 4,
    });
    const check = (list) => {
      let earliest = span.startMs;
      for (const [at, first, last] of fit(list, 2) ?? []) {
        expect(at >= earliest && at < span.endMs && first >= 1 && last <= 2).toBe(true);
        earliest = at + 1;
      }
    };
    fc.assert(fc.property(segments, check), { numRuns: 2000 });
  });
});

test('any other JSON is refused, never crashed on', () => {
  fc.assert(
    fc.property(fc.jsonValue(), (json) => {
      expect(() => parseAyahTimings(json, 103)).toThrow(OperatorError);
      expect(() => parseWordTimings(json)).toThrow(OperatorError);
    }),
  );
});
