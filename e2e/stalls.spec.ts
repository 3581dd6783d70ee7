// Connections that die with no error, as in a tunnel.
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { expect, test } from '@playwright/test';
import { highlightedRow, openApp, playPause, untilHighlighted } from './support/listening';
import { startServer } from './support/server';

/** Six seconds of the audio, which ends in 2:3. */
const BYTES_BEFORE_TUNNEL = 96_000;

let server, proxy, allowance;

test.beforeAll(async () => {
  const set = { id: 'surahs', layout: 'per-surah', ayahs: '2', durationMs: 2400, bitrateKbps: 128 };
  server = await startServer({ library: { sets: [set] } });
  proxy = createServer((browser) => {
    const upstream = connect(new URL(server.url).port, '127.0.0.1');
    let [carriesAudio, dead] = [false, false];
    browser.on('data', (request) => (carriesAudio = request.includes('.mp3'))).pipe(upstream);
    upstream.on('data', (chunk) => {
      if (dead) return;
      const passed = carriesAudio ? chunk.subarray(0, allowance) : chunk;
      if (carriesAudio) allowance -= passed.length;
      dead = passed.length < chunk.length;
      browser.write(passed);
    });
    browser.on('error', () => upstream.destroy());
    upstream.on('error', () => browser.destroy());
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
});
test.afterAll(() => (proxy.close(), server.stop()));

test.beforeEach(async ({ page }) => {
  allowance = BYTES_BEFORE_TUNNEL;
  await openApp(page, `http://127.0.0.1:${proxy.address().port}/read/2/1`);
  await playPause(page);
  await untilHighlighted(page, 'ayah-2-2');
  await expect(page.getByTestId('play-pause')).toHaveAttribute('aria-busy', 'true');
});

test('play resumes by itself once the network is back', async ({ page }) => {
  allowance = Infinity;
  for (const ayah of [3, 4]) await untilHighlighted(page, `ayah-2-${ayah}`);
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a lasting outage ends in the message, and Play goes on from there', async ({ page }) => {
  const stalledOn = await highlightedRow(page);
  await expect(page.getByRole('alert')).toContainText('listen offline', { timeout: 45_000 });
  expect(await highlightedRow(page)).toBe(stalledOn);
  allowance = Infinity;
  await playPause(page);
  await untilHighlighted(page, 'ayah-2-4');
});
