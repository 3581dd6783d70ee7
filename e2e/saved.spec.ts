import { expect, test } from '@playwright/test';
import { startServer } from './support/server';
import { openTab, press } from './support/steps';
import { plantStudyDatabase } from './support/study';

let server;
test.beforeAll(async () => (server = await startServer()));
test.afterAll(() => server.stop());

const noteField = (page) => page.getByRole('textbox', { name: 'Note' });
const bookmarkButton = (page, ref) =>
  page.getByRole('checkbox', { name: `Bookmark ${ref}`, exact: true });

async function openSaved(page) {
  await page.goto(server.url);
  await openTab(page, 'Bookmarks');
}

/** Runs in the page, where 250 presses take a fraction of the time. */
async function bookmarkFirstAyahs({ surah, count }) {
  async function find(selector) {
    while (!document.querySelector(selector)) await new Promise(requestAnimationFrame);
    return document.querySelector(selector);
  }
  for (let ayah = 1; ayah <= count; ayah++) {
    const button = `[aria-label="Bookmark ${surah}:${ayah}"]`;
    (await find(button)).click();
    (await find(`${button}[aria-checked="true"]`)).scrollIntoView({ block: 'center' });
  }
}

test('Acceptance 9: Unlimited bookmarks and notes', async ({ page, context }) => {
  test.slow();
  await page.goto(`${server.url}/read/26/1`);
  await page.getByTestId('ayah-26-1').click({ delay: 800, position: { x: 20, y: 20 } });
  await press(page, 'Add note');
  await noteField(page).fill('Three letters');
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: 'Note on 26:1' })).toBeVisible();

  const wanted = [];
  for (const [surah, count] of [
    [26, 227],
    [37, 23],
  ]) {
    await page.goto(`${server.url}/read/${surah}/1`);
    await page.evaluate(bookmarkFirstAyahs, { surah, count });
    wanted.push(...Array.from({ length: count }, (_, index) => `bookmark-${surah}-${index + 1}`));
  }

  await page.close();
  const restarted = await context.newPage();
  await openSaved(restarted);
  const seen = new Set();
  await expect(async () => {
    const ids = await restarted.getByTestId(/^bookmark-/).evaluateAll((rows) => {
      rows.at(-1)?.scrollIntoView();
      return rows.map((row) => row.dataset.testid);
    });
    ids.forEach((id) => seen.add(id));
    expect([...seen]).toEqual(wanted);
  }).toPass({ intervals: [50], timeout: 90_000 });
  await restarted.getByRole('radio', { name: 'Notes' }).click();
  await expect(restarted.getByTestId('note-26-1')).toContainText('Three letters');
});

test('a bookmark is made from the menu, moved to a folder and removed', async ({ page }) => {
  await page.goto(`${server.url}/read/112/1`);
  await press(page, 'More for 112:2');
  await press(page, 'Bookmark');
  await expect(bookmarkButton(page, '112:2')).toBeChecked();
  await press(page, 'Back');
  await openTab(page, 'Bookmarks');
  await press(page, 'Move 112:2');
  await press(page, 'Move');
  await expect(page.getByRole('alert')).toHaveText('The folder name is empty');
  await page.getByLabel('New folder').fill('Evening');
  await press(page, 'Move');
  await expect(page.getByTestId('saved-list').getByRole('heading')).toHaveText('Evening');
  await press(page, 'Remove 112:2');
  await expect(page.getByText('Long-press an ayah to save it')).toBeVisible();
});

test('the note editor refuses bad text, keeps it, and asks before losing any', async ({ page }) => {
  await page.goto(`${server.url}/read/1/1`);
  await press(page, 'More for 1:1');
  await press(page, 'Add note');
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('The note is empty');
  await noteField(page).fill('x'.repeat(5001));
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('The note takes at most 5,000 characters');

  for (const goBack of [() => press(page, 'Back'), () => page.evaluate(() => history.back())]) {
    await goBack();
    await press(page, 'Cancel');
    await expect(noteField(page)).toHaveValue('x'.repeat(5001));
  }
  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asked).dismiss();

  await noteField(page).fill('<b>kept</b>');
  await press(page, 'Save');
  await press(page, 'Note on 1:1');
  await expect(noteField(page)).toHaveValue('<b>kept</b>');
  await press(page, 'Delete note');
  await press(page, 'Delete');
  await expect(page.getByTestId('ayah-1-1')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Note on 1:1' })).toHaveCount(0);
});

test('a second tab says why it has no data, and recovers', async ({ page, context }) => {
  await openSaved(page);
  await expect(page.getByText('Long-press an ayah to save it')).toBeVisible();
  const second = await context.newPage();
  await second.goto(`${server.url}/read/1/1`);
  await bookmarkButton(second, '1:1').click();
  await expect(second.getByText('open in another tab')).toBeVisible();
  await expect(bookmarkButton(second, '1:1')).not.toBeChecked();

  await openSaved(second);
  await expect(second.getByText('open in another tab')).toBeVisible();
  await page.close();
  await press(second, 'Try again');
  await expect(second.getByText('Long-press an ayah to save it')).toBeVisible();
});

test('damaged settings fall back to defaults and leave saved data alone', async ({ page }) => {
  await plantStudyDatabase(page, server.url, 'fixtures/0.1.0/app/study.db');
  await page.goto(`${server.url}/settings`);
  const fontSize = page.getByRole('slider', { name: 'Font size' });
  await fontSize.press('ArrowRight');
  await expect(page.getByTestId('settings-preview')).toHaveCSS('font-size', '27px');
  await page.getByRole('switch', { name: 'Auto-scroll' }).press('Space');
  await page.getByRole('switch', { name: 'Review reminders' }).click();
  await expect(page.getByText('Reminders need the phone app')).toBeVisible();
  await page.reload();
  await expect(fontSize).toHaveAttribute('aria-valuenow', '27');
  await expect(page.getByRole('switch', { checked: true })).toHaveText(/Wi-Fi-only/);

  await page.goto(`${server.url}/health`);
  await page.evaluate(() => Object.keys(localStorage).forEach((key) => (localStorage[key] = '{"')));
  await page.goto(`${server.url}/settings`);
  await expect(fontSize).toHaveAttribute('aria-valuenow', '26');
  await openTab(page, 'Memorize');
  await expect(page.getByText('1 of 3 recalled')).toBeVisible();
  await openSaved(page);
  await expect(page.getByTestId(/^bookmark-/)).toHaveCount(4);
});
