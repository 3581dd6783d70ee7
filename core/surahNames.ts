// Finds a surah from its name: in Arabic, in any common Latin spelling, or by its English meaning.
import { foldText } from './foldText';
import { soundDistance, soundsOf, type Sounds } from './soundDistance';
import rows from './surahNames.json' with { type: 'json' };
import { SURAHS } from './surahs';

export interface NameMatch {
  surah: number;
  /** The text is the surah's whole name, the beginning of it, or a slip of the finger away. */
  fit: 'whole' | 'beginning' | 'slip';
  /** 0 is exact. */
  distance: number;
}

/** Per surah, its English meanings and its other traditional names. */
const NAMES = rows as [meanings: string[], otherNames: string[]][];

const LONGEST_NAME = { letters: 40, words: 6 };
const DISTANCE = { sure: 0.3, beginning: 0.4, whole: 0.7, slip: 1.2 };
const SLIP_MIN_LETTERS = 5;

const ARABIC = /[\u0621-\u064a]/;
const SURAH_WORD = /^(s(u|oo|ou|o)r(ah?|eh?|ate?|at[uia][a-z]{0,2}|esi)|chapter|سور[هت])$/;
const LINK_WORD = /^([aeu](l|sh|ch|sy|dh|dz|th|ts|[tdrzsn])|[eil]|ye|the|of)$/;
const JOINED_ARTICLE = /^[aeu](l|(sh|ch|sy|dh|dz|th|ts|[tdrzsn])(?=\2))/;

/** Folding would make a plain s of these. */
export const withShSpelt = (text: string) => text.replace(/[şš]/gi, 'sh');

