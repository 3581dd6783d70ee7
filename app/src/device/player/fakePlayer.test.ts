import { afterEach, beforeEach, test, vi } from 'vitest';
import { FakePlayer } from './testing/FakePlayer';
import { playerContract } from './testing/playerContract';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test.each(Object.entries(playerContract))('the fake player %s', (_, check) =>
  check({
    player: new FakePlayer(async (url) => ({ durationMs: JSON.parse(url) })),
    urlOf: String,
    brokenUrl: 'broken',
    wait: vi.advanceTimersByTimeAsync,
  }),
);
