// The form in which search compares text: no case, accents or Arabic vowels, one form per letter.

// Latin, Greek and Cyrillic accents, except that й is a letter of its own; and the Indic nukta.
// Indic and Thai vowel signs stay.
const ACCENT = /[\u0300-\u0305\u0307-\u036f\u093c\u09bc]|(?<!и)\u0306/;
// Vowels, hamza above and below, tatweel, and the Quran's recitation signs and brackets.
const ARABIC_SIGN =
  /[\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed\u08d3-\u08ff\u0640\ufd3e\ufd3f]/;
const INVISIBLE = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/;
const IGNORED = new RegExp(
  [ACCENT, ARABIC_SIGN, INVISIBLE].map((part) => part.source).join('|'),
  'g',
);

// prettier-ignore
const VARIANTS_OF: Record<string, string> = {
  'ا': 'ٱ', 'ي': 'ىیےېۍ', 'ن': 'ں', 'ك': 'کڪ', 'ه': 'ةۃہھە',
  i: 'ı', o: 'ø', l: 'ł', d: 'đɗ', b: 'ɓ', k: 'ƙ', ss: 'ß', ae: 'æ', oe: 'œ', σ: 'ς',
  "'": '‘’ʻʼʾʿ`', '"': '“”„', '-': '‐–—',
};
const PLAIN_FORM = new Map(
  Object.entries(VARIANTS_OF).flatMap(([plain, forms]) =>
    [...forms].map((form) => [form, plain] as const),
  ),
);
const VARIANT = new RegExp(`[${Object.values(VARIANTS_OF).join('')}]`, 'g');

/** Leaves the spaces as they are. */
export const foldLetters = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(VARIANT, (form) => PLAIN_FORM.get(form) ?? form)
    // Korean syllables and voiced kana become single letters again.
    .normalize('NFC');

export const foldText = (text: string) =>
  foldLetters(text)
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim();

/** Where people may type a space or nothing: an apostrophe, a hyphen or a half-space. */
export const SOFT_BREAK = "'";

// % _ * \ and $ count as letters, so that none can act as a wildcard.
const PUNCTUATION =
  /[!-#&()+,./:-@[\]^{-~\u00a1-\u00bf\u060c\u061b\u061f\u066a-\u066d\u06d4\u0964\u0965\u1360-\u1368\u2010-\u205e\u3001-\u3004\u3008-\u3020\u30fb]/g;

/** Folded words without their punctuation, set apart by one space or one soft break. */
export const foldWords = (text: string, fold = foldLetters) =>
  fold(text.replace(/\u200c/g, SOFT_BREAK))
    .replace(PUNCTUATION, ' ')
    .replace(/[\s'-]{2,}|[^\S ]|-/g, (gap) => (/\s/.test(gap) ? ' ' : SOFT_BREAK))
    .replace(/^[ ']|[ ']$/g, '');
