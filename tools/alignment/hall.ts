// A recording as it would sound from the middle of a large mosque. Training makes its rooms another
// way, so this one is new to the model.
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { readMp3, type Mp3 } from '../../server/media/mp3/readMp3';

export const HALL = 'echoes that last 1.8 s and are as loud as the voice, and hiss';

const RATE = 22_050;
const DECAY = Math.log(1000) / 1.8;
/** Gives the echoes, which are uniform noise, the energy of the direct sound. */
const ECHO_GAIN = Math.sqrt((6 * DECAY) / RATE);

const FILTERS = [
  `aevalsrc='if(eq(n,0),1,gt(t,0.015)*${ECHO_GAIN}*(2*random(0)-1)*exp(-${DECAY}*(t-0.015)))':s=${RATE}:d=1.8[room]`,
  `anoisesrc=r=${RATE}:c=pink:a=0.01:seed=1[hiss]`,
  `[0]aformat=r=${RATE}:cl=mono[dry]`,
  '[dry][room]afir=gtype=none,volume=0.3[wet]',
  '[wet][hiss]amix=duration=first:normalize=0',
].join(';');

export async function inHall({ bytes }: Mp3): Promise<Mp3> {
  const args = ['-v', 'error', '-f', 'mp3', '-i', '-', '-filter_complex', FILTERS];
  const encoding = promisify(execFile)('ffmpeg', [...args, '-b:a', '48k', '-f', 'mp3', '-'], {
    encoding: 'buffer',
    maxBuffer: Infinity,
  });
  encoding.child.stdin!.end(bytes);
  return readMp3((await encoding).stdout);
}
