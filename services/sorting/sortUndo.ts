import type { CoreServices } from '@/services/coreServices';
import type { Transaction } from '@/services/database/database';
import { runUndoable } from '@/services/items/undo';
import type { Undoable } from '@/types/items';

import { selectSortJobs, type SortJob } from './sortQueue.repository';
import { requeueSortJobs } from './sortTransitions';

/**
 * `runUndoable` for a `job` that sorts or deletes the captures with `captureIds`, which cancels
 * their sort jobs. `undo` requeues those that the settings still allow, for the same server.
 */
export function runUndoableRemoval<Result>(
  { database, settings }: CoreServices,
  captureIds: string[],
  job: (transaction: Transaction) => Promise<Result>,
): Promise<Undoable & { result: Result }> {
  const requestedBaseUrl = settings.getSettings().aiBaseUrl;
  const replacementCount = database.getReplacementCount();
  let cancelledJobs: SortJob[] = [];

  function isJobAllowed({ origin }: SortJob): boolean {
    const { aiEnabled, autoSort, aiBaseUrl } = settings.getSettings();
    return (
      aiEnabled &&
      (autoSort || origin === 'manual') &&
      aiBaseUrl === requestedBaseUrl &&
      database.getReplacementCount() === replacementCount
    );
  }

  return runUndoable(
    database,
    async (transaction) => {
      cancelledJobs = await selectSortJobs(transaction, captureIds);
      return job(transaction);
    },
    (transaction) => requeueSortJobs(transaction, cancelledJobs.filter(isJobAllowed)),
  );
}
