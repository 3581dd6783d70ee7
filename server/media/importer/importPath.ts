// Imports a folder, a zip or one file as a reciter, with no library file and no timings.
import { listedCatalog } from '@core/listedCatalog';
import type { Reciter } from '@core/media';
import { recordingEntry } from '../formats/libraryFile';
import { checked } from '../formats/text';
import { TRANSLATION_SET_PREFIX } from '../ids';
import { reportTo } from './ImportContext';
import { importRecording } from './importRecording';
import { runImport, type ImportOptions } from './runImport';
import { md5 } from './SetDraft';

interface Naming {
  name: string;
  id?: string;
  style?: string;
}

const LONGEST_STEM = 48;

/** The same name always leads to the same set, and never to another reciter's. */
function idFor(name: string, held: Reciter[]): string {
  const isSame = (other: Reciter) => other.name.toLowerCase() === name.toLowerCase();
  const listed = listedCatalog().reciters;
  const own = held.find((other) => isSame(other) && !listed.some(({ id }) => id === other.id));
  if (own) return own.id;
  const words = name
    .normalize('NFKD')
    .replace(/[\p{M}'’]/gu, '')
    .toLowerCase()
    .match(/[a-z\d]+/g);
  const stem = words?.join('-').slice(0, LONGEST_STEM).replace(/-$/, '');
  const isFree = (id: string) =>
    !id.startsWith(TRANSLATION_SET_PREFIX) &&
    ![...held, ...listed].some((other) => other.id.toLowerCase() === id);
  const ids = stem ? [stem, ...[2, 3, 4].map((number) => `${stem}-${number}`)] : [];
  return ids.find(isFree) ?? `reciter-${md5(name).slice(0, 8)}`;
}

export const importPath = (path: string, naming: Naming, options: ImportOptions) =>
  runImport(options, process.cwd(), async (context) => {
    const { reciters } = await context.store.readHoldings();
    const { name } = checked(recordingEntry.pick({ name: true }), naming);
    const id = naming.id ?? idFor(name, reciters);
    const style = naming.style ?? reciters.find((held) => held.id === id)?.style ?? 'murattal';
    const entry = checked(recordingEntry, { id, name, style, audio: path });
    options.report.begin(entry.id);
    await importRecording(context, { ...entry, audio: path, loose: true }).catch(
      reportTo(options.report),
    );
  });
