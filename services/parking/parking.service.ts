import { PAGE_SIZE } from '@/constants/limits';
import type { CoreServices } from '@/services/coreServices';
import { guardAgainstRestore } from '@/services/database/restoreGuard';
import { updateItems } from '@/services/items/itemWrite.repository';
import { runUndoable } from '@/services/items/undo';
import { findIdsWithFutureReminder } from '@/services/reminders/futureReminders';
import type { SqlExecutor } from '@/types/database';
import type { Page, PageCursor, Undoable } from '@/types/items';
import type { Worker } from '@/types/worker';
import { splitIntoBatches } from '@/utils/batches';
import { serializeDueAt } from '@/utils/dueAt';

import {
  countParkedRows,
  findParkableItems,
  findParkedItems,
  recordIdsShown,
  selectIdsShownOn,
  selectParkedPage,
  selectReturnCandidates,
  selectWaitingIds,
} from './parking.repository';
import {
  chooseReturningIds,
  getStaleCutoff,
  isOfferInCooldown,
  isStale,
  MIN_OFFER_ITEM_COUNT,
  OFFER_AGE_DAYS,
  type ParkableItem,
  PARKING_AGE_DAYS,
} from './parkingRules';

// Home checks for the offer after every commit, so it reads only the oldest rows.
const OFFER_ROW_LIMIT = 4 * MIN_OFFER_ITEM_COUNT;
// A capture that is saved during a fresh start waits for at most one batch.
export const PARKING_BATCH_SIZE = 200;

export interface ParkingService {
  shouldOfferFreshStart(): Promise<boolean>;
  dismissFreshStart(): Promise<void>;
  /** Parks in batches, which a failure undoes and a kill leaves. `result` is the item count. */
  parkStaleItems(): Promise<Undoable & { result: number }>;
  unparkItems(ids: string[]): Promise<Undoable>;
  /** Captures and tasks together, newest first. */
  listParkedItems(cursor?: PageCursor | null, pageSize?: number): Promise<Page<ParkableItem>>;
  /** Capped; display it with `formatCount`. */
  countParkedItems(): Promise<number>;
  /** Today's returning items that are still parked. The first call of a day selects them. */
  loadReturningItems(): Promise<ParkableItem[]>;
}

export function createParkingService(core: CoreServices, reminderWorker: Worker): ParkingService {
  const { crashLog, database, platform, settings } = core;
  const { clock } = platform;

  async function findItemsToPark(
    reader: SqlExecutor,
    ids: string[],
    cutoff: Date,
  ): Promise<ParkableItem[]> {
    const now = clock.getNow();
    const items = (await findParkableItems(reader, ids)).filter((item) => isStale(item, cutoff));
    const remindingIds = await findIdsWithFutureReminder(
      reader,
      items,
      now,
      settings.getSettings(),
    );
    return items.filter((item) => !remindingIds.has(item.id));
  }

  /** Leaves the items that have been brought back, or parked again, since `parkedAt`. */
  async function undoParking(ids: string[], parkedAt: string): Promise<void> {
    for (const batch of splitIntoBatches(ids, PARKING_BATCH_SIZE).reverse()) {
      await database.runTransaction(async (transaction) => {
        const items = await findParkableItems(transaction, batch);
        const parkedItems = items.filter((item) => item.parkedAt === parkedAt);
        await updateItems(transaction, parkedItems, { parkedAt: null });
      });
    }
  }

  async function parkStaleItems(): Promise<Undoable & { result: number }> {
    // An old capture that has only just left the outbox has no reminder until it is parsed.
    await reminderWorker.processPendingWork();
    const { database: guardedDatabase } = guardAgainstRestore(core);
    const parkedAt = clock.getNow().toISOString();
    const cutoff = getStaleCutoff(clock.getNow(), PARKING_AGE_DAYS);
    const waitingIds = await database.runRead((reader) => selectWaitingIds(reader, cutoff));
    const parkedIds: string[] = [];
    const undo = (): Promise<void> => undoParking(parkedIds, parkedAt);

    try {
      for (const batch of splitIntoBatches(waitingIds, PARKING_BATCH_SIZE)) {
        await guardedDatabase.runTransaction(async (transaction) => {
          const items = await findItemsToPark(transaction, batch, cutoff);
          await updateItems(transaction, items, { parkedAt });
          parkedIds.push(...items.map((item) => item.id));
        });
      }
    } catch (error) {
      await undo().catch((undoError) => crashLog.reportError('parking.undo', undoError));
      throw error;
    }
    return { result: parkedIds.length, undo };
  }

  return {
    async shouldOfferFreshStart() {
      const { freshStartDismissedAt } = settings.getSettings();
      if (isOfferInCooldown(freshStartDismissedAt, clock.getNow())) return false;
      const cutoff = getStaleCutoff(clock.getNow(), OFFER_AGE_DAYS);
      return database.runRead(async (reader) => {
        const waitingIds = await selectWaitingIds(reader, cutoff, OFFER_ROW_LIMIT);
        let itemCount = 0;
        for (const batch of splitIntoBatches(waitingIds, OFFER_ROW_LIMIT)) {
          itemCount += (await findItemsToPark(reader, batch, cutoff)).length;
          if (itemCount >= MIN_OFFER_ITEM_COUNT) return true;
        }
        return false;
      });
    },

    dismissFreshStart: () =>
      settings.updateSettings({ freshStartDismissedAt: clock.getNow().toISOString() }),

    parkStaleItems,

    unparkItems: (ids) =>
      runUndoable(database, async (transaction) => {
        // A new updatedAt keeps the next fresh start from parking the item again at once.
        await updateItems(transaction, await findParkedItems(transaction, ids), {
          parkedAt: null,
          updatedAt: clock.getNow().toISOString(),
        });
      }),

    listParkedItems: (cursor = null, pageSize = PAGE_SIZE) =>
      database.runRead((reader) => selectParkedPage(reader, cursor, pageSize)),

    countParkedItems: () => database.runRead(countParkedRows),

    loadReturningItems: () =>
      database.runTransaction(
        async (transaction) => {
          const today = serializeDueAt(clock.getNow(), 'date');
          if ((await selectIdsShownOn(transaction, today)).length === 0) {
            const ids = chooseReturningIds(await selectReturnCandidates(transaction), today);
            await recordIdsShown(transaction, ids, today);
          }
          return findParkedItems(transaction, await selectIdsShownOn(transaction, today));
        },
        { isSilent: true },
      ),
  };
}
