import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { join } from 'node:path';
import { zipSync } from 'fflate';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { toneMp3 } from '../../../tools/testing/tones';
import { MediaStore } from '../MediaStore';
import { readMp3 } from '../mp3/readMp3';
import { startArchive } from '../testing/archive';
import { withTones } from '../testing/withTones';

describe('a folder of ayah files', () => {
  test('is published with its lengths, silences and words, and strays are ignored', async () => {
    const t = await withTones({ words: true, silenceMs: 480 });
    for (const stray of ['001000.mp3', '03404.mp3', '001008.mp3'])
      fs.writeFileSync(t.file(stray), 'x');
    fs.renameSync(t.file('001002.mp3'), t.file('001002.MP3'));
    const { refused, said } = await t.run({ terms: 'Free.', name: ' Our\timam\0\n' });
    expect(refused).toEqual([]);
    expect(said).toEqual(expect.arrayContaining(['Terms: Free.', 'Lacks 2:1–111:5.']));
    const set = await t.reciter('a');
    expect(set).toMatchObject({
      name: 'Our imam',
      available: true,
      layout: 'per-ayah',
      bitrateKbps: 32,
    });
    expect(await t.coverage()).toBe('1-7,6222-6236');
    expect(await t.expectWhole(set)).toHaveLength(22 + 4);
    const [first] = (await t.index('001')).ayahs;
    expect(first).toMatchObject({ ayah: 1, startMs: 0, endMs: 1200, startByte: 0, endByte: 4800 });
    expect(first.speechStartMs).toBeCloseTo(500, -2);
    expect(first.words.join(' ')).toBe('480,1,1 660,2,2 840,3,3 1020,4,4');
  });

  test('a second import adds to the set, and a third changes nothing', async () => {
    const t = await withTones();
    await t.run({}, { surahs: [114] });
    const partial = await t.reciter('a');
    await t.run({}, { surahs: [1] });
    const fuller = await t.reciter('a');
    expect(await t.coverage()).toBe('1-7,6231-6236');
    expect(fuller.revision).not.toBe(partial.revision);
    await t.run({}, { surahs: [1, 114] });
    expect(await t.reciter('a')).toEqual(fuller);
  });

  test('bad files are refused by name, and the rest are served', async () => {
    const t = await withTones({ ayahs: '1' });
    fs.truncateSync(t.file('001002.mp3'), 1000);
    fs.writeFileSync(t.file('001003.mp3'), '<html></html>');
    fs.truncateSync(t.file('001004.mp3'), 33 * 2 ** 20);
    expect((await t.run({ words: 'none.json' })).refused.sort()).toEqual([
      '001002.mp3: it is cut short',
      '001003.mp3: it is not MP3 audio',
      '001004.mp3: it is over the limit of 32 MB',
      'none.json: it does not exist',
    ]);
    expect(await t.coverage()).toBe('1-1,5-7');
  });

  test('a published file never changes, but a lost one is restored', async () => {
    const t = await withTones({ ayahs: '1' });
    await t.run();
    const before = await t.reciter('a');
    fs.writeFileSync(t.file('001001.mp3'), await toneMp3(300, 600));
    fs.rmSync(join(t.dataDir, 'media/audio/a/001002.mp3'));
    expect((await t.run()).refused).toEqual([expect.stringMatching(/^001001.mp3: it differs/)]);
    expect(await t.reciter('a')).toEqual(before);
    await t.expectWhole(before);
  });

  test('a full disk stops the import, and leaves what was published whole', async () => {
    const t = await withTones();
    await t.run({}, { surahs: [1] });
    const before = await t.reciter('a');
    const { write } = MediaStore.prototype;
    const full = Object.assign(new Error('full'), { code: 'ENOSPC', syscall: 'write' });
    const cutOff = (function* () {
      yield 'half';
      throw full;
    })();
    const spy = vi.spyOn(MediaStore.prototype, 'write').mockImplementation(function (files) {
      return write.call(
        this,
        files.map(([path, data]) => [path, /holdings/.test(path) ? cutOff : data]),
      );
    });
    await expect(t.run()).rejects.toThrow(/disk .* is full/);
    spy.mockRestore();
    expect(await t.reciter('a')).toEqual(before);
    await t.expectWhole(before);
    await t.run();
    expect(await t.coverage()).toBe('1-7,6222-6236');
  });

  test('two imports at once take turns, and both count', async () => {
    const t = await withTones();
    await Promise.all([t.run({}, { surahs: [1] }), t.run({}, { surahs: [114] })]);
    expect(await t.coverage()).toBe('1-7,6231-6236');
  });

  test.each([
    [{ id: '../up' }, 'id: use letters'],
    [{ id: 'translation-en.sahih' }, 'kept for translation audio'],
    [{ id: 'A' }, 'only in case'],
    [{ id: 'b', name: undefined }, 'name: it is missing'],
    [{ id: 'b', audio: 'nowhere' }, 'nowhere: it does not exist'],
    [{ id: 'b', audio: '.' }, 'holds no files named'],
    [{ id: 'b', audio: 'library.json' }, 'the zip cannot be read'],
    [{ id: 'b', audio: 'http://127.0.0.1/{surah}.mp3' }, '{surah} is not one of'],
  ])('a bad entry stops no other: %j', async (bad, cause) => {
    const t = await withTones({ ayahs: '1' });
    const recordings = [t.entry, { ...t.entry, ...bad }, { ...t.entry, id: 'last' }];
    expect((await t.importing({ recordings })).refused).toEqual([expect.stringContaining(cause)]);
    expect(fs.readdirSync(join(t.dataDir, 'media/audio'))).toEqual(['a', 'last']);
  });
});

