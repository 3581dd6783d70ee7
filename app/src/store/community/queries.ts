// What the community's screens read from the server.
import type {
  CommentModerationPage,
  CommentPage,
  FeedTab,
  HiddenPostPage,
  MemberPage,
  Policies,
  ModerationPage,
  Page,
  Post,
  PostPage,
  UserProfile,
} from '@core/community';
import { callServer } from '@/community/http';
import { serverApi } from '../api';
import { asMember } from './membership';

export const TAGS = ['Posts', 'Comments', 'Members', 'Queue', 'Hidden'] as const;

// Ids arrive in links too, so they are kept to one segment of the path.
export const postPath = (id: string) => `/posts/${encodeURIComponent(id)}`;
export const userPath = (uid: string) => `/users/${encodeURIComponent(uid)}`;

/** A list of posts is named by its path. */
export const feedList = (tab: FeedTab) => `/feed?tab=${tab}`;
export const authorList = (uid: string) => `${userPath(uid)}/posts`;

/** So is a list of members. */
export const foundList = (name: string) => `/users?q=${encodeURIComponent(name)}`;
export const followList = (uid: string, list: 'followers' | 'following') =>
  `${userPath(uid)}/${list}`;
export const BLOCKED_LIST = '/me/blocks';
export const SUSPENDED_LIST = '/moderation/suspensions';

const pageOf = (url: string, cursor: string) => asMember({ url, params: { cursor } });

const infiniteQueryOptions = {
  initialPageParam: '',
  getNextPageParam: ({ nextCursor }: Page) => nextCursor,
};

export const queries = serverApi.injectEndpoints({
  endpoints: (build) => ({
    posts: build.infiniteQuery<PostPage, string, string>({
      infiniteQueryOptions,
      query: ({ queryArg: url, pageParam }) => pageOf(url, pageParam),
      providesTags: (_pages, _error, id) => [{ type: 'Posts', id }],
    }),
    post: build.query<Post, string>({
      query: (id) => asMember({ url: postPath(id) }),
      providesTags: (_post, _error, id) => [{ type: 'Posts', id }, 'Members'],
    }),
    comments: build.infiniteQuery<CommentPage, string, string>({
      infiniteQueryOptions,
      query: ({ queryArg: id, pageParam }) => pageOf(`${postPath(id)}/comments`, pageParam),
      providesTags: (_pages, _error, id) => [{ type: 'Comments', id }],
    }),
    profile: build.query<UserProfile, string>({
      query: (uid) => asMember({ url: userPath(uid) }),
      providesTags: ['Members'],
    }),
    members: build.infiniteQuery<MemberPage, string, string>({
      infiniteQueryOptions,
      query: ({ queryArg: url, pageParam }) => pageOf(url, pageParam),
      providesTags: ['Members'],
    }),
    hiddenPosts: build.infiniteQuery<HiddenPostPage, void, string>({
      infiniteQueryOptions,
      query: ({ pageParam }) => pageOf('/me/hidden-posts', pageParam),
      providesTags: ['Hidden'],
    }),
    postQueue: build.infiniteQuery<ModerationPage, void, string>({
      infiniteQueryOptions,
      query: ({ pageParam }) => pageOf('/moderation/reports', pageParam),
      providesTags: ['Queue'],
    }),
    commentQueue: build.infiniteQuery<CommentModerationPage, void, string>({
      infiniteQueryOptions,
      query: ({ pageParam }) => pageOf('/moderation/comments', pageParam),
      providesTags: ['Queue'],
    }),
    policies: build.query<Policies, void>({
      query: () => () => callServer({ url: '/policies' }),
    }),
  }),
});
