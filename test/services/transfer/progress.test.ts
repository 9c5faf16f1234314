import { expect, onTestFinished, test, vi } from 'vitest';

import { CHUNK_DURATION_MS, forEachInChunks } from '@/services/transfer/progress';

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
