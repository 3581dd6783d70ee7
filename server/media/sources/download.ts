// Requests to the archives that a library file names. Only an import makes them.
import type { ReadableStream } from 'node:stream/web';
import { setTimeout as sleep } from 'node:timers/promises';
import pRetry, { AbortError } from 'p-retry';
import { isSystemError, OperatorError } from '../../OperatorError';
import { tooLarge } from '../limits';

/** The archive is down or refusing, so asking it for more files would be rude and useless. */
export class ArchiveFailure extends OperatorError {}

export interface Patience {
  /** Doubles with each retry. */
  firstRetryMs: number;
  stallMs: number;
}

const RETRIES = 4;
const LONGEST_RETRY_AFTER_MS = 120_000;
export const USUAL_PATIENCE: Patience = { firstRetryMs: 1000, stallMs: 30_000 };

export const isUrl = (location: string) => /^https?:\/\//i.test(location);

type Consume<T> = (chunks: AsyncIterable<Uint8Array>) => Promise<T>;

class BusyArchive extends Error {
  readonly retryAfterMs: number;

  constructor({ status, headers }: Response) {
    super(`it answered ${status}`);
    const asked = headers.get('retry-after') ?? '';
    const ms = /^\d+$/.test(asked) ? Number(asked) * 1000 : Date.parse(asked) - Date.now();
    this.retryAfterMs = Math.min(ms > 0 ? ms : 0, LONGEST_RETRY_AFTER_MS);
  }
}

async function attempt<T>(url: string, limit: number, stallMs: number, consume: Consume<T>) {
  const request = new AbortController();
  const stall = setTimeout(() => request.abort(new Error('it stopped answering')), stallMs);
  async function* chunksOf(response: Response) {
    let received = 0;
    for await (const chunk of (response.body as ReadableStream<Uint8Array> | null) ?? []) {
      stall.refresh();
      if ((received += chunk.length) > limit) throw tooLarge(limit);
      yield chunk;
    }
  }
  try {
    const headers = { 'user-agent': 'quran-audio' };
    const response = await fetch(url, { headers, signal: request.signal });
    const { status } = response;
    if (status === 404 || status === 410) return undefined;
    if (status === 408 || status === 429 || status >= 500) throw new BusyArchive(response);
    if (!response.ok) throw new ArchiveFailure(`${new URL(url).host} refused it (${status})`);
    if (Number(response.headers.get('content-length')) > limit) throw tooLarge(limit);
    return await consume(chunksOf(response));
  } finally {
    clearTimeout(stall);
    request.abort();
  }
}

/** fetch wraps network errors, so a bare system error comes from our own disk. */
const isFinal = (error: unknown): boolean => error instanceof OperatorError || isSystemError(error);

/** Resolves to undefined when the archive has no such file. */
export async function download<T>(
  url: string,
  limit: number,
  { firstRetryMs, stallMs }: Patience,
  consume: Consume<T>,
): Promise<T | undefined> {
  if (!URL.canParse(url)) throw new ArchiveFailure(`${url} is not a valid address`);
  let lastFailure: Error | undefined;
  const tryOnce = async () => {
    if (lastFailure instanceof BusyArchive) await sleep(lastFailure.retryAfterMs);
    // p-retry gives up on a TypeError, which is how fetch reports a dropped connection.
    return attempt(url, limit, stallMs, consume).catch((error: Error) => {
      lastFailure = error;
      if (isFinal(error)) throw new AbortError(error);
      const { message } = error.cause instanceof Error && error.cause.message ? error.cause : error;
      throw new ArchiveFailure(`${new URL(url).host} failed ${RETRIES + 1} times (${message})`);
    });
  };
  return pRetry(tryOnce, { retries: RETRIES, minTimeout: firstRetryMs });
}
