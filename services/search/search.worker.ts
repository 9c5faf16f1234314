import { SECOND_MS } from '@/constants/time';
import type { CoreServices } from '@/services/coreServices';
import type { Unsubscribe } from '@/types/system';
import type { Worker } from '@/types/worker';
import { coalesceCalls, yieldToEventLoop } from '@/utils/concurrency';

import { findLatestRequestId, finishCompaction } from './compaction.repository';
import { mergeIndexSegments } from './searchIndex.repository';

// Lets all batches of one purge share a single compaction.
const COMPACTION_DELAY_MS = 5 * SECOND_MS;

/**
 * Merges FTS5 segments, because a query looks up each of its terms in every segment. After a purge
 * it merges all of them: FTS5 only marks deleted entries, and the words must leave the files.
 */
export function createSearchCompactionWorker({
  database,
  platform,
  crashLog,
}: CoreServices): Worker {
  let cancelTimer: Unsubscribe | undefined;

  function runMergeStep(startsFullMerge: boolean): Promise<boolean> {
    return database.runTransaction((writer) => mergeIndexSegments(writer, startsFullMerge), {
      isSilent: true,
    });
  }

  const processPendingWork = coalesceCalls(async () => {
    const requestId = await database.runRead(findLatestRequestId);
    let hasMerged = await runMergeStep(requestId !== null);
    while (hasMerged) {
      await yieldToEventLoop();
      hasMerged = await runMergeStep(false);
    }
    if (requestId === null) return;
    await database.runExclusive((connection) => finishCompaction(connection, requestId));
  });

  return {
    processPendingWork,
    subscribeToEvents() {
      const unsubscribe = database.addChangeListener(({ itemChanges }) => {
        if (itemChanges.every((change) => change.current)) return;
        cancelTimer?.();
        cancelTimer = platform.clock.startTimer(
          () => crashLog.runInBackground('search.compact', processPendingWork),
          COMPACTION_DELAY_MS,
        );
      });
      return () => {
        unsubscribe();
        cancelTimer?.();
      };
    },
  };
}
