// What every way of importing shares: the lock, the sources and the ears.
import { SURAHS } from '@core/surahs';
import { MediaStore } from '../MediaStore';
import type { Patience } from '../sources/download';
import { Sources } from '../sources/Sources';
import { Ears } from './Ears';
import type { ImportContext, Reporter } from './ImportContext';
import { withImportLock } from './importLock';
import { readWordMap } from './wordMarks';

export interface ImportOptions {
  dataDir: string;
  surahs?: number[];
  replace?: boolean;
  patience?: Patience;
  report: Reporter & { begin(subject: string): void };
}

/** Relative paths start at `folder`. */
export async function runImport(
  options: ImportOptions,
  folder: string,
  work: (context: ImportContext) => Promise<void>,
): Promise<void> {
  const { report, replace = false, surahs = SURAHS.map(({ number }) => number) } = options;
  const store = new MediaStore(options.dataDir);
  const sources = new Sources(folder, store.scratchPath, options.patience);
  const [ears, wordMap] = [new Ears(store), await readWordMap()];
  await withImportLock(store, report, () =>
    work({ store, sources, report, surahs, replace, wordMap, ears }).finally(ears.close),
  );
}
