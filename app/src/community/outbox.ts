// Sends what is waiting in the order it was written, and keeps trying until each has an answer.
import { SIGNED_OUT } from '@core/community';
import type { Network } from '@/device/network/Network';
import { toFailure, type Failure } from '@/failures/Failure';

const RETRY_DELAYS_MS = [2000, 8000, 30_000];
const LONGEST_WAIT_MS = 60 * 60 * 1000;

/** The server understood and said no. A timeout, or a limit that will soon pass, is only a delay. */
function isRefusal({ status = 0, code, facts }: Failure): boolean {
  if (status === 429) return code === 'daily_post_limit' || facts?.retryAfterSeconds === undefined;
  return status >= 400 && status < 500 && status !== 408;
}

interface Parts<Item> {
  network: Network;
  /** The oldest that has had no answer. */
  next(): Item | undefined;
  send(item: Item): Promise<unknown>;
  /** It must take the item out of `next`'s way. */
  onAnswered(item: Item, refusal?: Failure): void;
}

export function createOutbox<Item>({ network, next, send, onAnswered }: Parts<Item>) {
  let sending = Promise.resolve();
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function retryLater({ facts }: Failure): void {
    const askedMs = Math.min(Number(facts?.retryAfterSeconds ?? 0) * 1000, LONGEST_WAIT_MS);
    const ownMs = RETRY_DELAYS_MS[Math.min(failures++, RETRY_DELAYS_MS.length - 1)]!;
    retry = setTimeout(flush, Math.max(askedMs, ownMs));
  }

  async function sendAll(): Promise<void> {
    clearTimeout(retry);
    for (let item = next(); item && network.current().online; item = next()) {
      const failure = await send(item).then(() => undefined, toFailure);
      // After a 401 it waits for its author to sign in again.
      if (failure?.code === SIGNED_OUT) return;
      if (failure && !isRefusal(failure)) return retryLater(failure);
      failures = 0;
      onAnswered(item, failure);
    }
  }

  /** Resolves once everything that is waiting now has had its chance. */
  const flush = () => (sending = sending.then(sendAll));

  network.subscribe(({ online }) => {
    failures = 0;
    if (online) void flush();
  });
  return { flush };
}
