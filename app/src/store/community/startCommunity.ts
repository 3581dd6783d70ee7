// Listens to the feed for as long as someone is signed in, and sends their pending posts.
import { AppState } from 'react-native';
import type { PostContent } from '@core/community';
import { joinFeed } from '@/community/liveFeed';
import { createOutbox } from '@/community/outbox';
import type { Network } from '@/device/network/Network';
import { HAS_USABLE_SERVER } from '@/device/serverUrl';
import type { AppStore } from '..';
import { postQueued, postRefused, postUnqueued, selectNextToSend } from '../account';
import { onChange } from '../listen';
import { feedCache } from './cache';
import { createMembership, uidIn } from './membership';
import { communityApi } from './mutations';

export type Community = ReturnType<typeof startCommunity>;

export function startCommunity(store: AppStore, network: Network) {
  const { dispatch, getState } = store;
  const { endpoints, util } = communityApi;
  const { events, reloadAll } = feedCache(store);
  const outbox = createOutbox({
    network,
    next: () => selectNextToSend(getState()),
    send: (post) => dispatch(endpoints.publish.initiate(post, { track: false })).unwrap(),
    onSent: (id) => dispatch(postUnqueued(id)),
    onRefused: (id, failure) => dispatch(postRefused({ id, failure })),
  });

  const checkAccount = () =>
    void dispatch(endpoints.checkAccount.initiate(undefined, { track: false }));

  function refresh(): void {
    reloadAll();
    checkAccount();
    void outbox.flush();
  }

  let leaveFeed: (() => void) | undefined;

  /** No socket in the background, where playback can keep the app running for hours. */
  function reconnect(): void {
    const uid = uidIn(getState());
    leaveFeed?.();
    leaveFeed = undefined;
    if (!uid || !HAS_USABLE_SERVER || !network.current().online) return;
    void outbox.flush();
    if (AppState.currentState === 'background') return;
    leaveFeed = joinFeed(uid, { events, onJoined: refresh, onRejected: checkAccount });
  }

  onChange(store, uidIn, () => {
    dispatch(util.resetApiState());
    reconnect();
  });
  AppState.addEventListener('change', (state) => {
    if (state === 'background' || !leaveFeed) reconnect();
  });
  network.subscribe(reconnect);
  reconnect();

  return {
    ...createMembership(store),
    refresh,
    /** Saves the post, then tries to send it. Answers it if it is still pending afterwards. */
    async share(content: PostContent) {
      dispatch(postQueued(content));
      await outbox.flush();
      return getState().account.pending.find((post) => post.content.id === content.id);
    },
  };
}
