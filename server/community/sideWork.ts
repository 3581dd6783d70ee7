// Work whose failure must fail no request.
import type { FastifyInstance } from 'fastify';
import { isDatabaseAway } from '../database/DatabaseAway';

/** An outage is logged by the requests that meet it. */
export const atBest = (app: FastifyInstance, work: () => Promise<unknown>): Promise<unknown> =>
  work().catch((error: unknown) => isDatabaseAway(error) || app.log.error(error));

/** Until the server closes. */
export function repeat(app: FastifyInstance, everyMs: number, work: () => Promise<unknown>): void {
  const timer = setInterval(() => atBest(app, work), everyMs);
  app.addHook('preClose', async () => clearInterval(timer));
}
