// Seeded chance, so that training and judging repeat exactly.
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export function seeded(seed: number) {
  const generator = xoroshiro128plus(seed);
  generator.jump();
  const between = (low: number, high: number) => low + (high - low) * uniformFloat64(generator);
  return {
    between,
    chance: (probability: number) => between(0, 1) < probability,
    below: (count: number) => Math.floor(between(0, count)),
  };
}

export type Random = ReturnType<typeof seeded>;
