import { stat } from 'node:fs/promises';
import { constants, getPriority, setPriority } from 'node:os';
import { dirname, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import catalogue from '@core/catalogue.json';
import { parseLibrary, type Library } from '../media/formats/libraryFile';
import { decodeJson } from '../media/formats/text';
import { importLibrary } from '../media/importer/importLibrary';
import { importPath } from '../media/importer/importPath';
import { unlessMissing } from '../media/MediaStore';
import { AUDIO_EXTENSION } from '../media/mp3/otherFormats';
import { readLocalFile } from '../media/sources/localFiles';
import { about, OperatorError } from '../OperatorError';
import type { Command } from './Command';
import { ConsoleReporter } from './ConsoleReporter';
import { LIST_OPTION, listOf, parseSurahs, soleArgument } from './options';

export const shippedCatalogue = () => parseLibrary(catalogue, process.cwd());

export const readLibrary = (path: string): Promise<Library> =>
  about(`Cannot import ${path}`, async () =>
    parseLibrary(decodeJson(await readLocalFile(path)), dirname(path)),
  );

const holdsRecordings = async (path: string) =>
  AUDIO_EXTENSION.test(path) ||
  /\.zip$/i.test(path) ||
  (await unlessMissing(stat(path)))?.isDirectory();

export const importCommand: Command = {
  usage: '[PATH --name NAME [--id ID] | LIBRARY [--only IDS]] [--surahs 1,112-114] [--replace]',
  summary:
    'Imports a folder, zip or file of recitation, or a library file. With neither, downloads the catalogue (over 30 GB).',
  async run(args, { dataDir, typedIn }) {
    const text = { type: 'string' } as const;
    const { values, positionals } = parseArgs({
      args,
      allowPositionals: true,
      options: {
        ...{ name: text, id: text, style: text },
        ...{ only: LIST_OPTION, surahs: LIST_OPTION, replace: { type: 'boolean' } },
      },
    });
    const { name, id, style, replace } = values;
    const typed = soleArgument(positionals, 'folder or file');
    const path = typed === undefined ? undefined : resolve(typedIn, typed);
    const only = values.only && listOf('only', values.only);
    const surahs = values.surahs && parseSurahs(values.surahs);
    const report = new ConsoleReporter();
    const options = { dataDir, surahs, replace, report };
    // Listening takes every core, and a running server's listeners come first.
    setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));

    if (path && name !== undefined && !/\.json(\.gz)?$/i.test(path)) {
      if (only) throw new OperatorError('--only picks entries of a library file.');
      await importPath(path, { name, id, style }, options);
    } else if (path && (await holdsRecordings(path))) {
      throw new OperatorError(`Say whose recitation ${typed} is, as in: --name "Our imam"`);
    } else if ((name ?? id ?? style) !== undefined) {
      throw new OperatorError(
        '--name, --id and --style go with a folder, zip or file of recitation.',
      );
    } else {
      await importLibrary(path ? await readLibrary(path) : shippedCatalogue(), {
        ...options,
        only,
      });
    }
    if (report.refusals > 0) {
      throw new OperatorError(`Refused: ${report.refusals}. Everything else is in ${dataDir}`);
    }
    console.log(`Imported into ${dataDir}`);
  },
};
