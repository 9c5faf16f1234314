import type { Database } from '@/services/database/database';
import { selectColumn } from '@/services/database/sql';
import { ITEM_TABLES } from '@/services/items/itemTables';
import type { ItemOfType, ItemType } from '@/types/items';

import { forEachBatch, type ReportProgress } from '../progress';

export interface ItemQuery<Type extends ItemType = ItemType> {
  type: Type;
  /** An SQL expression over the columns of the type's table. */
  condition: string;
}

export type WriteText = (text: string) => Promise<void>;

const ITEMS_PER_PAGE = 200;
const ITEM_ORDER = 'ORDER BY created_at DESC, id';

/**
 * Visits the matching items, newest first, as comma-separated lines of JSON. SQLite builds the text,
 * off the JavaScript thread. Other reads and writes run between pages.
 */
export async function forEachJsonPage(
  database: Database,
  { type, condition }: ItemQuery,
  reportProgress: ReportProgress,
  callback: (jsonLines: string) => Promise<void>,
): Promise<void> {
  const { name: tableName, itemJsonSql } = ITEM_TABLES[type];
  // No index covers this order, so the ids are sorted once instead of once per page.
  const ids = await database.runConcurrent((reader) =>
    selectColumn(reader, 'id', `SELECT id FROM ${tableName} WHERE ${condition} ${ITEM_ORDER}`),
  );
  const pageSql = `
    SELECT group_concat(${itemJsonSql}, ',' || char(10) ${ITEM_ORDER}) AS jsonLines
    FROM ${tableName} WHERE id IN (SELECT value FROM json_each(?))`;
  await forEachBatch(ids, ITEMS_PER_PAGE, reportProgress, async (batch) => {
    const [row] = await database.runRead((reader) =>
      reader.queryRows<{ jsonLines: string | null }>(pageSql, [JSON.stringify(batch)]),
    );
    if (row?.jsonLines) await callback(row.jsonLines);
  });
}

/** `forEachJsonPage` with parsed items. */
export function forEachItemPage<Type extends ItemType>(
  database: Database,
  query: ItemQuery<Type>,
  reportProgress: ReportProgress,
  callback: (items: ItemOfType<Type>[]) => Promise<void>,
): Promise<void> {
  return forEachJsonPage(database, query, reportProgress, (jsonLines) =>
    callback(JSON.parse(`[${jsonLines}]`)),
  );
}
