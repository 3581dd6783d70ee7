// The app's search index and the server's word map. Each index line is an ayah in everyday and in
// Uthmani spelling, separated by a tab, and the last line lists the everyday words.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  arabicLetters,
  OPEN_TA,
  plainLetters,
  UNWRITTEN_ALEF,
  WEAK_ALEF,
} from '@core/arabicLetters';
import { foldText, SOFT_BREAK } from '@core/foldText';
import { splitWords } from '@core/words';
import { everydayWords, mapWords } from './everydaySpelling';
import type { SourceAyah } from './source';

/** The nouns whose ة the Quran sometimes writes as ت. */
const OPEN_TA_NOUN =
  /^([وف]?[بل]?(?:رحم|نعم|امر[اأ]|سن|لعن|معصي|كلم|بقي|قر|فطر|شجر|جن|ابن|بين|غي[\u0670ا]ب|جم[\u0670ا]ل|مرضا))ت$/;
const YA_READ_AS_YA = /(?<![\u064b\u064e]\u0651?[\u06e2\u06ed]?)ى(?!\u0670)|ى(?=[\u064b-\u0652])/g;
const SEATED: Record<string, string> = { ا: 'أ', و: 'ؤ', ي: 'ئ' };
const SILENT_ALEF = /ا\u06df/g;
/** A consonant, once or twice: the Uthmani script writes الليل with one lam. */
const CONSONANT = /([^\u0670اأءوؤيئى'])\1?/g;

const markOpenTa = (word: string) => word.replace(OPEN_TA_NOUN, `$1${OPEN_TA}`);

const uthmaniLetters = (word: string) =>
  markOpenTa(arabicLetters(word.replace(YA_READ_AS_YA, 'ي').replace(SILENT_ALEF, WEAK_ALEF)));

/** The vowels and hamzas between two consonants, marked with what the Uthmani ones tell of them. */
function markVowels(everyday: string, uthmani: string): string {
  let marked = uthmani.endsWith('ى') ? everyday.replace(/ي$/, 'ى') : everyday;
  if (uthmani.includes(WEAK_ALEF)) {
    marked = marked.includes('ا') ? marked.replaceAll('ا', WEAK_ALEF) : UNWRITTEN_ALEF + marked;
  }
  const linesUp = marked.length === uthmani.length;
  const bearsHamza = (at: number) => /[ءأؤئ]/.test(linesUp ? uthmani[at]! : uthmani);
  if (everyday.includes('ء')) return marked;
  return marked.replace(/[اوي]/g, (seat, at: number) => (bearsHamza(at) ? SEATED[seat]! : seat));
}

/** The source's everyday spelling has no hamza seats, ة or ى, so they come from the Uthmani word. */
function everydayLetters(everyday: string, uthmani: string): string {
  const vowelsOf = (word: string) => word.replace(CONSONANT, ' ').split(' ');
  const [own, told] = [vowelsOf(everyday), vowelsOf(uthmani)];
  const consonants = everyday.match(CONSONANT) ?? [];
  const marked =
    own.length === told.length
      ? own.map((vowels, at) => markVowels(vowels, told[at]!) + (consonants[at] ?? '')).join('')
      : everyday;
  if (uthmani.endsWith(OPEN_TA)) return marked.replace(/[تهة]$/, OPEN_TA);
  return uthmani.endsWith('ة') ? marked.replace(/ه$/, 'ة') : marked;
}

/** Everyday words that share a displayed word have a soft break before their space. */
function spellings(ayah: SourceAyah): [everyday: string, uthmani: string] {
  const map = mapWords(ayah);
  const uthmani = splitWords(ayah.text).map(uthmaniLetters);
  const grouped = uthmani.map((): string[] => []);
  everydayWords(ayah).forEach((word, at) => {
    grouped[typeof map === 'number' ? at : map[at]![0] - 1]!.push(foldText(word));
  });
  const everyday = grouped.map((words, at) =>
    everydayLetters(words.join(SOFT_BREAK), uthmani[at]!).replaceAll(SOFT_BREAK, `${SOFT_BREAK} `),
  );
  return [everyday.join(' '), uthmani.join(' ')];
}

export function searchIndexText(ayahs: SourceAyah[]): string {
  const lines = ayahs.map(spellings);
  const words = new Set(lines.flatMap(([everyday]) => plainLetters(everyday).split(/'? /)));
  return [...lines.map((line) => line.join('\t')), [...words].sort().join(' ')].join('\n');
}

export function writeSearchAssets(ayahs: SourceAyah[], appFolder: string, serverFolder: string) {
  writeFileSync(join(appFolder, 'search.txt'), searchIndexText(ayahs));
  writeFileSync(join(serverFolder, 'word-map.json'), JSON.stringify(ayahs.map(mapWords)));
}
