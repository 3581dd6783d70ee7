// What the main controls do as the listener moves between surahs, screens and tabs.
import { expect, test } from '@playwright/test';
import { heardSoFar, hzOf, listenTo } from './support/ear';
import {
  highlightedRow,
  openApp,
  playPause,
  soundingAtMs,
  untilHighlighted,
  untilSounding,
} from './support/listening';
import { startServer } from './support/server';
import { press } from './support/steps';

let server;
test.beforeAll(async () => {
  const sets = [
    { id: 'alafasy', name: 'Tones A', ayahs: '1,112-114', durationMs: 12_000 },
    { id: 'short', name: 'Tones B', ayahs: '1,2:255', durationMs: 1500 },
  ];
  server = await startServer({ library: { sets } });
});
test.afterAll(() => server.stop());
test.beforeEach(({ page }) => listenTo(page));

const hearing = (page, name) =>
  expect
    .poll(async () => (await heardSoFar(page)).at(-1)?.hz)
    .toEqual(expect.closeTo(hzOf(name), -1.5));

async function goToSurah(page, surah) {
  await press(page, 'Back');
  await page.getByTestId('quick-jump').fill(`${surah}:2`);
  await page.getByTestId('quick-jump').press('Enter');
  await expect(page.getByTestId(`ayah-${surah}-2`)).toBeVisible();
}

for (const pausedFirst of [true, false]) {
  test(`Play starts the open surah when another was paused ${pausedFirst ? 'before' : 'after'} opening it`, async ({
    page,
  }) => {
    await openApp(page, `${server.url}/read/112/3`);
    await playPause(page);
    await hearing(page, '112:3');
    if (pausedFirst) await playPause(page);
    await goToSurah(page, 114);
    if (!pausedFirst) await playPause(page);
    await playPause(page);
    await hearing(page, '114:2');
    expect(await highlightedRow(page)).toBe('ayah-114-2');
  });
}

test('the last ayah of a set plays again from its start, and its notice stays behind', async ({
  page,
}) => {
  await openApp(page, `${server.url}/read/2/255`, { listening: { reciterId: 'short' } });
  for (const plays of [1, 2]) {
    await playPause(page);
    await expect
      .poll(async () => (await heardSoFar(page)).reduce((sum, { ms }) => sum + ms, 0))
      .toBeGreaterThan(plays * 1400);
    await expect(page.getByRole('alert')).toContainText('does not have 2:256');
  }
  await goToSurah(page, 1);
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('opening the options in another surah keeps the loop', async ({ page }) => {
  const range = { from: { surah: 112, ayah: 1 }, to: { surah: 112, ayah: 2 } };
  await openApp(page, `${server.url}/read/114/2`, { listening: { range } });
  await press(page, 'Listening options');
  await expect(page.getByText('112:1–2').filter({ visible: true }).first()).toBeVisible();
});

for (const playing of [true, false]) {
  test(`Next then Previous across a surah’s end leaves the Reader with the ayah, playing: ${playing}`, async ({
    page,
  }) => {
    await openApp(page, `${server.url}/read/112/4`);
    await expect(page.getByTestId('ayah-112-4')).toBeVisible();
    if (playing) await playPause(page).then(() => untilSounding(page));
    await page.evaluate(async () => {
      for (const label of ['Next ayah', 'Previous ayah']) {
        document.querySelector(`[aria-label="${label}"]`).click();
        await new Promise(setTimeout);
      }
    });
    await page.waitForTimeout(1000);
    await untilHighlighted(page, 'ayah-112-4');
    await press(page, 'Next ayah');
    await untilHighlighted(page, 'basmala-113');
    await press(page, 'Next ayah');
    await untilHighlighted(page, 'ayah-113-1');
  });
}

test('Play in a second tab pauses the first', async ({ page, context }) => {
  const second = await context.newPage();
  await openApp(page, `${server.url}/read/112/2`);
  await openApp(second, `${server.url}/read/114/2`);
  await playPause(page);
  await untilSounding(page);
  await playPause(second);
  await untilSounding(second);
  await expect(page.getByTestId('play-pause')).toHaveAccessibleName('Play');
  expect(await soundingAtMs(page)).toBeNull();
});

for (const [answer, message] of [
  [{ status: 500 }, 'The server is having trouble'],
  [{ status: 408 }, 'The server is having trouble'],
  [{ status: 404 }, 'is missing from the server'],
  [{ contentType: 'text/html', body: '<html>Wi-Fi</html>' }, 'sign in first'],
]) {
  test(`${JSON.stringify(answer)} in place of audio says “${message}”`, async ({ page }) => {
    await page.route('**/*.mp3', (route) => route.fulfill(answer));
    await openApp(page, `${server.url}/read/112/2`);
    await playPause(page);
    await expect(page.getByRole('alert')).toContainText(message);
  });
}
