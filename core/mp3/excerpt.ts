// Cuts a stretch out of an MP3 as a file of its own, without decoding it.
import { borrowedBytes, frameMs, readFrameHeader, type FrameHeader } from './frameHeader';
import { muteFrame } from './silence';
import { DECODER_DELAY_SAMPLES, readSummary } from './summary';

export interface Excerpt {
  bytes: Uint8Array;
  /** Where in the source the excerpt's own time zero lies. */
  originMs: number;
  lengthMs: number;
}

type Frame = FrameHeader & { at: number };

function framesOf(file: Uint8Array): Frame[] {
  const frames: Frame[] = [];
  for (let at = 0, header; (header = readFrameHeader(file, at)); at += header.bytes) {
    if (at + header.bytes <= file.length) frames.push({ ...header, at });
  }
  return frames;
}

const lends = ({ bytes, mainDataAt }: Frame) => bytes - mainDataAt;

/**
 * Each cut is within half a frame of its time. A muted frame stands beyond it, into which the
 * decoder's own overlap fades, so neither end clicks. Null when the file is not MP3.
 */
export function excerptMp3(file: Uint8Array, fromMs: number, toMs: number): Excerpt | null {
  const frames = framesOf(file);
  const summary = frames[0] && readSummary(file, frames[0]);
  if (summary) frames.shift();
  if (!frames[0]) return null;

  const { samples } = frames[0];
  const eachMs = frameMs(frames[0]);
  const skipped = summary?.skippedSamples ?? 0;
  const frameAt = (ms: number, least: number, most: number) => {
    const exact = ms / eachMs + (skipped - DECODER_DELAY_SAMPLES) / samples;
    return Math.min(most, Math.max(least, Math.round(exact)));
  };
  const opening = frameAt(fromMs, 0, frames.length - 1);
  const end = frameAt(toMs, opening + 1, frames.length);

  let first = opening;
  for (let owed = borrowedBytes(file, frames[opening]!.at); owed > 0 && first > 0;)
    owed -= lends(frames[--first]!);

  const [start, last] = [frames[first]!.at, frames[end - 1]!];
  const kept = file.subarray(start, last.at + last.bytes);
  const bytes = new Uint8Array(kept.length + last.bytes);
  bytes.set(kept);
  bytes.set(kept.subarray(-last.bytes), kept.length);
  muteFrame(bytes, kept.length, 0);
  let lent = 0;
  for (const frame of frames.slice(first, opening)) {
    muteFrame(bytes, frame.at - start, lent);
    lent += lends(frame);
  }
  return {
    bytes,
    originMs: (first - skipped / samples) * eachMs,
    lengthMs: (end + 1 - first) * eachMs,
  };
}
