import type { Network } from '@/device/network/Network';
import { logged } from '@/failures/log';
import type { AppStore, RootState } from '.';
import { selectNextToSend } from './account';
import { onChange } from './listen';

const selectIsWaiting = (state: RootState) => selectNextToSend(state) !== undefined;

/** Starts the community, which sends them, whenever posts are waiting. */
export function startPendingPosts(
  store: AppStore,
  network: Network,
  start: () => Promise<unknown>,
) {
  function startIfWaiting(): void {
    if (selectIsWaiting(store.getState())) start().catch(logged('loading the community'));
  }
  onChange(store, selectIsWaiting, startIfWaiting);
  // On the web the code itself may be out of reach until the connection returns.
  network.subscribe(startIfWaiting);
  startIfWaiting();
}
