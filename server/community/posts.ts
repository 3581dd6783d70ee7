// Publishing, deleting and liking. Each function runs inside one transaction.
import { LIMITS, type PostContent } from '@core/community';
import { ApiError } from '../ApiError';
import { timestamp, type Database } from '../database/tables';
import { lock } from '../database/transactions';
import { secondsUntilAllowed } from './dailyLimit';
import { noSuchPost, readPost, readShownPost } from './feed';

const EMPTIED = {
  state: 'deleted',
  caption: '',
  surah: null,
  ayahFrom: null,
  ayahTo: null,
  reciterId: null,
} as const;

const secondsUntilNextPost = (db: Database, authorUid: string) =>
  secondsUntilAllowed(db, 'posts', authorUid, LIMITS.postsPerDay);

/** Locks the post, for a change that depends on its state. */
export async function holdPost(db: Database, id: string) {
  await lock(db, 'post', id);
  return db
    .selectFrom('posts')
    .select(['authorUid', 'state'])
    .where('id', '=', id)
    .executeTakeFirst();
}

export async function holdShownPost(db: Database, id: string, viewerUid: string) {
  await lock(db, 'post', id);
  return readShownPost(db, id, viewerUid);
}

/** A second call with the same id changes nothing, and answers the post as it now stands. */
export async function publishPost(
  db: Database,
  authorUid: string,
  content: PostContent,
  isReciterKnown: boolean,
) {
  const earlier = await holdPost(db, content.id);
  if (!earlier) {
    if (!isReciterKnown) throw new ApiError('no_such_reciter');
    const retryAfterSeconds = await secondsUntilNextPost(db, authorUid);
    if (retryAfterSeconds) {
      throw new ApiError('daily_post_limit', { max: LIMITS.postsPerDay, retryAfterSeconds });
    }
    await db
      .insertInto('posts')
      .values({ ...content, authorUid, state: 'published', createdAt: timestamp() })
      .execute();
  } else if (earlier.authorUid !== authorUid) {
    throw new ApiError('post_id_taken');
  }
  return { post: await readPost(db, content.id, authorUid), isNew: !earlier };
}

/** An emptied row remains: it counts towards the daily limit, and a late retry cannot repost. */
export async function deletePost(db: Database, uid: string, id: string): Promise<void> {
  const post = await holdPost(db, id);
  if (post?.authorUid !== uid) {
    await readShownPost(db, id, uid);
    throw new ApiError('not_yours', { subject: 'post' });
  }
  if (post.state === 'deleted') throw noSuchPost();
  await db.updateTable('posts').set(EMPTIED).where('id', '=', id).execute();
  for (const table of ['likes', 'comments', 'reports'] as const) {
    await db.deleteFrom(table).where('postId', '=', id).execute();
  }
}

/** Deletes a post that may still be on its way, so that it never appears. True if it had arrived. */
export async function withdrawPost(db: Database, authorUid: string, id: string): Promise<boolean> {
  const post = await holdPost(db, id);
  if (post?.authorUid === authorUid && post.state === 'deleted') return false;
  if (post) await deletePost(db, authorUid, id);
  // Past the daily limit the post itself will be refused.
  else if (!(await secondsUntilNextPost(db, authorUid))) {
    await db
      .insertInto('posts')
      .values({ ...EMPTIED, id, authorUid, createdAt: timestamp() })
      .execute();
  }
  return post !== undefined;
}

export async function setLiked(db: Database, uid: string, postId: string, liked: boolean) {
  const post = await holdShownPost(db, postId, uid);
  if (post.likedByMe === liked) return { post, changed: false };
  const like = { postId, uid };
  if (liked) await db.insertInto('likes').values(like).execute();
  else
    await db
      .deleteFrom('likes')
      .where((where) => where.and(like))
      .execute();
  const likeCount = post.likeCount + (liked ? 1 : -1);
  return { post: { ...post, likedByMe: liked, likeCount }, changed: true };
}
