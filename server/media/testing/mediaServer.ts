// The media routes and the importer on one temporary data folder, in this process.
import { createHash } from 'node:crypto';
import { join, resolve } from 'node:path';
import fastify from 'fastify';
import { expect, onTestFinished } from 'vitest';
import { mediaFileUrl, type AudioSet, type Catalog, type Manifest } from '@core/media';
import { parseLibrary } from '../formats/libraryFile';
import { importLibrary } from '../importer/importLibrary';
import { importPath } from '../importer/importPath';
import { removeMedia } from '../importer/remove';
import type { ImportOptions } from '../importer/runImport';
import { mediaRoutes } from '../routes';
import { scratchFolder } from './scratch';

type Options = Partial<ImportOptions>;

export async function mediaServer(folder = scratchFolder()) {
  const dataDir = join(folder, 'data');
  const app = fastify().register(mediaRoutes, { dataDir });
  onTestFinished(() => app.close());
  const json = async <T>(url: string) => (await app.inject(url)).json<T>();
  const catalog = () => json<Catalog>('/catalog');

  async function reported(work: (options: ImportOptions) => Promise<void>) {
    const said: string[] = [];
    const refused: string[] = [];
    const report = {
      begin() {},
      progress() {},
      say: (line: string) => void said.push(line),
      refuse: (cause: string) => void refused.push(cause),
    };
    await work({ dataDir, report, patience: { firstRetryMs: 1, stallMs: 30_000 } });
    return { said, refused };
  }

  return {
    folder,
    dataDir,
    json,
    catalog,
    reciter: async (id: string) => (await catalog()).reciters.find((set) => set.id === id),
    edition: async (id: string) => (await catalog()).editions.find((text) => text.id === id),

    /** Relative paths start at `folder`, unless `from` says otherwise. */
    importing: (library: unknown, options: Options = {}, from = folder) =>
      reported((usual) => importLibrary(parseLibrary(library, from), { ...usual, ...options })),
    importingPath: (path: string, name: string, options: Options = {}) =>
      reported((usual) => importPath(resolve(folder, path), { name }, { ...usual, ...options })),
    removing: (id: string, surahs?: number[]) =>
      reported((usual) => removeMedia(id, { ...usual, surahs })),

    /** Checks every file of a set against its manifest, and returns their names. */
    async expectWhole({ baseUrl, revision, totalBytes }: AudioSet) {
      const manifest = await json<Manifest>(`${baseUrl}/manifest.json`);
      expect(manifest.revision).toBe(revision);
      expect(manifest.files.reduce((total, { bytes }) => total + bytes, 0)).toBe(totalBytes);
      for (const file of manifest.files) {
        const { rawPayload } = await app.inject(mediaFileUrl(baseUrl, file));
        const md5 = createHash('md5').update(rawPayload).digest('hex');
        expect(file).toMatchObject({ bytes: rawPayload.length, md5 });
      }
      return manifest.files.map(({ name }) => name);
    },
  };
}
