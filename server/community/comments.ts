import { randomUUID } from 'node:crypto';
import type { InferResult } from 'kysely';
import type { Comment, CommentPage } from '@core/community';
import type { NewComment } from '@core/communitySchemas';
import type { Session } from '../accounts/sessions';
import { isShownTo } from '../accounts/visibility';
import { ApiError } from '../ApiError';
import { readPage } from '../database/paging';
import { timestamp, type Database } from '../database/tables';
import { readShownPost } from './feed';
import { holdPost, holdShownPost } from './posts';

export const noSuchComment = () => new ApiError('no_such_comment');

export const selectComments = (db: Database) =>
  db
    .selectFrom('comments')
    .innerJoin('users', 'users.uid', 'comments.authorUid')
    .leftJoin('avatars', 'avatars.uid', 'comments.authorUid')
    .selectAll('comments')
    .select(['displayName', 'key as avatarKey']);

type CommentRow = InferResult<ReturnType<typeof selectComments>>[number];

export const toComment = ({
  position,
  displayName,
  avatarKey,
  ...comment
}: CommentRow): Comment => ({
  ...comment,
  author: { uid: comment.authorUid, displayName, avatarKey },
});

const selectShownComments = (db: Database, postId: string, viewerUid: string) =>
  selectComments(db).where('postId', '=', postId).where(isShownTo(viewerUid, 'comments.authorUid'));

export const readShownComment = async (
  db: Database,
  postId: string,
  id: string,
  viewerUid: string,
) =>
  toComment(
    await selectShownComments(db, postId, viewerUid)
      .where('id', '=', id)
      .executeTakeFirstOrThrow(noSuchComment),
  );

export async function readComments(
  db: Database,
  viewerUid: string,
  postId: string,
  cursor: number,
): Promise<CommentPage> {
  await readShownPost(db, postId, viewerUid);
  const query = selectShownComments(db, postId, viewerUid);
  const { rows, nextCursor } = await readPage(query, 'comments.position', cursor);
  return { comments: rows.map(toComment), nextCursor };
}

/** A second call with the same id changes nothing, and answers the comment. */
export async function addComment(
  db: Database,
  authorUid: string,
  postId: string,
  { body, id = randomUUID() }: NewComment,
) {
  const post = await holdShownPost(db, postId, authorUid);
  const [earlier] = await selectComments(db).where('id', '=', id).execute();
  if (!earlier) {
    const deleted = await db
      .selectFrom('deletedComments')
      .select('id')
      .where('id', '=', id)
      .execute();
    if (deleted.length > 0) throw noSuchComment();
    await db
      .insertInto('comments')
      .values({ id, postId, authorUid, body, createdAt: timestamp() })
      .execute();
  } else if (earlier.authorUid !== authorUid || earlier.postId !== postId) {
    throw new ApiError('comment_id_taken');
  }
  const comment = await readShownComment(db, postId, id, authorUid);
  return { comment, commentCount: post.commentCount + (earlier ? 0 : 1), isNew: !earlier };
}

/** For its author, its post's author, or a moderator. */
export async function deleteComment(
  db: Database,
  { uid, role }: Session,
  postId: string,
  id: string,
) {
  const post = await holdPost(db, postId);
  const comment = toComment(
    await selectComments(db)
      .where((where) => where.and({ postId, id }))
      .executeTakeFirstOrThrow(noSuchComment),
  );
  const { authorUid } = comment;
  if (authorUid !== uid && post?.authorUid !== uid && role !== 'moderator') {
    await readShownPost(db, postId, uid);
    await readShownComment(db, postId, id, uid);
    throw new ApiError('not_yours', { subject: 'comment' });
  }
  await db.deleteFrom('comments').where('id', '=', id).execute();
  await db.insertInto('deletedComments').values({ id, authorUid }).execute();
  return comment;
}
