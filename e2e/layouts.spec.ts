// The Reader's two layouts, and practice by the word in each.
import { expect, test } from '@playwright/test';
import AxeBuilder from '@axe-core/playwright';
import { signedWords } from '@core/words';
import { readSourceAyahs } from '../tools/text/source';
import { openApp, placeInList, playPause } from './support/listening';
import { startServer } from './support/server';
import { press } from './support/steps';

const AYAHS = readSourceAyahs();
const wordsOf = (surah, ayah) =>
  signedWords(AYAHS.find((one) => one.surah === surah && one.ayah === ayah).text);

let server;
test.beforeAll(async () => {
  const sets = [
    { id: 'timed', ayahs: '2:255-256,2:282,67', durationMs: 12_000, words: true },
    { id: 'brisk', ayahs: '1,78', durationMs: 480, words: true },
    { id: 'untimed', ayahs: '2:255', durationMs: 12_000 },
  ];
  server = await startServer({ library: { sets } });
});
test.afterAll(() => server.stop());

const open = (page, place, readerLayout, reciterId = 'timed') =>
  openApp(page, `${server.url}/read/${place}`, {
    settings: { readerLayout },
    listening: { reciterId },
  });

const marked = (page, id) => page.getByTestId(id).getByTestId('playing-marker');
/** The innermost spans of an ayah's Arabic. */
const words = (page, id) => page.getByTestId(id).locator('span[style*=nowrap]');
const recitedWord = (page, id) =>
  words(page, id).evaluateAll((all) => all.findIndex((word) => word.dataset.testid) + 1);

async function expectNearTop(page, id) {
  await expect.poll(async () => Math.abs((await placeInList(page, id)).top)).toBeLessThan(45);
}

async function playAndPause(page, id) {
  await playPause(page);
  await page.getByTestId(id).getByTestId('recited-word').waitFor();
  await playPause(page);
}

test('the layout button keeps the place and the playback, and is remembered', async ({ page }) => {
  await openApp(page, `${server.url}/read/67/1`, { listening: { reciterId: 'timed' } });
  await press(page, 'Play from 67:2');
  await expect(marked(page, 'ayah-67-2')).toBeVisible();
  await page.getByTestId('reader-layout').click();
  await expect(page.getByTestId('page-562').first()).toBeAttached();
  await expect(marked(page, 'ayah-67-2')).toBeInViewport();
  const word = await recitedWord(page, 'ayah-67-2');
  await expect.poll(() => recitedWord(page, 'ayah-67-2')).toBeGreaterThan(word);

  await page.goto(`${server.url}/read/2/142`);
  await expect(page.getByText('Juz 2 · Page 22')).toBeInViewport();
  await page.waitForTimeout(700);
  await page.getByTestId('ayah-2-144').evaluate((ayah) => ayah.scrollIntoView());
  await expect(page.getByRole('region', { name: 'Translation of 2:144' })).toBeVisible();
  for (const turn of [1, 2]) {
    await page.getByTestId('reader-layout').click();
    await expect(page.getByTestId('translation-strip')).toHaveCount(turn - 1);
    await expectNearTop(page, 'ayah-2-144');
  }
});

test('the strip translates the playing or the tapped ayah, and can be closed', async ({ page }) => {
  await open(page, '1/1', 'flowing', 'brisk');
  const strip = page.getByTestId('translation-strip');
  await expect(strip).toContainText('In the name of Allah');
  await words(page, 'ayah-1-4').first().click();
  await expect(strip).toContainText('Sovereign of the Day');
  await press(page, 'Play from 1:4');
  await expect(strip).toContainText('The path of those');
  await press(page, 'Close the translation');
  await page.reload();
  await press(page, 'Show the translation');
  await expect(strip).toBeVisible();
});

test('flowing text has the menu by long press and by keyboard, and marks bookmarks', async ({
  page,
}) => {
  await open(page, '67/1', 'flowing');
  await words(page, 'ayah-67-2').nth(2).click({ delay: 900 });
  await expect(page.getByRole('heading', { name: 'Al-Mulk 67:2' })).toBeVisible();
  await press(page, 'Bookmark');
  await expect(page.getByRole('img', { name: 'Bookmarked 67:2' })).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden();
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
  expect(violations.map(({ id, nodes }) => [id, nodes[0].html])).toEqual([]);
  await page.getByRole('button', { name: 'More for 67:3' }).press('Enter');
  await expect(page.getByRole('heading', { name: 'Al-Mulk 67:3' })).toBeVisible();
});

test('flowing text follows across pages, yields to the listener and comes back', async ({
  page,
}) => {
  await open(page, '78/20', 'flowing', 'brisk');
  await playPause(page);
  await marked(page, 'ayah-78-34').waitFor();
  await playPause(page);
  await expect(page.getByTestId('playing-marker')).toBeInViewport({ ratio: 0.9 });
  await page.mouse.move(195, 300);
  await page.mouse.wheel(0, -3000);
  await press(page, /^Back to 78:/);
  await expect(page.getByTestId('playing-marker')).toBeInViewport({ ratio: 0.9 });
});

