// An MP3 as stretches that are decoded and scored apart: on every core, and never all in memory.
import type { Mp3 } from '../media/mp3/readMp3';
import { FRAME_MS } from './acoustics/Frames';
import type { Stretch } from './acoustics/scoreSound';

export interface Block extends Stretch {
  /** Whole MP3 frames. */
  bytes: Uint8Array;
}

/** Long enough to tell the voice's level and colour, which each block does for itself. */
const BLOCK_FRAMES = 30_000 / FRAME_MS;
/** Covers the model's context, and the frames that a decoder needs to settle. */
const MARGIN_MS = 600;

/** Each block's bytes are copied only when it is asked for. */
export function blocksOf(mp3: Mp3): (() => Block)[] {
  const { offsets, sampleRate, frameSamples, skippedSamples } = mp3;
  const sampleAt = (ms: number) => (ms * sampleRate) / 1000 + skippedSamples;
  const total = Math.max(1, Math.floor(mp3.durationMs / FRAME_MS));
  const count = Math.max(1, Math.round(total / BLOCK_FRAMES));
  return Array.from({ length: count }, (_, index) => () => {
    const [from, to] = [index, index + 1].map((at) => Math.round((at * total) / count) * FRAME_MS);
    const first = Math.max(0, Math.floor(sampleAt(from! - MARGIN_MS) / frameSamples));
    const end = Math.min(offsets.length - 1, Math.ceil(sampleAt(to! + MARGIN_MS) / frameSamples));
    return {
      bytes: new Uint8Array(mp3.bytes.subarray(offsets[first], offsets[end])),
      sampleRate,
      origin: sampleAt(from!) - first * frameSamples,
      frames: (to! - from!) / FRAME_MS,
    };
  });
}
