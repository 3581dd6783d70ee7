// Every endpoint that needs sign-in, tried on one member's content by every kind of caller.
import sharp from 'sharp';
import { expect, test } from 'vitest';
import {
  clientOf,
  listen,
  passagePost,
  PASSWORD,
  pictureForm,
  signUp,
  signUpMany,
} from './testing/client';
import { runCommunity } from './testing/runCommunity';

const { url, nobody, signUpModerator } = await runCommunity();
const picture = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
  .png()
  .toBuffer();

const bodies = {
  'PATCH /me': () => ({ bio: 'Hello' }),
  'POST /me/avatar': () => pictureForm(picture),
  'POST /me/password': () => ({ currentPassword: PASSWORD, newPassword: PASSWORD }),
  'POST /posts/:post/comments/:comment/report': () => ({ reason: 'other' }),
  'POST /posts': passagePost,
  'POST /posts/:post/comments': () => ({ body: 'Hello' }),
  'POST /posts/:post/report': () => ({ reason: 'other' }),
};

async function signUpCallers() {
  const [owner, suspended, blocked, other] = await signUpMany(url, 4);
  const moderator = await signUpModerator();
  await moderator.post(`/moderation/users/${suspended.uid}/suspend`);
  await owner.post(`/users/${blocked.uid}/block`);
  return { owner, suspended, blocked, other, moderator };
}

const usualCallers = await signUpCallers();
const LASTING = [
  'POST /auth/logout',
  'DELETE /me',
  'POST /users/:user/block',
  'POST /moderation/users/:user/suspend',
];

test.each([
  ['POST /auth/logout', 204, 204, 204, 204],
  ['GET /me', 200, 200, 200, 200],
  ['PATCH /me', 403, 200, 200, 200],
  ['DELETE /me', 204, 204, 204, 204],
  ['POST /me/avatar', 403, 200, 200, 200],
  ['POST /me/password', 403, 204, 204, 204],
  ['GET /me/blocks', 403, 200, 200, 200],
  ['GET /me/hidden-posts', 403, 200, 200, 200],
  ['POST /me/hidden-posts/seen', 403, 200, 200, 200],
  ['GET /users?q=member', 403, 200, 200, 200],
  ['GET /users/:user', 403, 404, 200, 200],
  ['GET /users/:user/posts', 403, 404, 200, 200],
  ['GET /users/:user/followers', 403, 404, 200, 200],
  ['GET /users/:user/following', 403, 404, 200, 200],
  ['POST /users/:user/follow', 403, 404, 200, 200],
  ['DELETE /users/:user/follow', 403, 404, 200, 200],
  ['POST /users/:user/block', 403, 204, 204, 204],
  ['DELETE /users/:user/block', 403, 204, 204, 204],
  ['GET /feed', 403, 200, 200, 200],
  ['POST /posts', 403, 201, 201, 201],
  ['GET /posts/:post', 403, 404, 200, 200],
  ['DELETE /posts/:post', 403, 404, 403, 403],
  ['POST /posts/:post/withdraw', 403, 404, 403, 403],
  ['POST /posts/:post/like', 403, 404, 200, 200],
  ['DELETE /posts/:post/like', 403, 404, 200, 200],
  ['GET /posts/:post/comments', 403, 404, 200, 200],
  ['POST /posts/:post/comments', 403, 404, 201, 201],
  ['DELETE /posts/:post/comments/:comment', 403, 404, 403, 204],
  ['POST /posts/:post/comments/:comment/report', 403, 404, 201, 201],
  ['POST /posts/:post/report', 403, 404, 201, 201],
  ['GET /moderation/reports', 403, 403, 403, 200],
  ['GET /moderation/comments', 403, 403, 403, 200],
  ['GET /moderation/suspensions', 403, 403, 403, 200],
  ['POST /moderation/posts/:post/hide', 403, 403, 403, 200],
  ['POST /moderation/posts/:post/restore', 403, 403, 403, 200],
  ['POST /moderation/comments/:comment/keep', 403, 403, 403, 204],
  ['POST /moderation/users/:user/undo-reports', 403, 403, 403, 200],
  ['POST /moderation/users/:user/suspend', 403, 403, 403, 204],
  ['DELETE /moderation/users/:user/suspend', 403, 403, 403, 204],
])(
  '%s answers nobody 401, the suspended %i, the blocked %i, a member %i and a moderator %i',
  async (endpoint, ...expected) => {
    const { owner, suspended, blocked, other, moderator } = LASTING.includes(endpoint)
      ? await signUpCallers()
      : usualCallers;
    const [method, pattern] = endpoint.split(' ');
    const ids = { user: owner.uid };
    if (/:post|:comment/.test(pattern)) {
      ids.post = (await owner.publish()).id;
      ids.comment = (await owner.post(`/posts/${ids.post}/comments`, { body: 'Mine' })).body.id;
    }
    const call = async (caller, idOf = (name) => ids[name]) => {
      const path = pattern.replace(/:(\w+)/g, (_, name) => idOf(name));
      return (await caller.send(method, path, bodies[endpoint]?.())).status;
    };

    expect([await call(nobody), await call(clientOf(url, 'made-up'))]).toEqual([401, 401]);
    for (const id of pattern.includes(':') ? ['unknown', '%00'] : []) {
      expect(await call(moderator, () => id)).toBe(404);
    }
    expect([await call(suspended), await call(blocked), await call(other)]).toEqual(
      expected.slice(0, 3),
    );
    if (ids.post) {
      expect((await owner.get(`/posts/${ids.post}/comments`)).body.comments.at(-1).id).toBe(
        ids.comment,
      );
    }
    expect(await call(moderator)).toBe(expected[3]);
  },
);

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