for (const layout of ['cards', 'flowing']) {
  test.describe(layout, () => {
    test('no highlight moves a glyph', async ({ page }) => {
      await open(page, '2/255', layout);
      const places = () =>
        words(page, 'ayah-2-255').evaluateAll((all) =>
          all.map((word) => word.getBoundingClientRect().toJSON()),
        );
      await expectNearTop(page, 'ayah-2-255');
      const before = await places();
      await playAndPause(page, 'ayah-2-255');
      expect(before).toHaveLength(50);
      expect(await places()).toEqual(before);
    });

    test('scrolling up into a far taller row moves the text only as far as asked', async ({
      page,
    }) => {
      const settings = { readerLayout: layout, fontSize: 44 };
      await openApp(page, `${server.url}/read/2/286`, { settings });
      await expectNearTop(page, 'ayah-2-286');
      await page.waitForTimeout(500);
      const moves = await page.getByTestId('ayah-list').evaluate(async (list) => {
        const moves = [];
        while (moves.length < 30) {
          const { top } = list.getBoundingClientRect();
          const row =
            [...list.querySelectorAll('[data-testid^=ayah-]')].find((ayah) => {
              const box = ayah.getBoundingClientRect();
              return box.top <= top + 50 && box.bottom > top + 50;
            }) ?? list.querySelector('[data-testid^=ayah-]');
          const [id, before] = [row.dataset.testid, row.getBoundingClientRect().top];
          list.scrollTop -= 300;
          await new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), 30));
          moves.push(
            list.querySelector(`[data-testid=${id}]`)?.getBoundingClientRect().top - before,
          );
        }
        return moves;
      });
      expect(moves.filter((move) => !(Math.abs(move - 300) <= 2))).toEqual([]);
    });

    test('full screen leaves the text and one line of player', async ({ page }) => {
      await open(page, '2/255', layout);
      const { listHeight } = await placeInList(page, 'ayah-2-255');
      await press(page, 'Full screen');
      await expect(page.getByTestId('reader-layout')).toBeHidden();
      await expect(page.getByTestId('play-pause')).toBeVisible();
      await expectNearTop(page, 'ayah-2-255');
      expect((await placeInList(page, 'ayah-2-255')).listHeight).toBeGreaterThan(listHeight + 120);
      await page.keyboard.press('Escape');
      await expect(page.getByTestId('reader-layout')).toBeVisible();
    });

    test('a tapped word is heard, and rotating keeps it in view', async ({ page }) => {
      await open(page, '2/282', layout);
      await playAndPause(page, 'ayah-2-282');
      await words(page, 'ayah-2-282').nth(89).click();
      await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
      await expect
        .poll(() => recitedWord(page, 'ayah-2-282'), { timeout: 4000 })
        .toBeGreaterThanOrEqual(90);
      await playPause(page);
      await page.setViewportSize({ width: 844, height: 390 });
      await expect(page.getByRole('slider', { name: 'Ayah' })).toBeHidden();
      await page.waitForTimeout(500);
      await expect(page.getByTestId('recited-word')).toBeInViewport();
    });

    test('a phrase chosen backwards loops, and is shown', async ({ page }) => {
      await open(page, '2/255', layout);
      await press(page, 'More for 2:255');
      await press(page, 'Loop a phrase');
      await page.getByTestId('phrase-word-12').click();
      await page.getByTestId('phrase-word-8').click();
      await press(page, 'Loop');
      const heard = [];
      await expect
        .poll(
          async () => {
            const word = await recitedWord(page, 'ayah-2-255');
            if (word > 0) heard.push(word);
            return heard.some((word, at) => word < heard[at - 1]);
          },
          { intervals: [50] },
        )
        .toBe(true);
      expect(heard.filter((word) => word < 8 || word > 12)).toEqual([]);
      const colorOf = (word) =>
        words(page, 'ayah-2-255')
          .nth(word - 1)
          .evaluate(({ style }) => style.color);
      expect(await colorOf(13)).not.toBe('');
      await press(page, 'Stop looping the phrase');
      await expect.poll(() => colorOf(50)).toBe('');
    });

    test('an ayah with no word marks offers no phrase', async ({ page }) => {
      await open(page, '2/255', layout, 'untimed');
      await playPause(page);
      await expect(marked(page, 'ayah-2-255')).toBeVisible();
      await expect(words(page, 'ayah-2-255').first()).not.toHaveCSS('cursor', 'pointer');
      await press(page, 'More for 2:255');
      await expect(page.getByRole('button', { name: 'Add note' })).toBeVisible();
      await expect(page.getByRole('button', { name: 'Loop a phrase' })).toBeHidden();
    });

    test('hidden words appear as they are recited, and a tap peeks', async ({ page }) => {
      await open(page, '67/1', layout);
      await press(page, 'Listening options');
      await page.getByRole('switch', { name: 'Hide the text until recited' }).click();
      await press(page, 'Back');
      await press(page, 'More for 67:2');
      await press(page, 'Play from here');
      await expect.poll(() => recitedWord(page, 'ayah-67-2')).toBeGreaterThan(2);
      await playPause(page);
      const shown = (id) =>
        words(page, id).evaluateAll((all) =>
          all
            .filter((word) => !word.ariaHidden || !getComputedStyle(word).color.endsWith(' 0)'))
            .map(({ textContent }) => textContent),
        );
      const recited = wordsOf(67, 2).slice(0, (await recitedWord(page, 'ayah-67-2')) - 1);
      expect(await shown('ayah-67-2')).toEqual(recited);
      expect(await shown('ayah-67-3')).toEqual([]);
      await words(page, 'ayah-67-2').last().click();
      await expect.poll(() => shown('ayah-67-2')).toEqual(wordsOf(67, 2));
      await expect.poll(() => shown('ayah-67-2')).toEqual(recited);
      await press(page, 'Show the text');
      await expect.poll(() => shown('ayah-67-3')).toEqual(wordsOf(67, 3));
    });
  });
}
