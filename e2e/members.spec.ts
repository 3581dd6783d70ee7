// Finding, blocking and moderating members, in the browser against the real server.
import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { signUp, signUpMany } from '../server/community/testing/client';
import { cardOf, openAs } from './support/community';
import { startServer } from './support/server';
import { field, openTab, press } from './support/steps';

let server;
test.beforeAll(async () => (server = await startServer({ library: {} })));
test.afterAll(() => server.stop());
test.afterEach(({ browser }) => Promise.all(browser.contexts().map((context) => context.close())));

const confirm = (page, name) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
const shown = (page, text) => page.getByText(text).filter({ visible: true });

async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
  expect(violations).toEqual([]);
}

test('a member is found by name and followed, then blocked and unblocked', async ({ browser }) => {
  const [seeker, found] = [await signUp(server.url, 'Seeker'), await signUp(server.url, 'Zaïnab')];
  const [own, theirs] = [await seeker.publish(), await found.publish()];
  const [page, theirPage] = [
    await openAs(browser, server.url, seeker),
    await openAs(browser, server.url, found),
  ];
  await press(theirPage, 'My profile');
  await press(page, 'Find members');
  await field(page, 'Name').fill('zain');
  await press(page, 'Zaïnab');
  await press(page, 'Follow');
  await theirPage.getByRole('link', { name: '1 follower' }).click();
  await expectAccessible(theirPage);
  await press(theirPage, 'Seeker');
  await expect(cardOf(theirPage, own.id)).toBeVisible();

  await press(page, 'Block');
  await confirm(page, 'Block');
  for (const each of [page, theirPage])
    await expect(shown(each, 'profile is not available')).toBeVisible();
  await page.goto(`${server.url}/community/blocked`);
  await press(page, 'Unblock');
  await expect(shown(page, 'You have blocked nobody')).toBeVisible();
  await expect(cardOf(theirPage, own.id)).toBeVisible();
  expect(await seeker.feedIds()).toContain(theirs.id);
});

test('an author is told of a hidden post; a moderator undoes reports, removes a comment and suspends', async ({
  browser,
}) => {
  const [author, moderator, rude, ...reporters] = await signUpMany(server.url, 8);
  await server.cli('role', moderator.username, 'moderator');
  const post = await author.publish({ caption: 'A harmless post' });
  await rude.post(`/posts/${post.id}/comments`, { body: 'Something rude' });
  const [page, desk] = [
    await openAs(browser, server.url, author),
    await openAs(browser, server.url, moderator),
  ];
  for (const reporter of reporters)
    await reporter.post(`/posts/${post.id}/report`, { reason: 'spam' });
  await press(page, '1 of your posts was hidden');
  await expect(page.getByTestId(`hidden-${post.id}`)).toContainText('until a moderator reviews it');

  await press(desk, 'Moderation queue');
  await expect(desk.getByTestId(`reported-${post.id}`)).toBeVisible();
  await expectAccessible(desk);
  await press(desk, `Undo all reports by ${reporters[0].displayName}`);
  await confirm(desk, 'Undo reports');
  await expect(shown(page, 'None of your posts is hidden')).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Comments, 1');
  await press(page, 'Report comment');
  await press(page, 'Offensive');
  await expect(shown(page, 'A moderator will review it')).toBeVisible();

  await openTab(desk, 'Comments');
  await press(desk, 'Suspend author');
  await confirm(desk, 'Suspend');
  await expect(shown(page, 'No comments yet')).toBeVisible();
  await press(desk, 'Remove');
  await expect(shown(desk, 'Reported comments show here')).toBeVisible();
  await openTab(desk, 'Suspended');
  await press(desk, 'Lift suspension');
  await expect(shown(desk, 'Nobody is suspended')).toBeVisible();

  await moderator.post(`/moderation/users/${author.uid}/suspend`);
  await expect(shown(page, 'has suspended your account')).toBeVisible();
  await moderator.delete(`/moderation/users/${author.uid}/suspend`);
  await press(page, 'Refresh');
  await expect(cardOf(page, post.id)).toBeVisible();
});
