import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { writeToneLibrary } from '../tools/testing/tones';
import { reciterPackRow, startDownload, storedFiles } from './support/downloads';
import { startServer } from './support/server';

const OFFLINE_MESSAGE = 'Download this reciter to listen offline';

let server;
test.beforeAll(async () => {
  server = await startServer({ library: { sets: [{ id: 'tones' }, { id: 'other' }] } });
});
test.afterAll(() => server.stop());

const served = async (name) =>
  Buffer.from(await (await fetch(`${server.url}/media/audio/tones/${name}`)).arrayBuffer());
const scrollToLastSurahs = (page) =>
  expect(async () => {
    await page
      .getByTestId(/^surah-/)
      .last()
      .scrollIntoViewIfNeeded();
    expect(await page.getByTestId('surah-114').count()).toBe(1);
  }).toPass({ intervals: [100] });
const marker = (page, row) => page.getByTestId(row).getByTestId('playing-marker');

test('the badge downloads one surah, with its basmala, for the current reciter', async ({
  page,
  context,
}) => {
  await page.goto(`${server.url}/reciters`);
  await page.getByTestId('reciter-other').click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByTestId('download-2')).toBeDisabled();
  await scrollToLastSurahs(page);
  await page.getByTestId('download-112').click();
  await expect(page.getByTestId('download-112')).toHaveAccessibleName(/^Downloaded/);
  expect(await storedFiles(page)).toEqual(
    '001.json 001001.mp3 112.json 112001.mp3 112002.mp3 112003.mp3 112004.mp3'.split(' '),
  );

  await page.getByTestId('surah-112').click();
  await page.getByTestId('ayah-112-1').waitFor();
  await context.setOffline(true);
  await page.getByTestId('play-pause').click();
  for (const row of ['basmala-112', 'ayah-112-4']) await marker(page, row).waitFor();

  await context.setOffline(false);
  await page.goto(`${server.url}/reciters`);
  await page.getByTestId('reciter-tones').click();
  await page.getByRole('button', { name: 'Back' }).click();
  await scrollToLastSurahs(page);
  await expect(page.getByTestId('download-112')).toHaveAccessibleName(/^Download /);
});

test('an unfinished download goes on after a restart, and can be deleted', async ({ page }) => {
  await page.route('**/113002.mp3', () => {}, { times: 1 });
  await page.goto(`${server.url}/downloads`);
  const stalled = page.waitForRequest('**/113002.mp3');
  await startDownload(page, 'tones');
  await stalled;
  await page.reload();
  const row = reciterPackRow(page, 'tones');
  await expect(row).toContainText('Downloaded');
  await expect(page.getByTestId('storage-used')).toContainText('kB');

  await row.getByRole('button', { name: /^Delete/ }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByTestId('storage-used')).toHaveText('Storage used: 0 B');
  expect(await storedFiles(page)).toEqual([]);
});

test('a truncated file, or a web page sent with status 200, is fetched again', async ({ page }) => {
  const spoil = (name, body) =>
    page.route(`**/${name}`, (route) => route.fulfill({ body }), { times: 1 });
  await spoil('001002.mp3', (await served('001002.mp3')).subarray(0, 500));
  await spoil('001003.mp3', '<html>Sign in</html>'.padEnd((await served('001003.mp3')).length));
  const requested = [];
  page.on('request', (request) => requested.push(request.url().slice(-10)));
  await page.goto(`${server.url}/downloads`);
  await startDownload(page, 'tones');
  await expect(reciterPackRow(page, 'tones')).toContainText('Downloaded');
  const twice = requested.filter((name, at) => /mp3/.test(name) && requested.indexOf(name) < at);
  expect(twice.sort()).toEqual(['001002.mp3', '001003.mp3']);
});

test('an ayah that is only partly downloaded gives the offline message, or streams', async ({
  page,
  context,
}) => {
  const body = (await served('001001.mp3')).subarray(0, 2000);
  await page.route('**/001001.mp3', (route) => route.fulfill({ body }));
  await page.goto(`${server.url}/downloads`);
  const lastOfSurah = page.waitForResponse('**/001007.mp3');
  await startDownload(page, 'tones');
  await lastOfSurah;
  await page.getByRole('button', { name: /^Pause/ }).click();
  expect(await storedFiles(page)).not.toContain('001001.mp3');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByTestId('surah-1').click();
  await page.getByTestId('ayah-1-1').waitFor();
  await context.setOffline(true);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.getByTestId('play-pause').click();
  await expect(page.getByText(OFFLINE_MESSAGE)).toBeVisible();

  await context.setOffline(false);
  await page.getByTestId('play-pause').click();
  await marker(page, 'ayah-1-2').waitFor();
});

