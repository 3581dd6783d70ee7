// Imports the entries of a library file. A refused entry or file does not stop the rest.
import type { z } from 'zod';
import { OperatorError } from '../../OperatorError';
import { recordingEntry, translationEntry, type Library } from '../formats/libraryFile';
import { checked } from '../formats/text';
import { reportTo, type ImportContext } from './ImportContext';
import { importRecording } from './importRecording';
import { importTranslation } from './importTranslation';
import { runImport, type ImportOptions } from './runImport';

interface LibraryOptions extends ImportOptions {
  /** The ids to import; all by default. */
  only?: string[];
}

export async function importLibrary(library: Library, options: LibraryOptions): Promise<void> {
  const { only, report } = options;
  const ids = [...library.recordings, ...library.translations].map(({ id }) => id);
  const unknown = only?.filter((id) => !ids.includes(id)) ?? [];
  if (unknown.length > 0) {
    throw new OperatorError(
      `The library has no ${unknown.join(' or ')}. Its ids: ${ids.join(', ')}`,
    );
  }

  async function importEach<Schema extends z.ZodObject>(
    context: ImportContext,
    list: 'recordings' | 'translations',
    schema: Schema,
    importEntry: (context: ImportContext, entry: z.infer<Schema>) => Promise<void>,
  ) {
    for (const [index, fields] of library[list].entries()) {
      if (only && !only.some((id) => id === fields.id)) continue;
      report.begin(typeof fields.id === 'string' ? fields.id : `${list}[${index}]`);
      const strays = Object.keys(fields).filter((field) => !Object.hasOwn(schema.shape, field));
      if (strays.length > 0) report.say(`Unknown fields, ignored: ${strays.join(', ')}.`);
      const run = async () => importEntry(context, checked(schema, fields) as z.infer<Schema>);
      await run().catch(reportTo(report));
    }
  }

  await runImport(options, library.folder, async (context) => {
    await importEach(context, 'recordings', recordingEntry, importRecording);
    await importEach(context, 'translations', translationEntry, importTranslation);
  });
}
