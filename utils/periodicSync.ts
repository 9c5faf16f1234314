import type { FileStore } from '@/types/files';
import { coalesceCalls } from '@/utils/concurrency';

export const SIZE_POLL_INTERVAL_MS = 25;
export const MAX_UNSYNCED_BYTES = 4 * 1024 ** 2;

/**
 * Syncs the file at `filePath` in small parts while `writeFile` extends it. Otherwise the kernel
 * writes all of it back at once, and the fsync of a save waits behind that. The size is polled
 * because SQLite writes a copy in one native call.
 */
export async function runWithPeriodicSync(
  files: Pick<FileStore, 'getFileInfo' | 'syncFile'>,
  filePath: string,
  writeFile: () => Promise<void>,
): Promise<void> {
  const syncErrors: unknown[] = [];
  let syncedBytes = 0;
  const syncIfGrown = coalesceCalls(async () => {
    try {
      const sizeBytes = (await files.getFileInfo(filePath))?.sizeBytes ?? 0;
      if (sizeBytes - syncedBytes <= MAX_UNSYNCED_BYTES) return;
      syncedBytes = sizeBytes;
      await files.syncFile(filePath);
    } catch (error) {
      syncErrors.push(error);
    }
  });

  const timer = setInterval(syncIfGrown, SIZE_POLL_INTERVAL_MS);
  try {
    await writeFile();
  } finally {
    clearInterval(timer);
  }
  await syncIfGrown();
  // Linux before 4.13 reports a write error to one fsync only, so `writeFile` may have missed it.
  if (syncErrors.length > 0) throw syncErrors[0];
}
