// Reading posts. Counts are read from the rows they count, so they cannot drift.
import type { InferResult } from 'kysely';
import type { FeedTab, Post, PostPage } from '@core/community';
import { ApiError } from '../ApiError';
import type { Database } from '../database/tables';
import { ROWS_TO_READ, toPage } from './paging';

export const noSuchPost = () =>
  new ApiError(404, 'no_such_post', 'This post is no longer available');

const selectPosts = (db: Database, viewerUid: string) =>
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
        comments.$asScalar().as('commentCount'),
      ];
    });

type PostRow = InferResult<ReturnType<typeof selectPosts>>[number];

const toPost = ({ position, displayName, avatarKey, likedByMe, ...post }: PostRow): Post => ({
  ...post,
  likedByMe: likedByMe > 0,
  author: { uid: post.authorUid, displayName, avatarKey },
});

/** In any state: the caller decides who may see it. */
export async function readPost(db: Database, id: string, viewerUid: string): Promise<Post> {
  return toPost(
    await selectPosts(db, viewerUid).where('posts.id', '=', id).executeTakeFirstOrThrow(noSuchPost),
  );
}

export async function readPublishedPost(db: Database, id: string, viewerUid: string) {
  const post = await readPost(db, id, viewerUid);
  if (post.state !== 'published') throw noSuchPost();
  return post;
}

export async function readFeed(
  db: Database,
  viewerUid: string,
  source: FeedTab | { authorUid: string },
  cursor: number,
): Promise<PostPage> {
  // The page is chosen from an index alone, so only its own posts are joined and counted.
  let positions = db
    .selectFrom('posts')
    .select('position')
    .where('state', '=', 'published')
    .where('position', '<', cursor)
    .orderBy('position', 'desc')
    .limit(ROWS_TO_READ);
  if (source === 'following') {
    const authors = db
      .selectFrom('follows')
      .select('followeeUid as uid')
      .where('followerUid', '=', viewerUid)
      .unionAll(db.selectFrom('users').select('uid').where('uid', '=', viewerUid));
    positions = positions.where('authorUid', 'in', authors);
  } else if (source !== 'discover') {
    positions = positions.where('authorUid', '=', source.authorUid);
  }
  const { rows, nextCursor } = toPage(
    await selectPosts(db, viewerUid)
      .where('position', 'in', positions)
      .orderBy('position', 'desc')
      .execute(),
  );
  return { posts: rows.map(toPost), nextCursor };
}
