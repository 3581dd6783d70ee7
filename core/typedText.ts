// Text as people type it. It is never normalised, because they quote the Quran.

const ONLY_INVISIBLE = /^[\s\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]*$/;

/** Control characters other than tab and line feed, and halves of surrogate pairs. */
// eslint-disable-next-line no-control-regex
export const NOT_TEXT = /[\0-\x08\x0b-\x1f\x7f\ud800-\udfff]/u;

export const tidyLines = (typed: string) =>
  ONLY_INVISIBLE.test(typed) ? '' : typed.replace(/\r\n?/g, '\n').trim();

export const tidyLine = (typed: string) => tidyLines(typed).replace(/\s+/g, ' ');

/** The length that the limits count: code points, once the text is trimmed. */
export const textLength = (typed: string) => [...tidyLines(typed)].length;
