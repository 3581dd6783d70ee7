// "Per day" is any 24 hours, counted from the rows themselves.
import { sql } from 'kysely';
import { DAY_MS, timestamp, type Database } from '../database/tables';

const MEMBER_COLUMNS = {
  posts: 'authorUid',
  reports: 'reporterUid',
  commentReports: 'reporterUid',
};

export const secondsUntilDayAfter = (time: string) =>
  Math.max(0, Math.ceil((Date.parse(time) + DAY_MS - Date.now()) / 1000));

/** Zero while the member has added fewer than `max` rows to the table in the last day. */
export async function secondsUntilAllowed(
  db: Database,
  table: keyof typeof MEMBER_COLUMNS,
  uid: string,
  max: number,
) {
  const oldestCounted = await db
    .selectFrom(table)
    .select('createdAt')
    .where(sql.ref(MEMBER_COLUMNS[table]), '=', uid)
    .where('createdAt', '>', timestamp(Date.now() - DAY_MS))
    .orderBy('createdAt', 'desc')
    .limit(1)
    .offset(max - 1)
    .executeTakeFirst();
  return oldestCounted ? secondsUntilDayAfter(oldestCounted.createdAt) : 0;
}
