// Steps for tests and benchmarks that listen, and a record of what the page's audio really does.
import type { Page } from '@playwright/test';

export interface Sounded {
  type: 'playing' | 'ended' | 'pause' | 'seeking';
  at: number;
  src: string;
  durationMs: number;
  positionMs: number;
  speed: number;
  /** For `playing`: the highlighted row a moment later. */
  row?: string | null;
}

declare global {
  interface Window {
    audioElements: HTMLAudioElement[];
    sounded: Sounded[];
    mediaActions: Record<string, () => void>;
    /** Where audio that was sounding was first stopped. */
    cutAtMs?: number;
    highlightedRow(): string | null;
  }
}

/** Plain JavaScript, so that no compiler's helpers are needed in the page. */
const WATCH_AUDIO = `
  window.audioElements = [];
  window.sounded = [];
  window.mediaActions = {};
  window.highlightedRow = () =>
    document.querySelector('[data-testid=playing-marker]')?.parentElement.parentElement.dataset.testid ?? null;
  const setHandler = navigator.mediaSession.setActionHandler.bind(navigator.mediaSession);
  navigator.mediaSession.setActionHandler = (action, handler) => setHandler(action, (mediaActions[action] = handler));
  window.Audio = class extends Audio {
    constructor() {
      super();
      audioElements.push(this);
      for (const type of ['playing', 'ended', 'pause', 'seeking']) {
        this.addEventListener(type, () => {
          const { src, duration, currentTime, playbackRate: speed } = this;
          const event = { type, at: performance.now(), src, speed, durationMs: duration * 1000, positionMs: currentTime * 1000 };
          sounded.push(event);
          if (type === 'playing') setTimeout(() => (event.row = highlightedRow()), 500);
        });
      }
    }
    pause() {
      if (!this.paused) window.cutAtMs ??= this.currentTime * 1000;
      super.pause();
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

export const playPause = (page: Page) => page.getByTestId('play-pause').click();

export const highlightedRow = (page: Page) => page.evaluate(() => window.highlightedRow());

export const untilHighlighted = (page: Page, row: string) =>
  page.waitForFunction((row) => window.highlightedRow() === row, row, { timeout: 60_000 });

/** The position of the element that is sounding; null in silence. */
export const soundingAtMs = (page: Page) =>
  page.evaluate(() => {
    const sounding = window.audioElements.filter(({ paused }) => !paused);
    if (sounding.length > 1) throw new Error('Two files sound at once');
    return sounding[0] ? sounding[0].currentTime * 1000 : null;
  });

/** The first files that started, once each has been matched with its highlight. */
export async function firstPlayed(page: Page, count: number): Promise<Sounded[]> {
  const played = await page.waitForFunction(
    (count) => {
      const started = window.sounded.filter(
        ({ type, row }) => type === 'playing' && row !== undefined,
      );
      return started.length >= count && started.slice(0, count);
    },
    count,
    { timeout: 90_000 },
  );
  return (await played.jsonValue()) as Sounded[];
}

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
