// The small set that a new server offers to download. Nobody is contacted without a yes.
import { createInterface } from 'node:readline';
import { refOfNumber } from '@core/reference';
import { readStarterEditions } from '../media/catalog';
import { recordingEntry, translationEntry, type Library } from '../media/formats/libraryFile';
import { formatSize } from '../media/importer/describeSet';
import { readWordMap, uthmaniCount } from '../media/importer/wordMarks';

export interface Terminal {
  input: NodeJS.ReadableStream & { isTTY?: boolean };
  output: NodeJS.WritableStream & { isTTY?: boolean };
}

const STARTER_SURAHS = [1, 105, 106, 107, 108, 109, 110, 111, 112, 113, 114];

/** By words, since the last surahs' ayahs are far shorter than most. */
async function starterShare(): Promise<number> {
  const counts = (await readWordMap()).map(uthmaniCount);
  const own = counts.filter((_, index) => STARTER_SURAHS.includes(refOfNumber(index + 1).surah));
  const sum = (values: number[]) => values.reduce((total, value) => total + value);
  return sum(own) / sum(counts);
}

function ask({ input, output }: Terminal, question: string): Promise<string> {
  // Left in line mode, the terminal itself turns Ctrl-C into a signal.
  const lines = createInterface({ input, output, terminal: false });
  return new Promise<string>((resolve) => {
    lines.once('close', () => resolve(''));
    lines.once('line', resolve);
    output.write(question);
  }).finally(() => lines.close());
}

/** The shipped editions whose packaging cut their closing punctuation. The English is whole. */
async function editionsToReplace({ translations }: Library) {
  const shipped = (await readStarterEditions()).filter(({ language }) => language !== 'en');
  return translations
    .filter(({ id }) => shipped.some((edition) => edition.id === id))
    .map((fields) => translationEntry.parse(fields))
    .map(({ audio, audioCredit, audioTerms, ...textOnly }) => textOnly);
}

function describeEditions(editions: Awaited<ReturnType<typeof editionsToReplace>>): string[] {
  if (editions.length === 0) return [];
  const hosts = new Set(editions.flatMap(({ text }) => (text ? [new URL(text).host] : [])));
  return [
    `  Whole texts of ${editions.length} translations, which ship without closing punctuation.`,
    `  Source: ${[...hosts].join(' and ')}.`,
    `  Terms: ${[...new Set(editions.map(({ terms }) => terms))].join(' ')}`,
  ];
}

/** Offers the catalogue's first reciter and whole translations. A yes resolves to what to import. */
export async function offerStarterSet(catalogue: Library, terminal: Terminal) {
  if (!terminal.input.isTTY || !terminal.output.isTTY) return undefined;
  const entry = recordingEntry.parse(catalogue.recordings[0]);
  const size = formatSize((entry.totalBytes ?? 0) * (await starterShare()));
  const timings = entry.words ? `, and word timings from ${new URL(entry.words).host}` : '';
  const translations = await editionsToReplace(catalogue);
  const answer = await ask(
    terminal,
    [
      'This server has no recordings. A starter set can be downloaded:',
      `  Al-Fatihah and the last ten surahs, by ${entry.name}.`,
      `  Source: about ${size} of audio from ${new URL(entry.audio).host}${timings}.`,
      `  Terms: ${entry.terms}`,
      ...describeEditions(translations),
      'Download it now? [y/N] ',
    ].join('\n'),
  );
  if (!/^y(es)?$/i.test(answer.trim())) return undefined;
  const library: Library = { ...catalogue, recordings: [entry], translations };
  return { library, surahs: STARTER_SURAHS };
}
