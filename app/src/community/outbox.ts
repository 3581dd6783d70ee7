// Sends pending posts in the order they were written, and keeps trying until each has an answer.
import { SIGNED_OUT, type PostContent } from '@core/community';
import type { Network } from '@/device/network/Network';
import type { Failure } from '@/failures/Failure';

const RETRY_DELAYS_MS = [2000, 8000, 30_000];

/** The server understood and said no, so sending the same again is pointless. */
const isRefusal = ({ status = 0 }: Failure) => status >= 400 && status < 500;

interface Parts {
  network: Network;
  /** The signed-in member's oldest post that has had no answer. */
  next(): PostContent | undefined;
  /** Rejects with a Failure. */
  send(post: PostContent): Promise<unknown>;
  onSent(id: string): void;
  onRefused(id: string, failure: Failure): void;
}

export function createOutbox({ network, next, send, onSent, onRefused }: Parts) {
  let sending = Promise.resolve();
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  async function sendAll(): Promise<void> {
    clearTimeout(retry);
    for (let post = next(); post && network.current().online; post = next()) {
      try {
        await send(post);
        onSent(post.id);
      } catch (thrown) {
        const failure = thrown as Failure;
        // After a 401 the post waits for its author to sign in again.
        if (failure.code === SIGNED_OUT) return;
        if (!isRefusal(failure)) {
          retry = setTimeout(flush, RETRY_DELAYS_MS[failures++] ?? RETRY_DELAYS_MS.at(-1));
          return;
        }
        onRefused(post.id, failure);
      }
      failures = 0;
    }
  }

  /** Resolves once every post that is waiting now has had its chance. */
  const flush = () => (sending = sending.then(sendAll));

  network.subscribe(({ online }) => {
    failures = 0;
    if (online) void flush();
  });
  return { flush };
}
