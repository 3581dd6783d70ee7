const UNSAFE_PART = /^\.{0,2}$|\\/;

/** A path's folder ('' for none) and name. Set ids come from the server, so none may climb out. */
export function splitPath(path: string): [folder: string, name: string] {
  const parts = path.split('/');
  if (parts.length > 2 || parts.some((part) => UNSAFE_PART.test(part))) {
    throw new Error(`Not a usable file path: "${path}"`);
  }
  const name = parts.pop()!;
  return [parts[0] ?? '', name];
}
