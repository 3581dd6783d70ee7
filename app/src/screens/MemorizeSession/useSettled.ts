import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 350;

/** False at first, for a button that appears under the finger that pressed the last one. */
export function useSettled(): boolean {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return settled;
}
