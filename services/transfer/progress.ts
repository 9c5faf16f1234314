import { createBatchSizer } from '@/utils/batchSizer';
import { yieldToEventLoop } from '@/utils/concurrency';

/** `fraction` is from 0 to 1. Throws `CancelledError` once the operation has been cancelled. */
export type ReportProgress = (fraction: number) => void;

export class CancelledError extends Error {}

// Each of a save's native round trips can wait for one chunk.
export const CHUNK_DURATION_MS = 10;

/** Maps the progress of one step to the range from `start` to `end` of the whole operation. */
export function scaleProgress(report: ReportProgress, start: number, end: number): ReportProgress {
  return (fraction) => report(start + fraction * (end - start));
}

/** Like `scaleProgress`, for the step at `index` of `stepCount` equal steps. */
export function scaleToStep(
  report: ReportProgress,
  index: number,
  stepCount: number,
): ReportProgress {
  return scaleProgress(report, index / stepCount, (index + 1) / stepCount);
}

/** Reports progress, and lets input and rendering run, between batches. */
export async function forEachBatch<Value>(
  values: readonly Value[],
  maxBatchSize: number,
  reportProgress: ReportProgress,
  callback: (batch: Value[]) => Promise<void>,
): Promise<void> {
  const sizer = createBatchSizer();
  let startIndex = 0;
  while (startIndex < values.length) {
    if (startIndex > 0) await yieldToEventLoop();
    reportProgress(startIndex / values.length);
    const batch = values.slice(startIndex, startIndex + sizer.scaleLimit(maxBatchSize));
    await sizer.timeBatch(() => callback(batch));
    startIndex += batch.length;
  }
}

/** Like `forEachBatch`, for synchronous work, which can check the time after every value. */
export async function forEachInChunks<Value>(
  values: readonly Value[],
  reportProgress: ReportProgress,
  callback: (value: Value, index: number) => void,
): Promise<void> {
  let chunkEndMs = -Infinity;
  for (const [index, value] of values.entries()) {
    if (performance.now() >= chunkEndMs) {
      if (index > 0) await yieldToEventLoop();
      reportProgress(index / values.length);
      chunkEndMs = performance.now() + CHUNK_DURATION_MS;
    }
    callback(value, index);
  }
}
