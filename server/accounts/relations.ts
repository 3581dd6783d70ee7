// Follows, blocks and suspensions. Each runs inside one transaction, and answers whether it changed anything.
import { ApiError } from '../ApiError';
import { timestamp, type Database } from '../database/tables';
import { lock } from '../database/transactions';
import { readProfile, readRole } from './profiles';

export async function setFollowing(
  db: Database,
  followerUid: string,
  followeeUid: string,
  follows: boolean,
) {
  if (follows && followerUid === followeeUid) throw new ApiError('own_profile');
  await lock(db, 'pair', followerUid, followeeUid);
  const { followedByMe } = await readProfile(db, followeeUid, followerUid);
  if (followedByMe === follows) return false;
  const pair = { followerUid, followeeUid };
  if (follows)
    await db
      .insertInto('follows')
      .values({ ...pair, createdAt: timestamp() })
      .execute();
  else
    await db
      .deleteFrom('follows')
      .where((where) => where.and(pair))
      .execute();
  return true;
}

/** A block ends the follows between the two. True when it parts them or brings them back together. */
export async function setBlocked(db: Database, uid: string, otherUid: string, blocks: boolean) {
  if (uid === otherUid) throw new ApiError('cannot_block_self');
  await lock(db, 'pair', uid, otherUid);
  await readRole(db, otherUid);
  const areParted = async () =>
    !!(await db
      .selectFrom('blocks')
      .select('uid')
      .where((where) => where.and({ uid, otherUid }))
      .executeTakeFirst());
  const wereParted = await areParted();
  const sides = [
    { uid, otherUid, isBlocker: 1 },
    { uid: otherUid, otherUid: uid, isBlocker: 0 },
  ] as const;
  for (const side of sides) {
    if (blocks) {
      const follow = { followerUid: side.uid, followeeUid: side.otherUid };
      await db
        .insertInto('blocks')
        .values(side)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      await db
        .deleteFrom('follows')
        .where((where) => where.and(follow))
        .execute();
    } else {
      await db
        .deleteFrom('blocks')
        .where((where) => where.and(side))
        .execute();
    }
  }
  return wereParted !== (await areParted());
}

export async function setSuspended(db: Database, uid: string, suspends: boolean) {
  const role = await readRole(db, uid);
  if (suspends && role === 'moderator') throw new ApiError('cannot_suspend_moderator');
  const change = suspends
    ? db
        .insertInto('suspensions')
        .values({ uid, createdAt: timestamp() })
        .onConflict((conflict) => conflict.doNothing())
        .returning('uid')
    : db.deleteFrom('suspensions').where('uid', '=', uid).returning('uid');
  return (await change.execute()).length > 0;
}
