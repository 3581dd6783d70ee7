import { randomUUID } from 'node:crypto';
import type { InferResult } from 'kysely';
import type { Comment, CommentPage } from '@core/community';
import { ApiError } from '../ApiError';
import { timestamp, type Database } from '../database/tables';
import { readPublishedPost } from './feed';
import { ROWS_TO_READ, toPage } from './paging';

const selectComments = (db: Database, postId: string) =>
  db
    .selectFrom('comments')
    .innerJoin('users', 'users.uid', 'comments.authorUid')
    .leftJoin('avatars', 'avatars.uid', 'comments.authorUid')
    .selectAll('comments')
    .select(['displayName', 'key as avatarKey'])
    .where('postId', '=', postId);

type CommentRow = InferResult<ReturnType<typeof selectComments>>[number];

const toComment = ({ position, displayName, avatarKey, ...comment }: CommentRow): Comment => ({
  ...comment,
  author: { uid: comment.authorUid, displayName, avatarKey },
});

async function readComment(db: Database, postId: string, id: string): Promise<Comment> {
  const row = await selectComments(db, postId).where('id', '=', id).executeTakeFirst();
  if (!row) throw new ApiError(404, 'no_such_comment', 'This comment is no longer available');
  return toComment(row);
}

export async function readComments(
  db: Database,
  viewerUid: string,
  postId: string,
  cursor: number,
): Promise<CommentPage> {
  await readPublishedPost(db, postId, viewerUid);
  const { rows, nextCursor } = toPage(
    await selectComments(db, postId)
      .where('position', '<', cursor)
      .orderBy('position', 'desc')
      .limit(ROWS_TO_READ)
      .execute(),
  );
  return { comments: rows.map(toComment), nextCursor };
}

export async function addComment(db: Database, authorUid: string, postId: string, body: string) {
  const post = await readPublishedPost(db, postId, authorUid);
  const id = randomUUID();
  await db
    .insertInto('comments')
    .values({ id, postId, authorUid, body, createdAt: timestamp() })
    .execute();
  return { ...(await readComment(db, postId, id)), commentCount: post.commentCount + 1 };
}

export async function deleteComment(db: Database, uid: string, postId: string, id: string) {
  if ((await readComment(db, postId, id)).authorUid !== uid) {
    throw new ApiError(403, 'not_yours', 'You can delete only your own comments');
  }
  await db.deleteFrom('comments').where('id', '=', id).execute();
}
