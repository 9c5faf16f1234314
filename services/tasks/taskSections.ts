import type { Item } from '@/types/items';
import { getDueKind } from '@/utils/dueAt';

import { getDueRange, type TaskSection } from './task.repository';

/** Whether `selectSectionPage` lists `item` under `section` at `now`. */
export function isInSection(item: Item | null, section: TaskSection, now: Date): boolean {
  if (item?.type !== 'task' || item.deletedAt) return false;
  if (section === 'done') return item.doneAt !== null;
  if (item.doneAt || item.parkedAt) return false;
  if (section === 'noDate') return item.dueAt === null;
  if (item.dueAt === null) return false;
  const [rangeStart, rangeEnd] = getDueRange(section, getDueKind(item.dueAt), now);
  return item.dueAt >= rangeStart && item.dueAt < rangeEnd;
}
