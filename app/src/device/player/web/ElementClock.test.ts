import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { ElementClock } from './ElementClock';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const at = (ms) => ({ currentTime: ms / 1000, playbackRate: 1 });

function readAfter(clock, waitMs, elementMs) {
  vi.advanceTimersByTime(waitMs);
  return clock.positionMs(at(elementMs));
}

function clockThatWaited(delayMs) {
  const clock = new ElementClock();
  clock.start(at(0));
  readAfter(clock, delayMs + 250, 250);
  return clock;
}

test('a file stays at 0 for as long as the one before took to be heard', () => {
  const clock = clockThatWaited(100);
  clock.start(at(0));
  expect(readAfter(clock, 80, 16)).toBe(0);
  expect(readAfter(clock, 10, 16)).toBe(16);
});

test('a clock that runs sooner than expected is believed', () => {
  const clock = clockThatWaited(2000);
  clock.start(at(0));
  expect(readAfter(clock, 60, 50)).toBe(50);
});

test('resuming in mid-file holds nothing back, and leaves the delay as it was', () => {
  const clock = clockThatWaited(100);
  clock.start(at(5000));
  expect(readAfter(clock, 10, 5000)).toBe(5000);
  clock.start(at(0));
  expect(readAfter(clock, 80, 16)).toBe(0);
});
