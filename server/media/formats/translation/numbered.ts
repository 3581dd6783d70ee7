// A table whose rows say which ayah they are. Its columns are told by what they hold.
import { ayahNumber, isValidRef, refOfNumber, type AyahRef } from '@core/reference';
import { TOTAL_AYAHS } from '@core/surahs';
import { OperatorError } from '../../../OperatorError';
import type { Row } from './rows';
import { numbersIn, type Table, type TableRow } from './table';

type RefReader = (numbers: number[][]) => AyahRef | undefined;

const MAX_COLUMNS = 12;
const TEXT_HEADINGS = [/^translation$/i, /translation/i, /^text$/i];

const refOf = (surah?: number, ayah?: number) =>
  surah === undefined || ayah === undefined ? undefined : { surah, ayah };

const numberedThrough = (number = 0) =>
  number >= 1 && number <= TOTAL_AYAHS ? refOfNumber(number) : undefined;

/** Two columns, one that reads "2:255", or a count to 6,236: whichever names the most ayahs. */
function chooseRefReader(numbers: number[][][], columns: number[]): RefReader | undefined {
  const named: RefReader[] = columns.flatMap((first) => [
    (row) => refOf(row[first]?.[0], row[first]?.[1]),
    ...columns
      .filter((second) => second !== first)
      .map(
        (second): RefReader =>
          (row) =>
            refOf(row[first]?.[0], row[second]?.[0]),
      ),
  ]);
  const counted = columns.map(
    (at): RefReader =>
      (row) =>
        numberedThrough(row[at]?.[0]),
  );
  const ayahsNamed = (read: RefReader) =>
    new Set(
      numbers
        .flatMap((row) => read(row) ?? [])
        .filter(isValidRef)
        .map(ayahNumber),
    ).size;
  // A spreadsheet's row numbers look like a count, so they come last.
  return [named, counted]
    .map((readers) => readers.map((read) => ({ read, count: ayahsNamed(read) })))
    .map((scored) => scored.sort((a, b) => b.count - a.count)[0])
    .find((best) => best && best.count > numbers.length / 2)?.read;
}

/** The cells that hold a row's text. It has several where a delimiter inside it was not quoted. */
function chooseTextCells(
  rows: TableRow[],
  numeric: number[],
  delimiter?: string,
  headings: string[] = [],
) {
  const width = Math.min(MAX_COLUMNS, Math.max(...rows.map(({ cells }) => cells.length)));
  const filled = (at: number) => rows.filter(({ cells }) => cells[at]?.trim()).length / rows.length;
  const worded = [...Array(width).keys()].filter((at) => !numeric.includes(at) && filled(at) > 0);
  const headed = TEXT_HEADINGS.map((name) => worded.filter((at) => name.test(headings[at] ?? '')));
  const full = worded.filter((at) => filled(at) > 0.95);
  // A translation of part of the Quran fills no column. A bar may stand inside its text.
  const partial = delimiter === '|' ? worded.slice(0, 1) : worded;
  const [column, ...others] = [...headed, full].find((found) => found.length > 0) ?? partial;
  if (column === undefined || others.length > 0) {
    throw new OperatorError('it is not clear which column is the text; head it "translation"');
  }
  const isLast = column >= headings.length - 1 && numeric.every((at) => at < column);
  return (cells: string[]) => cells.slice(column, isLast ? undefined : column + 1);
}

/** A title or header above the rows is skipped, and so is a footer after a blank line. */
export function readNumbered({ rows, delimiter, isQuoted }: Table): Row[] {
  const filled = rows.filter(({ cells }) => cells.length > 0);
  const numbers = filled.map(({ cells }) => cells.slice(0, MAX_COLUMNS).map(numbersIn));
  const numeric = [...Array(MAX_COLUMNS).keys()].filter(
    (at) => numbers.filter((row) => row[at]?.length).length > filled.length / 2,
  );
  const readRef = chooseRefReader(numbers, numeric);
  if (!readRef) throw new OperatorError('its lines have numbers, but not as sura, aya and text');

  const refs = numbers.map(readRef);
  const [first, last] = [refs.findIndex(Boolean), refs.findLastIndex(Boolean)];
  const isFooterApart = rows[rows.indexOf(filled[last]!) + 1]?.cells.length === 0;
  const body = filled.slice(first, isFooterApart ? last + 1 : undefined);
  const header = filled[first - 1]?.cells.map((cell) => cell.trim());
  const textCells = chooseTextCells(body, numeric, delimiter, header);
  return body.map(({ line, cells }, at) => {
    const ref = refs[first + at];
    if (!ref) throw new OperatorError(`line ${line} is not sura, aya and text`);
    const parts = textCells(cells);
    if (isQuoted && delimiter !== '|' && parts.length > 1) {
      throw new OperatorError(`line ${line} has a column after its text; add a header row`);
    }
    return { ...ref, text: parts.join(delimiter) };
  });
}
