import type { ReactNode } from 'react';

import { useTaskActions } from '@/hooks/useTaskActions';
import type { Task } from '@/types/items';

import { Checkbox } from './Checkbox';

export function TaskCheckbox({ task }: { task: Task }): ReactNode {
  const { completeTasks, reopenTasks } = useTaskActions();
  const toggleTasks = task.doneAt ? reopenTasks : completeTasks;
  return (
    <Checkbox
      label={task.title}
      isChecked={task.doneAt !== null}
      onToggle={() => void toggleTasks([task.id])}
    />
  );
}
