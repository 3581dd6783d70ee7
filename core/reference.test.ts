import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findPlaces } from './places';
import {
  ayahNumber,
  formatRange,
  formatRef,
  isValidRef,
  nextRef,
  parseRange,
  parseRef,
  previousRef,
  refOfNumber,
} from './reference';

const anyRef = fc.integer({ min: 1, max: 6236 }).map(refOfNumber);

test.each([
  ['2:255', '2:255'],
  [' 2 : 255 ', '2:255'],
  ['002:255', '2:255'],
  ['2 255', '2:255'],
  ['2.255', '2:255'],
  ['٢:٢٥٥', '2:255'],
  ['۲:۲۵۵', '2:255'],
  ['2：255', '2:255'],
  ['\u200f2:255\u200e', '2:255'],
  ['36:1-5', '36:1'],
  ['4', '4:1'],
  ['114:6', '114:6'],
  ['1:8', null],
  ['2:0', null],
  ['0:1', null],
  ['115:1', null],
  ['2:287', null],
  ['-2:5', null],
  ['2:5:1', null],
  ['2:1e2', null],
  ['zzz', null],
])('typing %j opens %s', (typed, opens) => {
  const ref = parseRef(typed);
  expect(ref && formatRef(ref)).toBe(opens);
  expect(findPlaces(typed)[0]?.opens ?? null).toEqual(ref);
});

test('any ayah is read back in any digits and with any usual separator', () =>
  fc.assert(
    fc.property(
      anyRef,
      fc.constantFrom(0x30, 0x660, 0x6f0, 0x966, 0x9e6, 0xbe6, 0xe50, 0x1040, 0xff10),
      fc.constantFrom(':', ' ', '.', ' : ', '：', '/'),
      (ref, zero, separator) => {
        const typed = [ref.surah, ref.ayah]
          .join(separator)
          .replace(/\d/g, (digit) => String.fromCharCode(zero + Number(digit)));
        expect(parseRef(typed)).toEqual(ref);
      },
    ),
  ));

test('whatever is typed gives a real ayah or nothing', () =>
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[0-9:. -]{1,8}$/)),
      (typed) => {
        const ref = parseRef(typed);
        expect(ref === null || isValidRef(ref)).toBe(true);
      },
    ),
  ));

test('numbering and stepping agree across all 6,236 ayahs', () => {
  let ref = null;
  for (let number = 1; number <= 6236; number++) {
    const next = refOfNumber(number);
    expect([ayahNumber(next), previousRef(next), ref ? nextRef(ref) : next]).toEqual([
      number,
      ref,
      next,
    ]);
    ref = next;
  }
  expect([formatRef(ref), nextRef(ref)]).toEqual(['114:6', null]);
});

test.each([
  ['2:1', '5', undefined, '2:1–5'],
  ['67:1', ' ٣٠ ', undefined, '67:1–30'],
  ['112', '112', undefined, '112:1–4'],
  ['112', '114', undefined, '112:1–114:6'],
  ['2', '2:5', undefined, '2:1–5'],
  ['3', '5', 36, '36:3–5'],
  ['2:1', '5', 36, '2:1–5'],
])('%s to %s, in surah %s, is %s', (from, to, surah, range) => {
  expect(formatRange(parseRange(from, to, surah).range)).toBe(range);
});

test('a range may cross surahs, and is refused when reversed or unreal', () => {
  expect(formatRange(parseRange('113:1', '114:6').range)).toBe('113:1–114:6');
  expect(formatRange(parseRange('36:1', '36:5').range)).toBe('36:1–5');
  expect(parseRange('2:5', '2:4')).toEqual({
    field: 'to',
    code: 'reversed_range',
  });
  expect(parseRange('1:8', '2:4')).toEqual({ field: 'from', code: 'no_such_ayah' });
});
