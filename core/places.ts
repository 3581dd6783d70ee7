// Reads a place as people type it: a reference, a surah's name with or without an ayah, a page or a juz.
import { foldText } from './foldText';
import PAGE_STARTS from './pageStarts.json' with { type: 'json' };
import { inPlainDigits, isValidRef, parseRef, refOfNumber, type AyahRef } from './reference';
import { matchSurahs, withShSpelt } from './surahNames';
import { JUZS } from './surahs';

export interface Place {
  kind: 'surah' | 'ayah' | 'page' | 'juz';
  /** Of the page or juz, or else of the surah. */
  number: number;
  opens: AyahRef;
  /** A whole name may be spelt exactly or only sound alike; one that is begun or mistyped is a guess. */
  fit: 'exact' | 'alike' | 'guess';
}

const MAX_TYPED_LENGTH = 100;

// These read folded text, in which ة is ه and ک is ك.
const PAGE = /^(page|pagina|pg|p|safha|sayfa|halaman|(ال)?صفحه)$/;
const JUZ = /^(ju[zs]z?u?|yuz|joz|cuz|(si)?parah?|part|(ال)?جزء?|(سي)?پاره)$/;
const SURAH = /^(|q|qs|quran|s(u|oo|ou)r(ah?|e|ate?)|chapter|سوره)$/;
const AYAH_WORD = /(^| )(a{1,2}y(ah?|at|et)s?|verset?s?|aleyas?|v|(ال)?اي[هت]) (?=\d)/;
const NUMBERS = /\d+(?:[\s:.,/\u060c\u066b]+\d+)*(?: ?- ?\d+)?/;

// prettier-ignore
const KNOWN_BY_NAME: [name: RegExp, kind: 'ayah' | 'juz', typed: string][] = [
  [/^(a+y(a|e)[ht]?[aeiu]*l*)?(al|ul|el)?k(u|o|ou)rs(i|e)[eiy]*$|^(اي[هت])?(ال)?كرسي$/, 'ayah', '2:255'],
  [/^(the)?(throneverse|verseofthethrone)$/, 'ayah', '2:255'],
  [/^(ju[zs]z?u?|جزء?)(amma|عم)$/, 'juz', '30'],
  [/^(ju[zs]z?u?|جزء?)(tabaraka?|تبارك)$/, 'juz', '29'],
];

function numberedPlace(kind: Place['kind'], numbers: string): Place[] {
  const number = Number(numbers);
  const [juz, pageStart] = [JUZS[number - 1], PAGE_STARTS[number - 1]];
  if (kind === 'juz' || kind === 'page') {
    const juzStart = juz && { surah: juz.startSurah, ayah: juz.startAyah };
    const opens = kind === 'juz' ? juzStart : pageStart && refOfNumber(pageStart);
    return opens && /^\d+$/.test(numbers) ? [{ kind, number, opens, fit: 'exact' }] : [];
  }
  const opens = parseRef(numbers);
  if (!opens) return [];
  return [
    { kind: /\D/.test(numbers) ? 'ayah' : 'surah', number: opens.surah, opens, fit: 'exact' },
  ];
}

function namedPlaces(name: string, numbers: string, isAyahNumber: boolean): Place[] {
  const matches = matchSurahs(name);
  const isWhole = matches[0]?.fit === 'whole';
  const [first, second] = numbers.replace(/-.*/, '').match(/\d+/g)?.map(Number) ?? [];
  const isOneAyah = isAyahNumber && second === undefined;
  // "Nas 10" is no such ayah, rather than one of An-Nisa.
  const surahs = first === undefined || !isWhole ? matches : matches.slice(0, 1);
  return surahs.flatMap(({ surah, distance }, rank): Place[] => {
    const said = isOneAyah ? { surah, ayah: first ?? 1 } : parseRef(numbers || String(surah));
    if (said?.surah !== surah || !isValidRef(said)) return [];
    const kind = (isOneAyah ? first : second) === undefined ? 'surah' : 'ayah';
    const fit = !isWhole || rank > 0 ? 'guess' : distance > 0 ? 'alike' : 'exact';
    return [{ kind, number: surah, opens: said, fit }];
  });
}

/** The places that `typed` may mean, the likeliest first. A number is never guessed at. */
export function findPlaces(typed: string): Place[] {
  if (typed.length > MAX_TYPED_LENGTH) return [];
  const spaced = foldText(withShSpelt(inPlainDigits(typed)))
    .replace(/[()[\]"]/g, ' ')
    .replace(/([a-z\u0621-\u064a])\.?(?=\d)/g, '$1 ');
  const text = spaced.replace(AYAH_WORD, ' ').trim();
  const { 0: numbers = '', index = text.length } = NUMBERS.exec(text) ?? {};
  const [before, after] = [text.slice(0, index), text.slice(index + numbers.length)];
  if (/\d/.test(after) || before === '-') return [];
  const word = (before + after).replace(/[\s'.,:-]/g, '');

  const known = KNOWN_BY_NAME.find(([name]) => name.test(word));
  if (known) return numbers ? [] : numberedPlace(known[1], known[2]);
  if (numbers && PAGE.test(word)) return numberedPlace('page', numbers);
  if (numbers && JUZ.test(word)) return numberedPlace('juz', numbers);
  const saysAyah = AYAH_WORD.test(spaced);
  // "Ayah 5" names no surah.
  if (SURAH.test(word) && numbers)
    return saysAyah && !/\D/.test(numbers) ? [] : numberedPlace('ayah', numbers);
  // In "18 Kahf" the number is the surah's own.
  return namedPlaces(`${before} ${after}`, numbers, before !== '' || saysAyah);
}
