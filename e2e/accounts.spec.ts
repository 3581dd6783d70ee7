import { expect, test } from '@playwright/test';
import sharp from 'sharp';
import { clientOf, PASSWORD, signUp, signUpMany } from '../server/community/testing/client';
import { joinedFeed, openAs, submitSignIn } from './support/community';
import { startServer } from './support/server';
import { field, openTab, press } from './support/steps';

let server;
test.beforeAll(async () => (server = await startServer({ library: {} })));
test.afterAll(() => server.stop());
test.afterEach(({ browser }) => Promise.all(browser.contexts().map((context) => context.close())));

const prompt = (page) => page.getByText('Sign in to share').filter({ visible: true });
const savedToken = (page) => page.evaluate(() => localStorage.getItem('session.v1'));

test('anonymous use requests only the app, the catalogue and media', async ({ page }) => {
  const requested = [];
  page.context().on('request', (request) => requested.push(request.url()));
  page.on('websocket', (socket) => requested.push(socket.url()));
  await page.goto(server.url);
  await page.getByTestId('surah-1').click();
  await page.getByTestId('play-pause').click();
  await expect(page.getByTestId('ayah-1-2').getByTestId('playing-marker')).toBeVisible();

  const scripts = await Promise.all(
    requested.filter((url) => url.endsWith('.js')).map(async (url) => (await fetch(url)).text()),
  );
  const libraries = /AxiosError|ZodError|socket\.io/;
  expect(scripts.filter((script) => libraries.test(script))).toHaveLength(0);

  await press(page, 'Back');
  for (const tab of await page.getByRole('tablist').last().getByRole('tab').all())
    await tab.click();
  await openTab(page, 'Community');
  await expect(prompt(page)).toBeVisible();
  for (const path of [
    'members/someone',
    'posts/something',
    'moderation',
    'edit-profile',
    'share',
    'members',
    'blocked',
    'hidden-posts',
    'password',
  ]) {
    await page.goto(`${server.url}/community/${path}`);
    await expect(prompt(page)).toBeVisible();
  }
  const allowed =
    /^\/($|catalog$|media\/|assets\/|_expo\/|community\/|[\w-]+\.(ico|png|js|json|webmanifest)$)/;
  const others = requested
    .filter((url) => !/^(blob|data):/.test(url))
    .filter((url) => !allowed.test(url.replace(server.url, '')));
  expect(others).toEqual([]);
});

test('a member registers, edits their profile and deletes their account', async ({ page }) => {
  const taken = await signUp(server.url);
  await page.goto(`${server.url}/community`);
  await press(page, 'Sign in');
  await server.cli('policy', 'contact', 'help@example.org');
  await openTab(page, 'Register');
  await expect(page.getByText('Be respectful')).toBeVisible();
  await press(page, 'Rules and privacy');
  await expect(page.getByText('no advertising or tracking')).toBeVisible();
  await expect(page.getByText('help@example.org', { exact: true })).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Create account');
  await expect(page.getByRole('alert')).toHaveCount(3);
  await field(page, 'Display name').fill('New Member');
  await field(page, 'Username').fill(taken.username);
  await field(page, 'Password').fill(PASSWORD);
  await press(page, 'Create account');
  await expect(page.getByRole('alert')).toHaveText('That username is taken. Choose another.');
  await field(page, 'Username').fill('new.member');
  await press(page, 'Create account');

  await press(page, 'My profile');
  await press(page, 'Edit profile');
  await field(page, 'Bio').fill('Learning Ya-Sin');
  const buffer = await sharp({ create: { width: 90, height: 60, channels: 3, background: 'gold' } })
    .png()
    .toBuffer();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page, 'Change picture'),
  ]);
  const shown = page.waitForResponse('**/avatars/*');
  await chooser.setFiles({ name: 'me.png', mimeType: 'image/png', buffer });
  expect((await shown).status()).toBe(200);
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: 'Edit profile' })).toBeVisible();
  await expect(page.getByText('Learning Ya-Sin')).toBeVisible();

  await page.reload();
  await press(page, 'Edit profile');
  await field(page, 'Bio').fill('Never saved');
  await press(page, 'Delete account');
  await press(page, 'Delete');
  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await openTab(page, 'Community');
  await expect(prompt(page)).toBeVisible();
  expect(await savedToken(page)).toBeNull();
  await press(page, 'Sign in');
  await submitSignIn(page, { username: 'new.member' });
  await expect(page.getByRole('alert')).toHaveText('Wrong username or password');
});

test('a 401 clears the token and shows the sign-in prompt', async ({ browser }) => {
  const member = await signUp(server.url);
  const page = await openAs(browser, server.url, member);
  expect((await server.cli('password', member.username)).stdout).toContain('New password: ');
  await page.reload();
  await expect(prompt(page)).toBeVisible();
  await expect.poll(() => savedToken(page)).toBeNull();
});

test('a pending post waits for its author while someone else uses the device', async ({
  browser,
}) => {
  const [author, other] = await signUpMany(server.url, 2);
  const page = await openAs(browser, server.url, author);
  async function switchTo(member) {
    await press(page, 'My profile');
    await press(page, 'Sign out');
    await page.context().setOffline(false);
    await press(page, 'Sign in');
    await submitSignIn(page, member);
  }
  await page.context().setOffline(true);
  await press(page, 'New post');
  await field(page, 'Caption').fill('Mine alone');
  await press(page, 'Post');

  const token = (await savedToken(page)).split(' ').at(-1);
  await switchTo(other);
  // The sign-out was made offline, and still ends the session.
  await expect.poll(async () => (await clientOf(server.url, token).get('/me')).status).toBe(401);
  await expect(page.getByText('Find members in Discover')).toBeVisible();
  await expect(page.getByText('Mine alone')).toBeHidden();
  await switchTo(author);
  await expect.poll(() => author.feedIds('following')).toHaveLength(1);
  expect(await other.feedIds('following')).toEqual([]);
});

test('a draft waits for its author to sign in again, and is shown to nobody else', async ({
  browser,
}) => {
  const [author, other] = await signUpMany(server.url, 2);
  const page = await openAs(browser, server.url, author);
  await press(page, 'New post');
  await field(page, 'Caption').fill('Private thoughts');
  for (const [member, caption] of [
    [author, 'Private thoughts'],
    [other, ''],
  ]) {
    const joined = joinedFeed(page);
    await clientOf(server.url, (await savedToken(page)).split(' ').at(-1)).post('/auth/logout');
    await press(page, 'Sign in');
    await submitSignIn(page, member);
    await expect(field(page, 'Caption')).toHaveValue(caption);
    await joined;
  }
});

test('a member changes their password', async ({ browser }) => {
  const member = await signUp(server.url);
  const page = await openAs(browser, server.url, member);
  await press(page, 'My profile');
  await press(page, 'Edit profile');
  await press(page, 'Change password');
  await field(page, 'Current password').fill('not the one');
  await field(page, 'New password').fill('a new password');
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('The current password is wrong');
  await field(page, 'Current password').fill(PASSWORD);
  await press(page, 'Save');
  await expect(page.getByText('Password changed')).toBeVisible();
  const login = { username: member.username, password: 'a new password' };
  expect((await clientOf(server.url).post('/auth/login', login)).status).toBe(200);
});
