// Lost networks, wrong answers, damaged files, interruptions and the sleep timer.
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { REPEAT_FOREVER } from './options';
import { fakeSet } from './testing/fakeMedia';
import { ref, World } from './testing/World';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const AYAH_MS = 20_400;
const expectWhole = (world, label) =>
  expect(Math.abs(world.totalMs(label) - AYAH_MS)).toBeLessThan(300);
const stall = ({ player: { engine } }) => engine.change(() => (engine.phase = 'loading'));

const CAUSES = [
  [404, 'missing'],
  [408, 'serverFailing'],
  [429, 'serverFailing'],
  [500, 'serverFailing'],
  [502, 'serverFailing'],
  [511, 'signInPage'],
  ['a sign-in page', 'signInPage'],
  ['an untyped sign-in page', 'signInPage'],
  ['half, with no length', 'damaged'],
  ['a short file', 'damaged'],
  ['not audio', 'damaged'],
];

describe.each(['per-ayah', 'per-surah'])('%s files', (layout) => {
  const reciter = fakeSet('reciter', { layout, durationMs: () => AYAH_MS });
  const fileOf = (surah, ayah) => (layout === 'per-ayah' ? surah + ayah : surah) + '.mp3';
  const downloadLastTwo = (world) =>
    world.download(reciter, '114.json', fileOf('114', '005'), fileOf('114', '006'));

  test.each([5000, 25_000])(
    'a 15 s outage at %d ms skips nothing, and play resumes by itself',
    async (atMs) => {
      const world = await new World({ reciter }).playFrom('2:2', atMs);
      world.setOnline(false);
      (await world.wait(15_000)).setOnline(true);
      expect((await world.wait(60_000)).status).toBe('sounding');
      for (const ayah of ['2:2', '2:3', '2:4']) expectWhole(world, ayah);
    },
  );

  test('it says that it is reconnecting, pauses after 30 s, and Play retries there', async () => {
    const world = await new World({ reciter }).playFrom('2:2', 5000);
    world.setOnline(false);
    expect((await world.wait(100)).status).toBe('reconnecting');
    expect((await world.wait(29_000)).status).toBe('reconnecting');
    expect((await world.wait(2000)).status).toBe('offline');
    expect(world.player.caption.artist).toBe('offline');

    world.setOnline(true);
    expect((await world.wait(5000)).sounding).toBeNull();
    world.playback.play();
    expectWhole(await world.wait(18_000), '2:2');
  });

  test('Pause while reconnecting pauses for good, and leaves no request behind', async () => {
    const world = await new World({ reciter }).playFrom('2:2', 5000);
    world.server.latencyMs = () => 1e8;
    world.breakStream();
    expect((await world.wait(3000)).status).toBe('reconnecting');
    world.playback.pause();
    expect((await world.wait(10)).server.openRequests).toBe(0);
    await world.wait(60_000);
    expect([world.status, world.sounding]).toEqual(['paused', null]);
  });

  test.each(['.mp3', '.json'])(
    'a connection that breaks in mid-%s is waited out, not taken for damage',
    async (ending) => {
      const world = await new World({ reciter, repeatCount: 2 }).playFrom('8:75', 100);
      world.server.faultAt = (url) =>
        url.includes('/009') && url.endsWith(ending) && 'a broken connection';
      (await world.wait(30_000)).server.faultAt = () => false;
      // By now the next ayah has been fetched again, so it plays through a tunnel.
      (await world.wait(5000)).setOnline(false);
      expect((await world.wait(10_000)).sounding).toBe('9:1');
    },
  );

  test('a stream whose connection dies with no error is opened again where it stopped', async () => {
    const world = await new World({ reciter }).playFrom('2:2', 5000);
    stall(world);
    expect((await world.wait(2000)).status).toBe('reconnecting');
    expect((await world.wait(7000)).sounding).toBe('2:2');
    expectWhole(await world.wait(20_000), '2:2');
  });

  test('a stalled stream is dropped before it is opened again', async () => {
    const world = await new World({ reciter }).playFrom('2:2', 5000);
    stall(world);
    world.server.latencyMs = () => 1e8;
    await world.wait(8100);
    expect(world.player.engine.tracks).toMatchObject([{ url: expect.stringContaining('silence') }]);
  });

  test('Play offline with no local file gives the message at once', async () => {
    const world = new World({ reciter });
    world.setOnline(false);
    expect((await world.playFrom('2:2', 1)).status).toBe('offline');
    expect(world.place).toBeNull();
  });

  test.each(['.json', '.mp3'])('a %s that never comes ends in a message', async (ending) => {
    const world = new World({ reciter });
    world.server.latencyMs = (url) => (url.endsWith(ending) ? 1e8 : 40);
    expect((await world.playFrom('2:2', 19_000)).status).toBe('offline');
  });

  test.each(CAUSES)('%s on pressing Play is at once named as %s', async (fault, problem) => {
    for (const ending of ['.mp3', '.json']) {
      const world = new World({ reciter });
      world.server.faultAt = (url) => url.endsWith(ending) && fault;
      expect((await world.playFrom('2:2', 1000)).status).toBe(problem);
      expect([world.highlighted, world.sounding]).toEqual(['2:2', null]);
    }
  });

  test.each(CAUSES)(
    '%s in mid-play pauses on its ayah as %s, and Play tries again',
    async (fault, problem) => {
      const world = new World({ reciter });
      world.server.faultAt = (url) => url.endsWith(fileOf('009', '001')) && fault;
      await world.playFrom('8:75', 60_000);
      expect([world.status, world.highlighted, world.spoken]).toEqual([problem, '9:1', ['8:75']]);

      world.server.faultAt = () => false;
      world.playback.play();
      expectWhole(await world.wait(25_000), '9:1');
    },
  );

  test('a problem clears when the listener goes elsewhere', async () => {
    const world = new World({ reciter });
    world.server.faultAt = () => 404;
    (await world.playFrom('2:2', 1000)).playback.moveTo(ref('18:1'));
    expect(world.status).toBe('paused');
  });

  test('a stream that ends early under its full length is not followed by the next ayah', async () => {
    const world = await new World({ reciter }).playFrom('8:75', 5000);
    world.player.engine.goTo(1);
    await world.wait(20_000);
    expect(world.spoken).toEqual(['8:75', '8:75', '9:1']);
    expectWhole(world, '8:75');
  });

  test('a download plays offline, with repeats, and without a translation that is not there', async () => {
    const world = new World({ reciter, repeatCount: 2, mode: 'both' });
    downloadLastTwo(world);
    world.setOnline(false);
    await world.playFrom('114:5', 90_000);
    expect(world.spoken).toEqual(['114:5', '114:5', '114:6', '114:6']);
    expect(world.status).toBe('paused');
  });

  test('a download plays by its own timings, whatever the server now holds', async () => {
    const replaced = { ...reciter, revision: '2', voice: 2, durationMs: () => 6000 };
    for (const held of [replaced, { ...reciter, coverage: [] }]) {
      const world = new World({ reciter: held });
      downloadLastTwo(world);
      expect((await world.playFrom('114:5', AYAH_MS - 100)).highlighted).toBe('114:5');
      expect((await world.wait(30_000)).heardInFull).toMatchObject([
        { label: '114:5', voice: 1, ms: AYAH_MS },
        { label: '114:6', voice: 1, ms: AYAH_MS },
      ]);
    }
  });

  test.each([
    [true, 'paused'],
    [false, 'damaged'],
  ])(
    'a download that will not play gives way to the network, if online: %s',
    async (online, status) => {
      const world = new World({ reciter });
      downloadLastTwo(world);
      const path = `reciter/${fileOf('114', '005')}`;
      world.downloads.contents.set(path, new Uint8Array(world.downloads.contents.get(path).length));
      world.setOnline(online);
      expect((await world.playFrom('114:5', 60_000)).status).toBe(status);
      expect(world.spoken).toEqual(online ? ['114:5', '114:6'] : []);
    },
  );

  test('a download that vanishes once it is queued is fetched instead', async () => {
    const world = new World({ reciter });
    world.download(reciter, '009.json', fileOf('009', '001'));
    (await world.playFrom('8:75', 5000)).downloads.contents.clear();
    expectWhole(await world.wait(40_000), '9:1');
  });

  test('a new revision brings new timings with its audio, and nothing cached from before', async () => {
    const world = await new World({ reciter, repeatCount: 2 }).playFrom('2:2', 25_000);
    world.playback.pause();
    world.configure({ reciter: { ...reciter, revision: '2', voice: 2, silenceMs: 2400 } });
    await world.playFrom('2:2', 2000);
    expect([world.heardInFull.at(-1).voice, world.state.word]).toEqual([2, null]);
  });

  test('Next does not wait for a prefetch that hangs', async () => {
    const world = new World({ reciter, repeatCount: 2 });
    await world.playFrom('2:2', 130);
    world.server.latencyMs = () => 1e8;
    (await world.wait(2000)).server.latencyMs = () => 40;
    for (const ayah of ['2:3', '2:4']) {
      world.playback.next();
      expect((await world.wait(200)).sounding).toBe(ayah);
    }
    expect((await world.wait(1000)).server.openRequests).toBe(0);
  });

  test('where a partial set runs out it pauses, before any basmala', async () => {
    const world = new World({ reciter: { ...reciter, coverage: [[1, 7]] } });
    await world.playFrom('1:7', 60_000);
    expect([world.heard, world.status]).toEqual([['1:7'], 'notRecorded']);
    expect(world.state.step.ref).toEqual(ref('2:1'));
  });

  test.each([
    ['headphones come out', (player) => player.engine.setPlayWhenReady(false)],
    ['a call starts', (player) => player.send('interrupted')],
  ])('when %s at 12 s, it pauses there and stays paused', async (_, interrupt) => {
    const world = await new World({ reciter }).playFrom('2:2', 12_080);
    interrupt(world.player);
    expect((await world.wait(120_000)).status).toBe('paused');
    expect([world.totalMs('2:2'), world.place.positionMs]).toEqual([12_000, 12_000]);
    world.playback.play();
    expect((await world.wait(10_000)).totalMs('2:2')).toBe(AYAH_MS);
  });

  test('headphones that come out during an outage keep it paused afterwards', async () => {
    const world = await new World({ reciter }).playFrom('2:2', 5000);
    world.setOnline(false);
    (await world.wait(3000)).player.engine.setPlayWhenReady(false);
    (await world.wait(3000)).setOnline(true);
    await world.wait(10_000);
    expect([world.status, world.sounding]).toEqual(['paused', null]);
  });

  test('in Both, a server that has gone silent holds up a download once, and briefly', async () => {
    const short = { ...reciter, durationMs: () => 3000 };
    const world = new World({ reciter: short, mode: 'both' });
    const ayahs = ['002', '003', '004', '005', '006'];
    world.download(short, '114.json', ...ayahs.map((ayah) => fileOf('114', ayah)));
    world.server.latencyMs = () => 1e8;
    await world.playFrom('114:2', 5 * 3000 + 2100);
    expect([world.finished, world.spoken.length]).toEqual([1, 5]);
  });
});

