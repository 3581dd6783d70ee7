// Builds what is stale. `npm run build -- text server` builds only the steps named.
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

interface BuildStep {
  /** Earlier steps that are built whenever this one is asked for. */
  needs?: string[];
  inputs: string[];
  outputs: string[];
  run(): Promise<void>;
}

const steps: Record<string, BuildStep> = {
  text: {
    inputs: ['core', 'tools/text', 'app/src/messages/languages'],
    outputs: ['app/assets/generated', 'dist/data'],
    run: async () => (await import('./text/buildText')).buildText(),
  },
  alignment: {
    inputs: ['core', 'server/alignment', 'server/media/mp3', 'tools/alignment/buildAlignment.ts'],
    outputs: ['dist/alignment', 'dist/listen.js'],
    run: async () => (await import('./alignment/buildAlignment')).buildAlignment(),
  },
  server: {
    needs: ['alignment'],
    inputs: ['core', 'server', 'tools/buildServer.ts'],
    outputs: ['dist/main.js'],
    run: async () => (await import('./buildServer')).buildServer(),
  },
  icons: {
    inputs: ['app/src', 'tools/buildIcons.ts'],
    outputs: ['app/assets/generated/icons.ttf'],
    run: async () => (await import('./buildIcons')).buildIcons(),
  },
  web: {
    inputs: ['core', 'app', 'patches', 'tools/web'],
    outputs: ['dist/web/index.html'],
    run: async () => (await import('./web/buildWeb')).buildWeb(),
  },
};

const STAMPS = 'node_modules/.cache/build-stamps';
const NOT_INPUT = /^(node_modules|android|ios|\.expo|testing)$|\.test\.tsx?$/;

function filesUnder(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !NOT_INPUT.test(name))
    .flatMap((name) => filesUnder(join(path, name)));
}

function fingerprint(inputs: string[]): string {
  const hash = createHash('sha256');
  for (const file of ['package-lock.json', ...inputs].flatMap(filesUnder)) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

const asked = process.argv.slice(2).flatMap((name) => [name, ...(steps[name]?.needs ?? [])]);
mkdirSync(STAMPS, { recursive: true });
for (const [name, step] of Object.entries(steps)) {
  if (asked.length > 0 && !asked.includes(name)) continue;
  const stamp = join(STAMPS, name);
  const current = fingerprint(step.inputs);
  const built = [stamp, ...step.outputs].every((path) => existsSync(path));
  if (built && readFileSync(stamp, 'utf8') === current) continue;
  console.error(`Building ${name}…`);
  await step.run();
  writeFileSync(stamp, current);
}
