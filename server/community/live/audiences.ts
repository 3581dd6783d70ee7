// Members see one post differently: some follow its author, and some have blocked its commenters.
// Those who see it alike are sent one event between them.
import { isActive, readPartedFrom } from '../../accounts/visibility';
import type { Database } from '../../database/tables';
import { ANYONE, selectPosts, toPost } from '../feed';
import { FEED, type FeedRoom } from './feedRoom';

async function readFollowers(db: Database, uid: string): Promise<string[]> {
  const rows = await db
    .selectFrom('follows')
    .select('followerUid')
    .where('followeeUid', '=', uid)
    .execute();
  return [uid, ...rows.map(({ followerUid }) => followerUid)];
}

/** For each member who has any: how many of the post's comments a block hides from them. */
async function countBlockedComments(db: Database, postId: string) {
  const rows = await db
    .selectFrom('comments')
    .innerJoin('blocks', 'blocks.uid', 'comments.authorUid')
    .select(({ fn }) => ['otherUid', fn.count<number>('comments.id').distinct().as('count')])
    .where('postId', '=', postId)
    .where(isActive('comments.authorUid'))
    .groupBy('otherUid')
    .execute();
  return new Map(rows.map(({ otherUid, count }) => [otherUid, count]));
}

/** Each group of sockets, with the post as they see it. There are none unless it is in the feed. */
export async function readAudiences(
  db: Database,
  io: FeedRoom,
  postId: string,
  { byFollowing = false, commenterUid = ANYONE },
) {
  const row = await selectPosts(db, ANYONE)
    .where((where) => where.and({ 'posts.id': postId, state: 'published' }))
    .where(isActive('posts.authorUid'))
    .executeTakeFirst();
  if (!row) return [];
  const post = toPost(row);
  const parted = await readPartedFrom(db, post.authorUid, commenterUid);
  const followers = new Set(byFollowing ? await readFollowers(db, post.authorUid) : []);
  const blocked = await countBlockedComments(db, postId);

  const viewOf = (uid: string) => ({
    ...post,
    inFollowing: followers.has(uid),
    commentCount: post.commentCount - (blocked.get(uid) ?? 0),
  });
  const exceptions = [...new Set([...followers, ...blocked.keys()])];
  const alike = new Map<string, string[]>();
  for (const uid of exceptions) {
    const key = `${followers.has(uid)} ${blocked.get(uid)}`;
    if (!alike.get(key)?.push(uid)) alike.set(key, [uid]);
  }
  return [
    ...[...alike.values()].map((uids) => ({
      sockets: io.to(uids).except(parted),
      post: viewOf(uids[0]!),
    })),
    { sockets: io.to(FEED).except([...parted, ...exceptions]), post: viewOf(ANYONE) },
  ];
}
