import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';
import { policyCommand } from '../community/policyCommand';
import { clientOf, listen, PASSWORD, pictureForm, signUp } from '../community/testing/client';
import { runCommunity, temporaryFolder } from '../community/testing/runCommunity';
import { DAY_MS } from '../database/tables';
import { passwordCommand, roleCommand } from './commands';

vi.useFakeTimers({ toFake: ['setInterval'] });
const { url, nobody, settings } = await runCommunity();
const logIn = (username, password = PASSWORD) => nobody.post('/auth/login', { username, password });

test('a username is one account however it is typed, also in a race', async () => {
  const answers = await Promise.all(
    [' Test.Reader ', 'test.reader', 'ＴＥＳＴ.reader'].map((username) =>
      nobody.post('/auth/register', {
        username,
        password: 'cafe\u0301 au lait',
        displayName: 'Reader',
      }),
    ),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  const { body } = await logIn('TEST.READER ', 'caf\u00e9 au lait');
  expect(body.user).toMatchObject({ username: 'test.reader', role: 'member', followers: 0 });
});

test('a wrong password and an unknown name get the same answer', async () => {
  const { username } = await signUp(url);
  const [wrong, unknown] = [await logIn(username, 'not-the-one'), await logIn('no-such-name')];
  expect([wrong.status, wrong.body]).toEqual([401, unknown.body]);
});

test('signing out ends one session and leaves the others', async () => {
  const member = await signUp(url);
  const second = clientOf(url, (await logIn(member.username)).body.token);
  await member.post('/auth/logout');
  expect((await second.get('/me')).status).toBe(200);
});

const storedFiles = () => readdirSync(settings.dataDir).map((name) => join(settings.dataDir, name));
const storedBytes = () => Buffer.concat(storedFiles().map((file) => readFileSync(file)));

test.skipIf(settings.databaseUrl)('deleted text is in no file', async () => {
  const member = await signUp(url);
  const { id } = await member.publish({ caption: 'words to take back' });
  expect(storedBytes().includes('words to take back')).toBe(true);
  await member.delete(`/posts/${id}`);
  expect(storedBytes().includes('words to take back')).toBe(false);
});

test.skipIf(settings.databaseUrl)(
  'the database is private and holds no password or token',
  async () => {
    const { token } = await signUp(url);
    const [files, stored] = [storedFiles(), storedBytes()];
    expect([PASSWORD, token, '$argon2id$'].map((text) => stored.includes(text))).toEqual([
      false,
      false,
      true,
    ]);
    expect(new Set(files.map((file) => statSync(file).mode & 0o777))).toEqual(new Set([0o600]));
  },
);

test('a member changes their name and bio, but not their role', async () => {
  const [member, other] = [await signUp(url), await signUp(url)];
  await member.send('PATCH', '/me', {
    displayName: ' New \n Name',
    bio: 'Listening',
    role: 'moderator',
  });
  expect((await member.send('PATCH', '/me', { bio: 'x'.repeat(161) })).status).toBe(400);
  expect((await member.send('PATCH', '/me', {})).status).toBe(200);
  expect((await member.post(`/users/${member.uid}/follow`)).status).toBe(400);
  const { body } = await other.post(`/users/${member.uid}/follow`);
  expect(body).toMatchObject({
    displayName: 'New Name',
    bio: 'Listening',
    role: 'member',
    followedByMe: true,
  });
  expect(body).not.toHaveProperty('username');
});

const photo = () => sharp({ create: { width: 600, height: 400, channels: 3, background: 'teal' } });

test('an avatar is re-encoded without metadata, and goes when replaced or with its account', async () => {
  const member = await signUp(url);
  const tagged = await photo()
    .withExif({ IFD0: { Artist: 'private-detail' } })
    .jpeg()
    .toBuffer();
  const upload = async () =>
    `/avatars/${(await member.post('/me/avatar', pictureForm(tagged))).body.avatarKey}`;
  const first = await upload();
  const { bytes } = await nobody.get(first);
  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width: 256, height: 256 });
  expect([tagged, bytes].map((file) => file.includes('private-detail'))).toEqual([true, false]);

  const second = await upload();
  expect((await nobody.get(first)).status).toBe(404);
  await member.delete('/me');
  expect((await nobody.get(second)).status).toBe(404);
});

