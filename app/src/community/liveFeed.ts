// The connection to the server's feed room. Socket.IO reconnects by itself, with backoff.
import { io } from 'socket.io-client';
import { SIGNED_OUT, type FeedEvents } from '@core/community';
import { SERVER_URL } from '@/device/serverUrl';
import { logProblem } from '@/failures/log';
import { readToken } from './token';

interface Listeners {
  events: FeedEvents;
  /** Events before this moment were missed. */
  onJoined(): void;
  /** The server no longer accepts the session. */
  onRejected(): void;
}

/** Listens as this member until the returned function is called. */
export function joinFeed(uid: string, { events, onJoined, onRejected }: Listeners): () => void {
  const socket = io(SERVER_URL, {
    forceNew: true,
    transports: ['websocket', 'polling'],
    tryAllTransports: true,
    reconnectionDelay: 1000,
    reconnectionDelayMax: 30_000,
    auth: (give) =>
      void readToken(uid).then(
        (token) => give({ token }),
        (error) => {
          logProblem('reading the token', error);
          give({});
        },
      ),
  });
  for (const [name, listener] of Object.entries(events)) socket.on(name, listener);
  socket.on('connect', onJoined);
  socket.on('disconnect', (reason) => reason === 'io server disconnect' && onRejected());
  socket.on('connect_error', (error: Error & { data?: { code?: string } }) => {
    if (error.data?.code === SIGNED_OUT) onRejected();
  });
  return () => void socket.close();
}
