import { getPreviousClockTime } from '@/services/reminders/clockTime';
import { completeRound, hasAllDayRounds } from '@/services/repeats/taskSchedule';
import type { Settings } from '@/services/settings/settings.schema';
import type { DueAt, Task } from '@/types/items';

/** `completeRound`, which also unchecks the steps when the task moves to another round. */
export function buildCompletionPatch(
  task: Task,
  now: Date,
  { allDayReminderTime }: Settings,
  round?: DueAt,
): Partial<Task> {
  // Today's all-day round is not missed before its reminder time.
  const missedUntil = hasAllDayRounds(task)
    ? new Date(getPreviousClockTime(allDayReminderTime, now.getTime()))
    : now;
  const patch = completeRound(task, now, { round, missedUntil });
  if (patch.doneAt) return patch;
  return { ...patch, steps: task.steps.map((step) => ({ ...step, done: false })) };
}
