import type { SqlExecutor } from '@/types/database';
import type { Capture, Task } from '@/types/items';

import { type AlertSettings, findNextAlert } from './alerts';
import { selectEntries, type SourceSettings } from './reminderIndex.repository';

/**
 * The ids of the `items` with a reminder, a snooze or a repeat later than `now`. Nudges do not
 * count. Independent of the notification permission and of the alarm budget.
 */
export async function findIdsWithFutureReminder(
  reader: SqlExecutor,
  items: (Task | Capture)[],
  now: Date,
  settings: AlertSettings & SourceSettings,
): Promise<Set<string>> {
  const captureIds = items.filter((item) => item.type === 'capture').map((item) => item.id);
  const entries = await selectEntries(reader, settings, 'byCaptureIds', JSON.stringify(captureIds));
  const sources = [
    ...items.flatMap((item) => (item.type === 'task' ? { ...item, itemId: item.id } : [])),
    ...entries.flatMap((entry) => entry.source ?? []),
  ];
  return new Set(
    sources
      .filter((source) => findNextAlert(source, now.getTime(), settings))
      .map((source) => source.itemId),
  );
}
