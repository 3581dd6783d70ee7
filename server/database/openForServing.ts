// The database as a server holds it.
import type pg from 'pg';
import { OperatorError } from '../OperatorError';
import { openDatabase, type DatabaseSettings } from './openDatabase';
import { connectPostgres } from './postgres';
import { createServingPool, guardPool, meansAway } from './servingPool';
import type { Database } from './tables';

const CONNECTIONS = 10;

export interface Serving {
  db: Database;
  /** Set on PostgreSQL, where other servers may share it. */
  shared?: { url: string; query(query: pg.QueryConfig): Promise<pg.QueryResult> };
}

/** A server starts while PostgreSQL is away, and serves media until it is back. A wrong setting stops it. */
export async function openForServing(settings: DatabaseSettings): Promise<Serving> {
  const url = settings.databaseUrl;
  if (!url) return { db: await openDatabase(settings) };

  let migrated: Promise<void> | undefined;
  const prepare = () =>
    (migrated ??= openDatabase(settings).then(
      (db) => db.destroy(),
      (error: unknown) => {
        migrated = undefined;
        throw error;
      },
    ));
  await prepare().catch((error: OperatorError) => {
    const { cause } = error;
    if (cause instanceof OperatorError || !meansAway(cause)) throw error;
    console.error(`${error.message}\nThe community answers 503 until it is back.`);
  });
  const pool = guardPool(createServingPool(url, CONNECTIONS), prepare);
  return { db: connectPostgres(pool), shared: { url, query: pool.query } };
}
