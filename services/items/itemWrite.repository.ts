import type { Transaction } from '@/services/database/database';
import { buildValuesClause, MAX_ROWS_PER_STATEMENT } from '@/services/database/valuesClause';
import { updateSearchIndex } from '@/services/search/searchIndex.repository';
import { updateTagIndex } from '@/services/tags/tag.repository';
import type { Item, ItemChange } from '@/types/items';
import { splitIntoBatches } from '@/utils/batches';

import { encodeItem, ITEM_TABLES, ITEM_TYPES } from './itemTables';

interface RowBatch {
  tableName: string;
  columnNames: string[];
  items: Item[];
}

/** One statement writes a whole batch, because each is a round trip to the native module. */
function listBatches(items: Item[]): RowBatch[] {
  const batches: RowBatch[] = [];
  for (const type of ITEM_TYPES) {
    const { name, columns } = ITEM_TABLES[type];
    const itemsOfType = items.filter((item) => item.type === type);
    for (const batch of splitIntoBatches(itemsOfType, MAX_ROWS_PER_STATEMENT)) {
      batches.push({
        tableName: name,
        columnNames: columns.map((column) => column.name),
        items: batch,
      });
    }
  }
  return batches;
}

async function insertRows(transaction: Transaction, batch: RowBatch): Promise<void> {
  const { tableName, columnNames, items } = batch;
  await transaction.runStatement(
    `INSERT INTO ${tableName} (${columnNames.join(', ')})
     ${buildValuesClause(items.length, columnNames.length)}`,
    items.flatMap(encodeItem),
  );
}

async function updateRows(transaction: Transaction, batch: RowBatch): Promise<void> {
  const { tableName, columnNames, items } = batch;
  const assignments = columnNames
    .filter((name) => name !== 'id')
    .map((name) => `${name} = updated.${name}`);
  await transaction.runStatement(
    `WITH updated (${columnNames.join(', ')}) AS (${buildValuesClause(items.length, columnNames.length)})
     UPDATE ${tableName} SET ${assignments.join(', ')} FROM updated WHERE ${tableName}.id = updated.id`,
    items.flatMap(encodeItem),
  );
}

async function deleteRows(transaction: Transaction, { tableName, items }: RowBatch): Promise<void> {
  await transaction.runStatement(
    `DELETE FROM ${tableName} WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(items.map((item) => item.id))],
  );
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
  const updatedItems: Item[] = [];
  const deletedItems: Item[] = [];
  const insertedItems: Item[] = [];
  for (const change of changes) {
    const { previous, current } = change;
    if (current && previous?.type === current.type) {
      updatedItems.push(current);
    } else {
      if (previous) deletedItems.push(previous);
      if (current) insertedItems.push(current);
    }
    transaction.itemChanges.push(change);
  }
  for (const batch of listBatches(updatedItems)) await updateRows(transaction, batch);
  for (const batch of listBatches(deletedItems)) await deleteRows(transaction, batch);
  for (const batch of listBatches(insertedItems)) await insertRows(transaction, batch);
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
