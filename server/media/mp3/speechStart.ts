// Where the voice starts. Only the opening is decoded.
import { MPEGDecoder } from 'mpg123-decoder';
import type { Mp3 } from './readMp3';
import { framesOf, frameStartMs } from './slices';

/** -45 dBFS, as mean power. */
const SILENCE_POWER = 10 ** (-45 / 10);
const WINDOW_MS = 10;
const LONGEST_SILENCE_MS = 10_000;
const FRAMES_AT_ONCE = 4;

/** A stretch that stays quiet for ten seconds counts as starting at once. */
export async function findSpeechStart(mp3: Mp3, startMs: number, endMs: number): Promise<number> {
  const { first, end } = framesOf(mp3, startMs, Math.min(endMs, startMs + LONGEST_SILENCE_MS));
  const windowSamples = Math.round((mp3.sampleRate * WINDOW_MS) / 1000);
  const decoder = new MPEGDecoder({ enableGapless: false });
  await decoder.ready;
  try {
    let heard = 0;
    let energy = 0;
    for (let frame = first; frame < end; frame += FRAMES_AT_ONCE) {
      const until = mp3.offsets[Math.min(end, frame + FRAMES_AT_ONCE)];
      const [left = [], right = []] = decoder.decode(
        mp3.bytes.subarray(mp3.offsets[frame], until),
      ).channelData;
      for (let at = 0; at < left.length; at++) {
        energy += (left[at]! ** 2 + right[at]! ** 2) / 2;
        if (++heard % windowSamples !== 0) continue;
        if (energy / windowSamples > SILENCE_POWER) {
          const ms = frameStartMs(mp3, first + (heard - windowSamples) / mp3.frameSamples);
          return Math.min(endMs, Math.max(startMs, Math.round(ms)));
        }
        energy = 0;
      }
    }
    return startMs;
  } finally {
    decoder.free();
  }
}
