// Splits text into rows of cells: what a spreadsheet saves, `sura|aya|text`, or plain lines.
import { CsvError, parse } from 'csv-parse/sync';
import { inPlainDigits } from '@core/reference';
import { OperatorError } from '../../../OperatorError';

export interface TableRow {
  /** Where the row ends, from 1. */
  line: number;
  /** A blank line has none, and a row keeps no empty ones at its end. */
  cells: string[];
}

export interface Table {
  rows: TableRow[];
  /** Absent where a row is one text. */
  delimiter?: string;
  isNumbered: boolean;
  /** Written as a spreadsheet does, so that no delimiter is part of a text. */
  isQuoted: boolean;
}

const DELIMITERS = ['|', '\t', ';', ','];
const SAMPLE_LINES = 400;
const MAX_LINES = 100_000;

const share = (lines: string[], holds: (line: string) => boolean) =>
  lines.filter(holds).length / Math.max(1, lines.length);

/** A cell's number, or its surah and ayah where it reads "2:255". */
export function numbersIn(cell = ''): number[] {
  const digits = cell.length < 20 && /^(\d+)(?:\.0+|\s*:\s*(\d+))?$/.exec(inPlainDigits(cell));
  return digits ? digits.slice(1).filter(Boolean).map(Number) : [];
}

/** The delimiter that most often sets a number apart from the rest of a line. */
function numberingDelimiter(sample: string[]): string | undefined {
  const shares = DELIMITERS.map((delimiter) =>
    share(sample, (line) => {
      const cells = line.replaceAll('"', '').split(delimiter);
      return cells.length > 1 && cells.some((cell) => numbersIn(cell).length > 0);
    }),
  );
  const most = Math.max(...shares);
  // A quoted cell may run over several lines.
  return most > 0.2 ? DELIMITERS[shares.indexOf(most)] : undefined;
}

/** A spreadsheet's quotes enclose a cell. Those of a quotation mostly stand inside the text. */
function looksQuoted(lines: string[], delimiter: string): boolean {
  const withQuotes = lines.filter((line) => line.includes('"'));
  const enclosesCell = (line: string) =>
    [`${delimiter}"`, `"${delimiter}`].every((edge) =>
      `${delimiter}${line}${delimiter}`.includes(edge),
    );
  return share(withQuotes, enclosesCell) > 0.9;
}

const isComment = (line: string) => line.trimStart().startsWith('#');

function splitRows(lines: string[], delimiter = '\0'): TableRow[] {
  const split = () => lines.map((line, at) => ({ line: at + 1, cells: line.split(delimiter) }));
  if (!lines.some((line) => line.includes('"'))) return split();
  try {
    const records = parse(lines.join('\n'), {
      delimiter,
      record_delimiter: '\n',
      relax_column_count: true,
      info: true,
    }) as unknown as { record: string[]; info: { lines: number } }[];
    return records.map(({ record, info }) => ({ line: info.lines, cells: record }));
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    if (looksQuoted(lines, delimiter)) {
      throw new OperatorError(`its CSV quotes do not pair up, near line ${String(error.lines)}`);
    }
    return split();
  }
}

export function readTable(text: string): Table {
  const all = text.split(/\r\n?|\n/, MAX_LINES + 1);
  if (all.length > MAX_LINES) throw new OperatorError(`it is over the limit of ${MAX_LINES} lines`);
  // A comment's own quotes must not open a cell, though one may close a cell that began above.
  const lines = all.map((line) => (/^\s*#(?!.*"[,;\t]+$)/.test(line) ? '#' : line.trimEnd()));
  const sample = all.filter((line) => line.trim() && !isComment(line)).slice(0, SAMPLE_LINES);
  const numbering = numberingDelimiter(sample);
  const padding = DELIMITERS.find((sign) => share(sample, (line) => line.endsWith(sign)) > 0.9);
  const delimiter = numbering ?? padding;
  const rows = splitRows(lines, delimiter)
    .filter(({ cells }) => !isComment(cells[0] ?? '') || cells.length > 1)
    .map(({ line, cells }) => ({
      line,
      cells: cells.slice(0, cells.findLastIndex((cell) => cell.trim() !== '') + 1),
    }));
  const isQuoted = delimiter !== undefined && looksQuoted(lines, delimiter);
  return { rows, delimiter, isNumbered: numbering !== undefined, isQuoted };
}
