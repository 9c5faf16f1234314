import { PAGE_SIZE } from '@/constants/limits';
import type { CoreServices } from '@/services/coreServices';
import { updateItems } from '@/services/items/itemWrite.repository';
import { runUndoable } from '@/services/items/undo';
import { findIdsWithFutureReminder } from '@/services/reminders/futureReminders';
import type { SqlExecutor } from '@/types/database';
import type { Page, PageCursor, Undoable } from '@/types/items';
import type { Worker } from '@/types/worker';
import { serializeDueAt } from '@/utils/dueAt';

import {
  countParkedRows,
  findParkedItems,
  recordIdsShown,
  selectIdsShownOn,
  selectParkedPage,
  selectReturnCandidates,
  selectStaleItems,
} from './parking.repository';
import {
  chooseReturningIds,
  getStaleCutoff,
  isOfferInCooldown,
  MIN_OFFER_ITEM_COUNT,
  OFFER_AGE_DAYS,
  type ParkableItem,
  PARKING_AGE_DAYS,
} from './parkingRules';

// Home checks for the offer after every commit, so it reads only the oldest rows.
const OFFER_ROW_LIMIT = 4 * MIN_OFFER_ITEM_COUNT;

export interface ParkingService {
  shouldOfferFreshStart(): Promise<boolean>;
  dismissFreshStart(): Promise<void>;
  /** `result` is the number of items parked. */
  parkStaleItems(): Promise<Undoable & { result: number }>;
  unparkItems(ids: string[]): Promise<Undoable>;
  /** Captures and tasks together, newest first. */
  listParkedItems(cursor?: PageCursor | null, pageSize?: number): Promise<Page<ParkableItem>>;
  /** Capped; display it with `formatCount`. */
  countParkedItems(): Promise<number>;
  /** Today's returning items that are still parked. The first call of a day selects them. */
  loadReturningItems(): Promise<ParkableItem[]>;
}

export function createParkingService(
  { database, platform, settings }: CoreServices,
  reminderWorker: Worker,
): ParkingService {
  const { clock } = platform;

  async function findParkableItems(
    reader: SqlExecutor,
    ageDays: number,
    rowLimit = Number.MAX_SAFE_INTEGER,
  ): Promise<ParkableItem[]> {
    const now = clock.getNow();
    const items = await selectStaleItems(reader, getStaleCutoff(now, ageDays), rowLimit);
    const remindingIds = await findIdsWithFutureReminder(
      reader,
      items,
      now,
      settings.getSettings(),
    );
    return items.filter((item) => !remindingIds.has(item.id));
  }

  return {
    async shouldOfferFreshStart() {
      const { freshStartDismissedAt } = settings.getSettings();
      if (isOfferInCooldown(freshStartDismissedAt, clock.getNow())) return false;
      const items = await database.runRead((reader) =>
        findParkableItems(reader, OFFER_AGE_DAYS, OFFER_ROW_LIMIT),
      );
      return items.length >= MIN_OFFER_ITEM_COUNT;
    },

    dismissFreshStart: () =>
      settings.updateSettings({ freshStartDismissedAt: clock.getNow().toISOString() }),

    async parkStaleItems() {
      // An old capture that has only just left the outbox has no reminder until it is parsed.
      await reminderWorker.processPendingWork();
      return runUndoable(database, async (transaction) => {
        const items = await findParkableItems(transaction, PARKING_AGE_DAYS);
        await updateItems(transaction, items, { parkedAt: clock.getNow().toISOString() });
        return items.length;
      });
    },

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
