import { afterEach, expect, test, vi } from 'vitest';
import { listen, passagePost, signUp, signUpMany } from './testing/client';
import { runCommunity } from './testing/runCommunity';

const { url } = await runCommunity();
const times = (count, make) => Promise.all(Array.from({ length: count }, (_, at) => make(at)));
const statuses = (answers) => answers.map(({ status }) => status).sort();
afterEach(() => void vi.useRealTimers());

test('a post is answered whole and shows in the profile and both feeds', async () => {
  const author = await signUp(url, 'Author');
  const post = await author.publish({ caption: '  Ya-Sin \r\n tonight ' });
  expect(post).toEqual({
    ...passagePost({ id: post.id, caption: 'Ya-Sin \n tonight' }),
    authorUid: author.uid,
    author: { uid: author.uid, displayName: 'Author', avatarKey: null },
    likeCount: 0,
    likedByMe: false,
    commentCount: 0,
    state: 'published',
    createdAt: expect.stringMatching(/^\d{4}-.*Z$/),
  });
  expect((await author.get(`/users/${author.uid}/posts`)).body).toEqual({
    posts: [post],
    nextCursor: null,
  });
  expect(await author.feedIds('following')).toEqual([post.id]);
  expect((await author.feedIds())[0]).toBe(post.id);
});

test.each([
  [{ ayahTo: 21 }, 'A post holds at most 20 ayahs'],
  [{ surah: 1, ayahTo: 8 }, 'No such ayah'],
  [{ reciterId: 'nobody' }, 'This server does not list that reciter'],
  [{ caption: '🌙'.repeat(501) }, 'The caption takes at most 500 characters'],
  [{ id: '1' }, 'The post id must be a UUID'],
])('refuses %j', async (fields, message) => {
  const answer = await (await signUp(url)).post('/posts', passagePost(fields));
  expect([answer.status, answer.body]).toMatchObject([400, { code: expect.any(String), message }]);
});

test.each([
  '🌙'.repeat(500),
  "'); drop table posts; -- <b>bold</b> %_",
  // NFC would reorder the shadda and the fatha.
  'ٱلر\u0651\u064eحْمَٰنِ',
])('keeps a caption as it was written', async (caption) => {
  const author = await signUp(url);
  const { id } = await author.publish({ caption, surah: null, ayahFrom: null, ayahTo: null });
  expect((await author.get(`/posts/${id}`)).body).toMatchObject({ caption, reciterId: null });
});

test('refuses an oversized body', async () => {
  const answer = await (
    await signUp(url)
  ).post('/posts', passagePost({ caption: 'x'.repeat(20_000) }));
  expect(answer.status).toBe(413);
});

test('60 simultaneous posts give exactly 30', async () => {
  const author = await signUp(url);
  const answers = await times(60, () => author.post('/posts', passagePost()));
  expect(statuses(answers)).toEqual([...Array(30).fill(201), ...Array(30).fill(429)]);

  const first = (await author.get('/feed?tab=following')).body;
  await (await signUp(url)).publish();
  const second = (await author.get(`/feed?tab=following&cursor=${first.nextCursor}`)).body;
  expect([first.posts.length, second.posts.length, second.nextCursor]).toEqual([20, 10, null]);
  expect(new Set([...first.posts, ...second.posts].map(({ id }) => id)).size).toBe(30);
});

test('the day is a rolling 24 hours that counts deleted posts, but not retries', async () => {
  vi.useFakeTimers({ toFake: ['Date'], now: new Date('2030-01-01T23:00:00Z') });
  const author = await signUp(url);
  const [deleted, kept] = await times(30, () => author.publish());
  await author.delete(`/posts/${deleted.id}`);
  vi.setSystemTime('2030-01-02T22:59:59Z');
  expect((await author.post('/posts', passagePost())).body.code).toBe('daily_post_limit');
  expect((await author.post('/posts', passagePost({ id: kept.id }))).status).toBe(200);
  vi.setSystemTime('2030-01-02T23:00:00Z');
  expect((await author.post('/posts', passagePost())).status).toBe(201);
});

