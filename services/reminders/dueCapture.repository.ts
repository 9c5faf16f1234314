import dayjs from 'dayjs';

import { MAX_DISPLAYED_COUNT } from '@/constants/limits';
import type { SqlExecutor } from '@/types/database';
import type { DueAt } from '@/types/items';
import { parseDueAt, serializeDueAt } from '@/utils/dueAt';

export interface DueCaptureTask {
  title: string;
  dueAt: DueAt;
}

/** Due today or earlier. Only an instant ends in Z; the other forms start with the local date. */
const DUE_CONDITION = `due_at < CASE WHEN due_at LIKE '%Z' THEN ? ELSE ? END`;

function getDueParameters(now: Date): [DueAt, DueAt] {
  const tomorrow = dayjs(now).add(1, 'day').startOf('day');
  return [serializeDueAt(tomorrow, 'instant'), serializeDueAt(tomorrow, 'date')];
}

/** Returns at most `MAX_DISPLAYED_COUNT` ids. */
export async function selectDueCaptureIds(reader: SqlExecutor, now: Date): Promise<string[]> {
  const rows = await reader.queryRows<{ id: string }>(
    `SELECT DISTINCT capture_id AS id FROM capture_reminders WHERE ${DUE_CONDITION} LIMIT ?`,
    [...getDueParameters(now), MAX_DISPLAYED_COUNT],
  );
  return rows.map(({ id }) => id);
}

export async function selectEarliestDueTask(
  reader: SqlExecutor,
  captureId: string,
  now: Date,
): Promise<DueCaptureTask | null> {
  const tasks = await reader.queryRows<DueCaptureTask>(
    `SELECT title, due_at AS dueAt FROM capture_reminders
     WHERE capture_id = ? AND ${DUE_CONDITION} ORDER BY id`,
    [captureId, ...getDueParameters(now)],
  );
  // A UTC instant and a local date do not compare as text.
  return tasks.sort((a, b) => parseDueAt(a.dueAt).diff(parseDueAt(b.dueAt)))[0] ?? null;
}
