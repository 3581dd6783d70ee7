import fc from 'fast-check';
import { findJuz, findPage } from 'quran-meta/hafs';
import { expect, test } from 'vitest';
import { JUZS, SURAHS } from '@core/surahs';
import { runsOnLines } from './Paragraph/runsOnLines';
import { indexOfAyah, passagesOf, rosetteOf } from './passages';

const surahs = SURAHS.map(({ number: surah, ayahCount }) =>
  Array.from({ length: ayahCount }, (_, at) => at + 1).map((ayah) => ({
    surah,
    ayah,
    juz: findJuz(surah, ayah),
    page: findPage(surah, ayah),
  })),
);

test('every page and every juz is marked where it starts', () => {
  const passages = surahs.flatMap((ayahs) => passagesOf(ayahs, 1));
  expect(passages.every(({ ruled }) => ruled)).toBe(true);
  expect(new Set(passages.map(({ ayahs }) => ayahs[0].page)).size).toBe(604);
  expect(passages.filter(({ ayahs }) => ayahs[0].page !== ayahs.at(-1).page)).toEqual([]);
  const juzStarts = passages.filter(({ opensJuz }) => opensJuz).map(({ ayahs }) => ayahs[0]);
  expect(juzStarts.map(({ juz, surah, ayah }) => [juz, surah, ayah])).toEqual(
    JUZS.map(Object.values),
  );
});

test('wherever it is opened, a surah is whole and that ayah starts a paragraph', () => {
  fc.assert(
    fc.property(fc.constantFrom(...surahs), fc.nat(), (ayahs, pick) => {
      const start = ayahs[pick % ayahs.length];
      const passages = passagesOf(ayahs, start.ayah);
      expect(passages.flatMap((passage) => passage.ayahs)).toEqual(ayahs);
      expect(passages[indexOfAyah(passages, start.ayah)].ayahs[0]).toBe(start);
      expect(passages.filter(({ ruled }) => ruled)).toHaveLength(passagesOf(ayahs, 1).length);
    }),
  );
});

test('a rosette holds its number in Arabic digits', () => {
  expect(rosetteOf({ ayah: 209 })).toBe('\u00a0\u06dd\u0662\u0660\u0669');
});

test('on a phone, each ayah is found on the lines that hold it', () => {
  const lines = ['aa bb ', 'bb bb ', 'cc dd'].map((text, at) => ({ text, y: at * 50, height: 50 }));
  expect(runsOnLines(['aa', 'bb bb bb', 'cc', 'dd'], lines)).toEqual([
    { top: 0, height: 50 },
    { top: 0, height: 100 },
    { top: 100, height: 50 },
    { top: 100, height: 50 },
  ]);
});