test('a retried post appears and is announced once, and never returns after deletion', async () => {
  const [author, other] = await signUpMany(url, 2);
  const { events } = await listen(url, other.token);
  const post = passagePost();
  expect(statuses(await times(4, () => author.post('/posts', post)))).toEqual([200, 200, 200, 201]);
  expect(await author.feedIds('following')).toEqual([post.id]);
  expect((await other.post('/posts', post)).status).toBe(409);

  await author.delete(`/posts/${post.id}`);
  expect((await author.post('/posts', post)).body).toMatchObject({ state: 'deleted', surah: null });
  expect(await author.feedIds('following')).toEqual([]);
  await expect.poll(() => events.map(([name]) => name)).toEqual(['post:new', 'post:hidden']);
});

test('Following holds the posts of followed members and of oneself, newest first', async () => {
  const [reader, friend, stranger] = await signUpMany(url, 3);
  const ids = [];
  for (const member of [friend, stranger, reader]) ids.unshift((await member.publish()).id);
  await reader.post(`/users/${friend.uid}/follow`);
  expect(await reader.feedIds('following')).toEqual([ids[0], ids[2]]);
  expect((await reader.feedIds()).slice(0, 3)).toEqual(ids);
  await reader.delete(`/users/${friend.uid}/follow`);
  expect(await reader.feedIds('following')).toEqual([ids[0]]);
});

test('post:new reaches each member once, and says whether they follow its author', async () => {
  const [author, follower, stranger] = await signUpMany(url, 3);
  await follower.post(`/users/${author.uid}/follow`);
  const rooms = await Promise.all([follower, stranger].map(({ token }) => listen(url, token)));
  const post = await author.publish();
  await expect
    .poll(() => rooms.map(({ events }) => events))
    .toEqual([true, false].map((inFollowing) => [['post:new', { ...post, inFollowing }]]));
});

test.each(['tab=popular', 'cursor=abc', 'cursor=-1', 'cursor=1&cursor=2'])(
  'refuses ?%s',
  async (query) => {
    expect((await (await signUp(url)).get(`/feed?${query}`)).status).toBe(400);
  },
);

test('comments are paged newest first, counted and announced', async () => {
  const [author, commenter] = await signUpMany(url, 2);
  const { id } = await author.publish();
  const { events } = await listen(url, author.token);
  const path = `/posts/${id}/comments`;
  for (let at = 1; at <= 21; at++) await commenter.post(path, { body: ` ${at} ` });
  expect(
    statuses([
      await commenter.post(path, { body: ' ' }),
      await commenter.post(path, { body: 'x'.repeat(301) }),
    ]),
  ).toEqual([400, 400]);

  const first = (await author.get(path)).body;
  const second = (await author.get(`${path}?cursor=${first.nextCursor}`)).body;
  expect([first.comments[0].body, second.comments.map(({ body }) => body)]).toEqual(['21', ['1']]);
  await expect
    .poll(() => events.at(-1))
    .toEqual(['comment:new', { ...first.comments[0], commentCount: 21 }]);

  await commenter.delete(`${path}/${first.comments[0].id}`);
  expect((await author.get(`/posts/${id}`)).body.commentCount).toBe(20);
});

