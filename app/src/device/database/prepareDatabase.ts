// Migrations, transactions and batching over a bare connection. expo-sqlite's own transactions
// either let other queries in or, when exclusive, are missing on the web.
import pLimit from 'p-limit';
import { CodedError } from '@/failures/Failure';
import { logged } from '@/failures/log';
import type { Connection, Database, Migrations, Queries } from './Database';

const VALUES_PER_INSERT = 2000;

async function atomically<Result>(connection: Connection, work: () => Promise<Result>) {
  await connection.runScript('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.runScript('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and the first error is the one to report.
    await connection.runScript('ROLLBACK').catch(logged('rolling back'));
    throw error;
  }
}

async function migrate(connection: Connection, migrations: Migrations) {
  const [row] = await connection.all<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > migrations.length) throw new CodedError('dataFromLaterRelease');
  if (version === migrations.length) return;
  await atomically(connection, async () => {
    for (const script of migrations.slice(version)) await connection.runScript(script);
    await connection.runScript(`PRAGMA user_version = ${migrations.length}`);
  });
}

const queriesOver = (connection: Connection): Queries => ({
  run: connection.run,
  all: connection.all,
  async insertMany(insert, rows) {
    const [first] = rows;
    if (!first) return;
    const placeholders = `(${first.map(() => '?').join()})`;
    const batchSize = Math.floor(VALUES_PER_INSERT / first.length);
    for (let start = 0; start < rows.length; start += batchSize) {
      const batch = rows.slice(start, start + batchSize);
      await connection.run(
        `${insert} VALUES ${batch.map(() => placeholders).join()}`,
        batch.flat(),
      );
    }
  },
});

export async function prepareDatabase(
  connection: Connection,
  migrations: Migrations,
): Promise<Database> {
  try {
    await migrate(connection, migrations);
    await connection.runScript('PRAGMA foreign_keys = ON');
  } catch (error) {
    await connection.close();
    throw error;
  }
  const inTurn = pLimit(1);
  const queries = queriesOver(connection);
  const transaction: Database['transaction'] = (work) =>
    inTurn(() => atomically(connection, () => work(queries)));
  return {
    transaction,
    run: (sql, params) => inTurn(() => queries.run(sql, params)),
    all: (sql, params) => inTurn(() => queries.all(sql, params)),
    insertMany: (insert, rows) => transaction(() => queries.insertMany(insert, rows)),
  };
}
