import fc from 'fast-check';
import { findPage } from 'quran-meta/hafs';
import { expect, test } from 'vitest';
import { findPlaces } from './places';
import { formatRef, isValidRef, previousRef } from './reference';
import { meaningOf } from './surahNames';
import { SURAHS } from './surahs';

const opened = (typed) => findPlaces(typed).map(({ opens }) => formatRef(opens))[0] ?? null;

test.each([
  ['kahf', '18:1'],
  ['Al-Kahf', '18:1'],
  ['surah al kahf 10', '18:10'],
  ['yaseen', '36:1'],
  ['Yasin', '36:1'],
  ['الكهف', '18:1'],
  ['سورة البقره ٢٥٥', '2:255'],
  ['The Cave', '18:1'],
  ['baqara 255', '2:255'],
  ['Al-Baqarah 2:255', '2:255'],
  ['nas', '114:1'],
  ['nasr', '110:1'],
  ['ayatul kursi', '2:255'],
  ['2/255', '2:255'],
  ['২:২৫৫', '2:255'],
  ['२:२५५', '2:255'],
  ['page 604', '112:1'],
  ['juz 30', '78:1'],
  ['para 2', '2:142'],
  ['kahf 111', null],
  ['page 605', null],
  ['juz 31', null],
  ['2:255', '2:255'],
  ['4', '4:1'],
  ['zzz', null],
  ['surah 18', '18:1'],
  ['Surah 2, ayah 255', '2:255'],
  ['kahf verse 10', '18:10'],
  ['ayah 10 of surah kahf', '18:10'],
  ['kahf:10', '18:10'],
  ['kahf 1-10', '18:1'],
  ['18. Al-Kahf', '18:1'],
  ['2:255 Al-Baqarah', '2:255'],
  ['(Q2:255)', '2:255'],
  ['البقرة آية ٢٥٥', '2:255'],
  ['آية الكرسي', '2:255'],
  ['Ayet-el Kürsi', '2:255'],
  ['Ayat al-Kursi', '2:255'],
  ['Şuarâ 5', '26:5'],
  ['baq 255', '2:255'],
  ['p.2', '2:1'],
  ['صفحة ٦٠٤', '112:1'],
  ['الجزء ٣٠', '78:1'],
  ['پارہ ۲', '2:142'],
  ['30. cüz', '78:1'],
  ["juz' amma", '78:1'],
  ['nas 10', null],
  ['Al-Baqarah 3:5', null],
  ['19 kahf', null],
  ['kahf 0', null],
  ['kahf 18:10:2', null],
  ['ayah 5', null],
  ['page 0', null],
  ['page 2.5', null],
  ['juz 1 2', null],
  ['', null],
  ['?!', null],
])('typing %j opens %s', (typed, opens) => expect(opened(typed)).toBe(opens));

test("each surah's names open its last ayah, and none beyond", () => {
  for (const { number, nameArabic, nameTranslit, ayahCount } of SURAHS) {
    for (const name of [nameArabic, nameTranslit, meaningOf(number)]) {
      const typed = [name, `${name} ${ayahCount}`, `${name} ${ayahCount + 1}`];
      expect(typed.map(opened), name).toEqual([`${number}:1`, `${number}:${ayahCount}`, null]);
    }
  }
});

test('each of the 604 pages opens at its first ayah', () => {
  const pageOf = (ref) => (ref ? findPage(ref.surah, ref.ayah) : 0);
  for (let page = 1; page <= 604; page++) {
    const [{ opens }] = findPlaces(`page ${page}`);
    expect([pageOf(previousRef(opens)), pageOf(opens)]).toEqual([page - 1, page]);
  }
});

test('a place says how well its name fits', () => {
  const fits = ['kahf', 'kehf', 'kah', 'bawarah', 'prayer'].map(
    (typed) => findPlaces(typed)[0]?.fit,
  );
  expect(fits).toEqual(['exact', 'alike', 'guess', 'guess', undefined]);
});

test('whatever is typed gives real ayahs or nothing', () => {
  const piece = fc.oneof(
    fc.constantFrom('kahf', 'page', 'juz', 'ayah', ' ', ':', '-'),
    fc.nat(700),
    fc.string({ unit: 'binary', maxLength: 2 }),
  );
  const isReal = (pieces) => findPlaces(pieces.join('')).every(({ opens }) => isValidRef(opens));
  fc.assert(fc.property(fc.array(piece, { maxLength: 5 }), isReal), { numRuns: 300 });
});
