// The tables as the latest migration leaves them. Times are ISO 8601 in UTC, which sort as text.
import type { Generated, Kysely } from 'kysely';
import type { Comment, Post, PostContent, Report, Role } from '@core/community';

export interface Tables {
  users: {
    uid: string;
    username: string;
    passwordHash: string;
    displayName: string;
    bio: Generated<string>;
    role: Generated<Role>;
    createdAt: string;
  };
  sessions: { tokenHash: string; uid: string; createdAt: string };
  avatars: { uid: string; key: string; jpeg: Uint8Array };
  follows: { followerUid: string; followeeUid: string; createdAt: string };
  posts: PostContent & {
    /** Order of arrival, which cursors page by. */
    position: Generated<number>;
    authorUid: string;
    state: Post['state'];
    createdAt: string;
  };
  likes: { postId: string; uid: string };
  comments: Omit<Comment, 'author'> & { position: Generated<number> };
  reports: Report;
}

/** The database, or a transaction on it. */
export type Database = Kysely<Tables>;

export const timestamp = (ms = Date.now()) => new Date(ms).toISOString();
