import type { ReactNode } from 'react';

import { DueDateField } from '@/components/fields/DueDateField';
import { SettingsGroup } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useRunAction } from '@/hooks/useRunAction';
import type { Task } from '@/types/items';

/** Writes at once and keeps no draft, because a notification action can also change the schedule. */
export function TaskScheduleFields({ task }: { task: Task }): ReactNode {
  const { tasks } = useServices();
  const runAction = useRunAction();
  return (
    <SettingsGroup title="When">
      <DueDateField
        value={task.dueAt}
        onChange={(dueAt) => void runAction(() => tasks.updateDueAt(task.id, dueAt))}
      />
    </SettingsGroup>
  );
}
