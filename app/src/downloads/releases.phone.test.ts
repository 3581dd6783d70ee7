// Opens everything that each release stored for downloads and installed translations.
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { formatRef, refOfNumber } from '@core/reference';
import { openDatabaseFile } from '@/device/database/testing';
import { fixturePath, RELEASES } from '../../../tools/testing/releases';
import { md5Hex } from './testing/publishedSet';

jest.mock('@/device/database', () => ({ openDatabase: jest.fn() }));

describe.each(RELEASES)('release %s', (release) => {
  const folder = fixturePath(release, 'app/library');
  const read = (path) => readFileSync(join(folder, path));
  const saved = JSON.parse(read('async-storage.json').toString());
  const names = readdirSync(join(folder, 'downloads/tones'));
  const scratch = mkdtempSync(join(tmpdir(), 'release-'));
  let state;

  beforeAll(async () => {
    // Each release starts the app afresh.
    jest.resetModules();
    const { File, Paths } = require('expo-file-system');
    const storage = require('@/device/storage').keyValues;
    for (const [key, text] of Object.entries(saved)) await storage.setItem(key, text);
    for (const name of names) {
      const file = new File(Paths.document, 'downloads', 'tones', name);
      file.create({ intermediates: true, overwrite: true });
      file.write(new Uint8Array(read(`downloads/tones/${name}`)));
    }
    writeFileSync(join(scratch, 'translations.db'), gunzipSync(read('translations.db.gz')));
    require('@/device/database').openDatabase.mockImplementation((name, migrations) =>
      openDatabaseFile(join(scratch, name), migrations),
    );
    state = (await require('@/store').createStore({ storage })).getState();
  });
  afterAll(() => rmSync(scratch, { recursive: true }));

  test('every pack comes back, with every file that it counts', async () => {
    const { packs } = state.downloads;
    for (const pack of Object.values(JSON.parse(JSON.parse(saved['persist:downloads']).packs))) {
      const { indexRevision, failedFiles, ...kept } = pack;
      expect(packs[pack.id]).toMatchObject(kept);
    }
    expect(packs['reciter:tones']).toMatchObject({
      state: 'paused',
      surahsDone: [1],
      filesDone: 10,
    });
    const files = await require('@/device/files').downloadedFiles.list('tones');
    expect(files.map(({ name }) => name).sort()).toEqual(names);
    expect(files.reduce((sum, { bytes }) => sum + bytes, 0)).toBe(packs['reciter:tones'].bytesDone);
  });

  test('its reciter can be played with no catalogue, and its ayahs are read from the device', async () => {
    const reciter = require('@/store/catalog').selectReciter(state);
    expect(reciter).toMatchObject({ id: 'tones', name: 'Tones (tones)', style: 'tones' });
    const devices = { files: require('@/device/files').downloadedFiles, md5Of: md5Hex };
    const stored = await require('./storedSet').readStoredSet(devices, 'tones');
    expect(stored.holdings().coverage).toEqual([
      [1, 7],
      [6222, 6222],
      [6224, 6225],
    ]);
  });

  test('the installed translation is still shown, with all its ayahs', async () => {
    const { installed, shownIds } = state.translations;
    const audioEditionId = require('@/store/playback/selectors').selectAudioEditionId(state);
    expect([shownIds, audioEditionId]).toEqual([['en.sahih', 'ur.sample'], 'en.sahih']);
    expect(installed[1]).toMatchObject({ id: 'ur.sample', language: 'ur', direction: 'rtl' });
    expect(await require('@/quran/translations').readEditionText(installed[1])).toEqual(
      Array.from({ length: 6236 }, (_, at) => `نمونہ ${formatRef(refOfNumber(at + 1))}.`),
    );
  });
});
