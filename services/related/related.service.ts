import type { CoreServices } from '@/services/coreServices';
import { findItems, findOriginalCaptures } from '@/services/items/itemRead.repository';
import { selectMatchingItemIds } from '@/services/search/search.repository';
import { TRASH_SCOPE_TERM } from '@/services/search/searchableText';
import type { Capture, Item, Memory, Task } from '@/types/items';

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
}

export function createRelatedService({ database }: CoreServices): RelatedService {
  return {
    listRelatedItems: (item) =>
      database.runRead(async (reader) => {
        const matches: RelationMatch[] = [];
        for (const key of extractRelationKeys(item)) {
          const expression = `"${key.phrase}" NOT ${TRASH_SCOPE_TERM}`;
          const itemIds = await selectMatchingItemIds(reader, expression, MATCH_LIMIT);
          matches.push({ ...key, itemIds: itemIds.filter((id) => id !== item.id) });
        }
        return findItems(reader, rankRelatedIds(matches));
      }),

    listOriginalCaptures: (item) =>
      database.runRead((reader) => findOriginalCaptures(reader, [item])),
  };
}
