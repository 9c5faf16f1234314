import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import {
  MAX_UNSYNCED_BYTES,
  runWithPeriodicSync,
  SIZE_POLL_INTERVAL_MS,
} from '@/utils/periodicSync';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createGrowingFile() {
  let sizeBytes = 0;
  const files = {
    getFileInfo: async (name: string) =>
      sizeBytes > 0 ? { name, sizeBytes, modifiedAtMs: 0 } : null,
    syncFile: vi.fn(async () => {}),
  };
  async function appendBytes(byteCount: number) {
    sizeBytes += byteCount;
    await vi.advanceTimersByTimeAsync(SIZE_POLL_INTERVAL_MS);
  }
  return { files, appendBytes };
}

test('syncs each time the unsynced part exceeds the limit', async () => {
  const { files, appendBytes } = createGrowingFile();

  await runWithPeriodicSync(files, 'a.zip', async () => {
    for (let index = 0; index < 4; index++) await appendBytes(MAX_UNSYNCED_BYTES);
  });

  expect(files.syncFile.mock.calls).toEqual([['a.zip'], ['a.zip']]);
});

test('does not sync a file that does not exist yet', async () => {
  const { files, appendBytes } = createGrowingFile();

  await runWithPeriodicSync(files, 'a.zip', () => appendBytes(0));

  expect(files.syncFile).not.toHaveBeenCalled();
});

test('rejects when a sync fails, even if a later one succeeds', async () => {
  const { files, appendBytes } = createGrowingFile();
  files.syncFile.mockRejectedValueOnce(new Error('EIO'));

  const job = runWithPeriodicSync(files, 'a.zip', async () => {
    await appendBytes(MAX_UNSYNCED_BYTES + 1);
    await appendBytes(MAX_UNSYNCED_BYTES + 1);
  });

  await expect(job).rejects.toThrow('EIO');
});

test('stops polling when the write fails', async () => {
  const { files } = createGrowingFile();

  const job = runWithPeriodicSync(files, 'a.zip', () => Promise.reject(new Error('ENOSPC')));

  await expect(job).rejects.toThrow('ENOSPC');
  expect(vi.getTimerCount()).toBe(0);
});
