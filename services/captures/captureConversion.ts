import type { CoreServices } from '@/services/coreServices';
import type { Transaction } from '@/services/database/database';
import { type ItemInput, splitTitleFromText } from '@/services/items/itemFactory';
import { insertItems, updateItem } from '@/services/items/itemWrite.repository';
import { resolveTagSpellings } from '@/services/tags/tag.repository';
import type { Capture, Memory, Task } from '@/types/items';
import { getItemTitle } from '@/utils/items';

export function isSortable(capture: Capture): boolean {
  return capture.state !== 'sorted' && capture.deletedAt === null;
}

/** One item that holds the capture's whole text. */
export function buildVerbatimInput(capture: Capture, type: ItemInput['type']): ItemInput {
  const { title, details } = splitTitleFromText(getItemTitle(capture));
  return type === 'task' ? { type, title, notes: details } : { type, title, body: details };
}

/** Takes `capture` out of the Inbox. `resultId` is the item that it became or was added to. */
export async function markCaptureSorted(
  transaction: Transaction,
  capture: Capture,
  resultId: string,
  now: Date,
): Promise<void> {
  await updateItem(transaction, capture, {
    state: 'sorted',
    resultId,
    error: null,
    parkedAt: null,
    updatedAt: now.toISOString(),
  });
}

/**
 * Creates the items of `inputs` and marks `capture` as sorted. Creates nothing when the capture
 * is already sorted or in Trash, so a repeated call is harmless.
 */
export async function convertCapture(
  { itemFactory, platform }: CoreServices,
  transaction: Transaction,
  capture: Capture,
  inputs: ItemInput[],
): Promise<(Task | Memory)[]> {
  if (!isSortable(capture)) return [];
  const items: (Task | Memory)[] = [];
  for (const input of inputs) {
    const tags = await resolveTagSpellings(transaction, input.tags ?? []);
    const { id: captureId, audioPath } = capture;
    items.push(...itemFactory.buildItems({ ...input, tags, captureId, audioPath }));
  }
  if (!items[0]) throw new Error(`inputs is empty for capture ${capture.id}`);

  await markCaptureSorted(transaction, capture, items[0].id, platform.clock.getNow());
  await insertItems(transaction, items);
  return items;
}
