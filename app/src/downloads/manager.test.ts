import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { SURAHS } from '@core/surahs';
import { isOutdated } from './offers';
import { reciterPack, textPack, translationAudioPack } from './pack';
import { createRig, LATENCY_MS, manifestFiles, MP3_BYTES } from './testing/downloadRig';
import { sampleEdition, sampleEditionText, sampleReciter } from './testing/samples';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const settle = () => vi.runAllTimersAsync();
const roundTrips = (count) => vi.advanceTimersByTimeAsync(count * LATENCY_MS);
const mp3s = (names) => names.filter((name) => name.endsWith('.mp3'));

async function downloaded(rig, surahs?) {
  rig.manager.start(rig.offer, surahs);
  await settle();
  return rig;
}

describe('a whole reciter', () => {
  test.each([
    ['per-ayah', 6236],
    ['per-surah', 114],
  ])('%s: fetches each file once, and saves progress sparingly', async (layout, files) => {
    const startedAt = Date.now();
    const rig = await downloaded(createRig({ layout, surahs: SURAHS.map((s) => s.number) }));
    const bytes = files * 100 + 114 * 10;
    expect(rig.pack()).toMatchObject({ state: 'complete', filesDone: files, filesTotal: files });
    expect(rig.pack()).toMatchObject({ bytesDone: bytes, bytesTotal: bytes });
    expect(rig.pack().surahsDone).toHaveLength(114);
    expect(rig.requests).toHaveLength(files + 114 + 1);
    expect(rig.saves).toBeLessThan((Date.now() - startedAt) / 1000 + 8);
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

  test('goes next while the whole reciter downloads', async () => {
    const rig = createRig();
    rig.manager.start(rig.offer);
    await roundTrips(2);
    await downloaded(rig, [114]);
    expect(rig.requested().indexOf('114006.mp3')).toBeLessThan(rig.requested().indexOf('112.json'));
  });
});

describe('failures', () => {
  const gapsBetween = (rig, file) => {
    const times = rig.requests.filter(({ name }) => name === file).map(({ at }) => at);
    return times.slice(1).map((at, before) => at - times[before] - LATENCY_MS);
  };

  test.each(['112002.mp3', 'manifest.json'])(
    '%s is retried after 2, 8 and 30 s, and then the pack fails',
    async (file) => {
      const rig = createRig();
      rig.broken.add(file);
      await downloaded(rig);
      expect(gapsBetween(rig, file)).toEqual([2_000, 8_000, 30_000]);
      expect(rig.pack().state).toBe('failed');
      expect(rig.problems).toEqual([expect.stringMatching(/^Couldn't download .*\. HTTP 503$/)]);
    },
  );

  test('a failed pack keeps its files, and Retry takes the failed files last', async () => {
    const rig = createRig();
    rig.broken = new Set(['001002.mp3', '113001.mp3']);
    await downloaded(rig);
    expect(rig.stored()).toContain('001007.mp3');
    for (let retries = 0; retries < 2; retries++) {
      rig.manager.resume(rig.offer.id);
      await settle();
    }
    expect(rig.pack()).toMatchObject({ state: 'failed', filesDone: 20, surahsDone: [112, 114] });
    rig.broken.clear();
    rig.manager.resume(rig.offer.id);
    await settle();
    expect(rig.pack().state).toBe('complete');
    expect(rig.pack().problem).toBeUndefined();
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
    rig.freeBytes = 2_463;
    await downloaded(rig);
    expect(rig.pack()).toMatchObject({
      state: 'notStarted',
      problem: { code: 'notEnoughStorage' },
    });
    expect([rig.stored(), rig.problems]).toEqual([[], ['Not enough storage']]);
    rig.freeBytes = 2_464;
    expect((await downloaded(rig)).pack().state).toBe('complete');
  });

  test('a refused reciter does not stand in the way of one surah', async () => {
    const rig = createRig();
    rig.freeBytes = 1_000;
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

describe('changes on the server', () => {
  test('a set that grew renews its indexes, and waits to be asked for the new audio', async () => {
    const rig = await downloaded(createRig({ surahs: [1, 112] }));
    rig.manifest = {
      ...rig.manifest,
      revision: 'r2',
      files: manifestFiles('per-ayah', [1, 112, 114]),
    };
    const offer = reciterPack(sampleReciter({ revision: 'r2' }));
    expect(isOutdated(rig.pack(), offer)).toBe(true);
    rig.requests = [];
    rig.manager.refresh(offer);
    await settle();
    expect(rig.requested()).toEqual(['manifest.json', '001.json', '112.json']);
    expect(rig.pack()).toMatchObject({ state: 'paused', filesDone: 11, filesTotal: 17 });
    expect(isOutdated(rig.pack(), offer)).toBe(false);

    rig.requests = [];
    rig.manager.resume(offer.id);
    await settle();
    expect(rig.requested().filter((name) => !name.startsWith('114'))).toEqual(['manifest.json']);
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

    rig.text = sampleEditionText(newer);
    rig.manager.resume(rig.offer.id);
    await settle();
    expect([rig.pack().state, rig.installed]).toEqual(['complete', { 'ur.sample': 2 }]);
    await rig.manager.remove(rig.offer.id);
    expect([rig.packs, rig.installed]).toEqual([{}, {}]);
  });
});

test('after any run of taps, drops and kills, the record matches the disk', async () => {
  const moves = {
    all: (rig) => rig.manager.start(rig.offer),
    surah: (rig) => rig.manager.start(rig.offer, [113]),
    pause: (rig) => rig.manager.pause(rig.offer.id),
    resume: (rig) => rig.manager.resume(rig.offer.id),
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
