// The Xing or Info frame, which holds no audio but describes the frames after it.
import { readUint, type FrameHeader } from './frameHeader';

export interface Summary {
  kind: 'Xing' | 'Info';
  frames?: number;
  /** Players drop this many decoded samples before time zero, and this many at the end. */
  skippedSamples: number;
  paddingSamples: number;
}

/** A decoder's output runs this far behind the frames that it is given. */
export const DECODER_DELAY_SAMPLES = 529;

export function readSummary(frame: Uint8Array, header: FrameHeader): Summary | undefined {
  const textAt = (at: number) => String.fromCharCode(...frame.subarray(at, at + 4));
  // Encoders place it as if the frame had no checksum.
  const start = header.mainDataAt - header.sideInfoAt + 4;
  const kind = textAt(start);
  if ((kind !== 'Xing' && kind !== 'Info') || header.bytes < start + 12) return undefined;
  const flags = readUint(frame, start + 4, 4);
  const encoderAt = [4, 4, 100, 4].reduce(
    (at, length, bit) => at + (flags & (1 << bit) ? length : 0),
    start + 8,
  );
  const gapless = /^(LAME|Lav[cf])/.test(textAt(encoderAt)) && header.bytes >= encoderAt + 24;
  const trims = gapless ? readUint(frame, encoderAt + 21, 3) : 0;
  return {
    kind,
    frames: flags & 1 ? readUint(frame, start + 8, 4) : undefined,
    skippedSamples: gapless ? (trims >> 12) + DECODER_DELAY_SAMPLES : 0,
    paddingSamples: Math.max(0, (trims & 0xfff) - DECODER_DELAY_SAMPLES),
  };
}
