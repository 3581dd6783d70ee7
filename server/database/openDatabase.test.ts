import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { fixturePath, RELEASES } from '../../tools/testing/releases';
import { clientOf, passagePost, PASSWORD } from '../community/testing/client';
import { runCommunity, temporaryFolder } from '../community/testing/runCommunity';
import { openDatabase } from './openDatabase';
import { databasePath } from './sqlite';

describe.each(RELEASES)('the database of release %s', async (release) => {
  const DATA_DIR = temporaryFolder();
  copyFileSync(databasePath(fixturePath(release, 'server')), databasePath(DATA_DIR));
  const { url, nobody } = await runCommunity({ DATA_DIR });
  const first = clientOf(url, 'test-token');
  const logIn = async (username) =>
    clientOf(url, (await nobody.post('/auth/login', { username, password: PASSWORD })).body.token);

  test('keeps its sessions, profiles, follows and avatars', async () => {
    const { body } = await first.get('/me');
    expect(body).toMatchObject({ username: 'member1', bio: 'A test account', followers: 1 });
    expect((await nobody.get(`/avatars/${body.avatarKey}`)).bytes.toString('hex', 0, 2)).toBe(
      'ffd8',
    );
  });

  test('keeps its passwords, posts, likes and comments', async () => {
    const second = await logIn('member2');
    const { posts } = (await second.get('/feed?tab=following')).body;
    expect(posts).toMatchObject([
      { caption: 'Words alone 🌙', surah: null },
      { caption: 'A passage', surah: 36, ayahTo: 5, likedByMe: true, commentCount: 1 },
    ]);
    const { comments } = (await second.get(`/posts/${posts[1].id}/comments`)).body;
    expect(comments).toMatchObject([{ body: 'A comment', author: { displayName: 'Member 2' } }]);
  });

  test('has members that search finds', async () => {
    expect((await first.get('/users?q=MEMBER 2')).body.users).toMatchObject([
      { displayName: 'Member 2' },
    ]);
  });

  test('keeps its roles and reports', async () => {
    expect((await (await logIn('member3')).get('/moderation/reports')).body.items).toMatchObject([
      { post: { state: 'published' }, reports: [{ reason: 'other', state: 'open' }] },
      { post: { state: 'hidden' }, reports: [{ reason: 'spam', state: 'resolved' }] },
    ]);
  });

  test.skipIf(release === '0.1.0')(
    'keeps its blocks, suspensions, comment reports and policies',
    async () => {
      expect((await first.get('/me/blocks')).body.users).toMatchObject([
        { displayName: 'Member 4' },
      ]);
      expect((await (await logIn('member5')).get('/me')).body.suspended).toBe(true);
      expect((await (await logIn('member3')).get('/moderation/comments')).body.items).toMatchObject(
        [{ comment: { body: 'A comment' }, reports: [{ reason: 'spam' }] }],
      );
      expect((await nobody.get('/policies')).body.contact).toBe('operator@example.org');
    },
  );

  test('remembers its deleted post, and takes a new one', async () => {
    const retry = await first.post(
      '/posts',
      passagePost({ id: '00000000-0000-4000-8000-000000000001' }),
    );
    expect(retry.body.state).toBe('deleted');
    expect((await first.post('/posts', passagePost())).status).toBe(201);
  });
});

const [fromLater, damaged] = [temporaryFolder(), temporaryFolder()];

test('a database from a later release is refused', async () => {
  const db = await openDatabase({ dataDir: fromLater });
  await sql`insert into kysely_migration values ('999-later', '2099-01-01')`.execute(db);
  await db.destroy();
  await expect(openDatabase({ dataDir: fromLater })).rejects.toThrow('a later release wrote it');
});

test('a damaged file is refused by name, and left as it is', async () => {
  const path = databasePath(damaged);
  const junk = 'Not a database. '.repeat(100);
  writeFileSync(path, junk);
  await expect(openDatabase({ dataDir: damaged })).rejects.toThrow(
    `Cannot open ${path}: file is not a database`,
  );
  expect(readFileSync(path, 'utf8')).toBe(junk);
});
