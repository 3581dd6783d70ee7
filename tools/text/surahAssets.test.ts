import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { XMLParser } from 'fast-xml-parser';
import { afterAll, describe, expect, test } from 'vitest';
import { pad3 } from '@core/media';
import { JUZS, SURAHS } from '@core/surahs';
import { signedWords, splitWords } from '@core/words';
import { hasSharedData, readReferenceText, sharedPath } from '../testing/sharedData';
import { readSourceAyahs } from './source';
import { writeSurahAssets } from './surahAssets';

const folder = mkdtempSync(join(tmpdir(), 'surah-assets-'));
afterAll(() => rmSync(folder, { recursive: true }));
writeSurahAssets(readSourceAyahs(), folder);

const surahs = SURAHS.map(({ number: surah }) =>
  readFileSync(join(folder, `${pad3(surah)}.txt`), 'utf8')
    .split('\n')
    .map((line, index) => {
      const [juz, page, arabic, english, ...extra] = line.split('\t');
      return { surah, ayah: index + 1, juz, page, arabic, english, extra };
    }),
);
const ayahs = surahs.flat();
const startsOf = (field) =>
  ayahs
    .filter((ayah, index) => ayah[field] !== ayahs[index - 1]?.[field])
    .map((ayah) => [Number(ayah[field]), ayah.surah, ayah.ayah]);

test('every surah has its ayahs, each with Arabic and English', () => {
  expect(surahs.map(({ length }) => length)).toEqual(SURAHS.map(({ ayahCount }) => ayahCount));
  expect(
    ayahs.filter(({ arabic, english, extra }) => arabic && english && !extra.length),
  ).toHaveLength(6236);
});

test('the English keeps its closing punctuation', () => {
  expect(surahs[54][12].english).toBe('So which of the favors of your Lord would you deny?');
});

test('every word is drawn with its signs, and together they are the ayah', () => {
  for (const { arabic } of ayahs) {
    const drawn = signedWords(arabic);
    expect(drawn.join(' ')).toBe(arabic);
    expect(drawn.map(splitWords)).toEqual(splitWords(arabic).map((word) => [word]));
    expect(drawn.filter((word) => /^\p{M}|^۩|۞$/u.test(word))).toEqual([]);
  }
});

test('the juz list agrees with the ayahs', () => {
  expect(startsOf('juz')).toEqual(JUZS.map((juz) => Object.values(juz)));
});

describe.skipIf(!hasSharedData)('against Tanzil’s own files', () => {
  test('the text is the same, code point for code point, but for ۞', () => {
    expect(ayahs.map(({ arabic }) => arabic.replace(/^۞ /, ''))).toEqual(
      readReferenceText('quran-uthmani'),
    );
  });

  test('so is the English', () => {
    const path = sharedPath('data/translations/txt-2/en.sahih.txt.gz');
    const file = gunzipSync(readFileSync(path)).toString();
    const texts = [...file.matchAll(/^\d+\|\d+\|([^\r\n]*)/gm)].map(([, text]) => text);
    expect(ayahs.map(({ english }) => english)).toEqual(texts);
  });

  test('so are the juz, the pages and the surahs’ facts', () => {
    const parser = new XMLParser({
      ignoreAttributes: false,
      attributeNamePrefix: '',
      parseAttributeValue: true,
    });
    const { quran } = parser.parse(readFileSync(sharedPath('data/reference/quran-data.xml')));
    const starts = (list) => list.map(({ index, sura, aya }) => [index, sura, aya]);
    expect(startsOf('juz')).toEqual(starts(quran.juzs.juz));
    expect(startsOf('page')).toEqual(starts(quran.pages.page));
    expect(SURAHS.map(({ ayahCount, revelation }) => [ayahCount, revelation])).toEqual(
      quran.suras.sura.map(({ ayas, type }) => [ayas, type.toLowerCase()]),
    );
  });
});
