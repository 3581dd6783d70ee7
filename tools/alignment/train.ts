// Trains the aligner's model: `npm run align:train -- FOLDER`, where FOLDER holds VOICE/SSSAAA.mp3.
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import type { Costs } from '../../server/alignment/acoustics/costs';
import { CEPSTRA, cepstraOf } from '../../server/alignment/acoustics/features';
import { BANDS, melPowers } from '../../server/alignment/acoustics/spectrum';
import { SILENCE, STATE_COUNT } from '../../server/alignment/text/phones';
import { sharedPath } from '../testing/sharedData';
import { augmented, frameCountOf, voicelessPowers } from './augment';
import { alignedLabels, evenLabels, fitGaussians, UNLABELLED } from './labels';
import { Learner } from './Learner';
import { seeded } from './random';
import { ayahFilesIn, readSound, type Sound } from './recordings';

const SEED = 114;
const GAUSSIAN_ROUNDS = 5;
const REALIGN_AFTER = [2, 6, 13];
const PEAK_RATE = 0.0013;
/** The recordings are not cleaned, so the ones that fit worst are left out. */
const SHARE_KEPT = 0.95;
const VOICELESS_CLIPS = 40;

interface Example {
  line: number;
  sound: Sound;
  cepstra: Float32Array;
  labels?: Uint8Array;
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    passes: { type: 'string', default: '24' },
    out: { type: 'string', default: 'server/alignment/acoustics/parameters.bin' },
  },
});
const folder = positionals[0] ?? sharedPath('data/alignment/train');
const passes = Number(values.passes);
const random = seeded(SEED);
const log = (line: string) => console.log(`${Math.round(process.uptime())} s: ${line}`);

const examples: Example[] = [];
for (const voice of readdirSync(folder).sort()) {
  for (const { path, line } of ayahFilesIn(join(folder, voice))) {
    const sound = await readSound(path);
    const powers = melPowers(sound.samples, sound.sampleRate, 0, frameCountOf(sound));
    examples.push({ line, sound, cepstra: cepstraOf(powers), labels: evenLabels(line, powers) });
  }
}

function realign(costsOf: (cepstra: Float32Array) => Costs, stray: number): void {
  const aligned = examples.map(({ line, cepstra }) => alignedLabels(line, costsOf(cepstra), stray));
  const misfits = aligned.flatMap((one) => one?.misfit ?? []).sort((a, b) => a - b);
  const worst = misfits[Math.floor(misfits.length * SHARE_KEPT)]!;
  aligned.forEach((one, at) => {
    examples[at]!.labels = one && one.misfit <= worst ? one.labels : undefined;
  });
  const median = misfits[misfits.length >> 1]!.toFixed(2);
  log(`aligned ${misfits.length} of ${examples.length} recordings, median misfit ${median}`);
}

/** One pass's frames, shuffled. Long vowels would swamp the rest, so fewer of them are drawn. */
function drawFrames() {
  const counts = new Float64Array(STATE_COUNT);
  for (const { labels = [] } of examples) for (const state of labels) counts[state]!++;
  const common = counts.reduce((sum, count) => sum + count) / STATE_COUNT;
  const frames: { cepstra: Float32Array; frame: number; state: number }[] = [];
  for (const { sound, labels } of examples) {
    if (!labels) continue;
    const { powers, origins } = augmented(sound, random);
    // Many ayahs last only a few seconds, from which a voice's colour is hard to tell.
    const pieces = random.chance(0.4) ? Math.ceil(origins.length / random.between(120, 350)) : 1;
    const length = Math.ceil(origins.length / pieces);
    for (let first = 0; first < origins.length; first += length) {
      const cepstra = cepstraOf(powers.subarray(first * BANDS, (first + length) * BANDS));
      origins.slice(first, first + length).forEach((origin, frame) => {
        const state = labels[origin] ?? UNLABELLED;
        if (state === UNLABELLED || !random.chance(Math.sqrt(common / counts[state]!))) return;
        frames.push({ cepstra, frame, state });
      });
    }
  }
  for (let clip = 0; clip < VOICELESS_CLIPS; clip++) {
    const cepstra = cepstraOf(voicelessPowers(random));
    for (let frame = 0; frame < cepstra.length / CEPSTRA; frame += 3) {
      frames.push({ cepstra, frame, state: SILENCE });
    }
  }
  for (let at = frames.length - 1; at > 0; at--) {
    const other = random.below(at + 1);
    [frames[at], frames[other]] = [frames[other]!, frames[at]!];
  }
  return frames;
}

for (let round = 0; round < GAUSSIAN_ROUNDS; round++) realign(fitGaussians(examples), 8);

const learner = new Learner(random);
const { network } = learner;
for (let pass = 0; pass < passes; pass++) {
  const frames = drawFrames();
  const batches = Math.floor(frames.length / network.batch);
  const labels = new Uint8Array(network.batch);
  let loss = 0;
  for (let batch = 0; batch < batches; batch++) {
    for (let row = 0; row < network.batch; row++) {
      const { cepstra, frame, state } = frames[batch * network.batch + row]!;
      network.setInput(row, cepstra, frame);
      labels[row] = state;
    }
    loss += learner.learn(labels, PEAK_RATE * (1 - (pass + batch / batches) / passes));
  }
  log(
    `pass ${pass + 1} of ${passes}, ${frames.length} frames, loss ${(loss / batches).toFixed(3)}`,
  );
  writeFileSync(
    values.out,
    Buffer.concat(network.parameters.map((part) => Buffer.from(part.slice().buffer))),
  );
  if (REALIGN_AFTER.includes(pass + 1)) realign((cepstra) => network.costsOf(cepstra), 4);
}
