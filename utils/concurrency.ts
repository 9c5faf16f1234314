export type Enqueue = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs jobs one at a time, in call order. */
export function createSerialQueue(): Enqueue {
  let lastJob: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = lastJob.then(job);
    // The caller receives the rejection through `result`; later jobs still run.
    lastJob = result.catch(() => undefined);
    return result;
  };
}

/**
 * Wraps `job` so that runs never overlap and all calls made during a run share one further run.
 * Each call resolves after a run that started later than the call.
 */
export function coalesceCalls(job: () => Promise<void>): () => Promise<void> {
  const enqueueJob = createSerialQueue();
  let queuedRun: Promise<void> | null = null;
  return () => {
    queuedRun ??= enqueueJob(() => {
      queuedRun = null;
      return job();
    });
    return queuedRun;
  };
}

/** Lets rendering and input events run between the chunks of a long job. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
