import type { CoreServices } from '@/services/coreServices';
import type { Worker } from '@/types/worker';
import { coalesceCalls } from '@/utils/concurrency';

import { hasVacuumRequest, vacuumDatabase } from './vacuum.repository';

/**
 * Rewrites the database after a purge. When SQLite moves a row between pages it can leave a copy
 * behind, which `secure_delete` does not erase. A vacuum blocks every read and save, so it runs only
 * from a background task while the app is not in the foreground.
 */
export function createVacuumWorker({ database, platform }: CoreServices): Worker {
  const { lifecycle } = platform;
  return {
    processPendingWork: coalesceCalls(async () => {
      if (lifecycle.isForeground() || !(await database.runRead(hasVacuumRequest))) return;
      await database.runExclusive(async (connection) => {
        // The app can have been opened while this waited for a backup.
        if (!lifecycle.isForeground()) await vacuumDatabase(connection);
      });
    }),
    subscribeToEvents: () => () => undefined,
  };
}
