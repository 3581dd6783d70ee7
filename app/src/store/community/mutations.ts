// What a member changes on the server. Each answer updates the screen itself, so nothing here
// depends on the socket being up.
import type { Account, Comment, Post, PostContent, ReportReason } from '@core/community';
import type { ProfileChange } from '@core/communitySchemas';
import { memberSeen } from '../account';
import { feedCache, type CacheAccess } from './cache';
import { asMember, uidIn } from './membership';
import { feedList, postPath, queries, userPath } from './queries';

const UPLOAD_TIMEOUT_MS = 120_000;

type Lifecycle<Data> = CacheAccess & { queryFulfilled: Promise<{ data: Data }> };

const onAnswer =
  <Data, Arg>(use: (data: Data, access: CacheAccess, arg: Arg) => unknown) =>
  (arg: Arg, access: Lifecycle<Data>) =>
    void access.queryFulfilled.then(
      ({ data }) => use(data, access, arg),
      () => {
        // The caller shows the failure.
      },
    );

function showAccount(account: Account, { dispatch, getState }: CacheAccess): void {
  if (account.uid === uidIn(getState())) dispatch(memberSeen(account));
}

const onAccountChanged = onAnswer((account: Account, access) => {
  showAccount(account, access);
  feedCache(access).reloadAll();
});

export const communityApi = queries.injectEndpoints({
  endpoints: (build) => ({
    /** Learns of a change of role or name, or that the member was signed out. */
    checkAccount: build.mutation<Account, void>({
      query: () => asMember({ url: '/me' }),
      onQueryStarted: onAnswer(showAccount),
    }),
    publish: build.mutation<Post, PostContent>({
      query: (data) => asMember({ method: 'POST', url: '/posts', data }),
      onQueryStarted: onAnswer((post, access) => {
        if (post.state === 'published')
          feedCache(access).events['post:new']({ ...post, inFollowing: true });
      }),
    }),
    deletePost: build.mutation<null, string>({
      query: (id) => asMember({ method: 'DELETE', url: postPath(id) }),
      onQueryStarted: onAnswer((_, access, postId) =>
        feedCache(access).events['post:hidden']({ postId }),
      ),
    }),
    toggleLike: build.mutation<Post, Post>({
      query: ({ id, likedByMe }) =>
        asMember({
          method: likedByMe ? 'DELETE' : 'POST',
          url: `${postPath(id)}/like`,
        }),
      async onQueryStarted(before, access) {
        const showLikes = ({ likedByMe, likeCount }: Post) =>
          feedCache(access).showChange(before.id, { likedByMe, likeCount });
        const likedByMe = !before.likedByMe;
        showLikes({ ...before, likedByMe, likeCount: before.likeCount + (likedByMe ? 1 : -1) });
        showLikes(
          await access.queryFulfilled.then(
            ({ data }) => data,
            () => before,
          ),
        );
      },
    }),
    comment: build.mutation<Comment & { commentCount: number }, Pick<Comment, 'postId' | 'body'>>({
      query: ({ postId, ...data }) =>
        asMember({
          method: 'POST',
          url: `${postPath(postId)}/comments`,
          data,
        }),
      onQueryStarted: onAnswer((comment, access) =>
        feedCache(access).events['comment:new'](comment),
      ),
    }),
    deleteComment: build.mutation<null, { post: Post; id: string }>({
      query: ({ post, id }) =>
        asMember({ method: 'DELETE', url: `${postPath(post.id)}/comments/${id}` }),
      onQueryStarted: onAnswer((_, access, { post }) =>
        feedCache(access).showChange(post.id, { commentCount: post.commentCount - 1 }),
      ),
      invalidatesTags: ['Comments'],
    }),
    report: build.mutation<unknown, { postId: string; reason: ReportReason }>({
      query: ({ postId, ...data }) =>
        asMember({ method: 'POST', url: `${postPath(postId)}/report`, data }),
    }),
    follow: build.mutation<unknown, { uid: string; follows: boolean }>({
      query: ({ uid, follows }) =>
        asMember({
          method: follows ? 'POST' : 'DELETE',
          url: `${userPath(uid)}/follow`,
        }),
      invalidatesTags: ['Profile', { type: 'Posts', id: feedList('following') }],
    }),
    changeProfile: build.mutation<Account, ProfileChange>({
      query: (data) => asMember({ method: 'PATCH', url: '/me', data }),
      onQueryStarted: onAccountChanged,
    }),
    uploadAvatar: build.mutation<Account, FormData>({
      query: (data) =>
        asMember({ method: 'POST', url: '/me/avatar', data, timeout: UPLOAD_TIMEOUT_MS }),
      onQueryStarted: onAccountChanged,
    }),
    moderate: build.mutation<Post, { id: string; action: 'hide' | 'restore' }>({
      query: ({ id, action }) =>
        asMember({ method: 'POST', url: `/moderation${postPath(id)}/${action}` }),
      invalidatesTags: ['Queue', 'Posts'],
    }),
  }),
});
