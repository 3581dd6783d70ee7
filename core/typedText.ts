// Text as people type it. It is never normalised, because they quote the Quran.

/** Letters and symbols that draw nothing: the Hangul fillers, and the blank Braille and note. */
const FILLER = /[\u115f\u1160\u3164\uffa0\u2800\u{1d159}]/gu;
const INVISIBLE = /[\s\x80-\x9f\ufff9-\ufffc\p{Default_Ignorable_Code_Point}]/gu;
/** These turn round whatever follows them, the interface's own words included. */
const DIRECTION_OVERRIDE = /[\u202a-\u202e\u2066-\u2069]/g;

/** Control characters other than tab and line feed, and halves of surrogate pairs. */
// eslint-disable-next-line no-control-regex
export const NOT_TEXT = /[\0-\x08\x0b-\x1f\x7f\ud800-\udfff]/u;

export const visiblePart = (typed: string) => typed.replace(FILLER, '').replace(INVISIBLE, '');

export const tidyLines = (typed: string) =>
  visiblePart(typed) ? typed.replace(/\r\n?/g, '\n').trim() : '';

export const tidyLine = (typed: string) => tidyLines(typed).replace(/\s+/g, ' ');

/** A name that others will read. Joiners stay, since Persian names and emoji need them. */
export const tidyName = (typed: string) =>
  tidyLine(typed.replace(FILLER, ' ').replace(DIRECTION_OVERRIDE, ''));

/** Keeps one blank line of each run, and joins the lines past the last allowed to that one. */
export function limitLines(typed: string, maxLines: number): string {
  const lines = tidyLines(typed)
    .split(/[\n\x85\u2028\u2029]/)
    .map((line) => (visiblePart(line) ? line : ''))
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim()
    .split('\n');
  const last = lines.splice(maxLines - 1).filter(Boolean);
  return [...lines, last.join(' ')].join('\n').trim();
}

/** The length that the limits count: code points, once the text is trimmed. */
export const textLength = (typed: string) => [...tidyLines(typed)].length;
