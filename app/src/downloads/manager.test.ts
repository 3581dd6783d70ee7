import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { SURAHS } from '@core/surahs';
import { reciterPack, textPack, translationAudioPack } from './pack';
import { createRig, downloaded, LATENCY_MS, mp3s, roundTrips, settle } from './testing/downloadRig';
import { MP3_BYTES } from './testing/publishedSet';
import { sampleEdition, sampleReciter } from './testing/samples';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('a whole reciter', () => {
  test.each([
    ['per-ayah', 6236],
    ['per-surah', 114],
  ])('%s: fetches each file once, and saves progress sparingly', async (layout, files) => {
    const startedAt = Date.now();
    const rig = await downloaded(createRig({ layout, surahs: SURAHS.map((s) => s.number) }));
    const bytes = rig.set.totalBytes;
    expect(rig.pack()).toMatchObject({ state: 'complete', filesDone: files, filesTotal: files });
    expect(rig.pack()).toMatchObject({ bytesDone: bytes, bytesTotal: bytes });
    expect(rig.pack().surahsDone).toHaveLength(114);
    expect(rig.requests).toHaveLength(files + 114 + 1);
    expect(rig.history.length).toBeLessThan((Date.now() - startedAt) / 1000 + 8);
  });

  test('pauses, stays paused over a restart, and resumes by file', async () => {
    const rig = createRig();
    rig.manager.start(rig.offer);
    await roundTrips(5);
    rig.manager.pause(rig.offer.id);
    await settle();
    const kept = rig.stored();
    expect(rig.pack()).toMatchObject({ state: 'paused', filesDone: mp3s(kept).length });
    expect(rig.pack().surahsDone).toEqual([1]);

    rig.requests = [];
    rig.launch();
    await settle();
    expect(rig.requests).toEqual([]);
    rig.manager.resume(rig.offer.id);
    await settle();
    expect(rig.pack().state).toBe('complete');
    expect(rig.requested().filter((name) => kept.includes(name))).toEqual([]);
  });

  test('goes on by itself after a kill, and replaces a file of the wrong size', async () => {
    const rig = createRig();
    rig.manager.start(rig.offer);
    await roundTrips(5);
    await rig.files.write('tones/001002.mp3', new Uint8Array(3));
    rig.requests = [];
    rig.launch();
    await settle();
    expect(rig.pack()).toMatchObject({ state: 'complete', filesDone: 22 });
    expect(rig.requested()).toContain('001002.mp3');
    expect(rig.requested()).not.toContain('001003.mp3');
  });

  test('deleting in mid-download leaves nothing', async () => {
    const rig = createRig();
    rig.manager.start(rig.offer);
    await roundTrips(5);
    await Promise.all([rig.manager.remove(rig.offer.id), settle()]);
    expect([rig.packs, rig.stored()]).toEqual([{}, []]);
  });

  test('a second reciter waits its turn, but a translation does not', async () => {
    const rig = createRig();
    const offers = [rig.offer, reciterPack(sampleReciter({ id: 'b' })), textPack(sampleEdition())];
    const states = () => offers.map(({ id }) => rig.packs[id].state);
    offers.forEach((offer) => rig.manager.start(offer));
    await roundTrips(2);
    expect(states()).toEqual(['downloading', 'queued', 'complete']);
    await settle();
    expect(states()).toEqual(['complete', 'complete', 'complete']);
  });
});

