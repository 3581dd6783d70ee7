// Listens to the page's audio output, and names the tones that it hears.
import type { Page } from '@playwright/test';
import { parseRef } from '@core/reference';
import { BASMALA_HZ, pitchOf, TRANSLATION_HZ } from '../../tools/testing/tones';

export interface Tone {
  hz: number;
  /** By the clock on the wall. */
  ms: number;
  /** The silence before it. */
  afterMs: number;
  /** What was highlighted for most of it. */
  row: string | null;
}

declare global {
  interface Window {
    tones: (Omit<Tone, 'row'> & { rows: (string | null)[] })[];
  }
}

/** A block that straddles two tones gives a pitch of neither. */
const SHORTEST_TONE_MS = 100;

/** On the audio thread, so that a busy page loses nothing. It counts zero crossings. */
const WORKLET = `
  registerProcessor('ear', class extends AudioWorkletProcessor {
    samples = [];
    process([[input]]) {
      this.samples.push(...(input ?? Array(128).fill(0)));
      if (this.samples.length < 1024) return true;
      const block = this.samples.splice(0);
      const rises = block.flatMap((sample, at) => (block[at - 1] < 0 && sample >= 0 ? [at] : []));
      const loud = block.some((sample) => sample > 0.1) && rises.length > 2;
      const hz = loud ? ((rises.length - 1) * sampleRate) / (rises.at(-1) - rises[0]) : 0;
      this.port.postMessage({ hz, ms: (block.length * 1000) / sampleRate });
      return true;
    }
  });`;

const LISTEN = `
  window.tones = [];
  const context = new AudioContext({ latencyHint: 'playback' });
  let silentMs = 0;
  const script = new Blob([${JSON.stringify(WORKLET)}], { type: 'text/javascript' });
  const ear = context.audioWorklet.addModule(URL.createObjectURL(script)).then(() => {
    const node = new AudioWorkletNode(context, 'ear');
    node.connect(context.destination);
    node.port.onmessage = ({ data: { hz, ms } }) => {
      if (hz === 0) return void (silentMs += ms);
      if (tones.at(-1)?.ms < ${SHORTEST_TONE_MS} && Math.abs(tones.at(-1).hz - hz) > 20) silentMs += tones.pop().afterMs;
      if (!(Math.abs(tones.at(-1)?.hz - hz) <= 20 && silentMs < 400)) tones.push({ hz, ms: 0, afterMs: silentMs, rows: [] });
      const tone = tones.at(-1);
      tone.hz += (hz - tone.hz) / tone.rows.push(highlightedRow());
      tone.ms += ms;
      silentMs = 0;
    };
    return node;
  });
  const play = HTMLMediaElement.prototype.play;
  HTMLMediaElement.prototype.play = function () {
    const source = (this.source ??= context.createMediaElementSource(this));
    ear.then((node) => source.connect(node));
    context.resume();
    return play.call(this);
  };`;

/** Call before opening the app. */
export async function listenTo(page: Page): Promise<void> {
  const devtools = await page.context().newCDPSession(page);
  // The app's own policy allows no script from a blob.
  await devtools.send('Page.setBypassCSP', { enabled: true });
  await page.addInitScript(LISTEN);
}

/** The first tones heard, once they are over. */
export async function firstHeard(page: Page, count: number): Promise<Tone[]> {
  await page.waitForFunction(
    ([count, shortestMs]) => (window.tones[count!]?.ms ?? 0) > shortestMs!,
    [count, SHORTEST_TONE_MS],
    { timeout: 90_000 },
  );
  return (await heardSoFar(page)).slice(0, count);
}

export async function heardSoFar(page: Page): Promise<Tone[]> {
  const tones = await page.evaluate(() => window.tones);
  return tones.map(({ rows, ...tone }) => ({ ...tone, row: rows[rows.length >> 1]! }));
}

/** "1:2", "1:2 translated", or "basmala" for a set's own. */
export function hzOf(name: string): number {
  const [ref = '', translated] = name.split(' ');
  return ref === 'basmala'
    ? BASMALA_HZ
    : pitchOf(parseRef(ref)!) + (translated ? TRANSLATION_HZ : 0);
}
