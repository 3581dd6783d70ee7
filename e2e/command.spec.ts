// The built command, as an operator runs it.
import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { writeToneLibrary } from '../tools/testing/tones';
import { launch, startServer } from './support/server';

async function held({ url }) {
  const { reciters } = await (await fetch(`${url}/catalog`)).json();
  const sets = reciters.filter(({ available }) => available);
  return sets.map(({ id, coverage }) => `${id} ${coverage.join(' ')}`);
}

test('an import beside a running server shows at once, and a refusal fails the command', async () => {
  const folder = test.info().outputPath();
  const library = await writeToneLibrary(folder, { sets: [{ id: 'a' }, { id: 'b' }] });
  const server = await startServer();
  expect(await held(server)).toEqual([]);
  expect((await server.cli('import', library, '--only', 'a', '--surahs', '1, 113-114')).code).toBe(
    0,
  );
  expect(await held(server)).toEqual(['a 1,7 6226,6236']);

  writeFileSync(`${folder}/b/001007.mp3`, 'no audio');
  const { code, stderr } = await server.cli('import', library, '--only=b', '--surahs=1');
  expect([code, stderr]).toEqual([1, expect.stringContaining('b: 001007.mp3: it is not MP3')]);
  expect(await held(server)).toEqual(['a 1,7 6226,6236', 'b 1,6']);

  const { stdout } = await server.cli('remove', 'a', '--surahs', '113-114');
  expect(stdout).toMatch(/^Removed 11 audio files.\nHolds 7 of .*\nLacks 2:1–114:6.\n$/);
  expect(await held(server)).toEqual(['a 1,7', 'b 1,6']);
  await server.stop();
});

test('a first import that is killed is finished by the next start', async () => {
  const folder = test.info().outputPath();
  const sets = [
    { id: 'a', ayahs: '1' },
    { id: 'b', ayahs: '1-9' },
  ];
  const env = {
    DATA_DIR: `${folder}/data`,
    MEDIA_LIBRARY: await writeToneLibrary(folder, { sets }),
  };
  const first = launch([], env);
  const arriving = `${env.DATA_DIR}/media/audio/b`;
  const started = () => existsSync(arriving) && readdirSync(arriving).length > 0;
  await expect.poll(started, { intervals: [5], timeout: 60_000 }).toBe(true);
  first.child.kill('SIGKILL');
  await first.ended;

  const server = await startServer({ env });
  expect(await held(server)).toEqual(['a 1,7', 'b 1,1364']);
  await server.stop();
});

test('a busy port, a bad setting or a bad argument gives one line', async () => {
  const server = await startServer();
  const library = await writeToneLibrary(test.info().outputPath());
  const cases = [
    [[], { PORT: new URL(server.url).port }, /^Port \d+ is in use/],
    [[], { PORT: 'http' }, /^PORT must be/],
    [[], { HOST: 'http://127.0.0.1' }, /^HOST must be/],
    [[], { DATA_DIR: library }, /^DATA_DIR must be/],
    [[], { MEDIA_LIBRARY: `${library}.gone` }, /gone: it does not exist/],
    [['imprt'], {}, /^No such command/],
    [['import', library, '--surahs', '0-3'], {}, /^--surahs takes/],
    [['import', library, '--only', 'nobody'], {}, /no nobody\. Its ids: tones/],
    [['import', test.info().outputPath()], {}, /^Say whose recitation .* --name/],
    [['import', library, '--name', 'Imam'], {}, /^--name, --id and --style go with a folder/],
    [['remove', 'nobody'], {}, /^The server holds no nobody/],
    [['align', library, '--out', 'out.txt'], {}, /^--out must name a file that ends in/],
    [['align', library, '--surah', '115', '--out', 'out.srt'], {}, /^--surah takes a number/],
    [['import', library, '--fast'], {}, /^Unknown option '--fast'/],
  ];
  for (const [args, env, line] of cases) {
    const { code, stderr } = await launch(args, { DATA_DIR: server.dataDir, ...env }).ended;
    expect([code, ...stderr.trim().split('\n')]).toEqual([1, expect.stringMatching(line)]);
  }
  await server.stop();
});
