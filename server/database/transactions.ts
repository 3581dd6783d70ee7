// How a check and the write that depends on it stay together, on either database.
import { sql } from 'kysely';
import pRetry from 'p-retry';
import { codeOf } from './DatabaseAway';
import { isPostgres, type Database } from './tables';

/**
 * Another writer got there first: it holds SQLite's lock, or on PostgreSQL it deleted a row that
 * this one refers to, took the same id, or deadlocked with it. A second run sees what it did.
 */
const LOST_A_RACE = /^(SQLITE_BUSY|23503|23505|40P01)/;

/** Every write goes through here. `change` may run again, so it must touch only the database. */
export const transact = <Result>(db: Database, change: (db: Database) => Promise<Result>) =>
  pRetry(() => db.transaction().setIsolationLevel('read committed').execute(change), {
    shouldRetry: (error) => LOST_A_RACE.test(codeOf(error)),
    retries: 8,
    minTimeout: 10,
  });

/**
 * Makes other transactions that name the same thing wait until this one ends. Take a member's lock
 * before any other. SQLite has one writer at a time, and needs none.
 */
export async function lock(db: Database, kind: 'member' | 'pair' | 'post', ...ids: string[]) {
  if (!isPostgres(db)) return;
  const name = [kind, ...ids.sort()].join(' ');
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(db);
}
