// What the community's screens read from the server.
import type {
  CommentPage,
  FeedTab,
  ModerationPage,
  Page,
  Post,
  PostPage,
  UserProfile,
} from '@core/community';
import { serverApi } from '../api';
import { asMember } from './membership';

export const TAGS = ['Posts', 'Comments', 'Profile', 'Queue'] as const;

// Ids arrive in links too, so they are kept to one segment of the path.
export const postPath = (id: string) => `/posts/${encodeURIComponent(id)}`;
export const userPath = (uid: string) => `/users/${encodeURIComponent(uid)}`;

/** A list of posts is named by its path. */
export const feedList = (tab: FeedTab) => `/feed?tab=${tab}`;
export const authorList = (uid: string) => `${userPath(uid)}/posts`;

const infiniteQueryOptions = {
  initialPageParam: '',
  getNextPageParam: ({ nextCursor }: Page) => nextCursor,
};

export const queries = serverApi.injectEndpoints({
  endpoints: (build) => ({
    posts: build.infiniteQuery<PostPage, string, string>({
      infiniteQueryOptions,
      query: ({ queryArg: url, pageParam: cursor }) => asMember({ url, params: { cursor } }),
      providesTags: (_pages, _error, id) => [{ type: 'Posts', id }],
    }),
    post: build.query<Post, string>({
      query: (id) => asMember({ url: postPath(id) }),
      providesTags: (_post, _error, id) => [{ type: 'Posts', id }],
    }),
    comments: build.infiniteQuery<CommentPage, string, string>({
      infiniteQueryOptions,
      query: ({ queryArg: id, pageParam: cursor }) =>
        asMember({
          url: `${postPath(id)}/comments`,
          params: { cursor },
        }),
      providesTags: (_pages, _error, id) => [{ type: 'Comments', id }],
    }),
    profile: build.query<UserProfile, string>({
      query: (uid) => asMember({ url: userPath(uid) }),
      providesTags: ['Profile'],
    }),
    queue: build.infiniteQuery<ModerationPage, void, string>({
      infiniteQueryOptions,
      query: ({ pageParam: cursor }) =>
        asMember({ url: '/moderation/reports', params: { cursor } }),
      providesTags: ['Queue'],
    }),
  }),
});
