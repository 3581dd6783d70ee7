// Loading this module starts the community: it joins the store, listens to the feed for as long as
// someone is signed in, and sends their pending posts.
import { AppState } from 'react-native';
import type { PostContent } from '@core/community';
import { joinFeed } from '@/community/liveFeed';
import { createOutbox } from '@/community/outbox';
import { network } from '@/device/network';
import { SERVER_URL_FAULT } from '@/device/serverUrl';
import { lateMiddleware, rootReducer, store } from '..';
import { postQueued, postRefused, postUnqueued, selectNextToSend } from '../account';
import { feedEvents, reloadAll } from './cache';
import { communityApi, refreshAccount } from './mutations';
import { currentUid } from './session';

export { communityApi };
export { authorList, feedList } from './queries';
export { deleteAccount, signIn, signOut } from './session';

rootReducer.inject(communityApi);
lateMiddleware.addMiddleware(communityApi.middleware);
// An injected reducer has no state until its first action.
store.dispatch(communityApi.util.resetApiState());

const outbox = createOutbox({
  network,
  next: () => selectNextToSend(store.getState()),
  send: (post) =>
    store.dispatch(communityApi.endpoints.publish.initiate(post, { track: false })).unwrap(),
  onSent: (id) => store.dispatch(postUnqueued(id)),
  onRefused: (id, message) => store.dispatch(postRefused({ id, message })),
});

/** Saves the post, then tries to send it. Answers it if it is still pending afterwards. */
export async function share(content: PostContent) {
  store.dispatch(postQueued(content));
  await outbox.flush();
  return store.getState().account.pending.find((post) => post.content.id === content.id);
}

export function refresh(): void {
  reloadAll();
  void refreshAccount();
  void outbox.flush();
}

let uid = currentUid();
let leaveFeed: (() => void) | undefined;

/** No socket in the background, where playback can keep the app running for hours. */
function reconnect(): void {
  leaveFeed?.();
  leaveFeed = undefined;
  if (!uid || SERVER_URL_FAULT || !network.current().online) return;
  void outbox.flush();
  if (AppState.currentState === 'background') return;
  leaveFeed = joinFeed(uid, { events: feedEvents, onJoined: refresh, onRejected: refreshAccount });
}

store.subscribe(() => {
  if (uid === currentUid()) return;
  uid = currentUid();
  store.dispatch(communityApi.util.resetApiState());
  reconnect();
});
AppState.addEventListener('change', (state) => {
  if (state === 'background' || !leaveFeed) reconnect();
});
network.subscribe(reconnect);
reconnect();
