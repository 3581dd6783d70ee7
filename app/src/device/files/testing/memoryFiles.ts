import type { Files } from '../Files';
import { splitPath } from '../splitPath';

export interface MemoryFiles extends Files {
  /** By path. */
  contents: Map<string, Uint8Array>;
  /** The URLs opened and not yet released, each with its path. */
  openUrls: Map<string, string>;
}

let urlCount = 0;

export function createMemoryFiles(): MemoryFiles {
  const contents = new Map<string, Uint8Array>();
  const openUrls = new Map<string, string>();
  const checked = (path: string) => (splitPath(path), path);
  const pathsIn = (folder: string) =>
    [...contents.keys()].filter((path) => splitPath(path)[0] === folder);

  return {
    contents,
    openUrls,
    async open(path) {
      if (!contents.has(checked(path))) return null;
      const url = `memory://${++urlCount}/${path}`;
      openUrls.set(url, path);
      return { url, bytes: contents.get(path)!.length, release: () => void openUrls.delete(url) };
    },
    read: async (path, range) =>
      contents.get(checked(path))?.slice(range?.startByte, range?.endByte) ?? null,
    write: async (path, bytes) => void contents.set(checked(path), new Uint8Array(bytes)),
    async remove(path) {
      for (const doomed of [checked(path), ...pathsIn(path)]) contents.delete(doomed);
    },
    list: async (folder) =>
      pathsIn(folder).map((path) => ({
        name: splitPath(path)[1],
        bytes: contents.get(path)!.length,
      })),
  };
}
