import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatRef, parseRef, refOfNumber } from '@core/reference';
import { describeFailure } from '@/messages/describeFailure';
import { insertBookmarks } from '../bookmarks';
import { insertNotes } from '../notes';
import { testStudy } from '../testing/testStudy';

const DAY_MS = 86_400_000;
const NOTHING = { bookmarks: 0, notes: 0, edits: 0, plans: 0, progress: 0 };
const AYAH = parseRef('112:1');
const draft = { name: 'Al-Ikhlas', from: '112:1', to: '112:4', hideMode: 'blank', repeats: 3 };

const tablesOf = ({ database }) =>
  Promise.all(
    ['bookmarks', 'notes', 'plans', 'items'].map((name) => database.all(`SELECT * FROM ${name}`)),
  );
const fileOf = async ({ archive }) => (await archive.write({})).text;
const take = async ({ archive }, text) => archive.merge(archive.read(text));
const bodies = async ({ notes }) => (await notes.list(99)).map(({ body }) => body).sort();

/** Two devices that hold the same bookmark, note and plan. */
async function twins() {
  const [here, there] = [await testStudy(), await testStudy()];
  await here.bookmarks.add(AYAH);
  await here.notes.save(AYAH, 'first');
  const planId = await here.plans.create(draft);
  await take(there, await fileOf(here));
  return { here, there, planId };
}

test('10,000 bookmarks, 1,000 notes and a plan of the Quran come back exactly, once', async () => {
  const [old, fresh] = [await testStudy(), await testStudy()];
  const record = (at) => ({ id: randomUUID(), ...refOfNumber((at % 6236) + 1), createdAt: at });
  const texts = fc.sample(fc.string({ unit: 'grapheme', maxLength: 200 }), {
    numRuns: 999,
    seed: 1,
  });
  await insertBookmarks(
    old.database,
    Array.from({ length: 10_000 }, (_, at) => ({
      ...record(at),
      folder: at < 6236 ? '' : `أدعية "${at % 7}"`,
    })),
  );
  await insertNotes(
    old.database,
    [...texts.map((text) => `a\n${text}`), '🌙'.repeat(5000)].map((body, at) => ({
      ...record(at),
      body,
      updatedAt: at + (at % 2),
    })),
  );
  const id = await old.plans.create({ ...draft, from: '1:1', to: '114:6' });
  await old.items.rate(id, AYAH, 'forgot');

  const file = await fileOf(old);
  expect(await take(fresh, file)).toEqual({ ...NOTHING, bookmarks: 10_000, notes: 1000, plans: 1 });
  expect(await take(fresh, file)).toEqual(NOTHING);
  expect(JSON.stringify(await tablesOf(fresh))).toBe(JSON.stringify(await tablesOf(old)));
}, 30_000);

