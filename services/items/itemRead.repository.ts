import type { SqlExecutor, SqlValue } from '@/types/database';
import type { Capture, Item, ItemOfType, ItemType, Memory, Task } from '@/types/items';
import { UserFacingError } from '@/utils/errors';
import { getSourceCaptureId } from '@/utils/items';

import { ITEM_TABLES, ITEM_TYPES } from './itemTables';

function buildReferenceLookupSql(type: ItemType): string {
  const { name, itemJsonSql } = ITEM_TABLES[type];
  return `CASE WHEN coalesce(item_type, '${type}') = '${type}'
          THEN (SELECT ${itemJsonSql} FROM ${name} WHERE id = item_id) END`;
}

const REFERENCED_ITEMS_SQL = `
  SELECT coalesce(${ITEM_TYPES.map(buildReferenceLookupSql).join(', ')}) AS itemJson
  FROM (SELECT value ->> 0 AS item_id, value ->> 1 AS item_type FROM json_each(?))`;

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
  return findReferencedItems(
    reader,
    [...new Set(ids)].map((id) => ({ id, type: null })),
  );
}

/** As `findItems`, but looks up a reference that has a `type` only in that type's table. */
export async function findReferencedItems(
  reader: SqlExecutor,
  references: readonly { id: string; type: ItemType | null }[],
): Promise<Item[]> {
  if (references.length === 0) return [];
  const rows = await reader.queryRows<{ itemJson: string | null }>(REFERENCED_ITEMS_SQL, [
    JSON.stringify(references.map(({ id, type }) => [id, type])),
  ]);
  return rows.flatMap(({ itemJson }) => (itemJson ? (JSON.parse(itemJson) as Item) : []));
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
