import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { formatRef, refOfNumber, refsInRange } from '@core/reference';
import { PLAY_MODES, RECITE_BACK_FACTORS } from './options';
import { nextStep } from './plan';
import { wantsSound } from './state';
import { fakeSet } from './testing/fakeMedia';
import { FAULTS } from './testing/FakeServer';
import { nameStep, range, World } from './testing/World';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const durationMs = ({ surah, ayah }) => 1008 + ((surah * 7 + ayah * 13) % 20) * 96;
const RECITERS = [
  fakeSet('ayahs', { durationMs }),
  fakeSet('surahs', { durationMs, layout: 'per-surah' }),
  fakeSet('surahs-with-basmala', { durationMs, layout: 'per-surah', ownBasmala: true }),
];

const options = {
  reciter: fc.constantFrom(...RECITERS),
  mode: fc.constantFrom(...PLAY_MODES),
  speed: fc.constantFrom(0.5, 1, 1.35, 2),
  repeatCount: fc.constantFrom(1, 1, 1, 2, 3, -1),
  buildUp: fc.boolean(),
  reciteBack: fc.constantFrom(0, 0, ...RECITE_BACK_FACTORS),
  range: fc.constantFrom(
    null,
    null,
    range('108:1', '108:3'),
    range('108:2', '109:2'),
    range('110:1', '110:1'),
  ),
};

const anyAction = fc.oneof(
  fc.constantFrom('play', 'play', 'pause', 'next', 'previous').map((command) => ({ command })),
  fc.integer({ min: 6205, max: 6216 }).map((number) => ({ moveTo: refOfNumber(number) })),
  fc
    .oneof(...Object.entries(options).map(([key, value]) => fc.record({ [key]: value })))
    .map((change) => ({ change })),
  fc.constantFrom(false, ...Object.keys(FAULTS)).map((answer) => ({ answer })),
  fc.constantFrom(1, 2).map((word) => ({ word })),
  fc.boolean().map((online) => ({ online })),
  fc.constantFrom('unplug', 'call', 'break', 'stall', 'cache emptied').map((fault) => ({ fault })),
);

function act(world, { command, moveTo, change, online, fault, answer, word }) {
  const { engine } = world.player;
  if (word) world.playback.moveToWord(word);
  if (answer !== undefined) world.server.faultAt = () => answer;
  if (fault === 'cache emptied') world.cache.contents.clear();
  if (fault === 'stall' && engine.running && !engine.track.url.startsWith('memory:'))
    engine.change(() => (engine.phase = 'loading'));
  if (command) world.playback[command]();
  if (moveTo && !world.config.range) world.playback.moveTo(moveTo);
  if (change) world.configure(change);
  if (online !== undefined) world.setOnline(online);
  if (fault === 'unplug') world.player.engine.setPlayWhenReady(false);
  if (fault === 'call') world.player.send('interrupted');
  if (fault === 'break' && world.player.engine.running) world.player.engine.fail();
}

const LATEST_EVENT_MS = 120;
const SLOWEST_COMMAND_MS = 4;
const SAMPLE_MS = 10;

function unreliableWorld(config, delays) {
  const world = new World(config);
  world.player.seamless = delays[0] % 2 === 0;
  let drawn = 0;
  const upTo = (most) => () => delays[drawn++ % delays.length] % (most + 1);
  world.player.eventDelayMs = upTo(LATEST_EVENT_MS);
  world.player.commandDelayMs = upTo(SLOWEST_COMMAND_MS);
  world.server.latencyMs = upTo(700);
  return world;
}

const soundsOf = (name) => (name === 'B' ? ['1:1', 'own basmala'] : [name]);

/** Far enough into a file for any late event to have come, so the session knows which repeat it is. */
const isSettled = (world) =>
  world.status === 'sounding' &&
  soundsOf(world.highlighted).includes(world.sounding) &&
  world.heardInFull.at(-1)?.loading === world.player.engine.loadings &&
  world.heardInFull.at(-1).wallMs > LATEST_EVENT_MS + 4 * SAMPLE_MS &&
  world.heardInFull.at(-1).label === world.sounding;

/** Waits, and fails if the highlight and the sound disagree for longer than an event can be late. */
async function waitInStep(world, ms, apart = { ms: 0 }) {
  for (let waited = 0; waited < ms; waited += SAMPLE_MS) {
    await world.wait(SAMPLE_MS);
    const agree =
      (world.sounding === null && world.status !== 'sounding') ||
      (wantsSound(world.state.phase) && soundsOf(world.highlighted).includes(world.sounding)) ||
      (world.sounding === 'silence' && ['loading', 'reconnecting'].includes(world.status));
    apart.ms = agree ? 0 : apart.ms + SAMPLE_MS;
    if (apart.ms > LATEST_EVENT_MS + 2 * SAMPLE_MS)
      throw new Error(`${world.sounding} sounds while ${world.highlighted} is ${world.status}`);
  }
}