test('an avatar that is not a photograph, is too large or is missing is refused', async () => {
  const member = await signUp(url);
  const refusal = async (body) => (await member.post('/me/avatar', body)).body.code;
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  const cutShort = (await photo().png().toBuffer()).subarray(0, 200);
  for (const bytes of [Buffer.from(svg), Buffer.alloc(0), cutShort]) {
    expect(await refusal(pictureForm(bytes))).toBe('bad_picture');
  }
  expect(await refusal(pictureForm(Buffer.alloc(10 * 1024 * 1024 + 1)))).toBe('picture_too_large');
  expect([await refusal(new FormData()), await refusal({})]).toEqual(['no_picture', 'no_picture']);
});

test('the role command takes effect at once, both ways', async () => {
  const member = await signUp(url);
  for (const [role, status] of [
    ['moderator', 200],
    ['member', 403],
  ]) {
    await roleCommand.run([member.username.toUpperCase(), role], settings);
    expect((await member.get('/moderation/reports')).status).toBe(status);
  }
  await expect(roleCommand.run([member.username, 'king'], settings)).rejects.toThrow('Usage');
  await expect(roleCommand.run(['ghost', 'member'], settings)).rejects.toThrow('No member has');
});

test('the password command sets a new password and ends sessions and sockets', async () => {
  const member = await signUp(url);
  const { socket } = await listen(url, member.token);
  const printed = vi.mocked(console.log);
  await passwordCommand.run([member.username], settings);
  const [, password] = /New password: (\S+)/.exec(printed.mock.lastCall[0]);

  expect((await member.get('/me')).status).toBe(401);
  expect((await logIn(member.username)).status).toBe(401);
  expect((await logIn(member.username, password)).status).toBe(200);
  const closed = new Promise((resolve) => socket.once('disconnect', resolve));
  vi.advanceTimersByTime(30_000);
  expect(await closed).toBe('io server disconnect');
});

test('a session ends after 30 idle days, and using it starts them again', async () => {
  const member = await signUp(url);
  const statusAfter = async (days) => {
    vi.setSystemTime(Date.now() + days * DAY_MS);
    return (await member.get('/me')).status;
  };
  vi.useRealTimers();
  vi.useFakeTimers({ toFake: ['Date'] });
  onTestFinished(() => vi.useRealTimers());
  expect([await statusAfter(29), await statusAfter(29), await statusAfter(30.1)]).toEqual([
    200, 200, 401,
  ]);
});

test('changing the password needs the old one, and ends the other sessions', async () => {
  const member = await signUp(url);
  const { token } = (await logIn(member.username)).body;
  const [own, other] = [await listen(url, member.token), await listen(url, token)];
  const change = (currentPassword) =>
    member.post('/me/password', { currentPassword, newPassword: 'another-password' });
  expect((await change('not-the-one')).body.code).toBe('wrong_password');
  expect((await change(PASSWORD)).status).toBe(204);

  const answers = [
    member.get('/me'),
    clientOf(url, token).get('/me'),
    logIn(member.username),
    logIn(member.username, 'another-password'),
  ];
  expect((await Promise.all(answers)).map(({ status }) => status)).toEqual([200, 401, 401, 200]);
  await expect.poll(() => other.socket.connected).toBe(false);
  expect(own.socket.connected).toBe(true);
});

test('simultaneous avatar uploads all go through', async () => {
  const member = await signUp(url);
  const picture = await photo().png().toBuffer();
  const answers = await Promise.all(
    Array.from({ length: 12 }, () => member.post('/me/avatar', pictureForm(picture))),
  );
  expect(answers.map(({ status }) => status)).toEqual(Array(12).fill(200));
});

test('the operator replaces the rules, and gives a contact', async () => {
  const file = join(temporaryFolder(), 'rules.txt');
  const run = (...args) => policyCommand.run(args, settings);
  writeFileSync(file, '\ufeffBe kind.\r\nاحترم الآخرين\r\n');
  await run('rules', file);
  await run('privacy', file);
  await run('privacy', '--reset');
  await run('contact', 'help@example.org');
  writeFileSync(file, 'Be kind.', 'utf16le');
  await expect(run('rules', file)).rejects.toThrow('Save it as UTF-8');
  await expect(run('rules')).rejects.toThrow('Usage');
  expect((await nobody.get('/policies')).body).toEqual({
    rules: 'Be kind.\nاحترم الآخرين',
    privacy: null,
    contact: 'help@example.org',
  });
});
