import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { describe, expect, onTestFinished, test } from 'vitest';
import { formatRange, formatRef, parseRef } from '@core/reference';
import { tidyLines } from '@core/typedText';
import { describeFailure } from '@/messages/describeFailure';
import { fixturesNamed } from '../../../tools/testing/releases';
import { testStudy } from './testing/testStudy';

const DEFAULT = 'My bookmarks';
const DAY_MS = 86_400_000;
const draft = { name: 'Al-Ikhlas', from: '112:1', to: '112:4', hideMode: 'blank', repeats: 3 };
const filed = async ({ bookmarks }) =>
  (await bookmarks.list(99)).map((one) => `${one.folder || DEFAULT} ${formatRef(one)}`);

const moveFirst = async ({ bookmarks }, typed) =>
  bookmarks.move((await bookmarks.list(1))[0].id, await bookmarks.folderNamed(typed, DEFAULT));
const session = async ({ plans, items }, id, kind, from = '1:1') =>
  (await items.forSession(await plans.get(id), kind, parseRef(from))).map(formatRef).join(' ');

describe('bookmarks', () => {
  test('a folder holds an ayah once; the default folder is first, each in Quran order', async () => {
    const study = await testStudy();
    for (const ref of ['36:1', '2:255', '2:255', '2:30']) await study.bookmarks.add(parseRef(ref));
    await moveFirst(study, '  Adam ');
    expect(await filed(study)).toEqual(['My bookmarks 2:255', 'My bookmarks 36:1', 'Adam 2:30']);
  });

  test.each(['ÉTUDE', 'e\u0301tude ', 'Étude'])(
    'moving to “%s” merges with Étude',
    async (name) => {
      const study = await testStudy();
      for (const folder of ['Étude', name]) {
        await study.bookmarks.add(parseRef('1:1'));
        await moveFirst(study, folder);
      }
      expect(await filed(study)).toEqual(['Étude 1:1']);
      await moveFirst(study, 'my bookmarks');
      expect(await study.bookmarks.folders()).toEqual(['']);
    },
  );

  test('a removed bookmark comes back with its folder and date', async () => {
    const { bookmarks, clock } = await testStudy();
    await bookmarks.add(parseRef('1:1'), 'Evening');
    const before = await bookmarks.list(9);
    await bookmarks.remove(before[0].id);
    clock.now += 1;
    await bookmarks.restore(before[0]);
    await bookmarks.restore(before[0]);
    expect(await bookmarks.list(9)).toEqual(before);
  });
});

describe('notes', () => {
  test('an edit moves a note to the top and keeps its first date', async () => {
    const { notes, clock } = await testStudy();
    const createdAt = clock.now;
    await notes.save(parseRef('1:1'), 'first');
    await notes.save(parseRef('1:1'), 'second');
    const first = (await notes.list(9))[1];
    clock.now += 1;
    await notes.save(first, 'edited', first);
    expect(await notes.list(9)).toMatchObject([
      { body: 'edited', createdAt, updatedAt: clock.now },
      { body: 'second' },
    ]);
    expect(await notes.latestIn(1)).toEqual({ 1: first.id });
  });

  test.each([
    ['edited', 'mine', 'beside', ['mine', 'newer']],
    ['edited', 'first', 'saved', ['newer']],
    ['edited', 'newer', 'saved', ['newer']],
    ['deleted', 'mine', 'beside', ['mine']],
  ])(
    'a note %s meanwhile, then saved as “%s”, loses nothing',
    async (fate, typed, outcome, kept) => {
      const { notes } = await testStudy();
      await notes.save(parseRef('1:1'), 'first');
      const [opened] = await notes.list(1);
      await (fate === 'edited' ? notes.save(opened, 'newer', opened) : notes.remove(opened.id));
      expect(await notes.save(opened, typed, opened)).toBe(outcome);
      expect((await notes.ofAyah(opened)).map(({ body }) => body).sort()).toEqual(kept);
    },
  );

  test.each([
    [' \n\u200b\u00a0', 'The note is empty'],
    ['🌙'.repeat(5001), 'The note takes at most 5,000 characters'],
    ['cut\0short', 'The note has a character that is not text'],
  ])('bad text %# is refused', async (body, message) => {
    const { notes } = await testStudy();
    expect(await notes.save(parseRef('1:1'), body).catch(describeFailure)).toBe(message);
    expect(await notes.list(9)).toEqual([]);
  });

  test('any text within the limit comes back as it was typed', async () => {
    const { notes } = await testStudy();
    const body = fc.string({ unit: 'grapheme', minLength: 1 }).filter(tidyLines);
    const roundTrip = fc.asyncProperty(body, async (typed) => {
      await notes.save(parseRef('1:1'), typed);
      expect((await notes.list(1))[0].body).toBe(typed.trim());
    });
    await fc.assert(roundTrip, { examples: [['🌙'.repeat(5000)], ["'); DROP TABLE notes; --"]] });
  });
});

