import type { Transaction } from '@/services/database/database';
import { updateSearchIndex } from '@/services/search/searchIndex.repository';
import { updateTagIndex } from '@/services/tags/tag.repository';
import type { Item, ItemChange } from '@/types/items';
import { splitIntoBatches } from '@/utils/batches';

import { encodeItem, ITEM_TABLES, ITEM_TYPES } from './itemTables';

// Keeps a statement far below SQLite's limit of 32,766 parameters.
const MAX_ROWS_PER_STATEMENT = 200;

interface RowBatch {
  tableName: string;
  columnNames: string[];
  items: Item[];
}

/** One statement writes a whole batch, because each is a round trip to the native module. */
function* generateBatches(items: Item[]): Generator<RowBatch> {
  for (const type of ITEM_TYPES) {
    const { name, columns } = ITEM_TABLES[type];
    const itemsOfType = items.filter((item) => item.type === type);
    for (const batch of splitIntoBatches(itemsOfType, MAX_ROWS_PER_STATEMENT)) {
      yield { tableName: name, columnNames: columns.map((column) => column.name), items: batch };
    }
  }
}

function buildValuesClause({ columnNames, items }: RowBatch): string {
  const rowPlaceholders = `(${columnNames.map(() => '?').join(', ')})`;
  return `VALUES ${items.map(() => rowPlaceholders).join(', ')}`;
}

async function insertRows(transaction: Transaction, batch: RowBatch): Promise<void> {
  await transaction.runStatement(
    `INSERT INTO ${batch.tableName} (${batch.columnNames.join(', ')}) ${buildValuesClause(batch)}`,
    batch.items.flatMap(encodeItem),
  );
}

async function updateRows(transaction: Transaction, batch: RowBatch): Promise<void> {
  const { tableName, columnNames, items } = batch;
  const assignments = columnNames
    .filter((name) => name !== 'id')
    .map((name) => `${name} = updated.${name}`);
  await transaction.runStatement(
    `WITH updated (${columnNames.join(', ')}) AS (${buildValuesClause(batch)})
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
  for (const batch of generateBatches(updatedItems)) await updateRows(transaction, batch);
  for (const batch of generateBatches(deletedItems)) await deleteRows(transaction, batch);
  for (const batch of generateBatches(insertedItems)) await insertRows(transaction, batch);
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
