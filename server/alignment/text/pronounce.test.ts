import { expect, test } from 'vitest';
import { ayahNumber, parseRef } from '@core/reference';
import { CONSONANTS, PHONES } from './phones';
import { pronounce } from './pronounce';
import { firstWordOf, opensPassage, QURAN_WORD_COUNT, WORDS } from './script';

// prettier-ignore
const LATIN = "' b t th j H kh d dh r z s sh S D T Z c gh f q k l m n h w y".split(' ');
const NASALS = { n: '~', w: 'w~', y: 'y~' };
const inLatin = (phones) =>
  [...phones].map((phone) => LATIN[CONSONANTS.indexOf(phone)] ?? NASALS[phone] ?? phone).join('');

test('every word turns into sounds, however it is begun and ended', () => {
  expect(QURAN_WORD_COUNT).toBe(77_433);
  const wellFormed = new RegExp(`^[^aiuoAIUO][${PHONES}]+$`);
  const faults = WORDS.flatMap((word, at) => {
    const previous = opensPassage(at) ? undefined : WORDS[at - 1];
    const next = opensPassage(at + 1) ? undefined : WORDS[at + 1];
    return [pronounce(word), pronounce(word, previous, next)]
      .filter((phones) => !wellFormed.test(phones) || /[aiuoAIUO]{2}/.test(phones))
      .map((phones) => `${word} ${inLatin(phones)}`);
  });
  expect(faults).toEqual([]);
});

test.each([
  ['hamzat al-wasl and the sun letters', '1:1', 1, 4, 'bismi lAhi roHmAni roHIm'],
  ['a start on hamzat al-wasl', '1:6', 1, 2, "'ihdina SirOTe"],
  ['a start with "u"', '16:125', 1, 2, "'udecu 'ilA"],
  ['the heavy lam of Allah', '112:1', 2, 4, "huwa LOhu 'aHade"],
  ['silent letters, and a nun that merges', '2:5', 1, 5, "'ulA'ika calA huda Mi robihim"],
  ['a hidden nun', '2:3', 8, 8, 'yu~fiqUn'],
  ['a nun before ba', '2:10', 9, 10, "'alImuM bimA"],
  ['a nun before waw', '111:1', 4, 5, 'lahabiw~ watabe'],
  ['a stop on ta marbutah', '101:1', 1, 1, "'alqOricah"],
  ['a stop on "an"', '100:1', 2, 2, 'DobeHA'],
  ['a stop on a pronoun', '99:7', 6, 6, 'yaroh'],
  ['opening letters', '2:1', 1, 1, "'aliflAMIm"],
  ['opening letters that meet', '19:1', 1, 1, 'kAfhAyAcay~SOde'],
])('%s', (_, ref, first, last, sounds) => {
  const start = firstWordOf(ayahNumber(parseRef(ref)));
  const words = WORDS.slice(start + first - 1, start + last);
  const read = words.map((word, at) => pronounce(word, words[at - 1], words[at + 1]));
  expect(read.map(inLatin).join(' ')).toBe(sounds);
});
