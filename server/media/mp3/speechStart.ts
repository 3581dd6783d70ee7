// Where the sound starts in a recording that is not listened to. Only as much is decoded as it takes.
import { decodeFrames } from './decode';
import type { Mp3 } from './readMp3';
import { framesOf, frameStartMs } from './slices';

/** -45 dBFS, as mean power. */
const SILENCE_POWER = 10 ** (-45 / 10);
const WINDOW_MS = 10;
const [FIRST_STEP_MS, LONGEST_STEP_MS] = [400, 20_000];

/** Undefined when the stretch is silent. */
export async function findSpeechStart(mp3: Mp3, startMs: number, endMs: number) {
  const window = Math.round((mp3.sampleRate * WINDOW_MS) / 1000);
  for (let fromMs = startMs; fromMs < endMs;) {
    const stepMs = Math.min(LONGEST_STEP_MS, FIRST_STEP_MS + fromMs - startMs);
    // Each step overlaps the last, since a decoder's first frames are not yet true.
    const overlapMs = Math.min(fromMs - startMs, 100);
    const { first, end } = framesOf(mp3, fromMs - overlapMs, Math.min(endMs, (fromMs += stepMs)));
    const samples = await decodeFrames(mp3.bytes.subarray(mp3.offsets[first], mp3.offsets[end]));
    for (let from = 0; from + window <= samples.length; from += window) {
      let energy = 0;
      for (let at = from; at < from + window; at++) energy += samples[at]! ** 2;
      if (energy / window <= SILENCE_POWER) continue;
      const ms = frameStartMs(mp3, first + from / mp3.frameSamples);
      return Math.min(endMs, Math.max(startMs, Math.round(ms)));
    }
  }
  return undefined;
}