test('in Both, translations come back when their server does', async () => {
  const world = new World({ mode: 'both' });
  world.server.faultAt = (url) => url.includes('english') && 500;
  (await world.playFrom('2:2', 10_000)).server.faultAt = () => false;
  expect(world.spoken).toEqual(['2:2', '2:3', '2:4', '2:5']);
  expect((await world.wait(90_000)).spoken.slice(-2).join()).toContain('translated');
});

test('a file of the right size with other bytes is never played from the cache', async () => {
  const reciter = fakeSet('reciter');
  const world = await new World({ reciter }).playFrom('2:2', 60);
  await world.wait(30);
  world.server.sets.set('reciter', { ...reciter, voice: 2 });
  await world.wait(10_000);
  expect([world.spoken, world.status]).toEqual([['2:2'], 'damaged']);
});

test('offline in Translation mode, the problem is the translation’s', async () => {
  const world = new World({ mode: 'translation' });
  world.setOnline(false);
  await world.playFrom('2:2', 1);
  expect([world.status, world.highlighted]).toEqual(['offline', '2:2 translated']);
});

test('the sleep timer pauses after 15 minutes by the clock, at 2x on infinite repeat', async () => {
  const world = new World({ speed: 2, repeatCount: REPEAT_FOREVER, sleepAt: Date.now() + 900_000 });
  expect((await world.playFrom('2:2', 899_900)).sounding).toBe('2:2');
  expect((await world.wait(200)).sounding).toBeNull();
  expect(world.config.sleepAt).toBeNull();
});