test('under random commands, late events and failures, the highlight is what sounds and the order is the plan’s', () =>
  fc.assert(
    fc.asyncProperty(
      fc.record(options),
      fc.array(fc.tuple(anyAction, fc.oneof(fc.nat(60), fc.nat(4000))), {
        maxLength: 14,
        size: 'max',
      }),
      fc.array(fc.nat(10_000), { minLength: 7, maxLength: 23 }),
      async (config, actions, delays) => {
        vi.clearAllTimers();
        const world = unreliableWorld(config, delays);
        await world.playFrom(formatRef(config.range?.from ?? { surah: 108, ayah: 1 }));
        for (const [action, gapMs] of actions) {
          await waitInStep(world, gapMs);
          act(world, action);
        }

        // Left alone, it must sound again and then follow the plan exactly.
        world.setOnline(true);
        world.server.faultAt = () => false;
        // Resuming just before an ayah's end, a slow server would rightly leave a gap.
        world.server.latencyMs = () => 20;
        // A stall, or a queue of files that have vanished, takes this long to be found out.
        (await world.wait(20_000)).playback.play();
        for (let waited = 0; !isSettled(world); waited += SAMPLE_MS) {
          expect(waited).toBeLessThan(5000);
          await world.wait(SAMPLE_MS);
        }
        const heardBefore = world.heardInFull.length;
        let step = world.state.step;
        await waitInStep(world, 14_000);

        const heard = world.heardInFull.slice(heardBefore);
        expect(heard.length).toBeGreaterThan(0);
        for (const { label } of heard) {
          step = nextStep(world.config, step);
          expect(soundsOf(nameStep(step))).toContain(label);
        }
        expect(world.server.openRequests).toBeLessThanOrEqual(2);
        expect(world.player.overlaps).toBe(0);
        expect(world.cache.openUrls.size).toBeLessThanOrEqual(20);
      },
    ),
    { numRuns: Number(process.env.RUNS ?? 60) },
  ));

test.each(RECITERS)(
  'all 6,236 ayahs of $id are heard once and in order, with a bounded queue',
  async (reciter) => {
    const world = await new World({ reciter, speed: 2 }).playFrom('1:1');
    let [longestQueue, mostOpen, mostTimers] = [0, 0, 0];
    while (wantsSound(world.state.phase)) {
      await world.wait(20_000);
      longestQueue = Math.max(longestQueue, world.player.engine.tracks.length);
      mostOpen = Math.max(mostOpen, world.cache.openUrls.size);
      mostTimers = Math.max(mostTimers, vi.getTimerCount());
    }
    const basmala = reciter.ownBasmala ? 'own basmala' : '1:1';
    const expected = refsInRange(range('1:1', '114:6')).flatMap((ref) =>
      ref.ayah === 1 && ref.surah !== 1 && ref.surah !== 9
        ? [basmala, formatRef(ref)]
        : [formatRef(ref)],
    );
    expect(expected).toHaveLength(6236 + 112);
    expect(world.heard).toEqual(expected);
    expect(Math.max(longestQueue, mostOpen, mostTimers)).toBeLessThanOrEqual(21);
    expect((await world.wait(100)).cache.openUrls.size).toBe(0);
  },
);

test('after two hours of stalls and late events, the last boundary is as exact as the first', async () => {
  const world = new World({
    reciter: fakeSet('surahs', { layout: 'per-surah', durationMs: () => 24_000 }),
  });
  world.player.eventDelayMs = () => 200;
  const { engine } = world.player;
  async function nextBoundaryLeadMs() {
    const { ayah } = world.state.step.ref;
    while (world.state.step.ref.ayah === ayah) await world.wait(1);
    return ayah * 24_000 - engine.positionMs;
  }
  await world.playFrom('2:2', 1000);
  const firstMs = await nextBoundaryLeadMs();
  for (let minute = 0; minute < 120; minute++) {
    engine.change(() => (engine.phase = 'loading'));
    await world.wait(4321);
    engine.change(() => (engine.phase = 'ready'));
    await world.wait(55_679);
  }
  // Playback moves this early, since the new ayah has yet to be drawn.
  const drawingMs = expect.closeTo(24, -0.7);
  expect([firstMs, await nextBoundaryLeadMs()]).toEqual([drawingMs, drawingMs]);
});
