// Puts a backup in the database's place, and keeps what was there.
import { existsSync, renameSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { OperatorError } from '../../OperatorError';
import { migrate, readVersion } from '../migrate';
import { closeAfter, openDatabase, type DatabaseSettings } from '../openDatabase';
import { SERVING_LOCK } from '../postgres';
import { connectSqlite, databasePath, isInUse } from '../sqlite';
import { timestamp, type Database } from '../tables';
import { copyTables, TABLE_NAMES } from './copyTables';
import { withDraftOf } from './draftFile';
import { readBackup } from './readBackup';
import { writeBackup } from './writeBackup';

const stillRunning = () =>
  new OperatorError('a server is running on this database. Stop every one first.');

function replaceFile(path: string, draft: string, keptPath: string): void {
  if (isInUse(path)) throw stillRunning();
  // A damaged file's log could not be folded into it. Left here, it would corrupt the new one.
  for (const ending of ['-wal', '-shm', '-journal', '']) {
    if (existsSync(path + ending)) renameSync(path + ending, keptPath + ending);
  }
  renameSync(draft, path);
}

/** `db` is one connection, which holds the lock until it closes. */
async function replaceRows(db: Database, draft: string, keptPath: string): Promise<void> {
  const { rows } = await sql<{ held: boolean }>`
    select pg_try_advisory_lock(${SERVING_LOCK}) as held`.execute(db);
  if (!rows[0]?.held) throw stillRunning();
  if (await readVersion(db)) await writeBackup(db, keptPath);
  await migrate(db);
  const tables = sql.join(TABLE_NAMES.map((table) => sql.table(table)));
  await db.transaction().execute(async (to) => {
    await sql`truncate ${tables} restart identity`.execute(to);
    await closeAfter(connectSqlite(draft), (from) => copyTables(from, to));
  });
  // Without statistics, the first feeds would be planned as for empty tables.
  await sql`vacuum analyze ${tables}`.execute(db);
}

/** Answers where the replaced community is kept, if there was one. */
export async function restoreBackup(settings: DatabaseSettings, backupPath: string) {
  const { dataDir, databaseUrl } = settings;
  const path = databasePath(dataDir);
  const keptPath = join(dataDir, `community-replaced-${timestamp().replace(/[:.]/g, '-')}.db`);
  await withDraftOf(
    path,
    (draft) => readBackup(backupPath, draft),
    async (draft) => {
      if (!databaseUrl) return replaceFile(path, draft, keptPath);
      await closeAfter(await openDatabase(settings, { asFound: true }), (pool) =>
        pool.connection().execute((db) => replaceRows(db, draft, keptPath)),
      );
    },
  );
  return existsSync(keptPath) ? keptPath : undefined;
}
