// The order of play, in both file layouts.
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { REPEAT_FOREVER } from './options';
import { fakeSet } from './testing/fakeMedia';
import { LEAK_MS, nameStep, range, ref, World } from './testing/World';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

// An added basmala is the set's 1:1.
const B = '1:1';
const startOf = (list, expected) => expect(list.slice(0, expected.length)).toEqual(expected);

describe.each(['per-ayah', 'per-surah'])('%s files', (layout) => {
  const worldWith = (config = {}, set = {}) =>
    new World({ reciter: fakeSet('reciter', { layout, ...set }), ...config });

  test.each([
    ['112:1', {}, [B, '112:1', '112:2']],
    ['1:1', {}, ['1:1', '1:2']],
    ['2:286', {}, ['2:286', B, '3:1']],
    ['8:75', {}, ['8:75', '9:1']],
    ['112:1', { repeatCount: 3 }, [B, '112:1', '112:1', '112:1', '112:2']],
    ['112:4', { repeatCount: 3 }, ['112:4', '112:4', '112:4', B, '113:1']],
    [
      '112:1',
      { range: range('112:1', '112:4') },
      [B, '112:1', '112:2', '112:3', '112:4', B, '112:1'],
    ],
    ['112:1', { range: range('112:1', '112:2') }, [B, '112:1', '112:2', '112:1', '112:2', '112:1']],
    ['112:4', { range: range('112:4', '113:1') }, ['112:4', B, '113:1', '112:4']],
    ['1:1', { mode: 'both', repeatCount: 2 }, ['1:1', '1:1', '1:1 translated', '1:2']],
    [
      '112:1',
      { mode: 'translation', repeatCount: 2 },
      ['112:1 translated', '112:1 translated', '112:2 translated'],
    ],
    ['1:1', { mode: 'both', reciteBack: 1 }, ['1:1', 'silence', '1:1 translated', '1:2']],
  ])('play %s with %j', async (from, config, order) => {
    const world = await worldWith(config).playFrom(from, 25_000);
    startOf(world.heard, order);
    expect(world.heardInFull.slice(0, order.length).map(({ ms }) => ms)).toEqual(
      order.map(() => 3000),
    );
  });

  test('114:6 plays to the end of its file, then playback stops', async () => {
    const world = await worldWith().playFrom('114:6', 10_000);
    expect(world.heardInFull).toMatchObject([{ label: '114:6', ms: 3000 }]);
    expect(world.status).toBe('paused');
    expect(world.place).toEqual({ ...ref('114:6'), positionMs: 0 });
  });

  test('looping one ayah never highlights or sounds the next', async () => {
    const world = await worldWith({ range: range('36:2', '36:2') }).playFrom('36:2', 20_000);
    expect(world.shown.map(nameStep)).toEqual(['36:2']);
    expect(world.heardInFull.map(({ label }) => label)).toEqual(Array(7).fill('36:2'));
  });

  test('1.5x in the second of three repeats keeps the count, and survives the loop', async () => {
    const world = await worldWith({ repeatCount: 3, range: range('2:2', '2:3') }).playFrom(
      '2:2',
      4500,
    );
    world.configure({ speed: 1.5 });
    expect((await world.wait(100)).state.step.play).toBe(2);
    await world.wait(13_000);
    startOf(world.heard, ['2:2', '2:2', '2:2', '2:3', '2:3', '2:3', '2:2']);
    expect(world.heardInFull[6].wallMs).toBe(2000);
  });

  test('after five quick Nexts whose loads finish out of order, only 2:6 sounds', async () => {
    const world = worldWith({ repeatCount: 2 });
    let delayMs = 900;
    world.server.latencyMs = () => Math.max(10, (delayMs -= 130));
    world.playback.restore({ ...ref('2:1'), positionMs: 500 });
    world.playback.play();
    for (let tap = 0; tap < 5; tap++) (await world.wait(200 / (tap + 1))).playback.next();
    expect((await world.wait(3000)).heard).toEqual(['2:6']);
  });

  test('an infinite loop keeps advancing, and an infinite repeat holds until Next', async () => {
    const world = await worldWith({ range: range('2:2', '2:4') }).playFrom('2:2', 900_000);
    expect(world.heard.length).toBeGreaterThanOrEqual(299);
    world.configure({ repeatCount: REPEAT_FOREVER });
    const held = world.highlighted;
    expect(new Set((await world.wait(60_000)).heard.slice(-19))).toEqual(new Set([held]));
    world.playback.next();
    expect((await world.wait(500)).sounding).not.toBe(held);
  });

  test.each([
    [1, 8016],
    [2, 4008],
  ])('at %dx, the pause to recite back an 8 s ayah takes %d ms', async (speed, wallMs) => {
    const world = await worldWith({ reciteBack: 1, speed }, { durationMs: () => 8016 }).playFrom(
      '2:2',
      20_000,
    );
    expect(world.heardInFull[1]).toMatchObject({ label: 'silence', wallMs });
  });

  test.each([
    [{ repeatCount: 2 }, ['2:2', '2:2', '2:3', '2:3']],
    [{ mode: 'both' }, ['2:2', '2:2 translated', '2:3']],
    [{ mode: 'translation' }, ['2:2', '2:2 translated', '2:3 translated']],
    [{ range: range('2:2', '2:3') }, ['2:2', '2:3', '2:2']],
    [{ reciteBack: 0.5 }, ['2:2', 'silence', '2:3']],
  ])('%j set in mid-ayah leaves that ayah unbroken', async (change, order) => {
    const world = await worldWith().playFrom('2:2', 1500);
    world.configure(change);
    await world.wait(12_000);
    startOf(
      world.heardInFull.map(({ label }) => label),
      order,
    );
    expect(world.heardInFull[0].ms).toBeGreaterThanOrEqual(3000 - LEAK_MS);
  });

  test('a loop elsewhere starts at once, and Next and Previous wrap inside it', async () => {
    const world = await worldWith().playFrom('2:2', 1000);
    world.configure({ range: range('36:3', '36:5') });
    expect((await world.wait(500)).sounding).toBe('36:3');
    world.playback.previous();
    expect((await world.wait(500)).sounding).toBe('36:5');
    world.playback.next();
    expect((await world.wait(500)).sounding).toBe('36:3');
  });

  test.each([
    [7000, '2:4'],
    [8000, '2:5'],
  ])('Previous %d ms into a file with 6 s of silence plays %s', async (atMs, expected) => {
    const world = await worldWith({}, { durationMs: () => 12_000, silenceMs: 6000 }).playFrom(
      '2:5',
      atMs,
    );
    world.playback.previous();
    await world.wait(500);
    expect(world.heard).toEqual(['2:5', expected]);
  });

  test('a new reciter restarts the ayah, and keeps the speed and the pause', async () => {
    const world = await worldWith({ speed: 1.5 }).playFrom('2:2', 1000);
    world.playback.pause();
    world.configure({ reciter: fakeSet('other', { layout, durationMs: () => 6000 }) });
    expect((await world.wait(1000)).sounding).toBeNull();
    world.playback.play();
    expect((await world.wait(5000)).heardInFull[1]).toMatchObject({
      label: '2:2',
      ms: 6000,
      wallMs: 4000,
    });
  });

  test('killed 7 s into 18:10, it comes back there, paused, with nothing loaded', async () => {
    const long = { durationMs: () => 24_000 };
    const { place } = await worldWith({}, long).playFrom('18:10', 7100);
    expect(place).toMatchObject(ref('18:10'));
    expect(place.positionMs).toBeGreaterThan(4000);

    const world = worldWith({}, long);
    world.playback.restore(place);
    expect((await world.wait(1000)).state).toMatchObject({
      step: { ref: ref('18:10') },
      phase: { is: 'paused' },
    });
    expect(world.player.engine.tracks).toEqual([]);
    world.playback.play();
    expect((await world.wait(24_000)).heardInFull[0]).toMatchObject({
      label: '18:10',
      ms: 24_000 - place.positionMs,
    });
  });

  test('a word is marked from its start until the next one starts', async () => {
    const world = await worldWith({}, { silenceMs: 500 }).playFrom('2:2', 400);
    expect(world.state.word).toBeNull();
    expect((await world.wait(300)).state.word).toEqual([1, 1]);
    expect((await world.wait(2200)).state.word).toEqual([2, 2]);
  });

  test.each([
    ['while it loads', 0],
    ['while it sounds', 1000],
  ])('Next during the basmala, %s, goes to ayah 1', async (_, atMs) => {
    for (const ownBasmala of layout === 'per-surah' ? [false, true] : [false]) {
      const world = await worldWith({}, { ownBasmala }).playFrom('112:1', atMs);
      world.playback.next();
      expect((await world.wait(4000)).heard.slice(-2)).toEqual(['112:1', '112:2']);
      world.playback.pause();
    }
  });

  test('an ayah that finished where the set ends plays again from its start', async () => {
    const set = { coverage: [[262, 262]] };
    const world = worldWith({ repeatCount: 2 }, set);
    await world.playFrom('2:255', 7000);
    expect([world.status, world.place]).toEqual([
      'notRecorded',
      { ...ref('2:255'), positionMs: 0 },
    ]);
    world.playback.play();
    expect((await world.wait(7000)).totalMs('2:255')).toBe(12_000);
  });

  test('a place saved at an ayah’s last moment starts that ayah again', async () => {
    const world = worldWith();
    world.playback.restore({ ...ref('2:255'), positionMs: 2999 });
    world.playback.play();
    expect((await world.wait(4000)).totalMs('2:255')).toBe(3000);
  });

  test('a restored place outside the loop gives the loop’s start', async () => {
    const world = worldWith({ range: range('36:3', '36:4') });
    world.playback.restore({ ...ref('18:10'), positionMs: 1000 });
    world.playback.play();
    expect((await world.wait(7000)).heard).toEqual(['36:3', '36:4', '36:3']);
  });

  test.each([
    [{ reciteBack: 2 }, { reciteBack: 0 }, 200, '2:3'],
    [{ reciteBack: 2 }, { reciteBack: 0.5 }, 1600, '2:3'],
    [{ mode: 'both' }, { mode: 'recitation' }, 200, '2:3'],
    [{ mode: 'translation' }, { mode: 'recitation' }, 200, '2:3'],
  ])('%j changed to %j during its own step takes effect at once', async (was, now, ms, heard) => {
    const world = await worldWith(was).playFrom('2:2', 3500);
    world.configure(now);
    expect((await world.wait(ms)).sounding).toBe(heard);
  });

  test('a stand-in recites only what the favourite lacks', async () => {
    const coverage = [
      [8, 9],
      [12, 12],
    ];
    const world = await worldWith({ repeatCount: 2 }, { coverage }).playFrom('2:2', 7000);
    expect([world.status, world.highlighted]).toEqual(['notRecorded', '2:3']);
    world.configure({
      standIn: { reciter: fakeSet('other', { layout, voice: 2 }), at: ref('2:3') },
    });
    world.configure({ repeatCount: 1 });
    world.playback.play();
    await world.wait(12_000);
    expect(world.heardInFull.slice(2).map(({ label, voice }) => `${label} by ${voice}`)).toEqual([
      '2:3 by 2',
      '2:4 by 2',
      '2:5 by 1',
      '2:6 by 2',
    ]);
  });

  test('a passage plays once', async () => {
    const world = await worldWith({ range: range('36:1', '36:2'), loopCount: 1 }).playFrom(
      '36:1',
      20_000,
    );
    expect(world.heard).toEqual([B, '36:1', '36:2']);
    expect(world.finished).toBe(1);
  });

  test('the lock screen names the ayah and reciter, and its buttons work', async () => {
    const world = await worldWith().playFrom('2:2', 4000);
    expect(world.player.caption).toEqual({ title: '2:3', artist: 'reciter' });
    for (const [button, sounding] of [
      ['next', '2:4'],
      ['pause', null],
      ['previous', null],
      ['play', '2:3'],
    ]) {
      world.player.send(button);
      expect((await world.wait(300)).sounding).toBe(sounding);
    }
  });
});

