import type { DueAt } from '@/types/items';

import type { DateFormatter } from './dateFormatter';

/** The fields that a suggestion, a task and a memory have in common. */
interface SummarizedItem {
  type: 'task' | 'memory';
  dueAt?: DueAt | null;
}

export const TYPE_NAMES = { task: 'Task', memory: 'Memory' } as const;
const PLURAL_TYPE_NAMES = { task: 'Tasks', memory: 'Memories' } as const;

/** "a Task", "3 Memories" or "2 Tasks and a Memory". */
export function formatItemCounts(items: readonly SummarizedItem[]): string {
  return (['task', 'memory'] as const)
    .flatMap((type) => {
      const itemCount = items.filter((item) => item.type === type).length;
      if (itemCount === 0) return [];
      return itemCount === 1 ? `a ${TYPE_NAMES[type]}` : `${itemCount} ${PLURAL_TYPE_NAMES[type]}`;
    })
    .join(' and ');
}

/** The confirmation after captures were converted to `items`. */
export function formatConversionMessage(
  items: readonly SummarizedItem[],
  formatter: DateFormatter,
): string {
  if (items.length === 0) return 'Nothing to sort there';
  const dueAt = items.length === 1 ? items[0]?.dueAt : null;
  const message = `Made ${formatItemCounts(items)}`;
  return dueAt ? `${message} for ${formatter.formatDueAtWithWeekday(dueAt)}` : message;
}
