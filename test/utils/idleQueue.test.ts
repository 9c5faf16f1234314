import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createIdleQueue, QUIET_PERIOD_MS } from '@/utils/idleQueue';

const { signal } = new AbortController();

beforeEach(() => {
  vi.useFakeTimers();
  vi.stubGlobal('requestIdleCallback', queueMicrotask);
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

test('resolves to the result of the job after the quiet period', async () => {
  const result = createIdleQueue()(async () => 7, signal);
  await vi.advanceTimersByTimeAsync(QUIET_PERIOD_MS);
  expect(await result).toBe(7);
});

test('runs no job while more keep arriving', async () => {
  const enqueueJob = createIdleQueue();
  const job = vi.fn(async () => undefined);
  for (let index = 0; index < 5; index++) {
    void enqueueJob(job, signal);
    await vi.advanceTimersByTimeAsync(QUIET_PERIOD_MS - 1);
  }
  expect(job).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(job).toHaveBeenCalledTimes(5);
});

test('skips a job that was aborted while it waited', async () => {
  const controller = new AbortController();
  const job = vi.fn(async () => undefined);
  const outcome = createIdleQueue()(job, controller.signal).catch((error) => error.message);
  controller.abort();
  await vi.advanceTimersByTimeAsync(QUIET_PERIOD_MS);
  expect(await outcome).toContain('aborted');
  expect(job).not.toHaveBeenCalled();
});
