// Decodes a stretch of an MP3 by itself, with no state carried from one stretch to the next.
import { MPEGDecoder } from 'mpg123-decoder';
import { readFrameHeader } from '@core/mp3/frameHeader';
import { muteFrame } from '@core/mp3/silence';
import { standalone } from './slices';

/** Enough silence for the last stretch's sound to die away in the decoder's filters. */
const FLUSH_FRAMES = 3;

// Making a decoder costs more than decoding an ayah, so each kind of stream keeps one.
const decoders = new Map<string, MPEGDecoder>();

/** Whole frames to mono samples. */
export async function decodeFrames(frames: Uint8Array): Promise<Float32Array> {
  const stretch = standalone(frames);
  const { sampleRate, bytes, mainDataAt } = readFrameHeader(stretch, 0)!;
  const kind = `${sampleRate} ${mainDataAt}`;
  const decoder = decoders.get(kind) ?? new MPEGDecoder({ enableGapless: false });
  decoders.set(kind, decoder);
  await decoder.ready;

  // Nothing below awaits, so stretches that share the decoder cannot interleave.
  const silence = Buffer.from(stretch.subarray(0, bytes));
  muteFrame(silence, 0, 0);
  decoder.decodeFrames(Array<Buffer>(FLUSH_FRAMES).fill(silence));
  const [left, right] = decoder.decode(stretch).channelData as [Float32Array, Float32Array];
  for (let at = 0; at < left.length; at++) left[at] = (left[at]! + right[at]!) / 2;
  return left;
}
