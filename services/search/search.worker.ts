import { SECOND_MS } from '@/constants/time';
import type { CoreServices } from '@/services/coreServices';
import type { Unsubscribe } from '@/types/system';
import type { Worker } from '@/types/worker';
import { coalesceCalls, yieldToEventLoop } from '@/utils/concurrency';

import { findLatestRequestId, finishCompaction } from './compaction.repository';
import { mergeAllSegments, mergeIndexSegments } from './searchIndex.repository';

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

  async function runMergeStep(startsFullMerge: boolean): Promise<boolean> {
    const hasMerged = await database.runTransaction(
      (writer) => mergeIndexSegments(writer, startsFullMerge),
      { isSilent: true },
    );
    if (hasMerged) await yieldToEventLoop();
    return hasMerged;
  }

  const processPendingWork = coalesceCalls(async () => {
    const requestId = await database.runRead(findLatestRequestId);
    if (requestId === null) {
      let hasMerged = true;
      while (hasMerged) hasMerged = await runMergeStep(false);
    } else if (await mergeAllSegments(runMergeStep)) {
      await database.runExclusive((connection) => finishCompaction(connection, requestId));
    }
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
