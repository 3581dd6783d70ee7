// What a member changes on the server. Each answer updates the screen itself, so nothing here
// depends on the socket being up.
import type { Account, Comment, Post, PostContent, ReportReason } from '@core/community';
import type { ProfileChange } from '@core/communitySchemas';
import { store } from '..';
import { memberSeen } from '../account';
import { feedEvents, reloadAll, showChange } from './cache';
import { feedList, postPath, queries, userPath } from './queries';
import { callAsMember, currentUid } from './session';

const UPLOAD_TIMEOUT_MS = 120_000;

/** The caller reports a failure; this only acts on success. */
const onAnswer =
  <Data, Arg>(use: (data: Data, arg: Arg) => unknown) =>
  (arg: Arg, { queryFulfilled }: { queryFulfilled: Promise<{ data: Data }> }) =>
    void queryFulfilled.then(
      ({ data }) => use(data, arg),
      () => {},
    );

function showAccount(account: Account): void {
  if (account.uid === currentUid()) store.dispatch(memberSeen(account));
}

const onAccountChanged = onAnswer((account: Account) => {
  showAccount(account);
  reloadAll();
});

/** Learns of a change of role or name, or that the session has ended. */
export async function refreshAccount(): Promise<void> {
  const { data } = await callAsMember({ url: '/me' });
  if (data) showAccount(data as Account);
}

export const communityApi = queries.injectEndpoints({
  endpoints: (build) => ({
    publish: build.mutation<Post, PostContent>({
      query: (data) => ({ method: 'POST', url: '/posts', data }),
      onQueryStarted: onAnswer((post) => {
        if (post.state === 'published') feedEvents['post:new']({ ...post, inFollowing: true });
      }),
    }),
    deletePost: build.mutation<null, string>({
      query: (id) => ({ method: 'DELETE', url: postPath(id) }),
      onQueryStarted: onAnswer((_, postId) => feedEvents['post:hidden']({ postId })),
    }),
    toggleLike: build.mutation<Post, Post>({
      query: ({ id, likedByMe }) => ({
        method: likedByMe ? 'DELETE' : 'POST',
        url: `${postPath(id)}/like`,
      }),
      async onQueryStarted(before, { queryFulfilled }) {
        const showLikes = ({ likedByMe, likeCount }: Post) =>
          showChange(before.id, { likedByMe, likeCount });
        const likedByMe = !before.likedByMe;
        showLikes({ ...before, likedByMe, likeCount: before.likeCount + (likedByMe ? 1 : -1) });
        showLikes(
          await queryFulfilled.then(
            ({ data }) => data,
            () => before,
          ),
        );
      },
    }),
    comment: build.mutation<Comment & { commentCount: number }, Pick<Comment, 'postId' | 'body'>>({
      query: ({ postId, ...data }) => ({
        method: 'POST',
        url: `${postPath(postId)}/comments`,
        data,
      }),
      onQueryStarted: onAnswer(feedEvents['comment:new']),
    }),
    deleteComment: build.mutation<null, { post: Post; id: string }>({
      query: ({ post, id }) => ({ method: 'DELETE', url: `${postPath(post.id)}/comments/${id}` }),
      onQueryStarted: onAnswer((_, { post }) =>
        showChange(post.id, { commentCount: post.commentCount - 1 }),
      ),
      invalidatesTags: ['Comments'],
    }),
    report: build.mutation<unknown, { postId: string; reason: ReportReason }>({
      query: ({ postId, ...data }) => ({ method: 'POST', url: `${postPath(postId)}/report`, data }),
    }),
    follow: build.mutation<unknown, { uid: string; follows: boolean }>({
      query: ({ uid, follows }) => ({
        method: follows ? 'POST' : 'DELETE',
        url: `${userPath(uid)}/follow`,
      }),
      invalidatesTags: ['Profile', { type: 'Posts', id: feedList('following') }],
    }),
    changeProfile: build.mutation<Account, ProfileChange>({
      query: (data) => ({ method: 'PATCH', url: '/me', data }),
      onQueryStarted: onAccountChanged,
    }),
    uploadAvatar: build.mutation<Account, FormData>({
      query: (data) => ({ method: 'POST', url: '/me/avatar', data, timeout: UPLOAD_TIMEOUT_MS }),
      onQueryStarted: onAccountChanged,
    }),
    moderate: build.mutation<Post, { id: string; action: 'hide' | 'restore' }>({
      query: ({ id, action }) => ({ method: 'POST', url: `/moderation${postPath(id)}/${action}` }),
      invalidatesTags: ['Queue', 'Posts'],
    }),
  }),
});
