// Listens to the feed for as long as someone is signed in, and sends what is waiting.
import { AppState } from 'react-native';
import type { CommunityEvents } from '@core/community';
import { joinFeed } from '@/community/liveFeed';
import type { Network } from '@/device/network/Network';
import { HAS_USABLE_SERVER } from '@/device/serverUrl';
import type { AppStore, RootState } from '..';
import { selectMember } from '../account';
import { onChange } from '../listen';
import { feedCache } from './cache';
import { createMembership, uidIn } from './membership';
import { communityApi } from './mutations';
import { startOutboxes } from './outboxes';

export type Community = ReturnType<typeof startCommunity>;

const selectIsSuspended = (state: RootState) => selectMember(state)?.suspended ?? false;

export function startCommunity(store: AppStore, network: Network) {
  const { dispatch, getState } = store;
  const { endpoints, util } = communityApi;
  const cache = feedCache(store);
  const { share, flushAll, noteArrived } = startOutboxes(store, network);

  const checkAccount = () =>
    void dispatch(endpoints.checkAccount.initiate(undefined, { track: false }));

  const events: CommunityEvents = {
    ...cache.events,
    'post:new'(post) {
      cache.events['post:new'](post);
      noteArrived(post);
    },
    'post:moderated'(event) {
      cache.events['post:moderated'](event);
      checkAccount();
    },
  };

  function refresh(): void {
    cache.reloadAll();
    checkAccount();
    flushAll();
  }

  let leaveFeed: (() => void) | undefined;

  /** No socket in the background, where playback can keep the app running for hours. */
  function reconnect(): void {
    const uid = uidIn(getState());
    leaveFeed?.();
    leaveFeed = undefined;
    if (!HAS_USABLE_SERVER || !network.current().online) return;
    flushAll();
    if (!uid || AppState.currentState === 'background') return;
    // A suspended member is refused, and finds out by that whether it has been lifted.
    leaveFeed = joinFeed(uid, { events, onJoined: refresh, onRejected: checkAccount });
  }

  onChange(store, uidIn, () => {
    dispatch(util.resetApiState());
    reconnect();
  });
  onChange(store, selectIsSuspended, (isSuspended) => isSuspended || reconnect());
  AppState.addEventListener('change', (state) => {
    if (state === 'background' || !leaveFeed) reconnect();
  });
  network.subscribe(reconnect);
  reconnect();

  return { ...createMembership(store), refresh, share };
}
