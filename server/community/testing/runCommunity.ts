// The real app on a free loopback port, in this process, for the length of a test file.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, inject, vi } from 'vitest';
import { roleCommand } from '../../accounts/commands';
import { buildApp } from '../../app';
import { DAY_MS } from '../../database/tables';
import { createDatabase } from '../../database/testing/postgres';
import { readSettings } from '../../settings';
import { clientOf, signUp, signUpMany } from './client';

const root = mkdtempSync(join(tmpdir(), 'quran-community-'));
afterAll(() => rmSync(root, { recursive: true, force: true }));

export const temporaryFolder = () => mkdtempSync(join(root, 'data-'));

/** The settings of an empty community, in the kind of database that this run is for. */
export async function emptyCommunity() {
  const postgresUrl = inject('postgresUrl');
  return {
    DATA_DIR: temporaryFolder(),
    DATABASE_URL: postgresUrl ? await createDatabase(postgresUrl) : '',
  };
}

export async function runCommunity(env: Record<string, string> = {}) {
  const settings = readSettings(env.DATA_DIR ? env : { ...(await emptyCommunity()), ...env });
  const app = await buildApp(settings, temporaryFolder());
  const url = await app.listen({ port: 0, host: '127.0.0.1' });
  afterAll(() => app.close());
  // The operator's commands report to the console.
  vi.spyOn(console, 'log').mockImplementation(() => {});

  async function signUpModerator() {
    const member = await signUp(url);
    await roleCommand.run([member.username, 'moderator'], settings);
    return member;
  }

  /** Members whose first day has passed. */
  function signUpRegulars(count: number) {
    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() - 2 * DAY_MS });
    return signUpMany(url, count).finally(() => vi.useRealTimers());
  }
  return { url, settings, nobody: clientOf(url), signUpModerator, signUpRegulars };
}
