// The model: a small neural network that says, from half a second of cepstra, which state of which
// phone is sounding in the middle of it.
import { SILENCE, STATE_COUNT } from '../text/phones';
import { COST_PER_NAT, MAX_COST, type Costs } from './costs';
import { CEPSTRA } from './features';
import { Matrix, multiply } from './matrix';

/** The frames that it sees, relative to the one that it judges. */
const CONTEXT = [-12, -8, -5, -3, -2, -1, 0, 1, 2, 3, 5, 8, 12];

const WIDTHS = [CONTEXT.length * CEPSTRA, 320, 256, 192, STATE_COUNT];

export interface Layer {
  input: Matrix;
  weights: Matrix;
  bias: Matrix;
  output: Matrix;
}

export class Network {
  readonly layers: Layer[];

  constructor(readonly batch = 512) {
    const activations = WIDTHS.map((width) => new Matrix(batch, width));
    this.layers = activations.slice(1).map((output, index) => ({
      input: activations[index]!,
      weights: new Matrix(WIDTHS[index]!, output.columns),
      bias: new Matrix(1, output.columns),
      output,
    }));
  }

  /** In the order of the parameter file, which is these as 32-bit floats. */
  get parameters(): Float32Array[] {
    return this.layers.flatMap(({ weights, bias }) => [weights.values, bias.values]);
  }

  load(file: Uint8Array): this {
    const values = new Float32Array(new Uint8Array(file).buffer);
    let at = 0;
    for (const part of this.parameters) part.set(values.subarray(at, (at += part.length)));
    if (at !== values.length) throw new Error('The parameters are for another network.');
    return this;
  }

  setInput(row: number, cepstra: Float32Array, frame: number): void {
    const { values, columns } = this.layers[0]!.input;
    const last = cepstra.length / CEPSTRA - 1;
    let to = row * columns;
    for (const offset of CONTEXT) {
      const from = Math.max(0, Math.min(last, frame + offset)) * CEPSTRA;
      for (let order = 0; order < CEPSTRA; order++) values[to++] = cepstra[from + order]!;
    }
  }

  /** Returns a row of logits for each row of input. */
  run(rows = this.batch): Float32Array {
    const last = this.layers.at(-1)!;
    for (const { input, weights, bias, output } of this.layers) {
      multiply(input, weights, output, {
        bias,
        rows,
        activation: output === last.output ? 'linear' : 'relu',
      });
    }
    return last.output.values;
  }

  costsOf(cepstra: Float32Array, first = 0, frames = cepstra.length / CEPSTRA): Costs {
    const costs = new Uint8Array(frames * STATE_COUNT);
    for (let done = 0; done < frames; done += this.batch) {
      const rows = Math.min(this.batch, frames - done);
      for (let row = 0; row < rows; row++) this.setInput(row, cepstra, first + done + row);
      const logits = this.run(rows);
      for (let row = 0; row < rows; row++) {
        writeCosts(logits, row * STATE_COUNT, costs, (done + row) * STATE_COUNT);
      }
    }
    return costs;
  }
}

/** Turns one frame's log scores into costs above its best. */
export function writeCosts(scores: Float32Array, from: number, costs: Costs, to: number): void {
  let best = -Infinity;
  for (let state = 0; state <= SILENCE; state++) {
    if (scores[from + state]! > best) best = scores[from + state]!;
  }
  for (let state = 0; state <= SILENCE; state++) {
    const cost = (best - scores[from + state]!) * COST_PER_NAT + 0.5;
    costs[to + state] = cost < MAX_COST ? cost : MAX_COST;
  }
}
