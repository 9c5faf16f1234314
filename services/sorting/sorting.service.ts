import { isSortable } from '@/services/captures/captureConversion';
import type { CoreServices } from '@/services/coreServices';
import { findItem } from '@/services/items/itemRead.repository';
import type { SqlExecutor } from '@/types/database';
import type { SortStatus } from '@/types/sorting';
import { getCaptureText } from '@/utils/items';

import { findProposedCaptureIds } from './proposal.repository';
import type { SortWorker } from './sort.worker';
import { selectSortJobs } from './sortQueue.repository';
import { enqueueCaptures } from './sortTransitions';

export interface SortingService extends Pick<SortWorker, 'addProposalListener'> {
  /**
   * Sort with AI, and Retry. Resolves to the number of captures queued, without waiting for an
   * answer. Skips a capture that has a proposal, because that can hold the user's edits.
   */
  requestSort(captureIds: string[]): Promise<number>;
  getSortStatus(captureId: string): Promise<SortStatus>;
}

export function createSortingService(
  { database, platform, settings, crashLog }: CoreServices,
  worker: SortWorker,
): SortingService {
  async function readStoredStatus(reader: SqlExecutor, captureId: string): Promise<SortStatus> {
    const capture = await findItem(reader, 'capture', captureId);
    if (!capture || !isSortable(capture)) return 'idle';
    if ((await findProposedCaptureIds(reader, [captureId])).size > 0) return 'ready';
    if (!settings.getSettings().aiEnabled) return 'idle';
    if (capture.state === 'processing' || capture.state === 'failed') return capture.state;
    const [job] = await selectSortJobs(reader, [captureId]);
    if (job && getCaptureText(capture)) return 'queued';
    // Auto-sort queues every recording, including those that will never have a transcript.
    return job?.origin === 'manual' ? 'awaitingTranscript' : 'idle';
  }

  return {
    async requestSort(captureIds) {
      const captures = await database.runTransaction((transaction) =>
        enqueueCaptures(transaction, captureIds, 'manual'),
      );
      crashLog.runInBackground('sort.process', worker.processPendingWork);
      return captures.length;
    },

    async getSortStatus(captureId) {
      const status = await database.runRead((reader) => readStoredStatus(reader, captureId));
      if (status !== 'queued') return status;
      return (await platform.network.getState()).isOnline ? 'queued' : 'offline';
    },

    addProposalListener: worker.addProposalListener,
  };
}
