import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createFakeNetwork } from '@/device/network/testing/fakeNetwork';
import { createOutbox } from './outbox';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function setUp(...ids) {
  const waiting = ids.map((id) => ({ id }));
  const outcomes = [];
  const settle = (outcome) => (outcomes.push(outcome), waiting.shift());
  const network = createFakeNetwork();
  const send = vi.fn(async () => {});
  const { flush } = createOutbox({
    network,
    send,
    next: () => waiting[0],
    onAnswered: ({ id }, refusal) =>
      settle(refusal ? `${id} refused: ${refusal.code}` : `${id} sent`),
  });
  return { flush, network, send, outcomes };
}

test('sends each post once and in order, however often it is asked', async () => {
  const { flush, send, outcomes } = setUp('a', 'b');
  await Promise.all([flush(), flush(), flush()]);
  expect([outcomes, send.mock.calls.length]).toEqual([['a sent', 'b sent'], 2]);
});

test('waits while offline, and sends when the connection returns', async () => {
  const { flush, network, send, outcomes } = setUp('a');
  network.set({ online: false });
  await flush();
  await vi.runAllTimersAsync();
  expect(send).not.toHaveBeenCalled();
  network.set({ online: true });
  await vi.advanceTimersByTimeAsync(0);
  expect(outcomes).toEqual(['a sent']);
});

test('retries an unreachable or failing server after 2, 8 and then every 30 seconds', async () => {
  const { flush, send, outcomes } = setUp('a', 'b');
  const start = Date.now();
  const seconds = [];
  send.mockImplementation(async () => {
    seconds.push((Date.now() - start) / 1000);
    if (seconds.length <= 4) throw { code: 'down', status: seconds.length % 2 ? 503 : undefined };
  });
  await flush();
  await vi.runAllTimersAsync();
  expect([seconds, outcomes]).toEqual([
    [0, 2, 10, 40, 70, 70],
    ['a sent', 'b sent'],
  ]);
});

test.each([
  { status: 400, code: 'no_such_reciter' },
  { status: 429, code: 'refusedWithStatus' },
  { status: 429, code: 'daily_post_limit', facts: { retryAfterSeconds: 60 } },
])('the refusal %j is not retried and does not hold up the next post', async (refusal) => {
  const { flush, send, outcomes } = setUp('a', 'b');
  send.mockRejectedValueOnce(refusal);
  await flush();
  await vi.runAllTimersAsync();
  expect(outcomes).toEqual([`a refused: ${refusal.code}`, 'b sent']);
});

test.each([
  [{ status: 408, code: 'request_timeout' }, 2],
  [{ status: 429, code: 'too_many_requests', facts: { retryAfterSeconds: 45 } }, 45],
])('%j is a delay of %i seconds', async (failure, seconds) => {
  const { flush, send, outcomes } = setUp('a');
  send.mockRejectedValueOnce(failure);
  await flush();
  await vi.advanceTimersByTimeAsync(seconds * 1000 - 1);
  expect(outcomes).toEqual([]);
  await vi.advanceTimersByTimeAsync(1);
  expect(outcomes).toEqual(['a sent']);
});

test('after a 401 the post stays, with no retry', async () => {
  const { flush, send, outcomes } = setUp('a');
  send.mockRejectedValue({ status: 401, code: 'signed_out', message: 'Sign in' });
  await flush();
  expect([outcomes, vi.getTimerCount()]).toEqual([[], 0]);
});
