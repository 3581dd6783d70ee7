// Walks an MP3 frame by frame: the only way to learn its true length, and that it is whole.
import { OperatorError } from '../../OperatorError';
import { readFrameHeader, type FrameHeader } from './frameHeader';

export interface Mp3 {
  /** The frames alone, untouched, without tags or cover art. */
  bytes: Buffer;
  /** Where each audio frame starts in `bytes`, and then where the last one ends. */
  offsets: number[];
  sampleRate: number;
  frameSamples: number;
  /** Players drop this many decoded samples before time zero. */
  skippedSamples: number;
  durationMs: number;
  variableBitrate: boolean;
}

/** Editors leave a few bytes that are neither tag nor audio. More than this is damage. */
const MAX_STRAY_BYTES = 4096;
const DECODER_DELAY_SAMPLES = 529;
const ID3V1_BYTES = 128;
const CLOSING_TAG = /^(TAG|APETAGEX|LYRICSBEGIN)/;

const textAt = (file: Buffer, at: number, length: number) =>
  file.toString('latin1', Math.max(0, at), at + length);

const id3v2Length = (file: Buffer, at: number) =>
  textAt(file, at, 3) === 'ID3'
    ? 10 + file.subarray(at + 6, at + 10).reduce((size, byte) => size * 128 + (byte & 127), 0)
    : 0;

function walkFrames(file: Buffer) {
  // A closing tag shows that the file arrived whole, even if its last frame was cut by an editor.
  const tagged = textAt(file, file.length - ID3V1_BYTES, 3) === 'TAG';
  const end = file.length - (tagged ? ID3V1_BYTES : 0);
  const runs: { start: number; end: number }[] = [];
  const offsets = [0];
  const bitrates: number[] = [];
  let first: FrameHeader | undefined;
  let strayBytes = 0;

  for (let at = 0; at < end && strayBytes <= MAX_STRAY_BYTES;) {
    const header = readFrameHeader(file, at);
    const run = runs.at(-1);
    const inStep = run?.end === at;
    // Out of step, four bytes may look like a header by chance; two headers in a row do not.
    if (header && (inStep || readFrameHeader(file, at + header.bytes))) {
      first ??= header;
      if (header.sampleRate !== first.sampleRate)
        throw new OperatorError('its sample rate changes');
      if (at + header.bytes > end) {
        if (tagged) break;
        throw new OperatorError('it is cut short');
      }
      if (inStep) run.end += header.bytes;
      else runs.push({ start: at, end: at + header.bytes });
      offsets.push(offsets.at(-1)! + header.bytes);
      bitrates.push(header.kbps);
      at += header.bytes;
    } else if (inStep && CLOSING_TAG.test(textAt(file, at, 11)) && isLastTag(file, at)) {
      break;
    } else {
      if (inStep && end - at < 4 && file[at] === 0xff) throw new OperatorError('it is cut short');
      const tagLength = id3v2Length(file, at);
      if (!tagLength && (first || file[at] !== 0)) strayBytes++;
      at += tagLength || 1;
    }
  }
  if (!first || bitrates.length < 2) throw new OperatorError('it is not MP3 audio');
  if (strayBytes > MAX_STRAY_BYTES)
    throw new OperatorError('part of it is damaged, or is not MP3 audio');
  const parts = runs.map(({ start, end }) => file.subarray(start, end));
  return { bytes: parts.length > 1 ? Buffer.concat(parts) : parts[0]!, offsets, bitrates, first };
}

/** Files joined end to end keep their tags in the middle, and more audio follows. */
const isLastTag = (file: Buffer, at: number) =>
  !readFrameHeader(file, at + ID3V1_BYTES) && !id3v2Length(file, at + ID3V1_BYTES);

/** The Xing or Info frame, which holds no audio but describes the frames after it. */
function readSummary(frame: Buffer, { mainDataAt, sideInfoAt }: FrameHeader) {
  // Encoders place it as if the frame had no checksum.
  const start = mainDataAt - sideInfoAt + 4;
  const kind = textAt(frame, start, 4);
  if ((kind !== 'Xing' && kind !== 'Info') || frame.length < start + 12) return undefined;
  const flags = frame.readUInt32BE(start + 4);
  const encoderAt = [4, 4, 100, 4].reduce(
    (at, length, bit) => at + (flags & (1 << bit) ? length : 0),
    start + 8,
  );
  const gapless =
    /^(LAME|Lav[cf])/.test(textAt(frame, encoderAt, 4)) && frame.length >= encoderAt + 24
      ? frame.readUIntBE(encoderAt + 21, 3)
      : undefined;
  return { kind, frames: flags & 1 ? frame.readUInt32BE(start + 8) : undefined, gapless };
}

/** Refuses a file that is not whole MP3 audio, giving the cause as a clause. */
export function readMp3(file: Buffer): Mp3 {
  const walked = walkFrames(file);
  const { sampleRate, samples: frameSamples } = walked.first;
  const summary = readSummary(walked.bytes.subarray(0, walked.first.bytes), walked.first);
  const bitrates = walked.bitrates.slice(summary ? 1 : 0);
  const variableBitrate = bitrates.some((kbps) => kbps !== bitrates[0]);

  // Some encoders count the summary as a frame.
  const surplus = bitrates.length - (summary?.frames ?? 0);
  if (surplus < -1) throw new OperatorError('it is cut short');
  // Players trust a summary for the length, and seek by its coarse table when it says "Xing".
  const keep = summary && surplus <= 1 && (variableBitrate || summary.kind === 'Info');
  const dropped = summary && !keep ? walked.first.bytes : 0;

  const gapless = keep ? summary.gapless : undefined;
  const skippedSamples = gapless === undefined ? 0 : (gapless >> 12) + DECODER_DELAY_SAMPLES;
  const padding = Math.max(0, ((gapless ?? 0) & 0xfff) - DECODER_DELAY_SAMPLES);
  const samples = bitrates.length * frameSamples - skippedSamples - padding;
  if (samples <= 0) throw new OperatorError('it holds no sound');
  return {
    bytes: walked.bytes.subarray(dropped),
    offsets: walked.offsets.slice(summary ? 1 : 0).map((offset) => offset - dropped),
    sampleRate,
    frameSamples,
    skippedSamples,
    durationMs: Math.round((samples * 1000) / sampleRate),
    variableBitrate,
  };
}
