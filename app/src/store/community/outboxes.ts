// What the server must be told, however long that takes: posts, their withdrawals and sign-outs.
// Each has an outbox of its own, so that a withdrawal can overtake the post that it is for.
import type { Post, PostContent } from '@core/community';
import { createOutbox } from '@/community/outbox';
import { endedTokens } from '@/community/token';
import type { Network } from '@/device/network/Network';
import { logged } from '@/failures/log';
import type { AppStore } from '..';
import {
  postQueued,
  postRefused,
  postTried,
  postUnqueued,
  selectNextEndedSession,
  selectNextToSend,
  selectNextWithdrawn,
  selectOwnPending,
  sessionRevoked,
  withdrawalSent,
} from '../account';
import { addAppListener, onChange } from '../listen';
import { feedCache } from './cache';
import { revokeSession } from './membership';
import { communityApi } from './mutations';

const UNTRACKED = { track: false };

export function startOutboxes(store: AppStore, network: Network) {
  const { dispatch, getState } = store;
  const { endpoints } = communityApi;
  const findPending = (id: string) =>
    selectOwnPending(getState()).find(({ content }) => content.id === id);

  /** Unless it was deleted while its answer was on the way. */
  function show(post: Post): void {
    if (post.state !== 'published' || !findPending(post.id)) return;
    feedCache(store).events['post:new']({ ...post, inFollowing: true });
  }

  const posts = createOutbox({
    network,
    next: () => selectNextToSend(getState()),
    send: (post) => dispatch(endpoints.publish.initiate(post, UNTRACKED)).unwrap().then(show),
    onAnswered: ({ id }, failure) =>
      dispatch(failure ? postRefused({ id, failure }) : postUnqueued(id)),
  });
  const withdrawals = createOutbox({
    network,
    next: () => selectNextWithdrawn(getState()),
    send: (id) => dispatch(endpoints.withdraw.initiate(id, UNTRACKED)).unwrap(),
    onAnswered: (id) => dispatch(withdrawalSent(id)),
  });
  const signOuts = createOutbox({
    network,
    next: () => selectNextEndedSession(getState()),
    send: revokeSession,
    onAnswered(id) {
      dispatch(sessionRevoked(id));
      endedTokens.remove(id).catch(logged('forgetting a token'));
    },
  });
  onChange(store, selectNextWithdrawn, withdrawals.flush);
  onChange(store, selectNextEndedSession, signOuts.flush);

  /** A post that the server shows went through, even if its answer was lost. */
  function noteArrived({ id }: { id: string }): void {
    if (findPending(id)) dispatch(postUnqueued(id));
  }
  dispatch(
    addAppListener({
      matcher: endpoints.posts.matchFulfilled,
      effect: ({ payload }) => payload.pages.flatMap(({ posts }) => posts).forEach(noteArrived),
    }),
  );

  return {
    noteArrived,
    flushAll: () => [posts, withdrawals, signOuts].forEach(({ flush }) => void flush()),

    /** Saves the post, then tries to send it. Answers it if it is still pending afterwards. */
    async share(content: PostContent) {
      dispatch(postQueued(content));
      await posts.flush();
      if (findPending(content.id)?.refusal === null && network.current().online) {
        const { data } = await dispatch(endpoints.findPublished.initiate(content.id, UNTRACKED));
        if (data) {
          show(data);
          noteArrived(data);
        }
      }
      dispatch(postTried(content.id));
      return findPending(content.id);
    },
  };
}
