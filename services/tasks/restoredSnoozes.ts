import type { Transaction } from '@/services/database/database';
import { findItemsOfType } from '@/services/items/itemRead.repository';
import { updateItem } from '@/services/items/itemWrite.repository';
import { clearSupersededSnooze } from '@/services/reminders/movedAlerts';
import { getSnoozeFields } from '@/services/repeats/taskSchedule';
import type { Settings } from '@/services/settings/settings.schema';
import type { Task } from '@/types/items';

/**
 * Runs after an Undo has reverted to `previousTasks`. Undo keeps a later offset edit, so that edit
 * has to apply to the restored snooze of a move, which would otherwise hide the new alert.
 */
export async function restoreMoveSnoozes(
  transaction: Transaction,
  previousTasks: Task[],
  now: Date,
  settings: Settings,
): Promise<void> {
  const movedTasks = previousTasks.filter((task) => task.snoozedUntil && !task.snoozeFromButton);
  const previousById = new Map(movedTasks.map((task) => [task.id, task]));
  for (const task of await findItemsOfType(transaction, 'task', [...previousById.keys()])) {
    const previous = previousById.get(task.id);
    const { reminderOffsetMin, snoozedUntil } = task;
    if (!previous || previous.reminderOffsetMin === reminderOffsetMin) continue;
    // If the edit ended the snooze of the undone move, Undo restored only the date.
    const isDateOnlyRestored = snoozedUntil === null && task.dueAt === previous.dueAt;
    if (snoozedUntil !== previous.snoozedUntil && !isDateOnlyRestored) continue;
    const patch = clearSupersededSnooze(previous, { reminderOffsetMin }, now, settings);
    await updateItem(transaction, task, { ...getSnoozeFields(previous), ...patch });
  }
}
