// The same database over libsql, since expo-sqlite runs in neither Vitest nor Jest.
// In Jest: jest.mock('@/device/database', () => require('@/device/database/testing')).
import Sqlite from 'libsql';
import type { Connection, Migrations, OpenDatabase } from '../Database';
import { prepareDatabase } from '../prepareDatabase';

function connect(path: string): Connection {
  const sqlite = new Sqlite(path);
  return {
    run: async (sql, params = []) => sqlite.prepare(sql).run([...params]).changes,
    all: async (sql, params = []) => sqlite.prepare(sql).all([...params]) as never[],
    runScript: async (sql) => void sqlite.exec(sql),
    close: async () => void sqlite.close(),
  };
}

/** Opens a file on disk, for tests of restarts and upgrades. */
export const openDatabaseFile = (path: string, migrations: Migrations) =>
  prepareDatabase(connect(path), migrations);

/** Opens a new, empty database in memory. */
export const openDatabase: OpenDatabase = (_name, migrations) =>
  openDatabaseFile(':memory:', migrations);
