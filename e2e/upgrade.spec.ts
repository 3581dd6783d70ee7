// A page left open while the server is upgraded. The new build is this one with its scripts renamed.
import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { buildApp } from '../server/app';
import { signUp } from '../server/community/testing/client';
import { submitSignIn } from './support/community';
import { field, openTab, press } from './support/steps';

let app, url, folder;

test.beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), 'quran-upgrade-'));
  cpSync('dist/web', join(folder, 'web'), {
    recursive: true,
    filter: (path) => !/\.(br|gz)$/.test(path),
  });
  app = await buildApp({ dataDir: folder }, join(folder, 'web'));
  url = await app.listen({ port: 0, host: '127.0.0.1' });
});
test.afterEach(async ({ context }) => {
  await context.close();
  await app.close();
  rmSync(folder, { recursive: true });
});

function upgrade() {
  const rename = (text) => text.replace(/-[0-9a-f]{4}([0-9a-f]{28}\.js)/g, '-0000$1');
  for (const name of readdirSync(join(folder, 'web'), { recursive: true })) {
    if (!/\.(js|html)$/.test(name)) continue;
    const path = join(folder, 'web', name);
    writeFileSync(path, rename(readFileSync(path, 'utf8')));
    renameSync(path, rename(path));
  }
}

const mark = (page) => page.evaluate(() => (window.isFirstLoad = true));
const isFirstLoad = (page) => page.evaluate(() => window.isFirstLoad === true);

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('it carries on, even once the new worker has taken over', async ({ page }) => {
    const violations = [];
    page.on(
      'console',
      (line) => /Content Security Policy/.test(line.text()) && violations.push(line.text()),
    );
    await page.goto(url);
    await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
    await mark(page);
    upgrade();
    await page.evaluate(async () => {
      const earlier = navigator.serviceWorker.controller;
      await (await navigator.serviceWorker.ready).update();
      window.isReplaced = () =>
        navigator.serviceWorker.controller !== earlier &&
        navigator.serviceWorker.controller.state === 'activated';
    });
    await page.waitForFunction(() => window.isReplaced());
    await openTab(page, 'Community');
    await expect(page.getByText('Sign in to share')).toBeVisible();
    expect([await isFirstLoad(page), violations]).toEqual([true, []]);
  });
});

test.describe('without it', () => {
  test.use({ serviceWorkers: 'block' });

  test('it reloads itself for a screen that is gone, but never over typed text', async ({
    page,
  }) => {
    const member = await signUp(url);
    const post = await member.publish();
    await page.goto(`${url}/community/posts/${post.id}`);
    await press(page, 'Sign in');
    await submitSignIn(page, member);
    await field(page, 'Comment').fill('Half a thought');
    await mark(page);
    upgrade();

    await press(page, /^Play Ya-Sin/);
    const looked = page.waitForResponse(`${url}/`);
    await press(page, 'Translations');
    await looked;
    await expect(page.getByText('This screen could not be loaded')).toBeVisible();
    await page.goBack();
    await press(page, 'Back');
    await expect(field(page, 'Comment')).toHaveValue('Half a thought');
    expect(await isFirstLoad(page)).toBe(true);

    await press(page, 'Send');
    await expect(field(page, 'Comment')).toHaveValue('');
    await press(page, /^Play Ya-Sin/);
    await press(page, 'Translations');
    await expect(page.getByRole('heading', { name: 'Translations' })).toBeVisible();
    expect(await isFirstLoad(page)).toBe(false);
  });
});
