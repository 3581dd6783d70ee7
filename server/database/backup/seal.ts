// A backup's checksum. SQLite's own checks find damage to a file's structure, but not to the text
// and pictures in it. The sum is kept in the header's `user_version`, where 0 means that it has none.
import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { open } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { sql } from 'kysely';
import type { Database } from '../tables';

const HEADER_BYTES = 100;
const USER_VERSION_AT = 60;
const SQLITE_MARK = 'SQLite format 3\0';

async function checksum(path: string): Promise<number> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(path, { start: HEADER_BYTES })) hash.update(chunk);
  return hash.digest().readUInt32BE() || 1;
}

/** The file must be closed. */
export async function seal(path: string): Promise<void> {
  const sum = Buffer.alloc(4);
  sum.writeUInt32BE(await checksum(path));
  const file = await open(path, 'r+');
  await file.write(sum, 0, sum.length, USER_VERSION_AT).finally(() => file.close());
}

export async function checkSeal(
  path: string,
): Promise<'foreign' | 'unsealed' | 'whole' | 'broken'> {
  const header = await buffer(createReadStream(path, { end: HEADER_BYTES - 1 }));
  if (!header.toString('latin1').startsWith(SQLITE_MARK)) return 'foreign';
  if (header.length < HEADER_BYTES) return 'broken';
  const sum = header.readUInt32BE(USER_VERSION_AT);
  if (sum === 0) return 'unsealed';
  return sum === (await checksum(path)) ? 'whole' : 'broken';
}

/** A backup that is put to use will change, and must not then pass for a damaged one. */
export async function unseal(db: Database): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(db);
  if (rows[0]?.user_version) await sql`pragma user_version = 0`.execute(db);
}
