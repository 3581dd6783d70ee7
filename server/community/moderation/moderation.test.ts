import { expect, test } from 'vitest';
import { listen } from '../testing/client';
import { runCommunity } from '../testing/runCommunity';

const { url, signUpModerator, signUpRegulars } = await runCommunity();
const moderator = await signUpModerator();
const [author, ...readers] = await signUpRegulars(11);

const report = (member, { id }, reason = 'spam') => member.post(`/posts/${id}/report`, { reason });
const rule = (action, { id }) => moderator.post(`/moderation/posts/${id}/${action}`);
const queued = async ({ id }) =>
  (await moderator.get('/moderation/reports')).body.items.find(({ post }) => post.id === id);

test('simultaneous reports hide a post once, at five', async () => {
  const post = await author.publish();
  const { events } = await listen(url, author.token);
  const answers = await Promise.all(readers.map((reader) => report(reader, post)));
  expect(answers.map(({ status }) => status).sort()).toEqual([
    ...Array(5).fill(201),
    ...Array(5).fill(404),
  ]);

  const item = await queued(post);
  expect([item.post.state, item.reports.length]).toEqual(['hidden', 5]);
  const marker = await author.publish();
  await expect
    .poll(() => events)
    .toEqual([
      ['post:hidden', { postId: post.id }],
      ['post:moderated', { postId: post.id, state: 'hidden' }],
      ['post:new', { ...marker, inFollowing: true }],
    ]);
});

test('four reports leave a post published: repeats and its author do not count', async () => {
  const post = await author.publish();
  for (const reader of readers.slice(0, 4)) await report(reader, post, 'misquote');
  expect((await report(readers[0], post)).status).toBe(409);
  expect((await report(author, post)).status).toBe(403);
  expect((await report(readers[4], post, 'boring')).status).toBe(400);
  expect(await readers[0].feedIds()).toContain(post.id);
  expect((await queued(post)).reports.map(({ reason }) => reason)).toEqual(
    Array(4).fill('misquote'),
  );
});

test('a hidden post stays listed for moderators and is closed to everyone else', async () => {
  const post = await author.publish();
  await report(readers[0], post);
  await rule('hide', post);
  expect(await queued(post)).toMatchObject({
    post: { state: 'hidden' },
    reports: [{ state: 'resolved' }],
  });
  for (const member of [author, readers[1]]) {
    const path = `/posts/${post.id}`;
    const answers = await Promise.all([
      member.get(path),
      member.get(`${path}/comments`),
      member.post(`${path}/comments`, { body: 'Hello' }),
      member.post(`${path}/like`),
    ]);
    expect(answers.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
    expect(await member.feedIds()).not.toContain(post.id);
    expect(JSON.stringify((await member.get(`/users/${author.uid}/posts`)).body)).not.toContain(
      post.id,
    );
  }
});

test('Restore resolves the reports, so it takes five new ones to hide the post again', async () => {
  const post = await author.publish();
  for (const reader of readers.slice(0, 5)) await report(reader, post);
  const { events } = await listen(url, author.token);
  await rule('restore', post);
  expect(await queued(post)).toBeUndefined();
  await expect
    .poll(() => events)
    .toEqual([
      ['post:new', { ...post, inFollowing: true }],
      ['post:moderated', { postId: post.id, state: 'published' }],
    ]);

  for (const reader of readers.slice(5, 9)) await report(reader, post);
  expect(await author.feedIds()).toContain(post.id);
  await report(readers[9], post);
  expect(await author.feedIds()).not.toContain(post.id);
});

test('a deleted post leaves the queue and cannot be restored', async () => {
  const post = await author.publish();
  await report(readers[0], post);
  await author.delete(`/posts/${post.id}`);
  expect(await queued(post)).toBeUndefined();
  expect((await rule('restore', post)).status).toBe(404);
});

test('the queue pages posts that await review before those already hidden', async () => {
  for (let at = 0; at < 21; at++) await rule('hide', await readers[0].publish());
  const first = (await moderator.get('/moderation/reports')).body;
  const second = (await moderator.get(`/moderation/reports?cursor=${first.nextCursor}`)).body;
  const items = [...first.items, ...second.items];
  const awaiting = items.map(({ reports }) => reports.some(({ state }) => state === 'open'));
  expect(awaiting[0]).toBe(true);
  expect(awaiting).toEqual([...awaiting].sort().reverse());
  expect(new Set(items.map(({ post }) => post.id)).size).toBe(items.length);
  expect([first.items.length, second.nextCursor]).toEqual([20, null]);
});
