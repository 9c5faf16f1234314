import type { CoreServices } from '@/services/coreServices';
import { countRowsCapped } from '@/services/database/sql';
import type { Settings } from '@/services/settings/settings.schema';
import { yieldToEventLoop } from '@/utils/concurrency';
import { parseNotificationId } from '@/utils/notifications';

import { refreshEntry, type ReminderEntry } from './reminderEntry';
import { invalidateEntries, selectEntries, updateEntries } from './reminderIndex.repository';
import { findStateValue, setStateValue } from './reminderState.repository';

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
  const countStaleEntries = (): Promise<number> =>
    database.runRead((reader) =>
      countRowsCapped(reader, 'reminder_index WHERE next_alert_ms <= ?', [nowMs]),
    );

  await invalidateOnInputChange(core, now, settings);
  for (let batchIndex = 0; (await countStaleEntries()) > 0; batchIndex++) {
    if (batchIndex > 0) await yieldToEventLoop();
    await database.runTransaction(
      async (transaction) => {
        const entries = await selectEntries(transaction, settings, 'stale', nowMs);
        await updateEntries(transaction, refreshEntries(entries, nowMs, settings, deliveredIds));
        await setStateValue(transaction, 'indexedAtMs', String(nowMs));
      },
      { isSilent: true },
    );
  }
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
