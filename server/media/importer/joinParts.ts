// One MP3 out of stretches of others, cut and joined between frames so that nothing is re-encoded.
import { isDeepStrictEqual } from 'node:util';
import { encodeMp3, encodingOf } from '../mp3/encode';
import { readMp3, type Mp3 } from '../mp3/readMp3';
import { framesOf, frameStartMs, standalone } from '../mp3/slices';
import { hashed } from './loadOffer';
import { shifted, type Part, type TimedSpan } from './Part';

/** Ayahs that follow each other in one file. */
export interface Stretch {
  part: Part;
  ayahs: TimedSpan[];
}

/** Players need one bitrate, sample rate and number of channels from a file's start to its end. */
async function inOneEncoding(stretches: Stretch[], scratchPath: () => string) {
  const largest = stretches.reduce((a, b) => (b.ayahs.length > a.ayahs.length ? b : a));
  const encoding = encodingOf(largest.part.mp3);
  const encoded = new Map<Mp3, Mp3>();
  for (const mp3 of new Set(stretches.map(({ part }) => part.mp3))) {
    const options = { scratchPath: scratchPath(), why: 'its parts are encoded differently' };
    const fits = isDeepStrictEqual(encodingOf(mp3), encoding);
    encoded.set(mp3, fits ? mp3 : await encodeMp3(mp3.bytes, encoding, options));
  }
  return encoded;
}

export async function joinStretches(
  stretches: Stretch[],
  scratchPath: () => string,
): Promise<Part> {
  const encoded = await inOneEncoding(stretches, scratchPath);
  const pieces: Buffer[] = [];
  const ayahs: TimedSpan[] = [];
  let basmala: Part['basmala'];
  let joinedMs = 0;

  for (const { part, ayahs: own } of stretches) {
    const mp3 = encoded.get(part.mp3)!;
    const opening = own[0]!.ayah === 1 ? part.basmala : undefined;
    const { first, end } = framesOf(mp3, (opening ?? own[0]!).startMs, own.at(-1)!.endMs);
    pieces.push(standalone(mp3.bytes.subarray(mp3.offsets[first], mp3.offsets[end])));
    const moved = own.map((span) => shifted(span, Math.round(joinedMs - frameStartMs(mp3, first))));
    if (opening) basmala = { startMs: 0, endMs: moved[0]!.startMs };
    else moved[0]!.startMs = Math.round(joinedMs);
    joinedMs += frameStartMs(mp3, end) - frameStartMs(mp3, first);
    moved.at(-1)!.endMs = Math.round(joinedMs);
    ayahs.push(...moved);
  }
  const audio = hashed(readMp3(Buffer.concat(pieces)));
  return { ...stretches[0]!.part, ...audio, basmala, ayahs, fillsFile: true };
}
