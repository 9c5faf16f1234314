import { completeRound } from '@/services/repeats/taskSchedule';
import type { DueAt, Task } from '@/types/items';

/** `completeRound`, which also unchecks the steps when the task moves to another round. */
export function buildCompletionPatch(task: Task, now: Date, round?: DueAt): Partial<Task> {
  const patch = completeRound(task, now, round);
  if (patch.doneAt) return patch;
  return { ...patch, steps: task.steps.map((step) => ({ ...step, done: false })) };
}
