import { findItemsByCaptureIds, selectItems } from '@/services/items/itemRead.repository';
import type { SqlExecutor } from '@/types/database';
import type { Capture, DueAt } from '@/types/items';

import { findMatchingTask, pairTasks } from './taskMatching';

export interface DatedTask {
  title: string;
  dueAt: DueAt;
  repeatRule: string | null;
  offsetMin: number;
}

interface StoredReminder extends Pick<DatedTask, 'title' | 'dueAt'> {
  id: string;
  captureId: string;
}

export interface ParsedCapture {
  capture: Capture;
  datedTasks: DatedTask[];
}

export async function queueCaptureReminders(writer: SqlExecutor, captureId: string): Promise<void> {
  await writer.runStatement('INSERT OR IGNORE INTO capture_reminder_queue VALUES (?)', [captureId]);
}

export function selectUnparsedCaptures(reader: SqlExecutor, limit: number): Promise<Capture[]> {
  // Runs after every save. A literal LIMIT measures faster than a bound one.
  return selectItems(
    reader,
    'capture',
    `WHERE id IN (SELECT capture_id FROM capture_reminder_queue LIMIT ${limit})`,
  );
}

/** A task keeps the id of its stored reminder, which its notification and its nudges refer to. */
function assignReminderIds(
  { capture, datedTasks }: ParsedCapture,
  storedReminders: StoredReminder[],
): (DatedTask & StoredReminder)[] {
  const storedByTask = pairTasks(datedTasks, storedReminders);
  const usedIndexes = storedReminders.map(({ id }) => Number(id.slice(capture.id.length + 1)));
  const firstFreeIndex = Math.max(-1, ...usedIndexes) + 1;
  return datedTasks.map((task, index) => ({
    ...task,
    id: storedByTask.get(task)?.id ?? `${capture.id}:${firstFreeIndex + index}`,
    captureId: capture.id,
  }));
}

/** Stores each capture's dated tasks as its reminders and removes the captures from the queue. */
export async function replaceCaptureReminders(
  writer: SqlExecutor,
  parsedCaptures: ParsedCapture[],
): Promise<void> {
  const captureIdsJson = JSON.stringify(parsedCaptures.map(({ capture }) => capture.id));
  const storedReminders = await writer.queryRows<StoredReminder>(
    `SELECT id, capture_id AS captureId, title, due_at AS dueAt FROM capture_reminders
     WHERE capture_id IN (SELECT value FROM json_each(?))`,
    [captureIdsJson],
  );
  const reminders = parsedCaptures.flatMap((parsed) =>
    assignReminderIds(
      parsed,
      storedReminders.filter(({ captureId }) => captureId === parsed.capture.id),
    ),
  );
  await writer.runStatement(
    `DELETE FROM capture_reminders WHERE capture_id IN (SELECT value FROM json_each(?))
     AND id NOT IN (SELECT value FROM json_each(?))`,
    [captureIdsJson, JSON.stringify(reminders.map((reminder) => reminder.id))],
  );
  for (const { id, captureId, title, dueAt, repeatRule, offsetMin } of reminders) {
    await writer.runStatement(
      `INSERT INTO capture_reminders VALUES (?, ?, ?, ?, ?, ?) ON CONFLICT (id) DO UPDATE
       SET title = excluded.title, due_at = excluded.due_at, repeat_rule = excluded.repeat_rule,
         offset_min = excluded.offset_min`,
      [id, captureId, title, dueAt, repeatRule, offsetMin],
    );
    await writer.runStatement(
      `INSERT INTO reminder_index (source_id, next_alert_ms) VALUES (?, 0)
       ON CONFLICT (source_id) DO UPDATE SET next_alert_ms = 0`,
      [id],
    );
  }
  await writer.runStatement(
    'DELETE FROM capture_reminder_queue WHERE capture_id IN (SELECT value FROM json_each(?))',
    [captureIdsJson],
  );
}

/**
 * Moves the index entries of a sorted capture to its tasks with the same due date, so that their
 * nudges continue and a notification that is already showing acts on the task.
 */
export async function transferCaptureReminders(
  writer: SqlExecutor,
  captureId: string,
): Promise<void> {
  const reminders = await writer.queryRows<{ id: string; title: string; dueAt: string }>(
    'SELECT id, title, due_at AS dueAt FROM capture_reminders WHERE capture_id = ?',
    [captureId],
  );
  if (reminders.length === 0) return;
  const unclaimed = new Set(reminders);
  for (const item of await findItemsByCaptureIds(writer, [captureId])) {
    if (item.type !== 'task') continue;
    const reminder = findMatchingTask([...unclaimed], item);
    if (!reminder) continue;
    unclaimed.delete(reminder);
    await writer.runStatement(
      `UPDATE OR REPLACE reminder_index
       SET source_id = ?, inherited_tag = source_id, next_alert_ms = 0 WHERE source_id = ?`,
      [item.id, reminder.id],
    );
  }
}
