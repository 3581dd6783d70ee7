// The byte ranges in a surah index must play, on their own, as their ayahs.
import { expect, test } from '@playwright/test';
import { hasSharedData, sharedPath } from '../tools/testing/sharedData';
import { startServer } from './support/server';

const FRAME_MS = 27;

/** Runs in the page: finds each decoded slice inside the decoded whole. */
async function locateSlices({ base, sampleRate }) {
  const context = new OfflineAudioContext(1, 1, sampleRate);
  const decode = async (blob) =>
    (await context.decodeAudioData(await blob.arrayBuffer())).getChannelData(0);
  const toMs = (samples) => (samples * 1000) / sampleRate;
  const index = await (await fetch(`${base}.json`)).json();
  const whole = await decode(await (await fetch(`${base}.mp3`)).blob());
  const found = [];
  for (const span of [index.basmala, ...index.ayahs].filter(Boolean)) {
    const headers = { range: `bytes=${span.startByte}-${span.endByte - 1}` };
    const blob = await (await fetch(`${base}.mp3`, { headers })).blob();
    const slice = await decode(blob);
    const element = new Audio(URL.createObjectURL(blob));
    await new Promise((resolve, reject) => {
      element.onloadedmetadata = resolve;
      element.onerror = reject;
    });

    const near = Math.round((span.startMs * sampleRate) / 1000);
    let best = { error: Infinity, shift: 0 };
    for (let distance = 0; distance < sampleRate / 2; distance++) {
      const shift = near + (distance % 2 ? -(distance + 1) / 2 : distance / 2);
      let error = 1e-4;
      for (let at = slice.length >> 1; at < slice.length - 4000; at += 997) {
        error += Math.abs(slice[at] - whole[at + shift]);
      }
      if (error < best.error - 1e-2) best = { error, shift };
    }
    const differs = (sample, at) => Math.abs(sample - whole[at + best.shift]) > 0.002;
    found.push({
      name: `${index.surah}:${span.ayah ?? 'basmala'}`,
      startByteErrorMs: span.startByteMs - toMs(best.shift),
      leadMs: span.startMs - toMs(best.shift),
      lostMs: toMs(best.shift + slice.findLastIndex(differs)) - span.startMs,
      overrunMs: toMs(best.shift + slice.length) - span.endMs,
      durationErrorMs: element.duration * 1000 - toMs(slice.length),
    });
  }
  return found;
}

const cases = [
  {
    title: 'tones',
    library: { sets: [{ id: 'tones', layout: 'per-surah', ownBasmala: true, silenceMs: 700 }] },
    files: ['tones/112'],
    sampleRate: 48_000,
  },
  {
    title: 'real recitation',
    library: sharedPath('data/library.json'),
    files: ['dussary-surahs/001', 'dussary-surahs/109', 'salama-hadr-surahs/036'],
    sampleRate: 44_100,
    real: true,
  },
];

for (const { title, library, files, sampleRate, real } of cases) {
  test(`slices of a surah file play as their ayahs: ${title}`, async ({ page }) => {
    test.skip(real && !hasSharedData, 'needs the real recordings');
    const server = await startServer({ library, only: files.map((file) => file.split('/')[0]) });
    await page.goto(`${server.url}/health`);
    const slices = [];
    for (const file of files) {
      const base = `/media/audio/${file}`;
      slices.push(...(await page.evaluate(locateSlices, { base, sampleRate })));
    }
    await server.stop();

    expect(slices.length).toBeGreaterThan(4);
    for (const { name, startByteErrorMs, leadMs, lostMs, overrunMs, durationErrorMs } of slices) {
      if (real) expect(Math.abs(startByteErrorMs), `${name}: first byte`).toBeLessThan(1);
      expect(leadMs, `${name}: lead-in`).toBeLessThan(4 * FRAME_MS);
      expect(lostMs, `${name}: opening lost`).toBeLessThan(1.5 * FRAME_MS);
      expect(Math.abs(overrunMs), `${name}: end`).toBeLessThan(FRAME_MS);
      expect(Math.abs(durationErrorMs), `${name}: length`).toBeLessThan(FRAME_MS);
    }
  });
}
