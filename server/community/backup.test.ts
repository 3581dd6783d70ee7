// `backup` and `restore` as the operator runs them. The run on PostgreSQL also moves between the two.
import { copyFileSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Libsql from 'libsql';
import { describe, expect, test } from 'vitest';
import { launch, serve } from '../../e2e/support/server';
import { fixturesNamed } from '../../tools/testing/releases';
import { restoreCommand } from '../database/backup/commands';
import { readSettings } from '../settings';
import { clientOf, signUpMany } from './testing/client';
import { emptyCommunity, runCommunity, temporaryFolder } from './testing/runCommunity';

const newPath = () => join(temporaryFolder(), 'backup.db');

function rowsOf(path, table) {
  const file = new Libsql(path);
  const rows = file.prepare(`select * from ${table} order by 1, 2`).all();
  file.close();
  return rows;
}

test('a backup taken under load restores whole, but not beside a running server', async () => {
  const env = await emptyCommunity();
  const cli = (...args) => launch(args, env).ended;
  const server = await serve(env);
  const members = await signUpMany(server.url, 3);
  const post = await members[0].publish({ caption: 'Before the backup' });
  const path = newPath();

  let isDone = false;
  const load = members.map(async (member, at) => {
    const target = `/users/${members[(at + 1) % 3].uid}/block`;
    for (let sent = 0; !isDone && sent < 500; sent++)
      await member.send(sent % 2 ? 'DELETE' : 'POST', target);
  });
  expect(await cli('backup', path)).toMatchObject({ code: 0 });
  isDone = true;
  await Promise.all(load);
  const later = await members[0].publish({ caption: 'After the backup' });
  expect([statSync(path).mode & 0o777, readdirSync(join(path, '..'))]).toEqual([
    0o600,
    ['backup.db'],
  ]);
  // A block is two rows, written together.
  expect(rowsOf(path, 'blocks').length % 2).toBe(0);
  expect((await cli('backup', path)).stderr).toContain('already exists');
  expect(await cli('restore', path)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('a server is running'),
  });

  // Killed, it leaves its log behind.
  server.child.kill('SIGKILL');
  await server.ended;
  const { stdout } = await cli('restore', path);
  const [, kept] = /kept in (.+)/.exec(stdout);
  expect(rowsOf(kept, 'posts').map(({ id }) => id)).toEqual([post.id, later.id]);
  const restored = await serve(env);
  const member = clientOf(restored.url, members[0].token);
  expect((await member.get('/feed?tab=following')).body.posts).toEqual([post]);
  expect((await member.post('/posts', later)).status).toBe(201);
  restored.child.kill();
  await restored.ended;
});

describe.each(fixturesNamed('server/community.db', 'server/backup.db'))('%s', async (fixture) => {
  // Opening the fixture itself would leave files beside it.
  const copy = newPath();
  copyFileSync(fixture, copy);
  const upgraded = await emptyCommunity();
  await restoreCommand.run([fixture], readSettings(upgraded));
  const fromRelease = await runCommunity(upgraded);

  test('restores, and moves on to SQLite whole; a damaged or foreign file is refused', async () => {
    const path = newPath();
    await launch(['backup', path], upgraded).ended;
    for (const table of ['avatars', 'likes', 'comments', 'reports']) {
      expect(rowsOf(path, table), table).toEqual(rowsOf(copy, table));
    }
    const DATA_DIR = temporaryFolder();
    await restoreCommand.run([path], readSettings({ DATA_DIR }));
    const moved = await serve({ DATA_DIR });
    for (const address of ['/me', '/feed']) {
      const [before, after] = await Promise.all(
        [fromRelease, moved].map(({ url }) => clientOf(url, 'test-token').get(address)),
      );
      expect([before.status, after.body]).toEqual([200, before.body]);
    }
    moved.child.kill();
    await moved.ended;

    const bytes = readFileSync(path);
    const altered = Buffer.from(
      bytes.toString('latin1').replace('A passage', 'A massage'),
      'latin1',
    );
    const foreign = newPath();
    new Libsql(foreign).exec('create table notes (body text)');
    const settings = readSettings({ DATA_DIR });
    const stored = readFileSync(join(DATA_DIR, 'community.db'));
    for (const [content, cause] of [
      [altered, 'it is damaged'],
      [bytes.subarray(0, bytes.length / 2), 'it is damaged'],
      [readFileSync(fixture).subarray(0, 20_000), 'it is damaged'],
      [readFileSync(foreign), 'it is not a backup'],
      ['', 'it is not a backup'],
    ]) {
      writeFileSync(path, content);
      await expect(restoreCommand.run([path], settings)).rejects.toThrow(cause);
    }
    expect(readdirSync(DATA_DIR)).toEqual(['community.db']);
    expect(readFileSync(join(DATA_DIR, 'community.db')).equals(stored)).toBe(true);
  });
});
