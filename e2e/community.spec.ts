// Sharing, the live feed and moderation, in the browser against the real server.
import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { signUp, signUpMany } from '../server/community/testing/client';
import { cardOf, openAs, submitSignIn } from './support/community';
import { startServer } from './support/server';
import { field, openTab, press } from './support/steps';

let server;
test.beforeAll(async () => {
  const sets = [
    { id: 'alafasy', name: 'First Voice', ayahs: '1,36:1-8', durationMs: 700 },
    { id: 'second', name: 'Second Voice', ayahs: '1,36:1-8', durationMs: 700 },
  ];
  server = await startServer({ library: { sets } });
});
test.afterAll(() => server.stop());
test.afterEach(({ browser }) => Promise.all(browser.contexts().map((context) => context.close())));

test('Acceptance 11: Share', async ({ browser }) => {
  const [member, friend] = await signUpMany(server.url, 2);
  await friend.post(`/users/${member.uid}/follow`);
  const [page, friendsPage] = [
    await openAs(browser, server.url, member),
    await openAs(browser, server.url, friend),
  ];

  await page.goto(`${server.url}/read/36/1`);
  await press(page, 'Listening options');
  await press(page, /^Loop/);
  await field(page, 'From').fill('36:1');
  await field(page, 'To').fill('36:5');
  await press(page, 'Start looping');
  await press(page, 'Play');
  await press(page, 'Share to community');
  await expect(field(page, 'Surah')).toHaveValue('36');
  await expect(field(page, 'From ayah')).toHaveValue('1');
  await expect(field(page, 'To ayah')).toHaveValue('5');
  await press(page, /^Reciter/);
  await page.getByRole('radio', { name: 'Second Voice' }).click();
  await field(page, 'Caption').fill('The heart of the Quran');
  await press(page, 'Post');
  await expect(page.getByText('Posted')).toBeVisible();

  const [id] = await member.feedIds('following');
  await page.goto(`${server.url}/community`);
  await expect(cardOf(page, id)).toContainText('The heart of the Quran');
  await press(page, 'My profile');
  await expect(page.getByText('1 follower')).toBeVisible();
  await expect(cardOf(page, id).last()).toContainText('36:1–5');
  await expect(cardOf(page, id).last()).toContainText('By the wise Qur');

  // The friend's feed changed without a reload. The card plays its range once, with its reciter.
  const settings = () => friendsPage.evaluate(() => localStorage.getItem('persist:listening'));
  const before = await settings();
  const audio = [];
  friendsPage.on(
    'request',
    (request) => request.url().endsWith('.mp3') && audio.push(request.url()),
  );
  const highlighted = await friendsPage.evaluateHandle(() => {
    const rows = [];
    new MutationObserver(() => {
      const marker = document.querySelector('[data-testid="playing-marker"]');
      const row = marker?.closest('[data-testid^="ayah-36-"]')?.getAttribute('data-testid');
      if (row && row !== rows.at(-1)) rows.push(row);
    }).observe(document.body, { subtree: true, childList: true });
    return rows;
  });
  await cardOf(friendsPage, id)
    .getByRole('button', { name: /^Play .* 36:1–5, Second Voice/ })
    .click();
  await expect.poll(() => highlighted.jsonValue(), { timeout: 30_000 }).toContain('ayah-36-5');
  await expect(friendsPage.getByTestId('play-pause')).toHaveAccessibleName('Play');
  expect(await highlighted.jsonValue()).toEqual([1, 2, 3, 4, 5].map((ayah) => `ayah-36-${ayah}`));
  expect(audio).toContain(`${server.url}/media/audio/second/036005.mp3`);
  expect(await settings()).toBe(before);
});

test('an ayah is shared from its menu, signing in on the way', async ({ page }) => {
  const member = await signUp(server.url);
  await page.goto(`${server.url}/read/36/3`);
  await page.getByTestId('ayah-36-3').getByRole('button', { name: /more/i }).click();
  await press(page, 'Share to community');
  await press(page, 'Sign in');
  await submitSignIn(page, member);
  await field(page, 'To ayah').fill('23');
  await press(page, 'Post');
  await expect(page.getByRole('alert')).toHaveText('To ayah: A post holds at most 20 ayahs');
  await field(page, 'To ayah').fill('٤');
  await press(page, 'Post');
  await expect(page).toHaveURL(/read\/36\/3$/);
  expect((await member.get('/feed?tab=following')).body.posts).toMatchObject([
    { surah: 36, ayahFrom: 3, ayahTo: 4, reciterId: 'alafasy' },
  ]);
});

