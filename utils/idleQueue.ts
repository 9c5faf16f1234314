import { createSerialQueue } from './concurrency';

const MAX_IDLE_WAIT_MS = 300;

/** Rejects without running `job` when `signal` is aborted before its turn. */
export type EnqueueIdleJob = <Result>(
  job: () => Promise<Result>,
  signal: AbortSignal,
) => Promise<Result>;

function waitUntilIdle(): Promise<unknown> {
  return new Promise((resolve) => {
    requestIdleCallback(resolve);
    // Not the `timeout` option, to which React Native adds ten seconds.
    setTimeout(resolve, MAX_IDLE_WAIT_MS);
  });
}

/** Runs jobs one at a time, each when rendering is idle, so that a tap waits for one job at most. */
export function createIdleQueue(): EnqueueIdleJob {
  const enqueueJob = createSerialQueue();

  return (job, signal) =>
    enqueueJob(async () => {
      if (!signal.aborted) await waitUntilIdle();
      if (signal.aborted) throw new Error('signal was aborted before the job started');
      return job();
    });
}
