// Publishing, deleting and liking. Each function runs inside one transaction.
import { LIMITS, type PostContent } from '@core/community';
import { ApiError } from '../ApiError';
import { timestamp, type Database } from '../database/tables';
import { noSuchPost, readPost, readPublishedPost } from './feed';

const DAY_MS = 24 * 60 * 60 * 1000;

async function checkDailyLimit(db: Database, authorUid: string): Promise<void> {
  const { count } = await db
    .selectFrom('posts')
    .select(db.fn.countAll<number>().as('count'))
    .where('authorUid', '=', authorUid)
    .where('createdAt', '>', timestamp(Date.now() - DAY_MS))
    .executeTakeFirstOrThrow();
  if (count < LIMITS.postsPerDay) return;
  const message = `You can post ${LIMITS.postsPerDay} times in 24 hours. Try again later.`;
  throw new ApiError(429, 'daily_post_limit', message);
}

/** A second call with the same id changes nothing, and answers the post as it now stands. */
export async function publishPost(db: Database, authorUid: string, content: PostContent) {
  const earlier = await db
    .selectFrom('posts')
    .select('authorUid')
    .where('id', '=', content.id)
    .executeTakeFirst();
  if (!earlier) {
    await checkDailyLimit(db, authorUid);
    await db
      .insertInto('posts')
      .values({ ...content, authorUid, state: 'published', createdAt: timestamp() })
      .execute();
  } else if (earlier.authorUid !== authorUid) {
    throw new ApiError(409, 'post_id_taken', 'Another post has this id. Send a new UUID.');
  }
  return { post: await readPost(db, content.id, authorUid), isNew: !earlier };
}

/** An emptied row remains: it counts towards the daily limit, and a late retry cannot repost. */
export async function deletePost(db: Database, uid: string, id: string): Promise<void> {
  const { authorUid, state } = await readPost(db, id, uid);
  const isOwn = authorUid === uid;
  if (state === 'deleted' || (state === 'hidden' && !isOwn)) throw noSuchPost();
  if (!isOwn) throw new ApiError(403, 'not_yours', 'You can delete only your own posts');
  await db
    .updateTable('posts')
    .set({
      state: 'deleted',
      caption: '',
      surah: null,
      ayahFrom: null,
      ayahTo: null,
      reciterId: null,
    })
    .where('id', '=', id)
    .execute();
  for (const table of ['likes', 'comments', 'reports'] as const) {
    await db.deleteFrom(table).where('postId', '=', id).execute();
  }
}

export async function setLiked(db: Database, uid: string, postId: string, liked: boolean) {
  const post = await readPublishedPost(db, postId, uid);
  if (post.likedByMe === liked) return post;
  const like = { postId, uid };
  if (liked) await db.insertInto('likes').values(like).execute();
  else
    await db
      .deleteFrom('likes')
      .where((where) => where.and(like))
      .execute();
  return readPost(db, postId, uid);
}