const wordsOf = (text: string) =>
  foldText(withShSpelt(text))
    .replace(/['\u0621]/g, '')
    .match(/[a-z]+|[\u0621-\u064a]+|[^\s!-@[-`{-~]+/g) ?? [];

/** Without the "surah" and "al" around it. */
function bareWords(words: string[]): string[] {
  const named = words.filter((word) => !SURAH_WORD.test(word));
  // Ash-Shura is "Sura" on a keyboard that lacks ş, so a lone "Sura Suresi" keeps its name.
  const kept = named.length === 0 ? words.slice(0, -1) : named;
  const start = kept.findIndex((word) => !LINK_WORD.test(word));
  return kept.slice(start < 0 ? -1 : start);
}

const meaningKey = (words: string[]) =>
  words
    .filter((word) => word !== 'the')
    .join('')
    .replace(/(.)\1/g, '$1');
const arabicKey = (letters: string) => letters.replace(/^(سور[هت])?(ال(?=..))?/, '');

let keysOfSurahs: { arabic: string[]; latin: Sounds[]; meanings: string[] }[] | undefined;

const surahKeys = () =>
  (keysOfSurahs ??= SURAHS.map(({ nameArabic, nameTranslit }, index) => {
    const [meanings, otherNames] = NAMES[index]!;
    const names = [nameArabic, nameTranslit, ...otherNames].map((name) =>
      bareWords(wordsOf(name)).join(''),
    );
    return {
      arabic: names.filter((name) => ARABIC.test(name)).map(arabicKey),
      latin: names.filter((name) => !ARABIC.test(name)).map(soundsOf),
      meanings: meanings.map((meaning) => meaningKey(wordsOf(meaning))),
    };
  }));

type Fit = Omit<NameMatch, 'surah'>;

function spellingFit(typed: string, name: string): Fit[] {
  if (typed === name) return [{ fit: 'whole', distance: 0 }];
  return typed && name.startsWith(typed)
    ? [{ fit: 'beginning', distance: DISTANCE.beginning }]
    : [];
}

const meaningFit = (typed: string, name: string) =>
  spellingFit(typed === `${name}s` || `${typed}s` === name ? name : typed, name);

/** An alef may be written or not, and a hamza may sit on any seat. */
const arabicOutline = (name: string) => name.replace(/(?<=.)[اي]$|(?<=.)ا/g, '').replace(/ت$/, 'ه');

function arabicFit(typed: string, name: string): Fit[] {
  const alike = typed.length > 2 && arabicOutline(typed) === arabicOutline(name);
  const outlineFit: Fit[] = alike ? [{ fit: 'whole', distance: DISTANCE.sure }] : [];
  return [...spellingFit(typed, name), ...outlineFit];
}

function soundFit(sounds: Sounds, name: Sounds): Fit[] {
  const typed = sounds.letters;
  const { whole, beginning } = soundDistance(sounds, name, DISTANCE.slip);
  const fits: Fit[] = [];
  // The shorter the name, the less of it may differ.
  if (whole <= Math.min(DISTANCE.whole, typed.length * 0.15)) {
    fits.push({ fit: 'whole', distance: whole });
  } else if (whole <= DISTANCE.slip && typed.length >= SLIP_MIN_LETTERS) {
    fits.push({ fit: 'slip', distance: whole + DISTANCE.beginning });
  }
  if (beginning <= (typed.length > 2 ? DISTANCE.sure : 0)) {
    fits.push({ fit: 'beginning', distance: beginning + DISTANCE.beginning });
  }
  return fits;
}

function matchWords(typedWords: string[]): NameMatch[] {
  const words = bareWords(typedWords);
  const letters = words.join('');
  if (!/^[a-z\u0621-\u064a]+$/.test(letters) || letters.length > LONGEST_NAME.letters) return [];
  const isArabic = ARABIC.test(letters);
  const [arabic, meaning] = [arabicKey(letters), meaningKey(words)];
  const spellings = new Set([letters, letters.replace(JOINED_ARTICLE, '') || letters]);
  // "The Sun" is English, however much it sounds like a name.
  const sounds = typedWords.includes('the') ? [] : [...spellings].map(soundsOf);
  const nearestFirst = (a: Fit, b: Fit) => a.distance - b.distance;
  return surahKeys()
    .flatMap((keys, index) => {
      const fits = isArabic
        ? keys.arabic.flatMap((name) => arabicFit(arabic, name))
        : [
            ...keys.meanings.flatMap((name) => meaningFit(meaning, name)),
            ...keys.latin.flatMap((name) => sounds.flatMap((typed) => soundFit(typed, name))),
          ];
      const nearest = fits.sort(nearestFirst)[0];
      const isWhole = fits.some(({ fit }) => fit === 'whole');
      return nearest
        ? [{ ...nearest, fit: isWhole ? 'whole' : nearest.fit, surah: index + 1 }]
        : [];
    })
    .sort(nearestFirst);
}

/** The surahs that `typed` may name or begin to name, the likeliest first. */
export const matchSurahs = (typed: string) => matchWords(wordsOf(typed));

/**
 * The surahs named anywhere in a title such as "067 - Al-Mulk (Husary)", the likeliest first. Numbers
 * are ignored. A reciter may share a surah's name, so a name after the word "surah" comes first.
 */
export function surahsNamedIn(title: string): number[] {
  const words = wordsOf(title.replace(/([a-z])([A-Z])/g, '$1 $2'));
  const found = words.flatMap((_, start) =>
    words.slice(start, start + LONGEST_NAME.words).flatMap((_, extra) => {
      const stretch = words.slice(start, start + extra + 1);
      const [match] = matchWords(stretch).filter(({ fit }) => fit === 'whole');
      const isAnnounced = stretch.some((word) => SURAH_WORD.test(word));
      const isAlone = isAnnounced || stretch.length === words.length;
      if (!match || (!isAlone && match.distance > DISTANCE.sure)) return [];
      const weight = bareWords(stretch).join('').length - match.distance;
      return [{ surah: match.surah, weight: weight + (isAnnounced ? LONGEST_NAME.letters : 0) }];
    }),
  );
  return [...new Set(found.sort((a, b) => b.weight - a.weight).map(({ surah }) => surah))];
}

export const meaningOf = (surah: number) => NAMES[surah - 1]![0][0]!;
