// The importer on real recitation, with the built aligner.
import { execFileSync, spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { zipSync } from 'fflate';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { formatRange, refOfNumber } from '@core/reference';
import { hasSharedData, sharedPath } from '../../../tools/testing/sharedData';
import { toneMp3 } from '../../../tools/testing/tones';
import { Listener } from '../../alignment/Listener';
import { readMp3 } from '../mp3/readMp3';
import { mediaServer } from '../testing/mediaServer';

const hasFfmpeg = !spawnSync('ffmpeg').error;
const shared = (path) => fs.readFileSync(sharedPath(`data/${path}`));
const frames = (file) => readMp3(file).bytes.subarray(readMp3(file).offsets[0]);
const surah = (number) => shared(`audio/per-surah/Yasser_Ad-Dussary/${number}.mp3`);
const ayah = (name) => shared(`audio/MaherAlMuaiqly128kbps/${name}.mp3`);
const joined = (...names) => Buffer.concat(names.map((name) => frames(ayah(name))));
const namesOf = (number, first, last) =>
  Array.from({ length: last - first + 1 }, (_, at) => `${number}00${first + at}`);

/** A server, and a folder "in" that `write` fills. */
async function withFolder(files) {
  const server = await mediaServer();
  function write(more) {
    for (const [name, content] of Object.entries(more)) {
      fs.mkdirSync(dirname(join(server.folder, 'in', name)), { recursive: true });
      fs.writeFileSync(join(server.folder, 'in', name), content);
    }
  }
  write(files);
  const set = () => server.reciter('imam');
  return {
    ...server,
    write,
    set,
    run: (options, path = 'in') => server.importingPath(path, 'Imam', options),
    runEntry: (entry) =>
      server.importing({
        recordings: [{ id: 'imam', name: 'Imam', style: 'x', audio: 'in', ...entry }],
      }),
    index: (number) => server.json(`/media/audio/imam/${number}.json`),
    stored: (name) => fs.readFileSync(join(server.dataDir, 'media/audio/imam', name)),
    holds: async () =>
      (await set())?.coverage
        .map(([from, to]) => formatRange({ from: refOfNumber(from), to: refOfNumber(to) }))
        .join(),
  };
}

const wordCounts = ({ ayahs }) => ayahs.map(({ words }) => words?.length);

/** Listens afresh to what was published, and checks that each word is where its mark says. */
async function expectMarksTrue(t, number) {
  const listener = new Listener();
  const hearing = listener.hear(readMp3(t.stored(`${number}.mp3`)));
  const heard = (await hearing.finally(() => listener.close())).readings.flatMap(
    ({ words }) => words,
  );
  const marks = (await t.index(number)).ayahs.flatMap(({ words }) => words);
  expect(marks).toHaveLength(heard.length);
  const errors = marks.map(([atMs], at) => Math.abs(atMs - heard[at].startMs));
  expect(errors.filter((ms) => ms <= 40).length / errors.length).toBeGreaterThan(0.75);
}

describe.skipIf(!hasSharedData)('a folder of recitation', () => {
  test('is imported however its files are named, and the rest is accounted for', async () => {
    const t = await withFolder({
      '108 - Al-Kawthar.MP3': surah(108),
      'more/سورة العصر.mp3': surah(103),
      'more/track07.mp3': surah(112),
      'twin.mp3': surah(108),
      '114.mp3': surah(110),
      'cut.mp3': surah(109).subarray(0, -150_001),
      'music.mp3': await toneMp3(440, 6000),
      'quiet.mp3': await toneMp3(440, 3000, { silenceMs: 9000 }),
      '001.mp3': shared('audio/English_Ibrahim_Walk_derived/001007.mp3'),
      'cover.jpg': 'x',
      '.DS_Store': 'x',
    });
    const { said, refused } = await t.run();
    expect(await t.holds()).toBe('103:1–3,108:1–3,112:1–4');
    expect(refused).toEqual([
      expect.stringMatching(/^001.mp3: it sounds like speech/),
      '114.mp3: it sounds like An-Nasr 110:1–3, and not like surah 114',
      expect.stringMatching(
        /^cut.mp3: it is cut short; up to there, it sounds like Al-Kafirun 109:1–/,
      ),
      expect.stringMatching(/^music.mp3: it sounds like music/),
      'quiet.mp3: it is silent',
    ]);
    expect(said).toContain('more/track07.mp3: heard as Al-Ikhlas 112:1–4.');
    expect(said).toContain('Left out, as not audio: cover.jpg.');
    const index = await t.index(112);
    expect(wordCounts(index)).toEqual([4, 2, 4, 5]);
    expect(t.stored('112.mp3').equals(readMp3(surah(112)).bytes)).toBe(true);
    expect(index.files.map(({ name }) => name)).toEqual(['112.mp3']);
    const before = await t.set();
    await t.expectWhole(before);

    const hear = vi.spyOn(Listener.prototype, 'hear');
    onTestFinished(() => hear.mockRestore());
    await t.run();
    expect([await t.set(), hear.mock.calls.length]).toEqual([before, 0]);
  });

  test('is cut into surahs, and the parts of a surah are joined, in one import or in two', async () => {
    const t = await withFolder({
      'part 1.mp3': joined(...namesOf(111, 1, 5), ...namesOf(112, 1, 2)),
    });
    await t.run();
    expect(await t.holds()).toBe('111:1–112:2');
    t.write({ 'part 2.mp3': joined(...namesOf(112, 3, 4), ...namesOf(113, 1, 5)) });
    expect((await t.run()).refused).toEqual([]);
    expect(await t.holds()).toBe('111:1–113:5');
    const { ayahs, files } = await t.index(112);
    expect(ayahs.slice(1).map(({ startMs }) => startMs)).toEqual(
      ayahs.slice(0, -1).map(({ endMs }) => endMs),
    );
    expect(files[0].replaced).toBe(true);
    await expectMarksTrue(t, 112);
    const before = await t.set();
    expect([(await t.run()).refused, await t.set()]).toEqual([[], before]);
  });

  test.skipIf(!hasFfmpeg)('may be a zip of other formats', async () => {
    const t = await withFolder({ 'a.mp3': surah(108), 'b.mp3': joined(...namesOf(112, 1, 2)) });
    const encoded = (from, to) => {
      const [input, output] = [from, to].map((name) => join(t.folder, 'in', name));
      execFileSync('ffmpeg', ['-v', 'error', '-i', input, '-vn', output]);
      return fs.readFileSync(output);
    };
    const zip = zipSync({
      'تلاوات/سورة الكوثر.m4a': encoded('a.mp3', 'a.m4a'),
      'really flac.mp3': encoded('b.mp3', 'b.flac'),
      'the rest.mp3': joined(...namesOf(112, 3, 4)),
      'list.opus': Buffer.from('#EXTM3U\n#EXTINF:1,\na.mp3\n'),
    });
    t.write({ 'set.zip': zip });
    const { refused, said } = await t.run({}, 'in/set.zip');
    expect(refused).toEqual([expect.stringMatching(/^list.opus: it is damaged or is not audio/)]);
    expect(said).toContain('تلاوات/سورة الكوثر.m4a: heard as Al-Kawthar 108:1–3.');
    expect(await t.holds()).toBe('108:1–3,112:1–4');
    await expectMarksTrue(t, 112);
  });
});

describe.skipIf(!hasSharedData)('ayah files', () => {
  const named = (names, sources = names) =>
    Object.fromEntries(names.map((name, at) => [`${name}.mp3`, ayah(sources[at])]));

  test('that are shifted by one are refused, in one line', async () => {
    const t = await withFolder(named(namesOf(113, 1, 4), namesOf(113, 2, 5)));
    expect((await t.runEntry()).refused).toEqual([
      '4 files are shifted, and each holds what is 1 ayah later than its name says (113001.mp3: it sounds like 113:2)',
    ]);
    expect(await t.holds()).toBeUndefined();
  });

  test('that are swapped, copied or silent are refused, and identical ayahs are no evidence', async () => {
    const t = await withFolder({
      ...named(namesOf(111, 1, 5), ['111001', '111003', '111002', '111001', '111005']),
      ...named(['109003', '109005'], ['109005', '109003']),
      '112001.mp3': await toneMp3(440, 3000, { silenceMs: 9000 }),
    });
    expect((await t.runEntry()).refused.sort()).toEqual([
      '111002.mp3: it sounds like 111:3',
      '111003.mp3: it sounds like 111:2',
      '111004.mp3: it sounds like 111:1',
      '112001.mp3: it is silent',
    ]);
    expect(await t.holds()).toBe('109:3,109:5,111:1,111:5');
  });

  test('that are cut in the wrong places are reported', async () => {
    const names = ['078006.mp3', '078007.mp3', '078008.mp3'];
    const t = await withFolder(
      Object.fromEntries(names.map((name) => [name, shared(`alignment/miscut/${name}`)])),
    );
    const { said, refused } = await t.run();
    for (const name of names) expect([...said, ...refused].join()).toContain(name);
  });

  test('that lack their first word are not taken for a neighbour that sounds alike', async () => {
    const t = await withFolder({
      '112001.mp3': shared('audio/Yasser_Salama_Hadr_64kbps/112001.mp3'),
    });
    const { said, refused } = await t.run();
    expect([refused, await t.holds()]).toEqual([[], '112:1']);
    expect(said).toContain('  112001.mp3 starts after its ayah does.');
  });

  test("get our word marks in place of another reciter's", async () => {
    const t = await withFolder(named(namesOf(111, 1, 5)));
    await t.runEntry();
    const heard = await t.index(111);
    const { said } = await t.runEntry({
      words: sharedPath('data/timings/words-qul-excerpts/Alafasy_128kbps.json'),
    });
    expect(said).toContain('Supplied word timings: 0 kept, 5 replaced by what was heard.');
    expect([await t.index(111), wordCounts(heard)]).toEqual([heard, [5, 6, 4, 3, 5]]);
  });
});

describe.skipIf(!hasSharedData)('a surah file with a timing list', () => {
  const listOf = (starts) =>
    JSON.stringify(starts.map((startMs, at) => ({ ayah: at + 1, startMs })));

  test('that was published unheard gains marks and true cuts, and keeps its bytes', async () => {
    const t = await withFolder({ '112.mp3': surah(112) });
    await t.runEntry();
    const heard = (await t.index(112)).ayahs;
    await t.removing('imam');

    const [, second, third, fourth] = heard.map(({ speechStartMs }) => speechStartMs - 10);
    t.write({ '112.json': listOf([0, second, third + 900, fourth]) });
    await t.runEntry({ timings: 'in', verify: false });
    const [before, unheard] = [await t.set(), await t.index(112)];
    expect(wordCounts(unheard)).toEqual([undefined, undefined, undefined, undefined]);

    const { said } = await t.runEntry({ timings: 'in' });
    expect(said).toContain('Supplied ayah starts: 3 kept, 1 replaced by what was heard.');
    const index = await t.index(112);
    expect(index.ayahs.map(({ startMs }) => startMs)).toEqual([
      0,
      second,
      heard[2].startMs,
      fourth,
    ]);
    expect([wordCounts(index), index.files]).toEqual([[4, 2, 4, 5], unheard.files]);
    expect((await t.set()).revision).not.toBe(before.revision);
  });
});
