import {
  getElapsedCutoff,
  replaceDisplacedAlert,
  replaceElapsedAlert,
} from '@/services/reminders/movedAlerts';
import { completeRound } from '@/services/repeats/taskSchedule';
import type { Settings } from '@/services/settings/settings.schema';
import type { DueAt, Task } from '@/types/items';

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
  // On a fixed schedule, an elapsed alert of the next round has already rung.
  const schedule = task.repeatFromDone
    ? replaceElapsedAlert(task, patch, now, settings)
    : replaceDisplacedAlert(task, patch, now, settings);
  return { ...schedule, steps: task.steps.map((step) => ({ ...step, done: false })) };
}
