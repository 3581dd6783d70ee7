// What the community's API answers, and its limits. The rules for input are in communitySchemas.ts,
// so that code which needs only these facts does not load the validator.
import type { AyahRange } from './reference';

/** Lengths count code points. */
export const LIMITS = {
  username: { min: 3, max: 64 },
  password: { min: 8, max: 128 },
  displayName: { min: 2, max: 40 },
  bio: { min: 0, max: 160 },
  caption: { min: 0, max: 500 },
  comment: { min: 1, max: 300 },
  ayahsPerPost: 20,
  postsPerDay: 30,
  reportsToHide: 5,
  pageSize: 20,
  avatarBytes: 10 * 2 ** 20,
  avatarMegapixels: 64,
} as const;

export const PICTURE_TOO_LARGE = `Choose a picture of at most ${LIMITS.avatarBytes / 2 ** 20} MB`;

export const ROLES = ['member', 'moderator'] as const;
export const FEED_TABS = ['following', 'discover'] as const;
export const REPORT_REASONS = ['spam', 'offensive', 'misquote', 'other'] as const;

export type Role = (typeof ROLES)[number];
export type FeedTab = (typeof FEED_TABS)[number];
export type ReportReason = (typeof REPORT_REASONS)[number];

export interface Author {
  uid: string;
  displayName: string;
  avatarKey: string | null;
}

export interface UserProfile extends Author {
  bio: string;
  role: Role;
  followers: number;
  following: number;
  followedByMe: boolean;
  createdAt: string;
}

/** A member's own profile. Nobody else sees the username. */
export interface Account extends UserProfile {
  username: string;
}

export interface SignedIn {
  token: string;
  user: Account;
}

/** The four passage fields are either all set or all null. */
export interface PostContent {
  id: string;
  surah: number | null;
  ayahFrom: number | null;
  ayahTo: number | null;
  reciterId: string | null;
  caption: string;
}

export interface Post extends PostContent {
  authorUid: string;
  author: Author;
  likeCount: number;
  likedByMe: boolean;
  commentCount: number;
  state: 'published' | 'hidden' | 'deleted';
  createdAt: string;
}

export interface Comment {
  id: string;
  postId: string;
  authorUid: string;
  author: Author;
  body: string;
  createdAt: string;
}

export interface Report {
  id: string;
  postId: string;
  reporterUid: string;
  reason: ReportReason;
  state: 'open' | 'resolved';
  createdAt: string;
}

export interface ReportedPost {
  post: Post;
  reports: Report[];
}

export interface Page {
  /** Null on the last page. */
  nextCursor: string | null;
}

export type PostPage = Page & { posts: Post[] };
export type CommentPage = Page & { comments: Comment[] };
export type ModerationPage = Page & { items: ReportedPost[] };

/** What the server sends to the `feed` room. */
export interface FeedEvents {
  /** Published or restored. `inFollowing`: it belongs in the recipient's Following tab. */
  'post:new': (post: Post & { inFollowing: boolean }) => void;
  /** Hidden or deleted. */
  'post:hidden': (event: { postId: string }) => void;
  'comment:new': (event: Comment & { commentCount: number }) => void;
}

/** The code of the error that says a session has ended, over HTTP and on the socket alike. */
export const SIGNED_OUT = 'signed_out';

export interface Passage {
  range: AyahRange;
  reciterId: string;
}

export function passageOf({ surah, ayahFrom, ayahTo, reciterId }: PostContent): Passage | null {
  if (surah === null || ayahFrom === null || ayahTo === null || reciterId === null) return null;
  return { range: { from: { surah, ayah: ayahFrom }, to: { surah, ayah: ayahTo } }, reciterId };
}

export const avatarPath = (avatarKey: string) => `/avatars/${avatarKey}`;
