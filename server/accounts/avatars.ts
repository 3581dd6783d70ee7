// Avatars are small enough to live in the database, where they come and go with their account.
import { randomBytes } from 'node:crypto';
import { ApiError } from '../ApiError';
import type { Database } from '../database/tables';

export async function saveAvatar(db: Database, uid: string, jpeg: Buffer): Promise<void> {
  const avatar = { key: randomBytes(16).toString('hex'), jpeg };
  await db
    .insertInto('avatars')
    .values({ uid, ...avatar })
    .onConflict((conflict) => conflict.column('uid').doUpdateSet(avatar))
    .execute();
}

export async function readAvatar(db: Database, key: string): Promise<Buffer> {
  const row = await db
    .selectFrom('avatars')
    .select('jpeg')
    .where('key', '=', key)
    .executeTakeFirst();
  if (!row) throw new ApiError('no_such_avatar');
  return Buffer.from(row.jpeg);
}
