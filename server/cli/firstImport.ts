// Gives a server with no recordings some, before it starts to serve.
import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { importLibrary } from '../media/importer/importLibrary';
import { MediaStore } from '../media/MediaStore';
import type { Settings } from '../settings';
import { ConsoleReporter } from './ConsoleReporter';
import { readLibrary, shippedCatalogue } from './import';
import { offerStarterSet, type Terminal } from './starterSet';

export async function firstImport(
  { dataDir, mediaLibrary, command }: Settings,
  terminal: Terminal = { input: process.stdin, output: process.stdout },
  catalogue = shippedCatalogue(),
): Promise<void> {
  const store = new MediaStore(dataDir);
  const hasRecordings = async () => (await store.readHoldings()).reciters.length > 0;
  const options = { dataDir, report: new ConsoleReporter() };
  // Without this mark, a first import stopped after one reciter would count as done.
  const unfinished = join(dataDir, 'first-import-unfinished');

  if (mediaLibrary && (existsSync(unfinished) || !(await hasRecordings()))) {
    const library = await readLibrary(mediaLibrary);
    console.log(`Importing ${mediaLibrary}`);
    await writeFile(unfinished, '');
    await importLibrary(library, options);
    await rm(unfinished, { force: true });
  } else if (!(await hasRecordings())) {
    const accepted = await offerStarterSet(catalogue, terminal);
    if (accepted) await importLibrary(accepted.library, { ...options, surahs: accepted.surahs });
  }

  if (await hasRecordings()) return;
  console.log(
    [
      'No recordings yet, so the app reads but cannot play. Add some while it runs:',
      `  ${command} import --only alafasy --surahs 1,112-114   (downloads from the catalogue)`,
      `  ${command} import path/to/library.json                (your own files)`,
    ].join('\n'),
  );
}
