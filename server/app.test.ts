import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, gunzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { writeToneLibrary } from '../tools/testing/tones';
import { buildApp } from './app';
import { mediaServer } from './media/testing/mediaServer';

const SCRIPT = `/index-${'ab'.repeat(16)}.js`;
const MP3 = '/media/audio/tones/001001.mp3';

async function start({ web = true } = {}) {
  const { folder, dataDir, importing } = await mediaServer();
  const root = join(folder, 'web');
  mkdirSync(dataDir);
  if (web) {
    mkdirSync(root);
    writeFileSync(join(root, 'index.html'), 'the app');
    writeFileSync(join(root, SCRIPT), 'code');
    writeFileSync(join(root, `${SCRIPT}.br`), brotliCompressSync('code'));
  }
  const app = await buildApp({ dataDir }, root);
  onTestFinished(() => app.close());
  return {
    folder,
    get: (url, headers) => app.inject({ url, headers }),
    importTones: async () => importing(JSON.parse(readFileSync(await writeToneLibrary(folder)))),
  };
}

test('pages get the app, and hashed files are compressed and cached', async () => {
  const { get } = await start();
  for (const page of ['/', '/read/2/255', '/search?q=a.b', '/downloads']) {
    const { body, headers } = await get(page, { accept: 'text/html', 'accept-encoding': 'br' });
    expect([body, headers['cache-control']], page).toEqual(['the app', 'no-cache']);
  }
  const { headers } = await get(SCRIPT, { 'accept-encoding': 'gzip, br' });
  expect(headers).toMatchObject({ 'content-encoding': 'br', vary: 'accept-encoding' });
  expect(headers['cache-control']).toContain('immutable');
});

test('missing files and bad addresses get {code, message}, and never the app', async () => {
  const { get, importTones } = await start();
  await importTones();
  const statuses = {
    '/gone.js': 404,
    '/assets/gone': 404,
    '/media/audio/tones/002001.mp3': 404,
    '/media/audio/tones/002.json': 404,
    '/media/holdings.json': 404,
    '/media/text/..%2Fholdings.json': 404,
    '/media/audio/..%2F../001.json': 404,
    '/%zz': 400,
  };
  for (const [url, status] of Object.entries(statuses)) {
    const response = await get(url, { accept: 'text/html' });
    expect([response.statusCode, Object.keys(response.json())], url).toEqual([
      status,
      ['code', 'message'],
    ]);
  }
});

test('no other site can frame the app, and it runs only its own scripts', async () => {
  const { headers } = await (await start()).get('/read/1/1');
  expect(headers).toMatchObject({ 'x-frame-options': 'DENY', 'x-content-type-options': 'nosniff' });
  expect(headers['content-security-policy'].split(';')).toEqual(
    expect.arrayContaining(["frame-ancestors 'none'", "script-src 'self' 'wasm-unsafe-eval'"]),
  );
});

test('it starts with no web build, and says how to make one', async () => {
  const { get } = await start({ web: false });
  expect((await get('/health')).statusCode).toBe(200);
  expect((await get('/')).json().message).toContain('npm run build');
});

test('audio is served by range and cached for ever', async () => {
  const { get, importTones, folder } = await start();
  await importTones();
  const part = await get(MP3, { range: 'bytes=96-2095', 'accept-encoding': 'gzip' });
  expect(part.statusCode).toBe(206);
  expect(part.headers).toMatchObject({
    'content-type': 'audio/mpeg',
    'content-range': 'bytes 96-2095/4800',
  });
  expect(part.headers['cache-control']).toContain('immutable');
  expect(part.rawPayload).toEqual(
    readFileSync(join(folder, 'tones/001001.mp3')).subarray(96, 2096),
  );
  const beyond = await get(MP3, { range: 'bytes=5000-' });
  expect([beyond.statusCode, beyond.json().code]).toEqual([416, 'range_not_satisfiable']);
});

test('JSON is compressed and revalidated, and the catalogue follows imports', async () => {
  const { get, importTones } = await start();
  const { etag } = (await get('/catalog')).headers;
  await importTones();
  expect((await get('/catalog', { 'if-none-match': etag })).body).toContain('"id":"tones"');
  for (const url of [
    '/catalog',
    '/media/audio/tones/manifest.json',
    '/media/starter/en.sahih.json',
  ]) {
    const { rawPayload, headers } = await get(url, { 'accept-encoding': 'gzip' });
    expect(gunzipSync(rawPayload).toString()).toBe((await get(url)).body);
    expect(headers['cache-control']).toBe('no-cache');
    expect((await get(url, { 'if-none-match': headers.etag })).statusCode, url).toBe(304);
  }
});
