import { DAY_MS } from '@/constants/time';
import type { Settings } from '@/services/settings/settings.schema';
import { OPEN_TASK_CONDITION } from '@/services/tasks/task.repository';
import type { SqlExecutor, SqlValue } from '@/types/database';

import type { Alert, ReminderSource } from './alerts';
import { getNudgeStartTime, type ReminderEntry } from './reminderEntry';

export type SourceSettings = Pick<Settings, 'remindUnsorted' | 'defaultNudgeIntervalMin'>;

interface EntryRow {
  sourceId: string;
  tag: string;
  nextAlert: string | null;
  lastAlert: string | null;
  isMissed: number;
  handledNotificationId: string | null;
  captureId: string | null;
  title: string | null;
  dueAt: string | null;
  repeatRule: string | null;
  repeatStart: string | null;
  repeatFromDone: number | null;
  reminderOffsetMin: number | null;
  nudgeIntervalMin: number | null;
  snoozedUntil: string | null;
  snoozedRound: string | null;
  snoozeFromButton: number | null;
}

const SELECT_ENTRIES = `
  SELECT source_id AS sourceId, coalesce(inherited_tag, source_id) AS tag,
    next_alert AS nextAlert, last_alert AS lastAlert, is_missed AS isMissed,
    handled_notification_id AS handledNotificationId, unsorted.capture_id AS captureId,
    coalesce(tasks.title, unsorted.title) AS title,
    coalesce(tasks.due_at, unsorted.due_at) AS dueAt,
    coalesce(tasks.repeat_rule, unsorted.repeat_rule) AS repeatRule,
    repeat_start AS repeatStart, repeat_from_done AS repeatFromDone,
    coalesce(reminder_offset_min, unsorted.offset_min) AS reminderOffsetMin,
    nudge_interval_min AS nudgeIntervalMin, snoozed_until AS snoozedUntil,
    snoozed_round AS snoozedRound, snooze_from_button AS snoozeFromButton
  FROM reminder_index
  LEFT JOIN tasks ON tasks.id = source_id AND ${OPEN_TASK_CONDITION}
  LEFT JOIN capture_reminders AS unsorted ON unsorted.id = source_id`;

function decodeSource(row: EntryRow, settings: SourceSettings): ReminderSource | null {
  const isCapture = row.captureId !== null;
  const hasReminder = isCapture ? settings.remindUnsorted : row.reminderOffsetMin !== null;
  if (!hasReminder || row.title === null) return null;
  return {
    type: isCapture ? 'capture' : 'task',
    itemId: row.captureId ?? row.sourceId,
    title: row.title,
    dueAt: row.dueAt,
    repeatRule: row.repeatRule,
    repeatStart: row.repeatStart,
    repeatFromDone: row.repeatFromDone === 1,
    reminderOffsetMin: row.reminderOffsetMin,
    nudgeIntervalMin: isCapture ? settings.defaultNudgeIntervalMin : row.nudgeIntervalMin,
    snoozedUntil: row.snoozedUntil,
    snoozedRound: row.snoozedRound,
    snoozeFromButton: row.snoozeFromButton === 1,
  };
}

function decodeAlert(json: string | null): Alert | null {
  return json ? (JSON.parse(json) as Alert) : null;
}

/** Each query takes the parameters that its comment names. */
const ENTRY_QUERIES = {
  /** The current time and the row limit. */
  stale: 'WHERE next_alert_ms <= ? LIMIT ?',
  /** The current time. */
  allStale: 'WHERE next_alert_ms <= ?',
  /** The row limit. */
  upcoming: 'WHERE next_alert_ms > 0 ORDER BY next_alert_ms LIMIT ?',
  /** The row limit. */
  nudging: 'WHERE nudge_start_ms IS NOT NULL ORDER BY nudge_start_ms DESC LIMIT ?',
  /** The row limit. */
  missed: `WHERE is_missed = 1 ORDER BY last_alert ->> 'atMs' DESC LIMIT ?`,
  /** A task id. */
  bySourceId: 'WHERE source_id = ?',
  /** A JSON array of notification tags. */
  byTags: `WHERE source_id IN (
    SELECT coalesce((SELECT source_id FROM reminder_index WHERE inherited_tag = value), value)
    FROM json_each(?))`,
  /** A JSON array of capture ids. */
  byCaptureIds: `WHERE source_id IN (
    SELECT id FROM capture_reminders WHERE capture_id IN (SELECT value FROM json_each(?)))`,
};

