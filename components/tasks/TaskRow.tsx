import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow, StyledText } from '@/components/ui';
import type { Selection } from '@/hooks/useSelection';
import { useTaskActions } from '@/hooks/useTaskActions';
import { findNextStep } from '@/services/tasks/taskSteps';
import type { Task } from '@/types/items';

import { RescheduleChips } from './RescheduleChips';
import { TaskCheckbox } from './TaskCheckbox';
import { useStyles } from './TaskRow.styles';
import { TaskSummary } from './TaskSummary';

interface TaskRowProps {
  task: Task;
  isOverdue: boolean;
  selection: Selection;
}

export function TaskRow({ task, isOverdue, selection }: TaskRowProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { rescheduleTasks } = useTaskActions();
  const { isSelecting } = selection;
  const isDone = task.doneAt !== null;
  const nextStep = isDone ? undefined : findNextStep(task.steps);

  return (
    <ListRow
      title={
        <StyledText
          variant={isDone ? 'body' : 'bodyStrong'}
          color={isDone ? 'textSecondary' : 'text'}
          numberOfLines={2}
          style={isDone && styles.doneTitle}
        >
          {task.title}
        </StyledText>
      }
      subtitle={nextStep && `Next: ${nextStep.text}`}
      icon={isSelecting ? 'ellipse-outline' : undefined}
      iconTone="neutral"
      leading={!isSelecting && <TaskCheckbox task={task} />}
      footer={
        isOverdue &&
        !isSelecting && (
          <RescheduleChips
            subject={task.title}
            onSelect={(target) => void rescheduleTasks([task.id], target)}
          />
        )
      }
      {...selection.getRowProps(task.id, () => navigation.navigate('TaskDetail', { id: task.id }))}
    >
      <TaskSummary task={task} />
    </ListRow>
  );
}
