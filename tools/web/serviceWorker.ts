// Writes the worker that lets the web app reload offline, with Workbox's runtime bundled in.
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { getManifest } from 'workbox-build';

const SOURCE = fileURLToPath(new URL('offlineWorker.js', import.meta.url));

/** Call it on the finished export, before the compressed copies are made. */
export async function writeServiceWorker(folder: string): Promise<void> {
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default would leave out the fonts, which the export puts under assets/…/node_modules.
    globIgnores: ['metadata.json'],
    // Files named by their hash are taken from the browser's cache, not fetched a second time.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    maximumFileSizeToCacheInBytes: 20_000_000,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  await build({
    entryPoints: [SOURCE],
    outfile: join(folder, 'service-worker.js'),
    bundle: true,
    minify: true,
    define: { 'self.APP_FILES': JSON.stringify(manifestEntries) },
  });
}
