import { expect, test } from '@playwright/test';
import { startServer } from './support/server';
import { field, openTab, press } from './support/steps';
import { exportData, importData, plantStudyDatabase } from './support/study';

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

test('a double tap removes one bookmark, and Undo returns it to its folder', async ({ page }) => {
  await page.addInitScript(() => (navigator.storage.persist = async () => (window.asked = true)));
  await openSaved(page);
  await expect(page.getByText('Long-press an ayah to save it')).toBeVisible();
  expect(await page.evaluate('window.asked')).toBeUndefined();
  await page.goto(`${server.url}/read/112/1`);
  for (const ref of ['112:1', '112:2']) await bookmarkButton(page, ref).click();
  await expect.poll(() => page.evaluate('window.asked')).toBe(true);

  await press(page, 'More for 112:3');
  await press(page, 'Choose a folder');
  await field(page, 'New folder').fill('Evening');
  await press(page, 'Add to a new folder');
  await expect(page.getByRole('checkbox', { name: 'Evening' })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: 'My bookmarks' })).not.toBeChecked();
  await press(page, 'Back');
  await bookmarkButton(page, '112:3').click();
  await expect(bookmarkButton(page, '112:3')).not.toBeChecked();
  await press(page, 'Undo');
  await expect(bookmarkButton(page, '112:3')).toBeChecked();

  await openSaved(page);
  await expect(page.getByTestId('saved-list').getByRole('heading')).toHaveText([
    'My bookmarks',
    'Evening',
  ]);
  // With the clock held, the second tap is a quick one however slow the machine.
  await page.evaluate(
    () =>
      (performance.now = (
        (time) => () =>
          time
      )(performance.now())),
  );
  await press(page, 'Remove 112:1');
  await expect(page.getByTestId('bookmark-112-1')).toHaveCount(0);
  await press(page, 'Remove 112:2');
  await press(page, 'Undo');
  await expect(page.getByTestId(/^bookmark-/)).toHaveCount(3);
});

test('a half-written note outlives a reload, until it is saved or discarded', async ({ page }) => {
  page.on('dialog', (dialog) => dialog.accept());
  const drafts = () => page.evaluate(() => localStorage['persist:noteDrafts']);
  await page.goto(`${server.url}/note/2/255`);
  await noteField(page).fill('Half a thou');
  await expect.poll(drafts).toContain('Half a thou');
  await page.reload();
  await expect(noteField(page)).toHaveValue('Half a thou');

  await openSaved(page);
  await press(page, 'Unsaved note on Al-Baqarah 2:255');
  await press(page, 'Save');
  await page.getByTestId('note-2-255').click();
  await noteField(page).fill('A slip');
  await expect.poll(drafts).toContain('A slip');
  await press(page, 'Back');
  await press(page, 'Discard');
  await expect(page.getByTestId('note-2-255')).toContainText('Half a thou');
  await expect(page.getByText('Unsaved note')).toHaveCount(0);
});

test('a form left open keeps a newer edit, and the mark reaches both notes', async ({ page }) => {
  async function write(text) {
    await noteField(page).fill(text);
    await press(page, 'Save');
  }
  await page.goto(`${server.url}/read/1/1`);
  await press(page, 'More for 1:1');
  await press(page, 'Add note');
  await write('First');
  await press(page, 'Note on 1:1');
  await press(page, 'Open in the Reader');
  await press(page, 'Note on 1:1');
  await write('Newer');
  await expect(noteField(page)).toHaveCount(0);
  await press(page, 'Back');
  await write('From the old form');
  await expect(page.getByText('saved as another note')).toBeVisible();

  await press(page, 'Note on 1:1');
  const opened = await noteField(page).inputValue();
  await page.getByTestId('note-1-1').click();
  await expect(noteField(page)).not.toHaveValue(opened);
  expect([opened, await noteField(page).inputValue()].sort()).toEqual([
    'From the old form',
    'Newer',
  ]);
});

test('what 0.1.0 saved is exported, and another browser imports it once', async ({
  page,
  browser,
}) => {
  await plantStudyDatabase(page, server.url, 'fixtures/0.1.0/app/study.db');
  await page.goto(`${server.url}/settings`);
  await page.getByRole('radio', { name: 'Indigo' }).click();
  const file = await exportData(page);
  await expect(page.getByText('4 bookmarks, 2 notes, 1 plan, settings')).toBeVisible();

  const other = await browser.newPage();
  await other.goto(`${server.url}/settings`);
  await importData(other, file.replace('"ayah":255', '"ayah":287'));
  await expect(other.getByRole('alert')).toContainText('This file is damaged at bookmarks');
  await importData(other, `\ufeff${file}`);
  await expect(other.getByText('Added: 4 bookmarks, 2 notes, 1 plan, settings')).toBeVisible();
  await expect(other.getByRole('radio', { name: 'Indigo' })).toBeChecked();
  await importData(other, file);
  await expect(other.getByText('already has everything')).toBeVisible();
  await other.reload();
  expect(JSON.parse(await exportData(other))).toEqual(JSON.parse(file));
  await other.close();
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
