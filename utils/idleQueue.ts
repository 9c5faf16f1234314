import { createSerialQueue } from './concurrency';

/** Longer than the interval between new rows in a fast scroll, and too short to notice. */
export const QUIET_PERIOD_MS = 80;
const MAX_IDLE_WAIT_MS = 300;

/** Rejects without running `job` when `signal` is aborted before its turn. */
export type EnqueueIdleJob = <Result>(
  job: () => Promise<Result>,
  signal: AbortSignal,
) => Promise<Result>;

/**
 * Runs jobs one at a time, when rendering is idle and no job has been added for `QUIET_PERIOD_MS`.
 * So the rows that a fast scroll passes are never read, and a tap waits for one job at most.
 */
export function createIdleQueue(): EnqueueIdleJob {
  const enqueueJob = createSerialQueue();
  let quietPeriod: Promise<void>;

  async function waitUntilIdle(): Promise<void> {
    let awaitedPeriod;
    do {
      awaitedPeriod = quietPeriod;
      await awaitedPeriod;
      await new Promise((resolve) => requestIdleCallback(resolve, { timeout: MAX_IDLE_WAIT_MS }));
    } while (awaitedPeriod !== quietPeriod);
  }

  return (job, signal) => {
    quietPeriod = new Promise((resolve) => setTimeout(resolve, QUIET_PERIOD_MS));
    return enqueueJob(async () => {
      if (!signal.aborted) await waitUntilIdle();
      if (signal.aborted) throw new Error('signal was aborted before the job started');
      return job();
    });
  };
}
