import { buildPage, getDescendingBounds } from '@/services/database/sql';
import { findItems } from '@/services/items/itemRead.repository';
import type { SqlExecutor } from '@/types/database';
import type { Item, Page, PageCursor } from '@/types/items';

const TRASHED_ROWS = `(
  SELECT id, deleted_at FROM captures WHERE deleted_at IS NOT NULL
  UNION ALL SELECT id, deleted_at FROM tasks WHERE deleted_at IS NOT NULL
  UNION ALL SELECT id, deleted_at FROM memories WHERE deleted_at IS NOT NULL
)`;

/** Most recently deleted first. */
export async function selectTrashPage(
  reader: SqlExecutor,
  cursor: PageCursor | null,
  pageSize: number,
): Promise<Page<Item>> {
  const rows = await reader.queryRows<{ id: string; deleted_at: string }>(
    `SELECT id, deleted_at FROM ${TRASHED_ROWS} WHERE (deleted_at, id) < (?, ?)
     ORDER BY deleted_at DESC, id DESC LIMIT ?`,
    [...getDescendingBounds(cursor), pageSize + 1],
  );
  const page = buildPage(rows, pageSize, (row) => row.deleted_at);
  const ids = page.items.map((row) => row.id);
  return { items: await findItems(reader, ids), nextCursor: page.nextCursor };
}

export async function countRowsDeletedBefore(reader: SqlExecutor, cutoff: string): Promise<number> {
  const [row] = await reader.queryRows<{ rowCount: number }>(
    `SELECT count(*) AS rowCount FROM ${TRASHED_ROWS} WHERE deleted_at < ?`,
    [cutoff],
  );
  return row?.rowCount ?? 0;
}
