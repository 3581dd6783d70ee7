import { createServer } from 'node:http';
import { expect, test } from '@playwright/test';
import {
  inProfile,
  reciterPackRow,
  startDownload,
  storedFiles,
  waitUntilOfflineReady,
} from './support/downloads';
import { openApp, playPause, untilHighlighted } from './support/listening';
import { startServer } from './support/server';

test.use({ serviceWorkers: 'allow' });

for (const [layout, mp3Count] of [
  ['per-ayah', 6236],
  ['per-surah', 114],
]) {
  test(`Acceptance 6: Offline download, ${layout}`, async () => {
    test.setTimeout(900_000);
    const durationMs = ({ surah }) => (surah === 114 ? 1200 : 240);
    const server = await startServer({
      library: { sets: [{ id: 'whole', layout, ayahs: 'all', durationMs }] },
    });
    await inProfile(async (page) => {
      await page.goto(`${server.url}/downloads`);
      await startDownload(page, 'whole');
      await expect(reciterPackRow(page, 'whole')).toContainText('Downloaded', { timeout: 780_000 });
      expect(await storedFiles(page)).toHaveLength(mp3Count + 114);
      await waitUntilOfflineReady(page);

      await server.stop();
      await page.context().setOffline(true);
      const errors = [];
      page.on('pageerror', (error) => errors.push(error));
      await openApp(page, `${server.url}/read/114/1`);
      await playPause(page);
      for (const row of ['basmala-114', ...[1, 2, 3, 4, 5, 6].map((ayah) => `ayah-114-${ayah}`)]) {
        await untilHighlighted(page, row);
      }
      await expect(page.getByText('Download this reciter to listen offline')).toHaveCount(0);
      expect(errors).toEqual([]);
    });
  });
}

test('the worker serves the app, but no media, no API and no stale page', async ({ page }) => {
  const server = await startServer({ library: {} });
  await page.goto(server.url);
  await waitUntilOfflineReady(page);
  const throughWorker = async (path) => {
    const response = page.waitForResponse(server.url + path);
    await page.evaluate((url) => fetch(url).then(() => {}), path);
    return (await response).fromServiceWorker();
  };
  expect(await throughWorker(await page.locator('script[src]').last().getAttribute('src'))).toBe(
    true,
  );
  for (const path of ['/catalog', '/health', '/media/audio/tones/001001.mp3']) {
    expect(await throughWorker(path), path).toBe(false);
  }

  await server.stop();
  await page.reload();
  await expect(page.getByTestId('surah-1')).toBeVisible();

  const { port } = new URL(server.url);
  const newBuild = createServer((_, response) => response.end('A new build'));
  await new Promise((resolve) => newBuild.listen(port, '127.0.0.1', resolve));
  await page.reload();
  await expect(page.getByText('A new build')).toBeVisible();
  newBuild.close().closeAllConnections();
});

test('an installed translation reads after an offline reload', async ({ page, context }) => {
  const server = await startServer();
  await page.goto(`${server.url}/translations`);
  const french = page.getByRole('checkbox', { name: /French/, disabled: false });
  await french.click();
  await expect(french).toContainText('On this device');
  await waitUntilOfflineReady(page);

  await server.stop();
  await context.setOffline(true);
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await page.goto(`${server.url}/read/18/10`);
  await expect(page.getByTestId('ayah-18-10').locator('[lang=fr]')).toContainText('Seigneur');
});
