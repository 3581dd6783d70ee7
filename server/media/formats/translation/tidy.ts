// Takes markup out of a translation's text, and points at what is left that is not wording.
import { decodeHTMLStrict } from 'entities';

// Only HTML's own tags: some translators put their words in angle brackets.
const tag = (names: string) => `</?(?:${names})(?:\\s+[\\w-]+=(?:"[^"<>]*"|[^\\s<>]+))*\\s*/?>`;
const INLINE_TAG = new RegExp(tag('a|b|i|u|em|strong|small|big|span|font|sup|sub'), 'gi');
const BREAK = new RegExp(`(?:${tag('br|p|div|hr|li|ul|ol|h[1-6]')}|[\\t-\\r\\x85])`, 'gi');
/** Quran.com's mark for a footnote that does not come with the text. */
const FOOTNOTE_LINK = /<sup foot_note=[^<>]*>\d*<\/sup>/gi;

export function tidyText(text: string): string {
  const tidied = decodeHTMLStrict(text)
    .replace(FOOTNOTE_LINK, '')
    .replace(INLINE_TAG, '')
    .replace(BREAK, ' ')
    .replace(/\p{Cc}/gu, '');
  return (tidied === text ? text : tidied.replace(/ {2,}/g, ' ')).trim();
}

// prettier-ignore
const DEBRIS = [
  /\[\d+\]/, /\\\S{0,4}/, /#\d+;/, /[\ufffd\p{Co}\p{Cn}]/u, /[<>]/, /\|/, /\$+/, /_{3,}/, /[~^@]/,
  /https?:|www\./, /Ã[\x80-\xbf]|â€/, /\?{3,}/,
];
/** A sign in more ayahs than this is the edition's own habit, as `$` is a letter in Amazigh. */
const RARE_AYAHS = 30;

/** Places from 0, in order, each with the first odd sign in it. */
export function findDebris(ayahs: string[]): [index: number, sign: string][] {
  const found = DEBRIS.map((debris) =>
    ayahs.flatMap((text, index): [number, string][] => {
      const sign = debris.exec(text)?.[0];
      return sign ? [[index, sign]] : [];
    }),
  ).filter((places) => places.length <= RARE_AYAHS);
  return [...new Map(found.reverse().flat())].sort(([a], [b]) => a - b);
}
