import { queueUnreferencedAudio } from '@/services/audio/audio.repository';
import type { Transaction } from '@/services/database/database';
import { findItemsByCaptureIds, findOriginalCaptures } from '@/services/items/itemRead.repository';
import { deleteItems } from '@/services/items/itemWrite.repository';
import { insertCompactionRequest } from '@/services/search/compaction.repository';
import type { Item } from '@/types/items';

// Small enough that a capture queued behind one batch is not noticeably delayed.
export const MAX_PURGE_BATCH_SIZE = 25;

/**
 * Deletes `items` and each sorted capture that has no item left. Audio that nothing refers to any
 * more is queued; call `deleteQueuedAudio` after the commit.
 */
export async function purgeItems(transaction: Transaction, items: Item[]): Promise<void> {
  if (items.length === 0) return;
  const itemIds = new Set(items.map((item) => item.id));
  const captures = await findOriginalCaptures(transaction, items);
  const captureIds = captures.map((capture) => capture.id);
  const createdItems = await findItemsByCaptureIds(transaction, captureIds);
  const remainingItems = createdItems.filter((item) => !itemIds.has(item.id));
  const referencedCaptureIds = new Set(remainingItems.map((item) => item.captureId));
  const unreferencedCaptures = captures.filter(
    ({ id, state }) => state === 'sorted' && !referencedCaptureIds.has(id) && !itemIds.has(id),
  );

  // In one call, so that a word of both an item and its capture is looked up in the index once.
  const purgedItems = [...items, ...unreferencedCaptures];
  await deleteItems(transaction, purgedItems);
  await insertCompactionRequest(transaction);
  const audioPaths = purgedItems.flatMap((item) => item.audioPath ?? []);
  await queueUnreferencedAudio(transaction, audioPaths);
}
