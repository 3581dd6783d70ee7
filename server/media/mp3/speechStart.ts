// Where the voice starts. Only the opening is decoded.
import { MPEGDecoder } from 'mpg123-decoder';
import { borrowedBytes, readFrameHeader } from './frameHeader';
import type { Mp3 } from './readMp3';
import { framesOf, frameStartMs } from './slices';

/** -45 dBFS, as mean power. */
const SILENCE_POWER = 10 ** (-45 / 10);
const WINDOW_MS = 10;
const LONGEST_SILENCE_MS = 10_000;
/** Enough silence for the last file's sound to die away in the decoder's filters. */
const FLUSH_FRAMES = 3;

// Making a decoder costs far more than decoding an opening, so each kind of stream keeps one.
const decoders = new Map<string, MPEGDecoder>();

/** With no side information a frame is silent, but still lends its bytes to the frames after it. */
function muted(frame: Buffer): Buffer {
  const { sideInfoAt, mainDataAt } = readFrameHeader(frame, 0)!;
  return Buffer.from(frame).fill(0, sideInfoAt, mainDataAt);
}

/** Mutes the frames whose audio lies before `first`, as a player that started there would. */
function* standaloneFrames({ bytes, offsets }: Mp3, first: number, end: number) {
  let reservoir = 0;
  for (let index = first; index < end; index++) {
    const frame = bytes.subarray(offsets[index], offsets[index + 1]);
    yield borrowedBytes(frame, 0) > reservoir ? muted(frame) : frame;
    reservoir += frame.length - readFrameHeader(frame, 0)!.mainDataAt;
  }
}

/** A stretch that stays quiet for ten seconds counts as starting at once. */
export async function findSpeechStart(mp3: Mp3, startMs: number, endMs: number): Promise<number> {
  const { first, end } = framesOf(mp3, startMs, Math.min(endMs, startMs + LONGEST_SILENCE_MS));
  const silence = muted(mp3.bytes.subarray(mp3.offsets[first], mp3.offsets[first + 1]));
  const kind = `${mp3.sampleRate} ${readFrameHeader(silence, 0)!.mainDataAt}`;
  const decoder = decoders.get(kind) ?? new MPEGDecoder({ enableGapless: false });
  decoders.set(kind, decoder);
  await decoder.ready;

  // Nothing below awaits, so files that share the decoder cannot interleave.
  decoder.decodeFrames(Array<Buffer>(FLUSH_FRAMES).fill(silence));
  const windowSamples = Math.round((mp3.sampleRate * WINDOW_MS) / 1000);
  let heard = 0;
  let energy = 0;
  for (const frame of standaloneFrames(mp3, first, end)) {
    const [left = [], right = []] = decoder.decodeFrame(frame).channelData;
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
}