test("counts are right after concurrent likes and an account's deletion", async () => {
  const [author, ...fans] = await signUpMany(url, 9);
  const { id } = await author.publish();
  const [leaver, unliker] = fans;
  await Promise.all(
    [...fans, ...fans].flatMap((fan) => [
      fan.post(`/posts/${id}/like`),
      fan.post(`/users/${author.uid}/follow`),
    ]),
  );
  await times(2, () => unliker.delete(`/posts/${id}/like`));
  await author.post(`/users/${leaver.uid}/follow`);
  await leaver.post(`/posts/${id}/comments`, { body: 'Goodbye' });
  const leaversPost = await leaver.publish();
  const counts = async () => {
    const { likeCount, commentCount } = (await author.get(`/posts/${id}`)).body;
    const { followers, following } = (await author.get('/me')).body;
    return { likeCount, commentCount, followers, following };
  };
  expect(await counts()).toEqual({ likeCount: 7, commentCount: 1, followers: 8, following: 1 });
  expect((await leaver.get(`/posts/${id}`)).body.likedByMe).toBe(true);
  expect((await unliker.get(`/posts/${id}`)).body.likedByMe).toBe(false);

  const { events } = await listen(url, author.token);
  await leaver.delete('/me');
  expect(await counts()).toEqual({ likeCount: 6, commentCount: 0, followers: 7, following: 0 });
  expect(await author.feedIds()).not.toContain(leaversPost.id);
  expect((await author.get(`/users/${leaver.uid}`)).status).toBe(404);
  await expect
    .poll(() => events.filter(([name]) => name !== 'post:likes'))
    .toEqual([
      ['post:hidden', { postId: leaversPost.id }],
      ['member:hidden', { uid: leaver.uid }],
    ]);
});

test('a refused input names its field and its problem', async () => {
  const { body } = await (await signUp(url)).post('/posts', passagePost({ ayahTo: 21 }));
  expect(body).toMatchObject({
    code: 'invalid_input',
    field: 'ayahTo',
    problem: 'too_many_ayahs',
    max: 20,
  });
});

test('a caption of 490 line breaks takes three lines', async () => {
  const post = await (await signUp(url)).publish({ caption: `a${'\n'.repeat(490)}b` });
  expect(post.caption).toBe('a\n\nb');
});

test('a withdrawn post never shows, whether it arrives before, with or after that', async () => {
  const author = await signUp(url);
  const [before, together, after] = [passagePost(), passagePost(), passagePost()];
  const withdraw = ({ id }) => author.post(`/posts/${id}/withdraw`);
  await author.post('/posts', before);
  const answers = await Promise.all([
    ...[before, together, after, after].map(withdraw),
    author.post('/posts', together),
  ]);
  expect(statuses(answers.slice(0, 4))).toEqual([204, 204, 204, 204]);
  expect((await author.post('/posts', after)).body.state).toBe('deleted');
  expect(await author.feedIds('following')).toEqual([]);
});

test('a retried comment appears once, and never returns after deletion', async () => {
  const [author, other] = await signUpMany(url, 2);
  const path = `/posts/${(await author.publish()).id}/comments`;
  const { events } = await listen(url, other.token);
  const comment = { id: passagePost().id, body: 'Ameen' };
  const answers = await times(3, () => author.post(path, comment));
  expect(statuses(answers)).toEqual([200, 200, 201]);
  expect(answers.map(({ body }) => body.commentCount)).toEqual([1, 1, 1]);
  expect((await other.post(path, comment)).body.code).toBe('comment_id_taken');

  await author.delete(`${path}/${comment.id}`);
  expect((await author.post(path, comment)).body.code).toBe('no_such_comment');
  await expect
    .poll(() => events.filter(([name]) => name.startsWith('comment')))
    .toMatchObject([
      ['comment:new', { id: comment.id, commentCount: 1 }],
      ['comment:deleted', { commentId: comment.id, commentCount: 0 }],
    ]);
});

test("another member's follow and likes are announced", async () => {
  const [author, ...fans] = await signUpMany(url, 4);
  const { id } = await author.publish();
  const { events } = await listen(url, author.token);
  await fans[0].post(`/users/${author.uid}/follow`);
  await Promise.all(fans.map((fan) => fan.post(`/posts/${id}/like`)));
  await expect.poll(() => events.at(-1)?.[1].posts).toContainEqual({ postId: id, likeCount: 3 });
  expect(events).toContainEqual([
    'follow:changed',
    { followerUid: fans[0].uid, followeeUid: author.uid, follows: true },
  ]);
});
