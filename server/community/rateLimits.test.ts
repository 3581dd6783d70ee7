import { expect, test } from 'vitest';
import { clientOf, PASSWORD, signUp, signUpMany } from './testing/client';
import { runCommunity } from './testing/runCommunity';
import { readTrustedProxies } from './trustedProxies';

const direct = await runCommunity({ TRUST_PROXY: 'none' });
const proxied = await runCommunity();

const logIn = (url, forwardedFor, username, password) =>
  clientOf(url, undefined, { 'x-forwarded-for': forwardedFor }).post('/auth/login', {
    username,
    password,
  });

test('a class of 60 on one address signs up together', async () => {
  const members = await signUpMany(direct.url, 60);
  expect(new Set(members.map(({ uid }) => uid)).size).toBe(60);
});

test('guessing stops at ten, whatever address the guesser claims; right passwords are free', async () => {
  const { username } = await signUp(direct.url);
  for (let at = 0; at < 11; at++) {
    expect((await logIn(direct.url, '192.0.2.1', username, PASSWORD)).status).toBe(200);
  }
  const guesses = await Promise.all(
    Array.from({ length: 15 }, (_, at) =>
      logIn(direct.url, `192.0.2.${at}`, username, `guess-${at}`),
    ),
  );
  const refused = guesses.filter(({ status }) => status === 429);
  expect(refused).toHaveLength(5);
  expect(refused[0].body.message).toBe('Too many wrong passwords. Try again in 15 minutes.');
  expect(Number(refused[0].headers.get('retry-after'))).toBeGreaterThan(800);
});

test('a burst of right passwords leaves the account open', async () => {
  const { username } = await signUp(direct.url);
  const attempt = () => logIn(direct.url, '192.0.2.1', username, PASSWORD);
  await Promise.all(Array.from({ length: 30 }, attempt));
  expect((await attempt()).status).toBe(200);
});

test('behind a proxy on this machine, a guesser does not lock the member out', async () => {
  const { username } = await signUp(proxied.url);
  for (let at = 0; at < 10; at++) await logIn(proxied.url, '192.0.2.1', username, 'guess');
  expect((await logIn(proxied.url, '192.0.2.9, 192.0.2.1', username, 'guess')).status).toBe(429);
  expect((await logIn(proxied.url, '192.0.2.2', username, PASSWORD)).status).toBe(200);
});

test('one client that is stopped for its guesses stops nobody else', async () => {
  const { username } = await signUp(proxied.url);
  // Any address of one /64 is one client.
  const guess = (at) => logIn(proxied.url, `2001:db8::${at}`, `name${at}`, 'guess');
  await Promise.all(Array.from({ length: 300 }, (_, at) => guess(at)));
  expect((await guess(300)).body.limit).toBe('wrong_passwords_from_address');
  expect((await logIn(proxied.url, '192.0.2.3:50000', username, PASSWORD)).status).toBe(200);
});

test('forged addresses do not lift the limit on guesses at one account', async () => {
  const { username } = await signUp(proxied.url);
  const guesses = await Promise.all(
    Array.from({ length: 110 }, (_, at) =>
      logIn(proxied.url, `198.51.100.${at}`, username, 'guess'),
    ),
  );
  expect(guesses.filter(({ status }) => status === 401)).toHaveLength(100);
});

test('a member over the request limit holds up neither others nor the catalogue', async () => {
  const [eager, other] = await signUpMany(direct.url, 2);
  for (let at = 0; at < 600; at++) await eager.get('/posts/unknown');
  expect((await eager.get('/me')).status).toBe(429);
  expect([(await other.get('/me')).status, (await eager.get('/catalog')).status]).toEqual([
    200, 200,
  ]);
});

test('TRUST_PROXY takes only addresses and ranges', () => {
  expect(readTrustedProxies('127.0.0.1, ::1 10.0.0.0/8')).toEqual([
    '127.0.0.1',
    '::1',
    '10.0.0.0/8',
  ]);
  for (const typed of ['true', '0.0.0.0/0', '10.0.0.0/33', '10.0.0.0/']) {
    expect(() => readTrustedProxies(typed)).toThrow('TRUST_PROXY must list addresses');
  }
});
