import type { ReactNode } from 'react';

import { useTaskActions } from '@/hooks/useTaskActions';
import type { Task } from '@/types/items';

import { Checkbox } from './Checkbox';

interface TaskCheckboxProps {
  task: Task;
  /** Awaited before the task is completed or reopened. */
  onBeforeToggle?(): Promise<unknown>;
}

export function TaskCheckbox({ task, onBeforeToggle }: TaskCheckboxProps): ReactNode {
  const { completeTasks, reopenTasks } = useTaskActions();

  async function toggleTask(): Promise<void> {
    await onBeforeToggle?.();
    if (task.doneAt) await reopenTasks([task.id]);
    else await completeTasks([task.id]);
  }

  return <Checkbox label={task.title} isChecked={task.doneAt !== null} onToggle={toggleTask} />;
}