describe('merging', () => {
  test('a moved bookmark stays moved, and one folder never becomes two', async () => {
    const { here, there } = await twins();
    await here.bookmarks.move((await here.bookmarks.list(1))[0].id, 'Étude');
    await here.bookmarks.add(parseRef('1:1'), 'Étude');
    for (const ref of ['1:1', '1:2']) await there.bookmarks.add(parseRef(ref), 'e\u0301tude');
    expect(await take(here, await fileOf(there))).toEqual({ ...NOTHING, bookmarks: 1 });
    const filed = (await here.bookmarks.list(9)).map((one) => `${one.folder} ${formatRef(one)}`);
    expect(filed).toEqual(['Étude 1:1', 'Étude 1:2', 'Étude 112:1']);
  });

  test.each([
    ['ours', 'first', ['ours']],
    ['first', 'theirs', ['theirs']],
    ['ours', 'theirs', ['ours', 'theirs']],
    ['alike', 'alike', ['alike']],
  ])('a note that reads “%s” here and “%s” in the file gives %j', async (ours, theirs, kept) => {
    const { here, there } = await twins();
    const [note] = await here.notes.list(1);
    await here.notes.save(AYAH, ours, note);
    await there.notes.save(AYAH, theirs, note);
    await take(here, await fileOf(there));
    expect(await take(here, await fileOf(there))).toEqual(NOTHING);
    expect(await bodies(here)).toEqual(kept);
  });

  test('each ayah keeps its later rating, even if that was Forgot', async () => {
    const { here, there, planId } = await twins();
    const rate = (device, ref, rating) => device.items.rate(planId, parseRef(ref), rating);
    for (let times = 0; times < 3; times++) await rate(here, '112:1', 'recalled');
    await rate(there, '112:2', 'recalled');
    here.clock.now = there.clock.now += DAY_MS;
    await rate(there, '112:1', 'forgot');
    await rate(here, '112:2', 'forgot');
    await rate(here, '112:3', 'recalled');
    await there.plans.addAyah(planId, parseRef('113:1'));
    expect(await take(here, await fileOf(there))).toEqual({ ...NOTHING, progress: 2 });
    expect(await take(here, await fileOf(there))).toEqual(NOTHING);
    const results = (await here.items.list(planId, 9)).map(({ lastResult }) => lastResult);
    expect(results).toEqual(['forgot', 'forgot', 'recalled', 'new', 'new']);
    expect((await here.plans.get(planId)).range.to).toEqual(parseRef('113:1'));
  });

  test('a disk that fills part way leaves the earlier data whole', async () => {
    const { here, there } = await twins();
    await there.bookmarks.add(parseRef('1:1'));
    await there.plans.create({ ...draft, from: '1:1', to: '114:6' });
    const before = await tablesOf(here);
    await here.database.all('PRAGMA max_page_count = 30');
    await expect(take(here, await fileOf(there))).rejects.toThrow('full');
    expect(await tablesOf(here)).toEqual(before);
  });
});

describe('a bad file is refused with its cause', async () => {
  const { here } = await twins();
  const sound = await fileOf(here);
  const refusalOf = (text) => take(here, text).then(() => 'taken', describeFailure);
  function edited(change) {
    const file = JSON.parse(sound);
    change(file);
    return JSON.stringify(file);
  }

  test.each([
    ['cut short or damaged', ''],
    ['cut short or damaged', sound.slice(0, -20)],
    ['not exported from Quran Audio', '\x89PNG'],
    ['not exported from Quran Audio', 'null'],
    ['not exported from Quran Audio', '{"bookmarks":[],"version":1}'],
    ['not exported from Quran Audio', '['.repeat(100_000) + ']'.repeat(100_000)],
    ['from a newer version', edited((file) => (file.version = 2))],
    ['at notes.', edited((file) => delete file.notes)],
    ['at notes.', edited((file) => file.notes.push(file.notes[0]))],
    ['at bookmarks.0.', edited((file) => (file.bookmarks[0].ayah = 5))],
    ['at bookmarks.0.', edited((file) => (file.bookmarks[0] = null))],
    ['at notes.0.body', edited((file) => (file.notes[0].body = 'x'.repeat(5001)))],
    ['at notes.0.body', edited((file) => (file.notes[0].body = 'cut\0short'))],
    ['at plans.0.items.', edited((file) => (file.plans[0].items = []))],
    ['at plans.0.items.1.dueAt', edited((file) => (file.plans[0].items[1].dueAt = 1e20))],
  ])('%s (%#)', async (cause, text) => expect(await refusalOf(text)).toContain(cause));

  test('whatever value takes the place of a field', async () => {
    const fields = [...sound.matchAll(/(?<=":)(?:"[^"]*"|\d+|null)/g)];
    const swap = fc.asyncProperty(fc.constantFrom(...fields), fc.json(), async (field, value) => {
      const text = sound.slice(0, field.index) + value + sound.slice(field.index + field[0].length);
      expect(await refusalOf(text)).toMatch(/^taken|^This file/);
    });
    await fc.assert(swap, { seed: 1, numRuns: 300 });
  });
});
