import fc from 'fast-check';
import { expect, test } from 'vitest';
import { inRange, parseRef, refOfNumber } from '@core/reference';
import { draftSchema, rangeToShare, recitersOf, toDraft } from './draft';

const id = '0f8fad5b-d9cb-469f-a165-70867728950e';
const read = (fields) =>
  draftSchema.safeParse({ ...toDraft({ reciterId: 'alafasy' }), id, ...fields });

test.each([
  ['36:3', null, [36, 3, 3], false],
  ['36:3', '36:1 36:5', [36, 1, 5], false],
  ['36:9', '36:1 36:5', [36, 9, 9], false],
  ['36:3', '36:1 36:20', [36, 1, 20], false],
  ['2:20', '2:1 2:286', [2, 1, 20], true],
  ['2:40', '2:1 2:286', [2, 40, 59], true],
  ['2:280', '2:1 2:286', [2, 267, 286], true],
  ['113:2', '112:3 114:6', [113, 1, 5], true],
])('at %s in the loop %s, shares %j', (ayah, typedLoop, [surah, ayahFrom, ayahTo], clipped) => {
  const [from, to] = typedLoop?.split(' ').map(parseRef) ?? [];
  const loop = typedLoop && { from, to };
  const clippedFrom = clipped ? loop : null;
  expect(rangeToShare(parseRef(ayah), loop)).toEqual({ surah, ayahFrom, ayahTo, clippedFrom });
});

test('a prefill can always be posted, holds its ayah and lies inside its loop', () => {
  const three = fc.array(fc.integer({ min: 1, max: 6236 }), { minLength: 3, maxLength: 3 });
  fc.assert(
    fc.property(three, (numbers) => {
      const [from, ayah, to] = numbers.sort((a, b) => a - b).map(refOfNumber);
      const { surah, ayahFrom, ayahTo } = read(
        toDraft({ ...rangeToShare(ayah, { from, to }), reciterId: 'alafasy' }),
      ).data;
      expect([surah, ayahFrom <= ayah.ayah, ayah.ayah <= ayahTo]).toEqual([ayah.surah, true, true]);
      expect([ayahFrom, ayahTo].every((ayah) => inRange({ surah, ayah }, { from, to }))).toBe(true);
    }),
  );
});

test('reads numbers from any keyboard, and an empty end as one ayah', () => {
  expect(read({ surah: ' ٣٦ ', ayahFrom: '۵' }).data).toMatchObject({
    surah: 36,
    ayahFrom: 5,
    ayahTo: 5,
  });
});

test('empty numbers make a caption alone, and other text is refused', () => {
  expect(read({ caption: 'Salam' }).data).toMatchObject({ surah: null, reciterId: null });
  for (const ayahFrom of ['1-5', '1e1', '1.0', 'one']) {
    expect(read({ surah: '36', ayahFrom }).error.issues[0].message).toBe('No such ayah');
  }
});

test('only reciters who have every ayah are offered', () => {
  const reciters = [
    { id: 'whole', available: true, coverage: [[1, 7]] },
    {
      id: 'gapped',
      available: true,
      coverage: [
        [1, 2],
        [4, 7],
      ],
    },
    { id: 'listed', available: false, coverage: [] },
  ];
  const offered = (ayahs) => recitersOf(reciters, ayahs).map(({ id }) => id);
  expect(offered({ surah: 1, ayahFrom: 1, ayahTo: 5 })).toEqual(['whole']);
  expect(offered({ surah: 2, ayahFrom: 1, ayahTo: 1 })).toEqual([]);
  expect(offered({ surah: null })).toEqual(['whole', 'gapped']);
});
