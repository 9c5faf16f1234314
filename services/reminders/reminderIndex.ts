import type { CoreServices } from '@/services/coreServices';
import { countRowsCapped } from '@/services/database/sql';
import type { Settings } from '@/services/settings/settings.schema';
import type { SqlExecutor } from '@/types/database';
import { createBatchSizer } from '@/utils/batchSizer';
import { yieldToEventLoop } from '@/utils/concurrency';
import { parseNotificationId } from '@/utils/notifications';

import { refreshEntry, type ReminderEntry } from './reminderEntry';
import { invalidateEntries, selectEntries, updateEntries } from './reminderIndex.repository';
import { findStateValue, setStateValue } from './reminderState.repository';

const MAX_REFRESH_BATCH_SIZE = 250;

function refreshEntries(
  entries: ReminderEntry[],
  nowMs: number,
  settings: Settings,
  deliveredIds: string[],
): ReminderEntry[] {
  const deliveries = deliveredIds.map(parseNotificationId).sort((a, b) => a.atMs - b.atMs);
  const lastDeliveryByTag = new Map(deliveries.map(({ tag, atMs }) => [tag, atMs]));
  return entries.map((entry) =>
    refreshEntry(entry, nowMs, settings, lastDeliveryByTag.get(entry.tag) ?? 0),
  );
}

/** The index is valid only for the zone and settings it was built with, and while time advances. */
async function invalidateOnInputChange(
  { database, platform }: CoreServices,
  now: Date,
  settings: Settings,
): Promise<void> {
  // The offsets detect a runtime whose cached zone lags behind the zone name.
  const utcOffsets = [0, 6].map((month) => new Date(now.getFullYear(), month).getTimezoneOffset());
  const inputs = JSON.stringify([
    platform.clock.getTimeZone(),
    utcOffsets,
    settings.allDayReminderTime,
    settings.remindUnsorted,
    settings.defaultNudgeIntervalMin !== null,
  ]);
  const isValid = await database.runRead(
    async (reader) =>
      (await findStateValue(reader, 'indexInputs')) === inputs &&
      Number(await findStateValue(reader, 'indexedAtMs')) <= now.getTime(),
  );
  if (isValid) return;
  await database.runTransaction(
    async (transaction) => {
      await invalidateEntries(transaction, now.getTime());
      await setStateValue(transaction, 'indexInputs', inputs);
      await setStateValue(transaction, 'indexedAtMs', String(now.getTime()));
    },
    { isSilent: true },
  );
}

/** Recomputes, in batches, the entries that were edited or whose next alert has elapsed. */
export async function refreshReminderIndex(
  core: CoreServices,
  now: Date,
  settings: Settings,
  deliveredIds: string[],
): Promise<void> {
  const { database } = core;
  const nowMs = now.getTime();
  const sizer = createBatchSizer();

  /** Resolves to true after a full batch. An entry that becomes stale later has its own reconcile. */
  async function refreshBatch(writer: SqlExecutor): Promise<boolean> {
    const batchSize = sizer.scaleLimit(MAX_REFRESH_BATCH_SIZE);
    const entries = await selectEntries(writer, settings, 'stale', nowMs, batchSize);
    await updateEntries(writer, refreshEntries(entries, nowMs, settings, deliveredIds));
    await setStateValue(writer, 'indexedAtMs', String(nowMs));
    return entries.length === batchSize;
  }
  const runBatch = (): Promise<boolean> =>
    database.runTransaction((writer) => sizer.timeBatch(() => refreshBatch(writer)), {
      isSilent: true,
    });

  await invalidateOnInputChange(core, now, settings);
  const staleCount = await database.runRead((reader) =>
    countRowsCapped(reader, 'reminder_index WHERE next_alert_ms <= ?', [nowMs]),
  );
  if (staleCount === 0) return;
  while (await runBatch()) await yieldToEventLoop();
}

/** Recomputes the stale entries without storing them. */
export async function computeStaleEntries(
  { database }: CoreServices,
  nowMs: number,
  settings: Settings,
  deliveredIds: string[],
): Promise<ReminderEntry[]> {
  const entries = await database.runRead((reader) =>
    selectEntries(reader, settings, 'allStale', nowMs),
  );
  return refreshEntries(entries, nowMs, settings, deliveredIds);
}
