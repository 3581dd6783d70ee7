// Each limiter counts in memory, in fixed windows. Routes outside the community never meet one.
import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { loginSchema } from '@core/communitySchemas';
import { ApiError } from '../ApiError';
import { parseInput } from './parseInput';

const MINUTE_MS = 60_000;
const KEYS_KEPT = 100_000;

const address = (request: FastifyRequest) => normalizeIP(request.ip);
const member = (request: FastifyRequest) => request.session.uid;
const username = (request: FastifyRequest) => parseInput(loginSchema, request.body).username;
const addressAndUsername = (request: FastifyRequest) => `${address(request)} ${username(request)}`;

export function createRateLimits(app: FastifyInstance) {
  function limiter(what: string, max: number, minutes: number, keyGenerator: typeof address) {
    const options = { max, timeWindow: minutes * MINUTE_MS, keyGenerator, cache: KEYS_KEPT };
    const count = app.createRateLimit(options);
    const refund = (request: FastifyRequest) => count(request, { refund: true });
    return {
      refund,
      async spend(request: FastifyRequest, reply: FastifyReply) {
        const result = await count(request);
        if (result.isAllowed || !result.isExceeded) return;
        // A request that is turned away is not an attempt.
        await refund(request);
        const wait = Math.ceil(result.ttl / MINUTE_MS);
        reply.header('retry-after', result.ttlInSeconds);
        const message = `Too many ${what}. Try again in ${wait} minute${wait === 1 ? '' : 's'}.`;
        throw new ApiError(429, 'too_many_requests', message);
      },
    };
  }

  return {
    signUps: limiter('sign-ups from this address', 200, 60, address),
    // Narrowest first: one guesser is stopped before using up the member's own allowance.
    signIns: [
      limiter('wrong passwords', 10, 15, addressAndUsername),
      limiter('wrong passwords from this address', 300, 15, address),
      limiter('wrong passwords for this account', 100, 15, username),
    ],
    requests: limiter('requests', 600, 1, member),
    comments: limiter('comments', 60, 1, member),
    avatars: limiter('picture uploads', 30, 60, member),
  };
}

export type RateLimits = ReturnType<typeof createRateLimits>;
