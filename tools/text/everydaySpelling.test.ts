import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { foldText } from '@core/foldText';
import { ayahNumber, formatRef } from '@core/reference';
import { splitWords } from '@core/words';
import { hasSharedData, readReferenceText } from '../testing/sharedData';
import { everydayWords, mapWords } from './everydaySpelling';
import { readSourceAyahs } from './source';

const ayahs = readSourceAyahs();
const everyday = ayahs.map((ayah) => foldText(everydayWords(ayah).join(' ')));
const uthmaniWordsOf = (surah, ayah) =>
  mapWords(ayahs[ayahNumber({ surah, ayah }) - 1]).map(([first]) => first);

test.runIf(hasSharedData)("the everyday spelling is Tanzil's Simple Clean in every ayah", () => {
  expect(everyday).toEqual(readReferenceText('quran-simple-clean').map(foldText));
});

test('the everyday spelling has the hash of the folded Simple Clean text', () => {
  expect(createHash('sha256').update(everyday.join('\n')).digest('hex')).toBe(
    'bcabcd76946af8843d57edaf676c6bd6d292e5b60402547eb0e6ba26815687e5',
  );
});

test('words written as one in the Uthmani script share a number', () => {
  expect(mapWords(ayahs[0])).toBe(4);
  expect(uthmaniWordsOf(109, 1)).toEqual([1, 2, 2, 3]);
  expect(uthmaniWordsOf(20, 94).slice(0, 5)).toEqual([1, 2, 2, 2, 3]);
  expect(uthmaniWordsOf(72, 16).slice(0, 3)).toEqual([1, 1, 2]);
  expect(ayahs.map(mapWords).filter(Array.isArray)).toHaveLength(363);
});

test('mapped words have the same consonants, and search counts the displayed words', () => {
  // The scripts differ in long vowels, hamza, doubled letters, open ta and a few س, ص and ن.
  const skeleton = (word) =>
    foldText(word)
      .replace(/[اويءنته]/g, '')
      .replace(/ص/g, 'س')
      .replace(/(.)\1+/g, '$1');
  for (const ayah of ayahs) {
    const map = mapWords(ayah);
    const uthmani = splitWords(ayah.text);
    const joined = uthmani.map(() => '');
    everydayWords(ayah).forEach((word, index) => {
      joined[typeof map === 'number' ? index : map[index][0] - 1] += word;
    });
    expect(joined.map(skeleton), formatRef(ayah)).toEqual(uthmani.map(skeleton));
    expect(foldText(ayah.text).split(' ')).toEqual(uthmani.map(foldText));
  }
});
