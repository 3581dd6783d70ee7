// Back-propagation of the cross-entropy, with AdamW.
import { Matrix, multiply } from '../../server/alignment/acoustics/matrix';
import { Network, type Layer } from '../../server/alignment/acoustics/Network';
import { STATE_COUNT } from '../../server/alignment/text/phones';
import type { Random } from './random';

const BATCH = 256;
const [MOMENTUM, SMOOTHING, WEIGHT_DECAY] = [0.9, 0.998, 0.05];

const like = ({ rows, columns }: Matrix) => new Matrix(rows, columns);

const tracked = (parameter: Matrix) => ({
  values: parameter.values,
  gradient: like(parameter),
  mean: new Float32Array(parameter.values.length),
  square: new Float32Array(parameter.values.length),
});

const learning = (layer: Layer) => ({
  layer,
  weights: tracked(layer.weights),
  bias: tracked(layer.bias),
  error: like(layer.output),
  transposed: new Matrix(layer.weights.columns, layer.weights.rows),
});

export class Learner {
  readonly network = new Network(BATCH);
  private readonly stages = this.network.layers.map(learning);
  private steps = 0;

  constructor(random: Random) {
    for (const { weights } of this.network.layers) {
      const reach = Math.sqrt(6 / weights.rows);
      weights.values.forEach((_, at) => (weights.values[at] = random.between(-reach, reach)));
    }
  }

  /** Learns from the batch that is in the network's input, and returns its mean loss. */
  learn(labels: Uint8Array, rate: number): number {
    const loss = this.setOutputError(this.network.run(), labels);
    this.steps++;
    for (let index = this.stages.length - 1; index >= 0; index--) {
      const { layer, weights, bias, error } = this.stages[index]!;
      multiply(layer.input, error, weights.gradient, { transposeLeft: true });
      const [sums, errors] = [bias.gradient.values.fill(0), error.values];
      for (let at = 0; at < errors.length;) {
        for (let column = 0; column < sums.length; column++) sums[column]! += errors[at++]!;
      }
      if (index > 0) this.passBack(index);
      this.update(weights, rate);
      this.update(bias, rate);
    }
    return loss;
  }

  private setOutputError(logits: Float32Array, labels: Uint8Array): number {
    const error = this.stages.at(-1)!.error.values;
    let loss = 0;
    labels.forEach((label, row) => {
      const [from, to] = [row * STATE_COUNT, (row + 1) * STATE_COUNT];
      let [best, sum] = [-Infinity, 0];
      for (let at = from; at < to; at++) best = Math.max(best, logits[at]!);
      // The floor keeps errors out of the denormal range, where arithmetic is very slow.
      for (let at = from; at < to; at++)
        sum += error[at] = Math.exp(Math.max(-25, logits[at]! - best));
      for (let at = from; at < to; at++) error[at]! /= sum;
      loss -= Math.log(error[from + label]!);
      error[from + label]! -= 1;
    });
    return loss / labels.length;
  }

  private passBack(index: number): void {
    const { layer, error, transposed } = this.stages[index]!;
    const { rows, columns, values } = layer.weights;
    const flipped = transposed.values;
    for (let row = 0; row < rows; row++) {
      for (let column = 0; column < columns; column++) {
        flipped[column * rows + row] = values[row * columns + column]!;
      }
    }
    const below = this.stages[index - 1]!.error;
    multiply(error, transposed, below);
    const [errors, inputs] = [below.values, layer.input.values];
    for (let at = 0; at < errors.length; at++) errors[at]! *= +(inputs[at]! > 0);
  }

  private update({ values, gradient, mean, square }: ReturnType<typeof tracked>, rate: number) {
    const step = (rate * Math.sqrt(1 - SMOOTHING ** this.steps)) / (1 - MOMENTUM ** this.steps);
    const [slopes, kept] = [gradient.values, 1 - rate * WEIGHT_DECAY];
    for (let at = 0; at < values.length; at++) {
      const slope = slopes[at]! + 1e-12;
      mean[at] = MOMENTUM * mean[at]! + (1 - MOMENTUM) * slope;
      square[at] = SMOOTHING * square[at]! + (1 - SMOOTHING) * slope * slope;
      values[at] = kept * values[at]! - (step * mean[at]!) / (Math.sqrt(square[at]!) + 1e-6);
    }
  }
}
