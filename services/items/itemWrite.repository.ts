import type { Transaction } from '@/services/database/database.service';
import { updateSearchIndex } from '@/services/search/searchIndex.repository';
import { updateTagIndex } from '@/services/tags/tag.repository';
import type { Item, ItemChange } from '@/types/items';

import { encodeItem, ITEM_TABLES, ITEM_TYPES } from './itemTables';

// Keeps a multi-row INSERT far below SQLite's limit of 32,766 parameters.
const MAX_ROWS_PER_STATEMENT = 200;

async function insertRows(transaction: Transaction, items: Item[]): Promise<void> {
  for (const type of ITEM_TYPES) {
    const { name, columns } = ITEM_TABLES[type];
    const itemsOfType = items.filter((item) => item.type === type);
    for (let start = 0; start < itemsOfType.length; start += MAX_ROWS_PER_STATEMENT) {
      const batch = itemsOfType.slice(start, start + MAX_ROWS_PER_STATEMENT);
      const rowPlaceholders = `(${columns.map(() => '?').join(', ')})`;
      await transaction.runStatement(
        `INSERT INTO ${name} (${columns.map((column) => column.name).join(', ')})
         VALUES ${batch.map(() => rowPlaceholders).join(', ')}`,
        batch.flatMap(encodeItem),
      );
    }
  }
}

async function updateRow(transaction: Transaction, item: Item): Promise<void> {
  const { name, columns } = ITEM_TABLES[item.type];
  const assignments = columns.map((column) => `${column.name} = ?`).join(', ');
  await transaction.runStatement(`UPDATE ${name} SET ${assignments} WHERE id = ?`, [
    ...encodeItem(item),
    item.id,
  ]);
}

async function deleteRows(transaction: Transaction, items: Item[]): Promise<void> {
  for (const type of ITEM_TYPES) {
    const ids = items.filter((item) => item.type === type).map((item) => item.id);
    if (ids.length === 0) continue;
    await transaction.runStatement(
      `DELETE FROM ${ITEM_TABLES[type].name} WHERE id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(ids)],
    );
  }
}

/**
 * The only write path for captures, tasks and memories. It keeps the tag and search indexes in
 * step with the rows. Each `previous` must be the stored item, and an id may occur only once.
 * A change of `type` moves the row to the other table.
 */
export async function applyItemChanges(
  transaction: Transaction,
  changes: ItemChange[],
): Promise<void> {
  const deletedItems: Item[] = [];
  const insertedItems: Item[] = [];
  for (const change of changes) {
    const { previous, current } = change;
    if (current && previous?.type === current.type) {
      await updateRow(transaction, current);
    } else {
      if (previous) deletedItems.push(previous);
      if (current) insertedItems.push(current);
    }
    transaction.itemChanges.push(change);
  }
  await deleteRows(transaction, deletedItems);
  await insertRows(transaction, insertedItems);
  await updateTagIndex(transaction, changes);
  await updateSearchIndex(transaction, changes);
}

export function insertItems(transaction: Transaction, items: Item[]): Promise<void> {
  return applyItemChanges(
    transaction,
    items.map((item) => ({ previous: null, current: item })),
  );
}

export async function updateItem<Type extends Item>(
  transaction: Transaction,
  previous: Type,
  patch: Partial<Type>,
): Promise<Type> {
  const current = { ...previous, ...patch };
  await applyItemChanges(transaction, [{ previous, current }]);
  return current;
}

/** Applies the same `patch` to every item. */
export function updateItems<Type extends Item>(
  transaction: Transaction,
  items: Type[],
  patch: Partial<Type>,
): Promise<void> {
  return applyItemChanges(
    transaction,
    items.map((previous) => ({ previous, current: { ...previous, ...patch } })),
  );
}

/** Deletes rows only. `purgeItems` also removes the source capture and the audio. */
export function deleteItems(transaction: Transaction, items: Item[]): Promise<void> {
  return applyItemChanges(
    transaction,
    items.map((item) => ({ previous: item, current: null })),
  );
}
