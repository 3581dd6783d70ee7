// The package ships no types. These are the calls of pffft.h that we use.
declare module '@echogarden/pffft-wasm/simd' {
  export default function load(): Promise<{
    HEAPF32: Float32Array;
    _pffft_aligned_malloc(bytes: number): number;
    _pffft_new_setup(size: number, kind: number): number;
    _pffft_transform_ordered(
      setup: number,
      input: number,
      output: number,
      work: number,
      direction: number,
    ): void;
  }>;
}
