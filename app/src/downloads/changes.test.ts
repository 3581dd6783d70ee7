// What happens to a download when the server's copy changes, and when part of it is deleted.
import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { runOfSurah } from './coverage';
import { describePack } from './describe';
import { isOutdated } from './offers';
import { storedBytes, textPack } from './pack';
import { createRig, downloaded, mp3s, roundTrips, settle } from './testing/downloadRig';
import { sampleEdition, sampleEditionText } from './testing/samples';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const LAYOUTS = ['per-ayah', 'per-surah'];

async function republished(rig, options) {
  rig.publish(options);
  expect(isOutdated(rig.pack(), rig.offer)).toBe(true);
  rig.requests = [];
  rig.manager.refresh(rig.offer);
  await settle();
  expect(isOutdated(rig.pack(), rig.offer)).toBe(false);
  return rig;
}

const bytesOnDisk = (rig) =>
  [...rig.files.contents.values()].reduce((sum, one) => sum + one.length, 0);

describe.each(LAYOUTS)('a %s set', (layout) => {
  test('that gains word marks gives its new indexes, and no audio', async () => {
    const rig = await downloaded(createRig({ layout, unnamed: true }), [112]);
    await republished(rig, { layout, words: true });
    expect(rig.requested()).toEqual(['manifest.json', '001.json', '112.json']);
    expect(rig.files.contents.get('tones/112.json')).toEqual(rig.set.contents.get('112.json'));
    expect(rig.pack().state).toBe('complete');
    expect(rig.history.slice(-3).every(({ surahsDone }) => surahsDone.includes(112))).toBe(true);
  });

  test('whose new index cannot be had keeps playing by the old one', async () => {
    const rig = await downloaded(createRig({ layout }));
    const { coverage, surahsDone } = rig.pack();
    rig.broken.add('112.json');
    await republished(rig, { layout, words: true });
    expect(rig.pack()).toMatchObject({ state: 'failed', coverage, surahsDone });
  });

  test.each([true, false])(
    'replaces only the audio that changed (from 0.1.0: %s)',
    async (unnamed) => {
      const rig = await downloaded(createRig({ layout, unnamed }));
      await republished(rig, { layout, takes: { 113: 2 } });
      const fetched = rig.requests.filter(({ name }) => name.endsWith('.mp3'));
      expect(fetched.map(({ url }) => url)).toEqual(
        rig.set.manifest.files
          .filter(({ replaced }) => replaced)
          .map(({ name, md5 }) => `/media/tones/${name}?v=${md5}`),
      );
      expect(rig.pack()).toMatchObject({ state: 'complete', lastRemoval: { surah: 113 } });
      expect(rig.holdsPublished()).toBe(true);
    },
  );

  test('that changes its layout leaves none of the old files', async () => {
    const rig = await downloaded(createRig({ layout }));
    await republished(rig, { layout: LAYOUTS.find((other) => other !== layout) });
    expect([rig.pack().state, rig.holdsPublished()]).toEqual(['complete', true]);
  });

  test('that drops a surah leaves it downloaded', async () => {
    const rig = await downloaded(createRig({ layout }));
    const { coverage, surahsDone, bytesDone } = rig.pack();
    await republished(rig, { layout, surahs: [1, 112] });
    expect(rig.pack()).toMatchObject({ state: 'complete', coverage, surahsDone, bytesDone });
  });

  test('that holds part of a surah does not call that surah downloaded', async () => {
    const rig = await downloaded(createRig({ layout, surahs: [1, 2], upTo: { 2: 5 } }));
    expect(rig.pack().coverage).toEqual([[1, 12]]);
    expect(describePack(rig.pack())).toMatch(/Downloaded. · 1 surah. · part of 1 surah/);
  });

  test('deletes one surah with no server, and the basmala with the last', async () => {
    const rig = await downloaded(createRig({ layout }), [112, 114]);
    rig.connect({ online: false });
    await rig.manager.removeSurah(rig.offer.id, 112);
    expect(rig.stored().filter((name) => !/^(001|114)/.test(name))).toEqual([]);
    expect(rig.pack()).toMatchObject({ state: 'complete', surahsWanted: [114] });
    expect(rig.pack().coverage.at(-1)).toEqual(runOfSurah(114));
    expect([storedBytes(rig.pack()), rig.pack().bytesDone]).toEqual([
      bytesOnDisk(rig),
      bytesOnDisk(rig),
    ]);
    await rig.manager.removeSurah(rig.offer.id, 114);
    expect([rig.packs, rig.stored()]).toEqual([{}, []]);
  });
});

test('deleting Al-Fatihah keeps the basmala that other surahs open with', async () => {
  const rig = await downloaded(createRig());
  await rig.manager.removeSurah(rig.offer.id, 1);
  expect(rig.stored().filter((name) => name.startsWith('001'))).toEqual(['001.json', '001001.mp3']);
  await republished(rig, { words: true });
  expect(mp3s(rig.requested())).toEqual([]);
  expect(rig.pack()).toMatchObject({ state: 'complete', surahsDone: [112, 113, 114] });
});

