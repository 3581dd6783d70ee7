// The matrix product, where listening spends most of its time. JavaScript has no vector
// instructions, so it runs on TensorFlow.js's WebAssembly kernels.
import '@tensorflow/tfjs-backend-wasm';
import * as tf from '@tensorflow/tfjs-core';

tf.env().set('PROD', true);
await tf.setBackend('wasm');

export class Matrix {
  readonly values: Float32Array;

  constructor(
    readonly rows: number,
    readonly columns: number,
  ) {
    this.values = new Float32Array(rows * columns);
  }
}

interface ProductOptions {
  /** A row that is added to every row of the result. */
  bias?: Matrix;
  activation?: 'relu' | 'linear';
  /** Only this many rows of `left` are in use. */
  rows?: number;
  transposeLeft?: boolean;
}

const tensorOf = ({ values, rows: all, columns }: Matrix, rows = all) =>
  tf.tensor2d(values.subarray(0, rows * columns), [rows, columns]);

export function multiply(left: Matrix, right: Matrix, out: Matrix, options: ProductOptions = {}) {
  const { bias, activation, rows, transposeLeft } = options;
  tf.tidy(() => {
    const a = tensorOf(left, rows);
    const product = tf.fused.matMul({
      // The kernel's own option to transpose takes a far slower path.
      a: transposeLeft ? tf.transpose(a) : a,
      b: tensorOf(right),
      bias: bias && tf.tensor1d(bias.values),
      activation,
    });
    out.values.set(product.dataSync());
  });
}
