// Opens the community's SQLite file, creating or upgrading it as needed.
import { closeSync, existsSync, openSync } from 'node:fs';
import { join } from 'node:path';
import {
  CompiledQuery,
  Kysely,
  Migrator,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Migration,
  type SqliteDatabase,
} from 'kysely';
import Libsql from 'libsql';
import { OperatorError } from '../OperatorError';
import * as community from './migrations/001-community';
import type { Database, Tables } from './tables';

const MIGRATIONS: Record<string, Migration> = { '001-community': community };

export const databasePath = (dataDir: string) => join(dataDir, 'community.db');

/** Takes the write lock at once, so a check and its write hold against the operator's commands. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** Runs migrations in a transaction, so one that is interrupted leaves nothing behind. */
class AtomicAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

function connect(path: string): Database {
  // The file holds password hashes. SQLite gives its journal the same mode.
  if (!existsSync(path)) closeSync(openSync(path, 'a', 0o600));
  const sqlite = new Libsql(path);
  sqlite.exec(`
    pragma busy_timeout = 5000;
    pragma journal_mode = wal;
    pragma synchronous = full;
    pragma foreign_keys = on;
    pragma secure_delete = on;
  `);
  const config = { database: sqlite as SqliteDatabase };
  const dialect = Object.assign(new SqliteDialect(config), {
    createDriver: () => new ImmediateDriver(config),
    createAdapter: () => new AtomicAdapter(),
  });
  return new Kysely<Tables>({ dialect });
}

async function migrate(db: Database): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;
  await db.destroy();
  const fromLaterRelease = /previously executed migration .* is missing/.test(String(error));
  throw fromLaterRelease ? new Error('a later release wrote it. Run that release.') : error;
}

export async function openDatabase(dataDir: string): Promise<Database> {
  const path = databasePath(dataDir);
  try {
    const db = connect(path);
    await migrate(db);
    return db;
  } catch (cause) {
    throw new OperatorError(`Cannot open ${path}: ${(cause as Error).message}`, { cause });
  }
}
