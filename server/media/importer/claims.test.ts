import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatRef, refOfNumber } from '@core/reference';
import { claimOf } from './claims';

test.each([
  '067.mp3',
  '67.mp3',
  '٦٧.mp3',
  '067 - Al-Mulk.MP3',
  'Surah Mulk.m4a',
  'سورة الملك.mp3',
  '01 - Al-Mulk.flac',
  'Baleela/baleela_067_128kbps.opus',
  'Surah 67.wav',
  'Al-Mulk (2).mp3',
  'Mulk/067.mp3',
])('%s says that it is Al-Mulk', (path) => {
  const { surahs, ayah, expected } = claimOf(path);
  expect([surahs, ayah, formatRef(refOfNumber(expected.first))]).toEqual([[67], undefined, '67:1']);
});

test.each(['067005.mp3', 'set/067_005.MP3', 'Husary-067005.m4a'])('%s says 67:5', (path) => {
  expect(claimOf(path).ayah).toEqual({ surah: 67, ayah: 5 });
});

test.each([
  'track07.mp3',
  'Track 007.mp3',
  'a.mp3',
  'Juz 30.mp3',
  'الجزء 1.mp3',
  'Recording 2024-03-11.m4a',
  'Muhammad Ayyub - track 3.mp3',
  'AUD-20240311-WA0007.opus',
])('%s says nothing that it could be refused for', (path) => {
  const { surahs, ayah } = claimOf(path);
  expect([surahs, ayah]).toEqual([[], undefined]);
});

test.each(['067/5.mp3', 'Al-Mulk/005.mp3', '67-5.mp3', '5246.mp3'])('%s suggests 67:5', (path) => {
  const { ayah, expected } = claimOf(path);
  expect([ayah, expected]).toEqual([undefined, { first: 5246, last: 5246 }]);
});

test('any name gives a claim on real ayahs', () => {
  const piece = fc.oneof(
    fc.constantFrom('/', '.', ' ', '-', 'surah', 'mp3', '000'),
    fc.nat(9999),
    fc.string(),
  );
  const check = (pieces) => {
    const { surahs, expected = { first: 1, last: 1 } } = claimOf(pieces.join(''));
    expect(surahs.every((surah) => surah >= 1 && surah <= 114)).toBe(true);
    expect(1 <= expected.first && expected.first <= expected.last && expected.last <= 6236).toBe(
      true,
    );
  };
  fc.assert(fc.property(fc.array(piece, { maxLength: 6 }), check), { numRuns: 100 });
});
