import { expect, test } from '@playwright/test';
import { formatRef } from '@core/reference';
import { readSourceAyahs } from '../tools/text/source';
import { heardSoFar, hzOf, listenTo } from './support/ear';
import { openApp, playPause } from './support/listening';
import { startServer } from './support/server';
import { field, openTab, press } from './support/steps';

let server;
test.beforeAll(
  async () => (server = await startServer({ library: { sets: [{ id: 'tones', words: true }] } })),
);
test.afterAll(() => server.stop());

const TONE_MS = 1200;

test.use({ timezoneId: 'UTC' });

const arabicOf = (ref) => readSourceAyahs().find((one) => formatRef(one) === ref).text;
const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const button = (page, name) => page.getByRole('button', { name, exact: true });
const shownWords = async (page) => (await page.getByTestId('review-text').innerText()).split(/\s/);

async function chooseSurah(page, typed, name) {
  await press(page, /^Surah/);
  await field(page, 'Find a surah or juz').fill(typed);
  await press(page, name);
}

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
  await expect(item).toContainText('New');

  await press(page, 'Start session');
  await expect.poll(() => shownWords(page)).toEqual([expect.any(String), expect.any(String), '…']);
  await press(page, 'Recalled');
  await press(page, 'Done');
  await expect(item).toContainText('Recalled · interval 1 day · due 7 Jan 2027');

  await press(page, 'Review early');
  await expect(page.getByText('Recalled moves its review to 9 Jan 2027')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Reveal' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Recalled', exact: true })).toHaveCount(0);
  await press(page, 'Reveal');
  await expect.poll(() => shownWords(page)).toHaveLength(4);
  await press(page, 'Recalled');
  await press(page, 'Done');
  await page.reload();
  await expect(item).toContainText('Recalled · interval 3 days · due 9 Jan 2027');
});

test("a session plays the ayah N times and gives the listener's place back", async ({ page }) => {
  const heard = async () => (await heardSoFar(page)).filter(({ ms }) => ms > 300);
  const msOf = async (ref) =>
    (await heard()).reduce((sum, { hz, ms }) => sum + (Math.abs(hz - hzOf(ref)) < 20 ? ms : 0), 0);
  await listenTo(page);
  await openApp(page, `${server.url}/read/1/4`);
  await planFromAyah(page, '1:4');
  await page.goto(`${server.url}/read/114/6`);
  await playPause(page);
  await expect.poll(() => msOf('114:6')).toBeGreaterThan(TONE_MS * 0.8);
  await press(page, 'Back');

  await openTab(page, 'Memorize');
  await press(page, /^Al-Fatiha/);
  await press(page, 'Start session');
  await expect(page.getByRole('button', { name: 'Stop' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Play 3×' })).toBeVisible();
  await expect.poll(async () => Math.round((await msOf('1:4')) / TONE_MS)).toBe(3);

  await press(page, 'Reveal');
  await press(page, 'Play 3×');
  const lastWord = (await shownWords(page)).at(-1);
  await page.waitForFunction(
    (word) => document.querySelector('[data-testid=recited-word]')?.textContent === word,
    lastWord,
  );
  await press(page, 'Forgot');
  await expect(page.getByText('Once more, without a rating')).toBeVisible();
  await press(page, 'Reveal');
  await expect(button(page, 'Recalled')).toHaveCount(0);
  await press(page, 'Next');
  await press(page, 'Done');
  await expect(page.getByTestId('item-1-4')).toContainText('Forgot · interval 1 day');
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

test('a plan is ayahs of a chosen surah, shown before saving, and can be edited', async ({
  page,
}) => {
  await page.goto(`${server.url}/memorize/new`);
  await field(page, 'From ayah').fill('1');
  await field(page, 'To ayah').fill('7');
  await press(page, 'Create plan');
  await expect(page.getByRole('alert')).toHaveText('Choose a surah first');
  await chooseSurah(page, 'mulk', /Al-Mulk/);
  await field(page, 'To ayah').fill('5');
  await expect(page.getByTestId('plan-range')).toHaveText('Al-Mulk 67:1 to Al-Mulk 67:5 · 5 ayahs');
  await press(page, 'Create plan');

  await openTab(page, 'Memorize');
  await press(page, /^Al-Mulk/);
  await press(page, 'Edit plan');
  await field(page, 'Name').fill('Tabarak');
  await page.getByRole('radio', { name: 'Blank' }).click();
  await page.getByRole('slider').press('Home');
  await press(page, 'Save');
  await press(page, 'Start session');
  await expect(heading(page, 'Tabarak')).toBeVisible();
  await expect(page.getByTestId('review-text')).toHaveText('…');
  await expect(button(page, 'Play 1×')).toBeVisible();
});

test('juz 30 is learnt a few ayahs a day, and practice moves no date', async ({ page }) => {
  await page.clock.install({ time: '2027-01-06T12:00Z' });
  await page.goto(`${server.url}/memorize`);
  await press(page, 'New plan');
  await chooseSurah(page, 'juz 30', /Juz 30/);
  await press(page, 'Create plan');
  await press(page, /^Juz 30.* 0 of 564 recalled · 5 due/);
  await press(page, 'Start session');
  for (const [at, action] of ['Recalled', 'Recalled', 'Recalled', 'Recalled', 'Skip'].entries()) {
    await expect(page.getByText(`${at + 1} of 5`, { exact: true })).toBeVisible();
    await press(page, action);
  }
  await press(page, 'Learn more');
  await expect(heading(page, /78:5$/)).toBeVisible();
  await press(page, 'Recalled');
  await expect(heading(page, /78:6$/)).toBeVisible();
  await press(page, 'Back');

  await page.getByTestId('item-78-2').click();
  await expect(page.getByTestId('review-cue')).toHaveText(arabicOf('78:1'));
  await expect.poll(() => shownWords(page)).toEqual([expect.any(String), '…']);
  await press(page, 'Next word');
  await expect.poll(() => shownWords(page)).toEqual([expect.any(String), expect.any(String), '…']);
  await press(page, 'Next word');
  await press(page, 'Next');
  await press(page, 'Reveal');
  await press(page, 'Rate early');
  await expect(page.getByText('It is not due until 7 Jan 2027')).toBeVisible();
  await press(page, 'Recalled');
  await expect(heading(page, /78:4$/)).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByTestId('item-78-2')).toContainText('interval 1 day');
  await expect(page.getByTestId('item-78-3')).toContainText('interval 3 days');

  const progress = page.getByText('5 of 564 recalled').filter({ visible: true }).last();
  await expect(progress).toContainText('0 due');
  await page.clock.fastForward('12:01:00');
  await expect(progress).toContainText('9 due');
});
