import type { FastifyRequest } from 'fastify';
import type { Session } from '../accounts/sessions';
import type { Database } from '../database/tables';
import type { Live } from './live/announcements';
import type { RateLimits } from './rateLimits';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes that need sign-in. */
    session: Session;
  }
  interface FastifyContextConfig {
    evenIfSuspended?: boolean;
  }
}

type Write = <Result>(
  request: FastifyRequest,
  change: (db: Database, uid: string) => Promise<Result>,
) => Promise<Result>;

/** What each group of routes is given. */
export interface Community {
  db: Database;
  live: Live;
  limits: RateLimits;
  isReciter(id: string): Promise<boolean>;
  /** Runs a change in one transaction, on behalf of the request's member. */
  write: Write;
  /** A `write` that removes what someone wrote, and leaves no copy of it in SQLite's log. */
  erase: Write;
}

export interface ById {
  Params: { id: string };
}

/** The methods of a switch, such as a like: repeating either changes nothing. */
export const DO_AND_UNDO = ['POST', 'DELETE'];
