import { expect, test } from 'vitest';
import { formatRef, parseRef } from '@core/reference';
import { placeHeard, placeOpened, placeRead, storedPlace } from './place';

const heard = (text) => placeHeard({ ...parseRef(text), positionMs: 0 });
const read = (text) => placeRead(parseRef(text));
const opened = (text) => placeOpened(parseRef(text));

test.each([
  ['reading and listening both count', [heard('2:5'), read('18:10')], '18:10 2:5'],
  ['a surah has one place', [read('2:5'), heard('18:1'), heard('2:9')], '2:9 18:1'],
  ['looking up overwrites nothing', [heard('2:5'), opened('2:255'), opened('18:1')], '2:5'],
  ['the first look is a place to go back to', [opened('18:10')], '18:10'],
  ['three others are kept', ['2:5', '3:5', '4:5', '5:5', '6:5'].map(read), '6:5 5:5 4:5 3:5'],
  [
    'playing on through short surahs pushes nothing out',
    ['2:5', '111:5', '112:1', '112:4', '113:1', '113:5', '114:1'].map(heard),
    '114:1 2:5',
  ],
])('%s', (_, actions, places) => {
  const { recent } = actions.reduce(storedPlace.slice.reducer, undefined);
  expect(recent.map(formatRef).join(' ')).toBe(places);
});

test('both places that 0.1.0 saved are kept', () => {
  const saved = { heard: { surah: 2, ayah: 5, positionMs: 9 }, read: { surah: 18, ayah: 3 } };
  expect(storedPlace.migrations[0](saved).recent).toEqual([
    saved.heard,
    { ...saved.read, positionMs: 0 },
  ]);
});
