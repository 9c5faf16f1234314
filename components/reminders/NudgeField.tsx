import type { ReactNode } from 'react';

import { NUDGE_INTERVALS_MIN } from '@/constants/reminders';
import { useReminderHealth } from '@/hooks/useReminderHealth';
import { describeNudgeInterval } from '@/services/reminders/reminderLabels';
import type { Task } from '@/types/items';

import { ChoiceRow } from './ChoiceRow';

interface NudgeFieldProps {
  value: Pick<Task, 'dueAt' | 'reminderOffsetMin' | 'nudgeIntervalMin'>;
  onChange(patch: Pick<Task, 'nudgeIntervalMin'>): void;
}

/** A row for a `SettingsGroup`. Renders nothing while the task has no reminder. */
export function NudgeField({ value, onChange }: NudgeFieldProps): ReactNode {
  const { problems } = useReminderHealth();
  if (value.dueAt === null || value.reminderOffsetMin === null) return null;

  return (
    <ChoiceRow
      icon="hand-left-outline"
      title="Keep nudging"
      description="Rings again until it's done or snoozed"
      isDisabled={problems.includes('permission')}
      value={value.nudgeIntervalMin}
      options={[null, ...NUDGE_INTERVALS_MIN]}
      getLabel={describeNudgeInterval}
      onChange={(nudgeIntervalMin) => onChange({ nudgeIntervalMin })}
    />
  );
}
