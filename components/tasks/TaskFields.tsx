import type { ReactNode } from 'react';
import { View } from 'react-native';

import { NotesField } from '@/components/fields/NotesField';
import { TagField } from '@/components/fields/TagField';
import { TitleField } from '@/components/fields/TitleField';
import { BreakItDown } from '@/components/sorting/BreakItDown';
import { Card } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { type Autosave, useEditedValue } from '@/hooks/useAutosave';
import type { TaskContent } from '@/services/tasks/task.service';
import { parseStepLines } from '@/services/tasks/taskSteps';
import type { Task } from '@/types/items';

import { StepsField } from './StepsField';
import { TaskCheckbox } from './TaskCheckbox';
import { useStyles } from './TaskFields.styles';
import { TaskScheduleFields } from './TaskScheduleFields';

interface TaskFieldsProps {
  task: Task;
  autosave: Autosave<TaskContent>;
}

export function TaskFields({ task, autosave }: TaskFieldsProps): ReactNode {
  const styles = useStyles();
  const { platform } = useServices();
  const value = useEditedValue(autosave, task);
  const { flushChanges, updateValue } = autosave;

  function appendSteps(stepTexts: string[]): void {
    const newSteps = parseStepLines(stepTexts.join('\n'), platform.generateId);
    updateValue({ steps: [...value.steps, ...newSteps] });
  }

  return (
    <>
      <Card style={styles.textCard}>
        <TaskCheckbox task={task} onBeforeToggle={flushChanges} />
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
    </>
  );
}
