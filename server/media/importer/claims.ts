// What a file's name says that it holds.
import { ayahNumber, inPlainDigits, isValidRef, refOfNumber, type AyahRef } from '@core/reference';
import { matchSurahs, surahsNamedIn } from '@core/surahNames';
import { getSurah, SURAHS, TOTAL_AYAHS } from '@core/surahs';
import type { Expectation } from '../../alignment/Hearing';

export interface Claim {
  /** The one ayah that it must hold. Ayah 0 is an opening, which is no ayah. */
  ayah?: AyahRef;
  /** It must hold some of one of these, if there are any. */
  surahs: number[];
  /** A name that is only a number may also count juz or ayahs. */
  number?: number;
  /** Where to listen first. Being wrong about it costs only time. */
  expected?: Expectation;
}

const SURAH_AND_AYAH = /(?<!\d)(\d{3})[-_ .]?(\d{3})(?!\d)/;
const SHORT_PAIR = /^(\d{1,3})\s*[-_.: ]\s*(\d{1,3})$/;
/** Numbers that count something other than surahs. */
const OTHER_COUNT =
  /(?<![a-z])(track|piste|part|juz|juzz|para|hizb|cd|disc|page|rec|recording|audio|voice|memo|ayah?|verse|جزء|حزب|صفحة|مقطع|آية)[\s'_#.-]*\d+|\d+\s*k(bps|b)?(?![a-z])|\(\d+\)/gi;
const SURAH_WORD = /(?<![a-z])s(u|oo|ou)ra|سور[ةه]/i;

const isSurah = (number: number) => number >= 1 && number <= SURAHS.length;

const expectAyah = (ref: AyahRef): Expectation => ({
  first: ayahNumber(ref),
  last: ayahNumber(ref),
});

export const expectSurah = (surah: number): Expectation => ({
  first: ayahNumber({ surah, ayah: 1 }),
  last: ayahNumber({ surah, ayah: getSurah(surah).ayahCount }),
});

function claimOfNumber(number: number, folder: string): Claim {
  const surah = /^\d+$/.test(folder) ? Number(folder) : surahsNamedIn(folder)[0];
  const inFolder = { surah: surah ?? 0, ayah: number };
  const surahs = isSurah(number) ? [number] : [];
  // A folder may bear a surah's name because its reciter does, so it only suggests.
  if (isValidRef(inFolder) && surah !== number) {
    return { surahs, number, expected: expectAyah(inFolder) };
  }
  if (isSurah(number)) return { surahs, number, expected: expectSurah(number) };
  const isAyah = number >= 1 && number <= TOTAL_AYAHS;
  return { surahs, expected: isAyah ? expectAyah(refOfNumber(number)) : undefined };
}

function claimOfWords(title: string): Claim {
  const rest = title.replace(OTHER_COUNT, ' ');
  const named = surahsNamedIn(rest);
  const words = rest.replace(/\d+/g, ' ');
  const isAnnounced = SURAH_WORD.test(rest);
  const numbers = (rest.match(/\d+/g) ?? []).filter((digits) => isSurah(Number(digits)));
  // "07 Recitation" may be the seventh track, and "Yusuf 2019" a reciter.
  const firmNumbers = numbers.filter((digits) => isAnnounced || digits.length === 3).map(Number);
  const isOnlyAName = matchSurahs(words).some(({ fit }) => fit === 'whole');
  const agreed = named.filter((surah) => numbers.map(Number).includes(surah));
  const firmNames = isAnnounced || isOnlyAName || firmNumbers.length > 0 ? named : [];
  const surahs = [...new Set([...agreed, ...firmNames, ...firmNumbers])];
  const likeliest = surahs[0] ?? named[0] ?? (numbers[0] && Number(numbers[0]));
  return { surahs, expected: likeliest ? expectSurah(likeliest) : undefined };
}

export function claimOf(path: string): Claim {
  const [name = '', folder = ''] = path.split(/[\\/]/).map(inPlainDigits).reverse();
  const title = name.replace(/\.[a-z][a-z\d]{1,3}$/i, '').trim();
  const refIn = (pattern: RegExp) => {
    const [, surah, ayah] = pattern.exec(title) ?? [];
    return { surah: Number(surah), ayah: Number(ayah) };
  };

  const ayah = refIn(SURAH_AND_AYAH);
  if (isValidRef(ayah)) return { ayah, surahs: [ayah.surah], expected: expectAyah(ayah) };
  if (ayah.ayah === 0 && isSurah(ayah.surah)) return { ayah, surahs: [] };
  if (/^\d+$/.test(title)) return claimOfNumber(Number(title), folder);
  const pair = refIn(SHORT_PAIR);
  return isValidRef(pair) ? { surahs: [], expected: expectAyah(pair) } : claimOfWords(title);
}
