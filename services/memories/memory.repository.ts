import { buildPage, countRowsCapped, getDescendingBounds } from '@/services/database/sql';
import { selectItems } from '@/services/items/itemRead.repository';
import type { SqlExecutor } from '@/types/database';
import type { Memory, Page, PageCursor } from '@/types/items';

/** Equals the generated column `memories.sort_key`. */
function getSortKey(memory: Memory): string {
  return memory.pinnedAt ? `~${memory.pinnedAt}` : memory.createdAt;
}

export async function selectMemoryPage(
  reader: SqlExecutor,
  tagKey: string | null,
  cursor: PageCursor | null,
  pageSize: number,
): Promise<Page<Memory>> {
  const pageParameters = [...getDescendingBounds(cursor), pageSize + 1];
  const memories =
    tagKey === null
      ? await selectItems(
          reader,
          'memory',
          `WHERE deleted_at IS NULL AND (sort_key, id) < (?, ?)
           ORDER BY sort_key DESC, id DESC LIMIT ?`,
          pageParameters,
        )
      : await selectItems(
          reader,
          'memory',
          `JOIN item_tags ON item_id = id
           WHERE tag_key = ? AND memory_sort_key IS NOT NULL AND (memory_sort_key, item_id) < (?, ?)
           ORDER BY memory_sort_key DESC, item_id DESC LIMIT ?`,
          [tagKey, ...pageParameters],
        );
  return buildPage(memories, pageSize, getSortKey);
}

/** Newest first. The `sort_key` ranges, for unpinned and pinned rows, use `memories_list`. */
export function selectMemoriesCreatedBetween(
  reader: SqlExecutor,
  start: string,
  end: string,
  titlePrefix: string,
): Promise<Memory[]> {
  return selectItems(
    reader,
    'memory',
    `WHERE instr(title, ?) = 1 AND created_at BETWEEN ? AND ? AND rowid IN (
       SELECT rowid FROM memories WHERE deleted_at IS NULL AND sort_key BETWEEN ? AND ?
       UNION ALL SELECT rowid FROM memories WHERE deleted_at IS NULL AND sort_key > '~'
     ) ORDER BY created_at DESC, rowid`,
    [titlePrefix, start, end, start, end],
  );
}

export function countMemoryRows(reader: SqlExecutor): Promise<number> {
  return countRowsCapped(reader, 'memories WHERE deleted_at IS NULL');
}
