// Samples to frames: the spectrum, its cepstra, and the model's opinion of each.
import { readFileSync } from 'node:fs';
import { packagePath } from '../../paths';
import { cepstraOf } from './features';
import { FRAME_MS, type Frames } from './Frames';
import { Network } from './Network';
import { melPowers, rowPowers } from './spectrum';

const network = new Network().load(readFileSync(packagePath('dist/alignment/parameters.bin')));

export interface Stretch {
  sampleRate: number;
  /** The sample at which the first frame starts. The samples around the frames are their context. */
  origin: number;
  frames: number;
}

export function scoreSound(samples: Float32Array, { sampleRate, origin, frames }: Stretch): Frames {
  const hop = (sampleRate * FRAME_MS) / 1000;
  const before = Math.floor(origin / hop);
  const rows = Math.max(before + frames, before + Math.floor((samples.length - origin) / hop));
  // Each frame is judged at its end, so that a sound which begins inside it is never placed late.
  const powers = melPowers(samples, sampleRate, origin - (before - 0.5) * hop, rows);
  const own = rowPowers(powers).subarray(before, before + frames);
  return {
    costs: network.costsOf(cepstraOf(powers), before, frames),
    quietness: Uint8Array.from(own, (power) => Math.max(0, -10 * Math.log10(power + 1e-12))),
  };
}
