import type { ReactNode } from 'react';

import { DueDateField } from '@/components/fields/DueDateField';
import { NudgeField } from '@/components/reminders/NudgeField';
import { ReminderField } from '@/components/reminders/ReminderField';
import { RepeatField } from '@/components/reminders/RepeatField';
import { SettingsGroup } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useRunAction } from '@/hooks/useRunAction';
import type { TaskSchedulePatch } from '@/services/tasks/task.service';
import type { Task } from '@/types/items';

/** Writes at once and keeps no draft, because a notification action can also change the schedule. */
export function TaskScheduleFields({ task }: { task: Task }): ReactNode {
  const { tasks } = useServices();
  const runAction = useRunAction();

  function updateSchedule(patch: TaskSchedulePatch): void {
    void runAction(() => tasks.updateSchedule(task.id, patch));
  }

  return (
    <SettingsGroup title="When">
      <DueDateField
        value={task.dueAt}
        onChange={(dueAt) => void runAction(() => tasks.updateDueAt(task.id, dueAt))}
      />
      <ReminderField value={task} onChange={updateSchedule} />
      <NudgeField value={task} onChange={updateSchedule} />
      <RepeatField value={task} onChange={updateSchedule} />
    </SettingsGroup>
  );
}
