// Formats that translations are also published in, which must not be taken for lines of text.
import { OperatorError } from '../../../OperatorError';

const HEAD_BYTES = 8000;

// prettier-ignore
const SIGNS: [name: string, sign: RegExp][] = [
  ['a web page', /^\s*<(!doctype )?html/i],
  ['a spreadsheet workbook or a zip', /^PK\x03\x04|^\ufffd\ufffd\x11/], // eslint-disable-line no-control-regex
  ['a SQLite database', /^SQLite format 3/],
  ['a PDF', /^%PDF-/],
  ['an RTF document', /^\{\\rtf/],
  ['SQL', /^ *((INSERT|REPLACE)( OR \w+| IGNORE)? INTO|(CREATE|DROP) TABLE) +\S+ *(\(|;|VALUES|NOT |EXISTS |$)/im],
  ['JSON Lines', /^\s*(\{\s*["'].*\}|\[ *["\d].*["\d] *\])[ \t]*\r?\n\s*[{[]|^\s*(".*"\r?\n)+".*[^\\]\\["u].*"\r?\n/],
  ['JSON', /^\s*([[{]\s*)+("[^"\n]*"\s*[:,]|"[^"\n]*\\|\d+\s*,)/],
];

export function refuseOtherFormats(bytes: Buffer): void {
  const head = bytes.toString('utf8', 0, HEAD_BYTES).trimStart();
  const name = SIGNS.find(([, sign]) => sign.test(head))?.[0];
  if (!name) return;
  throw new OperatorError(`it is ${name}; give Tanzil's XML, CSV or one ayah per line`);
}
