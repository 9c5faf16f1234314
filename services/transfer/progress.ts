import { splitIntoBatches } from '@/utils/batches';
import { yieldToEventLoop } from '@/utils/concurrency';

/** `fraction` is from 0 to 1. Throws `CancelledError` once the operation has been cancelled. */
export type ReportProgress = (fraction: number) => void;

export class CancelledError extends Error {}

const VALUES_PER_CHUNK = 250;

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
  batchSize: number,
  reportProgress: ReportProgress,
  callback: (batch: Value[], startIndex: number) => Promise<void> | void,
): Promise<void> {
  for (const [batchIndex, batch] of splitIntoBatches(values, batchSize).entries()) {
    if (batchIndex > 0) await yieldToEventLoop();
    const startIndex = batchIndex * batchSize;
    reportProgress(startIndex / values.length);
    await callback(batch, startIndex);
  }
}

/** `forEachBatch` with a callback for each value. */
export function forEachInChunks<Value>(
  values: readonly Value[],
  reportProgress: ReportProgress,
  callback: (value: Value, index: number) => void,
): Promise<void> {
  return forEachBatch(values, VALUES_PER_CHUNK, reportProgress, (batch, startIndex) =>
    batch.forEach((value, index) => callback(value, startIndex + index)),
  );
}