describe('plans', () => {
  test.each([
    [{ name: ' ' }, 'name', 'The name is empty'],
    [{ from: '1:8' }, 'from', 'No such ayah'],
    [{ from: '1', to: '7' }, 'from', 'Choose a surah first'],
    [{ surah: 1, from: '1', to: '8' }, 'to', 'No such ayah'],
    [{ to: '111:1' }, 'to', 'The range ends before it starts'],
    [{ repeats: 11 }, undefined, 'An ayah plays from 1 to 10 times'],
  ])('%o is refused', async (change, field, message) => {
    const { plans } = await testStudy();
    const { failure } = await plans.create({ ...draft, ...change }).catch((error) => error);
    expect([failure.field, describeFailure(failure)]).toEqual([field, message]);
    expect(await plans.list()).toEqual([]);
  });

  test('progress and the session follow the ratings and the local day', async () => {
    const study = await testStudy();
    const { plans, items, clock } = study;
    const id = await plans.create(draft);
    await items.rate(id, parseRef('112:1'), 'recalled');
    await items.rate(id, parseRef('112:2'), 'forgot');
    expect(await plans.get(id)).toMatchObject({ total: 4, recalled: 1, due: 2 });
    expect(await session(study, id, 'due')).toBe('112:3 112:4');
    expect(await session(study, id, 'early')).toBe('112:1 112:2');
    expect(await session(study, id, 'practise', '112:2')).toBe('112:2 112:3 112:4');
    clock.now += DAY_MS / 2 + 1;
    expect(await plans.get(id)).toMatchObject({ due: 4 });
    expect(await session(study, id, 'due')).toBe('112:1 112:2 112:3 112:4');
    expect(await session(study, id, 'due', '112:2')).toBe('112:2 112:1 112:3 112:4');
  });

  test('a day starts five ayahs of juz 30, after its reviews', async () => {
    const study = await testStudy();
    const { plans, items, clock } = study;
    const id = await plans.create({ ...draft, surah: 78, from: '1', to: '114:6' });
    expect(await plans.get(id)).toMatchObject({ total: 564, due: 5 });
    for (const ref of ['78:1', '114:1']) await items.rate(id, parseRef(ref), 'recalled');
    expect(await session(study, id, 'due')).toBe('78:2 78:3 78:4');
    for (const ref of ['78:2', '78:3', '78:4', '78:5'])
      await items.rate(id, parseRef(ref), 'forgot');
    expect([(await plans.get(id)).due, await session(study, id, 'due')]).toEqual([0, '']);
    expect(await session(study, id, 'more')).toBe('78:6 78:7 78:8 78:9 78:10');
    clock.now += DAY_MS;
    expect(await plans.get(id)).toMatchObject({ due: 11, unstarted: 558 });
    expect(await session(study, id, 'due')).toBe(
      '78:1 78:2 78:3 78:4 78:5 114:1 78:6 78:7 78:8 78:9 78:10',
    );
  });

  test('editing a plan keeps its ayahs and progress', async () => {
    const { plans, items } = await testStudy();
    const id = await plans.create(draft);
    await items.rate(id, parseRef('112:1'), 'recalled');
    const options = { name: 'Sincerity', hideMode: 'firstWords', repeats: 10 };
    await plans.edit(id, options);
    await expect(plans.edit(id, { ...options, name: '' })).rejects.toThrow('planName.empty');
    await expect(plans.edit('other', options)).rejects.toThrow('planGone');
    expect(await plans.get(id)).toMatchObject({ ...options, total: 4, recalled: 1 });
  });

  test('adding an ayah widens the range and never resets progress', async () => {
    const { plans, items } = await testStudy();
    const id = await plans.create(draft);
    await items.rate(id, parseRef('112:2'), 'recalled');
    expect(await plans.addAyah(id, parseRef('112:2'))).toBe(false);
    expect(await plans.addAyah(id, parseRef('2:255'))).toBe(true);
    const { range, ...plan } = await plans.get(id);
    expect([formatRange(range), plan.total, plan.recalled]).toEqual(['2:255–112:4', 5, 1]);
  });

  test('a plan may be the whole Quran, and takes only its own items with it', async () => {
    const { plans, items } = await testStudy();
    const whole = await plans.create({ ...draft, surah: 1, from: '1', to: '١١٤:٦' });
    await plans.create(draft);
    expect((await plans.list()).map(({ total }) => total)).toEqual([6236, 4]);
    await plans.remove(whole);
    expect(await items.list(whole, 1)).toEqual([]);
    expect((await plans.list()).map(({ total }) => total)).toEqual([4]);
  });
});

async function fromDatabase(path) {
  const folder = mkdtempSync(join(tmpdir(), 'study-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  copyFileSync(path, join(folder, 'study.db'));
  return testStudy(join(folder, 'study.db'));
}

async function fromExport(path) {
  const study = await testStudy();
  await study.archive.merge(study.archive.read(readFileSync(path, 'utf8')));
  return study;
}

test.each(fixturesNamed('app/study.db', 'app/export.json'))('%s opens whole', async (path) => {
  const study = await (path.endsWith('.db') ? fromDatabase : fromExport)(path);
  const minute = (number) => Date.UTC(2027, 0, 6, 12, number);

  expect(await filed(study)).toEqual([
    'My bookmarks 1:1',
    'My bookmarks 2:255',
    'My bookmarks 114:6',
    'أدعية 2:255',
  ]);
  expect(await study.notes.list(99)).toMatchObject([
    { surah: 2, ayah: 255, body: 'The Throne Verse', createdAt: minute(0), updatedAt: minute(2) },
    { surah: 36, ayah: 1, body: 'يسٓ 🌙\n"It\'s" 100%', createdAt: minute(1), updatedAt: minute(1) },
  ]);
  const plans = await study.plans.list();
  expect(plans).toMatchObject([
    { name: 'Last surahs', hideMode: 'blank', repeats: 2, createdAt: minute(2) },
  ]);
  expect(formatRange(plans[0].range)).toBe('113:5–114:2');
  const items = await study.items.list(plans[0].id, 99);
  expect(
    items.map((one) => [
      formatRef(one),
      one.lastResult,
      one.intervalDays,
      one.easeTenths,
      one.dueAt - minute(2),
    ]),
  ).toEqual([
    ['113:5', 'recalled', 3, 27, 3 * DAY_MS],
    ['114:1', 'forgot', 1, 23, DAY_MS],
    ['114:2', 'new', 0, 25, 0],
  ]);
});
