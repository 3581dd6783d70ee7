import { readdirSync, rmSync } from 'node:fs';
import { build, type BuildOptions } from 'esbuild';

/** Every bundle lies directly in dist, from where it finds the package's other files. */
export const bundleForNode = (options: BuildOptions) =>
  build({
    bundle: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
    target: 'node20',
    ...options,
  });

export async function buildServer(): Promise<void> {
  for (const name of readdirSync('dist')) if (name.startsWith('part-')) rmSync(`dist/${name}`);
  // In parts, so that a command loads only the libraries that it uses.
  await bundleForNode({
    entryPoints: ['server/main.ts'],
    outdir: 'dist',
    splitting: true,
    chunkNames: 'part-[hash]',
    banner: { js: '#!/usr/bin/env node' },
  });
}
