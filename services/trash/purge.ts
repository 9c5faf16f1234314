import { queueUnreferencedAudio } from '@/services/audio/audio.repository';
import type { Transaction } from '@/services/database/database.service';
import { findItemsByCaptureIds, findItemsOfType } from '@/services/items/itemRead.repository';
import { deleteItems } from '@/services/items/itemWrite.repository';
import type { Item } from '@/types/items';
import { getSourceCaptureId } from '@/utils/items';

/**
 * Deletes `items` and each sorted capture that has no item left. Audio that nothing refers to any
 * more is queued; call `deleteQueuedAudio` after the commit.
 */
export async function purgeItems(transaction: Transaction, items: Item[]): Promise<void> {
  await deleteItems(transaction, items);

  const captureIds = items.flatMap((item) => getSourceCaptureId(item) ?? []);
  const remainingItems = await findItemsByCaptureIds(transaction, captureIds);
  const referencedCaptureIds = new Set(remainingItems.map((item) => item.captureId));
  const captures = await findItemsOfType(transaction, 'capture', captureIds);
  const unreferencedCaptures = captures.filter(
    (capture) => capture.state === 'sorted' && !referencedCaptureIds.has(capture.id),
  );
  await deleteItems(transaction, unreferencedCaptures);

  const audioPaths = [...items, ...unreferencedCaptures].flatMap((item) => item.audioPath ?? []);
  await queueUnreferencedAudio(transaction, audioPaths);
}
