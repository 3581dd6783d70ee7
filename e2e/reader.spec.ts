import { expect, test } from '@playwright/test';
import { readSourceAyahs } from '../tools/text/source';
import { openApp, placeInList, playPause } from './support/listening';
import { startServer } from './support/server';
import { openTab, press } from './support/steps';

let server;
test.beforeAll(async () => void (server = await startServer()));
test.afterAll(() => server.stop());

async function jump(page, typed) {
  await page.getByTestId('quick-jump').fill(typed);
  await page.keyboard.press('Enter');
}

const expectAtTop = (page, row) =>
  expect.poll(async () => Math.abs((await placeInList(page, row)).top)).toBeLessThanOrEqual(1);

test('Acceptance 1: Jump to ayah', async ({ page }) => {
  await openApp(page, server.url);
  await jump(page, '2:255');
  await expect(page.getByRole('heading', { name: 'Al-Baqarah' })).toBeVisible();
  await expectAtTop(page, 'ayah-2-255');
  await expect(page).toHaveURL(/\/read\/2\/255$/);
});

test('Acceptance 2: Invalid reference', async ({ page }) => {
  await openApp(page, server.url);
  await jump(page, '1:8');
  await expect(page.getByText('No such ayah')).toBeVisible();
  await expect(page).toHaveURL(`${server.url}/`);
});

test('the Reader opens exactly at the asked ayah, the last ones too', async ({ page }) => {
  for (const place of [
    '1/7',
    '2/2',
    '2/282',
    '2/283',
    '2/286',
    '9/1',
    '26/200',
    '37/182',
    '114/6',
  ]) {
    await page.goto(`${server.url}/read/${place}`);
    await expectAtTop(page, `ayah-${place.replace('/', '-')}`);
    await expect(page.getByTestId('play-pause')).toBeVisible();
  }
});

test('rows below the screen are ready before any scrolling', async ({ page }) => {
  await page.goto(`${server.url}/read/2/1`);
  await expect(page.getByTestId('ayah-2-5')).toBeAttached();
  await expect(page.getByTestId('ayah-2-5')).not.toBeInViewport();
});

test('an address with no ayah says so, and leads home', async ({ page }) => {
  for (const path of ['/read/1/8', '/read/115/1', '/read/2/1e2', '/read/x/y', '/read/2']) {
    await page.goto(server.url + path);
    await expect(page.getByText('No such ayah')).toBeVisible();
  }
  await press(page, 'See all surahs');
  await expect(page.getByTestId('surah-2')).toBeVisible();
});

test('the basmala heads every surah but the first and the ninth', async ({ page }) => {
  for (const [surah, count] of [
    [112, 1],
    [1, 0],
    [9, 0],
  ]) {
    await page.goto(`${server.url}/read/${surah}/1`);
    await expect(page.getByTestId(`ayah-${surah}-1`)).toBeVisible();
    await expect(page.getByTestId(`basmala-${surah}`)).toHaveCount(count);
  }
});

test('a juz opens at its first ayah, which Continue then offers', async ({ page }) => {
  await openApp(page, server.url);
  await page.getByRole('tab', { name: 'Juz' }).click();
  await page.getByTestId('juz-3').click();
  await expectAtTop(page, 'ayah-2-253');
  await press(page, 'Back');
  await expect(page.getByTestId('continue')).toContainText('Al-Baqarah 2:253');
});

test('a long press copies the ayah exactly as the source has it', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto(`${server.url}/read/2/26`);
  const { text } = readSourceAyahs().find(({ surah, ayah }) => surah === 2 && ayah === 26);
  const arabic = page.getByTestId('ayah-2-26').locator('[lang=ar]');
  expect(await arabic.textContent()).toBe(text);
  await arabic.click({ delay: 900 });
  await press(page, 'Copy');
  await expect(page.getByText('Copied Al-Baqarah 2:26')).toBeVisible();
  expect((await page.evaluate(() => navigator.clipboard.readText())).split('\n')[0]).toBe(text);
});

test('with no recordings, Play says how to add some', async ({ page }) => {
  await page.goto(`${server.url}/read/1/1`);
  await playPause(page);
  await expect(page.getByRole('alert')).toContainText('npm run cli -- import');
});

test('the Arabic and the translations each have their own size', async ({ page }) => {
  // 0.1.0 set translations at 22 beside Arabic at 44.
  await openApp(page, `${server.url}/settings`, { settings: { fontSize: 44 } });
  await page.getByRole('slider', { name: 'Font size' }).press('ArrowLeft');
  await page.getByRole('slider', { name: 'Translation size' }).press('ArrowRight');
  await openTab(page, 'Quran');
  await jump(page, '112:1');
  const row = page.getByTestId('ayah-112-1');
  await expect(row.locator('[lang=ar]')).toHaveCSS('font-size', '43px');
  await expect(row.locator('[lang=en]')).toHaveCSS('font-size', '23px');
});

test('in landscape, Home’s header scrolls away with the list', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await openApp(page, server.url);
  await expect(page.getByTestId('surah-2')).toBeInViewport({ ratio: 1 });
  await page.mouse.move(400, 300);
  await page.mouse.wheel(0, 200);
  await expect(page.getByTestId('quick-jump')).not.toBeInViewport();
  await expect(page.getByTestId('surah-4')).toBeInViewport({ ratio: 1 });
});

test('on a desktop, Tab comes to the navigation first and Page Down scrolls', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await openApp(page, server.url);
  await page.getByTestId('surah-20').waitFor();
  await page.keyboard.press('Tab');
  const firstTab = page.getByRole('tab', { name: 'Quran' });
  await expect(firstTab).toBeFocused();
  expect((await firstTab.boundingBox()).y).toBeGreaterThan(700);
  await page.keyboard.press('PageDown');
  await expect(page.getByTestId('surah-1')).not.toBeInViewport();

  for (const layout of ['cards', 'flowing']) {
    await page.goto(`${server.url}/read/2/1`);
    if (layout === 'flowing') await page.getByTestId('reader-layout').click();
    await expect(page.getByTestId('basmala-2')).toBeInViewport();
    await page.getByRole('button', { name: 'Translations' }).focus();
    await page.keyboard.press('Tab');
    await expect(page.getByRole('slider', { name: 'Ayah' })).toBeFocused();
    await page.getByTestId('play-pause').press('PageDown');
    await expect(page.getByTestId('basmala-2')).not.toBeInViewport();
  }
});
