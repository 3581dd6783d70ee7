import { expect, test } from '@playwright/test';
import { hasSharedData, sharedPath } from '../tools/testing/sharedData';
import { firstHeard, heardSoFar, hzOf, listenTo } from './support/ear';
import {
  choose,
  highlightedRow,
  openApp,
  playPause,
  soundingAtMs,
  untilHighlighted,
  untilSounding,
} from './support/listening';
import { startServer } from './support/server';
import { press } from './support/steps';

// Each ayah has a length of its own, as well as a pitch.
const lengthOf = ({ ayah }) => 1200 + ayah * 240;
const TRANSLATION_MS = 960;
const TONES = {
  sets: [
    { id: 'alafasy', name: 'Tones A', durationMs: lengthOf, words: true },
    { id: 'long', name: 'Tones B', ayahs: '1,2:1-5', durationMs: 12_000 },
    { id: 'surahs', name: 'Tones C', layout: 'per-surah', ownBasmala: true, durationMs: lengthOf },
  ],
  translationAudio: { ayahs: '1:1-2', durationMs: TRANSLATION_MS },
};

let server;
test.beforeAll(async () => void (server = await startServer({ library: TONES })));
test.afterAll(() => server.stop());

test.beforeEach(({ page }) => listenTo(page));

const heard = (name, ms, row = `ayah-${name.split(' ')[0].replace(':', '-')}`) => ({
  hz: expect.closeTo(hzOf(name), -1.5),
  ms: expect.closeTo(ms, -2.5),
  row,
});

for (const real of [false, true]) {
  test(`Acceptance 3: Synchronized highlight${real ? ', with Alafasy' : ''}`, async ({ page }) => {
    test.skip(real && !hasSharedData, 'No real recitations here');
    const own = real
      ? await startServer({ library: sharedPath('data/library.json'), only: ['alafasy'] })
      : null;
    const { url } = own ?? server;
    const { ayahs } = await (await fetch(`${url}/media/audio/alafasy/001.json`)).json();
    await openApp(page, url, { listening: { speed: real ? 2 : 1 } });
    await page.getByTestId('surah-1').click();
    await playPause(page);
    for (const { ayah } of ayahs) {
      await untilHighlighted(page, `ayah-1-${ayah}`);
      await expect(page.getByTestId(`ayah-1-${ayah}`).locator('[lang=ar]')).toBeInViewport({
        ratio: 1,
      });
    }
    await expect(page.getByTestId('ayah-1-7').getByTestId('recited-word')).toBeVisible();
    if (real) {
      const before7 = ayahs.slice(0, 6).reduce((sum, { endMs }) => sum + endMs, 0);
      expect(await soundingAtMs(page)).toBeGreaterThan(before7 - 500);
    } else {
      expect(await firstHeard(page, 6)).toMatchObject(
        ayahs.slice(0, 6).map(({ ayah, endMs }) => heard(`1:${ayah}`, endMs)),
      );
    }
    await own?.stop();
  });
}

test('Acceptance 4: Background playback', async ({ page }) => {
  await openApp(page, `${server.url}/read/1/1`);
  await playPause(page);
  await untilSounding(page);
  // As in a hidden tab: the page is told so, and draws no frames.
  const setHidden = (hidden) =>
    page.evaluate((hidden) => {
      Object.defineProperty(document, 'visibilityState', {
        value: hidden ? 'hidden' : 'visible',
        configurable: true,
      });
      window.realFrame ??= requestAnimationFrame;
      window.requestAnimationFrame = hidden ? () => 0 : window.realFrame;
      document.dispatchEvent(new Event('visibilitychange'));
    }, hidden);
  const lockScreen = () =>
    page.evaluate(() => [
      navigator.mediaSession.metadata.title,
      navigator.mediaSession.metadata.artist,
      navigator.mediaSession.playbackState,
    ]);
  const press = (action) => page.evaluate((action) => window.mediaActions[action](), action);

  await setHidden(true);
  await expect
    .poll(lockScreen, { intervals: [50] })
    .toEqual(['Al-Fatihah 1:4', 'Tones A', 'playing']);
  await press('pause');
  await expect.poll(() => soundingAtMs(page)).toBeNull();
  for (const action of ['nexttrack', 'nexttrack', 'nexttrack', 'previoustrack'])
    await press(action);
  await expect.poll(lockScreen).toEqual(['Al-Fatihah 1:6', 'Tones A', 'paused']);
  await press('play');
  await untilSounding(page);
  await press('pause');
  await setHidden(false);
  await expect(page.getByTestId('playing-marker')).toBeInViewport({ ratio: 1 });
});

test('Acceptance 5: Both mode', async ({ page }) => {
  await openApp(page, `${server.url}/read/1/1`);
  await press(page, 'Listening options');
  await choose(page, 'Listen to', 'Both');
  await press(page, 'Back');
  await playPause(page);
  expect(await firstHeard(page, 3)).toMatchObject([
    heard('1:1', 1440),
    heard('1:1 translated', TRANSLATION_MS),
    heard('1:2', 1680),
  ]);
  await expect(page.getByText('No translation audio here')).toBeVisible();
  await untilHighlighted(page, 'ayah-1-4');
});

test('Acceptance 7: Offline without a download', async ({ page, context }) => {
  await openApp(page, `${server.url}/read/114/1`);
  await expect(page.getByTestId('ayah-114-1')).toBeVisible();
  await context.setOffline(true);
  await playPause(page);
  await expect(page.getByText('Download this reciter to listen offline')).toBeVisible();
  await expect(page.getByTestId('play-pause')).toHaveAccessibleName('Play');
});

