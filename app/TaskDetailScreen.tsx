import type { ReactNode } from 'react';

import { DetailLoader } from '@/components/detail/DetailLoader';
import { ItemEditorScreen } from '@/components/detail/ItemEditorScreen';
import { ParkedNotice } from '@/components/parking/ParkedNotice';
import { TaskFields } from '@/components/tasks/TaskFields';
import { useServices } from '@/contexts/ServicesContext';
import { useItemAutosave } from '@/hooks/useItemAutosave';
import type { TaskContent } from '@/services/tasks/task.service';
import type { Task } from '@/types/items';
import type { RootScreenProps } from '@/types/navigation';
import { fitTitle } from '@/utils/titles';

const SCREEN_TITLE = 'Task';

function selectContent({ title, notes, tags, steps }: Task): TaskContent {
  return { title, notes, tags, steps };
}

function TaskEditor({ task }: { task: Task }): ReactNode {
  const { tasks } = useServices();

  function saveContent(content: TaskContent): Promise<Task> {
    const { title, details } = fitTitle(content.title, content.notes);
    // Unedited steps are omitted, because the stored ones can change before this save runs.
    const steps = content.steps === task.steps ? undefined : content.steps;
    return tasks.updateTask(task.id, { ...content, title, notes: details, steps });
  }

  const autosave = useItemAutosave(task, { selectValue: selectContent, saveValue: saveContent });

  return (
    <ItemEditorScreen item={task} title={SCREEN_TITLE} autosave={autosave}>
      <ParkedNotice item={task} />
      <TaskFields task={task} autosave={autosave} />
    </ItemEditorScreen>
  );
}

export function TaskDetailScreen({ route }: RootScreenProps<'TaskDetail'>): ReactNode {
  return (
    <DetailLoader
      type="task"
      id={route.params.id}
      title={SCREEN_TITLE}
      // Completing a round unchecks the stored steps, so each round starts with a new draft.
      renderItem={(task) => <TaskEditor key={`${task.id}:${task.lastDoneAt}`} task={task} />}
    />
  );
}
