// Frames that decode to silence.
import { readFrameHeader, reservoirBits } from './frameHeader';

/** MPEG-1, 32 kbps, 48 kHz, mono. With nothing after it, a frame is silent. */
const HEADER = [0xff, 0xfb, 0x14, 0xc0];
const FRAME_BYTES = 96;
const FRAME_MS = 24;

/** The nearest length that `silentMp3` can have. */
export const silentLengthMs = (wantedMs: number) => Math.round(wantedMs / FRAME_MS) * FRAME_MS;

export function silentMp3(lengthMs: number): Uint8Array {
  const file = new Uint8Array(Math.round(lengthMs / FRAME_MS) * FRAME_BYTES);
  for (let at = 0; at < file.length; at += FRAME_BYTES) file.set(HEADER, at);
  return file;
}

function checksum(bytes: number[]): number {
  let sum = 0xffff;
  for (const byte of bytes) {
    sum ^= byte << 8;
    for (let bit = 0; bit < 8; bit++) sum = ((sum << 1) ^ (sum & 0x8000 ? 0x8005 : 0)) & 0xffff;
  }
  return sum;
}

/**
 * Silences a frame in place, and keeps the bytes that later frames borrow from it. It also claims
 * the `lentBytes` of the frames before it, which decoders would otherwise drop.
 */
export function muteFrame(file: Uint8Array, at: number, lentBytes: number): void {
  const header = readFrameHeader(file, at)!;
  const write16 = (offset: number, value: number) => file.set([value >> 8, value], at + offset);
  const sideInfo = file.subarray(at + header.sideInfoAt, at + header.mainDataAt).fill(0);
  const bits = reservoirBits(header);
  write16(header.sideInfoAt, Math.min(lentBytes, 2 ** bits - 1) << (16 - bits));
  if (header.sideInfoAt > 4) write16(4, checksum([...file.subarray(at + 2, at + 4), ...sideInfo]));
}
