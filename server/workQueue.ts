import pLimit from 'p-limit';
import { ApiError } from './ApiError';

const RETRY_SECONDS = 10;

/** Runs costly work a few at a time, and answers 503 once too much of it is waiting. */
export function createWorkQueue({ atOnce, waiting }: { atOnce: number; waiting: number }) {
  const limit = pLimit(atOnce);
  let held = 0;
  return async <Result>(work: () => Promise<Result>): Promise<Result> => {
    if (held >= atOnce + waiting) {
      throw new ApiError('server_busy', { retryAfterSeconds: RETRY_SECONDS });
    }
    held++;
    return limit(work).finally(() => held--);
  };
}