describe('one surah', () => {
  const ikhlas = ['112.json', '112001.mp3', '112002.mp3', '112003.mp3', '112004.mp3'];

  test('brings its index and its basmala', async () => {
    const rig = await downloaded(createRig(), [112]);
    expect(rig.stored()).toEqual(['001.json', '001001.mp3', ...ikhlas]);
    expect(rig.pack()).toMatchObject({ state: 'complete', filesTotal: 5, surahsDone: [112] });
    const whole = await downloaded(createRig({ layout: 'per-surah' }), [112]);
    expect(whole.stored()).toEqual(['001.json', '001.mp3', '112.json', '112.mp3']);
  });

  test('brings no basmala where none is played', async () => {
    const included = await downloaded(createRig({ basmalaIncluded: true }), [112]);
    expect(included.stored()).toEqual(ikhlas);
    const tawbah = await downloaded(createRig({ layout: 'per-surah', surahs: [1, 9] }), [9]);
    expect(tawbah.stored()).toEqual(['009.json', '009.mp3']);
    const spoken = createRig();
    spoken.offer = translationAudioPack(sampleEdition(), sampleReciter());
    expect((await downloaded(spoken, [112])).stored()).toEqual(ikhlas);
  });

  test('does not resume the rest of a paused reciter', async () => {
    const rig = createRig();
    rig.manager.start(rig.offer);
    rig.manager.pause(rig.offer.id);
    await downloaded(rig, [112]);
    expect(rig.pack()).toMatchObject({ state: 'paused', surahsDone: [112], filesTotal: 22 });
  });

  test.each([
    ['its own reciter is', []],
    ['another pack is', ['other']],
    ['its own reciter waits while another pack is', ['other', 'tones']],
  ])('goes at once when %s in the middle of a long surah', async (_, ids) => {
    const rig = createRig({ surahs: [1, 2, 114] });
    for (const id of ids.length > 0 ? ids : ['tones'])
      rig.manager.start(reciterPack(sampleReciter({ id })));
    await roundTrips(10);
    rig.manager.start(rig.offer, [114]);
    await roundTrips(5);
    expect(rig.pack().surahsDone).toContain(114);
    await settle();
    expect(Object.values(rig.packs).filter(({ state }) => state !== 'complete')).toEqual([]);
  });
});

describe('failures', () => {
  const gapsBetween = (rig, file) => {
    const times = rig.requests.filter(({ name }) => name === file).map(({ at }) => at);
    return times.slice(1).map((at, before) => at - times[before] - LATENCY_MS);
  };

  test.each([
    ['112002.mp3', 'Al-Ikhlas 112:2'],
    ['112.json', 'Al-Ikhlas'],
    ['manifest.json', 'Tones (murattal)'],
  ])('%s is retried after 2, 8 and 30 s, and then the pack fails', async (file, name) => {
    const rig = createRig();
    rig.broken.add(file);
    await downloaded(rig);
    expect(gapsBetween(rig, file)).toEqual([2_000, 8_000, 30_000]);
    expect(rig.pack().state).toBe('failed');
    expect(rig.problems).toEqual([`Couldn't download ${name}. The server does not have the file.`]);
  });

  test.each([404, 500, undefined])('files that fail with %s hold up no other', async (status) => {
    const rig = createRig();
    rig.brokenWith = status;
    rig.broken = new Set(['001002.mp3', '001003.mp3', '001004.mp3', '001005.mp3', '113001.mp3']);
    rig.manager.start(rig.offer);
    await roundTrips(20);
    expect(mp3s(rig.stored())).toHaveLength(17);
    await settle();
    expect(rig.pack()).toMatchObject({ state: 'failed', filesDone: 17, surahsDone: [112, 114] });
    expect(rig.problems).toEqual([
      expect.stringMatching(/1:2, .*1:3, .*1:4 and others \(5 in all\)/),
    ]);
    rig.broken.clear();
    rig.manager.resume(rig.offer.id);
    await settle();
    expect([rig.pack().state, rig.pack().problem]).toEqual(['complete', undefined]);
  });

  test('a surah from a badge that fails does not stop the rest of its reciter', async () => {
    const rig = createRig();
    rig.broken.add('114001.mp3');
    rig.manager.start(rig.offer);
    await downloaded(rig, [114]);
    expect(rig.pack()).toMatchObject({ state: 'failed', filesDone: 21 });
    expect(rig.problems).toHaveLength(1);
  });

  test('stops early when the server itself cannot be reached', async () => {
    const rig = createRig({ surahs: [1, 2] });
    rig.manager.start(rig.offer);
    await roundTrips(5);
    Object.assign(rig, { serverDown: true, requests: [] });
    await settle();
    expect(new Set(mp3s(rig.requested())).size).toBe(3);
    expect(rig.problems).toEqual([
      "Couldn't download Tones (murattal). The server could not be reached.",
    ]);
  });

  test('a pack that resumes at launch and fails says so', async () => {
    const rig = createRig();
    rig.manager.start(rig.offer);
    await roundTrips(2);
    rig.broken.add('114001.mp3');
    rig.launch();
    await settle();
    expect([rig.pack().state, rig.problems]).toEqual([
      'failed',
      [expect.stringContaining('114:1')],
    ]);
  });

  test('a phone that cuts off a locked app does not fail its pack', async () => {
    const rig = createRig();
    rig.manager.start(rig.offer);
    await roundTrips(2);
    Object.assign(rig, { serverDown: true, inForeground: false });
    await settle();
    expect([rig.pack().state, rig.problems]).toEqual(['queued', []]);
    Object.assign(rig, { serverDown: false, inForeground: true });
    rig.manager.wake();
    await settle();
    expect(rig.pack().state).toBe('complete');
  });

  test.each([{ online: false }, { metered: true }])(
    'a connection that turns %o re-queues the pack and spends no attempts',
    async (connection) => {
      const rig = createRig();
      rig.wifiOnly = true;
      rig.manager.start(rig.offer);
      for (let drops = 0; drops < 5; drops++) {
        await roundTrips(2);
        rig.connect(connection);
        rig.requests = [];
        await settle();
        expect([rig.pack().state, rig.requests]).toEqual(['queued', []]);
        rig.connect({});
      }
      await settle();
      expect([rig.pack().state, rig.problems]).toEqual(['complete', []]);
    },
  );

  test('Wi-Fi only holds a pack on mobile data until it is switched off', async () => {
    const rig = createRig();
    rig.wifiOnly = true;
    rig.connect({ metered: true });
    await downloaded(rig);
    expect([rig.pack().state, rig.requests]).toEqual(['queued', []]);
    rig.wifiOnly = false;
    rig.manager.reschedule();
    await settle();
    expect(rig.pack().state).toBe('complete');
  });
});

