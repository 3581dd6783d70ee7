// One area of the phone's file system.
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileArea, Files, StoredFile } from './Files';
import { splitPath } from './splitPath';

export interface DiskFiles extends Files {
  /** A new file beside the area, on the same volume, which `list` never shows. */
  draft(): File;
  /** Renames a finished draft into place. */
  publish(draft: File, path: string): void;
}

const LIST_BATCH = 200;
const nextTask = () => new Promise((resolve) => setTimeout(resolve));

export function createDiskFiles(area: FileArea): DiskFiles {
  // plugins/withDownloadsOutOfBackup.js names the downloads folder too.
  const root = new Directory(area === 'downloads' ? Paths.document : Paths.cache, area);
  const drafts = new Directory(Paths.cache, `${area}-drafts`);
  let draftCount = 0;

  const partsOf = (path: string) => splitPath(path).filter(Boolean);
  const fileAt = (path: string) => new File(root, ...partsOf(path));
  const folderAt = (path: string) => (path ? new Directory(root, ...partsOf(path)) : root);

  function draft(): File {
    // Drafts from before this launch were cut short by a kill.
    if (draftCount === 0 && drafts.exists) drafts.delete();
    drafts.create({ idempotent: true });
    return new File(drafts, String(++draftCount));
  }

  function publish(finished: File, path: string): void {
    const target = fileAt(path);
    target.parentDirectory.create({ idempotent: true, intermediates: true });
    // Replacing deletes first; done in one step, no reader sees the gap. Moving also changes the
    // address of the object it is called on, hence the copy.
    new File(finished.uri).moveSync(target, { overwrite: true });
  }

  return {
    draft,
    publish,

    async open(path) {
      const file = fileAt(path);
      return file.exists ? { url: file.uri, bytes: file.size, release() {} } : null;
    },

    async read(path, range) {
      const file = fileAt(path);
      if (!file.exists) return null;
      if (!range) return file.bytes();
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = range.startByte;
        return handle.readBytes(range.endByte - range.startByte);
      } finally {
        handle.close();
      }
    },

    async write(path, bytes) {
      const file = draft();
      try {
        file.write(bytes);
        // On a full disk Android writes what fits and reports nothing.
        if (file.size !== bytes.length) throw new Error(`No space left to write ${path}`);
        publish(file, path);
      } finally {
        if (file.exists) file.delete();
      }
    },

    async remove(path) {
      const file = fileAt(path);
      const entry = file.exists ? file : folderAt(path);
      if (entry.exists) entry.delete();
    },

    async list(path) {
      const folder = folderAt(path);
      const files: StoredFile[] = [];
      // Each size is a blocking native call, so a whole reciter is listed between frames.
      for (const { isDirectory, uri } of folder.exists ? folder.listAsRecords() : []) {
        if (isDirectory) continue;
        const { name, size } = new File(uri);
        if (files.push({ name, bytes: size ?? 0 }) % LIST_BATCH === 0) await nextTask();
      }
      return files;
    },
  };
}
