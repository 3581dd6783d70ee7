import { OperatorError } from '../../OperatorError';

export interface ListedFile {
  /** Inside its folder or zip. It is only ever shown, and never written to. */
  path: string;
  bytes: number;
  /** Where it lies on this disk, unless it is in a zip. */
  localPath?: string;
  read(limit: number): Promise<Buffer>;
}

/** A folder, a zip or a URL pattern. */
export interface FileSet {
  /** Absent for a URL pattern, which cannot be listed. */
  files?: ListedFile[];
  /** By lower-case name, such as "002255.mp3". Resolves to undefined when there is no such file. */
  read(name: string, limit: number): Promise<Buffer | undefined>;
  close(): Promise<void>;
}

export const lastNameOf = (path: string) => path.toLowerCase().split(/[\\/]/).at(-1)!;

export function listedFiles(files: ListedFile[], close = async () => {}): FileSet {
  const byName = new Map<string, ListedFile[]>();
  for (const file of files) {
    const name = lastNameOf(file.path).replace(/\.gz$/, '');
    const alike = byName.get(name);
    if (alike) alike.push(file);
    else byName.set(name, [file]);
  }
  return {
    files,
    async read(name, limit) {
      const [found, other] = byName.get(name) ?? [];
      if (found && other) {
        throw new OperatorError(`it could be either ${found.path} or ${other.path}`);
      }
      return found?.read(limit);
    },
    close,
  };
}
