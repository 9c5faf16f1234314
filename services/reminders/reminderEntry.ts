import { isRoundOpen } from '@/services/repeats/taskSchedule';
import type { DueAt } from '@/types/items';
import { parseDueAt } from '@/utils/dueAt';
import { parseNotificationId } from '@/utils/notifications';

import {
  type Alert,
  type AlertSettings,
  findNextAlert,
  findSnoozeAlert,
  generateAlerts,
  getAlertTime,
  isSameLocalSnooze,
  type ReminderSource,
} from './alerts';

/** A row of `reminder_index` with its source. */
export interface ReminderEntry {
  sourceId: string;
  /** Shared by every notification of the source, so that each replaces the one before. */
  tag: string;
  /** Null while the item is done, parked or in Trash, or has its reminder off. */
  source: ReminderSource | null;
  nextAlert: Alert | null;
  /** Only an alert that was once in the future, so a date set in the past never has one. */
  lastAlert: Alert | null;
  /** True from when `lastAlert` elapses undelivered until it has been shown. */
  isMissed: boolean;
  /** The last notification whose button was pressed. */
  handledNotificationId: string | null;
}

export type ActiveEntry = ReminderEntry & { source: ReminderSource };
export type UnhandledEntry = ActiveEntry & { lastAlert: Alert };

export function isActive(entry: ReminderEntry): entry is ActiveEntry {
  return entry.source !== null;
}

export function getHandledNotificationTime({ handledNotificationId }: ReminderEntry): number {
  return handledNotificationId ? parseNotificationId(handledNotificationId).atMs : -Infinity;
}

/** True while `round` has a snooze ahead. */
export function isRoundSnoozed(entry: ReminderEntry, round: DueAt): boolean {
  const { source, nextAlert, lastAlert } = entry;
  const snooze = source && findSnoozeAlert(source);
  if (!snooze || isSameLocalSnooze(snooze, lastAlert)) return false;
  // Another round can alert before the snooze ends.
  return nextAlert !== null && snooze.round === round && snooze.atMs >= nextAlert.atMs;
}

/**
 * True when a button was pressed on `alert` and its round alerts again, as after a shorter offset.
 * Rounds alert in order, so that is the case while an earlier round has its alert ahead.
 */
function isRoundPostponed(entry: ReminderEntry, alert: Alert): boolean {
  const { source, nextAlert } = entry;
  const handledMs = getHandledNotificationTime(entry);
  // `handledMs` can be in the future after the clock is set back.
  if (!nextAlert || handledMs < alert.atMs || handledMs >= nextAlert.atMs) return false;
  // A snooze is outside that order, so it counts only after a change of the offset.
  if (nextAlert.isSnooze && alert.offsetMin === source?.reminderOffsetMin) return false;
  return parseDueAt(nextAlert.round).isBefore(parseDueAt(alert.round));
}

/** True when an alert has elapsed and its round has not been completed, moved or snoozed. */
export function isUnhandled(entry: ReminderEntry): entry is UnhandledEntry {
  const { source, lastAlert, nextAlert } = entry;
  if (!source || !lastAlert || isRoundPostponed(entry, lastAlert)) return false;
  const { round } = lastAlert;
  return !isRoundSnoozed(entry, round) && nextAlert?.round !== round && isRoundOpen(source, round);
}

export function getNudgeStartTime(entry: ReminderEntry): number | null {
  return entry.source?.nudgeIntervalMin && isUnhandled(entry) ? entry.lastAlert.atMs : null;
}

/** The time of a stored `alert` in the current zone and with the current `settings`. */
export function recomputeAlertTime(alert: Alert, settings: AlertSettings): number {
  if (!alert.isSnooze) return getAlertTime(alert.round, alert.offsetMin ?? 0, settings);
  return alert.localTime ? parseDueAt(alert.localTime).valueOf() : alert.atMs;
}

/** The last alert from `entry.nextAlert` up to `nowMs`. */
function findLastElapsedAlert(
  { source, nextAlert, lastAlert }: ReminderEntry,
  nowMs: number,
  settings: AlertSettings,
): Alert | null {
  if (!source || !nextAlert) return null;
  // A zone or settings change can move the stored alert into the past.
  const startMs = Math.min(nextAlert.atMs, recomputeAlertTime(nextAlert, settings));
  if (startMs > nowMs || !isRoundOpen(source, nextAlert.round)) return null;

  let elapsedAlert: Alert | null = null;
  for (const alert of generateAlerts(source, startMs - 1, settings, lastAlert)) {
    if (alert.atMs > nowMs) break;
    // When a snooze ends at another round's alert, only the round `dueAt` takes over the nudges.
    if (alert.isSnooze && alert.atMs === lastAlert?.atMs && alert.round !== source.dueAt) continue;
    elapsedAlert = alert;
  }
  return elapsedAlert;
}

/** Travel can move a missed `alert` before the last press, which would then count for it. */
function moveAfterHandledTime(entry: ReminderEntry, alert: Alert, nowMs: number): Alert {
  const handledMs = getHandledNotificationTime(entry);
  return alert.atMs <= handledMs && handledMs < nowMs ? { ...alert, atMs: handledMs + 1 } : alert;
}

/** Brings `entry` up to `nowMs`. `deliveredAtMs` is the time of its last delivered notification. */
export function refreshEntry(
  entry: ReminderEntry,
  nowMs: number,
  settings: AlertSettings,
  deliveredAtMs: number,
): ReminderEntry {
  let { lastAlert, isMissed } = entry;
  if (entry.nextAlert && entry.nextAlert.atMs <= deliveredAtMs) {
    lastAlert = entry.nextAlert;
    isMissed = false;
  }
  // The clock was set back, so the alert has not happened yet.
  if (lastAlert && lastAlert.atMs > nowMs && recomputeAlertTime(lastAlert, settings) > nowMs) {
    lastAlert = null;
  }

  const elapsedAlert = findLastElapsedAlert({ ...entry, lastAlert }, nowMs, settings);
  if (elapsedAlert) {
    isMissed = elapsedAlert.atMs > deliveredAtMs;
    lastAlert = isMissed ? moveAfterHandledTime(entry, elapsedAlert, nowMs) : elapsedAlert;
  }

  const nextAlert = entry.source && findNextAlert(entry.source, nowMs, settings, lastAlert);
  const refreshed = { ...entry, lastAlert, nextAlert };
  return { ...refreshed, isMissed: isMissed && isUnhandled(refreshed) };
}
