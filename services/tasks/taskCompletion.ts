import { MINUTE_MS } from '@/constants/time';
import { getPreviousClockTime } from '@/services/reminders/clockTime';
import { completeRound, hasAllDayRounds } from '@/services/repeats/taskSchedule';
import type { Settings } from '@/services/settings/settings.schema';
import type { DueAt, Task } from '@/types/items';

/** A time on the last day, up to today, whose all-day round has reached its alert. */
function getAllDayCutoff({ reminderOffsetMin }: Task, now: Date, settings: Settings): Date {
  const shiftedNowMs = now.getTime() + (reminderOffsetMin ?? 0) * MINUTE_MS;
  return new Date(
    Math.min(now.getTime(), getPreviousClockTime(settings.allDayReminderTime, shiftedNowMs)),
  );
}

/** `completeRound`, which also unchecks the steps when the task moves to another round. */
export function buildCompletionPatch(
  task: Task,
  now: Date,
  settings: Settings,
  round?: DueAt,
): Partial<Task> {
  const missedUntil = hasAllDayRounds(task) ? getAllDayCutoff(task, now, settings) : now;
  const patch = completeRound(task, now, { round, missedUntil });
  if (patch.doneAt) return patch;
  return { ...patch, steps: task.steps.map((step) => ({ ...step, done: false })) };
}
