import { MAX_DISPLAYED_COUNT } from '@/constants/limits';
import { MINUTE_MS } from '@/constants/time';
import type { CoreServices } from '@/services/coreServices';
import type { Settings } from '@/services/settings/settings.schema';
import type { NotificationRequest } from '@/types/notifier';
import type { DateFormatter } from '@/utils/dateFormatter';
import { isReminderTarget, parseNotificationId } from '@/utils/notifications';

import { buildAlertNotification, buildMissedNotification } from './reminderContent';
import {
  isRoundSnoozed,
  isUnhandled,
  recomputeAlertTime,
  type UnhandledEntry,
} from './reminderEntry';
import { clearMissedFlags, selectEntries } from './reminderIndex.repository';
import { createPlatformDateFormatter } from './reminderLabels';

/** An undelivered alert this recent is shown as an ordinary reminder, not as a missed one. */
const LATE_ALERT_MS = 5 * MINUTE_MS;
const MAX_LATE_ALERT_COUNT = 10;

function buildUndeliveredNotifications(
  entries: UnhandledEntry[],
  nowMs: number,
  settings: Settings,
  dateFormatter: DateFormatter,
): NotificationRequest[] {
  const lateEntries = entries
    .filter((entry) => nowMs - recomputeAlertTime(entry.lastAlert, settings) < LATE_ALERT_MS)
    .slice(0, MAX_LATE_ALERT_COUNT);
  const missedEntries = entries.filter((entry) => !lateEntries.includes(entry));
  return [
    ...lateEntries.map((entry) => buildAlertNotification(entry, entry.lastAlert)),
    ...(missedEntries.length > 0
      ? [buildMissedNotification(missedEntries, nowMs, dateFormatter)]
      : []),
  ];
}

/** Shows, once, the alerts that elapsed without a delivery. */
export async function presentMissedReminders(
  { database, platform }: CoreServices,
  nowMs: number,
  settings: Settings,
): Promise<void> {
  const entries = await database.runRead((reader) =>
    selectEntries(reader, settings, 'missed', MAX_DISPLAYED_COUNT + MAX_LATE_ALERT_COUNT + 1),
  );
  if (entries.length === 0) return;
  const dateFormatter = createPlatformDateFormatter(platform);
  for (const request of buildUndeliveredNotifications(
    entries.filter(isUnhandled),
    nowMs,
    settings,
    dateFormatter,
  )) {
    await platform.notifier.presentNow(request);
  }
  await database.runTransaction(clearMissedFlags, { isSilent: true });
}

/**
 * Removes from the shade each reminder that has been completed, moved, snoozed or deleted.
 * `presented` must be listed before the index is refreshed, so that the index covers each one.
 */
export async function dismissHandledReminders(
  { database, platform: { notifier } }: CoreServices,
  presented: NotificationRequest[],
  settings: Settings,
): Promise<void> {
  const reminders = presented.flatMap(({ id, payload: { target } }) =>
    isReminderTarget(target) ? { id, tag: parseNotificationId(id).tag, round: target.round } : [],
  );
  if (reminders.length === 0) return;

  const tags = JSON.stringify(reminders.map(({ tag }) => tag));
  const entries = await database.runRead((reader) =>
    selectEntries(reader, settings, 'byTags', tags),
  );
  const unhandledByTag = new Map(entries.filter(isUnhandled).map((entry) => [entry.tag, entry]));
  for (const { id, tag, round } of reminders) {
    const entry = unhandledByTag.get(tag);
    // `round` differs from that of `entry.lastAlert` when it alerted at the end of a snooze.
    if (!entry || isRoundSnoozed(entry, round)) await notifier.dismissPresented(id);
  }
}
