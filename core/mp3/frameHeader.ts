// The four bytes that open each MPEG Layer III frame.

export interface FrameHeader {
  /** The whole frame's length. */
  bytes: number;
  kbps: number;
  sampleRate: number;
  samples: number;
  /** Where in the frame the side information starts, and where the coded audio after it does. */
  sideInfoAt: number;
  mainDataAt: number;
}

const MPEG1_KBPS = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320];
const MPEG2_KBPS = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];
const MPEG1_RATES = [44_100, 48_000, 32_000];
/** By the header's version bits: MPEG 2.5, reserved, 2 and 1. */
const RATE_DIVISORS = [4, 0, 2, 1];
const MPEG1_SAMPLES = 1152;

/** The standard bitrate nearest to an average. */
export const nearestBitrate = (kbps: number) =>
  [...MPEG2_KBPS.slice(1), ...MPEG1_KBPS.slice(1)].reduce((best, other) =>
    Math.abs(other - kbps) < Math.abs(best - kbps) ? other : best,
  );

/** Big-endian. */
export function readUint(file: Uint8Array, at: number, bytes: number): number {
  let value = 0;
  for (let index = at; index < at + bytes; index++) value = value * 256 + file[index]!;
  return value;
}

export const frameMs = ({ samples, sampleRate }: FrameHeader) => (samples * 1000) / sampleRate;

/** The width of the field that opens the side information, and counts the borrowed bytes. */
export const reservoirBits = ({ samples }: FrameHeader) => (samples === MPEG1_SAMPLES ? 9 : 8);

export function readFrameHeader(file: Uint8Array, at: number): FrameHeader | undefined {
  if (at + 4 > file.length) return undefined;
  const word = readUint(file, at, 4);
  const bits = (shift: number, count: number) => (word >>> shift) & ((1 << count) - 1);
  const divisor = RATE_DIVISORS[bits(19, 2)];
  const mpeg1 = divisor === 1;
  const kbps = (mpeg1 ? MPEG1_KBPS : MPEG2_KBPS)[bits(12, 4)];
  const baseRate = MPEG1_RATES[bits(10, 2)];
  if (bits(21, 11) !== 0x7ff || bits(17, 2) !== 1 || !divisor || !kbps || !baseRate) {
    return undefined;
  }
  const sampleRate = baseRate / divisor;
  const samples = mpeg1 ? MPEG1_SAMPLES : MPEG1_SAMPLES / 2;
  const mono = bits(6, 2) === 3;
  const sideInfoAt = bits(16, 1) ? 4 : 6;
  const mainDataAt = sideInfoAt + (mpeg1 ? (mono ? 17 : 32) : mono ? 9 : 17);
  const bytes = Math.floor((samples * kbps * 125) / sampleRate) + bits(9, 1);
  return { bytes, kbps, sampleRate, samples, sideInfoAt, mainDataAt };
}

/** How many bytes of this frame's coded audio lie in earlier frames: the bit reservoir. */
export function borrowedBytes(file: Uint8Array, at: number): number {
  const header = readFrameHeader(file, at)!;
  return readUint(file, at + header.sideInfoAt, 2) >> (16 - reservoirBits(header));
}
