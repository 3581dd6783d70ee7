import { expect, test } from '@playwright/test';
import { startServer } from './support/server';
import { openTab, press } from './support/steps';

let server;
test.beforeAll(async () => (server = await startServer({ library: {} })));
test.afterAll(() => server.stop());

test.use({ timezoneId: 'UTC' });

async function planFromAyah(page, ref) {
  await press(page, `More for ${ref}`);
  await press(page, 'Add to memorization');
  await press(page, 'New plan');
  await press(page, 'Create plan');
  await expect(page.getByRole('button', { name: 'Create plan' })).toHaveCount(0);
}

test('Acceptance 10: Memorization review', async ({ page }) => {
  await page.clock.install({ time: '2027-01-06T12:00Z' });
  await page.goto(`${server.url}/read/1/2`);
  await planFromAyah(page, '1:2');
  await page.goto(`${server.url}/memorize`);
  await press(page, /^Al-Fatiha/);
  const item = page.getByTestId('item-1-2');
  const shownWords = async () => (await page.getByTestId('review-text').innerText()).split(/\s/);
  await expect(item).toContainText('New');

  await press(page, 'Start session');
  await expect.poll(shownWords).toEqual([expect.any(String), expect.any(String), '…']);
  await press(page, 'Recalled');
  await press(page, 'Done');
  await expect(item).toContainText('Recalled · interval 1 day · due 7 Jan 2027');

  await press(page, 'Review early');
  await expect(page.getByRole('button', { name: 'Reveal' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Recalled', exact: true })).toHaveCount(0);
  await press(page, 'Reveal');
  await expect.poll(shownWords).toHaveLength(4);
  await press(page, 'Recalled');
  await press(page, 'Done');
  await page.reload();
  await expect(item).toContainText('Recalled · interval 3 days · due 9 Jan 2027');
});

test("a session plays the ayah N times and gives the listener's place back", async ({ page }) => {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    window.ended = 0;
    const count = () => window.ended++;
    HTMLMediaElement.prototype.play = function () {
      this.addEventListener('ended', count);
      return play.call(this);
    };
  });
  await page.goto(`${server.url}/read/1/2`);
  await planFromAyah(page, '1:2');
  await page.goto(`${server.url}/read/114/6`);
  await page.getByTestId('play-pause').click();
  await expect.poll(() => page.evaluate('ended')).toBe(1);
  await press(page, 'Back');

  await openTab(page, 'Memorize');
  await press(page, /^Al-Fatiha/);
  await press(page, 'Start session');
  await expect(page.getByRole('button', { name: 'Stop' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Play 3×' })).toBeVisible();
  expect(await page.evaluate('ended')).toBe(4);
  await press(page, 'Play 3×');
  await press(page, 'Forgot');
  await press(page, 'Done');
  await expect(page.getByTestId('item-1-2')).toContainText('Forgot · interval 1 day');
  await press(page, 'Back');
  await expect(page.getByRole('button', { name: /^An-Nas 114:6/ })).toBeVisible();
});

test('a plan refuses a reversed range, takes more ayahs and can be deleted', async ({ page }) => {
  await page.goto(`${server.url}/memorize`);
  await press(page, 'New plan');
  await page.getByLabel('Name').fill('Short surahs');
  await page.getByLabel('From ayah').fill('114:6');
  await page.getByLabel('To ayah').fill('113:1');
  await press(page, 'Create plan');
  await expect(page.getByRole('alert')).toHaveText('The range ends before it starts');
  await page.getByLabel('From ayah').fill('112:4');
  await page.getByRole('radio', { name: 'Blank' }).click();
  await press(page, 'Create plan');
  await expect(page.getByText('112:4–113:1 · 0 of 2 recalled · 2 due')).toBeVisible();

  await page.goto(`${server.url}/memorize/add/114/1`);
  await press(page, /^Short surahs/);
  await expect(page.getByText('Added 114:1 to Short surahs')).toBeVisible();
  await openTab(page, 'Memorize');
  await press(page, /^Short surahs/);
  await press(page, 'Start session');
  for (const name of ['Al-Ikhlas 112:4', 'Al-Falaq 113:1', 'An-Nas 114:1']) {
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await expect(page.getByTestId('review-text')).toHaveText('…');
    await press(page, 'Recalled');
  }
  await press(page, 'Done');
  await press(page, 'Delete plan');
  await press(page, 'Delete');
  await expect(page.getByText('Make a plan of ayahs')).toBeVisible();
});