test('the sleep timer also goes by the player’s events, when timers lag the clock', async () => {
  const world = await new World({ sleepAt: Date.now() + 900_000 }).playFrom('2:2', 1000);
  vi.setSystemTime(Date.now() + 900_000);
  expect((await world.wait(300)).status).toBe('paused');
});

test('missing translation audio is passed over in "both", with the notice when it is reached', async () => {
  const translationAudio = fakeSet('english', { coverage: [[1, 1]] });
  const world = await new World({ mode: 'both', translationAudio }).playFrom('1:1', 8500);
  expect(world.notices).toBe(0);
  expect((await world.wait(2000)).heard).toEqual(['1:1', '1:1 translated', '1:2', '1:3']);
  expect(world.notices).toBe(1);
});

test('a set that runs out after a missing translation pauses on the ayah that it lacks', async () => {
  const reciter = fakeSet('reciter', { coverage: [[1, 2]] });
  const world = new World({ mode: 'both', reciter, translationAudio: undefined });
  await world.playFrom('1:2', 5000);
  expect([world.highlighted, world.status]).toEqual(['1:3', 'notRecorded']);
});

test('missing translation audio pauses translation-only play', async () => {
  const world = new World({ mode: 'translation', translationAudio: undefined });
  expect((await world.playFrom('1:1', 100)).status).toBe('noTranslation');
});

