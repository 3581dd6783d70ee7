// Imports the entries of a library file. A refused entry or file does not stop the rest.
import type { z } from 'zod';
import { SURAHS } from '@core/surahs';
import { isDiskFull, OperatorError } from '../../OperatorError';
import { recordingEntry, translationEntry, type Library } from '../formats/libraryFile';
import { checked } from '../formats/text';
import { MediaStore } from '../MediaStore';
import type { Patience } from '../sources/download';
import { Sources } from '../sources/Sources';
import { reportTo, type ImportContext, type Reporter } from './ImportContext';
import { withImportLock } from './importLock';
import { importRecording } from './importRecording';
import { importTranslation } from './importTranslation';
import { readWordMap } from './wordMarks';

export interface ImportOptions {
  dataDir: string;
  /** The ids to import; all by default. */
  only?: string[];
  surahs?: number[];
  patience?: Patience;
  report: Reporter & { begin(subject: string): void };
}

export async function importLibrary(library: Library, options: ImportOptions): Promise<void> {
  const { only, report, surahs = SURAHS.map(({ number }) => number) } = options;
  const ids = [...library.recordings, ...library.translations].map(({ id }) => id);
  const unknown = only?.filter((id) => !ids.includes(id)) ?? [];
  if (unknown.length > 0) {
    throw new OperatorError(
      `The library has no ${unknown.join(' or ')}. Its ids: ${ids.join(', ')}`,
    );
  }

  const store = new MediaStore(options.dataDir);
  const sources = new Sources(library.folder, store.scratchPath, options.patience);
  const context: ImportContext = { store, sources, report, surahs, wordMap: await readWordMap() };

  async function importEach<Schema extends z.ZodObject>(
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

  const onWait = () => report.say('Waiting for another import to finish…');
  await withImportLock(store, onWait, async () => {
    await importEach('recordings', recordingEntry, importRecording);
    await importEach('translations', translationEntry, importTranslation);
  }).catch((error: unknown) => {
    if (!isDiskFull(error)) throw error;
    throw new OperatorError(
      `The disk that holds ${store.root} is full. Make room, then import again.`,
    );
  });
}
