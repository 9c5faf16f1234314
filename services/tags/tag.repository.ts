import type { SqlExecutor } from '@/types/database';
import type { Item, ItemChange } from '@/types/items';

import { getTagKey } from './tagNames';

export interface TagCount {
  name: string;
  count: number;
}

function getIndexedTags(item: Item | null): string[] {
  return item && item.type !== 'capture' && !item.deletedAt ? item.tags : [];
}

/** The fields that an item's rows in `item_tags` are derived from. */
function serializeIndexedFields(item: Item | null): string {
  if (getIndexedTags(item).length === 0) return '';
  const sortFields = item?.type === 'memory' ? [item.pinnedAt, item.createdAt] : [];
  return JSON.stringify([item?.type, getIndexedTags(item), sortFields]);
}

/** Must run after the item rows are written, because it reads `memories.sort_key`. */
export async function updateTagIndex(writer: SqlExecutor, allChanges: ItemChange[]): Promise<void> {
  const changes = allChanges.filter(
    ({ previous, current }) => serializeIndexedFields(previous) !== serializeIndexedFields(current),
  );
  if (changes.length === 0) return;
  const staleItemIds = changes.flatMap(({ previous }) =>
    previous && getIndexedTags(previous).length > 0 ? previous.id : [],
  );
  if (staleItemIds.length > 0) {
    await writer.runStatement(
      'DELETE FROM item_tags WHERE item_id IN (SELECT value FROM json_each(?))',
      [JSON.stringify(staleItemIds)],
    );
  }

  const entries = changes.flatMap(({ current }) =>
    getIndexedTags(current).map((name) => ({
      id: current?.id,
      type: current?.type,
      key: getTagKey(name),
      name,
    })),
  );
  if (entries.length > 0) {
    await writer.runStatement(
      `INSERT INTO item_tags (item_id, tag_key, tag_name, item_type, memory_sort_key)
       SELECT value ->> 'id', value ->> 'key', value ->> 'name', value ->> 'type',
              (SELECT sort_key FROM memories WHERE memories.id = value ->> 'id')
       FROM json_each(?)`,
      [JSON.stringify(entries)],
    );
  }
}

export function selectMemoryTags(reader: SqlExecutor, limit: number): Promise<TagCount[]> {
  return reader.queryRows<TagCount>(
    `SELECT name, memory_count AS count FROM tags WHERE memory_count > 0
     ORDER BY memory_count DESC, key LIMIT ?`,
    [limit],
  );
}

export function selectTagsContaining(
  reader: SqlExecutor,
  keyFragment: string,
  limit: number,
): Promise<TagCount[]> {
  return reader.queryRows<TagCount>(
    `SELECT name, item_count AS count FROM tags WHERE instr(key, ?) > 0
     ORDER BY key = ? DESC, instr(key, ?) = 1 DESC, item_count DESC, key LIMIT ?`,
    [keyFragment, keyFragment, keyFragment, limit],
  );
}

/** Replaces each name with the spelling that is already in use for the same tag. */
export async function resolveTagSpellings(reader: SqlExecutor, names: string[]): Promise<string[]> {
  if (names.length === 0) return names;
  const rows = await reader.queryRows<{ key: string; name: string }>(
    'SELECT key, name FROM tags WHERE key IN (SELECT value FROM json_each(?))',
    [JSON.stringify(names.map(getTagKey))],
  );
  const namesByKey = new Map(rows.map((row) => [row.key, row.name]));
  return names.map((name) => namesByKey.get(getTagKey(name)) ?? name);
}
