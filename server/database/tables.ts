// The tables as the latest migration leaves them. Times are ISO 8601 in UTC, which sort as text.
import { PostgresIntrospector, type Generated, type Kysely } from 'kysely';
import type {
  Comment,
  CommentReport,
  Policies,
  Post,
  PostContent,
  Report,
  Role,
} from '@core/community';

/** SQLite has no booleans. */
type Flag = 0 | 1;

interface Paged {
  /** Order of arrival, which cursors page by. */
  position: Generated<number>;
}

export interface Tables {
  users: {
    uid: string;
    username: string;
    passwordHash: string;
    displayName: string;
    searchName: string;
    bio: Generated<string>;
    role: Generated<Role>;
    createdAt: string;
  };
  sessions: { tokenHash: string; uid: string; createdAt: string; lastUsedAt: string };
  avatars: { uid: string; key: string; jpeg: Uint8Array };
  suspensions: Paged & { uid: string; createdAt: string };
  follows: Paged & { followerUid: string; followeeUid: string; createdAt: string };
  /** A block is two rows, one for each member, so that one look-up tells whether they are apart. */
  blocks: Paged & { uid: string; otherUid: string; isBlocker: Flag };
  posts: Paged &
    PostContent & {
      authorUid: string;
      state: Post['state'];
      /** Whether its author has seen that it is hidden. */
      hidingSeen: Generated<Flag>;
      createdAt: string;
    };
  likes: { postId: string; uid: string };
  comments: Paged & Omit<Comment, 'author'>;
  /** So that a late retry cannot bring one back. */
  deletedComments: { id: string; authorUid: string };
  reports: Report;
  commentReports: CommentReport;
  policies: { name: keyof Policies; text: string };
}

/** The database, or a transaction on it. */
export type Database = Kysely<Tables>;

export const isPostgres = (db: Pick<Database, 'introspection'>) =>
  db.introspection instanceof PostgresIntrospector;

export const DAY_MS = 24 * 60 * 60 * 1000;

export const timestamp = (ms = Date.now()) => new Date(ms).toISOString();
