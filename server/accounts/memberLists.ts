// Lists of members: found by name, following, followed, blocked and suspended.
import { sql, type SqlBool } from 'kysely';
import { LIMITS, type MemberPage } from '@core/community';
import { readPage, ROWS_TO_READ, type Paged } from '../database/paging';
import type { Database } from '../database/tables';
import { toSearchName } from './searchName';
import { isShownTo } from './visibility';

export const selectMembers = (db: Database, viewerUid: string) =>
  db
    .selectFrom('users')
    .leftJoin('avatars', 'avatars.uid', 'users.uid')
    .leftJoin('follows as mine', (join) =>
      join.onRef('mine.followeeUid', '=', 'users.uid').on('mine.followerUid', '=', viewerUid),
    )
    .select([
      'users.uid',
      'displayName',
      'key as avatarKey',
      'bio',
      'mine.createdAt as followedAt',
    ]);

export const toMember = <Row extends { followedAt: string | null }>({
  followedAt,
  ...row
}: Row) => ({
  ...row,
  followedByMe: followedAt !== null,
});

const toMemberPage = <Row extends { followedAt: string | null }>({
  rows,
  nextCursor,
}: Paged<Row>) => ({
  users: rows.map(toMember),
  nextCursor,
});

/** Names that start with the text come first. The cursor counts the members already listed. */
export async function searchMembers(
  db: Database,
  viewerUid: string,
  { q, cursor }: { q: string; cursor: number },
): Promise<MemberPage> {
  const text = toSearchName(q).replace(/[%_!]/g, '!$&');
  if (!text) return { users: [], nextCursor: null };
  const nameIs = (pattern: string) => sql<SqlBool>`"searchName" like ${pattern} escape '!'`;
  const found = await selectMembers(db, viewerUid)
    .where(nameIs(`%${text}%`))
    .where(isShownTo(viewerUid, 'users.uid'))
    .orderBy(nameIs(`${text}%`), 'desc')
    .orderBy('searchName')
    .orderBy('users.uid')
    .limit(ROWS_TO_READ)
    .offset(cursor)
    .execute();
  const nextCursor = found.length > LIMITS.pageSize ? String(cursor + LIMITS.pageSize) : null;
  return toMemberPage({ rows: found.slice(0, LIMITS.pageSize), nextCursor });
}

export async function readFollows(
  db: Database,
  viewerUid: string,
  uid: string,
  list: 'followers' | 'following',
  cursor: number,
): Promise<MemberPage> {
  const [own, listed] =
    list === 'followers'
      ? (['follows.followeeUid', 'follows.followerUid'] as const)
      : (['follows.followerUid', 'follows.followeeUid'] as const);
  const query = selectMembers(db, viewerUid)
    .innerJoin('follows', listed, 'users.uid')
    .where(own, '=', uid)
    .where(isShownTo(viewerUid, 'users.uid'));
  return toMemberPage(await readPage(query, 'follows.position', cursor));
}

export async function readBlocked(db: Database, uid: string, cursor: number): Promise<MemberPage> {
  const query = selectMembers(db, uid)
    .innerJoin('blocks', 'blocks.otherUid', 'users.uid')
    .where('blocks.uid', '=', uid)
    .where('isBlocker', '=', 1);
  return toMemberPage(await readPage(query, 'blocks.position', cursor));
}

export async function readSuspended(
  db: Database,
  viewerUid: string,
  cursor: number,
): Promise<MemberPage> {
  const query = selectMembers(db, viewerUid).innerJoin(
    'suspensions',
    'suspensions.uid',
    'users.uid',
  );
  return toMemberPage(await readPage(query, 'suspensions.position', cursor));
}
