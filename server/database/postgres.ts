// The community in PostgreSQL.
import { Kysely, PostgresDialect, sql, type PostgresPool } from 'kysely';
import pg from 'pg';
import Cursor from 'pg-cursor';
import { OperatorError } from '../OperatorError';
import type { Database, Tables } from './tables';

const CONNECT_TIMEOUT_MS = 4000;
/** Every connection of a server holds this advisory lock shared, and a restore takes it alone. */
export const SERVING_LOCK = 114_6236;

/** Names the database without its user or password. */
export function describePostgres(url: string): string {
  const { host, port, database } = new pg.Client(url);
  return `the PostgreSQL database "${database}" at ${host}:${port}`;
}

export function createPool(url: string, config: pg.PoolConfig = {}): pg.Pool {
  const types = new pg.TypeOverrides();
  // Counts and positions, which SQLite answers as numbers too.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: url,
    fallback_application_name: 'quran-audio',
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    types,
    ...config,
  });
  // A lost connection fails its queries, which is where it is reported. Unheard, it would end the process.
  const leaveToQueries = () => {};
  return pool
    .on('error', leaveToQueries)
    .on('connect', (client) => client.on('error', leaveToQueries));
}

export const connectPostgres = (pool: PostgresPool): Database =>
  new Kysely<Tables>({ dialect: new PostgresDialect({ pool, cursor: Cursor }) });

/** Any other encoding would refuse Arabic, or count its length in bytes. */
export async function requireUtf8(db: Database): Promise<void> {
  const { rows } = await sql<{ server_encoding: string }>`show server_encoding`.execute(db);
  const encoding = rows[0]?.server_encoding;
  if (encoding !== 'UTF8')
    throw new OperatorError(`its encoding is ${encoding}. Create it as UTF8.`);
}
