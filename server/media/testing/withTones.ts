import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { SurahIndex } from '@core/media';
import { writeToneLibrary, type ToneSet } from '../../../tools/testing/tones';
import type { ImportOptions } from '../importer/runImport';
import { mediaServer } from './mediaServer';

/** A server beside a set of tones in the folder "a", not yet imported. */
export async function withTones(set: Partial<ToneSet> = {}) {
  const server = await mediaServer();
  const write = (changes?: Partial<ToneSet>) =>
    writeToneLibrary(server.folder, { sets: [{ id: 'a', ...set, ...changes }] });
  const [entry] = (JSON.parse(readFileSync(await write(), 'utf8')) as { recordings: object[] })
    .recordings;
  return {
    ...server,
    entry,
    write,
    file: (name: string) => join(server.folder, 'a', name),
    run: (changes?: object, options?: Partial<ImportOptions>) =>
      server.importing({ recordings: [{ ...entry, ...changes }] }, options),
    coverage: async () => (await server.reciter('a'))?.coverage.map((run) => run.join('-')).join(),
    index: (name: string) => server.json<SurahIndex>(`/media/audio/a/${name}.json`),
  };
}
