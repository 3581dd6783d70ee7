import { dirname, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import catalogue from '@core/catalogue.json';
import { SURAHS } from '@core/surahs';
import { parseLibrary, type Library } from '../media/formats/libraryFile';
import { decodeJson } from '../media/formats/text';
import { importLibrary } from '../media/importer/importLibrary';
import { readLocalFile } from '../media/sources/Sources';
import { about, OperatorError } from '../OperatorError';
import type { Command } from './Command';
import { ConsoleReporter } from './ConsoleReporter';

export const shippedCatalogue = () => parseLibrary(catalogue, process.cwd());

export const readLibrary = (path: string): Promise<Library> =>
  about(`Cannot import ${path}`, async () =>
    parseLibrary(decodeJson(await readLocalFile(path)), dirname(path)),
  );

function listOf(option: string, values: string[]): string[] {
  const items = values.flatMap((value) => value.split(',')).map((item) => item.trim());
  if (!items.some(Boolean)) throw new OperatorError(`--${option} is empty.`);
  return items.filter(Boolean);
}

/** "1,112-114" */
function parseSurahs(values: string[]): number[] {
  const ranges = listOf('surahs', values).map((item) => {
    const [, first, last = first] = /^(\d+)(?:\s*[-–]\s*(\d+))?$/.exec(item) ?? [];
    const [from, to] = [Number(first), Number(last)];
    if (from >= 1 && from <= to && to <= SURAHS.length) return { from, to };
    throw new OperatorError(
      `--surahs takes numbers from 1 to 114, such as 1,112-114, not "${item}".`,
    );
  });
  return SURAHS.map(({ number }) => number).filter((number) =>
    ranges.some(({ from, to }) => from <= number && number <= to),
  );
}

export const importCommand: Command = {
  usage: '[LIBRARY] [--only IDS] [--surahs 1,112-114]',
  summary: 'Imports a library file, or downloads the catalogue (over 30 GB) when none is named.',
  async run(args, { dataDir, typedIn }) {
    const list = { type: 'string', multiple: true } as const;
    const { values, positionals } = parseArgs({
      args,
      allowPositionals: true,
      options: { only: list, surahs: list },
    });
    const [path, extra] = positionals;
    if (extra !== undefined) {
      throw new OperatorError(
        `Unexpected "${extra}". Name one library, and join lists with commas.`,
      );
    }
    const only = values.only && listOf('only', values.only);
    const surahs = values.surahs && parseSurahs(values.surahs);
    const library =
      path === undefined ? shippedCatalogue() : await readLibrary(resolve(typedIn, path));

    const report = new ConsoleReporter();
    await importLibrary(library, { dataDir, only, surahs, report });
    if (report.refusals > 0) {
      throw new OperatorError(`Refused: ${report.refusals}. Everything else is in ${dataDir}`);
    }
    console.log(`Imported into ${dataDir}`);
  },
};
