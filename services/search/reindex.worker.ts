import type { CoreServices } from '@/services/coreServices';
import { runWithManualCheckpoints } from '@/services/database/checkpoints';
import type { Worker } from '@/types/worker';
import { createBatchSizer } from '@/utils/batchSizer';
import { coalesceCalls } from '@/utils/concurrency';

import { findPendingStep, runReindexBatch } from './reindex.repository';

const BATCHES_PER_CHECKPOINT = 20;

function runPendingSteps(core: CoreServices): Promise<void> {
  const sizer = createBatchSizer();
  const runBatch = (): Promise<boolean> =>
    core.database.runTransaction(
      (writer) => sizer.timeBatch(() => runReindexBatch(writer, sizer)),
      { isSilent: true },
    );
  async function runBatches(finishBatch: () => Promise<void>): Promise<void> {
    while (await runBatch()) await finishBatch();
  }
  return runWithManualCheckpoints(core, runBatches, BATCHES_PER_CHECKPOINT);
}

/** Updates an index that an older tokenizer built, after an upgrade or a restore. */
export function createReindexWorker(core: CoreServices, compactionWorker: Worker): Worker {
  const { database, crashLog } = core;
  const processPendingWork = coalesceCalls(async () => {
    if (!(await database.runRead(findPendingStep))) return;
    await runPendingSteps(core);
    // Publishes one change event, so that a search on screen runs again.
    await database.runTransaction(async () => undefined);
    await compactionWorker.processPendingWork();
  });

  return {
    processPendingWork,
    subscribeToEvents: () =>
      database.addChangeListener(({ isReplaced }) => {
        if (isReplaced) crashLog.runInBackground('search.reindex', processPendingWork);
      }),
  };
}
