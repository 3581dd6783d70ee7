import type { FastifyRequest } from 'fastify';
import type { Session } from '../accounts/sessions';
import type { Database } from '../database/tables';
import type { FeedRoom } from './feedRoom';
import type { RateLimits } from './rateLimits';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes that need sign-in. */
    session: Session;
  }
}

/** What each group of routes is given. */
export interface Community {
  db: Database;
  room: FeedRoom;
  limits: RateLimits;
  isReciter(id: string): Promise<boolean>;
  /** Runs a change in one transaction, on behalf of the request's member. */
  write<Result>(
    request: FastifyRequest,
    change: (db: Database, uid: string) => Promise<Result>,
  ): Promise<Result>;
}

export interface ById {
  Params: { id: string };
}
