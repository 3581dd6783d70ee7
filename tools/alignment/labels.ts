// Which state each frame of a training recording is in. Nobody labelled them: a first guess spreads
// the phones evenly, and each model's alignment then teaches the next.
import { refOfNumber } from '@core/reference';
import type { Costs } from '../../server/alignment/acoustics/costs';
import { CEPSTRA } from '../../server/alignment/acoustics/features';
import { writeCosts } from '../../server/alignment/acoustics/Network';
import { rowPowers } from '../../server/alignment/acoustics/spectrum';
import { bestPath } from '../../server/alignment/search/bestPath';
import { Graph, NO_WORD } from '../../server/alignment/search/Graph';
import { heardWords, misfitOf } from '../../server/alignment/search/heardWords';
import { SILENCE, STATE_COUNT, statesOf } from '../../server/alignment/text/phones';
import { pronounce } from '../../server/alignment/text/pronounce';
import {
  firstWordOf,
  isFormula,
  lineOf,
  wordCountOf,
  WORDS,
} from '../../server/alignment/text/script';

export const UNLABELLED = 255;

/** The text is known here, so leaving it costs more than it does when listening. */
const PRICES = {
  pauseInAyah: 6,
  repeat: 40,
  breakOff: 100,
  resume: 60,
  formula: 12,
  beam: 150,
  jumpBeam: 100,
};

export function evenLabels(line: number, powers: Float32Array): Uint8Array {
  const words = WORDS.slice(firstWordOf(line), firstWordOf(line) + wordCountOf(line));
  const phones = words.map((word, at) => pronounce(word, words[at - 1], words[at + 1])).join('');
  const states = [...phones].flatMap((phone, at) => {
    const isHeld = 'AIUOMNnwy'.includes(phone);
    const length = isHeld ? (at >= phones.length - 3 ? 7 : 3) : 1;
    return statesOf(phone).flatMap((state) => Array<number>(length).fill(state));
  });
  const totals = rowPowers(powers);
  const quiet = totals.slice().sort()[Math.floor(totals.length * 0.9)]! / 300;
  const first = totals.findIndex((power) => power > quiet);
  const length = totals.findLastIndex((power) => power > quiet) + 1 - first;
  return Uint8Array.from(
    totals,
    (_, frame) => states[Math.floor(((frame - first) / length) * states.length)] ?? SILENCE,
  );
}

/** Undefined when the recording does not hold the whole ayah. */
export function alignedLabels(line: number, costs: Costs, stray: number) {
  const [firstWord, count] = [firstWordOf(line), wordCountOf(line)];
  const prices = { ...PRICES, stray };
  const mayHaveBasmala = refOfNumber(line).ayah === 1;
  const graph = new Graph((word) => lineOf(word) === line || (mayHaveBasmala && isFormula(word)));
  const steps = bestPath(costs, [{ firstWord, lastWord: firstWord, price: 0 }], prices, graph);
  const words = heardWords(steps, costs);
  if (!words.some(({ word, finished }) => finished && word === firstWord + count - 1)) return;
  const labels = new Uint8Array(costs.length / STATE_COUNT);
  for (const [index, { node, frame: first }] of steps.entries()) {
    for (let frame = first; frame < (steps[index + 1]?.frame ?? labels.length); frame++) {
      const isStray = node.word === NO_WORD && costs[frame * STATE_COUNT + SILENCE]! > 16;
      labels[frame] = isStray ? UNLABELLED : node.state;
    }
  }
  return { labels, misfit: misfitOf(words) };
}

const STATICS = 13;
const DIMENSIONS = 2 * STATICS;
/** Neighbouring frames are far from independent, which Gaussians take them to be. */
const GAUSSIAN_WEIGHT = 0.3;

function withSlopes(cepstra: Float32Array, frame: number, into: Float64Array): void {
  const last = cepstra.length / CEPSTRA - 1;
  const [before, after] = [Math.max(0, frame - 1), Math.min(last, frame + 1)];
  for (let order = 0; order < STATICS; order++) {
    into[order] = cepstra[frame * CEPSTRA + order]!;
    into[STATICS + order] = cepstra[after * CEPSTRA + order]! - cepstra[before * CEPSTRA + order]!;
  }
}

/**
 * One Gaussian for each state. It sees only the frame that it judges, so its boundaries lie where
 * the sound changes; a network that started from the even guess could learn them shifted.
 */
export function fitGaussians(examples: { cepstra: Float32Array; labels?: Uint8Array }[]) {
  const counts = new Float64Array(STATE_COUNT).fill(1);
  const means = new Float64Array(STATE_COUNT * DIMENSIONS);
  const squares = new Float64Array(means.length).fill(1);
  const point = new Float64Array(DIMENSIONS);
  for (const { cepstra, labels } of examples) {
    labels?.forEach((state, frame) => {
      if (state === UNLABELLED) return;
      withSlopes(cepstra, frame, point);
      counts[state]!++;
      for (let at = 0; at < DIMENSIONS; at++) {
        means[state * DIMENSIONS + at]! += point[at]!;
        squares[state * DIMENSIONS + at]! += point[at]! ** 2;
      }
    });
  }
  const constants = new Float64Array(STATE_COUNT);
  const precisions = squares.map((sum, at) => {
    const state = Math.floor(at / DIMENSIONS);
    const variance = sum / counts[state]! - (means[at]! /= counts[state]!) ** 2;
    constants[state]! += Math.log(variance);
    return 1 / variance;
  });

  const scores = new Float32Array(STATE_COUNT);
  return (cepstra: Float32Array): Costs => {
    const costs = new Uint8Array((cepstra.length / CEPSTRA) * STATE_COUNT);
    for (let frame = 0; frame < cepstra.length / CEPSTRA; frame++) {
      withSlopes(cepstra, frame, point);
      for (let state = 0, from = 0; state <= SILENCE; state++) {
        let distance = constants[state]!;
        for (let at = 0; at < DIMENSIONS; at++, from++) {
          const gap = point[at]! - means[from]!;
          distance += gap * gap * precisions[from]!;
        }
        scores[state] = -0.5 * GAUSSIAN_WEIGHT * distance;
      }
      writeCosts(scores, 0, costs, frame * STATE_COUNT);
    }
    return costs;
  };
}
