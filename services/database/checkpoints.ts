import type { CoreServices } from '@/services/coreServices';
import type { SqlExecutor } from '@/types/database';
import { yieldToEventLoop } from '@/utils/concurrency';

const DEFAULT_AUTOCHECKPOINT_PAGE_COUNT = 1000;
const MAX_CHECKPOINT_PASS_COUNT = 5;
/** Keeps the log of a purge near 5 MB, because users purge when the disk is nearly full. */
export const DEFAULT_BATCHES_PER_CHECKPOINT = 4;

type CheckpointServices = Pick<CoreServices, 'database' | 'crashLog'>;

/** Resolves to the number of frames that the log had when the checkpoint started. */
async function copyLog(connection: SqlExecutor): Promise<number | undefined> {
  const [row] = await connection.queryRows<{ log: number }>('PRAGMA wal_checkpoint(PASSIVE)');
  return row?.log;
}

/**
 * SQLite syncs the database file only in a checkpoint that no commit overlaps. Without one, the
 * fsync of every copied page would be left to the main connection.
 */
async function copyLogUntilSynced(connection: SqlExecutor): Promise<void> {
  let previousFrameCount = await copyLog(connection);
  for (let passCount = 1; passCount < MAX_CHECKPOINT_PASS_COUNT; passCount++) {
    const frameCount = await copyLog(connection);
    if (frameCount === previousFrameCount) return;
    previousFrameCount = frameCount;
  }
}

/** Copies the write-ahead log into the database file while saves continue. Never rejects. */
export async function runCheckpoint({ database, crashLog }: CheckpointServices): Promise<void> {
  try {
    await database.runConcurrent(copyLogUntilSynced);
    // The log is reused only once all of it is copied, including the commits made meanwhile.
    await database.runAutocommit(copyLog);
  } catch (error) {
    await crashLog.reportError('database.checkpoint', error);
  }
}

/**
 * Runs a `job` that writes many pages without SQLite's automatic checkpoints, which would lengthen
 * the commits that a save waits for. A `job` of many transactions awaits `finishBatch` after each,
 * which checkpoints every `batchesPerCheckpoint` calls and lets input and rendering run.
 */
export async function runWithManualCheckpoints(
  services: CheckpointServices,
  job: (finishBatch: () => Promise<void>) => Promise<void>,
  batchesPerCheckpoint = DEFAULT_BATCHES_PER_CHECKPOINT,
): Promise<void> {
  const setAutocheckpoint = (pageCount: number): Promise<void> =>
    services.database.runAutocommit((connection) =>
      connection.executeScript(`PRAGMA wal_autocheckpoint = ${pageCount}`),
    );

  let batchCount = 0;
  async function finishBatch(): Promise<void> {
    if (++batchCount % batchesPerCheckpoint === 0) await runCheckpoint(services);
    await yieldToEventLoop();
  }

  await setAutocheckpoint(0);
  try {
    await job(finishBatch);
  } finally {
    await runCheckpoint(services);
    // A failure here must not make the job's committed writes look failed.
    await setAutocheckpoint(DEFAULT_AUTOCHECKPOINT_PAGE_COUNT).catch((error) =>
      services.crashLog.reportError('database.checkpoint', error),
    );
  }
}
