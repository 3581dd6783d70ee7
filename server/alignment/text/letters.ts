// An Uthmani word as the letters that are read, each with its marks.

export interface Letter {
  /** A consonant, "ا" or "ى", or "ٱ" for the hamzah that is read only after a pause. */
  base: string;
  vowel?: 'a' | 'i' | 'u';
  tanwin: boolean;
  doubled: boolean;
  /** Bears a sukun. With neither this nor a vowel, a letter lengthens or merges. */
  stopped: boolean;
}

/** The opening letters of a surah are read by their names. */
// prettier-ignore
const LETTER_NAMES: Record<string, string> = {
  ا: 'ءَلِفْ', ل: 'لَام', م: 'مِيم', ص: 'صَادْ', ر: 'رَا', ك: 'كَافْ', ه: 'هَا',
  ي: 'يَا', ع: 'عَيْن', ط: 'طَا', س: 'سِين', ح: 'حَا', ق: 'قَافْ', ن: 'نُون',
};

const RESPELLINGS: [RegExp, string][] = [
  // A round zero marks a letter that is never read.
  [/.\u06df/g, ''],
  [/[أإؤئ]|\u0654/g, 'ء'],
  // A waw or ya under a small alef is only its seat.
  [/[وى]?\u0670/g, 'ا'],
  [/\u06e5/g, 'و'],
  [/\u06e6|\u06e7/g, 'ي'],
  [/\u06e8/g, 'ن'],
  [/ص([\u064e-\u0652]?)\u06dc/g, 'س$1'],
  [/\u06ea/g, '\u0650'],
  [/ا\u06ec/g, 'ء\u064e'],
  // The long vowel of "Allah" is not written.
  [/(ل\u0651?\u0650?ل\u0651\u064e)(?=ه[\u064e-\u0650](م\u0651\u064e)?$)/, '$1ا'],
];

const VOWELS = ['a', 'u', 'i'] as const;
const LETTER = /([\u0621-\u063a\u0641-\u064a\u0671])([^\u0621-\u063a\u0641-\u064a\u0671]*)/g;

const spelledOut = (word: string) =>
  [...word]
    .map((letter) => LETTER_NAMES[letter] ?? '')
    .join('')
    .replace(/[من]م/, 'م\u0651')
    .replace(/[من]$/, '$&\u0652');

function readLetters(word: string): Letter[] {
  const vowelled = /[\u064b-\u0650]/.test(word) ? word : spelledOut(word);
  const read = RESPELLINGS.reduce((text, [from, to]) => text.replace(from, to), vowelled);
  return [...read.matchAll(LETTER)].map(([, base, marks]) => {
    const sign = /[\u064b-\u0650]/.exec(marks!)?.[0].charCodeAt(0);
    return {
      base: base!,
      vowel: sign === undefined ? undefined : VOWELS[(sign - 0x064b) % 3],
      tanwin: sign !== undefined && sign <= 0x064d,
      doubled: marks!.includes('\u0651'),
      stopped: marks!.includes('\u0652'),
    };
  });
}

const known = new Map<string, readonly Letter[]>();

export const lettersOf = (word: string) =>
  known.get(word) ?? known.set(word, readLetters(word)).get(word)!;
