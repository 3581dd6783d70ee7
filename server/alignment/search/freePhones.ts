// What a recording sounds like with no text to go by: the cheapest run of any phones.
import { COST_PER_NAT, type Costs } from '../acoustics/costs';
import { PHONES, SILENCE, STATE_COUNT } from '../text/phones';

interface FreePhone {
  phone: string;
  frame: number;
}

const PRICE_OF_A_PHONE = 3 * COST_PER_NAT;

export function freePhones(costs: Costs): FreePhone[] {
  const frames = costs.length / STATE_COUNT;
  const totals = new Int32Array(SILENCE + 1).fill(2 ** 29);
  const starts = new Int32Array(SILENCE + 1);
  // For each frame, the phone that best ends there, and where it began.
  const [endingState, endingStart] = [new Uint8Array(frames), new Int32Array(frames)];
  let ended = 0;

  for (let frame = 0, row = 0; frame < frames; frame++, row += STATE_COUNT) {
    const entry = ended + PRICE_OF_A_PHONE;
    ended = 2 ** 30 - 1;
    for (let state = SILENCE; state >= 0; state--) {
      const isSecond = state % 2 === 1;
      const arriving = isSecond ? totals[state - 1]! : entry;
      if (arriving < totals[state]!) {
        totals[state] = arriving;
        starts[state] = isSecond ? starts[state - 1]! : frame;
      }
      totals[state]! += costs[row + state]!;
      if ((isSecond || state === SILENCE) && totals[state]! < ended) {
        ended = totals[state]!;
        endingState[frame] = state;
        endingStart[frame] = starts[state]!;
      }
    }
  }

  const heard: FreePhone[] = [];
  for (let frame = frames - 1; frame >= 0; frame = endingStart[frame]! - 1) {
    const phone = PHONES[endingState[frame]! >> 1];
    if (phone) heard.push({ phone, frame: endingStart[frame]! });
  }
  return heard.reverse();
}
