// The interface in other languages: every screen at 360 px, and what must turn round in Arabic.
import { createRequire } from 'node:module';
import { expect, test } from '@playwright/test';
import { PASSWORD, signUpMany } from '../server/community/testing/client';
import { flatten, readCatalogues } from '../tools/text/languageAssets';
import { openApp, untilSounding } from './support/listening';
import { startServer } from './support/server';
import { field, openTab, press } from './support/steps';

let server;
test.beforeAll(async () => void (server = await startServer({ library: {} })));
test.afterAll(() => server.stop());
test.use({ viewport: { width: 360, height: 740 } });

// The app's files are CommonJS to Node, so they cannot be imported here.
const ENGLISH = flatten(createRequire(import.meta.url)('../app/src/messages/en').en);
const messagesOf = (language) =>
  flatten(readCatalogues().find(({ code }) => code === language).catalogue);
const AR = messagesOf('ar');

/** Matches the message whatever fills its placeholders. */
const pattern = (message) =>
  new RegExp(
    `^[\u200e\u200f]*${message.replace(/[.*+?()[\]]/g, '\\$&').replace(/\{\{.*?\}\}/g, '.*')}$`,
  );

const wordedPatterns = (messages) =>
  Object.values(messages)
    .filter((message) => /[a-z]{3}/.test(message.replace(/\{\{.*?\}\}/g, '')))
    .map(pattern);

/** What the screen says, to the eye or to a screen reader, and what does not fit. Text with a
 * language of its own is the Quran or a translation, which a post shortens on purpose. */
const READ_SCREEN = `(() => {
  const shown = [...document.querySelectorAll('body *')].filter(
    (one) => one.checkVisibility({ visibilityProperty: true }) && !one.closest('[aria-hidden=true]'));
  const own = (one) => [...one.childNodes].map((node) => node.nodeValue ?? '').join('').trim();
  const sideways = (one) => one && (getComputedStyle(one).overflowX === 'auto' || sideways(one.parentElement));
  const isCut = (one) => {
    const { left, right } = one.getBoundingClientRect();
    const text = document.createRange();
    text.selectNodeContents(one);
    const tooWide = Math.max(...[...text.getClientRects()].map(({ width }) => width)) > right - left + 0.05;
    const hides = getComputedStyle(one).overflow !== 'visible';
    return (hides && (tooWide || one.scrollWidth > one.clientWidth || one.scrollHeight > one.clientHeight + 4)) ||
      ((left < -1 || right > innerWidth + 1) && !sideways(one));
  };
  return {
    said: shown.flatMap((one) => [own(one), one.ariaLabel, one.placeholder]).filter(Boolean),
    cut: shown.filter((one) => own(one) && !one.lang && isCut(one)).map(own),
  };
})()`;

