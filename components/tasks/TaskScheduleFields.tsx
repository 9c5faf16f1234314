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
  // Copied without the text, so that its autosaves do not render these fields.
  const schedule = {
    id: task.id,
    dueAt: task.dueAt,
    doneAt: task.doneAt,
    reminderOffsetMin: task.reminderOffsetMin,
    nudgeIntervalMin: task.nudgeIntervalMin,
    snoozedUntil: task.snoozedUntil,
    snoozedRound: task.snoozedRound,
    snoozeFromButton: task.snoozeFromButton,
    repeatRule: task.repeatRule,
    repeatStart: task.repeatStart,
    repeatFromDone: task.repeatFromDone,
  };

  function updateSchedule(patch: TaskSchedulePatch): void {
    void runAction(() => tasks.updateSchedule(task.id, patch));
  }

  return (
    <SettingsGroup title="When">
      <DueDateField
        value={task.dueAt}
        onChange={(dueAt) => void runAction(() => tasks.updateDueAt(task.id, dueAt))}
      />
      <ReminderField value={schedule} onChange={updateSchedule} />
      <NudgeField value={schedule} onChange={updateSchedule} />
      <RepeatField value={schedule} onChange={updateSchedule} />
    </SettingsGroup>
  );
}