test.each([
  [true, 'noRecordings'],
  [false, 'offline'],
])('with no catalogue and online %s, Play says %s', async (online, problem) => {
  const world = new World({ reciter: undefined, hasRecordings: false });
  world.setOnline(online);
  expect((await world.playFrom('1:1', 1)).status).toBe(problem);
});

test('prefetching leaves no gap at 2 s of network delay', async () => {
  const world = new World();
  world.server.latencyMs = () => 2000;
  await world.playFrom('2:2', 64_000);
  expect(world.heardInFull.reduce((sum, { wallMs }) => sum + wallMs, 0)).toBe(60_000);
});

test('a full disk still streams each ayah', async () => {
  const world = new World();
  world.cache.write = () => Promise.reject(new Error('No space'));
  expect((await world.playFrom('2:2', 9000)).heard).toEqual(['2:2', '2:3', '2:4']);
});

test('the highlight waits for a file whose sound is slow to reach the speaker', async () => {
  const world = new World();
  Object.assign(world.player, { seamless: false, startUpMs: 200 });
  await world.playFrom('2:2');
  while (world.sounding !== '2:3') await world.wait(1);
  expect((await world.wait(190)).highlighted).toBe('2:2');
  expect((await world.wait(25)).highlighted).toBe('2:3');
});
