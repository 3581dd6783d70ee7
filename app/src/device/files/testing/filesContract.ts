// What every `Files` must do. It runs under Vitest and Jest, so it takes their functions.
import type { Files } from '../Files';

const bytes = (...values: number[]) => new Uint8Array(values);

export function filesContract({ test, expect, beforeEach }, files: Files, other: Files) {
  const read = async (path: string, range?: Parameters<Files['read']>[1]) => {
    const found = await files.read(path, range);
    return found && [...found];
  };
  const names = async (folder: string) => (await files.list(folder)).map(({ name }) => name).sort();

  beforeEach(async () => {
    for (const path of ['set', 'set-2', 'top.json']) await files.remove(path);
  });

  test('a missing file or folder is no error', async () => {
    expect(await files.open('set/a.mp3')).toBeNull();
    expect(await read('set/a.mp3')).toBeNull();
    expect(await read('set/a.mp3', { startByte: 0, endByte: 1 })).toBeNull();
    expect(await files.list('set')).toEqual([]);
    await files.remove('set/a.mp3');
  });

  test('reads back what was written last, in its own area only', async () => {
    await files.write('set/a.mp3', bytes(1, 2, 3));
    await files.write('set/a.mp3', bytes(9, 4, 5, 9).subarray(1, 3));
    expect(await read('set/a.mp3')).toEqual([4, 5]);
    expect(await other.read('set/a.mp3')).toBeNull();
  });

  test('reads a range, cut at the end of the file', async () => {
    await files.write('set/a.mp3', bytes(0, 1, 2, 3, 4));
    expect(await read('set/a.mp3', { startByte: 1, endByte: 3 })).toEqual([1, 2]);
    expect(await read('set/a.mp3', { startByte: 3, endByte: 99 })).toEqual([3, 4]);
    expect(await read('set/a.mp3', { startByte: 7, endByte: 9 })).toEqual([]);
  });

  test('opens each file at its own URL', async () => {
    await Promise.all([files.write('set/a.mp3', bytes(1)), files.write('set/b.mp3', bytes(2))]);
    const [a, b] = [await files.open('set/a.mp3'), await files.open('set/b.mp3')];
    expect(a!.url).toMatch(/^\w+:/);
    expect(a!.url).not.toBe(b!.url);
    a!.release();
    b!.release();
    expect(await read('set/a.mp3')).toEqual([1]);
  });

  test('lists the files directly in a folder, with their sizes', async () => {
    await files.write('set/a.mp3', bytes(1, 2, 3));
    await files.write('set-2/b.mp3', bytes(1));
    await files.write('top.json', bytes());
    expect(await files.list('set')).toEqual([{ name: 'a.mp3', bytes: 3 }]);
    expect(await files.list('')).toEqual([{ name: 'top.json', bytes: 0 }]);
  });

  test('removes one file or one folder, and nothing beside it', async () => {
    for (const path of ['set/a.mp3', 'set/b.mp3', 'set-2/a.mp3']) await files.write(path, bytes(1));
    await files.remove('set/a.mp3');
    expect(await names('set')).toEqual(['b.mp3']);
    await files.remove('set');
    expect(await names('set')).toEqual([]);
    expect(await names('set-2')).toEqual(['a.mp3']);
  });

  test('refuses a path that leaves the area', async () => {
    for (const path of ['../a', 'set/..', '/a', 'a/b/c', '..\\a', '']) {
      await expect(files.write(path, bytes(1))).rejects.toThrow('Not a usable file path');
      await expect(files.remove(path)).rejects.toThrow('Not a usable file path');
    }
  });
}
