// What the model hands to the search.

/**
 * A row of `STATE_COUNT` bytes for each frame: how much less likely each state is than the frame's
 * likeliest. A path's cost is therefore its distance from a free choice of phones.
 */
export type Costs = Uint8Array;

export const COST_PER_NAT = 16;
/** No single frame, such as a cough, may count for more than this. */
export const MAX_COST = 10 * COST_PER_NAT;
