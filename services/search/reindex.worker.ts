import type { CoreServices } from '@/services/coreServices';
import type { Worker } from '@/types/worker';
import { coalesceCalls, yieldToEventLoop } from '@/utils/concurrency';

import { findPendingStep, runReindexBatch } from './reindex.repository';

/** Updates an index that an older tokenizer built, after an upgrade or a restore. */
export function createReindexWorker(
  { database, crashLog }: CoreServices,
  compactionWorker: Worker,
): Worker {
  const processPendingWork = coalesceCalls(async () => {
    if (!(await database.runRead(findPendingStep))) return;
    while (await database.runTransaction(runReindexBatch, { isSilent: true })) {
      await yieldToEventLoop();
    }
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