for (const language of (process.env.LANGUAGES ?? 'ar,fr').split(',')) {
  test(`every screen fits, with no English, in ${language}`, async ({ browser }, { outputDir }) => {
    test.slow();
    const words = messagesOf(language);
    const [english, own] = [wordedPatterns(ENGLISH), wordedPatterns(words)];
    const isEnglish = (text) =>
      text !== 'English' &&
      english.some((one) => one.test(text)) &&
      !own.some((one) => one.test(text));
    const page = await (await browser.newContext({ locale: language })).newPage();
    page.setDefaultTimeout(20_000);
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    const tap = (key) =>
      page
        .getByRole('button', { name: pattern(words[key]) })
        .first()
        .click();
    const open = (key) => page.getByRole('button', { name: words[key] }).first().click();

    async function check(name, key = '') {
      const text = key && page.getByText(pattern(words[key])).filter({ visible: true });
      if (text) await expect(text.first(), name).toBeVisible();
      // Dialogs fade in.
      await page.waitForTimeout(400);
      await page.screenshot({ path: `${outputDir}/${name}.png` });
      const { said, cut } = await page.evaluate(READ_SCREEN);
      const left = said.filter(isEnglish);
      expect.soft({ left, cut }, name).toEqual({ left: [], cut: [] });
    }
    async function visit(path, key) {
      await page.goto(`${server.url}/${path}`);
      await check(path.replace(/\W+/g, '-').slice(0, 20), key);
    }

    await openApp(page, server.url, { listening: { repeatCount: -1 } });
    await check('home', 'home.lists.Surahs');
    await openTab(page, words['home.lists.Juz']);
    await check('juz', 'home.juz');
    await page.getByTestId('juz-1').click();
    await page.getByRole('checkbox').first().click();
    await tap('player.play');
    await untilSounding(page);
    await check('cards');
    await tap('player.options');
    await check('player', 'player.repeat');
    await open('player.loop.title');
    await check('loop', 'player.loop.buildUp');
    await tap('player.loop.start');
    await check('looping', 'player.repeat');
    await tap('common.back');
    await tap('player.pause');
    await tap('reader.moreFor');
    await check('menu', 'reader.actions.play');
    await tap('reader.actions.memorize');
    await check('add-to-plan', 'study.newPlan');
    await tap('study.newPlan');
    await check('new-plan', 'study.createPlan');
    await tap('study.createPlan');
    await tap('reader.showAs.flowing');
    await check('flowing');

    await visit('note/1/1', 'common.save');
    await visit('bookmark/1/1', 'study.defaultFolder');
    await visit('memorize', 'study.planProgress');
    await page.getByText(pattern(words['study.planProgress'])).click();
    await check('plan', 'study.startSession');
    await tap('study.startSession');
    await check('session', 'study.newAyahPrompt');
    await visit('search', 'search.tooShort');
    await page.getByTestId('search-input').fill('الكهف');
    await check('results', 'search.goTo');
    await openTab(page, words['common.tabs.Quran']);
    await openTab(page, words['home.lists.Bookmarks']);
    await check('bookmarks', 'study.defaultFolder');
    await visit('reciters', 'player.reciters.title');
    await visit('translations', 'library.hints.Text');
    await openTab(page, words['library.tabs.Audio']);
    await check('audio', 'library.hints.Audio');
    await visit('downloads', 'library.storageUsed');
    await visit('credits', 'settings.modelTranslated');
    await visit('privacy', 'community.policyTitles.rules');
    await visit('nowhere', 'common.seeAllSurahs');
    await visit('settings', 'settings.fontSize');
    await page.getByText(words['settings.problemLog']).scrollIntoViewIfNeeded();
    await check('settings-end', 'settings.problemLog');
    await open('settings.language');
    await check('language', 'settings.deviceLanguage');

    const [member, author] = await signUpMany(server.url, 2);
    await server.cli('role', member.username, 'moderator');
    const { reciters } = (await member.get('/catalog')).body;
    const reciterId = reciters.find(({ available }) => available).id;
    const post = await author.publish({ surah: 1, reciterId, caption: 'الحمد لله' });
    await author.post(`/posts/${post.id}/comments`, { body: 'آمين' });
    await member.post(`/posts/${post.id}/report`, { reason: 'spam' });
    await visit('community', 'community.signInPrompt');
    await tap('community.signIn');
    await field(page, words['community.username']).fill(member.username);
    await field(page, words['community.password']).fill('not the password');
    await page.keyboard.press('Enter');
    await check('sign-in', 'failures.wrong_credentials');
    await field(page, words['community.password']).fill(PASSWORD);
    await page.keyboard.press('Enter');
    await openTab(page, words['community.feeds.Discover']);
    await check('feed', 'community.feeds.Discover');
    await visit('community/share?surah=1&ayah=1', 'community.post');
    await visit(`community/posts/${post.id}`, 'community.comments');
    await expect(page.getByText('آمين')).toBeVisible();
    await visit('community/members', 'community.typeAName');
    await visit(`community/members/${author.uid}`, 'community.follow');
    await page.goto(`${server.url}/community/members/${author.uid}/followers`);
    await check('followers', 'community.emptyFollowLists.followers');
    await visit('community/edit-profile', 'community.changePicture');
    await visit('community/password', 'community.signsOutElsewhere');
    await visit('community/blocked', 'community.nobodyBlocked');
    await visit('community/hidden-posts', 'community.noHiddenPosts');
    await visit('community/moderation', 'community.hide');

    expect(errors).toEqual([]);
    await page.context().close();
  });
}

