import { expect, test } from 'vitest';
import { listen, signUp, signUpMany } from '../community/testing/client';
import { runCommunity } from '../community/testing/runCommunity';
import { toSearchName } from './searchName';

const { url, signUpModerator } = await runCommunity();
const uidsAt = async (member, path) => (await member.get(path)).body.users.map(({ uid }) => uid);

test('names are stored for search in the form that existing databases hold', () => {
  expect(['Émile  Zoë', 'عَائِشَة', 'İLKER', 'علی'].map(toSearchName)).toEqual([
    'emilezoe',
    'عايشه',
    'ilker',
    'علي',
  ]);
});

test('members are found by any part of a name, however it is typed, best first', async () => {
  const names = ['Abdul Khaliq', 'Alí Raza', 'عَائِشَة', '100% Sure'];
  const [seeker] = await Promise.all(names.map((name) => signUp(url, name)));
  const find = async (q) =>
    (await seeker.get(`/users?q=${encodeURIComponent(q)}`)).body.users.map(
      ({ displayName }) => displayName,
    );
  expect(await find(' ALI')).toEqual(['Alí Raza', 'Abdul Khaliq']);
  expect([await find('عائشه'), await find('%'), await find('_')]).toEqual([
    [names[2]],
    [names[3]],
    [],
  ]);
  await seeker.send('PATCH', '/me', { displayName: 'Yusuf' });
  expect([await find('yus'), await find('khaliq')]).toEqual([['Yusuf'], []]);
  expect((await seeker.get('/users?q=')).status).toBe(400);
});

test('search and the follower list page without gaps', async () => {
  const star = await signUp(url);
  const fans = await Promise.all(Array.from({ length: 22 }, () => signUp(url, 'Same Name')));
  for (const fan of fans) await fan.post(`/users/${star.uid}/follow`);
  async function readAll(path) {
    const first = (await star.get(path)).body;
    const second = (await star.get(`${path}&cursor=${first.nextCursor}`)).body;
    expect([first.users.length, second.nextCursor]).toEqual([20, null]);
    return [...first.users, ...second.users].map(({ uid }) => uid);
  }
  const uids = fans.map(({ uid }) => uid);
  expect(await readAll(`/users/${star.uid}/followers?`)).toEqual(uids.reverse());
  expect((await readAll('/users?q=same')).sort()).toEqual(uids.sort());
  expect((await fans[0].get(`/users/${fans[1].uid}/following`)).body.users).toEqual([
    { uid: star.uid, displayName: star.displayName, avatarKey: null, bio: '', followedByMe: true },
  ]);
});

/** Two members who follow each other and a third, and have both commented on the third's post. */
async function acquaintances() {
  const [one, other, third] = await signUpMany(url, 3);
  const shared = await third.publish();
  for (const [member, friend] of [
    [one, other],
    [other, one],
  ]) {
    await member.publish();
    await member.post(`/posts/${shared.id}/comments`, { body: 'Ameen' });
    for (const { uid } of [friend, third]) await member.post(`/users/${uid}/follow`);
  }
  const seesOf = async (viewer, { uid, displayName }) => {
    const paths = [
      '/feed',
      '/feed?tab=following',
      `/posts/${shared.id}/comments`,
      `/users/${uid}`,
      `/users?q=${displayName}`,
      `/users/${third.uid}/followers`,
    ];
    const answers = await Promise.all(paths.map((path) => viewer.get(path)));
    return answers.filter(({ bytes }) => bytes.includes(uid)).length;
  };
  return { one, other, third, shared, seesOf };
}

test('a block hides each from the other everywhere, until the blocker lifts it', async () => {
  const { one, other, third, shared, seesOf } = await acquaintances();
  expect(await seesOf(one, other)).toBe(6);
  await one.post(`/users/${other.uid}/block`);
  await other.delete(`/users/${one.uid}/block`);
  expect([await seesOf(one, other), await seesOf(other, one)]).toEqual([0, 0]);
  const countFor = async (viewer) => (await viewer.get(`/posts/${shared.id}`)).body.commentCount;
  expect([await countFor(other), await countFor(third)]).toEqual([1, 2]);
  expect([await uidsAt(one, '/me/blocks'), await uidsAt(other, '/me/blocks')]).toEqual([
    [other.uid],
    [],
  ]);

  await one.delete(`/users/${other.uid}/block`);
  // The follow does not come back.
  expect(await seesOf(one, other)).toBe(5);
  expect((await one.post(`/users/${one.uid}/block`)).body.code).toBe('cannot_block_self');
});

test('no live event crosses a block', async () => {
  const { one, other, third, shared } = await acquaintances();
  const [parted, bystander] = [await listen(url, one.token), await listen(url, third.token)];
  await other.post(`/users/${one.uid}/block`);
  const post = await other.publish();
  await third.post(`/posts/${post.id}/comments`, { body: 'On their post' });
  await third.post(`/posts/${post.id}/like`);
  await expect.poll(() => bystander.events.at(-1)?.[0], { timeout: 10_000 }).toBe('post:likes');
  await other.delete(`/posts/${post.id}`);
  await other.post(`/posts/${shared.id}/comments`, { body: 'By them' });
  await third.post(`/posts/${shared.id}/comments`, { body: 'For all' });

  await expect
    .poll(() => parted.events)
    .toMatchObject([
      ['member:hidden', { uid: other.uid }],
      ['comment:new', { body: 'For all', commentCount: 2 }],
    ]);
  await expect
    .poll(() => bystander.events.at(-1)[1])
    .toMatchObject({ body: 'For all', commentCount: 4 });
});

test('a suspended member is hidden and shut out, until a moderator lifts it', async () => {
  const { one, other, seesOf } = await acquaintances();
  const moderator = await signUpModerator();
  const [own, watching] = [await listen(url, other.token), await listen(url, one.token)];
  const path = `/moderation/users/${other.uid}/suspend`;
  await moderator.post(path);
  expect([await seesOf(one, other), (await other.get('/me')).body.suspended]).toEqual([0, true]);
  expect(await uidsAt(moderator, '/moderation/suspensions')).toEqual([other.uid]);
  await expect.poll(() => own.socket.connected).toBe(false);
  await expect(listen(url, other.token)).rejects.toMatchObject({
    data: { code: 'account_suspended' },
  });

  await moderator.delete(path);
  expect([await seesOf(one, other), (await other.get('/feed')).status]).toEqual([6, 200]);
  await expect
    .poll(() => watching.events.map(([name]) => name))
    .toEqual(['member:hidden', 'member:shown']);
  expect((await moderator.post(`/moderation/users/${moderator.uid}/suspend`)).status).toBe(403);
});
