import { mkdirSync, readFileSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { writeSampleEditions } from './support/sampleEditions';
import { startServer } from './support/server';
import { showEditions } from './support/steps';

const URDU = { id: 'ur.sample', language: 'ur', words: 'یہ ایک نمونہ ہے '.repeat(12) };
const GERMAN = { id: 'de.sample', language: 'de', words: 'Ein Beispiel '.repeat(20) };

let server;
test.beforeEach(async () => {
  server = await startServer();
  await importEditions(URDU, GERMAN);
});
test.afterEach(() => server.stop());

async function importEditions(...editions) {
  const folder = test.info().outputPath();
  mkdirSync(folder, { recursive: true });
  const { code, stderr } = await server.cli('import', writeSampleEditions(folder, editions));
  expect(code, stderr).toBe(0);
}

const show = (page, ...editions) => showEditions(page, ...editions.map(({ id }) => id));

const distanceFromTop = async (page) => {
  const list = await page.getByTestId('ayah-list').boundingBox();
  const row = await page.getByTestId('ayah-2-255').boundingBox();
  return Math.abs(row.y - list.y);
};

test('2:255 opens cold at the top with three translations, and stays as fonts arrive', async ({
  page,
}) => {
  await page.goto(`${server.url}/translations`);
  await show(page, URDU, GERMAN);
  await page.route('**/*.{ttf,wasm}', (route) => void setTimeout(() => route.continue(), 1000));
  await page.goto(`${server.url}/read/2/255`);
  const row = page.getByTestId('ayah-2-255');
  await expect(row.locator('[lang=ur][dir=rtl]')).toContainText('2:255.');
  await expect(row.locator('[lang=de][dir=ltr]')).toContainText('2:255.');
  await expect(row.locator('[lang=en]')).toContainText('there is no deity except Him');
  await expect.poll(() => distanceFromTop(page)).toBeLessThan(3);
  await page.waitForLoadState('networkidle');
  expect(await distanceFromTop(page)).toBeLessThan(3);
});

test('2:255 stays at the top when translations arrive while it is open', async ({ page }) => {
  let arrive;
  const arrival = new Promise((resolve) => (arrive = resolve));
  await page.route('**/media/text/*', (route) => arrival.then(() => route.continue()));
  await page.goto(`${server.url}/read/2/255`);
  await page.getByRole('button', { name: 'Translations' }).click();
  for (const { id } of [URDU, GERMAN]) await page.getByTestId(`edition-${id}`).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByTestId('ayah-2-255')).toBeVisible();
  arrive();
  await expect(page.getByTestId('ayah-2-255').locator('[lang=de]')).toBeAttached();
  await expect.poll(() => distanceFromTop(page)).toBeLessThan(3);
});

test('the bundled English opens no database, until a newer version replaces it', async ({
  page,
}) => {
  const requested = [];
  page.on('request', (request) => requested.push(request.url()));
  await page.goto(`${server.url}/read/112/1`);
  await expect(page.getByTestId('ayah-112-1')).toContainText('He is Allah');
  expect(requested.filter((url) => /\.wasm|Database|downloadManager/.test(url))).toEqual([]);

  await importEditions({ id: 'en.sahih', language: 'en', words: 'A newer sample' });
  await page.reload();
  await expect(page.getByTestId('ayah-112-1')).toContainText('A newer sample 112:1.');
});

test('a damaged text is not kept, though the server vouches for the cached copy', async ({
  page,
}) => {
  const path = join(server.dataDir, 'media/text', `${URDU.id}.json`);
  const whole = readFileSync(path);
  // The same size and time give the same ETag.
  const serve = (content) => (writeFileSync(path, content), utimesSync(path, 1e9, 1e9));
  serve(Buffer.from(whole).fill(0, 1_000));
  await page.goto(`${server.url}/translations`);
  const damaged = page.waitForEvent('requestfinished', (one) => one.url().includes(URDU.id));
  await page.getByTestId(`edition-${URDU.id}`).click();
  await damaged;
  serve(whole);
  await server.restart();
  await expect(page.getByTestId(`edition-${URDU.id}`)).toContainText('On this device', {
    timeout: 60_000,
  });
});

test('the Reader says that a ticked translation failed, and retries it', async ({ page }) => {
  await page.clock.install();
  await page.route('**/media/text/*', (route) => route.fulfill({ status: 503 }));
  await page.goto(`${server.url}/read/112/1`);
  await page.getByRole('button', { name: 'Translations' }).click();
  await page.getByTestId(`edition-${URDU.id}`).click();
  await page.getByRole('button', { name: 'Back' }).last().click();
  await expect(page.getByText(/is not shown yet/)).toBeVisible();
  const failure = page.getByText(/A translation can't be shown.*The server is having trouble/);
  await expect(async () => {
    await page.clock.fastForward(10_000);
    expect(await failure.count()).toBe(1);
  }).toPass({ intervals: [100] });

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByTestId('ayah-112-1').locator('[lang=ur]')).toBeVisible();
  await expect(failure).toHaveCount(0);
});

test('a second tab still reads, and says why a translation is missing', async ({
  page,
  context,
}) => {
  await page.goto(`${server.url}/translations`);
  await show(page, URDU);
  const second = await context.newPage();
  await second.goto(`${server.url}/read/112/1`);
  await expect(second.getByRole('alert')).toContainText('open in another tab');
  await expect(second.getByTestId('ayah-112-1')).toContainText('He is Allah');

  await page.close();
  await second.reload();
  await expect(second.getByTestId('ayah-112-1').locator('[lang=ur]')).toBeVisible();
});
