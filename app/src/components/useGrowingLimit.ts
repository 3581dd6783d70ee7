import { useState } from 'react';

/**
 * How many rows of a long list to load. It doubles as the end comes near, so opening costs the same
 * at any length, and reaching the end costs about twice one full read.
 */
export function useGrowingLimit(first: number) {
  const [limit, setLimit] = useState(first);
  return { limit, growFrom: (loaded: number) => loaded >= limit && setLimit(limit * 2) };
}
