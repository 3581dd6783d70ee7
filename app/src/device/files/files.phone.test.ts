// Runs on the in-memory native module that expo-file-system ships for Jest.
import { Directory, File, Paths } from 'expo-file-system';
import { cacheFiles, downloadedFiles } from '.';
import { createDiskFiles } from './diskFiles';
import { filesContract } from './testing/filesContract';

filesContract({ test, expect, beforeEach }, downloadedFiles, cacheFiles);

afterEach(() => jest.restoreAllMocks());

const drafts = () => new Directory(Paths.cache, 'downloads-drafts').list();

test('a ranged read never loads the whole file', async () => {
  await downloadedFiles.write('set/002.mp3', new Uint8Array(1000));
  const whole = [jest.spyOn(File.prototype, 'bytes'), jest.spyOn(File.prototype, 'bytesSync')];
  const part = await downloadedFiles.read('set/002.mp3', { startByte: 10, endByte: 20 });
  expect(part).toHaveLength(10);
  for (const spy of whole) expect(spy).not.toHaveBeenCalled();
});

test('a full disk keeps the previous file and leaves no draft', async () => {
  await downloadedFiles.write('set/001.json', new Uint8Array([7]));
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementation(function (bytes) {
    write.call(this, bytes.slice(0, 2));
  });
  await expect(downloadedFiles.write('set/001.json', new Uint8Array(9))).rejects.toThrow('space');
  expect([...(await downloadedFiles.read('set/001.json'))]).toEqual([7]);
  expect(drafts()).toEqual([]);
});

test('the next launch clears the drafts that a kill left', async () => {
  downloadedFiles.draft().write(new Uint8Array(5));
  await createDiskFiles('downloads').write('top.json', new Uint8Array(1));
  expect(drafts()).toEqual([]);
});

test('downloads lie where the system does not purge them', async () => {
  await downloadedFiles.write('set/a.mp3', new Uint8Array(1));
  const { url } = await downloadedFiles.open('set/a.mp3');
  expect(url).toBe(`${Paths.document.uri}downloads/set/a.mp3`);
});
