// Visits every screen, and checks each with axe and for content that runs off the side.
import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { signUpMany } from '../server/community/testing/client';
import { submitSignIn } from './support/community';
import { openApp } from './support/listening';
import { startServer } from './support/server';
import { field, openTab, press } from './support/steps';

let server;
test.beforeAll(async () => void (server = await startServer({ library: {} })));
test.afterAll(() => server.stop());

const LOOKS = {
  'a phone': { viewport: { width: 390, height: 844 } },
  'a small phone, dark, with the largest font': {
    viewport: { width: 320, height: 568 },
    colorScheme: 'dark',
    fontSize: 44,
  },
};

for (const [look, { fontSize, ...options }] of Object.entries(LOOKS)) {
  test(`every screen is accessible on ${look}`, async ({ browser }, { outputDir }) => {
    test.slow();
    const context = await browser.newContext(options);
    const page = await context.newPage();
    page.setDefaultTimeout(20_000);
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));

    async function check(name, shown) {
      await expect(page.getByText(shown).filter({ visible: true }).first()).toBeVisible();
      // Dialogs fade in.
      await page.waitForTimeout(400);
      await page.screenshot({ path: `${outputDir}/${name}.png` });
      const { violations } = await new AxeBuilder({ page })
        .withTags(['wcag2a', 'wcag2aa', 'wcag21aa', 'wcag22aa'])
        .analyze();
      const found = violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`),
      );
      expect.soft(found, name).toEqual([]);
      const cutOff = await page
        .locator('button, input, textarea')
        .filter({ visible: true })
        .evaluateAll((controls) =>
          controls
            .filter((one) => one.getBoundingClientRect().right > innerWidth + 1)
            .map(({ outerHTML }) => outerHTML.slice(0, 160)),
        );
      expect.soft(cutOff, name).toEqual([]);
    }
    const back = () => press(page, 'Back');

    await openApp(page, server.url, {
      settings: { fontSize: fontSize ?? 26 },
      listening: { repeatCount: -1 },
    });
    await check('home', 'Al-Baqarah');
    await page.getByTestId('surah-1').click();
    await page.getByRole('checkbox', { name: 'Bookmark 1:1' }).click();
    await press(page, 'Play');
    await check('reader', 'In the name of Allah');
    await press(page, 'Listening options');
    await check('player', 'Repeat each ayah');
    await press(page, /Loop/);
    await check('loop', 'Loop a range');
    await press(page, 'Cancel');
    await press(page, /Reciter/);
    await check('reciters', 'Tones');
    await back();
    await back();
    await press(page, 'Pause');
    await press(page, 'More for 1:1');
    await check('menu', 'Play from here');
    await press(page, 'Add note');
    await check('note', 'Save');
    await back();
    await press(page, 'More for 1:1');
    await press(page, 'Add to memorization');
    await check('add-to-plan', 'New plan');
    await press(page, 'New plan');
    await check('new-plan', 'Create plan');
    await press(page, 'Create plan');
    await check('reader-marked', 'In the name of Allah');

    await page.goto(server.url);
    await openTab(page, 'Bookmarks');
    await check('bookmarks', '1:1');
    await openTab(page, 'Search');
    await page.getByTestId('search-input').fill('mercy');
    await page.keyboard.press('Enter');
    await check('search', /\d+ results/);
    await openTab(page, 'Memorize');
    await check('memorize', /recalled/i);
    await press(page, /^Al-Fatiha/);
    await check('plan', /Start/);
    await press(page, /^Start/);
    await check('session', 'A new ayah');

    await page.goto(`${server.url}/settings`);
    await check('settings', 'Font size');
    for (const [screen, shown] of [
      ['Translations', 'Saheeh International'],
      ['Downloads', 'Tones'],
      ['Credits', 'Tanzil'],
    ]) {
      await press(page, screen);
      await check(screen.toLowerCase(), shown);
      await back();
    }

    const [member, reporter] = await signUpMany(server.url, 2);
    await server.cli('role', member.username, 'moderator');
    await openTab(page, 'Community');
    await check('signed-out', 'Sign in to share');
    await press(page, 'Sign in');
    await check('sign-in', 'Password');
    await submitSignIn(page, member);
    await press(page, 'New post');
    await field(page, 'Caption').fill('On the way to work');
    await check('compose', 'Caption');
    await press(page, 'Post');
    await check('feed', 'On the way to work');
    const [id] = await member.feedIds('following');
    await reporter.post(`/posts/${id}/report`, { reason: 'spam' });
    await press(page, 'My profile');
    await check('profile', 'followers');
    await press(page, 'Edit profile');
    await check('edit-profile', 'Bio');
    await page.goto(`${server.url}/community/posts/${id}`);
    await check('comments', 'On the way to work');
    await page.goto(`${server.url}/community/moderation`);
    await check('moderation', 'Hide');

    expect(errors).toEqual([]);
    await context.close();
  });
}
