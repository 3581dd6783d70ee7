// Opens the community's database: PostgreSQL when the settings name one, or else the SQLite file.
import { existsSync } from 'node:fs';
import { OperatorError } from '../OperatorError';
import type { Settings } from '../settings';
import { unseal } from './backup/seal';
import { causeOf } from './DatabaseAway';
import { migrate } from './migrate';
import { connectPostgres, createPool, describePostgres, requireUtf8 } from './postgres';
import { connectSqlite, databasePath } from './sqlite';
import type { Database } from './tables';

export type DatabaseSettings = Pick<Settings, 'dataDir' | 'databaseUrl'>;

export const describeDatabase = ({ dataDir, databaseUrl }: DatabaseSettings) =>
  databaseUrl ? describePostgres(databaseUrl) : databasePath(dataDir);

/** False when opening it would only make an empty file, as after a mistyped DATA_DIR. */
export const mayHoldCommunity = ({ dataDir, databaseUrl }: DatabaseSettings) =>
  databaseUrl !== undefined || existsSync(databasePath(dataDir));

/** Creates or upgrades its tables as needed, unless it is to be left `asFound`. */
export async function openDatabase(
  settings: DatabaseSettings,
  { asFound = false } = {},
): Promise<Database> {
  const { dataDir, databaseUrl } = settings;
  let db: Database | undefined;
  try {
    db = databaseUrl
      ? connectPostgres(createPool(databaseUrl))
      : connectSqlite(databasePath(dataDir));
    await (databaseUrl ? requireUtf8(db) : unseal(db));
    if (!asFound) await migrate(db);
    return db;
  } catch (cause) {
    await db?.destroy();
    throw new OperatorError(`Cannot open ${describeDatabase(settings)}: ${causeOf(cause)}`, {
      cause,
    });
  }
}

export async function closeAfter<Result>(db: Database, work: (db: Database) => Promise<Result>) {
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}
