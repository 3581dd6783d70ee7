import { expect, test } from '@playwright/test';
import sharp from 'sharp';
import {
  highlightedRow,
  openApp,
  placeInList,
  playPause,
  soundingAtMs,
  untilHighlighted,
} from './support/listening';
import { startServer } from './support/server';
import { press } from './support/steps';

const durationMs = ({ ayah }) => (ayah === 282 ? 24_000 : 3000);
const ayahs = '1,2:1-60,2:282,19:26,28:45';

let server;
test.beforeAll(async () => {
  const sets = [
    { id: 'alafasy', ayahs, durationMs, words: true },
    { id: 'wordless', ayahs, durationMs },
  ];
  server = await startServer({ library: { sets } });
});
test.afterAll(() => server.stop());

const scrollTop = (page) => page.getByTestId('ayah-list').evaluate((list) => list.scrollTop);
const backButton = (page) => page.getByRole('button', { name: /^Back to/ });

async function wheel(page, distance) {
  await page.mouse.move(195, 300);
  await page.mouse.wheel(0, distance);
}

test('scrolled away during 2:5, the list stays when 2:6 starts, and "Back to 2:6" returns', async ({
  page,
}) => {
  await openApp(page, `${server.url}/read/2/5`);
  await playPause(page);
  await untilHighlighted(page, 'ayah-2-5');
  await wheel(page, 2500);
  await expect(backButton(page)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Back to 2:6' })).toBeVisible();
  await playPause(page);
  await expect(page.getByTestId('ayah-2-6')).not.toBeInViewport();
  await backButton(page).click();
  await expect(page.getByTestId('playing-marker')).toBeInViewport({ ratio: 1 });
  await expect(backButton(page)).toHaveCount(0);
});

test('scrolling back resumes following', async ({ page }) => {
  await openApp(page, `${server.url}/read/2/1`, { listening: { repeatCount: -1 } });
  await playPause(page);
  await untilHighlighted(page, 'ayah-2-1');
  await wheel(page, 2000);
  await expect(backButton(page)).toBeVisible();
  await wheel(page, -5000);
  await expect.poll(() => scrollTop(page)).toBe(0);
  await page.waitForTimeout(500);
  await expect(backButton(page)).toHaveCount(0);
  await page.evaluate(() => [1, 2, 3, 4, 5].forEach(() => window.mediaActions.nexttrack()));
  await expect(page.getByTestId('ayah-2-6').getByTestId('playing-marker')).toBeInViewport({
    ratio: 1,
  });
});

test('the slider takes the list to a far ayah', async ({ page }) => {
  await openApp(page, `${server.url}/read/2/1`);
  await page.getByRole('slider', { name: 'Ayah' }).click();
  await expect(page.getByTestId('playing-marker')).toBeInViewport();
  expect(await highlightedRow(page)).toMatch(/^ayah-2-14\d$/);
  await expect(backButton(page)).toHaveCount(0);
});

test('the Reader stays on surah 18 while surah 2 plays', async ({ page }) => {
  await openApp(page, `${server.url}/read/2/2`);
  await playPause(page);
  await press(page, 'Back');
  await page.getByTestId('surah-18').click();
  await expect(page.getByRole('button', { name: 'Back to 2:4' })).toBeVisible();
  await expect(page.getByTestId('ayah-18-1')).toBeInViewport();
  await backButton(page).click();
  await expect(page.getByTestId('playing-marker')).toBeInViewport();
});

test('with auto-scroll off, the list never moves by itself', async ({ page }) => {
  await openApp(page, `${server.url}/read/2/1`, {
    settings: { autoScroll: false },
    listening: { speed: 2 },
  });
  await playPause(page);
  await expect(page.getByRole('button', { name: 'Back to 2:5' })).toBeVisible();
  expect(await scrollTop(page)).toBe(0);
});

for (const reciterId of ['alafasy', 'wordless']) {
  test(`half-way through 2:282 at the largest font, the middle of the Arabic shows (${reciterId})`, async ({
    page,
  }) => {
    await openApp(page, `${server.url}/read/2/282`, {
      settings: { fontSize: 44 },
      listening: { reciterId },
    });
    await playPause(page);
    await expect
      .poll(async () => (await soundingAtMs(page)) ?? 0, { intervals: [50], timeout: 30_000 })
      .toBeGreaterThan(12_000);
    await playPause(page);
    const { top, listHeight } = await placeInList(page, 'ayah-2-282');
    const { height } = await page.getByTestId('ayah-2-282').locator('[lang=ar]').boundingBox();
    expect(height).toBeGreaterThan(3 * listHeight);
    expect(top + height / 2).toBeGreaterThan(0);
    expect(top + height / 2).toBeLessThan(listHeight);
    if (reciterId === 'alafasy') await expect(page.getByTestId('recited-word')).toBeInViewport();
  });
}

/** Where the text's glyphs lie, line by line, from the row's corner. */
const layoutOf = (row) =>
  row.evaluate((element) => {
    const { x, y, height } = element.getBoundingClientRect();
    const range = document.createRange();
    range.selectNodeContents(element.querySelector('[lang=ar]'));
    const lines = Map.groupBy(range.getClientRects(), ({ top }) => Math.round(top - y));
    return {
      height,
      lines: [...lines].map(([top, rects]) => [
        top,
        Math.round(Math.min(...rects.map(({ left }) => left)) - x),
      ]),
    };
  });

for (const arabicFont of ['AmiriQuran', 'ScheherazadeNew']) {
  for (const fontSize of [18, 44]) {
    test(`highlighting moves no glyph and clips no mark: ${arabicFont} ${fontSize}`, async ({
      page,
    }) => {
      await page.setViewportSize({ width: 390, height: 1800 });
      await openApp(page, server.url, {
        settings: { arabicFont, fontSize },
        listening: { repeatCount: -1 },
      });
      for (const [surah, ayah] of [
        [19, 26],
        [28, 45],
      ]) {
        await page.goto(`${server.url}/read/${surah}/${ayah}`);
        const row = page.getByTestId(`ayah-${surah}-${ayah}`);
        await expect(row).toBeInViewport();
        const before = await layoutOf(row);
        await playPause(page);
        await expect(row.getByTestId('recited-word')).toBeVisible();
        await playPause(page);
        expect(await layoutOf(row)).toEqual(before);

        // Phones clip to the text's own box, so no ink may reach its edges.
        const shot = sharp(await row.locator('[lang=ar]').screenshot()).greyscale();
        const { data, info } = await shot.raw().toBuffer({ resolveWithObject: true });
        const edges = [...data.subarray(0, info.width), ...data.subarray(-info.width)];
        expect(data.some((grey) => grey < 80)).toBe(true);
        expect(Math.min(...edges)).toBeGreaterThan(200);
      }
    });
  }
}
