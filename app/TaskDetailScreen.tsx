import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DetailLoader } from '@/components/detail/DetailLoader';
import { ItemEditorScreen } from '@/components/detail/ItemEditorScreen';
import { NotesField } from '@/components/fields/NotesField';
import { TagField } from '@/components/fields/TagField';
import { TitleField } from '@/components/fields/TitleField';
import { ParkedNotice } from '@/components/parking/ParkedNotice';
import { BreakItDown } from '@/components/sorting/BreakItDown';
import { StepsField } from '@/components/tasks/StepsField';
import { TaskCheckbox } from '@/components/tasks/TaskCheckbox';
import { TaskScheduleFields } from '@/components/tasks/TaskScheduleFields';
import { Card } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useAutosave } from '@/hooks/useAutosave';
import type { TaskContent } from '@/services/tasks/task.service';
import { parseStepLines } from '@/services/tasks/taskSteps';
import { useStyles } from '@/styles/taskDetail.styles';
import type { Task } from '@/types/items';
import type { RootScreenProps } from '@/types/navigation';
import { fitTitle } from '@/utils/titles';

const SCREEN_TITLE = 'Task';

function TaskEditor({ task }: { task: Task }): ReactNode {
  const styles = useStyles();
  const { platform, tasks } = useServices();
  const autosave = useAutosave<TaskContent>(task, (content) => {
    const { title, details } = fitTitle(content.title, content.notes);
    return tasks.updateTask(task.id, { ...content, title, notes: details });
  });
  const { value, updateValue } = autosave;

  function appendSteps(stepTexts: string[]): void {
    const newSteps = parseStepLines(stepTexts.join('\n'), platform.generateId);
    updateValue({ steps: [...value.steps, ...newSteps] });
  }

  return (
    <ItemEditorScreen item={task} title={SCREEN_TITLE} autosave={autosave}>
      <ParkedNotice item={task} />
      <Card style={styles.textCard}>
        <TaskCheckbox task={task} onBeforeToggle={autosave.flushChanges} />
        <View style={styles.textColumn}>
          <TitleField value={value.title} onChange={(title) => updateValue({ title })} />
          <NotesField
            label="Notes"
            placeholder="Notes"
            title={value.title}
            value={value.notes}
            onChange={(notes) => updateValue({ notes })}
          />
        </View>
      </Card>
      <View style={styles.steps}>
        <StepsField value={value.steps} onChange={(steps) => updateValue({ steps })} />
        <BreakItDown title={value.title} notes={value.notes} onAccept={appendSteps} />
      </View>
      <TaskScheduleFields task={task} />
      <TagField value={value.tags} onChange={(tags) => updateValue({ tags })} />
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
