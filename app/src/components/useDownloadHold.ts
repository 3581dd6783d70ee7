import { useSyncExternalStore } from 'react';
import { network } from '@/device/network';
import { holdReason } from '@/downloads/pack';
import { useAppSelector } from '@/store/hooks';

/** Why queued downloads cannot start now, if they cannot. */
export function useDownloadHold() {
  const wifiOnly = useAppSelector((state) => state.settings.wifiOnly);
  return useSyncExternalStore(network.subscribe, () => holdReason(network.current(), wifiOnly));
}
