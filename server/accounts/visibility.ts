// Who is hidden from whom. Every query that shows a member, or anything of theirs, asks here.
import { sql, type SqlBool } from 'kysely';
import type { Database } from '../database/tables';

export const isActive = (uidColumn: string) =>
  sql<SqlBool>`not exists (select 1 from suspensions where suspensions.uid = ${sql.ref(uidColumn)})`;

/** Neither suspended, nor parted from the viewer by a block of either's. */
export const isShownTo = (viewerUid: string, uidColumn: string) =>
  sql<SqlBool>`${isActive(uidColumn)} and not exists (select 1 from blocks as parted
    where parted.uid = ${viewerUid} and parted."otherUid" = ${sql.ref(uidColumn)})`;

/** Those whom a block parts from any of these members. */
export async function readPartedFrom(db: Database, ...uids: string[]): Promise<string[]> {
  const rows = await db.selectFrom('blocks').select('otherUid').where('uid', 'in', uids).execute();
  return rows.map(({ otherUid }) => otherUid);
}
