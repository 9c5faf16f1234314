import { buildPage, countRowsCapped, getDescendingBounds } from '@/services/database/sql';
import { selectItems } from '@/services/items/itemRead.repository';
import type { SqlExecutor } from '@/types/database';
import type { Capture, Page, PageCursor } from '@/types/items';

/** Matches the partial index `captures_inbox`. */
export const INBOX_CONDITION = "state <> 'sorted' AND deleted_at IS NULL AND parked_at IS NULL";

export async function selectInboxPage(
  reader: SqlExecutor,
  cursor: PageCursor | null,
  pageSize: number,
): Promise<Page<Capture>> {
  const captures = await selectItems(
    reader,
    'capture',
    `WHERE ${INBOX_CONDITION} AND (created_at, id) < (?, ?)
     ORDER BY created_at DESC, id DESC LIMIT ?`,
    [...getDescendingBounds(cursor), pageSize + 1],
  );
  return buildPage(captures, pageSize, (capture) => capture.createdAt);
}

export function countInboxRows(reader: SqlExecutor): Promise<number> {
  return countRowsCapped(reader, `captures WHERE ${INBOX_CONDITION}`);
}
