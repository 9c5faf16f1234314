import { PAGE_SIZE } from '@/constants/limits';
import { isSortable, markCaptureSorted } from '@/services/captures/captureConversion';
import type { CoreServices } from '@/services/coreServices';
import type { Transaction } from '@/services/database/database';
import { findItem, findItemsOfType, requireItem } from '@/services/items/itemRead.repository';
import { deleteItems, updateItem, updateItems } from '@/services/items/itemWrite.repository';
import { runUndoable } from '@/services/items/undo';
import { findProposal } from '@/services/sorting/proposal.repository';
import { formatDraftAdditions } from '@/services/sorting/proposalInputs';
import { runUndoableRemoval } from '@/services/sorting/sortUndo';
import type { SuggestionService } from '@/services/suggestions/suggestion.service';
import { resolveTagSpellings } from '@/services/tags/tag.repository';
import { getTagKey } from '@/services/tags/tagNames';
import type { Memory, Page, PageCursor, Undoable } from '@/types/items';
import { UserFacingError } from '@/utils/errors';
import { getItemTitle } from '@/utils/items';
import { joinParagraphs } from '@/utils/text';

import { countMemoryRows, selectMemoryPage } from './memory.repository';
import { findMemoryParts, insertMemoryParts } from './memoryParts';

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
  /**
   * Resolves to the memory, followed by new memories when the body exceeds `maxBodyLength`. An
   * editor that saves the same long body again passes their ids as `replacedContinuationIds`.
   */
  updateMemory(
    id: string,
    patch: MemoryPatch,
    replacedContinuationIds?: readonly string[],
  ): Promise<[Memory, ...Memory[]]>;
  setMemoriesPinned(ids: string[], isPinned: boolean): Promise<Undoable>;
  /** Appends the capture's text to the last part. The sorted capture keeps its words and audio. */
  appendCapture(memoryId: string, captureId: string): Promise<Undoable>;
}

export function createMemoryService(
  core: CoreServices,
  suggestions: SuggestionService,
): MemoryService {
  const { database, itemFactory } = core;
  const { clock } = core.platform;

  async function applyPatch(
    transaction: Transaction,
    previous: Memory,
    patch: MemoryPatch,
    replacedParts: Memory[] = [],
  ): Promise<[Memory, ...Memory[]]> {
    const [memory, ...continuations] = itemFactory.buildMemories({
      ...previous,
      ...patch,
      tags: await resolveTagSpellings(transaction, patch.tags ?? previous.tags),
      updatedAt: clock.getNow().toISOString(),
    });
    await updateItem(transaction, previous, memory);
    if (continuations.length === 0 && replacedParts.length === 0) return [memory];
    await deleteItems(transaction, replacedParts);
    return [memory, ...(await insertMemoryParts(transaction, memory, continuations))];
  }

  return {
    listMemories: (tag, cursor = null, pageSize = PAGE_SIZE) =>
      database.runRead((reader) =>
        selectMemoryPage(reader, tag === null ? null : getTagKey(tag), cursor, pageSize),
      ),

    countMemories: () => database.runRead(countMemoryRows),

    getMemory: (id) => database.runRead((reader) => findItem(reader, 'memory', id)),

    updateMemory: (id, patch, replacedContinuationIds = []) =>
      database.runTransaction(async (transaction) => {
        const memory = await requireItem(transaction, 'memory', id);
        const replaced = await findItemsOfType(transaction, 'memory', replacedContinuationIds);
        return applyPatch(transaction, memory, patch, replaced);
      }),

    setMemoriesPinned: (ids, isPinned) =>
      runUndoable(database, async (transaction) => {
        const memories = await findItemsOfType(transaction, 'memory', ids);
        await updateItems(
          transaction,
          memories.filter((memory) => Boolean(memory.pinnedAt) !== isPinned),
          { pinnedAt: isPinned ? clock.getNow().toISOString() : null },
        );
      }),

    async appendCapture(memoryId, captureId) {
      const draftAdditions = await formatDraftAdditions(
        await database.runRead((reader) => requireItem(reader, 'capture', captureId)),
        await database.runRead((reader) => findProposal(reader, captureId)),
        suggestions.suggestForCapture,
      );
      return runUndoableRemoval(core, [captureId], async (transaction) => {
        const memory = await requireItem(transaction, 'memory', memoryId);
        const capture = await requireItem(transaction, 'capture', captureId);
        if (!isSortable(capture)) return;
        if (memory.deletedAt) {
          throw new UserFacingError(`Memory ${memoryId} is in Trash`, 'That memory is in Trash.');
        }
        const lastPart = (await findMemoryParts(transaction, memory)).laterParts.pop() ?? memory;
        await applyPatch(transaction, lastPart, {
          body: joinParagraphs([lastPart.body, getItemTitle(capture), draftAdditions]),
        });
        await markCaptureSorted(transaction, capture, lastPart.id, clock.getNow());
      });
    },
  };
}
