// Sung high and held long, one vowel or nasal sounds much like another, and the model may be sure of
// the wrong one for seconds on end. So a held phone never costs much more than its kin do.
import { STATE_COUNT, statesOf } from '../text/phones';
import { COST_PER_NAT, type Costs } from './costs';

const KINSHIP = 2 * COST_PER_NAT;

const FAMILIES = [
  { held: 'AO', kin: 'AOao' },
  { held: 'Iy', kin: 'IiyيNnMن' },
  { held: 'Uw', kin: 'UuwوOMn' },
  { held: 'MNn', kin: 'MNnمنIiUwy' },
].map(({ held, kin }) => ({ held: statesOf(held), kin: statesOf(kin) }));

export function forgiveHeldSounds(costs: Costs): Costs {
  const ceilings = new Int32Array(FAMILIES.length);
  for (let row = 0; row < costs.length; row += STATE_COUNT) {
    for (let family = 0; family < FAMILIES.length; family++) {
      let least = Infinity;
      for (const state of FAMILIES[family]!.kin) least = Math.min(least, costs[row + state]!);
      ceilings[family] = least + KINSHIP;
    }
    for (let family = 0; family < FAMILIES.length; family++) {
      for (const state of FAMILIES[family]!.held) {
        costs[row + state] = Math.min(costs[row + state]!, ceilings[family]!);
      }
    }
  }
  return costs;
}
