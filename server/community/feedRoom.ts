// The Socket.IO room that tells signed-in members what has changed in the feed.
import type { FastifyInstance } from 'fastify';
import { Server } from 'socket.io';
import type { FeedEvents, Post } from '@core/community';
import {
  bearerToken,
  findSession,
  isSessionLive,
  signedOut,
  type Session,
} from '../accounts/sessions';
import type { Database } from '../database/tables';

const ROOM = 'feed';
/** The password command runs in another process, so the sessions it ends are found by looking. */
const SESSION_CHECK_MS = 30_000;

type NoEvents = Record<string, never>;

export function openFeedRoom(app: FastifyInstance, db: Database) {
  const io = new Server<NoEvents, FeedEvents, NoEvents, Session>(app.server, {
    serveClient: false,
    // Clients send only their token.
    maxHttpBufferSize: 4096,
    connectTimeout: 10_000,
  });

  io.use((socket, next) => {
    const { auth, headers } = socket.handshake;
    findSession(db, auth.token ?? bearerToken(headers.authorization)).then((session) => {
      if (session) {
        socket.data = session;
        return next();
      }
      const { code, message } = signedOut();
      next(Object.assign(new Error(message), { data: { code, message } }));
    }, next);
  });
  io.on('connection', (socket) => socket.join([ROOM, socket.data.uid]));

  /** Disconnects the sockets, of one member or of all, whose session no longer exists. */
  async function dropEndedSessions(uid?: string): Promise<void> {
    for (const socket of io.sockets.sockets.values()) {
      if (uid !== undefined && socket.data.uid !== uid) continue;
      if (!(await isSessionLive(db, socket.data))) socket.disconnect(true);
    }
  }

  const checks = setInterval(() => dropEndedSessions().catch(console.error), SESSION_CHECK_MS);
  app.addHook('preClose', async () => {
    clearInterval(checks);
    // Closing the transports, unlike a disconnect, lets clients reconnect after a restart.
    io.engine.close();
  });

  async function announcePost(post: Post): Promise<void> {
    const followers = await db
      .selectFrom('follows')
      .select('followerUid')
      .where('followeeUid', '=', post.authorUid)
      .execute();
    const uids = [post.authorUid, ...followers.map(({ followerUid }) => followerUid)];
    const news = { ...post, likedByMe: false };
    io.to(uids).emit('post:new', { ...news, inFollowing: true });
    io.to(ROOM)
      .except(uids)
      .emit('post:new', { ...news, inFollowing: false });
  }

  const members = io.to(ROOM);
  return { emit: members.emit.bind(members), announcePost, dropEndedSessions };
}

export type FeedRoom = ReturnType<typeof openFeedRoom>;