describe('a per-surah file', () => {
  const reciter = fakeSet('reciter', { layout: 'per-surah', ownBasmala: true });

  test('plays straight through with no seek, its own basmala heard once under the header', async () => {
    const world = await new World({ reciter }).playFrom('112:1', 20_000);
    startOf(world.heard, [
      'own basmala',
      '112:1',
      '112:2',
      '112:3',
      '112:4',
      'own basmala',
      '113:1',
    ]);
    startOf(world.shown.map(nameStep), ['B', '112:1', '112:2', '112:3', '112:4', 'B', '113:1']);
    expect(world.player.engine.seeks).toEqual([]);
  });

  test('is sought once, to where play starts', async () => {
    const world = await new World({ reciter }).playFrom('36:3', 60_000);
    expect(world.player.engine.seeks).toEqual([8400]);
  });

  test('runs on uncut when a repeat is set and taken back', async () => {
    const world = await new World({ reciter }).playFrom('36:3', 1000);
    world.configure({ repeatCount: 3 });
    (await world.wait(500)).configure({ repeatCount: 1 });
    await world.wait(6000);
    expect(world.heardInFull.map(({ loading }) => loading)).toEqual([1, 1, 1]);
  });
});

test.each([
  ['includes its own', { basmalaIncluded: true }],
  ['has no 1:1', { coverage: [[8, 6236]] }],
])('no basmala is added to a set that %s', async (_, set) => {
  const world = await new World({ reciter: fakeSet('reciter', set) }).playFrom('112:1', 5000);
  expect(world.heard).toEqual(['112:1', '112:2']);
});

test('a loop of a whole streamed surah goes round with no break', async () => {
  const reciter = fakeSet('surahs', { layout: 'per-surah', ownBasmala: true });
  const world = new World({ reciter, range: range('108:1', '108:3'), speed: 0.5 });
  await world.playFrom('108:1', 60_000);
  const round = ['own basmala', '108:1', '108:2', '108:3'];
  expect(world.heardInFull.slice(0, 8).map(({ label }) => label)).toEqual([...round, ...round]);
});
