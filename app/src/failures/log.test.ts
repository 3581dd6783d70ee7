import { expect, test } from 'vitest';
import { createBrowserStorage } from '@/device/storage/testing/browserStorage';
import { keepLogIn, logProblem, readLog } from './log';

test('keeps the latest 200 lines across launches and a full disk, and nothing that was typed', async () => {
  const browser = createBrowserStorage({ 'log.v1': 'from the last launch' });
  logProblem('before start-up', new Error('Two\nlines'));
  keepLogIn(browser.openTab());
  expect(await readLog()).toEqual([
    'from the last launch',
    expect.stringContaining('before start-up: Error: Two lines'),
  ]);

  browser.full = true;
  logProblem('posting', { code: 'too_long', facts: { caption: 'Private' } });
  expect((await readLog()).at(-1)).toMatch(/posting: too_long$/);

  browser.full = false;
  for (let count = 1; count <= 199; count++) logProblem(`step ${count}`);
  await readLog();
  const lines = browser.texts.get('log.v1').split('\n');
  expect(lines).toHaveLength(200);
  expect([lines[0], lines[199]]).toEqual([
    expect.stringContaining('posting'),
    expect.stringContaining('step 199'),
  ]);
});
