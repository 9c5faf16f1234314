import { isSortable } from '@/services/captures/captureConversion';
import type { Transaction } from '@/services/database/database';
import { findItem, findItemsOfType } from '@/services/items/itemRead.repository';
import { updateItem, updateItems } from '@/services/items/itemWrite.repository';
import type { Capture } from '@/types/items';
import { getCaptureText } from '@/utils/items';

import { findProposedCaptureIds } from './proposal.repository';
import {
  deleteAllSortJobs,
  deleteSortJob,
  findAttemptCount,
  insertSortJobs,
  selectAutomaticJobIds,
  selectProcessingCaptures,
  selectQueuedCaptures,
  setAttemptCount,
  type SortJob,
  type SortJobOrigin,
} from './sortQueue.repository';

// No transition sets `updatedAt`: Undo reads a changed `updatedAt` as an edit by the user.

/** Queues the unsorted captures that have no proposal, and returns them. `failed` → `inbox`. */
export async function enqueueCaptures(
  transaction: Transaction,
  captureIds: string[],
  origin: SortJobOrigin,
): Promise<Capture[]> {
  const proposedIds = await findProposedCaptureIds(transaction, captureIds);
  const captures = (await findItemsOfType(transaction, 'capture', captureIds)).filter(
    (capture) => isSortable(capture) && !proposedIds.has(capture.id),
  );
  await insertSortJobs(
    transaction,
    captures.map((capture) => capture.id),
    origin,
  );
  const failedCaptures = captures.filter((capture) => capture.state === 'failed');
  await updateItems(transaction, failedCaptures, { state: 'inbox', error: null });
  return captures;
}

/** Skips a capture whose request has failed since, which offers Retry instead. */
export async function requeueSortJobs(transaction: Transaction, jobs: SortJob[]): Promise<void> {
  for (const { captureId, origin } of jobs) {
    const capture = await findItem(transaction, 'capture', captureId);
    if (capture?.state !== 'failed') await enqueueCaptures(transaction, [captureId], origin);
  }
}

/** `inbox` → `processing` for at most `maxCount` queued captures. */
export async function claimQueuedCaptures(
  transaction: Transaction,
  maxCount: number,
): Promise<Capture[]> {
  const captures = await selectQueuedCaptures(transaction, maxCount);
  for (const { id } of captures) {
    await setAttemptCount(transaction, id, ((await findAttemptCount(transaction, id)) ?? 0) + 1);
  }
  await updateItems(transaction, captures, { state: 'processing', error: null });
  return captures;
}

/** `processing` → `inbox`. A job, if the capture still has one, stays queued. */
export async function releaseCapture(transaction: Transaction, captureId: string): Promise<void> {
  const capture = await findItem(transaction, 'capture', captureId);
  if (capture?.state === 'processing') await updateItem(transaction, capture, { state: 'inbox' });
}

/** Deletes the job. The capture becomes `failed` when `error` is given and `inbox` otherwise. */
export async function finishSortJob(
  transaction: Transaction,
  captureId: string,
  error: string | null = null,
): Promise<void> {
  await deleteSortJob(transaction, captureId);
  const capture = await findItem(transaction, 'capture', captureId);
  const state = error ? 'failed' : 'inbox';
  if (!capture || capture.state === 'sorted' || capture.state === state) return;
  await updateItem(transaction, capture, { state, error });
}

/** Restore can come weeks later, so it offers Retry instead of sending the capture again. */
export function failTrashedSort(transaction: Transaction, captureId: string): Promise<void> {
  return finishSortJob(transaction, captureId, 'It was deleted while it was being sorted.');
}

/** Ends a request for `requested` whose outcome is dropped. */
export async function finishStaleRequest(
  transaction: Transaction,
  requested: Capture,
): Promise<void> {
  const capture = await findItem(transaction, 'capture', requested.id);
  if (capture?.state !== 'processing') return;
  if (getCaptureText(capture) !== getCaptureText(requested)) {
    await finishSortJob(transaction, capture.id);
  } else if (capture.deletedAt) {
    await failTrashedSort(transaction, capture.id);
  }
}

/**
 * `processing` → `inbox` for rows without a request, left by a killed process or by Undo. Only one
 * that has a job is retried.
 */
export async function releaseOrphanedCaptures(
  transaction: Transaction,
  isInFlight: (captureId: string) => boolean,
): Promise<void> {
  const captures = await selectProcessingCaptures(transaction);
  const orphanedCaptures = captures.filter((capture) => !isInFlight(capture.id));
  await updateItems(transaction, orphanedCaptures, { state: 'inbox' });
}

export async function cancelAutomaticSortJobs(transaction: Transaction): Promise<void> {
  for (const id of await selectAutomaticJobIds(transaction)) await finishSortJob(transaction, id);
}

export async function cancelAllSortJobs(transaction: Transaction): Promise<void> {
  await deleteAllSortJobs(transaction);
  await updateItems(transaction, await selectProcessingCaptures(transaction), { state: 'inbox' });
}
