// What each release stored, frozen under `fixtures/`. Tests run from the repository's root.
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

/** Oldest first. */
export const RELEASES = readdirSync('fixtures').sort(
  new Intl.Collator('en', { numeric: true }).compare,
);

export const fixturePath = (release: string, path: string) => join('fixtures', release, path);

/** These files, from every release that has them. */
export const fixturesNamed = (...paths: string[]) =>
  RELEASES.flatMap((release) => paths.map((path) => fixturePath(release, path))).filter(existsSync);
