// Reading posts. Counts are read from the rows they count, so they cannot drift.
import type { InferResult } from 'kysely';
import type { FeedTab, Post, PostPage } from '@core/community';
import { isActive, isShownTo } from '../accounts/visibility';
import { ApiError } from '../ApiError';
import { readPage, ROWS_TO_READ } from '../database/paging';
import { isPostgres, type Database } from '../database/tables';

export const noSuchPost = () => new ApiError('no_such_post');

/** In the place of a viewer: one who has liked nothing and blocked nobody. */
export const ANYONE = '';

export const selectPosts = (db: Database, viewerUid: string) =>
  db
    .selectFrom('posts')
    .innerJoin('users', 'users.uid', 'posts.authorUid')
    .leftJoin('avatars', 'avatars.uid', 'posts.authorUid')
    .selectAll('posts')
    .select(['displayName', 'key as avatarKey'])
    .select(({ selectFrom, fn }) => {
      const count = fn.countAll<number>().as('count');
      const likes = selectFrom('likes').select(count).whereRef('postId', '=', 'posts.id');
      const comments = selectFrom('comments').select(count).whereRef('postId', '=', 'posts.id');
      return [
        likes.$asScalar().as('likeCount'),
        likes.where('likes.uid', '=', viewerUid).$asScalar().as('likedByMe'),
        comments.where(isShownTo(viewerUid, 'comments.authorUid')).$asScalar().as('commentCount'),
      ];
    });

type PostRow = InferResult<ReturnType<typeof selectPosts>>[number];

export function toPost(row: PostRow): Post {
  const { position, hidingSeen, displayName, avatarKey, likedByMe, ...post } = row;
  return {
    ...post,
    likedByMe: likedByMe > 0,
    author: { uid: post.authorUid, displayName, avatarKey },
  };
}

/** In any state and by anyone: the caller decides who may see it. */
export const readPost = async (db: Database, id: string, viewerUid: string) =>
  toPost(
    await selectPosts(db, viewerUid).where('posts.id', '=', id).executeTakeFirstOrThrow(noSuchPost),
  );

export const readShownPost = async (db: Database, id: string, viewerUid: string) =>
  toPost(
    await selectPosts(db, viewerUid)
      .where('posts.id', '=', id)
      .where('state', '=', 'published')
      .where(isShownTo(viewerUid, 'posts.authorUid'))
      .executeTakeFirstOrThrow(noSuchPost),
  );

type Source = FeedTab | { authorUid: string };

/** A page is chosen from an index alone, so that only its own posts are joined and counted. */
function selectPositions(db: Database, viewerUid: string, source: Source, cursor: number) {
  const newest = db
    .selectFrom('posts')
    .select('position')
    .where('state', '=', 'published')
    .where('position', '<', cursor)
    .orderBy('position', 'desc')
    .limit(ROWS_TO_READ);
  if (source === 'discover') return newest.where(isShownTo(viewerUid, 'posts.authorUid'));
  if (source !== 'following') return newest.where('authorUid', '=', source.authorUid);

  const authors = db
    .selectFrom('follows')
    .select('followeeUid as uid')
    .where('followerUid', '=', viewerUid)
    .where(isActive('follows.followeeUid'))
    .unionAll(db.selectFrom('users').select('uid').where('uid', '=', viewerUid));
  // Only each author's newest page is read. SQLite sees that by itself, and PostgreSQL must be told.
  if (!isPostgres(db)) return newest.where('authorUid', 'in', authors);
  return db
    .selectFrom(authors.as('authors'))
    .crossJoinLateral(newest.whereRef('authorUid', '=', db.dynamic.ref('authors.uid')).as('each'))
    .select('position')
    .orderBy('position', 'desc')
    .limit(ROWS_TO_READ);
}

export async function readFeed(
  db: Database,
  viewerUid: string,
  source: Source,
  cursor: number,
): Promise<PostPage> {
  const positions = selectPositions(db, viewerUid, source, cursor);
  const query = selectPosts(db, viewerUid).innerJoin(
    positions.as('page'),
    'page.position',
    'posts.position',
  );
  const { rows, nextCursor } = await readPage(query, 'page.position', cursor);
  return { posts: rows.map(toPost), nextCursor };
}
