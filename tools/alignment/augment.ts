// Fifteen voices in studios must stand for any voice in any room, so each pass of training hears
// every recording changed in a new way.
import { FRAME_MS } from '../../server/alignment/acoustics/Frames';
import { BANDS, melPowers, rowPowers } from '../../server/alignment/acoustics/spectrum';
import type { Random } from './random';
import type { Sound } from './recordings';

const fromDecibels = (decibels: number) => 10 ** (decibels / 10);

function energyOf(samples: Float32Array): number {
  let sum = 0;
  for (let at = 0; at < samples.length; at++) sum += samples[at]! * samples[at]!;
  return sum;
}

/** Schroeder's reverberator: combs side by side, then all-pass filters that thicken the echoes. */
function inRoom({ samples, sampleRate }: Sound, random: Random): Float32Array {
  const decaySeconds = random.between(0.3, 2.8);
  const wet = new Float32Array(samples.length);
  const line = new Float32Array(samples.length);
  for (let comb = 0; comb < 5; comb++) {
    // The last comb is sometimes the slow echo of a mosque's loudspeakers.
    const isEcho = comb === 4 && random.chance(0.4);
    const seconds = isEcho ? random.between(0.1, 0.35) : random.between(0.015, 0.07);
    const [delay, gain] = [Math.round(seconds * sampleRate), 0.001 ** (seconds / decaySeconds)];
    const damping = random.between(0, 0.5);
    line.fill(0);
    for (let at = delay, smooth = 0; at < samples.length; at++) {
      smooth = damping * smooth + (1 - damping) * line[at - delay]!;
      line[at] = samples[at - delay]! + gain * smooth + 1e-20;
      wet[at]! += comb % 2 ? line[at]! : -line[at]!;
    }
  }
  for (let pass = 0; pass < 2; pass++) {
    const delay = Math.round(random.between(0.002, 0.012) * sampleRate);
    for (let at = 0; at < wet.length; at++) {
      const held = at < delay ? 0 : line[at - delay]!;
      line[at] = wet[at]! + 0.6 * held;
      wet[at] = held - 0.6 * line[at]!;
    }
  }
  const gain = Math.sqrt(
    (fromDecibels(random.between(-12, 7)) * energyOf(samples)) / energyOf(wet),
  );
  for (let at = 0; at < wet.length; at++) wet[at] = samples[at]! + gain * wet[at]!;
  return wet;
}

/** A smooth random curve over the bands, as power gains. */
function colouring(random: Random, decibels: number): number[] {
  const waves = [1, 2, 3, 4, 5, 6, 7, 8].map(
    (order) => random.between(-decibels, decibels) / order ** 0.7,
  );
  return Array.from({ length: BANDS }, (_, band) =>
    fromDecibels(
      waves.reduce(
        (sum, size, at) => sum + size * Math.cos((Math.PI * (at + 1) * band) / BANDS),
        0,
      ),
    ),
  );
}

function throughChannel(powers: Float32Array, random: Random): void {
  const [lowest, highest] = [random.below(4), random.chance(0.3) ? 21 + random.below(11) : BANDS];
  const gains = colouring(random, 7).map(
    (gain, band) => gain * 0.3 ** Math.max(0, lowest - band) * 0.03 ** Math.max(0, band - highest),
  );
  const totals = rowPowers(powers);
  const level = totals.reduce((sum, power) => sum + power) / totals.length / BANDS;
  const hiss = random.chance(0.5) ? level * fromDecibels(random.between(-40, -12)) : 0;
  const noise = colouring(random, 8).map((gain, band) => hiss * gain * 3 * 0.88 ** band);
  // Old recordings and compressors flatten the contrast between loud and soft.
  const contrast = random.chance(0.4) ? random.between(0.8, 1.15) : 1;
  for (let at = 0; at < powers.length; at++) {
    if (contrast !== 1) powers[at] = level * Math.exp(contrast * Math.log(powers[at]! / level));
    const flutter = hiss && random.between(0.4, 1.35) ** 2;
    powers[at] = (powers[at]! + noise[at % BANDS]! * flutter) * gains[at % BANDS]!;
  }
}

export const frameCountOf = ({ samples, sampleRate }: Sound) =>
  Math.floor((samples.length * 1000) / sampleRate / FRAME_MS);

/** Returns mel powers, and the frame of the original that each of their rows shows. */
export function augmented(sound: Sound, random: Random) {
  const samples = random.chance(0.5) ? inRoom(sound, random) : sound.samples;
  // Played faster or slower, a voice is also that of a smaller or larger person.
  const speed = 0.86 + 0.02 * (random.chance(0.15) ? random.below(21) : 1 + random.below(14));
  const played = { samples, sampleRate: Math.round(sound.sampleRate * speed) };
  const whole = melPowers(samples, played.sampleRate, 0, frameCountOf(played));
  const tempo = random.chance(0.6) ? 2 ** random.between(-0.7, 0.65) : 1;
  const rows = Math.floor(frameCountOf(played) / tempo);
  const powers = new Float32Array(rows * BANDS);
  const origins = Array.from({ length: rows }, (_, row) => {
    const from = Math.floor(row * tempo);
    powers.set(whole.subarray(from * BANDS, (from + 1) * BANDS), row * BANDS);
    return Math.floor((from + 0.5) * speed);
  });
  throughChannel(powers, random);
  return { powers, origins };
}

/** Some seconds of hiss, hum or plucked chords: sound that is no voice. */
export function voicelessPowers(random: Random): Float32Array {
  const sampleRate = 16_000;
  const samples = new Float32Array(4 * sampleRate);
  const hiss = fromDecibels(random.between(-35, -5));
  for (let at = 0; at < samples.length; at++) samples[at] = hiss * random.between(-1, 1);
  for (let notes = random.chance(0.3) ? 0 : random.below(24); notes > 0; notes--) {
    const [start, hz] = [random.below(samples.length), 80 * 2 ** random.between(0, 4)];
    const [fade, dullness] = [random.between(0, 5), random.between(0.8, 3)];
    for (let harmonic = 1; harmonic <= 6 && harmonic * hz < sampleRate / 2; harmonic++) {
      for (let at = start; at < Math.min(samples.length, start + sampleRate); at++) {
        const seconds = (at - start) / sampleRate;
        const size = (0.1 * Math.exp(-fade * seconds)) / harmonic ** dullness;
        samples[at]! += size * Math.sin(2 * Math.PI * harmonic * hz * seconds);
      }
    }
  }
  const powers = melPowers(samples, sampleRate, 0, frameCountOf({ samples, sampleRate }));
  throughChannel(powers, random);
  return powers;
}
