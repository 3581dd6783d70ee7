// What a member changes on the server. Each answer updates the screen itself, so nothing here
// depends on the socket being up.
import type {
  Account,
  Comment,
  CountedComment,
  Post,
  PostContent,
  ReportReason,
  UndoneReports,
} from '@core/community';
import type { NewComment, PasswordChange, ProfileChange } from '@core/communitySchemas';
import { memberSeen } from '../account';
import { feedCache, type CacheAccess } from './cache';
import { asMember, uidIn } from './membership';
import { feedList, postPath, queries, TAGS, userPath } from './queries';

const UPLOAD_TIMEOUT_MS = 120_000;
const FIND_TIMEOUT_MS = 3000;

const commentPath = ({ postId, id }: Comment) => `${postPath(postId)}/comments/${id}`;
const doOrUndo = (does: boolean, url: string) =>
  asMember({ method: does ? 'POST' : 'DELETE', url });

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

const onPostGone = onAnswer((_: null, access, postId: string) =>
  feedCache(access).events['post:hidden']({ postId }),
);

export const communityApi = queries.injectEndpoints({
  endpoints: (build) => ({
    /** Learns of a change of role or name, or that the member was signed out. */
    checkAccount: build.mutation<Account, void>({
      query: () => asMember({ url: '/me' }),
      onQueryStarted: onAnswer(showAccount),
    }),
    publish: build.mutation<Post, PostContent>({
      query: (data) => asMember({ method: 'POST', url: '/posts', data }),
    }),
    /** Asks after a post whose answer was lost. */
    findPublished: build.mutation<Post, string>({
      query: (id) => asMember({ url: postPath(id), timeout: FIND_TIMEOUT_MS }),
    }),
    deletePost: build.mutation<null, string>({
      query: (id) => asMember({ method: 'DELETE', url: postPath(id) }),
      onQueryStarted: onPostGone,
      invalidatesTags: ['Hidden'],
    }),
    withdraw: build.mutation<null, string>({
      query: (id) => asMember({ method: 'POST', url: `${postPath(id)}/withdraw` }),
      onQueryStarted: onPostGone,
    }),
    toggleLike: build.mutation<Post, Post>({
      query: ({ id, likedByMe }) => doOrUndo(!likedByMe, `${postPath(id)}/like`),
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
    comment: build.mutation<CountedComment, NewComment & { postId: string }>({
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
    deleteComment: build.mutation<null, Comment>({
      query: (comment) => asMember({ method: 'DELETE', url: commentPath(comment) }),
      invalidatesTags: (_answer, _error, { postId: id }) => [
        { type: 'Comments', id },
        'Posts',
        'Queue',
      ],
    }),
    report: build.mutation<unknown, { subject: Post | Comment; reason: ReportReason }>({
      query: ({ subject, ...data }) => {
        const path = 'postId' in subject ? commentPath(subject) : postPath(subject.id);
        return asMember({ method: 'POST', url: `${path}/report`, data });
      },
    }),
    follow: build.mutation<unknown, { uid: string; follows: boolean }>({
      query: ({ uid, follows }) => doOrUndo(follows, `${userPath(uid)}/follow`),
      invalidatesTags: ['Members', { type: 'Posts', id: feedList('following') }],
    }),
    block: build.mutation<null, { uid: string; blocks: boolean }>({
      query: ({ uid, blocks }) => doOrUndo(blocks, `${userPath(uid)}/block`),
      invalidatesTags: TAGS,
    }),
    markHiddenSeen: build.mutation<Account, void>({
      query: () => asMember({ method: 'POST', url: '/me/hidden-posts/seen' }),
      onQueryStarted: onAnswer(showAccount),
    }),
    changePassword: build.mutation<null, PasswordChange>({
      query: (data) => asMember({ method: 'POST', url: '/me/password', data }),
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
    keepComment: build.mutation<null, string>({
      query: (id) => asMember({ method: 'POST', url: `/moderation/comments/${id}/keep` }),
      invalidatesTags: ['Queue'],
    }),
    undoReports: build.mutation<UndoneReports, string>({
      query: (uid) => asMember({ method: 'POST', url: `/moderation${userPath(uid)}/undo-reports` }),
      invalidatesTags: ['Queue', 'Posts'],
    }),
    suspend: build.mutation<null, { uid: string; suspends: boolean }>({
      query: ({ uid, suspends }) => doOrUndo(suspends, `/moderation${userPath(uid)}/suspend`),
      invalidatesTags: TAGS,
    }),
  }),
});
