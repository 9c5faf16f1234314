import type { ReactNode } from 'react';

import { type SelectionAction, SelectionBar } from '@/components/ui';
import { useMoveToTrash } from '@/hooks/useMoveToTrash';
import type { Selection } from '@/hooks/useSelection';
import { useTaskActions } from '@/hooks/useTaskActions';
import type { Task } from '@/types/items';

interface TaskSelectionBarProps {
  selection: Selection;
  tasks: Task[];
}

export function TaskSelectionBar({ selection, tasks }: TaskSelectionBarProps): ReactNode {
  const moveToTrash = useMoveToTrash();
  const { completeTasks, reopenTasks, rescheduleTasks } = useTaskActions();
  const hasOpenTask = tasks.some((task) => !task.doneAt && selection.selectedIds.includes(task.id));

  const stateActions: SelectionAction[] = hasOpenTask
    ? [
        { label: 'Mark done', icon: 'checkmark-done', onPress: completeTasks },
        {
          label: 'Move to Today',
          icon: 'today-outline',
          onPress: (ids) => rescheduleTasks(ids, 'today'),
        },
        {
          label: 'Move to Tomorrow',
          icon: 'arrow-redo-outline',
          onPress: (ids) => rescheduleTasks(ids, 'tomorrow'),
        },
      ]
    : [{ label: 'Mark not done', icon: 'arrow-undo-outline', onPress: reopenTasks }];
  const deleteAction: SelectionAction = {
    label: 'Delete',
    icon: 'trash-outline',
    onPress: moveToTrash,
  };

  return <SelectionBar selection={selection} actions={[...stateActions, deleteAction]} />;
}
