import { useEffect } from 'react';
import { stayAwake } from '@/device/stayAwake';

/** Keeps the screen on, where the platform allows it. */
export function useStayAwake(wanted: boolean): void {
  useEffect(() => (wanted ? stayAwake() : undefined), [wanted]);
}
