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
  memberSearch: { min: 1, max: 40 },
  /** Of a caption, a comment or a bio. */
  lines: 20,
  ayahsPerPost: 20,
  postsPerDay: 30,
  reportsToHide: 5,
  reportsPerDay: 10,
  reportsOnFirstDay: 3,
  sessionIdleDays: 30,
  pageSize: 20,
  avatarBytes: 10 * 2 ** 20,
  avatarMegapixels: 64,
} as const;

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

/** A row of a list of members. */
export interface ListedMember extends Author {
  bio: string;
  followedByMe: boolean;
}

export interface UserProfile extends ListedMember {
  role: Role;
  followers: number;
  following: number;
  createdAt: string;
}

/** A member's own profile. Nobody else sees the username. */
export interface Account extends UserProfile {
  username: string;
  /** A suspended member can only read this, sign out and delete the account. */
  suspended: boolean;
  /** How many of their hidden posts they have yet to be told of. */
  unseenHiddenPosts: number;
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

/** With the count of its post's comments. */
export type CountedComment = Comment & { commentCount: number };

interface AnyReport {
  id: string;
  /** Null once the reporter's account is deleted. */
  reporterUid: string | null;
  reason: ReportReason;
  state: 'open' | 'resolved';
  createdAt: string;
}

export type Report = AnyReport & { postId: string };
export type CommentReport = AnyReport & { commentId: string };

interface Reported<Filed> {
  reports: (Filed & { reporter: Author | null })[];
  authorSuspended: boolean;
}

export type ReportedPost = Reported<Report> & { post: Post };
export type ReportedComment = Reported<CommentReport> & { comment: Comment };

export interface UndoneReports {
  /** Of posts and comments together. */
  undone: number;
  restoredPostIds: string[];
}

/** What an author is told of a post of theirs that is hidden. */
interface HiddenPost {
  post: Post;
  /** False while it is hidden by members' reports alone, and true once a moderator has hidden it. */
  reviewed: boolean;
  reasons: ReportReason[];
  seen: boolean;
}

export const POLICY_NAMES = ['rules', 'privacy', 'contact'] as const;

/** The operator's own plain text. Where it is null, the app shows its own, in its language. */
export type Policies = Record<(typeof POLICY_NAMES)[number], string | null>;

export interface Page {
  /** Null on the last page. */
  nextCursor: string | null;
}

export type PostPage = Page & { posts: Post[] };
export type CommentPage = Page & { comments: Comment[] };
export type MemberPage = Page & { users: ListedMember[] };
export type HiddenPostPage = Page & { items: HiddenPost[] };
export type ModerationPage = Page & { items: ReportedPost[] };
export type CommentModerationPage = Page & { items: ReportedComment[] };

/** What the server sends to the `feed` room. */
export interface CommunityEvents {
  /** Published or restored. `inFollowing`: it belongs in the recipient's Following tab. */
  'post:new': (post: Post & { inFollowing: boolean }) => void;
  /** Hidden or deleted. */
  'post:hidden': (event: { postId: string }) => void;
  'comment:new': (event: CountedComment) => void;
  /** Gathered, and sent twice a second at most. */
  'post:likes': (event: { posts: { postId: string; likeCount: number }[] }) => void;
  /** To its author alone. */
  'post:moderated': (event: { postId: string; state: 'hidden' | 'published' }) => void;
  'comment:deleted': (event: { postId: string; commentId: string; commentCount: number }) => void;
  /** To those two members. */
  'follow:changed': (event: { followerUid: string; followeeUid: string; follows: boolean }) => void;
  /** A block, a suspension or a deleted account: drop all that is loaded of this member. */
  'member:hidden': (event: { uid: string }) => void;
  'member:shown': (event: { uid: string }) => void;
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
