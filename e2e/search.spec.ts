import { expect, test } from '@playwright/test';
import { waitUntilOfflineReady } from './support/downloads';
import { startServer } from './support/server';
import { searchFor } from './support/study';

test.describe('offline', () => {
  test.use({ serviceWorkers: 'allow' });

  test('Acceptance 8: Arabic search', async ({ page, context }) => {
    const server = await startServer();
    await page.goto(server.url);
    await waitUntilOfflineReady(page);
    await server.stop();
    await context.setOffline(true);

    await page.goto(`${server.url}/search`);
    await searchFor(page, 'الرحمن');
    await expect(page.getByTestId('search-count')).toHaveText('48 results');
    await expect(page.getByTestId('result-1-3').getByTestId('match')).toHaveText(/^ٱلر\S+نِ$/);
    await page.getByTestId('result-1-3').hover();
    await expect(async () => {
      await page.mouse.wheel(0, 500);
      await expect(page.getByTestId('result-55-1')).toBeVisible({ timeout: 100 });
    }).toPass({ intervals: [50] });
    await page.getByTestId('result-55-1').click();
    await expect(page.getByTestId('ayah-55-1')).toBeInViewport();

    await page.goBack();
    await searchFor(page, 'entirely merciful');
    await expect(page.getByTestId('result-1-1').getByTestId('match')).toHaveText(
      'Entirely Merciful',
    );
  });
});

test('search says when a query is too short, too broad or finds nothing', async ({ page }) => {
  const server = await startServer();
  await page.goto(`${server.url}/search`);
  await page.getByTestId('search-input').fill('الله');
  await expect(page.getByTestId('search-count')).toHaveText(/^500 of 1,746 .*refine your search/);
  await page.getByRole('radio', { name: 'Translations' }).click();
  await expect(page.getByText('No results')).toBeVisible();
  await searchFor(page, 'بِ');
  await expect(page.getByText('Type at least 2 characters')).toBeVisible();
  await server.stop();
});
