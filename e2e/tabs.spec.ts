// Two tabs of one browser share its storage.
import { expect, test } from '@playwright/test';
import { signUp } from '../server/community/testing/client';
import { openAs } from './support/community';
import { startServer } from './support/server';
import { field, press } from './support/steps';

let server;
test.beforeAll(async () => {
  server = await startServer({ library: { sets: [{ id: 'one' }, { id: 'two' }] } });
});
test.afterAll(() => server.stop());

async function post(page, caption) {
  await press(page, 'New post');
  await field(page, 'Caption').fill(caption);
  await press(page, 'Post');
  await expect(page.getByTestId('pending-post').filter({ hasText: caption })).toBeVisible();
}

test('neither tab erases the other’s pending post or download', async ({ browser }) => {
  const first = await openAs(browser, server.url, await signUp(server.url));
  const context = first.context();
  await context.route(`${server.url}/posts`, (route) => route.abort());
  const second = await context.newPage();
  await second.goto(`${server.url}/community`);
  await second.getByRole('button', { name: 'New post' }).waitFor();
  await post(first, 'From the first');
  await post(second, 'From the second');
  await expect(first.getByTestId('pending-post')).toHaveCount(2);

  const rowOf = (page, id) => page.getByTestId(`pack-reciter:${id}`);
  for (const page of [first, second]) await page.goto(`${server.url}/downloads`);
  for (const [page, id] of [
    [first, 'one'],
    [second, 'two'],
  ] as const) {
    await rowOf(page, id)
      .getByRole('button', { name: /^Download/ })
      .click();
    await expect(rowOf(page, id)).toContainText('Downloaded');
  }
  await expect(rowOf(first, 'two')).toContainText('Downloaded');

  const later = await context.newPage();
  await later.goto(`${server.url}/downloads`);
  for (const id of ['one', 'two']) await expect(rowOf(later, id)).toContainText('Downloaded');
  await later.goto(`${server.url}/community`);
  await expect(later.getByTestId('pending-post')).toHaveCount(2);
  await context.close();
});
