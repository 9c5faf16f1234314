import type { CoreServices } from '@/services/coreServices';

import { getDatabaseSizeBytes, hasVacuumRequest, vacuumDatabase } from './vacuum.repository';

/** Stays free for captures and recordings while the write-ahead log holds the whole database. */
export const RESERVED_BYTES = 50 * 1024 * 1024;

/**
 * Rewrites the database after a purge. When SQLite moves a row between pages it can leave a copy
 * behind, which `secure_delete` does not erase. A vacuum blocks every read and save, so it is skipped
 * in the foreground.
 */
export async function runPendingVacuum({ database, platform }: CoreServices): Promise<void> {
  if (!(await database.runRead(hasVacuumRequest))) return;
  await database.runExclusive(async (connection) => {
    const requiredBytes = (await getDatabaseSizeBytes(connection)) + RESERVED_BYTES;
    const hasSpace = (await platform.files.getAvailableBytes()) >= requiredBytes;
    if (hasSpace && !platform.lifecycle.isForeground()) await vacuumDatabase(connection);
  });
}
