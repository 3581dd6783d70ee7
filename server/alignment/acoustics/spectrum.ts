// Sound to mel-band powers, one row every 20 ms. The bands are fixed in hertz, so no sample rate
// needs resampling.
import loadFft from '@echogarden/pffft-wasm/simd';
import { FRAME_MS } from './Frames';

export const BANDS = 32;

const WINDOW_MS = 32;
const LOWEST_HZ = 80;
const HIGHEST_HZ = 7200;
const REAL = 0;
const FORWARD = 0;

const fft = await loadFft();

const toMel = (hz: number) => Math.log1p(hz / 700);

/** The transform takes multiples of 32 with no prime factor above 5. */
function transformSize(samples: number): number {
  const isSmooth = (n: number): boolean =>
    n === 1 || [2, 3, 5].some((factor) => n % factor === 0 && isSmooth(n / factor));
  let multiple = Math.ceil(samples / 32);
  while (!isSmooth(multiple)) multiple++;
  return multiple * 32;
}

function planFor(sampleRate: number) {
  const length = Math.round((sampleRate * WINDOW_MS) / 1000);
  const size = transformSize(length);
  // Scaled so that a row sums to the mean power of its samples.
  const gain = Math.sqrt(2 / (0.375 * length * size));
  const window = Float32Array.from(
    { length },
    (_, at) => gain * Math.sin((Math.PI * (at + 0.5)) / length) ** 2,
  );
  const binHz = sampleRate / size;
  const firstBin = Math.ceil(LOWEST_HZ / binHz);
  const endBin = Math.min(size / 2, Math.floor(HIGHEST_HZ / binHz));
  // A bin's power is shared between the two bands on either side of its position.
  const positions = Float32Array.from(
    { length: endBin },
    (_, bin) =>
      ((BANDS + 1) * (toMel(bin * binHz) - toMel(LOWEST_HZ))) /
      (toMel(HIGHEST_HZ) - toMel(LOWEST_HZ)),
  );
  const [input, output, work] = [0, 0, 0].map(() => fft._pffft_aligned_malloc(size * 4));
  fft.HEAPF32.fill(0, input! / 4, input! / 4 + size);
  const setup = fft._pffft_new_setup(size, REAL);
  const transform = () => fft._pffft_transform_ordered(setup, input!, output!, work!, FORWARD);
  return { window, firstBin, positions, transform, inputAt: input! / 4, outputAt: output! / 4 };
}

const plans = new Map<number, ReturnType<typeof planFor>>();

/** Row `n` is centred on the middle of the `n`th 20 ms after the sample `origin`. */
export function melPowers(samples: Float32Array, sampleRate: number, origin: number, rows: number) {
  if (!plans.has(sampleRate)) plans.set(sampleRate, planFor(sampleRate));
  const { window, firstBin, positions, transform, inputAt, outputAt } = plans.get(sampleRate)!;
  const heap = fft.HEAPF32;
  const powers = new Float32Array(rows * BANDS);
  const bands = new Float64Array(BANDS + 3);
  const hop = (sampleRate * FRAME_MS) / 1000;

  for (let row = 0; row < rows; row++) {
    const start = Math.round(origin + (row + 0.5) * hop - window.length / 2);
    const [from, to] = [Math.max(0, -start), Math.min(window.length, samples.length - start)];
    if (to - from < window.length) heap.fill(0, inputAt, inputAt + window.length);
    for (let at = from; at < to; at++) heap[inputAt + at] = samples[start + at]! * window[at]!;
    transform();
    bands.fill(0);
    for (let bin = firstBin; bin < positions.length; bin++) {
      const real = heap[outputAt + 2 * bin]!;
      const imaginary = heap[outputAt + 2 * bin + 1]!;
      const power = real * real + imaginary * imaginary;
      const below = positions[bin]! | 0;
      const upper = power * (positions[bin]! - below);
      bands[below]! += power - upper;
      bands[below + 1]! += upper;
    }
    for (let band = 0; band < BANDS; band++) powers[row * BANDS + band] = bands[band + 1]!;
  }
  return powers;
}

export function rowPowers(powers: Float32Array): Float32Array {
  const totals = new Float32Array(powers.length / BANDS);
  for (let at = 0; at < powers.length; at++) totals[(at / BANDS) | 0]! += powers[at]!;
  return totals;
}
