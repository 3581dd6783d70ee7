// Stands in for expo-sqlite's native module, as its Swift and Kotlin sources behave, so that the
// library's own JavaScript runs. The SQL runs on libsql.
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Sqlite from 'libsql';
import { Platform } from 'react-native';
import type { SqlValue } from '../Database';

/** Android binds a whole number as an integer. iOS binds a double, and text up to its first NUL. */
function bound(value: SqlValue) {
  if (Platform.OS === 'ios') return typeof value === 'string' ? value.split('\0')[0] : value;
  return Number.isInteger(value) ? BigInt(value!) : value;
}

/** Native calls run on another thread. */
const inBackground = () => new Promise((resolve) => setImmediate(resolve));

class NativeStatement {
  prepared!: Sqlite.Statement;
  private rows: unknown[][] = [];
  private failure: unknown;

  async runAsync({ sqlite }: NativeDatabase, params: Record<number, SqlValue>) {
    await inBackground();
    const values = Object.values(params).map(bound);
    try {
      if (this.prepared.columns().length === 0) this.prepared.run(values);
      else this.rows = this.prepared.raw().all(values) as unknown[][];
    } catch (error) {
      throw (this.failure = error);
    }
    const [changes] = sqlite.prepare('SELECT changes()').raw().get() as number[];
    return { changes, firstRowValues: this.rows.shift() ?? [] };
  }

  getAllAsync = async () => this.rows.splice(0);
  getColumnNamesAsync = async () => this.prepared.columns().map(({ name }) => name);

  /** SQLite reports a failed step once more here. */
  async finalizeAsync() {
    if (this.failure) throw this.failure;
  }
}

class NativeDatabase {
  readonly sqlite: Sqlite.Database;

  constructor(path: string) {
    this.sqlite = new Sqlite(path);
    // libsql, unlike SQLite, starts with them on.
    this.sqlite.exec('PRAGMA foreign_keys = OFF');
  }

  initAsync = inBackground;
  closeAsync = async () => void this.sqlite.close();
  execAsync = (sql: string) => inBackground().then(() => void this.sqlite.exec(sql));

  async prepareAsync(statement: NativeStatement, sql: string) {
    statement.prepared = this.sqlite.prepare(sql);
  }
}

export const nativeSqlite = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: mkdtempSync(join(tmpdir(), 'sqlite-')),
  ensureDatabasePathExistsAsync: inBackground,
};
