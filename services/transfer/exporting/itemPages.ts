import type { Database } from '@/services/database/database';
import { selectItems } from '@/services/items/itemRead.repository';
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

/** Visits the matching items, newest first. Other reads and writes run between pages. */
export async function forEachItemPage<Type extends ItemType>(
  database: Database,
  { type, condition }: ItemQuery<Type>,
  reportProgress: ReportProgress,
  callback: (items: ItemOfType<Type>[]) => Promise<void>,
): Promise<void> {
  const order = 'ORDER BY created_at DESC, id';
  // No index covers this order, so the ids are sorted once instead of once per page.
  const rows = await database.runRead((reader) =>
    reader.queryRows<{ id: string }>(
      `SELECT id FROM ${ITEM_TABLES[type].name} WHERE ${condition} ${order}`,
    ),
  );
  await forEachBatch(rows, ITEMS_PER_PAGE, reportProgress, async (batch) => {
    const ids = batch.map((row) => row.id);
    const items = await database.runRead((reader) =>
      selectItems(reader, type, `WHERE id IN (SELECT value FROM json_each(?)) ${order}`, [
        JSON.stringify(ids),
      ]),
    );
    if (items.length > 0) await callback(items);
  });
}
