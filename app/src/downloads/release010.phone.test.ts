// Opens everything that release 0.1.0 stored for downloads and installed translations.
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import { formatRef, refOfNumber } from '@core/reference';
import { openDatabase } from '@/device/database';
import { openDatabaseFile } from '@/device/database/testing';
import { downloadedFiles } from '@/device/files';
import { readEditionText } from '@/quran/translations';

jest.mock('@/device/database', () => ({ openDatabase: jest.fn() }));

const FIXTURE = join(__dirname, '../../../fixtures/0.1.0/app/library');
const read = (path) => readFileSync(join(FIXTURE, path));
const saved = JSON.parse(read('async-storage.json').toString());
const names = readdirSync(join(FIXTURE, 'downloads/tones'));
const scratch = mkdtempSync(join(tmpdir(), 'release-'));
let state;

beforeAll(async () => {
  await AsyncStorage.multiSet(Object.entries(saved));
  for (const name of names) {
    const file = new File(Paths.document, 'downloads', 'tones', name);
    file.create({ intermediates: true });
    file.write(new Uint8Array(read(`downloads/tones/${name}`)));
  }
  writeFileSync(join(scratch, 'translations.db'), gunzipSync(read('translations.db.gz')));
  jest
    .mocked(openDatabase)
    .mockImplementation((name, migrations) => openDatabaseFile(join(scratch, name), migrations));
  const store = await require('@/store').createStore({
    storage: require('@/device/storage').keyValues,
  });
  state = store.getState();
});
afterAll(() => rmSync(scratch, { recursive: true }));

test('every pack comes back, with every file that it counts', async () => {
  const { packs } = state.downloads;
  for (const pack of Object.values(JSON.parse(JSON.parse(saved['persist:downloads']).packs))) {
    const { indexRevision, failedFiles, ...kept } = pack;
    expect(packs[pack.id]).toMatchObject(kept);
  }
  expect(packs['reciter:tones']).toMatchObject({ state: 'paused', surahsDone: [1], filesDone: 10 });
  const files = await downloadedFiles.list('tones');
  expect(files.map(({ name }) => name).sort()).toEqual(names);
  expect(files.reduce((sum, { bytes }) => sum + bytes, 0)).toBe(packs['reciter:tones'].bytesDone);
});

test('the installed translation is still shown, with all its ayahs', async () => {
  const { installed, shownIds } = state.translations;
  const audioEditionId = require('@/store/playback/selectors').selectAudioEditionId(state);
  expect([shownIds, audioEditionId]).toEqual([['en.sahih', 'ur.sample'], 'en.sahih']);
  expect(installed[1]).toMatchObject({ id: 'ur.sample', language: 'ur', direction: 'rtl' });
  expect(await readEditionText(installed[1])).toEqual(
    Array.from({ length: 6236 }, (_, at) => `نمونہ ${formatRef(refOfNumber(at + 1))}.`),
  );
});
