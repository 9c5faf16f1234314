import { onTestFinished, vi } from 'vitest';

/** Makes `performance.now` advance by `stepMs` per call, so that every batch seems to take that long. */
export function mockBatchDuration(stepMs: number) {
  let nowMs = 0;
  const getNow = vi.spyOn(performance, 'now').mockImplementation(() => (nowMs += stepMs));
  onTestFinished(() => getNow.mockRestore());
}
