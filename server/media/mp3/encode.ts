// Makes MP3 with ffmpeg, from what players cannot play or cannot seek in.
import { execFile } from 'node:child_process';
import { rm, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { nearestBitrate, readFrameHeader } from '@core/mp3/frameHeader';
import { isSystemError, OperatorError } from '../../OperatorError';
import { MAX_SURAH_BYTES } from '../limits';
import { readLocalFile } from '../sources/localFiles';
import { readMp3, type Mp3 } from './readMp3';

export interface Encoding {
  kbps: number;
  sampleRate?: number;
  channels?: number;
}

/** For one voice. Files that share an encoding can be joined with no second one. */
export const USUAL_ENCODING: Encoding = { kbps: 96, sampleRate: 44_100, channels: 1 };

/** Encoding a second time loses less with some bits to spare. */
const HEADROOM = 1.25;
/** Plain audio files only: a playlist could name other files, or addresses. */
const FORMATS = 'aac,aiff,amr,asf,caf,flac,matroska,mov,mp3,ogg,wav';

/** Players can only guess where a time lies in a variable-bitrate file. */
export const constantEncodingFor = ({ bytes, durationMs }: Mp3): Encoding => ({
  kbps: nearestBitrate((HEADROOM * bytes.length * 8) / durationMs),
});

export function encodingOf({ bytes, offsets }: Mp3): Required<Encoding> {
  const { kbps, sampleRate } = readFrameHeader(bytes, offsets[0]!)!;
  const isMono = bytes[offsets[0]! + 3]! >> 6 === 3;
  return { kbps, sampleRate, channels: isMono ? 1 : 2 };
}

/** `source` is a file's content or its path. `why` opens the refusal when there is no ffmpeg. */
export async function encodeMp3(
  source: Buffer | string,
  { kbps, sampleRate, channels }: Encoding,
  { scratchPath, why }: { scratchPath: string; why: string },
): Promise<Mp3> {
  const [copy, output] = [`${scratchPath}.in`, `${scratchPath}.mp3`];
  const args = [
    ...['-nostdin', '-v', 'error', '-protocol_whitelist', 'file', '-format_whitelist', FORMATS],
    ...['-i', `file:${typeof source === 'string' ? source : copy}`, '-vn'],
    ...(sampleRate ? ['-ar', `${sampleRate}`, '-ac', `${channels}`] : []),
    ...['-c:a', 'libmp3lame', '-b:a', `${kbps}k`, '-fs', `${MAX_SURAH_BYTES + 1}`, output],
  ];
  try {
    if (typeof source !== 'string') await writeFile(copy, source);
    await promisify(execFile)('ffmpeg', args).catch((error: Error & { stderr?: string }) => {
      const lastWords = error.stderr?.trim().split(/\n|: /).at(-1);
      throw new OperatorError(
        isSystemError(error) && error.code === 'ENOENT'
          ? `${why}, and ffmpeg is needed to re-encode it`
          : `it is damaged or is not audio (ffmpeg says "${lastWords}")`,
      );
    });
    return readMp3(await readLocalFile(output, MAX_SURAH_BYTES));
  } finally {
    await Promise.all([copy, output].map((path) => rm(path, { force: true })));
  }
}
