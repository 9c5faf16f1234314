import type { CoreServices } from '@/services/coreServices';
import type { Settings } from '@/services/settings/settings.schema';
import type { ScheduledNotification } from '@/types/notifier';

import { planDailyNotes } from './dailyNote';
import { type ActiveEntry, getNudgeStartTime, isActive, type ReminderEntry } from './reminderEntry';
import { selectEntries } from './reminderIndex.repository';
import {
  MAX_NEXT_ALERT_COUNT,
  MAX_NUDGING_SOURCE_COUNT,
  planAlerts,
  planNudges,
} from './reminderPlan';

function getNextAlertTime(entry: ReminderEntry): number {
  return entry.nextAlert?.atMs ?? 0;
}

/** What should ring, earliest first. `unstoredEntries` replace their rows in the index. */
export async function loadPlan(
  core: CoreServices,
  nowMs: number,
  settings: Settings,
  unstoredEntries: ReminderEntry[],
): Promise<ScheduledNotification[]> {
  const unstoredIds = new Set(unstoredEntries.map((entry) => entry.sourceId));
  async function loadEntries(
    queryName: 'upcoming' | 'nudging',
    limit: number,
  ): Promise<ActiveEntry[]> {
    const storedEntries = await core.database.runRead((reader) =>
      selectEntries(reader, settings, queryName, limit + unstoredIds.size),
    );
    const currentEntries = storedEntries.filter((entry) => !unstoredIds.has(entry.sourceId));
    return [...unstoredEntries, ...currentEntries].filter(isActive);
  }

  const upcoming = (await loadEntries('upcoming', MAX_NEXT_ALERT_COUNT))
    .filter((entry) => getNextAlertTime(entry) > nowMs)
    .sort((a, b) => getNextAlertTime(a) - getNextAlertTime(b))
    .slice(0, MAX_NEXT_ALERT_COUNT);
  // Between the two reads, so that input is handled between the two halves of the planning.
  const alerts = planAlerts(upcoming, { nowMs, settings });
  const nudging = (await loadEntries('nudging', MAX_NUDGING_SOURCE_COUNT))
    .filter((entry) => getNudgeStartTime(entry) !== null)
    .slice(0, MAX_NUDGING_SOURCE_COUNT);
  const nudges = planNudges(nudging, upcoming, { nowMs, settings });
  const dailyNotes = await planDailyNotes(core, nowMs, settings);

  const notificationsById = new Map(
    [...alerts, ...nudges, ...dailyNotes].map((notification) => [notification.id, notification]),
  );
  return [...notificationsById.values()].sort((a, b) => (a.atISO < b.atISO ? -1 : 1));
}
