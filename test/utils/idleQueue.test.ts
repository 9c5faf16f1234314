import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createIdleQueue } from '@/utils/idleQueue';

const IDLE_DELAY_MS = 10;
const { signal } = new AbortController();

beforeEach(() => {
  vi.useFakeTimers();
  vi.stubGlobal('requestIdleCallback', (callback) => setTimeout(callback, IDLE_DELAY_MS));
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

test('resolves to the result of the job', async () => {
  const result = createIdleQueue()(async () => 7, signal);
  await vi.advanceTimersByTimeAsync(IDLE_DELAY_MS);
  expect(await result).toBe(7);
});

test('runs one job per idle period', async () => {
  const enqueueJob = createIdleQueue();
  const job = vi.fn(async () => undefined);
  for (let index = 0; index < 5; index++) void enqueueJob(job, signal);
  await vi.advanceTimersByTimeAsync(2 * IDLE_DELAY_MS);
  expect(job).toHaveBeenCalledTimes(2);
});

test('skips a job that was aborted while it waited', async () => {
  const controller = new AbortController();
  const job = vi.fn(async () => undefined);
  const outcome = createIdleQueue()(job, controller.signal).catch((error) => error.message);
  await vi.advanceTimersByTimeAsync(IDLE_DELAY_MS - 1);
  controller.abort();
  await vi.advanceTimersByTimeAsync(1);
  expect(await outcome).toContain('aborted');
  expect(job).not.toHaveBeenCalled();
});
