// What the fetching of one pack works with, and the two rules that every kind of pack obeys.
import type { EditionText } from '@core/media';
import type { Files } from '@/device/files/Files';
import { NotEnoughStorageError, type Transfer } from '@/device/transfer/Transfer';
import type { MediaRequest } from '@/library/fetchMedia';
import type { DownloadPack, TextSource } from './pack';

export interface DownloadDevices {
  files: Files;
  transfer: Transfer;
  /** Makes an address from the catalogue absolute. */
  resolveUrl(url: string): string;
  fetchText(url: string, request: MediaRequest): Promise<string>;
  md5Of(bytes: Uint8Array): Promise<string>;
  editions: {
    install(source: TextSource, text: EditionText): Promise<void>;
    remove(id: string): Promise<void>;
  };
}

export interface Job<Pack extends DownloadPack> extends DownloadDevices {
  /** As it is now: the listener may ask for more while the job runs. */
  pack(): Pack;
  update(changes: Partial<Pack>): void;
  signal: AbortSignal;
  /** Aborts `signal` and fails the pack. */
  fail(error: unknown): void;
}

const RETRY_DELAYS_MS = [2_000, 8_000, 30_000];
const SPACE_MARGIN_PERCENT = 10;

export async function requireSpace(transfer: Transfer, bytes: number): Promise<void> {
  const needed = (bytes * (100 + SPACE_MARGIN_PERCENT)) / 100;
  if ((await transfer.freeBytes()) < needed) throw new NotEnoughStorageError();
}

const waitUnlessAborted = (delayMs: number, signal: AbortSignal) =>
  new Promise<void>((resolve) => {
    const finish = () => {
      clearTimeout(timer);
      signal.removeEventListener('abort', finish);
      resolve();
    };
    const timer = setTimeout(finish, delayMs);
    signal.addEventListener('abort', finish);
  });

/** Makes up to four attempts at fetching a file of `bytes`, and throws what the last one threw. */
export async function withRetries<Result>(
  { signal, transfer }: Pick<Job<DownloadPack>, 'signal' | 'transfer'>,
  bytes: number,
  attempt: () => Promise<Result>,
  afterFailure?: () => Promise<void>,
): Promise<Result> {
  for (let failures = 0; !signal.aborted; failures++) {
    try {
      return await attempt();
    } catch (error) {
      if (signal.aborted || error instanceof NotEnoughStorageError) throw error;
      // Phones report a full disk like any other failure.
      await requireSpace(transfer, bytes);
      const delayMs = RETRY_DELAYS_MS[failures];
      const waiting = delayMs && !signal.aborted && waitUnlessAborted(delayMs, signal);
      await Promise.all([waiting, afterFailure?.()]);
      if (!delayMs) throw error;
    }
  }
  throw new Error('Stopped');
}
