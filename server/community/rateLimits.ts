// Limits that pass within the hour, in fixed windows. They are counted in PostgreSQL where servers
// share one, and otherwise in memory. Routes outside the community never meet one.
import { createHash } from 'node:crypto';
import { RateLimiterMemory, RateLimiterPostgres } from 'rate-limiter-flexible';
import type { PassingLimit } from '@core/apiErrors';
import { ApiError } from '../ApiError';
import type { Serving } from '../database/openForServing';

const RATES: Record<PassingLimit, [max: number, minutes: number]> = {
  requests: [600, 1],
  comments: [60, 1],
  searches: [120, 1],
  avatars: [30, 60],
  sign_ups: [200, 60],
  wrong_passwords: [10, 15],
  wrong_passwords_from_address: [300, 15],
  wrong_passwords_for_account: [100, 15],
};

const isWrongPassword = (error: unknown) =>
  error instanceof ApiError && ['wrong_credentials', 'wrong_password'].includes(error.body.code);

export function createRateLimits({ shared }: Serving) {
  // One counter serves every limit: each names its own window.
  const options = { points: 1, duration: 60 };
  const counter = shared
    ? new RateLimiterPostgres({
        ...options,
        storeClient: shared,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
      })
    : new RateLimiterMemory(options);

  /** Answers a way to give it back. */
  async function spend(limit: PassingLimit, spender: string) {
    const [max, windowMinutes] = RATES[limit];
    const window = { customDuration: windowMinutes * 60 };
    // A password is sometimes typed as the username, and must not be stored.
    const key = createHash('sha256').update(`${limit} ${spender}`).digest('base64url');
    const refund = () => counter.reward(key, 1, window);
    const { consumedPoints, msBeforeNext } = await counter.penalty(key, 1, window);
    if (consumedPoints <= max) return refund;
    // A request that is turned away is not an attempt.
    await refund();
    const retryAfterSeconds = Math.max(1, Math.ceil(msBeforeNext / 1000));
    const minutes = Math.ceil(retryAfterSeconds / 60);
    throw new ApiError('too_many_requests', { limit, minutes, retryAfterSeconds });
  }

  /** Counted before the check and given back unless it was wrong, so guessing in parallel gains nothing. */
  async function guess<Result>(address: string, username: string, check: () => Promise<Result>) {
    let refunds = [] as Awaited<ReturnType<typeof spend>>[];
    try {
      // Narrowest first: one guesser is stopped before using up the member's own allowance.
      refunds.push(await spend('wrong_passwords', `${address} ${username}`));
      refunds.push(await spend('wrong_passwords_from_address', address));
      refunds.push(await spend('wrong_passwords_for_account', username));
      return await check();
    } catch (error) {
      if (isWrongPassword(error)) refunds = [];
      throw error;
    } finally {
      await Promise.allSettled(refunds.map((refund) => refund()));
    }
  }

  return { spend, guess };
}

export type RateLimits = ReturnType<typeof createRateLimits>;
