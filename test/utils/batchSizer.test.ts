import { describe, expect, test } from 'vitest';

import { mockBatchDuration } from '@/test/support/batchDuration';
import { createBatchSizer, TARGET_BATCH_DURATION_MS } from '@/utils/batchSizer';

/** Each of `durationRatios` is one finished batch, as a multiple of the target duration. */
async function createSizerAfter(...durationRatios: number[]) {
  const sizer = createBatchSizer();
  for (const ratio of durationRatios) {
    mockBatchDuration(ratio * TARGET_BATCH_DURATION_MS);
    await sizer.timeBatch(async () => undefined);
  }
  return sizer;
}

describe('scaleLimit', () => {
  test.each([
    ['starts at the maximum', [], 100],
    ['stays at the maximum after a fast batch', [0], 100],
    ['halves after a batch that took twice the target', [2], 50],
    ['stops shrinking at a fifth', [100, 100], 20],
    ['grows by at most half after a fast batch', [2, 0], 75],
  ])('%s', async (_, durationRatios, expectedLimit) => {
    const sizer = await createSizerAfter(...durationRatios);
    expect(sizer.scaleLimit(100)).toBe(expectedLimit);
  });

  test('never returns 0', async () => {
    expect((await createSizerAfter(100)).scaleLimit(1)).toBe(1);
  });
});

describe('takeBatch', () => {
  const limits = { maxCount: 4, maxTextLength: 100 };

  test.each([
    ['stops at maxCount', [], [1, 1, 1, 1, 1], 4],
    ['ends with the value that reaches maxTextLength', [], [60, 60, 1], 2],
    ['takes a value that exceeds maxTextLength', [], [500, 1], 1],
    ['scales maxCount', [2], [1, 1, 1, 1], 2],
    ['scales maxTextLength', [2], [60, 1], 1],
  ])('%s', async (_, durationRatios, textLengths, expectedCount) => {
    const sizer = await createSizerAfter(...durationRatios);
    expect(sizer.takeBatch(textLengths, limits, (length) => length)).toHaveLength(expectedCount);
  });
});
