// A translation as a synthetic voice is to read it.

/** Chromium falls silent after about 15 seconds of one text, and Android refuses 4,000 characters. */
const LONGEST_PART = 180;

const FOOTNOTE =
  /[[({]\s*[\d٠-٩۰-۹]+\s*[\])}]|[¹²³⁰⁴-⁹]+|(?<=\p{Ll}[.,;:!?"”’)\]]?)\d{1,4}(?![\p{L}\d])/gu;
const BRACKET = /[[\](){}<>˹˺⌜⌝（）【】*]/g;
const QUOTED_QURAN = /[﴿﴾][^﴿﴾]*[﴿﴾]/g;
const ARABIC_SCRIPT = /[\u0600-\u06ff\u0750-\u077f\ufb50-\ufdff\ufe70-\ufeff]+/g;
/** In a language that shares its script, Arabic is told by its vowel marks. */
const VOWEL = /[\u064b-\u0653\u0670\u06e1]|\u0671/g;
const OPENING_LETTERS =
  /^\s*(الم|المص|الر|المر|[كک][هھہ][يی]عص|ط[هھہ]|طسم?|[يی]س|ص|حم|عسق|ق|ن)(?=[\s.،۔]|$)/;
const WRITTEN_IN_ARABIC_SCRIPT = ['ur', 'fa', 'ps', 'sd', 'ckb', 'ku', 'ug'];

function withoutArabic(text: string, language: string): string {
  const unquoted = text.replace(QUOTED_QURAN, ' ');
  if (!WRITTEN_IN_ARABIC_SCRIPT.includes(language.split('-')[0]!))
    return unquoted.replace(ARABIC_SCRIPT, (run) => (/^[،؛؟]$/.test(run) ? run : ' '));
  return unquoted
    .replace(ARABIC_SCRIPT, (word) => ((word.match(VOWEL)?.length ?? 0) > 1 ? ' ' : word))
    .replace(/^\S+/, (word) => (OPENING_LETTERS.test(word.replace(VOWEL, '')) ? '' : word));
}

/** At the last sentence's end that fits, else the last clause's, else the last space. */
const BREAKS = [/^.*(?:[.!?؟۔।]["”’»]?\s|[。！？])/s, /^.*(?:[,;:،؛]\s|[，；、])/s, /^.*\s/s];

/** No part is long, and there is none when nothing may be said. */
export function speakableParts(text: string, language: string): string[] {
  let rest = withoutArabic(text, language)
    .replace(FOOTNOTE, '')
    .replace(BRACKET, '')
    .replace(/\s+/g, ' ')
    .trim();
  const parts = [];
  while (rest.length > LONGEST_PART) {
    const most = rest.slice(0, LONGEST_PART);
    const part = BREAKS.map((pattern) => pattern.exec(most)?.[0]).find(Boolean) ?? most;
    parts.push(part.trim());
    rest = rest.slice(part.length);
  }
  return [...parts, rest.trim()].filter((part) => /\p{L}/u.test(part));
}
