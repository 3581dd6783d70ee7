// Mel powers to cepstra that depend little on the level, the microphone or the noise floor.
import { Matrix, multiply } from './matrix';
import { BANDS, rowPowers } from './spectrum';

export const CEPSTRA = 20;

/** Anything this far below the voice counts as equally silent, per band. */
const FLOOR = 10 ** (-52 / 10);
/** A stretch with no voice in it must not have its hiss raised to a voice's level. */
const FAINTEST_VOICE = 10 ** (-60 / 10);
const VOICED = 10 ** (-18 / 10);
/** A short file's average is mostly its one long vowel, so only part of it is taken away. */
const DOUBT_FRAMES = 100;
const CHUNK = 2048;

const logs = new Matrix(CHUNK, BANDS);
const transformed = new Matrix(CHUNK, CEPSTRA);
const cosines = new Matrix(BANDS, transformed.columns);
for (let band = 0; band < BANDS; band++) {
  for (let order = 0; order < CEPSTRA; order++) {
    // Higher orders vary less, and are raised to about the same spread.
    const scale = (0.4 + 0.2 * order) / BANDS;
    cosines.values[band * cosines.columns + order] =
      scale * Math.cos((Math.PI * order * (band + 0.5)) / BANDS);
  }
}

export function cepstraOf(powers: Float32Array): Float32Array {
  const totals = rowPowers(powers);
  const rows = totals.length;
  const level = Math.max(FAINTEST_VOICE, totals.slice().sort()[Math.floor(rows * 0.9)] ?? 0);
  const cepstra = new Float32Array(rows * CEPSTRA);
  const sums = new Float64Array(CEPSTRA);
  const [input, output] = [logs.values, transformed.values];
  let voiced = 0;

  for (let first = 0; first < rows; first += CHUNK) {
    const count = Math.min(CHUNK, rows - first);
    for (let at = 0; at < count * BANDS; at++) {
      input[at] = Math.log(powers[first * BANDS + at]! / level + FLOOR) + 7;
    }
    multiply(logs, cosines, transformed, { rows: count });
    for (let row = 0; row < count; row++) {
      const isVoiced = totals[first + row]! > level * VOICED;
      if (isVoiced) voiced++;
      for (let order = 0; order < CEPSTRA; order++) {
        const value = output[row * CEPSTRA + order]!;
        cepstra[(first + row) * CEPSTRA + order] = value;
        if (isVoiced) sums[order]! += value;
      }
    }
  }
  for (let order = 0; order < CEPSTRA; order++) {
    const mean = sums[order]! / (voiced + DOUBT_FRAMES);
    for (let at = order; at < cepstra.length; at += CEPSTRA) cepstra[at]! -= mean;
  }
  return cepstra;
}
