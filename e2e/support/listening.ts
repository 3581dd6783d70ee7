// Steps for tests and benchmarks that listen, and a view of the page's audio elements.
import type { Page } from '@playwright/test';

declare global {
  interface Window {
    audioElements: HTMLAudioElement[];
    mediaActions: Record<string, () => void>;
    /** How often the lock screen has named another ayah. */
    ayahsAnnounced: number;
    highlightedRow(): string | null;
  }
}

/** Plain JavaScript, so that no compiler's helpers are needed in the page. */
const WATCH_AUDIO = `
  window.audioElements = [];
  window.mediaActions = {};
  window.ayahsAnnounced = 0;
  window.highlightedRow = () =>
    document.querySelector('[data-testid=playing-marker]')
      ?.closest('[data-testid^=ayah-], [data-testid^=basmala-]').dataset.testid ?? null;
  const setHandler = navigator.mediaSession.setActionHandler.bind(navigator.mediaSession);
  navigator.mediaSession.setActionHandler = (action, handler) => setHandler(action, (mediaActions[action] = handler));
  window.MediaMetadata = class extends MediaMetadata {
    constructor(caption) {
      super(caption);
      if (caption.title !== navigator.mediaSession.metadata?.title) ayahsAnnounced++;
    }
  };
  window.Audio = class extends Audio {
    constructor() {
      super();
      audioElements.push(this);
    }
  };`;

/** Opens the app with its audio watched, and with these slices saved as if by an earlier launch. */
export async function openApp(page: Page, url: string, saved: Record<string, object> = {}) {
  const entries = Object.entries(saved).map(([slice, fields]) => {
    const encoded = Object.entries(fields).map(([field, value]) => [field, JSON.stringify(value)]);
    return [`persist:${slice}`, JSON.stringify(Object.fromEntries(encoded))];
  });
  await page.addInitScript(WATCH_AUDIO);
  await page.addInitScript(
    `for (const [key, value] of ${JSON.stringify(entries)}) localStorage[key] ??= value;`,
  );
  await page.goto(url);
}

export const untilSounding = (page: Page, pastMs = 0) =>
  page.waitForFunction(
    (pastMs) =>
      window.audioElements.some(
        ({ paused, currentTime }) => !paused && currentTime * 1000 > pastMs,
      ),
    pastMs,
    { timeout: 60_000 },
  );

/** From the expanded player. */
export async function choose(page: Page, option: string, choice: string): Promise<void> {
  await page.getByRole('button', { name: option }).click();
  await page.getByRole('radio', { name: choice, exact: true }).click();
}

export const playPause = (page: Page) => page.getByTestId('play-pause').click();

export const highlightedRow = (page: Page) => page.evaluate(() => window.highlightedRow());

export const untilHighlighted = (page: Page, row: string) =>
  page.waitForFunction((row) => window.highlightedRow() === row, row, { timeout: 60_000 });

/** The clock of the element that is sounding, from the start of the file it began with; null in silence. */
export const soundingAtMs = (page: Page) =>
  page.evaluate(() => {
    const sounding = window.audioElements.filter(({ paused }) => !paused);
    if (sounding.length > 1) throw new Error('Two files sound at once');
    return sounding[0] ? sounding[0].currentTime * 1000 : null;
  });

/** An element's top and bottom, measured from the top of the Reader's list. */
export async function placeInList(page: Page, testId: string) {
  const list = (await page.getByTestId('ayah-list').boundingBox())!;
  const { y, height } = (await page.getByTestId(testId).boundingBox())!;
  return {
    top: Math.round(y - list.y),
    bottom: Math.round(y + height - list.y),
    listHeight: list.height,
  };
}