test('Acceptance 12: Report threshold', async ({ browser }) => {
  const [author, fifth, moderator, ...reporters] = await signUpMany(server.url, 7);
  await server.cli('role', moderator.username, 'moderator');
  const post = await author.publish({ caption: 'A doubtful post' });
  for (const reporter of reporters)
    await reporter.post(`/posts/${post.id}/report`, { reason: 'spam' });

  const [page, watcher] = [
    await openAs(browser, server.url, fifth),
    await openAs(browser, server.url, moderator),
  ];
  await openTab(page, 'Discover');
  await openTab(watcher, 'Discover');
  await expect(cardOf(watcher, post.id)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Moderation queue' })).toBeHidden();

  await cardOf(page, post.id).getByRole('button', { name: 'Report post' }).click();
  await press(page, 'Misquote');
  await expect(cardOf(page, post.id)).toBeHidden();
  await expect(cardOf(watcher, post.id)).toBeHidden();

  await press(watcher, 'Moderation queue');
  const reported = watcher.getByTestId(`reported-${post.id}`);
  await expect(reported).toContainText('Hidden · 5 open reports');
  await expect(reported).toContainText('Spam × 4, Misquote');
  await reported.getByRole('button', { name: 'Hide' }).click();
  await expect(reported).toContainText('Hidden · reviewed');
  await reported.getByRole('button', { name: 'Restore' }).click();
  await expect(reported).toBeHidden();
  await expect(cardOf(page, post.id)).toBeVisible();
});

test('members follow, like and comment, and see each other do it', async ({ browser }) => {
  const [author, reader] = [await signUp(server.url, '<b>Author</b>'), await signUp(server.url)];
  const post = await author.publish({ caption: '<img src=x> & more' });
  const [page, authorsPage] = [
    await openAs(browser, server.url, reader),
    await openAs(browser, server.url, author),
  ];
  await expect(page.getByText('Find members in Discover')).toBeVisible();
  await openTab(page, 'Discover');
  const card = cardOf(page, post.id);
  await expect(card).toContainText('<img src=x> & more');

  await card.getByRole('link', { name: '<b>Author</b>' }).click();
  await press(page, 'Follow');
  await expect(page.getByRole('link', { name: '1 follower' })).toBeVisible();
  await press(page, 'Like, 0');
  await expect.poll(async () => (await author.get(`/posts/${post.id}`)).body.likeCount).toBe(1);
  await expect(authorsPage.getByRole('button', { name: 'Like, 1' })).toBeVisible();
  await press(page, 'Back');
  await openTab(page, 'Following');
  await expect(card.getByRole('button', { name: 'Unlike, 1' })).toBeVisible();

  await press(page, 'Comments, 0');
  await field(page, 'Comment').fill('Beautiful');
  await press(page, 'Send');
  await expect(field(page, 'Comment')).toHaveValue('');
  await press(authorsPage, 'Comments, 1');
  await expect(authorsPage.getByText('Beautiful')).toBeVisible();
  await expect(authorsPage.getByRole('button', { name: 'Delete comment' })).toBeVisible();
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
  expect(violations).toEqual([]);

  await press(page, 'Delete comment');
  await press(page, 'Delete');
  await expect(page.getByText('No comments yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Comments, 0' })).toBeVisible();
  await expect(authorsPage.getByText('No comments yet')).toBeVisible();
  await press(authorsPage, 'Delete post');
  await press(authorsPage, 'Delete');
  await expect(page.getByText('This post is no longer available')).toBeVisible();
});

test('a long feed loads page by page, and catches up after the server was killed', async ({
  browser,
}) => {
  const member = await signUp(server.url);
  const oldest = await member.publish();
  for (let at = 0; at < 24; at++) await member.publish();
  const page = await openAs(browser, server.url, member);
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(cardOf(page, oldest.id)).toBeInViewport({ timeout: 300 });
  }).toPass();

  const acknowledged = await member.publish();
  await server.restart();
  const missed = await member.publish();
  await page.mouse.wheel(0, -20_000);
  await expect(cardOf(page, missed.id)).toBeVisible({ timeout: 45_000 });
  await expect(cardOf(page, acknowledged.id)).toBeVisible();
});

