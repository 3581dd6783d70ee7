import { OperatorError } from '../../OperatorError';

/** Files asked for by lower-case name, such as "002255.mp3": a folder, a zip or a URL pattern. */
export interface FileSet {
  /** Absent for a URL pattern, which cannot be listed. */
  names?: string[];
  /** Resolves to undefined when there is no such file. */
  read(name: string, limit: number): Promise<Buffer | undefined>;
  close(): Promise<void>;
}

/** Finds listed files by their last name alone, so that no listed path is ever written to. */
export function listedFiles<Item>(
  items: [path: string, item: Item][],
  read: (item: Item, limit: number) => Promise<Buffer>,
  close = async () => {},
): FileSet {
  const byName = new Map<string, typeof items>();
  for (const item of items) {
    const name = item[0].toLowerCase().split(/[\\/]/).at(-1)!.replace(/\.gz$/, '');
    const alike = byName.get(name);
    if (alike) alike.push(item);
    else byName.set(name, [item]);
  }
  return {
    names: [...byName.keys()],
    async read(name, limit) {
      const [found, other] = byName.get(name) ?? [];
      if (found && other) throw new OperatorError(`it could be either ${found[0]} or ${other[0]}`);
      return found && read(found[1], limit);
    },
    close,
  };
}
