// Profiles and follows. Counts are read from the rows they count, so they cannot drift.
import type { Account, UserProfile } from '@core/community';
import type { ProfileChange } from '@core/communitySchemas';
import { ApiError } from '../ApiError';
import { timestamp, type Database } from '../database/tables';

async function readMember(db: Database, uid: string, viewerUid: string): Promise<Account> {
  const follows = db.selectFrom('follows').select(db.fn.countAll<number>().as('count'));
  const followers = follows.where('followeeUid', '=', uid);
  const row = await db
    .selectFrom('users')
    .leftJoin('avatars', 'avatars.uid', 'users.uid')
    .select(['users.uid', 'username', 'displayName', 'key as avatarKey', 'bio', 'role'])
    .select([
      followers.$asScalar().as('followers'),
      follows.where('followerUid', '=', uid).$asScalar().as('following'),
      followers.where('followerUid', '=', viewerUid).$asScalar().as('followedByMe'),
      'createdAt',
    ])
    .where('users.uid', '=', uid)
    .executeTakeFirst();
  if (!row) throw new ApiError(404, 'no_such_member', 'This member has no account here');
  return { ...row, followedByMe: row.followedByMe > 0 };
}

export const readAccount = (db: Database, uid: string) => readMember(db, uid, uid);

export async function readProfile(
  db: Database,
  uid: string,
  viewerUid: string,
): Promise<UserProfile> {
  const { username, ...profile } = await readMember(db, uid, viewerUid);
  return profile;
}

export async function changeProfile(db: Database, uid: string, change: ProfileChange) {
  if (Object.keys(change).length > 0) {
    await db.updateTable('users').set(change).where('uid', '=', uid).execute();
  }
  return readAccount(db, uid);
}

export async function follow(db: Database, followerUid: string, followeeUid: string) {
  if (followerUid === followeeUid) {
    throw new ApiError(400, 'own_profile', 'You cannot follow yourself');
  }
  await readProfile(db, followeeUid, followerUid);
  await db
    .insertInto('follows')
    .values({ followerUid, followeeUid, createdAt: timestamp() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return readProfile(db, followeeUid, followerUid);
}

export async function unfollow(db: Database, followerUid: string, followeeUid: string) {
  await db
    .deleteFrom('follows')
    .where((where) => where.and({ followerUid, followeeUid }))
    .execute();
  return readProfile(db, followeeUid, followerUid);
}

/** Everything of the member's goes by cascade. Answers the ids of the posts that leave the feed. */
export async function deleteAccount(db: Database, uid: string): Promise<string[]> {
  const posts = await db
    .selectFrom('posts')
    .select('id')
    .where((where) => where.and({ authorUid: uid, state: 'published' }))
    .execute();
  await db.deleteFrom('users').where('uid', '=', uid).execute();
  return posts.map(({ id }) => id);
}
