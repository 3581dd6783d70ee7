import type { Network } from '@/device/network/Network';
import { logged } from '@/failures/log';
import type { AppStore } from '.';
import { selectHasUnsent } from './account';
import { onChange } from './listen';

/** Starts the community, which sends them, whenever posts or sign-outs are waiting. */
export function startPendingPosts(
  store: AppStore,
  network: Network,
  start: () => Promise<unknown>,
) {
  function startIfWaiting(): void {
    if (selectHasUnsent(store.getState())) start().catch(logged('loading the community'));
  }
  onChange(store, selectHasUnsent, startIfWaiting);
  // On the web the code itself may be out of reach until the connection returns.
  network.subscribe(startIfWaiting);
  startIfWaiting();
}
