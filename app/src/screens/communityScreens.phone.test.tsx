// The whole app, driven through the community's screens.
import {
  account,
  answers,
  calls,
  keychain,
  post,
  room,
  SERVER,
} from '@/community/testing/fakeCommunity';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { RefreshControl } from 'react-native';
import { App } from '@/App';
import { startApp } from '@/startApp';
import { signedOut } from '@/store/account';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.useFakeTimers();
configure({ asyncUtilTimeout: 20_000 });
globalThis.fetch = () => Promise.reject(new Error('No catalogue here'));

const starting = startApp();
let store, playback;
beforeAll(async () => {
  await jest.advanceTimersByTimeAsync(100);
  ({
    store,
    services: { playback },
  } = await starting);
});

const settle = (change) =>
  act(async () => {
    change();
    await jest.advanceTimersByTimeAsync(100);
  });
async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await settle(() => fireEvent.press(control));
}
async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await settle(() => fireEvent.changeText(field, text));
}
const sent = (name) => calls.filter((call) => call.name === name);
const page = (key, items) => [200, { [key]: items, nextCursor: null }];

async function signIn(role = 'member') {
  answers.set('POST /auth/login', [200, { token: 'test-token', user: account('one', role) }]);
  answers.set('GET /feed?tab=following', page('posts', [post('first')]));
  render(<App starting={starting} />);
  await press(/Community/, 'tab');
  await press('Sign in');
  await type('Username', ' Member1 ');
  await type('Password', 'test-password');
  await press('Sign in');
  await screen.findByText('Caption first');
}

beforeEach(() => {
  store.dispatch(signedOut('one'));
  answers.clear();
  calls.length = 0;
});

test('the token is kept in the keychain alone, sent as a bearer, and cleared by a 401', async () => {
  await signIn();
  expect(JSON.parse(sent('POST /auth/login')[0].data).username).toBe('member1');
  expect(calls.at(-1)).toMatchObject({
    baseURL: SERVER,
    headers: { Authorization: 'Bearer test-token' },
  });
  expect([...keychain.values()]).toEqual([expect.stringContaining('test-token')]);
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('persist:account')).toContain('Member one'),
  );
  expect(
    JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())),
  ).not.toContain('test-token');

  answers.set('GET /feed?tab=following', [401, { code: 'signed_out', message: 'Sign in' }]);
  await press('Refresh');
  await screen.findByText(/^Sign in to share/);
  expect([keychain.size, room.eventNames()]).toEqual([0, []]);
});

test("the feed follows the room's events without reloading", async () => {
  await signIn();
  await settle(() => {
    room.emit('post:new', { ...post('friend'), inFollowing: true });
    room.emit('post:new', { ...post('stranger'), inFollowing: false });
    room.emit('comment:new', { postId: 'friend', commentCount: 3 });
    room.emit('post:hidden', { postId: 'first' });
  });
  await screen.findByRole('button', { name: 'Comments, 3' });
  expect(screen.getAllByTestId(/^post-/).map(({ props }) => props.testID)).toEqual(['post-friend']);
  expect(sent('GET /feed?tab=following')).toHaveLength(1);
});

test('with no socket, pulling refreshes; a failure keeps the posts and says so', async () => {
  await signIn();
  const pull = () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  answers.set('GET /feed?tab=following', page('posts', [post('second')]));
  await settle(pull);
  await screen.findByText('Caption second');
  answers.set('GET /feed?tab=following', [200, '<html>Log in to this Wi-Fi</html>']);
  await settle(pull);
  await screen.findByText(/^Couldn't reach the community/);
  expect(screen.getByText('Caption second')).toBeOnTheScreen();
});

test('a like that fails is taken back, and a card plays its range', async () => {
  await signIn();
  await press('Like, 0');
  await screen.findByText(/^Couldn't reach the community/);
  expect(screen.getByRole('button', { name: 'Like, 0' })).toBeOnTheScreen();

  const playPassage = jest.spyOn(playback, 'playPassage').mockImplementation(() => {});
  await press(/^Play Ya-Sin 36:1–5/);
  const range = { from: { surah: 36, ayah: 1 }, to: { surah: 36, ayah: 5 } };
  expect(playPassage).toHaveBeenCalledWith({ range, reciterId: 'alafasy' });
  await screen.findByTestId('play-pause');
});

test('a post that fails is pending, and is retried under the same id', async () => {
  await signIn();
  await press('New post');
  await type('Caption', 'Later 🌙');
  await press('Post');
  expect(await screen.findByTestId('pending-post')).toHaveTextContent(/Couldn't post, will retry/);

  const content = JSON.parse(sent('POST /posts')[0].data);
  answers.set('POST /posts', [201, post(content.id, content)]);
  await screen.findByTestId(`post-${content.id}`);
  await waitFor(() => expect(screen.queryByTestId('pending-post')).toBeNull());
  expect(JSON.parse(sent('POST /posts').at(-1).data)).toEqual(content);
});

test('a comment that fails keeps its text, and is sent again under the same id', async () => {
  await signIn();
  answers.set('GET /posts/first', [200, post('first')]);
  answers.set('GET /posts/first/comments', page('comments', []));
  await press('Comments, 0');
  await screen.findByText(/^No comments yet/);
  await type('Comment', 'Ameen');
  await press('Send');
  await screen.findByText(/^Couldn't reach the community/);
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Ameen');
  await press('Send');
  const [first, second] = sent('POST /posts/first/comments').map(({ data }) => JSON.parse(data));
  expect([first, second]).toEqual([{ body: 'Ameen', id: expect.any(String) }, first]);
});

test("a picture is uploaded from the picker's address", async () => {
  await signIn();
  answers.set('GET /users/one', [200, account('one')]);
  answers.set('POST /me/avatar', [200, { ...account('one'), avatarKey: 'key' }]);
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///me.png', mimeType: 'image/png' }],
  });
  await press('My profile');
  await press('Edit profile');
  await press('Change picture');
  await waitFor(() => expect(store.getState().account.member.avatarKey).toBe('key'));
  const [{ data }] = sent('POST /me/avatar');
  expect(data.getParts()).toMatchObject([{ uri: 'file:///me.png', type: 'image/png' }]);
});

test('a moderator sees the reasons and restores a post', async () => {
  await signIn('moderator');
  const reports = ['spam', 'other', 'spam'].map((reason) => ({ reason, state: 'open' }));
  answers.set('GET /moderation/reports', page('items', [{ post: post('bad'), reports }]));
  await press('Moderation queue');
  await screen.findByText('Spam × 2, Other');

  answers.set('POST /moderation/posts/bad/restore', [200, post('bad')]);
  answers.set('GET /moderation/reports', page('items', []));
  await press('Restore');
  await screen.findByText(/^Nothing to review/);
});

test('a sign-out that cannot reach the server is sent when it can, and its token is then erased', async () => {
  await signIn();
  await press('My profile');
  await press('Sign out');
  await screen.findByText(/^Sign in to share/);
  expect([...keychain.keys()]).toEqual([expect.stringMatching(/^ended-session\.v1\.[\w-]+$/)]);
  answers.set('POST /auth/logout', [204]);
  await waitFor(() => expect(keychain.size).toBe(0));
  expect(sent('POST /auth/logout').at(-1).headers.Authorization).toBe('Bearer test-token');
});
