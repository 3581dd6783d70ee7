// One ayah per line. Nothing in such a file says where a line belongs, so a doubt refuses it.
import { refOfNumber } from '@core/reference';
import { SURAHS, TOTAL_AYAHS } from '@core/surahs';
import { OperatorError } from '../../../OperatorError';
import { lengthFit } from './lengthFit';
import { refAt, wrongCount } from './rows';
import type { Table } from './table';

interface Line {
  line: number;
  text: string;
}

const REMEDY = 'or number the lines as sura|aya|text';

/** Each run of blank lines: how many texts come before it, its first line, and its length. */
function gapsIn(body: Line[]) {
  const gaps: { after: number; line: number; size: number }[] = [];
  let after = 0;
  for (const { line, text } of body) {
    if (text) after += 1;
    else if (gaps.at(-1)?.after === after) gaps.at(-1)!.size += 1;
    else gaps.push({ after, line, size: 1 });
  }
  return gaps;
}

/** A blank line could be an untranslated ayah, with a title or footer making up the count. */
function requirePadding(body: Line[], texts: string[], arabic: number[]): void {
  const gaps = gapsIn(body);
  const [first, last] = [gaps[0], gaps.at(-1)];
  if (!first || !last) return;
  const isBetweenSurahs =
    gaps.length === SURAHS.length - 1 &&
    gaps.every(({ after }) => refOfNumber(after + 1).ayah === 1);
  const isRegular = isBetweenSurahs || gaps.length === TOTAL_AYAHS - 1;
  if (isRegular && gaps.every(({ size }) => size === first.size)) return;
  const fit = lengthFit(texts, arabic);
  const isFirstSure = fit.confirms(0, first.after);
  if (isFirstSure && fit.confirms(last.after, TOTAL_AYAHS)) return;
  throw new OperatorError(
    `line ${(isFirstSure ? last : first).line} is blank, and may be an untranslated ayah; ` +
      `remove any title, footer and spare blank lines, ${REMEDY}`,
  );
}

/** Names the line near which the texts stop matching the Arabic. */
function describeSlip(lines: Line[], fit: ReturnType<typeof lengthFit>): string | undefined {
  const [shift] = fit.followsArabic ? fit.shifts() : [];
  if (!shift) return undefined;
  const extra = shift.from < 10 ? 'a title or another spare line' : 'a spare line';
  const where = `near line ${lines[shift.from]!.line} (${refAt(shift.from)})`;
  return `by the ayahs' lengths, ${shift.by > 0 ? `there is ${extra}` : 'a line is missing'} ${where}`;
}

export function readUnnumbered({ rows, delimiter }: Table, arabic: number[]): string[] {
  const all = rows.map(({ line, cells }) => ({ line, text: cells.join(delimiter).trim() }));
  const filled = all.filter(({ text }) => text);
  if (filled.filter(({ text }) => /^\p{P}?\p{Nd}/u.test(text)).length > filled.length / 2) {
    throw new OperatorError('its lines start with numbers, but not as sura|aya|text');
  }
  const body = all.slice(all.indexOf(filled[0]!), all.indexOf(filled.at(-1)!) + 1);
  const isPadded = filled.length === TOTAL_AYAHS || body.length > TOTAL_AYAHS * 1.01;
  const lines = isPadded ? filled : body;
  const texts = lines.map(({ text }) => text);
  const fit = lengthFit(texts, arabic);
  const slip = describeSlip(lines, fit);
  if (lines.length !== TOTAL_AYAHS) {
    const isLong = lines.length > TOTAL_AYAHS;
    const cause = slip ?? (isLong ? 'look for a title or footer' : undefined);
    throw new OperatorError([wrongCount(lines.length), cause].filter(Boolean).join('; '));
  }
  if (isPadded) requirePadding(body, texts, arabic);
  if (slip) throw new OperatorError(`its ayahs are shifted: ${slip}; mend that, ${REMEDY}`);
  return texts;
}
