// The app's own files: the file system on phones, IndexedDB on the web.

/** `downloads` stays until the listener deletes it; the system may empty the others. */
export type FileArea = 'cache' | 'downloads' | 'outgoing';

export interface StoredFile {
  name: string;
  bytes: number;
}

/** A URL that the player can open. Release it when the player is done with it. */
export interface OpenFile {
  url: string;
  release(): void;
}

/** Paths are `folder/name` or `name`. A downloaded set lies at `{set id}/{file name}`. */
export interface Files {
  /** Null when there is no such file. */
  open(path: string): Promise<(OpenFile & { bytes: number }) | null>;
  /** Null when there is no such file. `endByte` is exclusive. */
  read(path: string, range?: { startByte: number; endByte: number }): Promise<Uint8Array | null>;
  /** All or nothing: a kill or a full disk leaves no partial file at `path`. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Removes a file, or a folder with its files. A missing one is no error. */
  remove(path: string): Promise<void>;
  /** The files directly in a folder; '' is the area itself. */
  list(folder: string): Promise<StoredFile[]>;
}
