// Applies a change to every loaded list in place, so that one new post does not make every member
// reload their feed.
import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { CommunityEvents, Post, PostPage } from '@core/community';
import { changePost, insertPost, removePosts } from '@/community/postPages';
import type { RootState } from '..';
import { uidIn } from './membership';
import { authorList, feedList, queries, TAGS } from './queries';

const { util } = queries;

type State = Parameters<typeof util.selectCachedArgsForQuery>[0];

/** The store, or what an endpoint's `onQueryStarted` is given. */
export interface CacheAccess {
  dispatch: ThunkDispatch<State, unknown, UnknownAction>;
  getState(): State;
}

export function feedCache({ dispatch, getState }: CacheAccess) {
  /** Answers on their way may predate the change, so it is applied again once they are in. */
  function applyLastingly(edit: () => void): void {
    edit();
    const running = dispatch(util.getRunningQueriesThunk());
    if (running.length > 0) void Promise.all(running).then(edit);
  }

  function editLists(edit: (pages: PostPage[]) => void, lists?: string[]): void {
    for (const list of lists ?? util.selectCachedArgsForQuery(getState(), 'posts')) {
      dispatch(util.updateQueryData('posts', list, ({ pages }) => edit(pages)));
    }
  }

  const reload = (...tags: Parameters<typeof util.invalidateTags>[0]) =>
    void dispatch(util.invalidateTags(tags));

  function showChange(id: string, change: Partial<Post>): void {
    applyLastingly(() => {
      editLists((pages) => changePost(pages, id, change));
      dispatch(util.updateQueryData('post', id, (post) => ({ ...post, ...change })));
    });
  }

  const remove = (isGone: (post: Post) => boolean) =>
    applyLastingly(() => editLists((pages) => removePosts(pages, isGone)));

  function showComments({ postId: id, commentCount }: { postId: string; commentCount: number }) {
    showChange(id, { commentCount });
    reload({ type: 'Comments', id });
  }

  const reloadAll = () => reload(...TAGS);
  const isWithdrawn = (post: Post) =>
    (getState() as RootState).account.withdrawn.some(({ id }) => id === post.id);

  const events: CommunityEvents = {
    'post:new'({ inFollowing, ...post }) {
      if (isWithdrawn(post)) return;
      const lists = [feedList('discover'), authorList(post.authorUid)];
      if (inFollowing) lists.push(feedList('following'));
      applyLastingly(() => editLists((pages) => insertPost(pages, post), lists));
      reload({ type: 'Posts', id: post.id }, { type: 'Comments', id: post.id });
    },
    'post:hidden'({ postId: id }) {
      remove((post) => post.id === id);
      reload({ type: 'Posts', id }, 'Queue');
    },
    'post:moderated': () => reload('Hidden'),
    'post:likes'({ posts }) {
      for (const { postId, likeCount } of posts) showChange(postId, { likeCount });
    },
    'comment:new': showComments,
    'comment:deleted': showComments,
    'follow:changed'({ followerUid }) {
      reload('Members');
      if (followerUid === uidIn(getState())) reload({ type: 'Posts', id: feedList('following') });
    },
    'member:hidden'({ uid }) {
      remove(({ authorUid }) => authorUid === uid);
      reload('Members', 'Comments', 'Queue');
    },
    'member:shown': reloadAll,
  };

  return { events, showChange, reloadAll };
}
