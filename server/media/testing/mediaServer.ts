// The media routes and the importer on one temporary data folder, in this process.
import { createHash } from 'node:crypto';
import { join } from 'node:path';
import fastify from 'fastify';
import { expect, onTestFinished } from 'vitest';
import type { AudioSet, Catalog, Manifest } from '@core/media';
import { parseLibrary } from '../formats/libraryFile';
import { importLibrary, type ImportOptions } from '../importer/importLibrary';
import { mediaRoutes } from '../routes';
import { scratchFolder } from './scratch';

export async function mediaServer(folder = scratchFolder()) {
  const dataDir = join(folder, 'data');
  const app = fastify().register(mediaRoutes, { dataDir });
  onTestFinished(() => app.close());
  const json = async <T>(url: string) => (await app.inject(url)).json<T>();
  const catalog = () => json<Catalog>('/catalog');

  return {
    folder,
    dataDir,
    json,
    catalog,
    reciter: async (id: string) => (await catalog()).reciters.find((set) => set.id === id),
    edition: async (id: string) => (await catalog()).editions.find((text) => text.id === id),

    /** Relative paths start at `folder`, unless `from` says otherwise. */
    async importing(library: unknown, options: Partial<ImportOptions> = {}, from = folder) {
      const said: string[] = [];
      const refused: string[] = [];
      const report = {
        begin() {},
        progress() {},
        say: (line: string) => void said.push(line),
        refuse: (cause: string) => void refused.push(cause),
      };
      const patience = { firstRetryMs: 1, stallMs: 30_000 };
      await importLibrary(parseLibrary(library, from), { dataDir, report, patience, ...options });
      return { said, refused };
    },

    /** Checks every file of a set against its manifest, and returns their names. */
    async expectWhole({ baseUrl, revision, totalBytes }: AudioSet) {
      const manifest = await json<Manifest>(`${baseUrl}/manifest.json`);
      expect(manifest.revision).toBe(revision);
      expect(manifest.files.reduce((total, { bytes }) => total + bytes, 0)).toBe(totalBytes);
      for (const file of manifest.files) {
        const { rawPayload } = await app.inject(`${baseUrl}/${file.name}`);
        const md5 = createHash('md5').update(rawPayload).digest('hex');
        expect({ name: file.name, bytes: rawPayload.length, md5 }).toEqual(file);
      }
      return manifest.files.map(({ name }) => name);
    },
  };
}
