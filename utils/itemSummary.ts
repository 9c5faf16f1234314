import { ITEM_TYPE_DISPLAY } from '@/constants/itemTypes';
import type { Memory, Task } from '@/types/items';

import type { DateFormatter } from './dateFormatter';

/** "a Task", "3 Memories" or "2 Tasks and a Memory". */
export function formatItemCounts(items: readonly { type: 'task' | 'memory' }[]): string {
  return (['task', 'memory'] as const)
    .flatMap((type) => {
      const itemCount = items.filter((item) => item.type === type).length;
      if (itemCount === 0) return [];
      const { name, listName } = ITEM_TYPE_DISPLAY[type];
      return itemCount === 1 ? `a ${name}` : `${itemCount} ${listName}`;
    })
    .join(' and ');
}

/**
 * Confirms that, of `captureCount` captures, some became `items` and `mergedCount` were merged
 * into tasks. Empty when nothing changed.
 */
export function formatConversionMessage(
  items: readonly (Task | Memory)[],
  captureCount: number,
  formatter: DateFormatter,
  mergedCount = 0,
): string {
  const [firstItem] = items;
  if (!firstItem && mergedCount === 0) return '';
  const dueAt = items.length === 1 && firstItem?.type === 'task' ? firstItem.dueAt : null;
  const dueText = dueAt ? ` for ${formatter.formatDueAtWithWeekday(dueAt)}` : '';
  const convertedCount = new Set(items.map((item) => item.captureId)).size;
  const skippedCount = captureCount - convertedCount - mergedCount;
  const sentences = [
    firstItem && `Made ${formatItemCounts(items)}${dueText}`,
    mergedCount > 0 && `Merged ${mergedCount} into your Tasks`,
    skippedCount > 0 && `${skippedCount} had no suggestion`,
  ].filter(Boolean);
  const message = sentences.join('. ');
  return sentences.length > 1 ? `${message}.` : message;
}
