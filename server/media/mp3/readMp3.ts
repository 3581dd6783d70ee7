// Walks an MP3 frame by frame: the only way to learn its true length, and that it is whole.
import { readFrameHeader, type FrameHeader } from '@core/mp3/frameHeader';
import { readSummary } from '@core/mp3/summary';
import { OperatorError } from '../../OperatorError';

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

export class CutShort extends OperatorError {
  constructor(readonly remains: Mp3) {
    super('it is cut short');
  }
}

/** Editors leave a few bytes that are neither tag nor audio. More than this is damage. */
const MAX_STRAY_BYTES = 4096;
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
  let cutShort = false;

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
        cutShort = !tagged;
        break;
      }
      if (inStep) run.end += header.bytes;
      else runs.push({ start: at, end: at + header.bytes });
      offsets.push(offsets.at(-1)! + header.bytes);
      bitrates.push(header.kbps);
      at += header.bytes;
    } else if (inStep && CLOSING_TAG.test(textAt(file, at, 11)) && isLastTag(file, at)) {
      break;
    } else {
      cutShort ||= inStep && end - at < 4 && file[at] === 0xff;
      const tagLength = id3v2Length(file, at);
      if (!tagLength && (first || file[at] !== 0)) strayBytes++;
      at += tagLength || 1;
    }
  }
  if (!first || bitrates.length < 2) throw new OperatorError('it is not MP3 audio');
  if (strayBytes > MAX_STRAY_BYTES)
    throw new OperatorError('part of it is damaged, or is not MP3 audio');
  const parts = runs.map(({ start, end }) => file.subarray(start, end));
  const bytes = parts.length > 1 ? Buffer.concat(parts) : parts[0]!;
  return { bytes, offsets, bitrates, first, cutShort };
}

/** Files joined end to end keep their tags in the middle, and more audio follows. */
const isLastTag = (file: Buffer, at: number) =>
  !readFrameHeader(file, at + ID3V1_BYTES) && !id3v2Length(file, at + ID3V1_BYTES);

/** Refuses a file that is not whole MP3 audio, giving the cause as a clause. */
export function readMp3(file: Buffer): Mp3 {
  const walked = walkFrames(file);
  const { sampleRate, samples: frameSamples } = walked.first;
  const summary = readSummary(walked.bytes.subarray(0, walked.first.bytes), walked.first);
  const bitrates = walked.bitrates.slice(summary ? 1 : 0);
  const variableBitrate = bitrates.some((kbps) => kbps !== bitrates[0]);

  // Some encoders count the summary as a frame.
  const surplus = bitrates.length - (summary?.frames ?? 0);
  // Players trust a summary for the length, and seek by its coarse table when it says "Xing".
  const keep = summary && surplus <= 1 && (variableBitrate || summary.kind === 'Info');
  const dropped = summary && !keep ? walked.first.bytes : 0;

  const { skippedSamples = 0, paddingSamples = 0 } = keep ? summary : {};
  const samples = bitrates.length * frameSamples - skippedSamples - paddingSamples;
  if (samples <= 0) throw new OperatorError('it holds no sound');
  const mp3 = {
    bytes: walked.bytes.subarray(dropped),
    offsets: walked.offsets.slice(summary ? 1 : 0).map((offset) => offset - dropped),
    sampleRate,
    frameSamples,
    skippedSamples,
    durationMs: Math.round((samples * 1000) / sampleRate),
    variableBitrate,
  };
  if (walked.cutShort || surplus < -1) throw new CutShort(mp3);
  return mp3;
}
