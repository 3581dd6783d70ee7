// The community in a SQLite file.
import { closeSync, existsSync, openSync } from 'node:fs';
import { join } from 'node:path';
import {
  Kysely,
  sql,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type SqliteDatabase,
} from 'kysely';
import Libsql from 'libsql';
import { codeOf } from './DatabaseAway';
import { isPostgres, type Database, type Tables } from './tables';

/** Long enough for another process's start or migration. */
const OPENING_WAIT_MS = 5000;

export const databasePath = (dataDir: string) => join(dataDir, 'community.db');

/** Moves the write-ahead log into the file and removes it. False while another process has it open. */
function foldLog(sqlite: Libsql.Database): boolean {
  try {
    sqlite.exec('pragma journal_mode = delete');
    return true;
  } catch (error) {
    if (codeOf(error) === 'SQLITE_BUSY') return false;
    throw error;
  }
}

class FileDriver extends SqliteDriver {
  constructor(private readonly sqlite: Libsql.Database) {
    super({ database: sqlite as SqliteDatabase });
  }

  /**
   * Takes the write lock at once, so a check and its write hold against the operator's commands.
   * Not as a prepared statement: libsql leaves one that found the file busy running, and no commit
   * works after that.
   */
  override async beginTransaction() {
    this.sqlite.exec('begin immediate');
  }

  /** libsql really closes only once its statements are collected, which an exit never waits for. */
  override async destroy() {
    try {
      foldLog(this.sqlite);
    } finally {
      await super.destroy();
    }
  }
}

/** Runs migrations in a transaction, so one that is interrupted leaves nothing behind. */
class AtomicAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

export function connectSqlite(path: string): Database {
  // The file holds password hashes. SQLite gives its journal the same mode.
  if (!existsSync(path)) closeSync(openSync(path, 'a', 0o600));
  const sqlite = new Libsql(path);
  // Once it is open, SQLite must never wait for a lock: that would hold up the media too.
  sqlite.exec(`
    pragma busy_timeout = ${OPENING_WAIT_MS};
    pragma journal_mode = wal;
    pragma synchronous = full;
    pragma foreign_keys = on;
    pragma secure_delete = on;
    pragma busy_timeout = 0;
  `);
  const dialect = Object.assign(new SqliteDialect({ database: sqlite as SqliteDatabase }), {
    createDriver: () => new FileDriver(sqlite),
    createAdapter: () => new AtomicAdapter(),
  });
  return new Kysely<Tables>({ dialect });
}

/** Deleted text stays in the write-ahead log until this is done. A running backup puts it off. */
export async function emptyLog(db: Database): Promise<void> {
  if (!isPostgres(db)) await sql`pragma wal_checkpoint(truncate)`.execute(db);
}

/** Whether another process has the file open. If none has, the file is left whole, with no log. */
export function isInUse(path: string): boolean {
  if (!existsSync(path)) return false;
  const sqlite = new Libsql(path);
  try {
    return !foldLog(sqlite);
  } catch (error) {
    // No server starts on a damaged file.
    if (/^SQLITE_(NOTADB|CORRUPT)/.test(codeOf(error))) return false;
    throw error;
  } finally {
    sqlite.close();
  }
}
