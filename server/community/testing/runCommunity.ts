// The real app on a free loopback port, in this process, for the length of a test file.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, vi } from 'vitest';
import { roleCommand } from '../../accounts/commands';
import { buildApp } from '../../app';
import { readSettings } from '../../settings';
import { clientOf, signUp } from './client';

export function temporaryFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'quran-community-'));
  afterAll(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export async function runCommunity(env: Record<string, string> = {}) {
  const settings = readSettings({ DATA_DIR: env.DATA_DIR ?? temporaryFolder(), ...env });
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
  return { url, settings, nobody: clientOf(url), signUpModerator };
}
