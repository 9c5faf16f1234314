import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createSharedDebounce } from '@/utils/sharedDebounce';

const DELAY_MS = 80;

beforeEach(() => {
  vi.useFakeTimers();
});

afterEach(() => {
  vi.useRealTimers();
});

test('calls nothing while more callbacks keep arriving, and then calls all of them', () => {
  const scheduleDebounced = createSharedDebounce(DELAY_MS);
  const calledIndexes = [];
  for (let index = 0; index < 3; index++) {
    scheduleDebounced(() => calledIndexes.push(index));
    vi.advanceTimersByTime(DELAY_MS - 1);
  }
  expect(calledIndexes).toEqual([]);
  vi.advanceTimersByTime(1);
  expect(calledIndexes).toEqual([0, 1, 2]);
});

test('skips a cancelled callback', () => {
  const callback = vi.fn();
  const cancelCall = createSharedDebounce(DELAY_MS)(callback);
  cancelCall();
  vi.advanceTimersByTime(DELAY_MS);
  expect(callback).not.toHaveBeenCalled();
});

test('does not repeat a callback in a later batch', () => {
  const scheduleDebounced = createSharedDebounce(DELAY_MS);
  const callback = vi.fn();
  scheduleDebounced(callback);
  vi.advanceTimersByTime(DELAY_MS);
  scheduleDebounced(vi.fn());
  vi.advanceTimersByTime(DELAY_MS);
  expect(callback).toHaveBeenCalledOnce();
});
