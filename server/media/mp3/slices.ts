// Finds the frames that play on their own as one stretch of a longer file.
import type { AudioSpan } from '@core/media';
import { borrowedBytes, readFrameHeader } from '@core/mp3/frameHeader';
import { muteFrame } from '@core/mp3/silence';
import type { Mp3 } from './readMp3';

const LARGEST_RESERVOIR = 511;

/** A time as a fractional frame number. */
const frameAt = (mp3: Mp3, ms: number) =>
  ((ms * mp3.sampleRate) / 1000 + mp3.skippedSamples) / mp3.frameSamples;

export const frameStartMs = (mp3: Mp3, frame: number) =>
  ((frame * mp3.frameSamples - mp3.skippedSamples) * 1000) / mp3.sampleRate;

/**
 * A frame keeps part of its audio in the frames before it. Cut without them, the first consonant
 * would be lost; they themselves play as a moment of silence.
 */
function withReservoir({ bytes, offsets }: Mp3, frame: number): number {
  let first = frame;
  for (let owed = borrowedBytes(bytes, offsets[frame]!); owed > 0 && first > 0;) {
    const header = readFrameHeader(bytes, offsets[--first]!)!;
    owed -= header.bytes - header.mainDataAt;
  }
  return first;
}

/** `end` is exclusive. */
export function framesOf(mp3: Mp3, startMs: number, endMs: number) {
  const count = mp3.offsets.length - 1;
  const opening = Math.min(count - 1, Math.round(frameAt(mp3, startMs)));
  const end = endMs >= mp3.durationMs ? count : Math.round(frameAt(mp3, endMs));
  return {
    first: startMs === 0 ? 0 : withReservoir(mp3, opening),
    end: Math.max(end, opening + 1),
  };
}

/** A copy in which the frames that borrow from before the first are muted, as a player would. */
export function standalone(frames: Uint8Array): Buffer {
  const copy = Buffer.from(frames);
  for (let at = 0, lent = 0; at < copy.length && lent < LARGEST_RESERVOIR;) {
    const { bytes, mainDataAt } = readFrameHeader(copy, at)!;
    if (borrowedBytes(copy, at) > lent) muteFrame(copy, at, lent);
    lent += bytes - mainDataAt;
    at += bytes;
  }
  return copy;
}

/** Never holds the file's summary frame, which would claim the whole file's length. */
export function sliceOf(mp3: Mp3, startMs: number, endMs: number): AudioSpan {
  const { first, end } = framesOf(mp3, startMs, endMs);
  const [startByte, endByte] = [mp3.offsets[first]!, mp3.offsets[end]!];
  return { startMs, endMs, startByte, endByte, startByteMs: Math.round(frameStartMs(mp3, first)) };
}
