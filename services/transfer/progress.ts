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

/** Like `forEach`, but lets input and rendering run between chunks. */
export async function forEachInChunks<Value>(
  values: readonly Value[],
  reportProgress: ReportProgress,
  callback: (value: Value, index: number) => void,
): Promise<void> {
  for (let start = 0; start < values.length; start += VALUES_PER_CHUNK) {
    if (start > 0) await yieldToEventLoop();
    reportProgress(start / values.length);
    values
      .slice(start, start + VALUES_PER_CHUNK)
      .forEach((value, index) => callback(value, start + index));
  }
}
