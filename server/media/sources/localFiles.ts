import { readdir, readFile, realpath, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { OperatorError } from '../../OperatorError';
import { MAX_FOLDER_FILES, MAX_TEXT_BYTES, tooLarge } from '../limits';
import { unlessMissing } from '../MediaStore';
import type { ListedFile } from './FileSet';

export const notThere = (): never => {
  throw new OperatorError('it does not exist');
};

export async function readLocalFile(path: string, limit = MAX_TEXT_BYTES): Promise<Buffer> {
  const file = (await unlessMissing(stat(path))) ?? notThere();
  if (!file.isFile()) throw new OperatorError('it is not a file');
  if (file.size > limit) throw tooLarge(limit);
  return readFile(path);
}

export const localFile = (localPath: string, path: string, bytes: number): ListedFile => ({
  path,
  bytes,
  localPath,
  read: (limit) => readLocalFile(localPath, limit),
});

/** Links are followed, and a folder that they lead back to is listed once. */
export async function filesIn(root: string, withSubfolders: boolean): Promise<ListedFile[]> {
  const files: ListedFile[] = [];
  const listed = new Set<string>();
  async function list(folder: string): Promise<void> {
    const real = await realpath(join(root, folder));
    if (listed.has(real)) return;
    listed.add(real);
    const names = (await readdir(real)).filter((name) => !name.startsWith('.'));
    // A broken link is listed, and says what is wrong with it when it is read.
    const found = await Promise.all(names.map((name) => stat(join(real, name)).catch(() => {})));
    for (const [index, name] of names.entries()) {
      const [path, entry] = [folder ? `${folder}/${name}` : name, found[index]];
      if (!entry?.isDirectory()) {
        const isPlain = entry?.isFile();
        const file = localFile(join(real, name), path, entry?.size ?? 0);
        files.push(isPlain ? file : { ...file, localPath: undefined });
      } else if (withSubfolders) await list(path);
      if (files.length > MAX_FOLDER_FILES) {
        throw new OperatorError(`it is over the limit of ${MAX_FOLDER_FILES} files`);
      }
    }
  }
  await list('');
  return files;
}
