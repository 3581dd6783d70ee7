import { expect, test } from 'vitest';
import { createMemoryFiles } from '@/device/files/testing/memoryFiles';
import { FileCache } from './FileCache';

const tenBytes = new Uint8Array(10);
const namesIn = async (files) => (await files.list('audio')).map(({ name }) => name).sort();

test('the least recently used files go first, and open ones never', async () => {
  const files = createMemoryFiles();
  const cache = new FileCache(files, 30);
  await cache.write('held', tenBytes);
  await cache.open('held');
  for (const name of ['a', 'b']) await cache.write(name, tenBytes);
  (await cache.open('a')).release();
  await cache.write('c', tenBytes);
  expect(await namesIn(files)).toEqual(['a', 'c', 'held']);
});

test('files from an earlier launch are used, and count towards the limit', async () => {
  const files = createMemoryFiles();
  for (const name of ['b', 'a']) await files.write(`audio/${name}`, tenBytes);
  const cache = new FileCache(files, 20);
  (await cache.open('b')).release();
  await cache.write('c', tenBytes);
  expect(await namesIn(files)).toEqual(['b', 'c']);
});

test('a file that the system removed is not here', async () => {
  const files = createMemoryFiles();
  const cache = new FileCache(files);
  await cache.write('a', tenBytes);
  await files.remove('audio');
  expect([await cache.open('a'), await cache.read('a')]).toEqual([null, null]);
});