test('a surah that is deleted in mid-download stays deleted, and the rest go on', async () => {
  const rig = createRig();
  rig.manager.start(rig.offer);
  await roundTrips(5);
  await Promise.all([rig.manager.removeSurah(rig.offer.id, 112), settle()]);
  await settle();
  expect(rig.pack()).toMatchObject({ state: 'complete', surahsDone: [1, 113, 114] });
  expect(rig.stored().filter((name) => name.startsWith('112'))).toEqual([]);
});

test('replaced audio that was never stored waits for the index that times it', async () => {
  const rig = createRig({ layout: 'per-surah' });
  rig.broken.add('113.mp3');
  await downloaded(rig);
  rig.broken = new Set(['113.json']);
  rig.publish({ layout: 'per-surah', takes: { 113: 2 } });
  await downloaded(rig);
  expect([rig.pack().state, rig.mistimed()]).toEqual(['failed', []]);
  rig.broken.clear();
  expect((await downloaded(rig)).holdsPublished()).toBe(true);
});

test('ayahs that the server drops keep the index that times them', async () => {
  const rig = await downloaded(createRig());
  const { coverage } = rig.pack();
  await republished(rig, { upTo: { 113: 2 } });
  expect(rig.requested()).toEqual(['manifest.json']);
  expect(rig.pack()).toMatchObject({ state: 'complete', coverage });
});

test('a set that grew waits to be asked for the new audio', async () => {
  const rig = await downloaded(createRig({ surahs: [1, 112], upTo: { 112: 2 } }));
  await republished(rig, { surahs: [1, 112, 114] });
  expect(rig.requested()).toEqual(['manifest.json', '112.json']);
  expect(rig.pack()).toMatchObject({
    state: 'paused',
    filesDone: 9,
    filesTotal: 17,
    surahsDone: [1],
  });
  rig.manager.resume(rig.offer.id);
  await settle();
  expect(mp3s(rig.requested())).toHaveLength(8);
  expect(rig.pack().state).toBe('complete');
});

test('a newer text replaces the old one, which stays if the new one is damaged', async () => {
  const rig = createRig();
  rig.offer = textPack(sampleEdition());
  await downloaded(rig);
  const newer = sampleEdition({ version: 2 });
  expect(isOutdated(rig.pack(), textPack(newer))).toBe(true);
  rig.text = { ...sampleEditionText(newer), ayahs: ['Only one'] };
  rig.manager.refresh(textPack(newer));
  await settle();
  expect([rig.pack().state, rig.installed]).toEqual(['failed', { 'ur.sample': 1 }]);
  expect(rig.problems).toEqual(["Couldn't download Urdu: Sample. The file arrived damaged."]);

  rig.text = sampleEditionText(newer);
  rig.manager.resume(rig.offer.id);
  await settle();
  expect([rig.pack().state, rig.installed]).toEqual(['complete', { 'ur.sample': 2 }]);
  await rig.manager.remove(rig.offer.id);
  expect([rig.packs, rig.installed]).toEqual([{}, {}]);
});

test('a text that keeps failing holds up no other', async () => {
  const rig = createRig();
  rig.broken.add('failing.json');
  rig.manager.start(textPack(sampleEdition({ id: 'failing', textUrl: '/failing.json' })));
  rig.manager.start(textPack(sampleEdition()));
  await roundTrips(3);
  expect(rig.installed).toEqual({ 'ur.sample': 1 });
});

test('audio never lies beside timings made for another take, whenever the app is killed', async () => {
  const move = fc.oneof(
    fc.record({ retake: fc.constantFrom(1, 112, 113) }),
    fc.record({ words: fc.boolean() }),
    fc.record({ ask: fc.constantFrom(undefined, [112], [113]) }),
    fc.record({ remove: fc.constantFrom(1, 112) }),
    fc.record({ broken: fc.constantFrom('112.json', '112002.mp3', '112.mp3', '001.json') }),
    fc.record({ killAfterWrites: fc.nat(8) }),
  );
  const script = fc.array(fc.tuple(move, fc.nat(6)), { minLength: 6, maxLength: 20 });
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...LAYOUTS),
      fc.boolean(),
      script,
      async (layout, unnamed, moves) => {
        const rig = await downloaded(createRig({ layout, unnamed }));
        const set = { layout, takes: {}, words: false };
        const mismatches = [];
        rig.afterWrite = () => mismatches.push(...rig.mistimed());
        for (const [step, wait] of moves) {
          if (step.retake) set.takes[step.retake] = (set.takes[step.retake] ?? 1) + 1;
          if (step.retake || 'words' in step) {
            rig.publish(Object.assign(set, { words: step.words ?? set.words }));
            rig.manager.refresh(rig.offer);
          }
          if ('ask' in step) rig.manager.start(rig.offer, step.ask);
          if (step.remove) void rig.manager.removeSurah(rig.offer.id, step.remove);
          if (step.broken && !rig.broken.delete(step.broken)) rig.broken.add(step.broken);
          rig.writesUntilKill = step.killAfterWrites ?? rig.writesUntilKill;
          await roundTrips(wait);
        }
        rig.broken.clear();
        rig.writesUntilKill = Infinity;
        await settle();
        await downloaded(rig);
        expect(mismatches).toEqual([]);
        expect([rig.pack().state, rig.holdsPublished()]).toEqual(['complete', true]);
        expect(storedBytes(rig.pack())).toBe(bytesOnDisk(rig));
      },
    ),
    { numRuns: 40 },
  );
});
