// Two server processes on one PostgreSQL, which the last test takes away.
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startServer } from '../../e2e/support/server';
import { hasPostgres, startPostgres } from '../database/testing/postgres';
import { clientOf, listen, passagePost, signUp, signUpMany } from './testing/client';

const SOON = { timeout: 20_000 };

describe.skipIf(!hasPostgres)('two servers', () => {
  let postgres, servers;
  beforeAll(async () => {
    postgres = await startPostgres();
    const env = { DATABASE_URL: postgres.url };
    // Both migrate the empty database at once.
    servers = await Promise.all([
      startServer({ env }),
      startServer({ env, library: { sets: [{ id: 'tones', ayahs: '112' }] } }),
    ]);
  });
  afterAll(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await postgres.remove();
  });

  const onEach = (length, token, send) =>
    Promise.allSettled(
      Array.from({ length }, (_, at) => send(clientOf(servers[at % 2].url, token))),
    );
  const count = (answers, status) => answers.filter(({ value }) => value?.status === status).length;

  test('60 simultaneous posts give exactly 30', async () => {
    const { token } = await signUp(servers[0].url);
    const answers = await onEach(60, token, (client) => client.post('/posts', passagePost()));
    expect([count(answers, 201), count(answers, 429)]).toEqual([30, 30]);
  });

  test('share the limit on guesses', async () => {
    const answers = await onEach(16, undefined, (client) =>
      client.post('/auth/login', { username: 'someone', password: 'guess' }),
    );
    expect([count(answers, 401), count(answers, 429)]).toEqual([10, 6]);
  });

  test('share the live feed, its blocks, and sign-outs', async () => {
    const [author, reader, blocked] = await signUpMany(servers[0].url, 3);
    await author.post(`/users/${blocked.uid}/block`);
    const [heard, parted] = await Promise.all(
      [reader, blocked].map(({ token }) => listen(servers[1].url, token)),
    );
    const posts = [await author.publish({ caption: '🌙'.repeat(500) }), await reader.publish()];
    const idsOf = ({ events }) =>
      events.flatMap(([name, { id }]) => (name === 'post:new' ? id : []));
    await expect
      .poll(() => [idsOf(heard), idsOf(parted)], SOON)
      .toEqual([[posts[0].id, posts[1].id], [posts[1].id]]);
    await reader.post('/auth/logout');
    await expect.poll(() => heard.socket.connected, SOON).toBe(false);
  });

  test('killing one loses nothing that it acknowledged', async () => {
    const { token } = await signUp(servers[0].url);
    const acknowledged = [];
    await onEach(20, token, async (client) => {
      const { status, body } = await client.post('/posts', passagePost());
      if (status === 201 && acknowledged.push(body.id) === 5) await servers[0].stop();
    });
    const { posts } = (await clientOf(servers[1].url, token).get('/feed?tab=following')).body;
    expect(posts.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged));
  });

  test('while the database is away they answer 503 and serve media, and then carry on', async () => {
    const member = await signUp(servers[1].url);
    const before = await listen(servers[1].url, member.token);
    await postgres.stop();
    await servers[0].restart();
    for (const { url } of servers) {
      const { status, body, headers } = await clientOf(url, member.token).get('/feed');
      expect([status, body.code, headers.get('retry-after')]).toEqual([503, 'database_away', '5']);
    }
    expect((await member.get('/media/audio/tones/112001.mp3')).status).toBe(200);

    await postgres.start();
    // Having missed events, it has its clients reconnect.
    await expect.poll(() => before.socket.connected, SOON).toBe(false);
    const { events } = await listen(servers[1].url, member.token);
    const post = (await clientOf(servers[0].url, member.token).post('/posts', passagePost())).body;
    await expect.poll(() => events, SOON).toEqual([['post:new', { ...post, inFollowing: true }]]);
  });
});
