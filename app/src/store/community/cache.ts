// Applies a change to every loaded list in place, so that one new post does not make every member
// reload their feed.
import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { FeedEvents, Post, PostPage } from '@core/community';
import { changePost, insertPost, removePost } from '@/community/postPages';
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

  const events: FeedEvents = {
    'post:new'({ inFollowing, ...post }) {
      const lists = [feedList('discover'), authorList(post.authorUid)];
      if (inFollowing) lists.push(feedList('following'));
      applyLastingly(() => editLists((pages) => insertPost(pages, post), lists));
      reload({ type: 'Posts', id: post.id }, { type: 'Comments', id: post.id });
    },
    'post:hidden'({ postId: id }) {
      applyLastingly(() => editLists((pages) => removePost(pages, id)));
      reload({ type: 'Posts', id }, 'Queue');
    },
    'comment:new'({ postId: id, commentCount }) {
      showChange(id, { commentCount });
      reload({ type: 'Comments', id });
    },
  };

  return { events, showChange, reloadAll: () => reload(...TAGS) };
}
