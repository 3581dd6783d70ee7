// Players can only guess where a time lies in a variable-bitrate file.
import { execFile } from 'node:child_process';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { isSystemError, OperatorError } from '../../OperatorError';
import { nearestBitrate } from './frameHeader';
import { readMp3, type Mp3 } from './readMp3';

/** Encoding a second time loses less with some bits to spare. */
const HEADROOM = 1.25;

export async function toConstantBitrate(mp3: Mp3, scratchPath: string): Promise<Mp3> {
  const [input, output] = [`${scratchPath}.in.mp3`, `${scratchPath}.out.mp3`];
  const kbps = nearestBitrate((HEADROOM * mp3.bytes.length * 8) / mp3.durationMs);
  const encode = ['-c:a', 'libmp3lame', '-b:a', `${kbps}k`, output];
  await writeFile(input, mp3.bytes);
  await promisify(execFile)('ffmpeg', ['-nostdin', '-v', 'error', '-i', input, ...encode]).catch(
    (error: Error & { stderr?: string }) => {
      throw new OperatorError(
        isSystemError(error) && error.code === 'ENOENT'
          ? 'its bitrate is variable, and ffmpeg is needed to re-encode it'
          : `ffmpeg could not re-encode it (${error.stderr?.trim().split('\n').at(-1)})`,
      );
    },
  );
  const encoded = await readFile(output);
  await Promise.all([rm(input), rm(output)]);
  return readMp3(encoded);
}
