import { useServices } from '@/contexts/ServicesContext';
import type { RescheduleTarget } from '@/services/tasks/rescheduleRules';
import type { TaskBatchResult } from '@/services/tasks/task.service';
import type { DateFormatter } from '@/utils/dateFormatter';

import { useDateFormatter } from './useClock';
import { useRunAction } from './useRunAction';

export const RESCHEDULE_LABELS: Record<RescheduleTarget, string> = {
  today: 'Today',
  tomorrow: 'Tomorrow',
  noDate: 'No date',
};

/** Each action shows a toast with Undo and resolves to whether it succeeded. */
interface TaskActions {
  completeTasks(ids: string[]): Promise<boolean>;
  reopenTasks(ids: string[]): Promise<boolean>;
  rescheduleTasks(ids: string[], target: RescheduleTarget): Promise<boolean>;
  rescheduleOverdueTasks(target: RescheduleTarget): Promise<boolean>;
}

const TARGET_DAY_OFFSETS: Record<RescheduleTarget, number | null> = {
  today: 0,
  tomorrow: 1,
  noDate: null,
};

function describeReschedule(
  { result }: TaskBatchResult,
  target: RescheduleTarget,
  { getDayOffset }: DateFormatter,
): string {
  const destination = RESCHEDULE_LABELS[target];
  const skippedCount = result.filter(
    ({ dueAt }) => dueAt && getDayOffset(dueAt) !== TARGET_DAY_OFFSETS[target],
  ).length;
  const movedCount = result.length - skippedCount;
  if (skippedCount === 0) {
    return movedCount === 1 ? `Moved to ${destination}` : `${movedCount} moved to ${destination}`;
  }
  return movedCount === 0
    ? 'Skipped to the next repeat'
    : `${movedCount} moved to ${destination}, ${skippedCount} to the next repeat`;
}

export function useTaskActions(): TaskActions {
  const { tasks } = useServices();
  const runAction = useRunAction();
  const formatter = useDateFormatter();

  function describeCompletion({ result }: TaskBatchResult): string {
    const [task] = result;
    if (result.length > 1) return `${result.length} tasks done`;
    return task?.dueAt && !task.doneAt
      ? `Done. Next: ${formatter.formatDueAt(task.dueAt)}`
      : 'Done';
  }

  return {
    completeTasks: (ids) => runAction(() => tasks.completeTasks(ids), describeCompletion),
    reopenTasks: (ids) => runAction(() => tasks.reopenTasks(ids), 'Back in your tasks'),
    rescheduleTasks: (ids, target) =>
      runAction(
        () => tasks.rescheduleTasks(ids, target),
        (batch) => describeReschedule(batch, target, formatter),
      ),
    rescheduleOverdueTasks: (target) =>
      runAction(
        () => tasks.rescheduleOverdueTasks(target),
        (batch) => describeReschedule(batch, target, formatter),
      ),
  };
}
