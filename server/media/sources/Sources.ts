// Opens the places that a library file names.
import { rm, stat, writeFile } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { ayahNumber } from '@core/reference';
import { about, OperatorError } from '../../OperatorError';
import { MAX_TEXT_BYTES, MAX_ZIP_DOWNLOAD_BYTES } from '../limits';
import { unlessMissing } from '../MediaStore';
import { download, isUrl, USUAL_PATIENCE } from './download';
import { listedFiles, type FileSet } from './FileSet';
import { filesIn, localFile, notThere, readLocalFile } from './localFiles';
import { openZip } from './zip';

const ZIP_MEMBER = /^(.+\.zip)#(.+)$/i;

const isPattern = (location: string) => isUrl(location) && /\{\w+\}/.test(location);

export const isPerAyahPattern = (pattern: string) => /\{(AAA|N)\}/.test(pattern);

function fillPattern(pattern: string, name: string): string {
  const [SSS, AAA] = [name.slice(0, 3), name.slice(3, 6)];
  const ref = { surah: Number(SSS), ayah: Number(AAA) };
  const values = { SSS, AAA, S: ref.surah, N: ayahNumber(ref) };
  return pattern.replace(/\{(\w+)\}/g, (_, key: keyof typeof values) => String(values[key]));
}

function checkPattern(pattern: string): void {
  const unknown = /\{(?!(SSS|AAA|S|N)\})\w+\}/.exec(pattern)?.[0];
  if (unknown) throw new OperatorError(`${unknown} is not one of {SSS}, {AAA}, {S} and {N}`);
  if (!/\{(SSS|S|N)\}/.test(pattern)) throw new OperatorError('it needs {SSS}, {S} or {N}');
}

export class Sources {
  /** Zips whose members are named one by one, which several entries may share. */
  private readonly sharedZips = new Map<string, Promise<string>>();

  constructor(
    private readonly libraryFolder: string,
    private readonly scratchPath: () => string,
    private readonly patience = USUAL_PATIENCE,
  ) {}

  /**
   * A folder, a zip, the address of a zip, or a URL pattern. `loose` also takes a folder's
   * subfolders, or one file by itself.
   */
  openFiles(location: string, loose = false): Promise<FileSet> {
    return about(location, async () => {
      if (isPattern(location)) {
        checkPattern(location);
        const read = (name: string, limit: number) =>
          download(fillPattern(location, name), limit, this.patience, buffer);
        return { read, close: async () => {} };
      }
      if (isUrl(location)) {
        const saved = await this.downloadZip(location);
        const zip = await openZip(saved);
        return { ...zip, close: () => zip.close().then(() => rm(saved)) };
      }
      const path = resolve(this.libraryFolder, location);
      const found = (await unlessMissing(stat(path))) ?? notThere();
      if (found.isDirectory()) return listedFiles(await filesIn(path, loose));
      if (!loose || /\.zip$/i.test(path)) return openZip(path);
      return listedFiles([localFile(path, basename(path), found.size)]);
    });
  }

  /** One text or JSON source: a path, an address, or `ZIP#NAME`. */
  async readOne<T>(location: string, parse: (content: Buffer) => T): Promise<T> {
    const [, zipLocation, member = ''] = ZIP_MEMBER.exec(location) ?? [];
    const read = async () => {
      if (zipLocation) {
        const zip = await openZip(await this.sharedZip(zipLocation));
        return zip.read(member.toLowerCase(), MAX_TEXT_BYTES).finally(zip.close);
      }
      if (isUrl(location)) return download(location, MAX_TEXT_BYTES, this.patience, buffer);
      return readLocalFile(resolve(this.libraryFolder, location));
    };
    return about(location, async () => parse((await read()) ?? notThere()));
  }

  private async sharedZip(location: string): Promise<string> {
    if (!isUrl(location)) return resolve(this.libraryFolder, location);
    const saved = this.sharedZips.get(location) ?? this.downloadZip(location);
    this.sharedZips.set(location, saved);
    return saved;
  }

  private async downloadZip(url: string): Promise<string> {
    const path = this.scratchPath();
    const save = (chunks: AsyncIterable<Uint8Array>) => writeFile(path, chunks).then(() => path);
    return (await download(url, MAX_ZIP_DOWNLOAD_BYTES, this.patience, save)) ?? notThere();
  }
}
