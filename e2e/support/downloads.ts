// Steps for tests and benchmarks that download.
import type { Page } from '@playwright/test';

export const reciterPackRow = (page: Page, id: string) => page.getByTestId(`pack-reciter:${id}`);

/** From the Downloads screen. */
export const startDownload = (page: Page, id: string) =>
  reciterPackRow(page, id)
    .getByRole('button', { name: /^Download/ })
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