test('a file that the server lacks holds up no other, and is named', async ({ page }) => {
  await page.clock.install();
  await page.route('**/112003.mp3', (route) => route.fulfill({ status: 404 }));
  await page.goto(`${server.url}/downloads`);
  await startDownload(page, 'tones');
  await expect(async () => {
    await page.clock.fastForward(3_000);
    expect(await reciterPackRow(page, 'tones').innerText()).toContain('Failed');
  }).toPass({ intervals: [100] });
  await expect(reciterPackRow(page, 'tones')).toContainText(
    "Couldn't download Al-Ikhlas 112:3. The server does not have the file.",
  );
  const { files } = JSON.parse(await served('manifest.json'));
  expect(await storedFiles(page)).toHaveLength(files.length - 1);
});

test('a downloaded reciter plays after the server drops him, until his surah is deleted', async ({
  page,
}) => {
  const own = await startServer({ library: {} });
  await page.goto(`${own.url}/downloads`);
  await startDownload(page, 'tones');
  await expect(reciterPackRow(page, 'tones')).toContainText('Downloaded');
  await rm(join(own.dataDir, 'media'), { recursive: true });
  await own.restart();
  await page.reload();
  await expect(page.getByText('This server has no recordings yet.')).toBeVisible();

  await page.goto(`${own.url}/read/112/1`);
  await page.getByTestId('play-pause').click();
  for (const row of ['basmala-112', 'ayah-112-2']) await marker(page, row).waitFor();

  await page.goto(own.url);
  await scrollToLastSurahs(page);
  await page.getByTestId('download-112').click();
  await page.getByRole('button', { name: 'Delete Al-Ikhlas' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByTestId('pack-surah-112')).toHaveCount(0);
  expect((await storedFiles(page)).filter((name) => /^11[23]001/.test(name))).toEqual([
    '113001.mp3',
  ]);
  await own.stop();
});

test('new word marks cost no audio, and replaced audio is fetched again', async ({ page }) => {
  const own = await startServer({ library: {} });
  const requested = [];
  page.on('request', (request) => requested.push(request.url().split('/audio/tones/')[1]));
  async function importAndReload(set, ...options) {
    const folder = test.info().outputPath(`take-${options.length}`);
    const library = await writeToneLibrary(folder, {
      sets: [{ id: 'tones', words: true, ...set }],
    });
    expect((await own.cli('import', library, ...options)).code).toBe(0);
    requested.length = 0;
    await page.reload();
    await page.waitForRequest('**/112.json');
    await expect(reciterPackRow(page, 'tones')).toContainText('Downloaded');
    return requested.filter((name) => name?.includes('.mp3')).sort();
  }
  await page.goto(`${own.url}/downloads`);
  await startDownload(page, 'tones');
  await expect(reciterPackRow(page, 'tones')).toContainText('Downloaded');

  expect(await importAndReload({})).toEqual([]);
  // The same size, so that only the hash tells the takes apart.
  expect(await importAndReload({ ayahs: '112', silenceMs: 120 }, '--replace')).toEqual(
    [1, 2, 3, 4].map((ayah) => expect.stringMatching(`^11200${ayah}.mp3\\?v=`)),
  );
  await page.goto(`${own.url}/read/112/2`);
  await page.getByTestId('ayah-112-2').waitFor();
  await own.stop();
  await page.getByTestId('play-pause').click();
  await page.getByTestId('recited-word').waitFor();
});

test('the pickers and Downloads break no accessibility rule', async ({ page }) => {
  const screens = {
    reciters: 'reciter-tones',
    translations: 'edition-en.sahih',
    downloads: 'pack-reciter:tones',
  };
  for (const [path, row] of Object.entries(screens)) {
    await page.goto(`${server.url}/${path}`);
    await page.getByTestId(row).waitFor();
    const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
    expect(violations.map(({ id, nodes }) => `${path} ${id} ${nodes[0].html}`)).toEqual([]);
  }
});
