import { expect, onTestFinished, test, vi } from 'vitest';

import { CHUNK_DURATION_MS, forEachBatch, forEachInChunks } from '@/services/transfer/progress';
import { mockBatchDuration } from '@/test/support/batchDuration';
import { TARGET_BATCH_DURATION_MS } from '@/utils/batchSizer';

test('forEachInChunks yields once a chunk has used its time', async () => {
  let nowMs = 0;
  const getNow = vi.spyOn(performance, 'now').mockImplementation(() => nowMs);
  onTestFinished(() => getNow.mockRestore());
  const events: string[] = [];
  setTimeout(() => events.push('timer'), 0);

  await forEachInChunks(['a', 'b', 'c'], vi.fn(), (value) => {
    events.push(value);
    nowMs += CHUNK_DURATION_MS / 2;
  });

  expect(events).toEqual(['a', 'b', 'timer', 'c']);
});

test('forEachBatch visits each value once while its batches shrink', async () => {
  mockBatchDuration(2 * TARGET_BATCH_DURATION_MS);
  const batches: string[] = [];

  await forEachBatch([...'abcdefgh'], 4, vi.fn(), async (batch) => {
    batches.push(batch.join(''));
  });

  expect(batches).toEqual(['abcd', 'ef', 'g', 'h']);
});
