// Tanzil's three translation formats: XML, `sura|aya|text`, and one ayah per line.
import { XMLParser } from 'fast-xml-parser';
import { ayahNumber, formatRef, isValidRef, refOfNumber, type AyahRef } from '@core/reference';
import { TOTAL_AYAHS } from '@core/surahs';
import { OperatorError } from '../../OperatorError';
import { MAX_AYAH_CHARACTERS } from '../limits';

interface Row extends AyahRef {
  text: string;
}

interface TanzilXml {
  quran?: { sura?: { index?: string; aya?: { index?: string; text?: string }[] }[] };
}

const NUMBERED = /^(\d+)\s*\|\s*(\d+)\s*\|(.*)$/s;

const wrongCount = (count: number) => `it has ${count} ayahs, not ${TOTAL_AYAHS}`;

function inQuranOrder(rows: Row[]): string[] {
  const ayahs = new Array<string | undefined>(TOTAL_AYAHS).fill(undefined);
  for (const row of rows) {
    if (!isValidRef(row)) throw new OperatorError(`there is no ayah ${formatRef(row)}`);
    const index = ayahNumber(row) - 1;
    if (ayahs[index] !== undefined) throw new OperatorError(`${formatRef(row)} appears twice`);
    ayahs[index] = row.text.trim();
  }
  const missing = ayahs.indexOf(undefined);
  if (missing < 0) return ayahs as string[];
  const first = formatRef(refOfNumber(missing + 1));
  throw new OperatorError(`${wrongCount(rows.length)}; the first missing is ${first}`);
}

function readXml(xml: string): Row[] {
  if (/^<(!doctype )?html/i.test(xml))
    throw new OperatorError('it is a web page, not a translation');
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    htmlEntities: true,
    isArray: (name) => name === 'sura' || name === 'aya',
  });
  let surahs;
  try {
    surahs = (parser.parse(xml) as TanzilXml).quran?.sura;
  } catch (error) {
    throw new OperatorError(`its XML cannot be read (${(error as Error).message})`);
  }
  if (!surahs) throw new OperatorError('its XML has no <quran> of <sura> elements');
  return surahs.flatMap(({ index: surah, aya = [] }) =>
    aya.map(({ index: ayah, text }) => {
      if (typeof text !== 'string')
        throw new OperatorError(`${surah}:${ayah} has no text attribute`);
      return { surah: Number(surah), ayah: Number(ayah), text };
    }),
  );
}

const isRow = (line: string) => line !== '' && !line.startsWith('#');

function readNumbered(lines: string[]): Row[] {
  return lines.flatMap((line, index) => {
    if (!isRow(line) || /^\|+$/.test(line)) return [];
    const [, surah, ayah, text] = NUMBERED.exec(line) ?? [];
    if (text === undefined) throw new OperatorError(`line ${index + 1} is not sura|aya|text`);
    return { surah: Number(surah), ayah: Number(ayah), text };
  });
}

/** Blank lines are either all padding or all untranslated ayahs; the count tells which. */
function readUnnumbered(lines: string[]): string[] {
  const filled = lines.filter(isRow);
  if (filled.filter((line) => /^\p{P}?\d/u.test(line)).length > filled.length / 2) {
    throw new OperatorError('its lines start with numbers, but not as sura|aya|text');
  }
  if (filled.length === TOTAL_AYAHS) return filled;
  const body = lines.slice(lines.findIndex(isRow), lines.findLastIndex(isRow) + 1);
  if (body.length === TOTAL_AYAHS && !body.some((line) => line.startsWith('#'))) return body;
  throw new OperatorError(wrongCount(filled.length));
}

function readAyahs(text: string): string[] {
  if (text.trimStart().startsWith('<')) return inQuranOrder(readXml(text.trimStart()));
  const lines = text.split(/\r\n?|\n/).map((line) => line.trim());
  // Any numbered row decides it, so that a title above them is not taken for ayah 1:1.
  const numbered = lines.some((line) => NUMBERED.test(line));
  return numbered ? inQuranOrder(readNumbered(lines)) : readUnnumbered(lines);
}

/** The 6,236 texts in Quran order; an untranslated ayah is empty. */
export function parseTranslation(text: string): string[] {
  const ayahs = readAyahs(text);
  const long = ayahs.findIndex((ayah) => ayah.length > MAX_AYAH_CHARACTERS);
  if (long < 0) return ayahs;
  const ref = formatRef(refOfNumber(long + 1));
  throw new OperatorError(`${ref} is over the limit of ${MAX_AYAH_CHARACTERS} characters`);
}
