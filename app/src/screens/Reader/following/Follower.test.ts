import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { Follower } from './Follower';

const VIEW = 650;
const ROW = 200;
const TALL_AYAH = 50;
const TALL = 3000;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** A Reader of surah 2 following `ayah`. Its tall ayah's height is known only once it has been near. */
function reader(ayah) {
  const topOf = (ayah) => (ayah - 1) * ROW + (ayah > TALL_AYAH ? TALL - ROW : 0);
  const page = {
    top: topOf(ayah),
    away: false,
    open: 2,
    underWay: true,
    voice: { step: { kind: 'recitation', ref: { surah: 2, ayah } }, word: null, progress: 0 },
    recite(ayah, progress = 0, surah = 2) {
      const { step } = page.voice;
      const same = step.ref.ayah === ayah && step.ref.surah === surah;
      page.voice = { step: same ? step : { ...step, ref: { surah, ayah } }, word: null, progress };
    },
    async wait(ms) {
      for (let waited = 0; waited < ms; waited += 250) {
        follower.update();
        await vi.advanceTimersByTimeAsync(250);
      }
    },
    swipe(distance) {
      follower.hold('touch');
      follower.pushed();
      page.top += distance;
      follower.scrolled();
      follower.release('touch');
    },
    topOf,
  };
  const follower = new Follower({
    voice: () => page.voice,
    isUnderWay: () => page.underWay,
    openSurah: () => page.open,
    open: ({ surah }) => (page.open = surah),
    onAway: (away) => (page.away = away),
  });
  follower.attach({
    surah: 2,
    visible: () => ({ top: page.top, height: VIEW }),
    topAyah: () => 1,
    scrollTo: (top) => (page.top = top),
    jumpTo: async ({ ref }) => void (page.top = topOf(ref.ayah)),
    focusOf({ step: { ref }, progress }) {
      const measured = ref.ayah === TALL_AYAH && Math.abs(page.top - topOf(ref.ayah)) < TALL;
      const row = { top: topOf(ref.ayah), height: measured ? TALL : ROW };
      return { row, text: { ...row, height: row.height - 80 }, spoken: progress };
    },
  });
  return { page, follower };
}

const DISTANCES = [5, 30, 100, 200, 330, 520, 700, 2000].flatMap((far) => [far, -far]);

test.each(
  DISTANCES.flatMap((distance) => [
    [distance, 20],
    [distance, TALL_AYAH],
  ]),
)('a swipe of %i px in ayah %i is never undone', async (distance, ayah) => {
  const { page } = reader(ayah);
  page.recite(ayah, 0.5);
  await page.wait(2000);
  page.swipe(distance);
  const left = page.top;
  await page.wait(5000);
  expect(page.top).toBe(left);
});

test('after a nudge it goes on following, and after a scroll away it waits', async () => {
  for (const [distance, away] of [
    [-60, false],
    [400, true],
  ]) {
    const { page } = reader(20);
    await page.wait(1000);
    page.swipe(distance);
    const left = page.top;
    page.recite(30);
    await page.wait(2000);
    expect([page.away, page.top]).toEqual([away, away ? left : page.topOf(30)]);
  }
});

test.each(['touch', 'drag'])('the list never moves under a resting finger (%s)', async (hold) => {
  const { page, follower } = reader(20);
  follower.hold(hold);
  page.recite(23);
  await page.wait(10_000);
  expect(page.top).toBe(page.topOf(20));
  follower.release(hold);
  await page.wait(500);
  expect(page.top).toBe(page.topOf(23));
});

test('going back to a far, tall ayah lands at the word being recited', async () => {
  const { page, follower } = reader(TALL_AYAH);
  page.swipe(-8000);
  page.recite(TALL_AYAH, 0.7);
  follower.resume();
  await vi.advanceTimersByTimeAsync(0);
  const voiceAt = page.topOf(TALL_AYAH) + (TALL - 80) * 0.7 - page.top;
  expect(voiceAt / VIEW).toBeCloseTo(0.3);
});

test('it crosses surahs with playback or a command, and never when away or lying paused', async () => {
  const opens = async (change) => {
    const { page, follower } = reader(20);
    page.recite(1, 0, 3);
    change(page, follower);
    await page.wait(3000);
    return page.open;
  };
  expect(await opens(() => {})).toBe(3);
  expect(await opens((page) => page.swipe(900))).toBe(2);
  expect(await opens((page) => (page.underWay = false))).toBe(2);
  expect(await opens((page, follower) => ((page.underWay = false), follower.resume()))).toBe(3);
});
