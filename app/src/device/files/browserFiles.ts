// One area of the browser's storage: blobs in IndexedDB, keyed by [folder, name].
import { createStore, get, promisifyRequest, set } from 'idb-keyval';
import type { FileArea, Files } from './Files';
import { splitPath } from './splitPath';

export interface BrowserFiles extends Files {
  /** Like `write`, for content that the browser holds outside the page's memory. */
  writeBlob(path: string, content: Blob): Promise<void>;
}

// Safari plays a blob only if it has a type.
const TYPES: Record<string, string> = { mp3: 'audio/mpeg', wav: 'audio/wav' };

// An array sorts after every string.
const inFolder = (folder: string) => IDBKeyRange.bound([folder], [folder, []]);

export function createBrowserFiles(area: FileArea): BrowserFiles {
  const store = createStore(`quran-audio-${area}`, 'files');
  const find = (path: string) => get<Blob>(splitPath(path), store);
  const save = async (path: string, content: BlobPart) =>
    set(splitPath(path), new Blob([content], { type: TYPES[path.slice(-3)] }), store);

  return {
    write: (path, bytes) => save(path, bytes as Uint8Array<ArrayBuffer>),
    writeBlob: save,

    async open(path) {
      const blob = await find(path);
      if (!blob) return null;
      const url = URL.createObjectURL(blob);
      return { url, bytes: blob.size, release: () => URL.revokeObjectURL(url) };
    },

    async read(path, range) {
      const part = (await find(path))?.slice(range?.startByte, range?.endByte);
      return part ? new Uint8Array(await part.arrayBuffer()) : null;
    },

    async remove(path) {
      const key = splitPath(path);
      await store('readwrite', (files) => {
        files.delete(key);
        files.delete(inFolder(path));
        return promisifyRequest(files.transaction);
      });
    },

    list: (folder) =>
      store('readonly', async (files) => {
        const [keys, blobs] = await Promise.all([
          promisifyRequest(files.getAllKeys(inFolder(folder))),
          promisifyRequest<Blob[]>(files.getAll(inFolder(folder))),
        ]);
        return blobs.map(({ size }, at) => ({ name: (keys[at] as string[])[1]!, bytes: size }));
      }),
  };
}
