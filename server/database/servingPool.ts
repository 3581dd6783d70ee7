// A server's connections to PostgreSQL. They give up quickly, and say when the database is away.
import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { DatabaseAway } from './DatabaseAway';
import { createPool, SERVING_LOCK } from './postgres';

const QUERY_TIMEOUT_MS = 5000;
/** Connection, resource and shutdown errors, timeouts, and a standby that takes no writes. */
const AWAY_STATES = /^(08|53|57|58|25006|25P03)/;

/** An error that PostgreSQL did not send came from the way there. */
export const meansAway = (error: unknown) =>
  !(error instanceof pg.DatabaseError) || AWAY_STATES.test(error.code ?? '');

export const createServingPool = (url: string, max: number) =>
  createPool(url, {
    max,
    query_timeout: QUERY_TIMEOUT_MS,
    statement_timeout: QUERY_TIMEOUT_MS,
    // A server that freezes must not keep its locks from the others.
    idle_in_transaction_session_timeout: 2 * QUERY_TIMEOUT_MS,
    async onConnect(client) {
      const { rows } = await client.query('select pg_try_advisory_lock_shared($1) as held', [
        SERVING_LOCK,
      ]);
      if (!rows[0].held) throw new Error('a restore is running');
    },
  });

/** Once a query finds the database away, the connection's state is unknown, so it is not used again. */
function guardClient(client: pg.PoolClient) {
  let away: DatabaseAway | undefined;
  return {
    async query(query: string | pg.QueryConfig, values?: unknown[]) {
      if (away) throw away;
      return client.query(query, values).catch((error: unknown) => {
        if (meansAway(error)) away = new DatabaseAway(error);
        throw away ?? error;
      });
    },
    release: (destroy?: boolean) => client.release(away ?? destroy),
  };
}

/** A pool that fails with `DatabaseAway` in an outage, and is used only once `prepare` has worked. */
export function guardPool(pool: pg.Pool, prepare: () => Promise<void>) {
  const connect = () =>
    prepare()
      .then(() => pool.connect())
      .then(guardClient, (error: unknown) => Promise.reject(new DatabaseAway(error)));
  const forKysely: PostgresPool = {
    // It lacks only the overload for cursors, which a server does not use.
    connect: connect as unknown as () => Promise<PostgresPoolClient>,
    end: () => pool.end(),
  };
  return {
    ...forKysely,
    async query(query: pg.QueryConfig) {
      const client = await connect();
      return client.query(query).finally(client.release);
    },
  };
}
