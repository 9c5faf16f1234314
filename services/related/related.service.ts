import type { CoreServices } from '@/services/coreServices';
import { findItems, findOriginalCaptures } from '@/services/items/itemRead.repository';
import { selectMemoryPage } from '@/services/memories/memory.repository';
import { getTypeScopeTerm } from '@/services/search/markers';
import { selectMatchingItemIds } from '@/services/search/search.repository';
import type { SqlExecutor } from '@/types/database';
import type { Capture, Item, ItemType, Memory, Task } from '@/types/items';

import {
  extractRelationKeys,
  MAX_KEYWORD_MATCH_COUNT,
  rankRelatedIds,
  type RelationMatch,
} from './relatedRules';

// One extra row for the item itself and one to detect that the maximum is exceeded.
const MATCH_LIMIT = MAX_KEYWORD_MATCH_COUNT + 2;

export interface RelatedService {
  /** A few items outside Trash that share a tag or an uncommon title word with `item`. */
  listRelatedItems(item: Task | Memory): Promise<Item[]>;
  /** The capture that `item` was created from and the captures added to it, oldest first. */
  listOriginalCaptures(item: Task | Memory): Promise<Capture[]>;
  /** Memories that `capture` could be added to: related ones, then pinned and recent ones. */
  suggestMemories(capture: Capture, limit: number): Promise<Memory[]>;
}

async function findRelatedIds(reader: SqlExecutor, item: Item, type?: ItemType): Promise<string[]> {
  const typeFilter = type ? `AND ${getTypeScopeTerm(type)}` : '';
  const matches: RelationMatch[] = [];
  for (const key of extractRelationKeys(item)) {
    const expression = `"${key.phrase}" ${typeFilter}`;
    const itemIds = await selectMatchingItemIds(reader, expression, MATCH_LIMIT);
    matches.push({ ...key, itemIds: itemIds.filter((id) => id !== item.id) });
  }
  return rankRelatedIds(matches);
}

export function createRelatedService({ database }: CoreServices): RelatedService {
  return {
    listRelatedItems: (item) =>
      database.runRead(async (reader) => findItems(reader, await findRelatedIds(reader, item))),

    listOriginalCaptures: (item) =>
      database.runRead((reader) => findOriginalCaptures(reader, [item])),

    suggestMemories: (capture, limit) =>
      database.runRead(async (reader) => {
        const relatedIds = await findRelatedIds(reader, capture, 'memory');
        const firstPage = await selectMemoryPage(reader, null, null, limit);
        const ids = [...relatedIds, ...firstPage.items.map((memory) => memory.id)];
        const items = await findItems(reader, ids);
        return items.filter((item) => item.type === 'memory').slice(0, limit);
      }),
  };
}
