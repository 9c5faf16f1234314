import { PAGE_SIZE } from '@/constants/limits';
import type { CoreServices } from '@/services/coreServices';
import { findItem, requireItem } from '@/services/items/itemRead.repository';
import { insertItems, updateItem } from '@/services/items/itemWrite.repository';
import { resolveTagSpellings } from '@/services/tags/tag.repository';
import { getTagKey } from '@/services/tags/tagNames';
import type { Memory, Page, PageCursor } from '@/types/items';

import { countMemoryRows, selectMemoryPage } from './memory.repository';

export type MemoryPatch = Partial<Pick<Memory, 'title' | 'body' | 'tags'>>;

export interface MemoryService {
  /** Pinned first, then newest first. A null `tag` lists all memories. */
  listMemories(
    tag: string | null,
    cursor?: PageCursor | null,
    pageSize?: number,
  ): Promise<Page<Memory>>;
  /** Capped; display it with `formatCount`. */
  countMemories(): Promise<number>;
  getMemory(id: string): Promise<Memory | null>;
  /** Resolves to the memory, followed by new memories when the body exceeds `maxBodyLength`. */
  updateMemory(id: string, patch: MemoryPatch): Promise<[Memory, ...Memory[]]>;
}

export function createMemoryService({
  database,
  itemFactory,
  platform,
}: CoreServices): MemoryService {
  return {
    listMemories: (tag, cursor = null, pageSize = PAGE_SIZE) =>
      database.runRead((reader) =>
        selectMemoryPage(reader, tag === null ? null : getTagKey(tag), cursor, pageSize),
      ),

    countMemories: () => database.runRead(countMemoryRows),

    getMemory: (id) => database.runRead((reader) => findItem(reader, 'memory', id)),

    updateMemory: (id, patch) =>
      database.runTransaction(async (transaction) => {
        const previous = await requireItem(transaction, 'memory', id);
        const [memory, ...continuations] = itemFactory.buildMemories({
          ...previous,
          ...patch,
          tags: await resolveTagSpellings(transaction, patch.tags ?? previous.tags),
          updatedAt: platform.clock.getNow().toISOString(),
        });
        await updateItem(transaction, previous, memory);
        await insertItems(transaction, continuations);
        return [memory, ...continuations];
      }),
  };
}
