import {
  deferAlertToDueTime,
  getElapsedCutoff,
  replaceDisplacedAlert,
  replaceElapsedAlert,
} from '@/services/reminders/movedAlerts';
import { completeRound, type SchedulePatch } from '@/services/repeats/taskSchedule';
import type { Settings } from '@/services/settings/settings.schema';
import type { DueAt, Task } from '@/types/items';

function ensureNextRoundAlert(
  task: Task,
  patch: SchedulePatch,
  now: Date,
  settings: Settings,
): SchedulePatch {
  // On a fixed schedule, an elapsed alert of the next round has already rung.
  if (!task.repeatFromDone) return replaceDisplacedAlert(task, patch, now, settings);
  if (!task.dueAt || patch.dueAt !== task.dueAt) {
    return replaceElapsedAlert(task, patch, now, settings);
  }
  // Completed one interval early, the next round has the same `dueAt` and would look unhandled.
  return { ...patch, ...deferAlertToDueTime(task, task.dueAt, now.getTime() + 1, settings) };
}

/** `completeRound`, which also unchecks the steps when the task moves to another round. */
export function buildCompletionPatch(
  task: Task,
  now: Date,
  settings: Settings,
  round?: DueAt,
): Partial<Task> {
  const missedUntil = getElapsedCutoff(task, now, settings);
  const patch = completeRound(task, now, { round, missedUntil });
  if (patch.doneAt) return patch;
  const schedule = ensureNextRoundAlert(task, patch, now, settings);
  return { ...schedule, steps: task.steps.map((step) => ({ ...step, done: false })) };
}
