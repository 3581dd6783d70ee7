// The Socket.IO server. It admits members, and keeps them only while their session lasts.
import type { FastifyInstance } from 'fastify';
import { Server } from 'socket.io';
import type { CommunityEvents } from '@core/community';
import {
  bearerToken,
  readLiveSessions,
  resumeSession,
  type Session,
} from '../../accounts/sessions';
import { ApiError } from '../../ApiError';
import type { Serving } from '../../database/openForServing';
import { toApiError } from '../../errors';
import { repeat } from '../sideWork';
import { openRelay } from './relay';

/** Every socket is in this room, in one named by its member's uid, and in one by its token's hash. */
export const FEED = 'feed';

/** Sessions that a command or idleness ends are found by looking. */
const SESSION_CHECK_MS = 30_000;
const CHECKED_AT_ONCE = 500;

type NoEvents = Record<string, never>;
export type FeedRoom = Server<NoEvents, CommunityEvents, NoEvents, Session>;

export function openFeedRoom(app: FastifyInstance, { db, shared }: Serving): FeedRoom {
  // Closing the transports, unlike a disconnect, has clients reconnect and reload.
  const resetClients = () => io.sockets.sockets.forEach(({ conn }) => conn.close());
  const relay = shared && openRelay(shared.url, resetClients);
  const io: FeedRoom = new Server(app.server, {
    serveClient: false,
    // Clients send only their token.
    maxHttpBufferSize: 4096,
    connectTimeout: 10_000,
    adapter: relay?.adapter,
  });

  io.use(async (socket, next) => {
    const { auth, headers } = socket.handshake;
    try {
      socket.data = await resumeSession(db, auth.token ?? bearerToken(headers.authorization));
      if (socket.data.suspended) throw new ApiError('account_suspended');
    } catch (error) {
      const { body } = toApiError(error as Error, app.log);
      return next(Object.assign(new Error(body.message), { data: body }));
    }
    next();
  });
  io.on('connection', (socket) => socket.join([FEED, socket.data.uid, socket.data.tokenHash]));

  repeat(app, SESSION_CHECK_MS, async () => {
    const unchecked = [...io.sockets.sockets.values()];
    while (unchecked.length > 0) {
      const sockets = unchecked.splice(0, CHECKED_AT_ONCE);
      const sessions = await readLiveSessions(
        db,
        sockets.map(({ data }) => data.tokenHash),
      );
      const live = new Set(sessions.flatMap((row) => (row.suspendedAt ? [] : row.tokenHash)));
      for (const socket of sockets) if (!live.has(socket.data.tokenHash)) socket.disconnect(true);
    }
  });

  app.addHook('preClose', async () => void io.engine.close());
  app.addHook('onClose', async () => {
    await io.sockets.adapter.close();
    await relay?.close();
  });
  return io;
}
