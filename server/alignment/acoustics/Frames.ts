// A recording as the search takes it, one row for every 20 ms.
import { STATE_COUNT } from '../text/phones';
import type { Costs } from './costs';

export const FRAME_MS = 20;

export interface Frames {
  costs: Costs;
  /** Decibels below full scale. */
  quietness: Uint8Array;
}

export function joinFrames(parts: Frames[]): Frames {
  const count = parts.reduce((total, { quietness }) => total + quietness.length, 0);
  const joined = { costs: new Uint8Array(count * STATE_COUNT), quietness: new Uint8Array(count) };
  let at = 0;
  for (const { costs, quietness } of parts) {
    joined.costs.set(costs, at * STATE_COUNT);
    joined.quietness.set(quietness, at);
    at += quietness.length;
  }
  return joined;
}