describe('storage', () => {
  test('needs the total plus 10%', async () => {
    const rig = createRig();
    rig.freeBytes = Math.ceil(rig.set.totalBytes * 1.1) - 1;
    await downloaded(rig);
    expect(rig.pack()).toMatchObject({
      state: 'notStarted',
      problem: { code: 'notEnoughStorage' },
    });
    expect([rig.stored(), rig.problems]).toEqual([[], ['Not enough storage']]);
    rig.freeBytes++;
    expect((await downloaded(rig)).pack().state).toBe('complete');
  });

  test('a refused reciter does not stand in the way of one surah', async () => {
    const rig = createRig();
    rig.freeBytes = rig.set.totalBytes;
    await downloaded(await downloaded(rig), [112]);
    expect(rig.pack()).toMatchObject({ state: 'complete', filesTotal: 5 });
  });

  test('a disk that fills pauses the pack, and resuming needs only what remains', async () => {
    const rig = createRig();
    rig.manager.start(rig.offer);
    await roundTrips(2);
    rig.freeBytes = MP3_BYTES - 1;
    await roundTrips(2);
    expect(rig.pack()).toMatchObject({ state: 'paused', problem: { code: 'notEnoughStorage' } });
    rig.freeBytes = Math.ceil((rig.pack().bytesTotal - rig.pack().bytesDone) * 1.1);
    rig.manager.resume(rig.offer.id);
    await settle();
    expect(rig.pack().state).toBe('complete');
  });
});

test('after any run of taps, drops and kills, the record matches the disk', async () => {
  const moves = {
    all: (rig) => rig.manager.start(rig.offer),
    surah: (rig) => rig.manager.start(rig.offer, [113]),
    pause: (rig) => rig.manager.pause(rig.offer.id),
    resume: (rig) => rig.manager.resume(rig.offer.id),
    removeSurah: (rig) => void rig.manager.removeSurah(rig.offer.id, 113),
    remove: (rig) => void rig.manager.remove(rig.offer.id),
    offline: (rig) => rig.connect({ online: false }),
    online: (rig) => rig.connect({}),
  };
  const steps = fc.array(fc.tuple(fc.constantFrom(...Object.keys(moves)), fc.nat(4)));
  await fc.assert(
    fc.asyncProperty(steps, fc.boolean(), async (script, killed) => {
      const rig = createRig();
      for (const [move, wait] of script) {
        moves[move](rig);
        if (wait) await roundTrips(wait);
      }
      await roundTrips(1);
      if (killed) rig.launch();
      rig.connect({});
      await settle();
      expect(['complete', 'paused', undefined]).toContain(rig.pack()?.state);
      const onDisk = mp3s(rig.stored()).length;
      expect(rig.pack()?.filesDone ?? 0).toBe(onDisk);
      expect((await downloaded(rig)).pack()).toMatchObject({ state: 'complete', filesDone: 22 });
    }),
  );
});
