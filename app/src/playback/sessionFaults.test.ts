// Lost networks, damaged files, interruptions and the sleep timer.
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { REPEAT_FOREVER } from './options';
import { fakeSet } from './testing/fakeMedia';
import { World } from './testing/World';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const totalMs = (world, label) =>
  world.heardInFull.reduce((sum, one) => sum + (one.label === label ? one.ms : 0), 0);
const paused = (problem) => ({ playing: false, loading: false, problem });

describe.each(['per-ayah', 'per-surah'])('%s files', (layout) => {
  const reciter = fakeSet('reciter', { layout, durationMs: () => 20_000 });
  const fileOf = (surah, ayah) => (layout === 'per-ayah' ? surah + ayah : surah) + '.mp3';

  test.each([5000, 25_000])(
    'a 15 s outage at %d ms skips nothing, and play resumes by itself',
    async (atMs) => {
      const world = await new World({ reciter }).playFrom('2:2', atMs);
      world.setOnline(false);
      (await world.wait(15_000)).setOnline(true);
      await world.wait(60_000);
      expect(world.state).toMatchObject({ playing: true, loading: false });
      for (const ayah of ['2:2', '2:3', '2:4'])
        expect(Math.abs(totalMs(world, ayah) - 20_000)).toBeLessThan(300);
    },
  );

  test('after 30 s with no sound it pauses, says so on the lock screen, and Play retries there', async () => {
    const world = await new World({ reciter }).playFrom('2:2', 5000);
    world.setOnline(false);
    expect((await world.wait(29_000)).state).toMatchObject({ playing: true, loading: true });
    expect((await world.wait(2000)).state).toMatchObject(paused('offline'));
    expect(world.player.caption.artist).toBe('Download this reciter to listen offline');

    world.setOnline(true);
    expect((await world.wait(5000)).sounding).toBeNull();
    world.session.play();
    expect(Math.abs(totalMs(await world.wait(18_000), '2:2') - 20_000)).toBeLessThan(300);
  });

  test.each(['.mp3', '.json'])(
    'a connection that breaks in mid-%s is waited out, not taken for damage',
    async (ending) => {
      const world = await new World({ reciter, repeatCount: 2 }).playFrom('8:75', 100);
      world.breaksOff = (url) => url.includes('/009') && url.endsWith(ending);
      (await world.wait(30_000)).breaksOff = () => false;
      // By now the next ayah has been fetched again, so it plays through a tunnel.
      (await world.wait(5000)).setOnline(false);
      expect((await world.wait(10_000)).sounding).toBe('9:1');
    },
  );

  test('a stream whose connection dies with no error is opened again where it stopped', async () => {
    const world = await new World({ reciter }).playFrom('2:2', 5000);
    const { engine } = world.player;
    engine.change(() => (engine.phase = 'loading'));
    expect((await world.wait(9000)).sounding).toBe('2:2');
    expect(Math.abs(totalMs(await world.wait(20_000), '2:2') - 20_000)).toBeLessThan(300);
  });

  test('Play offline with no local file gives the message at once', async () => {
    const world = new World({ reciter });
    world.setOnline(false);
    expect((await world.playFrom('2:2', 1)).state).toMatchObject(paused('offline'));
    expect(world.place).toBeNull();
  });

  test('a request that never answers ends in a message, not an endless spinner', async () => {
    const world = new World({ reciter });
    world.latencyMs = () => 1e8;
    expect((await world.playFrom('2:2', 30_001)).state).toMatchObject(paused('offline'));
  });

  test('a download plays offline, with repeats, and without a translation that is not there', async () => {
    const world = new World({ reciter, repeatCount: 2, mode: 'both' });
    world.download(reciter, '114.json', fileOf('114', '005'), fileOf('114', '006'));
    world.setOnline(false);
    await world.playFrom('114:5', 90_000);
    expect(world.heard).toEqual(['114:5', '114:5', '114:6', '114:6']);
    expect(world.state).toMatchObject(paused(null));
  });

  test.each([
    ['missing', () => null],
    ['cut short', (bytes) => bytes.slice(0, 100)],
    ['not audio', (bytes) => new Uint8Array(bytes.length)],
  ])('a file that is %s pauses on its ayah, and Play tries it again', async (_, spoil) => {
    const world = new World({ reciter });
    world.tamper = (url, bytes) => (url.endsWith(fileOf('009', '001')) ? spoil(bytes) : bytes);
    await world.playFrom('8:75', 60_000);
    expect(world.state).toMatchObject(paused('damaged'));
    expect(world.highlighted).toBe('9:1');

    world.tamper = (_, bytes) => bytes;
    world.session.play();
    expect((await world.wait(1000)).sounding).toBe('9:1');
  });

  test('where a partial set runs out it pauses, before any basmala', async () => {
    const world = await new World({ reciter: { ...reciter, coverage: [[1, 7]] } }).playFrom(
      '1:7',
      60_000,
    );
    expect(world.heard).toEqual(['1:7']);
    expect(world.state).toMatchObject({
      ...paused('notRecorded'),
      step: { ref: { surah: 2, ayah: 1 } },
    });
  });

  test.each([
    ['headphones come out', (player) => player.engine.setPlayWhenReady(false)],
    ['a call starts', (player) => player.send('interrupted')],
  ])('when %s at 12 s, it pauses there and stays paused', async (_, interrupt) => {
    const world = await new World({ reciter }).playFrom('2:2', 12_080);
    interrupt(world.player);
    await world.wait(120_000);
    expect(world.state).toMatchObject(paused(null));
    expect(totalMs(world, '2:2')).toBe(12_000);
    expect(world.place.positionMs).toBe(12_000);
    world.session.play();
    expect(totalMs(await world.wait(10_000), '2:2')).toBe(20_000);
  });

  test('headphones that come out during an outage keep it paused afterwards', async () => {
    const world = await new World({ reciter }).playFrom('2:2', 5000);
    world.setOnline(false);
    (await world.wait(3000)).player.engine.setPlayWhenReady(false);
    (await world.wait(3000)).setOnline(true);
    expect((await world.wait(10_000)).state).toMatchObject(paused(null));
    expect(world.sounding).toBeNull();
  });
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
  expect((await world.wait(300)).state.playing).toBe(false);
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
  const world = await new World({ mode: 'both', reciter, translationAudio: undefined }).playFrom(
    '1:2',
    5000,
  );
  expect([world.highlighted, world.state.problem]).toEqual(['1:3', 'notRecorded']);
});

test('missing translation audio pauses translation-only play', async () => {
  const world = await new World({ mode: 'translation', translationAudio: undefined }).playFrom(
    '1:1',
    100,
  );
  expect(world.state).toMatchObject(paused('noTranslation'));
});

test.each([
  [true, 'noRecordings'],
  [false, 'offline'],
])('with no catalogue and online %s, Play says %s', async (online, problem) => {
  const world = new World({ reciter: undefined, hasRecordings: false });
  world.setOnline(online);
  expect((await world.playFrom('1:1', 1)).state).toMatchObject(paused(problem));
});

test('prefetching leaves no gap at 2 s of network delay', async () => {
  const world = new World();
  world.latencyMs = () => 2000;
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
  world.player.startUpMs = 200;
  await world.playFrom('2:2');
  while (world.sounding !== '2:3') await world.wait(1);
  expect((await world.wait(190)).highlighted).toBe('2:2');
  expect((await world.wait(25)).highlighted).toBe('2:3');
});