test('a choice in Settings loads that language alone, plays on, and is kept', async ({ page }) => {
  const loaded = [];
  page.on('request', (request) => loaded.push(/messages-(\w+)/.exec(request.url())?.[1]));
  await openApp(page, `${server.url}/read/1/1`, { listening: { repeatCount: -1 } });
  await press(page, 'Play');
  await untilSounding(page);
  await press(page, 'Back');
  await openTab(page, 'Settings');
  await press(page, /^Language/);
  await page.getByRole('radio', { name: 'العربية' }).click();

  await expect(page.getByRole('heading', { name: AR['common.tabs.Settings'] })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  await expect(page).toHaveURL(/\/settings$/);
  await expect(page.getByRole('button', { name: AR['player.pause'] })).toBeVisible();
  await untilSounding(page);
  await expect
    .poll(() => page.evaluate(() => navigator.mediaSession.metadata.title))
    .toBe('الفاتحة ١:١');
  expect(loaded.filter(Boolean)).toEqual(['ar']);

  await page.reload();
  await expect(page.getByRole('heading', { name: AR['common.tabs.Settings'] })).toBeVisible();
});

test.describe('on an Arabic device', () => {
  test.use({ locale: 'ar-SA' });

  test('the slider and the arrow keys lead to the left', async ({ page }) => {
    await openApp(page, `${server.url}/read/1/1`);
    const ayah = page.getByTestId('player-ayah');
    await expect(ayah).toHaveText('الفاتحة ١:١');
    await page.keyboard.press('ArrowLeft');
    await expect(ayah).toHaveText('الفاتحة ١:٢');
    const slider = page.getByRole('slider', { name: AR['player.ayah'] });
    await slider.press('ArrowLeft');
    await expect(ayah).toHaveText('الفاتحة ١:٣');
    await slider.click({ position: { x: 5, y: 20 } });
    await expect(ayah).toHaveText('الفاتحة ١:٧');
  });

  test('a range is drawn from left to right', async ({ page }) => {
    const range = { from: { surah: 1, ayah: 2 }, to: { surah: 1, ayah: 5 } };
    await openApp(page, `${server.url}/read/1/2`, { listening: { range } });
    const drawn = await page
      .getByText(/١:٢.*٥/)
      .filter({ visible: true })
      .evaluate(({ firstChild }) => {
        const letter = document.createRange();
        return [...firstChild.nodeValue]
          .map((sign, at) => {
            letter.setStart(firstChild, at);
            letter.setEnd(firstChild, at + 1);
            return { sign, x: letter.getBoundingClientRect().x };
          })
          .filter(({ sign }) => /[٠-٩:–]/.test(sign))
          .sort((a, b) => a.x - b.x)
          .map(({ sign }) => sign);
      });
    expect(drawn).toEqual(['١', ':', '٢', '–', '٥']);
  });

  test('a catalogue that cannot be fetched leaves the app in English', async ({ page }) => {
    await page.route(/messages-ar/, (route) => route.abort());
    await openApp(page, server.url);
    await expect(page.getByText('Al-Baqarah')).toBeVisible();
  });
});

test.describe('on a Turkish device', () => {
  test.use({ locale: 'tr-TR' });

  test('a first start shows the Turkish translation, and the picker finds others', async ({
    page,
  }) => {
    await openApp(page, `${server.url}/read/1/1`);
    await expect(page.getByText('Rahman ve Rahim olan').first()).toBeVisible();
    await expect(page.getByText('In the name of Allah')).toHaveCount(0);

    const words = messagesOf('tr');
    await press(page, words['reader.translations']);
    const rows = page.getByTestId(/^edition-/);
    await expect(rows.first()).toContainText('Türkçe');
    for (const typed of ['francais', 'French', 'FRANSIZCA ', 'hamidullah']) {
      await field(page, words['library.findLanguage']).fill(typed);
      await expect(rows).toHaveText([/Français/]);
    }
    await field(page, words['library.findLanguage']).fill('Klingon');
    await expect(page.getByText(words['library.noSuchLanguage'])).toBeVisible();
  });
});
