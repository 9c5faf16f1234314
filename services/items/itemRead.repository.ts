import type { SqlExecutor, SqlValue } from '@/types/database';
import type { Capture, Item, ItemOfType, ItemType, Memory, Task } from '@/types/items';
import { UserFacingError } from '@/utils/errors';
import { getSourceCaptureId } from '@/utils/items';

import { ITEM_TABLES, ITEM_TYPES } from './itemTables';

/** `clauses` is the SQL after the table name: joins, WHERE, ORDER BY and LIMIT. */
export async function selectItems<Type extends ItemType>(
  reader: SqlExecutor,
  type: Type,
  clauses: string,
  parameters: readonly SqlValue[] = [],
): Promise<ItemOfType<Type>[]> {
  const { name, itemJsonSql } = ITEM_TABLES[type];
  const rows = await reader.queryRows<{ itemJson: string }>(
    `SELECT ${itemJsonSql} AS itemJson FROM ${name} ${clauses}`,
    parameters,
  );
  return rows.map((row) => JSON.parse(row.itemJson) as ItemOfType<Type>);
}

export async function findItem<Type extends ItemType>(
  reader: SqlExecutor,
  type: Type,
  id: string,
): Promise<ItemOfType<Type> | null> {
  const [item] = await findItemsOfType(reader, type, [id]);
  return item ?? null;
}

export async function requireItem<Type extends ItemType>(
  reader: SqlExecutor,
  type: Type,
  id: string,
): Promise<ItemOfType<Type>> {
  const item = await findItem(reader, type, id);
  if (!item) throw new UserFacingError(`No ${type} has id ${id}`, "That item isn't here any more.");
  return item;
}

export async function findItemsOfType<Type extends ItemType>(
  reader: SqlExecutor,
  type: Type,
  ids: readonly string[],
): Promise<ItemOfType<Type>[]> {
  if (ids.length === 0) return [];
  // The usual case, for which IN would build a temporary table.
  if (ids.length === 1) return selectItems(reader, type, 'WHERE id = ?', ids);
  return selectItems(reader, type, 'WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
}

/** Items of any type, in the order of `ids`. Unknown and repeated ids are skipped. */
export async function findItems(reader: SqlExecutor, ids: readonly string[]): Promise<Item[]> {
  const itemsById = new Map<string, Item>();
  for (const type of ITEM_TYPES) {
    const missingIds = ids.filter((id) => !itemsById.has(id));
    const items = await findItemsOfType(reader, type, missingIds);
    for (const item of items) itemsById.set(item.id, item);
  }
  return [...new Set(ids)].flatMap((id) => itemsById.get(id) ?? []);
}

/** As `findItems`, but reads only the tables that `references` name. */
export async function findReferencedItems(
  reader: SqlExecutor,
  references: readonly Pick<Item, 'id' | 'type'>[],
): Promise<Item[]> {
  const itemsById = new Map<string, Item>();
  for (const type of ITEM_TYPES) {
    const ids = references.flatMap((reference) => (reference.type === type ? reference.id : []));
    for (const item of await findItemsOfType(reader, type, ids)) itemsById.set(item.id, item);
  }
  return references.flatMap(({ id }) => itemsById.get(id) ?? []);
}

/** Tasks and memories created from the given captures, including those in Trash. */
export async function findItemsByCaptureIds(
  reader: SqlExecutor,
  captureIds: readonly string[],
): Promise<(Task | Memory)[]> {
  if (captureIds.length === 0) return [];
  const clauses = 'WHERE capture_id IN (SELECT value FROM json_each(?))';
  const parameters = [JSON.stringify(captureIds)];
  return [
    ...(await selectItems(reader, 'task', clauses, parameters)),
    ...(await selectItems(reader, 'memory', clauses, parameters)),
  ];
}

/** Captures that the items were created from, and captures that were added to them later. */
export async function findOriginalCaptures(
  reader: SqlExecutor,
  items: readonly Item[],
): Promise<Capture[]> {
  const itemIds = items.flatMap((item) => (item.type === 'capture' ? [] : item.id));
  if (itemIds.length === 0) return [];
  const captureIds = items.flatMap((item) => getSourceCaptureId(item) ?? []);
  return selectItems(
    reader,
    'capture',
    `WHERE id IN (SELECT value FROM json_each(?)) OR result_id IN (SELECT value FROM json_each(?))
     ORDER BY created_at`,
    [JSON.stringify(captureIds), JSON.stringify(itemIds)],
  );
}