export async function selectEntries(
  reader: SqlExecutor,
  settings: SourceSettings,
  queryName: keyof typeof ENTRY_QUERIES,
  ...parameters: SqlValue[]
): Promise<ReminderEntry[]> {
  const sql = `${SELECT_ENTRIES} ${ENTRY_QUERIES[queryName]}`;
  const rows = await reader.queryRows<EntryRow>(sql, parameters);
  return rows.map((row) => ({
    sourceId: row.sourceId,
    tag: row.tag,
    source: decodeSource(row, settings),
    nextAlert: decodeAlert(row.nextAlert),
    lastAlert: decodeAlert(row.lastAlert),
    isMissed: row.isMissed === 1,
    handledNotificationId: row.handledNotificationId,
  }));
}

export async function updateEntries(writer: SqlExecutor, entries: ReminderEntry[]): Promise<void> {
  const rows = entries.map((entry) => ({
    sourceId: entry.sourceId,
    nextAlert: entry.nextAlert,
    lastAlert: entry.lastAlert,
    nudgeStartMs: getNudgeStartTime(entry),
    isMissed: entry.isMissed,
  }));
  await writer.runStatement(
    `INSERT INTO reminder_index
       (source_id, next_alert_ms, next_alert, last_alert, nudge_start_ms, is_missed)
     SELECT value ->> 'sourceId', value ->> '$.nextAlert.atMs', value ->> 'nextAlert',
       value ->> 'lastAlert', value ->> 'nudgeStartMs', value ->> 'isMissed'
     FROM json_each(?) WHERE true
     ON CONFLICT (source_id) DO UPDATE SET next_alert_ms = excluded.next_alert_ms,
       next_alert = excluded.next_alert, last_alert = excluded.last_alert,
       nudge_start_ms = excluded.nudge_start_ms, is_missed = excluded.is_missed`,
    [JSON.stringify(rows)],
  );
}

/** Marks as stale every entry that can have an alert near or after `nowMs`. */
export async function invalidateEntries(writer: SqlExecutor, nowMs: number): Promise<void> {
  // Two days cover the widest difference between time zones.
  const earliestDueAt = new Date(nowMs - 2 * DAY_MS).toISOString();
  await writer.runStatement(
    `UPDATE reminder_index SET next_alert_ms = 0 WHERE source_id IN (
       SELECT id FROM tasks WHERE due_at IS NOT NULL AND ${OPEN_TASK_CONDITION}
         AND (due_at >= ? OR repeat_rule IS NOT NULL OR snoozed_until IS NOT NULL)
       UNION ALL SELECT id FROM capture_reminders)`,
    [earliestDueAt],
  );
}

/** Discards the stored next alerts, so that those which have elapsed do not count as missed. */
export async function discardNextAlerts(writer: SqlExecutor): Promise<void> {
  await writer.runStatement(
    'UPDATE reminder_index SET next_alert_ms = 0, next_alert = NULL WHERE next_alert_ms IS NOT NULL',
  );
}

export async function restoreLastAlerts(
  writer: SqlExecutor,
  entries: ReminderEntry[],
): Promise<void> {
  for (const { sourceId, lastAlert } of entries) {
    await writer.runStatement('UPDATE reminder_index SET last_alert = ? WHERE source_id = ?', [
      lastAlert && JSON.stringify(lastAlert),
      sourceId,
    ]);
  }
}

export async function clearMissedFlags(writer: SqlExecutor): Promise<void> {
  await writer.runStatement('UPDATE reminder_index SET is_missed = 0 WHERE is_missed = 1');
}

export async function markNotificationHandled(
  writer: SqlExecutor,
  sourceId: string,
  notificationId: string,
): Promise<void> {
  await writer.runStatement(
    'UPDATE reminder_index SET handled_notification_id = ? WHERE source_id = ?',
    [notificationId, sourceId],
  );
}