describe('a zip', () => {
  test.each([0, 9])('with a damaged entry gives the others (level %i)', async (level) => {
    const t = await withTones({ ayahs: '1' });
    const tone = await toneMp3(440, 1200);
    const zip = zipSync({ '001001.mp3': tone, '001002.mp3': tone }, { level }).fill(255, 40, 80);
    fs.writeFileSync(t.file('set.zip'), zip);
    const { refused } = await t.run({ audio: 'a/set.zip' });
    expect(refused).toEqual([expect.stringMatching(/^001001.mp3: .*zip/)]);
    expect(await t.coverage()).toBe('2-2');
  });

  test('gives its files by name, wherever its entries claim to go', async () => {
    const t = await withTones({ ayahs: '1', words: true });
    const tone = await toneMp3(440, 1200);
    const zip = zipSync({
      'set/001001.mp3': tone,
      '../../../001002.mp3': tone,
      '__MACOSX/set/._001001.mp3': Buffer.from('x'),
      'x/001003.mp3': tone,
      'y/001003.mp3': tone,
      '001004.mp3': [Buffer.alloc(33 * 2 ** 20), { level: 1 }],
      'Words.json': fs.readFileSync(t.file('words.json')),
    });
    fs.writeFileSync(t.file('set.zip'), zip);
    const archive = await startArchive(t.folder);
    const audio = `${archive.url}/a/set.zip`;
    const { refused } = await t.run({ audio, words: `${audio}#Words.json` });
    expect(refused.sort()).toEqual([
      '001003.mp3: it could be either x/001003.mp3 or y/001003.mp3',
      '001004.mp3: it is over the limit of 32 MB',
    ]);
    expect((await t.index('001')).ayahs.map(({ words }) => words.length)).toEqual([4, 4]);
    const written = fs
      .readdirSync(t.folder, { recursive: true })
      .filter((path) => /2\.mp3/.test(path));
    expect(written.sort()).toEqual(['a/001002.mp3', 'data/media/audio/a/001002.mp3']);

    archive.requests.length = 0;
    const sharing = ['b', 'c'].map((id) => ({ ...t.entry, id, words: `${audio}#Words.json` }));
    expect((await t.importing({ recordings: sharing })).refused).toEqual([]);
    expect(archive.requests).toHaveLength(1);

    await t.run({ id: 'local', audio: 'a/set.zip' });
    expect((await t.reciter('local')).coverage).toEqual([[1, 2]]);
  });
});

