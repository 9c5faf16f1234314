import type { CoreServices } from '@/services/coreServices';
import type { Transaction } from '@/services/database/database';
import { runUndoable } from '@/services/items/undo';
import type { SettingsService } from '@/services/settings/settings.service';
import type { Undoable } from '@/types/items';

import { selectSortJobs, type SortJob } from './sortQueue.repository';
import { requeueSortJobs } from './sortTransitions';

/** Returns `jobs` as a set that loses a job once the settings forbid it, even temporarily. */
function trackAllowedJobs(settings: SettingsService, jobs: SortJob[]): Set<SortJob> {
  const allowedJobs = new Set(jobs);
  const requestedBaseUrl = settings.getSettings().aiBaseUrl;
  const unsubscribe = settings.addChangeListener(deleteForbiddenJobs);

  function deleteForbiddenJobs(): void {
    const { aiEnabled, autoSort, aiBaseUrl } = settings.getSettings();
    for (const job of allowedJobs) {
      const isAllowed =
        aiEnabled && (autoSort || job.origin === 'manual') && aiBaseUrl === requestedBaseUrl;
      if (!isAllowed) allowedJobs.delete(job);
    }
    if (allowedJobs.size === 0) unsubscribe();
  }

  deleteForbiddenJobs();
  return allowedJobs;
}

/**
 * `runUndoable` for a `removeCaptures` that sorts or deletes captures of `captureIds`, which
 * cancels their sort jobs. `undo` requeues those that no setting or restore has forbidden since.
 */
export function runUndoableRemoval<Result>(
  { database, settings }: CoreServices,
  captureIds: string[],
  removeCaptures: (transaction: Transaction) => Promise<Result>,
): Promise<Undoable & { result: Result }> {
  const replacementCount = database.getReplacementCount();
  let cancelledJobs = new Set<SortJob>();

  return runUndoable(
    database,
    async (transaction) => {
      const jobs = await selectSortJobs(transaction, captureIds);
      const result = await removeCaptures(transaction);
      const changedIds = new Set(transaction.itemChanges.map(({ current }) => current?.id));
      cancelledJobs = trackAllowedJobs(
        settings,
        jobs.filter(({ captureId }) => changedIds.has(captureId)),
      );
      return result;
    },
    async (transaction) => {
      if (database.getReplacementCount() !== replacementCount) return;
      await requeueSortJobs(transaction, [...cancelledJobs]);
    },
  );
}
