// Steps for tests and benchmarks that download.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium, type Page } from '@playwright/test';
import { launchOptions, phoneViewport } from './browser';

/**
 * Runs the work in a browser profile on disk, as a listener has. Playwright's usual contexts are
 * private windows, where storage is in memory and each stored blob slows the next.
 */
export async function inProfile<Result>(work: (page: Page) => Promise<Result>): Promise<Result> {
  const folder = await mkdtemp(join(tmpdir(), 'quran-audio-profile-'));
  const options = { ...launchOptions, viewport: phoneViewport, serviceWorkers: 'allow' } as const;
  const context = await chromium.launchPersistentContext(folder, options);
  try {
    return await work(await context.newPage());
  } finally {
    await context.close();
    await rm(folder, { recursive: true, force: true });
  }
}

export const reciterPackRow = (page: Page, id: string) => page.getByTestId(`pack-reciter:${id}`);

/** From the Downloads screen. */
export const startDownload = (page: Page, id: string) =>
  reciterPackRow(page, id)
    .getByRole('button', { name: /^Download / })
    .click();

/** Resolves once the service worker holds the whole app. */
export const waitUntilOfflineReady = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });

/** The names of the downloaded files, sorted. */
export const storedFiles = (page: Page) =>
  page.evaluate(
    () =>
      new Promise<string[]>((resolve) => {
        const opening = indexedDB.open('quran-audio-downloads');
        opening.onsuccess = () => {
          const keys = opening.result.transaction('files').objectStore('files').getAllKeys();
          keys.onsuccess = () => resolve(keys.result.map((key) => (key as string[])[1]!));
          opening.result.close();
        };
      }),
  );
