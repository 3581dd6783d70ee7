import { expect, test } from '@playwright/test';
import { waitUntilOfflineReady } from './support/downloads';
import { startServer } from './support/server';
import { press } from './support/steps';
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

    await page.goto(server.url);
    await page.getByTestId('quick-jump').fill('yaseen 12');
    await page.keyboard.press('Enter');
    await expect(page.getByTestId('ayah-36-12')).toBeInViewport();
  });
});

test('search says when a query is too short, too broad or finds nothing', async ({ page }) => {
  const server = await startServer();
  await page.goto(`${server.url}/search`);
  await page.getByTestId('search-input').fill('الله');
  await expect(page.getByTestId('search-count')).toHaveText(
    /^1746 results.*first 500.*refine your search/s,
  );
  await page.getByRole('radio', { name: 'Translations' }).click();
  await expect(page.getByText('No results')).toBeVisible();
  await searchFor(page, 'Allah');
  await expect(page.getByTestId('result-1-1')).toBeVisible();
  await expect(page.getByTestId(/^place-/)).toHaveCount(0);
  await searchFor(page, 'بِ');
  await expect(page.getByText('Type at least 2 characters')).toBeVisible();
  await searchFor(page, 'x'.repeat(3001));
  await expect(page.getByText('at most 3,000 characters')).toBeVisible();
  await server.stop();
});

test('quick-jump suggests places as one types, and guesses at no number', async ({ page }) => {
  const server = await startServer();
  await page.goto(server.url);
  const field = page.getByTestId('quick-jump');
  await field.fill('nas');
  await expect(page.getByTestId(/^place-/)).toContainText(['An-Nas', 'An-Nasr']);
  await field.fill('kahf 111');
  await field.press('Enter');
  await expect(page.getByText('No such ayah')).toBeVisible();
  await field.fill('juz ৩০');
  await page.getByTestId('place-78-1').click();
  await expect(page).toHaveURL(/\/read\/78\/1$/);
  await server.stop();
});

test('search offers the place, notes and words in another order, each under a heading', async ({
  page,
}) => {
  const server = await startServer();
  await page.goto(`${server.url}/read/1/1`);
  await press(page, 'More for 1:1');
  await press(page, 'Add note');
  await page.getByRole('textbox', { name: 'Note' }).fill('Read The Cave on Friday');
  await press(page, 'Save');
  await page.getByRole('button', { name: 'Note on 1:1' }).waitFor();

  await page.goto(`${server.url}/search`);
  await searchFor(page, 'the cave');
  await expect(page.getByRole('heading')).toContainText(['Go to', 'Your notes (1)', 'Ayahs']);
  await expect(page.getByTestId('note-1-1').getByTestId('match')).toHaveText('The Cave');
  await page.getByTestId('place-18-1').click();
  await expect(page.getByTestId('ayah-18-1')).toBeInViewport();

  await page.goBack();
  await searchFor(page, 'prayer patience');
  await expect(page.getByRole('heading', { name: /In another order/ })).toBeVisible();
  await expect(page.getByTestId('result-2-45').getByTestId('match')).toHaveText([
    'patience',
    'prayer',
  ]);
  await server.stop();
});
