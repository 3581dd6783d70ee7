// The players' contract, on real audio elements.
import { expect, test } from '@playwright/test';
import { build } from 'esbuild';
import { toneMp3 } from '../tools/testing/tones';

const ORIGIN = 'http://127.0.0.1:1';

for (const seamless of [true, false])
  test(`the web player keeps the contract, seamless: ${seamless}`, async ({ page }) => {
    const { outputFiles } = await build({
      stdin: {
        contents: `export * from './index.web'; export * from './testing/playerContract';`,
        resolveDir: 'app/src/device/player',
      },
      bundle: true,
      write: false,
      globalName: 'subject',
    });
    // Answered here; no request leaves the browser.
    await page.route(`${ORIGIN}/`, (route) =>
      route.fulfill({ contentType: 'text/html', body: '<p>Player' }),
    );
    await page.goto(ORIGIN);
    if (!seamless) await page.evaluate('MediaSource.isTypeSupported = () => false');
    await page.addScriptTag({ content: outputFiles[0].text });
    await page.click('p');
    const tone = [...(await toneMp3(440, 61_000))];

    const outcomes = await page.evaluate(async (tone) => {
      const blobUrl = (bytes) =>
        URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: 'audio/mpeg' }));
      const outcomes = {};
      for (const [name, check] of Object.entries(window.subject.playerContract)) {
        const player = window.subject.createPlayer();
        outcomes[name] = await check({
          player,
          urlOf: (durationMs) => blobUrl(tone.slice(0, durationMs * 4)),
          brokenUrl: blobUrl(Array(2000).fill(0)),
          wait: (ms) => new Promise((resolve) => setTimeout(resolve, ms)),
        }).then(() => 'kept', String);
        await player.pause();
      }
      return outcomes;
    }, tone);
    expect(Object.keys(outcomes).length).toBeGreaterThan(5);
    expect(Object.entries(outcomes).filter(([, outcome]) => outcome !== 'kept')).toEqual([]);
  });
