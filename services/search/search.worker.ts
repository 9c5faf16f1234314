import { SECOND_MS } from '@/constants/time';
import type { CoreServices } from '@/services/coreServices';
import type { Unsubscribe } from '@/types/system';
import type { Worker } from '@/types/worker';
import { coalesceCalls, yieldToEventLoop } from '@/utils/concurrency';

import { findLatestRequestId, finishCompaction } from './compaction.repository';
import { mergeIndexSegments } from './searchIndex.repository';

// Lets all batches of one purge share a single compaction.
const COMPACTION_DELAY_MS = 5 * SECOND_MS;

/** FTS5 only marks deleted entries. Compaction removes purged words from the database files. */
export function createSearchCompactionWorker({
  database,
  platform,
  crashLog,
}: CoreServices): Worker {
  let cancelTimer: Unsubscribe | undefined;

  function runMergeStep(isFirstStep: boolean): Promise<boolean> {
    return database.runTransaction((writer) => mergeIndexSegments(writer, isFirstStep), {
      isSilent: true,
    });
  }

  const processPendingWork = coalesceCalls(async () => {
    const requestId = await database.runRead(findLatestRequestId);
    if (requestId === null) return;
    for (let stepIndex = 0; await runMergeStep(stepIndex === 0); stepIndex += 1) {
      await yieldToEventLoop();
    }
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
