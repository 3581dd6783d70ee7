// Fetches many files, a few at once. One that fails gives up its place while it waits to be retried.
import pLimit from 'p-limit';
import type { MediaFile } from '@core/media';
import { NotEnoughStorageError } from '@/device/transfer/Transfer';
import { toFailure, type Failure } from '@/failures/Failure';
import { withRetries, type Job } from './job';
import type { AudioPack } from './pack';

/** With the retries, leaves two of a browser's six connections to playback. */
const FILES_AT_ONCE = 3;
const RETRIES_AT_ONCE = 1;

interface Steps {
  attempt(file: MediaFile): Promise<void>;
  /** Rejects when the fault lies with the server rather than with one file. */
  checkServer(): Promise<void>;
}

export interface FailedFile {
  name: string;
  cause: Failure;
}

/** Answers the files that could not be had. A full disk or an absent server fails the job. */
export async function fetchEach(job: Job<AudioPack>, files: MediaFile[], steps: Steps) {
  const failed: FailedFile[] = [];
  const running: Promise<void>[] = [];
  const asRetry = pLimit(RETRIES_AT_ONCE);

  async function fetchOne(file: MediaFile, givePlaceUp: () => void): Promise<void> {
    let hasPlace = true;
    let serverFault: unknown;
    const attempt = async () => job.signal.aborted || (await steps.attempt(file));
    async function afterFailure(): Promise<void> {
      serverFault = await steps.checkServer().catch((fault: unknown) => fault);
      // While the server is away, other files would only fail too.
      if (serverFault) return;
      hasPlace = false;
      givePlaceUp();
    }
    try {
      await withRetries(
        job,
        file.bytes,
        () => (hasPlace ? attempt() : asRetry(attempt)),
        afterFailure,
      );
    } catch (error) {
      if (error instanceof NotEnoughStorageError) job.fail(error);
      else if (serverFault) job.fail(serverFault);
      else failed.push({ name: file.name, cause: toFailure(error, 'detail') });
    } finally {
      givePlaceUp();
    }
  }

  let next = 0;
  async function work(): Promise<void> {
    while (next < files.length && !job.signal.aborted) {
      await new Promise<void>((free) => running.push(fetchOne(files[next++]!, free)));
    }
  }
  await Promise.all(Array.from({ length: FILES_AT_ONCE }, work));
  await Promise.all(running);
  return failed;
}
