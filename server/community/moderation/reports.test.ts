import { expect, test } from 'vitest';
import { signUp, signUpMany } from '../testing/client';
import { runCommunity } from '../testing/runCommunity';

const { url, signUpModerator, signUpRegulars } = await runCommunity();
const moderator = await signUpModerator();

const report = (member, { id }) => member.post(`/posts/${id}/report`, { reason: 'spam' });
const publishMany = (author, length) => Promise.all(Array.from({ length }, () => author.publish()));
const queue = async (name) => (await moderator.get(`/moderation/${name}`)).body.items;

test('a member may report ten posts a day, and three on their first, however fast', async () => {
  const posts = await publishMany(await signUp(url), 12);
  const [regular] = await signUpRegulars(1);
  for (const [member, max, code] of [
    [regular, 10, 'daily_report_limit'],
    [await signUp(url), 3, 'newcomer_report_limit'],
  ]) {
    const answers = await Promise.all(posts.map((post) => report(member, post)));
    expect(answers.filter(({ status }) => status === 201)).toHaveLength(max);
    expect(answers.find(({ status }) => status === 429).body).toMatchObject({ code, max });
  }
});

test("reports outlive their reporters' accounts, without a name", async () => {
  const [author, ...reporters] = await signUpMany(url, 6);
  const post = await author.publish();
  for (const reporter of reporters) await report(reporter, post);
  for (const reporter of reporters) await reporter.delete('/me');
  expect((await queue('reports'))[0]).toMatchObject({
    post: { id: post.id, state: 'hidden' },
    reports: Array(5).fill({ state: 'open', reporterUid: null, reporter: null }),
  });
});

test("undoing a member's reports restores what they helped hide, but not what a moderator hid", async () => {
  const [author, ...reporters] = await signUpMany(url, 6);
  const [ruled, ...others] = await publishMany(author, 3);
  for (const post of [ruled, ...others])
    for (const reporter of reporters) await report(reporter, post);
  await moderator.post(`/moderation/posts/${ruled.id}/hide`);
  const ids = others.map(({ id }) => id).sort();
  const { body } = await moderator.post(`/moderation/users/${reporters[0].uid}/undo-reports`);
  expect([body.undone, body.restoredPostIds.sort()]).toEqual([2, ids]);
  expect((await author.feedIds('following')).sort()).toEqual(ids);
  expect((await report(reporters[0], others[0])).status).toBe(409);
});

test('an author is told that a post is hidden and why, but not by whom', async () => {
  const [author, ...reporters] = await signUpMany(url, 6);
  const post = await author.publish();
  for (const reporter of reporters) await report(reporter, post);
  const told = async () => (await author.get('/me/hidden-posts')).body.items;
  expect((await author.get('/me')).body.unseenHiddenPosts).toBe(1);
  expect(await told()).toEqual([
    { post: { ...post, state: 'hidden' }, reviewed: false, reasons: ['spam'], seen: false },
  ]);
  expect((await author.post('/me/hidden-posts/seen')).body.unseenHiddenPosts).toBe(0);
  await moderator.post(`/moderation/posts/${post.id}/hide`);
  expect(await told()).toMatchObject([{ reviewed: true, seen: true }]);
});

test("a reported comment waits for a moderator, who keeps it, or its post's author removes it", async () => {
  const [author, commenter, reporter] = await signUpMany(url, 3);
  const path = `/posts/${(await author.publish()).id}/comments`;
  const comment = async (body) => (await commenter.post(path, { body })).body.id;
  const [kept, removed] = [await comment('Kept'), await comment('Removed')];
  const reportComment = async (member, id) =>
    (await member.post(`${path}/${id}/report`, { reason: 'offensive' })).status;
  expect([
    await reportComment(reporter, kept),
    await reportComment(reporter, kept),
    await reportComment(commenter, kept),
    await reportComment(reporter, removed),
  ]).toEqual([201, 409, 403, 201]);
  await commenter.post(`/users/${moderator.uid}/block`);
  expect(await queue('comments')).toMatchObject([
    {
      comment: { body: 'Removed' },
      reports: [{ reporter: { uid: reporter.uid } }],
      authorSuspended: false,
    },
    { comment: { body: 'Kept' } },
  ]);

  await moderator.post(`/moderation/comments/${kept}/keep`);
  await author.delete(`${path}/${removed}`);
  expect(await queue('comments')).toEqual([]);
  expect((await author.get(path)).body.comments).toMatchObject([{ id: kept }]);
});
