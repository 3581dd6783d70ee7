import { expect, test } from 'vitest';
import { recitalOf } from './recital';

const at = (ayah) => ({ surah: 67, ayah });
const step = (kind, more = {}) => ({ kind, ref: at(3), play: 1, pass: 1, stage: 0, ...more });
const hiddenFrom = (step, word) =>
  [2, 3, 4].map((ayah) => recitalOf(at(ayah), step, word, true).hiddenFrom);

test('only the playing ayah has a word and a phrase', () => {
  const looping = step('recitation', { phrase: [2, 4] });
  expect([2, 3, 4].map((ayah) => recitalOf(at(ayah), looping, [3, 3], false))).toEqual([
    { playing: false, word: null, phrase: null, hiddenFrom: Infinity },
    { playing: true, word: [3, 3], phrase: [2, 4], hiddenFrom: Infinity },
    { playing: false, word: null, phrase: null, hiddenFrom: Infinity },
  ]);
});

test.each([
  ['the word being recited', step('recitation'), [5, 6], 5],
  ['the first word, in an ayah with no word marks', step('recitation'), null, 1],
  ['the first word, during the basmala', step('basmala'), [2, 2], 1],
  ['nowhere, once the ayah has been recited', step('silence'), null, Infinity],
  ['nowhere, during its translation', step('translation'), null, Infinity],
  ['the start of a phrase', step('recitation', { phrase: [4, 7] }), null, 4],
  ['the word after a phrase that has been recited', step('silence', { phrase: [4, 7] }), null, 8],
])('hidden text starts at %s', (_, step, word, from) => {
  expect(hiddenFrom(step, word)).toEqual([Infinity, from, 1]);
});

test('nothing is hidden where nobody is listening', () => {
  expect(hiddenFrom(null, null)).toEqual([Infinity, Infinity, Infinity]);
  const elsewhere = step('recitation', { ref: { surah: 66, ayah: 1 } });
  expect(hiddenFrom(elsewhere, [1, 1])).toEqual([Infinity, Infinity, Infinity]);
});
