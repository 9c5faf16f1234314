/** Leaves most of a save's 100 ms for the batch's commit and for its own. */
export const TARGET_BATCH_DURATION_MS = 30;
/** In a smaller batch, the fixed cost of the round trips and the commit would dominate. */
const MIN_SCALE = 0.2;
/** One fast batch is weak evidence, because the cost of a value varies widely. */
const MAX_GROWTH_FACTOR = 1.5;

export interface BatchLimits {
  maxCount: number;
  /** A batch ends with the value that reaches this total. */
  maxTextLength: number;
}

/** Shrinks the batches of one long job while they take longer than `TARGET_BATCH_DURATION_MS`. */
export interface BatchSizer {
  /** The part of `maxLimit` that applies to the next batch; at least 1. */
  scaleLimit(maxLimit: number): number;
  /** The leading `values` within the scaled `limits`. Empty only when `values` is. */
  takeBatch<Value>(
    values: readonly Value[],
    limits: BatchLimits,
    getTextLength: (value: Value) => number,
  ): Value[];
  /** Call it inside the transaction: a smaller batch shortens neither the queue nor an fsync. */
  timeBatch<Result>(job: () => Promise<Result>): Promise<Result>;
}

export function createBatchSizer(): BatchSizer {
  let scale = 1;
  const scaleLimit = (maxLimit: number): number => Math.ceil(maxLimit * scale);

  return {
    scaleLimit,
    takeBatch(values, { maxCount, maxTextLength }, getTextLength) {
      const batch = [];
      let textLength = 0;
      for (const value of values.slice(0, scaleLimit(maxCount))) {
        batch.push(value);
        textLength += getTextLength(value);
        if (textLength >= scaleLimit(maxTextLength)) break;
      }
      return batch;
    },
    async timeBatch(job) {
      const startMs = performance.now();
      const result = await job();
      const durationMs = performance.now() - startMs;
      const factor = Math.min(TARGET_BATCH_DURATION_MS / durationMs, MAX_GROWTH_FACTOR);
      scale = Math.max(MIN_SCALE, Math.min(scale * factor, 1));
      return result;
    },
  };
}
