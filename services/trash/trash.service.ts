import { PAGE_SIZE } from '@/constants/limits';
import { DAY_MS } from '@/constants/time';
import { deleteQueuedAudio } from '@/services/audio/audioDeletion';
import type { CoreServices } from '@/services/coreServices';
import { runWithManualCheckpoints } from '@/services/database/checkpoints';
import type { Transaction } from '@/services/database/database';
import { guardAgainstRestore } from '@/services/database/restoreGuard';
import { MAX_SORT_KEY } from '@/services/database/sql';
import { findItems } from '@/services/items/itemRead.repository';
import { updateItems } from '@/services/items/itemWrite.repository';
import { findPendingSettings } from '@/services/settings/pendingSettings';
import { failTrashedSort } from '@/services/sorting/sortTransitions';
import { runUndoableRemoval } from '@/services/sorting/sortUndo';
import type { Item, Page, PageCursor, Undoable } from '@/types/items';
import { createBatchSizer } from '@/utils/batchSizer';

import { MAX_PURGE_BATCH_SIZE, purgeItems } from './purge';
import { countRowsDeletedBefore, selectTrashPage } from './trash.repository';

/** Up to this many items are purged in one transaction, so a kill purges all of them or none. */
const MAX_ATOMIC_PURGE_COUNT = 100;

export interface TrashService {
  listTrash(cursor?: PageCursor | null, pageSize?: number): Promise<Page<Item>>;
  /** Exact count, for the Empty Trash confirmation. */
  countTrash(): Promise<number>;
  /** Exact count of the items that a retention of `retentionDays` would purge now. */
  countExpiredItems(retentionDays: number): Promise<number>;
  moveToTrash(ids: string[]): Promise<Undoable>;
  restoreItems(ids: string[]): Promise<Undoable>;
  /** Ignores items that are not in Trash. */
  deleteForever(ids: string[]): Promise<void>;
  emptyTrash(): Promise<void>;
  purgeExpiredItems(): Promise<void>;
}

/** Whole days until the purge, rounded up; null when retention is unlimited. */
export function getDaysLeft(
  deletedAt: string,
  retentionDays: number | null,
  now: Date,
): number | null {
  if (retentionDays === null) return null;
  const elapsedDays = Math.max(0, now.getTime() - Date.parse(deletedAt)) / DAY_MS;
  return Math.max(0, Math.ceil(retentionDays - elapsedDays));
}

/** Resolves to the cursor of the next page. */
async function purgeTrashPage(
  transaction: Transaction,
  cursor: PageCursor | null,
  pageSize: number,
): Promise<PageCursor | null> {
  const { items, nextCursor } = await selectTrashPage(transaction, cursor, pageSize);
  await purgeItems(transaction, items);
  return nextCursor;
}

/** Pages from newest to oldest, so an item that is trashed during the purge survives it. */
async function purgeItemsDeletedBefore(core: CoreServices, cutoff: string): Promise<void> {
  const { database } = core;
  const itemCount = await database.runRead((reader) => countRowsDeletedBefore(reader, cutoff));
  if (itemCount === 0) return;
  const isAtomic = itemCount <= MAX_ATOMIC_PURGE_COUNT;
  const sizer = createBatchSizer();
  await runWithManualCheckpoints(core, async (finishBatch) => {
    let cursor: PageCursor | null = { sortKey: cutoff, id: '' };
    while (cursor) {
      const batchSize = isAtomic ? itemCount : sizer.scaleLimit(MAX_PURGE_BATCH_SIZE);
      cursor = await database.runTransaction((transaction) =>
        sizer.timeBatch(() => purgeTrashPage(transaction, cursor, batchSize)),
      );
      await deleteQueuedAudio(core);
      if (cursor) await finishBatch();
    }
  });
}

export function createTrashService(core: CoreServices): TrashService {
  const { database, settings } = core;
  const { clock } = core.platform;

  function getExpiryCutoff(retentionDays: number): string {
    return new Date(clock.getNow().getTime() - retentionDays * DAY_MS).toISOString();
  }

  function setItemsTrashed(ids: string[], isTrashed: boolean): Promise<Undoable> {
    return runUndoableRemoval(core, ids, async (transaction) => {
      const items = await findItems(transaction, ids);
      // A sorted capture belongs to its items and is purged with the last of them.
      const affectedItems = items.filter(
        (item) =>
          Boolean(item.deletedAt) !== isTrashed &&
          !(item.type === 'capture' && item.state === 'sorted'),
      );
      const deletedAt = isTrashed ? clock.getNow().toISOString() : null;
      await updateItems(transaction, affectedItems, { deletedAt });
      // A process that is killed during a request leaves its capture `processing` in Trash.
      for (const item of isTrashed ? [] : affectedItems) {
        if (item.type === 'capture' && item.state === 'processing') {
          await failTrashedSort(transaction, item.id);
        }
      }
    });
  }

  async function deleteForever(ids: string[]): Promise<void> {
    await database.runTransaction(async (transaction) => {
      const items = await findItems(transaction, ids);
      const trashedItems = items.filter((item) => item.deletedAt !== null);
      await purgeItems(transaction, trashedItems);
    });
    await deleteQueuedAudio(core);
  }

  function listTrash(cursor: PageCursor | null = null, pageSize = PAGE_SIZE): Promise<Page<Item>> {
    return database.runRead((reader) => selectTrashPage(reader, cursor, pageSize));
  }

  return {
    listTrash,
    countTrash: () => database.runRead((reader) => countRowsDeletedBefore(reader, MAX_SORT_KEY)),
    countExpiredItems: (retentionDays) =>
      database.runRead((reader) => countRowsDeletedBefore(reader, getExpiryCutoff(retentionDays))),
    moveToTrash: (ids) => setItemsTrashed(ids, true),
    restoreItems: (ids) => setItemsTrashed(ids, false),
    deleteForever,
    emptyTrash: () => purgeItemsDeletedBefore(guardAgainstRestore(core), MAX_SORT_KEY),
    async purgeExpiredItems() {
      // Finishes the file deletions of a purge that was killed.
      await deleteQueuedAudio(core);
      const guardedCore = guardAgainstRestore(core);
      // A restored library's retention applies even when its settings are not stored yet.
      const pendingSettings = await database.runRead(findPendingSettings);
      const { trashRetentionDays } = { ...settings.getSettings(), ...pendingSettings };
      if (trashRetentionDays !== null) {
        await purgeItemsDeletedBefore(guardedCore, getExpiryCutoff(trashRetentionDays));
      }
    },
  };
}
