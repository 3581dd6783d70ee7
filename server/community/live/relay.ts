// Carries live events between the servers that share a PostgreSQL database.
import { setTimeout as sleep } from 'node:timers/promises';
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import { createServingPool } from '../../database/servingPool';

/** A connection that was being opened as the server stopped is never given back. */
const CLOSE_WAIT_MS = 1000;

/** `onResumed` is called when it hears the other servers again, having missed what they sent. */
export function openRelay(url: string, onResumed: () => void) {
  // One connection sends, so that events keep their order.
  const [sending, listening] = [createServingPool(url, 1), createServingPool(url, 1)];
  let hasTried = false;

  async function connect() {
    const isRetry = hasTried;
    hasTried = true;
    const client = await listening.connect();
    // The adapter asks for another when one is lost, and never gives the lost one back.
    client.once('end', () => client.release(true));
    if (isRetry) onResumed();
    return client;
  }

  const query = (text: string, values?: unknown[]) => sending.query(text, values);

  return {
    adapter: createAdapter({ connect, query } as pg.Pool),
    close: () =>
      Promise.race([
        Promise.all([sending.end(), listening.end()]),
        sleep(CLOSE_WAIT_MS, null, { ref: false }),
      ]),
  };
}
