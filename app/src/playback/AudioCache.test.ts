import { expect, test, vi } from 'vitest';
import { createMemoryFiles } from '@/device/files/testing/memoryFiles';
import { AudioCache } from './AudioCache';

const tenBytes = async () => new Uint8Array(10);
const namesIn = async (files) => (await files.list('audio')).map(({ name }) => name).sort();

test('the least recently used files go first, and open ones never', async () => {
  const files = createMemoryFiles();
  const cache = new AudioCache(files, 30);
  await cache.open('held', tenBytes);
  for (const name of ['a', 'b', 'a', 'c']) (await cache.open(name, tenBytes)).release();
  expect(await namesIn(files)).toEqual(['a', 'c', 'held']);
});

test('files from an earlier launch are used, and count towards the limit', async () => {
  const files = createMemoryFiles();
  for (const name of ['a', 'b']) await files.write(`audio/${name}`, new Uint8Array(10));
  const cache = new AudioCache(files, 20);
  (await cache.open('b', () => Promise.reject(new Error('Fetched again')))).release();
  await cache.open('c', tenBytes);
  expect(await namesIn(files)).toEqual(['b', 'c']);
});

test('a file is fetched once however many ask, and again if the system removed it', async () => {
  const files = createMemoryFiles();
  const cache = new AudioCache(files);
  const fetch = vi.fn(tenBytes);
  await Promise.all([cache.open('a', fetch), cache.open('a', fetch)]);
  expect(fetch).toHaveBeenCalledTimes(1);
  await files.remove('audio');
  await cache.open('a', fetch);
  expect(fetch).toHaveBeenCalledTimes(2);
});