describe('a URL pattern', () => {
  async function withArchive(interfere) {
    const t = await withTones();
    const archive = await startArchive(t.folder, interfere);
    const audio = `${archive.url}/a/{SSS}{AAA}.mp3`;
    return {
      ...t,
      archive,
      fetchSet: (options) => t.run({ audio }, { surahs: [1, 111, 114], ...options }),
    };
  }

  test('is fetched four files at a time, and no file twice', async () => {
    const t = await withArchive();
    expect((await t.fetchSet()).refused).toEqual([]);
    expect(await t.coverage()).toBe('1-7,6231-6236');
    expect(t.archive.mostAtOnce).toBeLessThanOrEqual(4);
    t.archive.requests.length = 0;
    await t.fetchSet();
    expect(t.archive.requests.map((path) => path.slice(0, 6))).toEqual(Array(5).fill('/a/111'));
  });

  test('fills in {S} and {N}', async () => {
    const t = await withArchive();
    const { refused } = await t.run({ audio: `${t.archive.url}/{S}/{N}` }, { surahs: [3] });
    expect(t.archive.requests).toContain('/3/294');
    expect(refused).toEqual([expect.stringContaining('nothing could be taken')]);
  });

  test('outlasts throttling, dropped connections and stalls', async () => {
    const faults = {
      '/a/001001.mp3': (response) => response.writeHead(429, { 'retry-after': '0' }).end(),
      '/a/001002.mp3': (response) => response.destroy(),
      '/a/001003.mp3': (response) =>
        response.writeHead(200, { 'content-length': 4800 }).write('x', () => response.destroy()),
      '/a/001004.mp3': () => {},
    };
    const t = await withArchive((path, response) => {
      faults[path]?.(response);
      return faults[path] && delete faults[path];
    });
    expect((await t.fetchSet({ patience: { firstRetryMs: 1, stallMs: 1500 } })).refused).toEqual(
      [],
    );
    expect(await t.coverage()).toBe('1-7,6231-6236');
  });

  test('leaves a failing archive alone, keeps what came, and resumes', async () => {
    const t = await withArchive(
      (path, response) => /111/.test(path) && response.writeHead(503).end(),
    );
    expect((await t.fetchSet()).refused).toEqual([
      expect.stringContaining('failed 5 times (it answered 503)'),
    ]);
    expect(t.archive.requests).toHaveLength(7 + 4 * 5);
    expect(await t.coverage()).toBe('1-7');
    t.archive.interfere = undefined;
    await t.fetchSet();
    expect(await t.coverage()).toBe('1-7,6231-6236');
  });
});

describe('surah files', () => {
  const perSurah = { layout: 'per-surah', ownBasmala: true, words: true };

  test('are indexed from their timings, from a folder or an archive alike', async () => {
    const t = await withTones(perSurah);
    expect((await t.run()).refused).toEqual([]);
    expect(await t.expectWhole(await t.reciter('a'))).toHaveLength(8);
    expect(await t.index('001')).not.toHaveProperty('basmala');
    const { basmala, ayahs } = await t.index('112');
    expect(basmala).toEqual({
      startMs: 0,
      endMs: 1920,
      startByte: 0,
      endByte: 7680,
      startByteMs: 0,
    });
    expect(ayahs[3]).toMatchObject({
      startMs: 5520,
      endMs: 6720,
      startByte: 22080,
      endByte: 26880,
    });
    expect(ayahs[0].words.join(' ')).toBe('1920,1,1 2220,2,2 2520,3,3 2820,4,4');

    const { url } = await startArchive(t.folder);
    const remote = { id: 'b', audio: `${url}/a/{SSS}.mp3`, timings: `${url}/a/{SSS}.json` };
    await t.run(remote, { surahs: [1, 2, 112, 113, 114] });
    expect((await t.reciter('b')).revision).toBe((await t.reciter('a')).revision);
  });

  test('a surah with a broken or missing list is refused, and the others are served', async () => {
    const t = await withTones(perSurah);
    fs.writeFileSync(t.file('112.json'), JSON.stringify([{ surah: 112, ayah: 1, startMs: 0 }]));
    fs.rmSync(t.file('113.json'));
    expect((await t.run()).refused).toEqual([
      '112.json: 112:2 is missing',
      '113.json: it is missing, and 113.mp3 needs it',
    ]);
    expect(await t.coverage()).toBe('1-7,6231-6236');
  });

  async function withVariableBitrate() {
    const t = await withTones({ ...perSurah, ayahs: '1' });
    const parts = [await toneMp3(440, 4800), await toneMp3(550, 4800, { bitrateKbps: 64 })];
    fs.writeFileSync(t.file('001.mp3'), Buffer.concat(parts));
    return t;
  }

  test('a variable bitrate is refused without ffmpeg', async () => {
    const t = await withVariableBitrate();
    vi.stubEnv('PATH', t.folder);
    onTestFinished(() => vi.unstubAllEnvs());
    expect((await t.run()).refused).toEqual([expect.stringContaining('ffmpeg is needed')]);
  });

  test.skipIf(spawnSync('ffmpeg').error)('a variable bitrate is re-encoded once', async () => {
    const t = await withVariableBitrate();
    expect([(await t.run()).refused, (await t.run()).refused]).toEqual([[], []]);
    const served = readMp3(fs.readFileSync(join(t.dataDir, 'media/audio/a/001.mp3')));
    expect(served).toMatchObject({ variableBitrate: false, durationMs: 9600 });
  });
});
