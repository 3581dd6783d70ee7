// Steps for tests and benchmarks of search and saved data.
import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';

export async function searchFor(page: Page, query: string): Promise<void> {
  await page.getByTestId('search-input').fill(query);
  await page.getByTestId('search-input').press('Enter');
}

/** Puts a SQLite file in place of a fresh browser's study database, and leaves the app. */
export async function plantStudyDatabase(page: Page, url: string, path: string): Promise<void> {
  await page.goto(`${url}/memorize`);
  await page.getByRole('button', { name: 'New plan' }).waitFor();
  await page.goto(`${url}/health`);
  await page.evaluate(
    async (base64) => {
      // expo-sqlite keeps a pool of files, each opening with a header that names what it holds.
      const HEADER_BYTES = 4096;
      const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
      for await (const file of (pool as unknown as { values(): FileSystemFileHandle[] }).values()) {
        const header = await (await file.getFile()).slice(0, HEADER_BYTES).arrayBuffer();
        if (!new TextDecoder().decode(header).includes('study.db\0')) continue;
        let writer: FileSystemWritableFileStream | null = null;
        // The app's worker lets go of the file a moment after its page has gone.
        while (!writer) writer = await file.createWritable().catch(() => null);
        await writer.write(
          new Blob([header, Uint8Array.from(atob(base64), (c) => c.charCodeAt(0))]),
        );
        return writer.close();
      }
      throw new Error('The study database was not found.');
    },
    readFileSync(path, 'base64'),
  );
}

/** From Settings. Answers the downloaded file's text. */
export async function exportData(page: Page): Promise<string> {
  const download = page.waitForEvent('download');
  await page.getByTestId('export-data').click();
  return readFileSync(await (await download).path(), 'utf8');
}

export async function importData(page: Page, text: string): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('import-data').click();
  await (
    await chooser
  ).setFiles({ name: 'data', mimeType: 'text/plain', buffer: Buffer.from(text) });
}
