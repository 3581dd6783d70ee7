// The study data through the phones' own adapters: SQLite, the share sheet and the document picker.
// Only the native modules are stand-ins.
import { randomUUID } from 'node:crypto';
import { copyFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { parseRef } from '@core/reference';
import { openDatabase } from '@/device/database';
import { nativeSqlite } from '@/device/database/testing/nativeSqlite';
import { documents } from '@/device/documents';
import { fixturePath, RELEASES } from '../../../tools/testing/releases';
import { MIGRATIONS } from './migrations';
import { createStudy } from './Study';

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const { nativeSqlite } = require('@/device/database/testing/nativeSqlite');
  const requireNativeModule = (name) =>
    name === 'ExpoSQLite' ? nativeSqlite : expo.requireNativeModule(name);
  return { ...expo, requireNativeModule };
});
jest.mock('expo/devtools', () => ({
  getDevToolsPluginClientAsync: async () => ({ addMessageListener() {} }),
}));
jest.mock('expo-sharing/build/SharingNativeModule', () => ({
  shareAsync: (url) => mockShare(url),
}));
jest.mock('expo-document-picker/build/ExpoDocumentPicker', () => ({
  getDocumentAsync: (options) => mockPick(options),
}));

const folder = nativeSqlite.defaultDatabaseDirectory;
const MAX_BYTES = 1e6;
let shared;
let offered;

/** Takes only a readable local file, and answers before the receiving app has read it. */
async function mockShare(url) {
  if (!url.startsWith('file:') || !new File(url).exists) throw new Error('Not a local file');
  shared = new File(url);
}

/** Greys out a file of another type, and answers a copy. Android may know neither type nor size. */
async function mockPick({ type, copyToCacheDirectory }) {
  if (!offered || !type.includes('*/*')) return { canceled: true, assets: null };
  const copy = new File(Paths.cache, 'picked');
  if (copyToCacheDirectory) copy.write(offered);
  const size = Platform.OS === 'android' ? null : offered.length;
  return {
    canceled: false,
    assets: [{ uri: copy.uri, size, mimeType: 'application/octet-stream' }],
  };
}

async function openStudyAt(name) {
  const database = await openDatabase(name, MIGRATIONS);
  return { ...createStudy({ database, newId: randomUUID, now: Date.now }), database };
}

afterAll(() => rmSync(folder, { recursive: true }));
afterEach(() => jest.restoreAllMocks());

test.each(RELEASES)(
  'the database of %s is opened, shared, picked and imported whole',
  async (release) => {
    copyFileSync(fixturePath(release, 'app/study.db'), join(folder, `${release}.db`));
    const [old, fresh] = [
      await openStudyAt(`${release}.db`),
      await openStudyAt(`from-${release}.db`),
    ];
    const { text } = await old.archive.write({});
    await documents.handOver('yesterday.json', '{}');
    const earlier = shared;
    await documents.handOver('today.json', text);
    expect([earlier.exists, shared.name]).toEqual([false, 'today.json']);
    expect(shared.uri.startsWith(Paths.cache.uri)).toBe(true);

    offered = Uint8Array.from([0xef, 0xbb, 0xbf, ...(await shared.bytes())]);
    const added = await fresh.archive.merge(fresh.archive.read(await documents.pick(MAX_BYTES)));
    expect(added).toMatchObject({ bookmarks: 4, notes: 2, plans: 1 });
    expect((await fresh.archive.write({})).text).toBe(text);
    expect(await fresh.plans.list()).toEqual(await old.plans.list());
    expect(text).toContain('يسٓ 🌙');
  },
);

test('a plan is paced, rated and deleted with its ayahs, however numbers are bound', async () => {
  const { plans, items } = await openStudyAt('plans.db');
  const id = await plans.create({
    name: 'Juz 30',
    surah: 78,
    from: '1',
    to: '114:6',
    hideMode: 'blank',
    repeats: 1,
  });
  await items.rate(id, parseRef('78:1'), 'recalled');
  const plan = await plans.get(id);
  expect(plan).toMatchObject({ total: 564, recalled: 1, due: 4, range: { to: parseRef('114:6') } });
  const today = await items.forSession(plan, 'due', parseRef('1:1'));
  expect(today.map(({ ayah }) => ayah)).toEqual([2, 3, 4, 5]);
  await plans.remove(id);
  expect(await items.list(id, 1)).toEqual([]);
});

test('a full disk is reported as such, and the database carries on', async () => {
  const { notes, database } = await openStudyAt('full.db');
  await notes.save(parseRef('1:1'), 'kept');
  await database.all('PRAGMA max_page_count = 1');
  await expect(notes.save(parseRef('1:1'), '🌙'.repeat(5000))).rejects.toMatchObject({
    message: expect.stringContaining('full'),
  });
  await notes.save(parseRef('1:1'), 'short');
  expect((await notes.list(9)).map(({ body }) => body)).toEqual(['short', 'kept']);
});

test('a file that the disk cut short is not shared', async () => {
  shared = undefined;
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementation(function (bytes) {
    write.call(this, bytes.slice(0, 2));
  });
  await expect(documents.handOver('data.json', '{"a":1}')).rejects.toThrow('space');
  expect(shared).toBeUndefined();
});

test('picking nothing is no error, and too large a file is dropped unread', async () => {
  offered = undefined;
  expect(await documents.pick(MAX_BYTES)).toBeNull();
  offered = new Uint8Array(MAX_BYTES + 1);
  const read = jest.spyOn(File.prototype, 'bytes');
  await expect(documents.pick(MAX_BYTES)).rejects.toThrow('dataFile.tooLarge');
  expect(read).not.toHaveBeenCalled();
  expect(new File(Paths.cache, 'picked').exists).toBe(false);
});
