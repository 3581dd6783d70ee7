// What only the built server, as a process of its own, can show.
import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import { serve } from '../../e2e/support/server';
import { packagePath } from '../paths';
import { clientOf, listen, passagePost, PASSWORD, signUp } from './testing/client';
import { emptyCommunity } from './testing/runCommunity';

const env = await emptyCommunity();

test('every acknowledged post survives kill -9 in the middle of a burst', async () => {
  const first = await serve(env);
  const member = await signUp(first.url);
  const acknowledged = [];
  await Promise.allSettled(
    Array.from({ length: 20 }, async () => {
      const { status, body } = await member.post('/posts', passagePost());
      if (status === 201 && acknowledged.push(body.id) === 5) first.child.kill('SIGKILL');
    }),
  );
  await first.ended;

  const second = await serve(env);
  const { posts } = (await clientOf(second.url, member.token).get('/feed?tab=following')).body;
  second.child.kill();
  await second.ended;
  expect(posts.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged));
});

test('a password is piped in beside the server, which logs no secret and stops with a socket open', async () => {
  const { url, child, ended } = await serve(env);
  const member = await signUp(url);
  const logIn = (password) =>
    clientOf(url).post('/auth/login', { username: member.username, password });
  const printed = execFileSync(
    process.execPath,
    [packagePath('dist/main.js'), 'password', member.username, '--stdin'],
    { env, input: 'piped-password\r\n', encoding: 'utf8' },
  );
  const { token } = (await logIn('piped-password')).body;
  await listen(url, token);
  expect([(await logIn(PASSWORD)).status, (await member.get('/me')).status]).toEqual([401, 401]);

  child.kill();
  const { code, stdout, stderr } = await ended;
  const logged = [PASSWORD, 'piped-password', token, member.token].filter((secret) =>
    (printed + stdout + stderr).includes(secret),
  );
  expect([code, logged]).toEqual([0, []]);
  // A clean stop leaves one whole file.
  expect(readdirSync(env.DATA_DIR)).toEqual(env.DATABASE_URL ? [] : ['community.db']);
});
