import { queueUnreferencedAudio } from '@/services/audio/audio.repository';
import type { Transaction } from '@/services/database/database';
import { findItemsByCaptureIds, findOriginalCaptures } from '@/services/items/itemRead.repository';
import { deleteItems } from '@/services/items/itemWrite.repository';
import { insertCompactionRequest } from '@/services/search/compaction.repository';
import type { Item } from '@/types/items';

// Small enough that a capture queued behind one batch is not noticeably delayed.
export const PURGE_BATCH_SIZE = 25;

/**
 * Deletes `items` and each sorted capture that has no item left. Audio that nothing refers to any
 * more is queued; call `deleteQueuedAudio` after the commit.
 */
export async function purgeItems(transaction: Transaction, items: Item[]): Promise<void> {
  if (items.length === 0) return;
  await deleteItems(transaction, items);
  await insertCompactionRequest(transaction);

  const captures = await findOriginalCaptures(transaction, items);
  const captureIds = captures.map((capture) => capture.id);
  const remainingItems = await findItemsByCaptureIds(transaction, captureIds);
  const referencedCaptureIds = new Set(remainingItems.map((item) => item.captureId));
  const unreferencedCaptures = captures.filter(
    (capture) => capture.state === 'sorted' && !referencedCaptureIds.has(capture.id),
  );
  await deleteItems(transaction, unreferencedCaptures);

  const audioPaths = [...items, ...unreferencedCaptures].flatMap((item) => item.audioPath ?? []);
  await queueUnreferencedAudio(transaction, audioPaths);
}
