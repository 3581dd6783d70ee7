// Profiles. Counts are read from the rows they count, so they cannot drift.
import type { Account, UserProfile } from '@core/community';
import type { ProfileChange } from '@core/communitySchemas';
import { ApiError } from '../ApiError';
import type { Database } from '../database/tables';
import { selectMembers, toMember } from './memberLists';
import { toSearchName } from './searchName';
import { isShownTo } from './visibility';

const noSuchMember = () => new ApiError('no_such_member');

function selectProfile(db: Database, uid: string, viewerUid: string) {
  const countFollows = (own: 'followerUid' | 'followeeUid', other: typeof own) =>
    db
      .selectFrom('follows')
      .select(db.fn.countAll<number>().as('count'))
      .where(own, '=', uid)
      .where(isShownTo(viewerUid, `follows.${other}`))
      .$asScalar();
  return selectMembers(db, viewerUid)
    .select([
      'role',
      countFollows('followeeUid', 'followerUid').as('followers'),
      countFollows('followerUid', 'followeeUid').as('following'),
      'users.createdAt',
    ])
    .where('users.uid', '=', uid);
}

export async function readAccount(db: Database, uid: string): Promise<Account> {
  const unseen = db
    .selectFrom('posts')
    .select(db.fn.countAll<number>().as('count'))
    .where((where) => where.and({ authorUid: uid, state: 'hidden', hidingSeen: 0 }));
  const { suspendedAt, ...row } = await selectProfile(db, uid, uid)
    .leftJoin('suspensions', 'suspensions.uid', 'users.uid')
    .select(['username', 'suspensions.createdAt as suspendedAt'])
    .select(unseen.$asScalar().as('unseenHiddenPosts'))
    .executeTakeFirstOrThrow(noSuchMember);
  return { ...toMember(row), suspended: suspendedAt !== null };
}

/** A member who is hidden from the viewer answers as one who does not exist. */
export const readProfile = async (
  db: Database,
  uid: string,
  viewerUid: string,
): Promise<UserProfile> =>
  toMember(
    await selectProfile(db, uid, viewerUid)
      .where(isShownTo(viewerUid, 'users.uid'))
      .executeTakeFirstOrThrow(noSuchMember),
  );

/** Finds hidden members too. */
export const readRole = async (db: Database, uid: string) =>
  (
    await db
      .selectFrom('users')
      .select('role')
      .where('uid', '=', uid)
      .executeTakeFirstOrThrow(noSuchMember)
  ).role;

export async function changeProfile(db: Database, uid: string, change: ProfileChange) {
  if (Object.keys(change).length > 0) {
    const searchName = change.displayName && toSearchName(change.displayName);
    await db
      .updateTable('users')
      .set({ ...change, searchName })
      .where('uid', '=', uid)
      .execute();
  }
  return readAccount(db, uid);
}

/** Everything of the member's goes by cascade. Their reports stay, without a name. */
export const deleteAccount = (db: Database, uid: string) =>
  db.deleteFrom('users').where('uid', '=', uid).execute();
