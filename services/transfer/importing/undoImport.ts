import { deleteQueuedAudio } from '@/services/audio/audioDeletion';
import { releaseAudio } from '@/services/audio/audioHolds.repository';
import type { CoreServices } from '@/services/coreServices';
import { runWithManualCheckpoints } from '@/services/database/checkpoints';
import type { Transaction } from '@/services/database/database';
import { findItems, findOriginalCaptures } from '@/services/items/itemRead.repository';
import { encodeColumns, ITEM_TABLES } from '@/services/items/itemTables';
import { selectEditedCaptureIds } from '@/services/sorting/proposal.repository';
import { MAX_PURGE_BATCH_SIZE, purgeItems } from '@/services/trash/purge';
import type { Item } from '@/types/items';
import type { UndoResult } from '@/types/transfer';
import { createBatchSizer } from '@/utils/batchSizer';

import { hashValues } from '../hashValues';
import type { ReportProgress } from '../progress';
import {
  countImportedRecords,
  deleteRun,
  markRunUndoing,
  releaseImportedRecords,
  selectImportedHashes,
  selectImportedRecords,
} from './import.repository';
import { IMPORT_AUDIO_HOLDER } from './importAudio';

const IGNORED_FIELDS = { updatedAt: '', deletedAt: null, parkedAt: null };
/** Stored hashes cover the columns of schema 17. These fields change only with a hashed one. */
const UNHASHED_FIELDS = ['snoozedRound', 'snoozeFromButton'];

/** Changes with any edit of `item`. Parking it or moving it to Trash is not an edit. */
export function hashItem(item: Item): string {
  const columns = ITEM_TABLES[item.type].columns.filter(
    ({ field }) => !UNHASHED_FIELDS.includes(field),
  );
  return hashValues(encodeColumns({ ...item, ...IGNORED_FIELDS }, columns));
}

/** Purging an item also deletes the captures that were added to it, so those items are kept. */
async function findItemIdsWithNewCaptures(
  transaction: Transaction,
  items: Item[],
): Promise<Set<string | null>> {
  const captures = await findOriginalCaptures(transaction, items);
  const captureIds = captures.map((capture) => capture.id);
  const importedHashes = await selectImportedHashes(transaction, captureIds);
  const newCaptures = captures.filter(
    (capture) => hashItem(capture) !== importedHashes[capture.id],
  );
  return new Set(newCaptures.map((capture) => capture.resultId));
}

async function undoBatch(
  transaction: Transaction,
  runId: string,
  batchSize: number,
): Promise<UndoResult> {
  const records = await selectImportedRecords(transaction, runId, batchSize);
  const itemIds = records.flatMap((record) => Object.keys(record.itemHashes));
  const storedItems = await findItems(transaction, itemIds);
  const itemsById = new Map(storedItems.map((item) => [item.id, item]));
  const extendedItemIds = await findItemIdsWithNewCaptures(transaction, storedItems);
  for (const id of await selectEditedCaptureIds(transaction, itemIds)) extendedItemIds.add(id);

  const removed: string[] = [];
  const kept: string[] = [];
  const uneditedItems: Item[] = [];
  for (const { fingerprint, itemHashes } of records) {
    const items = Object.keys(itemHashes).flatMap((id) => itemsById.get(id) ?? []);
    const isEdited = items.some(
      (item) => hashItem(item) !== itemHashes[item.id] || extendedItemIds.has(item.id),
    );
    if (isEdited) {
      kept.push(fingerprint);
    } else {
      removed.push(fingerprint);
      uneditedItems.push(...items);
    }
  }

  // A sorted capture must outlive a kept item. `purgeItems` deletes it with its last item.
  await purgeItems(
    transaction,
    uneditedItems.filter((item) => item.type !== 'capture' || item.state !== 'sorted'),
  );
  await releaseImportedRecords(transaction, { removed, kept });
  return { removedCount: removed.length, keptCount: kept.length };
}

/** Deletes the unedited items of a run, in batches. Safe to repeat after a kill. */
export async function undoImport(
  core: CoreServices,
  runId: string,
  reportProgress: ReportProgress,
): Promise<UndoResult> {
  const { database } = core;
  await database.runTransaction((writer) => markRunUndoing(writer, runId), { isSilent: true });
  const recordCount = await database.runRead((reader) => countImportedRecords(reader, runId));

  const total: UndoResult = { removedCount: 0, keptCount: 0 };
  await runWithManualCheckpoints(core, async (finishBatch) => {
    const sizer = createBatchSizer();
    let startIndex = 0;
    while (startIndex < recordCount) {
      reportProgress(startIndex / recordCount);
      const batchSize = sizer.scaleLimit(MAX_PURGE_BATCH_SIZE);
      const result = await database.runTransaction((transaction) =>
        sizer.timeBatch(() => undoBatch(transaction, runId, batchSize)),
      );
      startIndex += batchSize;
      total.removedCount += result.removedCount;
      total.keptCount += result.keptCount;
      await finishBatch();
    }
  });

  await database.runTransaction(async (transaction) => {
    await releaseAudio(transaction, IMPORT_AUDIO_HOLDER);
    await deleteRun(transaction, runId);
  });
  await deleteQueuedAudio(core);
  return total;
}
