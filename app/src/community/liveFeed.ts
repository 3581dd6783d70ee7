// The connection to the server's feed room. Socket.IO reconnects by itself, with backoff.
import { io } from 'socket.io-client';
import type { ErrorBody } from '@core/apiErrors';
import { SIGNED_OUT, type CommunityEvents } from '@core/community';
import { SERVER_URL } from '@/device/serverUrl';
import { logProblem } from '@/failures/log';
import { readToken } from './token';

const REFUSED_RETRY_MS = 10_000;

interface Listeners {
  events: CommunityEvents;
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
  let retry: ReturnType<typeof setTimeout> | undefined;
  socket.on('connect_error', ({ data }: Error & { data?: ErrorBody }) => {
    if (data?.code === SIGNED_OUT || data?.code === 'account_suspended') onRejected();
    // Socket.IO gives up on a refusal, even one that will pass, such as the database being away.
    else if (!socket.active)
      retry = setTimeout(() => socket.connect(), REFUSED_RETRY_MS * (0.5 + Math.random()));
  });
  return () => {
    clearTimeout(retry);
    socket.close();
  };
}
