// Every endpoint that needs sign-in, tried on one member's content by three kinds of caller.
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { clientOf, listen, passagePost, pictureForm, signUp } from './testing/client';
import { runCommunity } from './testing/runCommunity';

const { url, nobody, signUpModerator } = await runCommunity();
const picture = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
  .png()
  .toBuffer();

const bodies = {
  'PATCH /me': () => ({ bio: 'Hello' }),
  'POST /me/avatar': () => pictureForm(picture),
  'POST /posts': passagePost,
  'POST /posts/:post/comments': () => ({ body: 'Hello' }),
  'POST /posts/:post/report': () => ({ reason: 'other' }),
};

test.each([
  ['POST /auth/logout', 204, 204],
  ['GET /me', 200, 200],
  ['PATCH /me', 200, 200],
  ['DELETE /me', 204, 204],
  ['POST /me/avatar', 200, 200],
  ['GET /users/:user', 200, 200],
  ['GET /users/:user/posts', 200, 200],
  ['POST /users/:user/follow', 200, 200],
  ['DELETE /users/:user/follow', 200, 200],
  ['GET /feed', 200, 200],
  ['POST /posts', 201, 201],
  ['GET /posts/:post', 200, 200],
  ['DELETE /posts/:post', 403, 403],
  ['POST /posts/:post/like', 200, 200],
  ['DELETE /posts/:post/like', 200, 200],
  ['GET /posts/:post/comments', 200, 200],
  ['POST /posts/:post/comments', 201, 201],
  ['DELETE /posts/:post/comments/:comment', 403, 403],
  ['POST /posts/:post/report', 201, 201],
  ['GET /moderation/reports', 403, 200],
  ['POST /moderation/posts/:post/hide', 403, 200],
  ['POST /moderation/posts/:post/restore', 403, 200],
])('%s answers nobody 401, another member %i and a moderator %i', async (endpoint, ...expected) => {
  const [owner, other, moderator] = await Promise.all([
    signUp(url),
    signUp(url),
    signUpModerator(),
  ]);
  const post = await owner.publish();
  const comment = (await owner.post(`/posts/${post.id}/comments`, { body: 'Mine' })).body;
  const ids = { user: owner.uid, post: post.id, comment: comment.id };
  const [method, pattern] = endpoint.split(' ');
  const call = async (caller, idOf = (name) => ids[name]) => {
    const path = pattern.replace(/:(\w+)/g, (_, name) => idOf(name));
    return (await caller.send(method, path, bodies[endpoint]?.())).status;
  };

  expect([await call(nobody), await call(clientOf(url, 'made-up'))]).toEqual([401, 401]);
  if (pattern.includes(':')) expect(await call(moderator, () => 'unknown')).toBe(404);
  expect(await call(other)).toBe(expected[0]);
  expect((await owner.get(`/posts/${post.id}/comments`)).body.comments.at(-1).id).toBe(comment.id);
  expect(await call(moderator)).toBe(expected[1]);
});

test('the feed room admits only members', async () => {
  for (const token of [undefined, 'made-up', { not: 'text' }]) {
    await expect(listen(url, token)).rejects.toMatchObject({ data: { code: 'signed_out' } });
  }
});

test.each([
  ['POST', '/auth/logout'],
  ['DELETE', '/me'],
])('%s %s ends the token and its socket', async (method, path) => {
  const member = await signUp(url);
  const { socket } = await listen(url, member.token);
  await member.send(method, path);
  expect((await member.get('/me')).status).toBe(401);
  await expect.poll(() => socket.connected).toBe(false);
});