test('a post written offline is sent when the connection returns', async ({ browser }) => {
  const member = await signUp(server.url);
  const page = await openAs(browser, server.url, member);
  await page.context().setOffline(true);
  await press(page, 'New post');
  await field(page, 'Caption').fill('From the train');
  await press(page, 'Post');
  await expect(page.getByTestId('pending-post')).toContainText("Couldn't post, will retry");

  await page.context().setOffline(false);
  await expect(page.getByTestId('pending-post')).toBeHidden();
  await expect(page.getByText('From the train')).toBeVisible();
  expect(await member.feedIds('following')).toHaveLength(1);
});

async function compose(page, caption) {
  await press(page, 'New post');
  await field(page, 'Caption').fill(caption);
  await press(page, 'Post');
}

const loseAnswer = (route) => route.fetch().then(() => route.abort());

test('a post whose answer was lost counts as posted', async ({ browser }) => {
  const page = await openAs(browser, server.url, await signUp(server.url));
  await page.route('**/posts', loseAnswer);
  await compose(page, 'It went through');
  await expect(page.getByText('Posted')).toBeVisible();
  await expect(page.getByText('It went through')).toHaveCount(1);
  await expect(page.getByTestId('pending-post')).toBeHidden();
});

test('a pending post that did arrive is sent again after a restart, from Home, and appears once', async ({
  browser,
}) => {
  const member = await signUp(server.url);
  const page = await openAs(browser, server.url, member);
  await page.route('**/posts', (route) => route.abort());
  const sent = page.waitForRequest('**/posts');
  await compose(page, 'Once only');
  await expect(page.getByTestId('pending-post')).toContainText("Couldn't post");
  const content = (await sent).postDataJSON();
  await page.goto('about:blank');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await member.post('/posts', content);

  const resent = page.waitForResponse('**/posts');
  await page.goto(server.url);
  expect((await resent).status()).toBe(200);
  expect(await member.feedIds('following')).toHaveLength(1);
});

test('a pending post that is deleted while it is being sent is never published', async ({
  browser,
}) => {
  const member = await signUp(server.url);
  const page = await openAs(browser, server.url, member);
  await page.context().setOffline(true);
  await compose(page, 'Second thoughts');
  await expect(page.getByTestId('pending-post')).toBeVisible();
  const held = new Promise((resolve) => page.route('**/posts', resolve));
  await page.context().setOffline(false);
  const route = await held;
  const withdrawn = page.waitForResponse('**/withdraw');
  await press(page, 'Delete post');
  await press(page, 'Delete');
  await withdrawn;
  expect((await (await route.fetch()).json()).state).toBe('deleted');
  expect(await member.feedIds('following')).toEqual([]);
  await expect(page.getByText('Second thoughts')).toBeHidden();
});

test('Compose takes no reciter who lacks the ayahs', async ({ browser }) => {
  const page = await openAs(browser, server.url, await signUp(server.url));
  await page.goto(`${server.url}/community/share?surah=36&ayah=7`);
  await field(page, 'To ayah').fill('9');
  await press(page, 'Post');
  await expect(page.getByRole('alert')).toContainText('does not have all these ayahs');
  await press(page, /^Reciter/);
  await expect(page.getByText('no recording of all these ayahs')).toBeVisible();
});

test('a refused post is shown and keeps its text, at once or from the queue', async ({
  browser,
}) => {
  const member = await signUp(server.url);
  await Promise.all(Array.from({ length: 30 }, () => member.publish()));
  const page = await openAs(browser, server.url, member);
  const limit = 'You can post 30 times in 24 hours';
  await press(page, 'New post');
  await field(page, 'Caption').fill('One too many');
  await press(page, 'Post');
  await expect(page.getByRole('alert')).toContainText(limit);
  await press(page, 'Back');
  await press(page, 'Cancel');

  await page.context().setOffline(true);
  await press(page, 'Post');
  await expect(page.getByTestId('pending-post')).toContainText('Pending');
  await page.context().setOffline(false);
  await expect(page.getByTestId('pending-post')).toContainText(limit);
  await press(page, 'Edit post');
  await expect(field(page, 'Caption')).toHaveValue('One too many');
});