test('a stopped server pauses with the message, and Play goes on from the same ayah', async ({
  page,
}) => {
  await openApp(page, `${server.url}/read/113/2`);
  await expect(page.getByTestId('ayah-113-2')).toBeVisible();
  await server.stop();
  await playPause(page);
  await expect(page.getByText('Download this reciter to listen offline')).toBeVisible();
  await server.restart();
  await playPause(page);
  expect(await firstHeard(page, 1)).toMatchObject([heard('113:2', 1680)]);
});

test('a damaged file pauses on its ayah', async ({ page }) => {
  await page.route('**/001002.mp3', (route) =>
    route.fulfill({ body: Buffer.alloc(6720), contentType: 'audio/mpeg' }),
  );
  await openApp(page, `${server.url}/read/1/1`);
  await playPause(page);
  await expect(page.getByText('The recording of 1:2 is damaged')).toBeVisible();
  expect(await highlightedRow(page)).toBe('ayah-1-2');
  await page.unrouteAll();
  await playPause(page);
  await untilHighlighted(page, 'ayah-1-3');
});

test('where a set runs out, another reciter carries on, and the Reader crosses with him', async ({
  page,
}) => {
  await openApp(page, `${server.url}/read/1/7`);
  await playPause(page);
  await expect(page.getByText('This server does not have 2:1 by this reciter')).toBeVisible();
  await press(page, 'Continue with Tones B');
  await expect
    .poll(async () => (await heardSoFar(page)).at(-1))
    .toMatchObject({ hz: expect.closeTo(hzOf('1:1'), -1.5), row: 'basmala-2' });
  await playPause(page);
  await page.goto(server.url);
  await expect(page.getByTestId('continue')).toContainText('Tones A');
});

test('a per-surah file plays through as one track with no seek, its own basmala first', async ({
  page,
}) => {
  const requested = [];
  page.on('request', (request) => requested.push(request.url()));
  await openApp(page, `${server.url}/read/112/1`, { listening: { reciterId: 'surahs' } });
  await playPause(page);
  expect(await firstHeard(page, 6)).toMatchObject([
    heard('basmala', 1920, 'basmala-112'),
    ...[1, 2, 3, 4].map((ayah) => heard(`112:${ayah}`, lengthOf({ ayah }))),
    heard('basmala', 1920, 'basmala-113'),
  ]);
  expect(requested.filter((url) => url.includes('112.mp3'))).toHaveLength(1);
});

test('the expanded player loops a range of a per-surah file, with repeats and a pause to recite', async ({
  page,
}) => {
  await openApp(page, `${server.url}/read/112/1`, { listening: { reciterId: 'surahs' } });
  await press(page, 'Listening options');
  await choose(page, 'Repeat each ayah', '2');
  await choose(page, 'Pause to recite back', '0.5×');
  await press(page, /Speed/);
  await page.getByRole('slider', { name: 'Speed' }).press('ArrowRight');
  await press(page, 'Done');
  await press(page, /Loop/);
  await page.getByRole('textbox', { name: 'From' }).fill('112:3');
  await page.getByRole('textbox', { name: 'To', exact: true }).fill('2');
  await press(page, 'Start looping');
  await expect(page.getByText('The range ends before it starts')).toBeVisible();
  await page.getByRole('textbox', { name: 'To', exact: true }).fill('3');
  await press(page, 'Start looping');
  await choose(page, 'Sleep timer', '15 min');
  await expect(page.getByText('Pauses in 15 min')).toBeVisible();
  await press(page, 'Back');
  await playPause(page);
  const tones = await firstHeard(page, 3);
  expect(tones).toMatchObject(Array(3).fill(heard('112:3', 1920 / 1.05)));
  for (const { afterMs } of tones.slice(1)) expect(afterMs).toBeGreaterThan(800);

  await press(page, 'Play from 112:4');
  await expect(page.getByText('Loop 112:3')).toHaveCount(0);
  await untilHighlighted(page, 'ayah-112-4');
});

test('Continue restores the position after a reload, paused, whatever was looked up', async ({
  page,
}) => {
  await openApp(page, `${server.url}/read/2/3`, { listening: { reciterId: 'long' } });
  await playPause(page);
  await untilSounding(page, 4500);
  await page.goto(`${server.url}/read/18/10`);
  await press(page, 'Back');
  await expect(page.getByTestId('continue')).toContainText(/Tones B.*Al-Baqarah 2:3/);
  await page.getByTestId('continue').click();
  await untilHighlighted(page, 'ayah-2-3');
  expect(await soundingAtMs(page)).toBeNull();
  await playPause(page);
  await untilSounding(page);
  expect(await soundingAtMs(page)).toBeGreaterThan(2900);
});

test('space and the arrow keys drive the player', async ({ page }) => {
  await openApp(page, `${server.url}/read/1/1`, { listening: { reciterId: 'long' } });
  await expect(page.getByTestId('ayah-1-1')).toBeVisible();
  for (const key of ['ArrowRight', 'ArrowRight', 'ArrowRight', 'ArrowLeft', 'Space'])
    await page.keyboard.press(key);
  await untilSounding(page, 500);
  expect(await heardSoFar(page)).toMatchObject([
    { hz: expect.closeTo(hzOf('1:3'), -1.5), row: 'ayah-1-3' },
  ]);
  await page.keyboard.press('Space');
  await expect.poll(() => soundingAtMs(page)).toBeNull();

  const slider = page.getByRole('slider', { name: 'Ayah' });
  await slider.press('End');
  await expect(slider).toHaveAttribute('aria-valuetext', '7 of 7');
  await slider.click();
  await untilHighlighted(page, 'ayah-1-4');
});
