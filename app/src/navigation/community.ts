// The community's screens. Nothing of it loads until one is opened or a post is waiting to be sent.
import { useEffect } from 'react';
import { network } from '@/device/network';
import { selectNextToSend } from '@/store/account';
import { useAppSelector } from '@/store/hooks';
import { lazyScreens } from './lazyScreens';

const load = () => import('@/screens/communityScreens');

export const communityScreen = lazyScreens(load);

/** Loading the community is what starts its sending. */
export function useSendPendingPosts(): void {
  const waiting = useAppSelector((state) => selectNextToSend(state) !== undefined);
  useEffect(() => {
    if (!waiting) return;
    // On the web the code itself may be out of reach until the connection returns.
    const start = () => void load().catch(() => {});
    start();
    return network.subscribe(start);
  }, [waiting]);
}
