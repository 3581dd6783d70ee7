import { mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runExpo } from './runExpo';

/** Hermes's compiler has no Linux build for Arm; there the bundle stays JavaScript. */
export const hasBytecode = process.platform !== 'linux' || process.arch === 'x64';

/** Exports the release bundle for a phone, and returns its size in MB. */
export function exportPhoneBundle(platform: string): number {
  const folder = mkdtempSync(join(tmpdir(), 'quran-audio-export-'));
  try {
    runExpo([
      'export',
      '--platform',
      platform,
      '--output-dir',
      folder,
      ...(hasBytecode ? [] : ['--no-bytecode']),
    ]);
    const bundles = join(folder, '_expo/static/js', platform);
    return readdirSync(bundles).reduce(
      (sum, name) => sum + statSync(join(bundles, name)).size / 1e6,
      0,
    );
  } finally {
    rmSync(folder, { recursive: true });
  }
}
