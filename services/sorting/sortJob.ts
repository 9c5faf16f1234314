import { AiRequestError } from '@/services/ai/aiErrors';
import { AI_TIMEOUT_MS } from '@/services/ai/aiTimeout';
import type { CoreServices } from '@/services/coreServices';
import type { Capture } from '@/types/items';
import type { Proposal } from '@/types/sorting';
import { getUserMessage, UserFacingError } from '@/utils/errors';

import type { RequestProposal } from './aiProposal';
import { upsertProposal } from './proposal.repository';
import {
  findAttemptCount,
  hasJobWithText,
  isSortJobCurrent,
  pauseQueue,
} from './sortQueue.repository';
import { finishSortJob, finishStaleRequest, releaseCapture } from './sortTransitions';

export const MAX_SORT_ATTEMPT_COUNT = 3;

/** Drops a stale answer. Resolves to true when the proposal was stored and ends the backlog. */
function storeProposal(
  { database }: CoreServices,
  capture: Capture,
  proposal: Proposal | null,
): Promise<boolean> {
  return database.runTransaction(async (transaction) => {
    if (proposal === null || !(await isSortJobCurrent(transaction, capture))) {
      await finishStaleRequest(transaction, capture);
      return false;
    }
    await upsertProposal(transaction, capture.id, proposal);
    await finishSortJob(transaction, capture.id);
    return !(await hasJobWithText(transaction));
  });
}

async function storeFailure(
  { database, platform }: CoreServices,
  capture: Capture,
  error: unknown,
): Promise<void> {
  const retryAfterMs = error instanceof AiRequestError ? error.retryAfterMs : null;
  const { isOnline } = await platform.network.getState();

  await database.runTransaction(async (transaction) => {
    if (retryAfterMs !== null) {
      await pauseQueue(transaction, platform.clock.getNow().getTime() + retryAfterMs);
    }
    if (!(await isSortJobCurrent(transaction, capture))) {
      return finishStaleRequest(transaction, capture);
    }
    const attemptCount = (await findAttemptCount(transaction, capture.id)) ?? 0;
    const isRetryable =
      retryAfterMs !== null &&
      retryAfterMs <= AI_TIMEOUT_MS &&
      attemptCount < MAX_SORT_ATTEMPT_COUNT;
    if (isRetryable || !isOnline) return releaseCapture(transaction, capture.id);
    return finishSortJob(transaction, capture.id, getUserMessage(error, 'Something went wrong.'));
  });
}

/**
 * Sorts a `processing` capture and stores the outcome. Resolves to true when it stored a proposal
 * and no other capture is left to sort.
 */
export async function runSortJob(
  core: CoreServices,
  requestProposal: RequestProposal,
  capture: Capture,
): Promise<boolean> {
  try {
    return await storeProposal(core, capture, await requestProposal(capture));
  } catch (error) {
    if (!(error instanceof UserFacingError)) await core.crashLog.reportError('sort.job', error);
    await storeFailure(core, capture, error);
    return false;
  }
}
