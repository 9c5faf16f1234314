import type { CoreServices } from '@/services/coreServices';
import type { SqlExecutor } from '@/types/database';

const DEFAULT_AUTOCHECKPOINT_PAGE_COUNT = 1000;

type CheckpointServices = Pick<CoreServices, 'database' | 'crashLog'>;

/** Copies the write-ahead log into the database file while saves continue. Never rejects. */
export async function runCheckpoint({ database, crashLog }: CheckpointServices): Promise<void> {
  const copyLog = (connection: SqlExecutor): Promise<void> =>
    connection.executeScript('PRAGMA wal_checkpoint(PASSIVE)');
  try {
    await database.runConcurrent(copyLog);
    // The log is reused only once all of it is copied, including the commits made meanwhile.
    await database.runAutocommit(copyLog);
  } catch (error) {
    await crashLog.reportError('database.checkpoint', error);
  }
}

/**
 * Runs a `job` that writes many pages without SQLite's automatic checkpoints, which would lengthen
 * the commits that a save waits for. A long `job` should call `runCheckpoint` at intervals.
 */
export async function runWithManualCheckpoints(
  services: CheckpointServices,
  job: () => Promise<void>,
): Promise<void> {
  const setAutocheckpoint = (pageCount: number): Promise<void> =>
    services.database.runAutocommit((connection) =>
      connection.executeScript(`PRAGMA wal_autocheckpoint = ${pageCount}`),
    );

  await setAutocheckpoint(0);
  try {
    await job();
  } finally {
    await runCheckpoint(services);
    // A failure here must not make the job's committed writes look failed.
    await setAutocheckpoint(DEFAULT_AUTOCHECKPOINT_PAGE_COUNT).catch((error) =>
      services.crashLog.reportError('database.checkpoint', error),
    );
  }
}
