import type { ReactNode } from 'react';

import { Banner } from '@/components/ui';
import { REMINDER_OFFSETS_MIN } from '@/constants/reminders';
import { useServices } from '@/contexts/ServicesContext';
import { useDateFormatter, useNow } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useReminderHealth } from '@/hooks/useReminderHealth';
import { useSettings } from '@/hooks/useSettings';
import { type Alert, findNextAlert, isButtonSnooze } from '@/services/reminders/alerts';
import { describeReminderOffset } from '@/services/reminders/reminderLabels';
import {
  NO_SNOOZE,
  type ScheduleFields,
  type SchedulePatch,
} from '@/services/repeats/taskSchedule';
import type { Task } from '@/types/items';

import { ChoiceRow } from './ChoiceRow';
import { ProblemBanner } from './ProblemBanner';
import { useStyles } from './ProblemBanner.styles';

interface ReminderFieldProps {
  /** With the `id` of a stored task, a reminder that has rung gets no warning about its time. */
  value: ScheduleFields & Partial<Pick<Task, 'id' | 'doneAt'>>;
  onChange(patch: SchedulePatch): void;
}

/** A row for a `SettingsGroup`, followed by a warning when the reminder cannot ring on time. */
export function ReminderField({ value, onChange }: ReminderFieldProps): ReactNode {
  const styles = useStyles();
  const { reminders } = useServices();
  const settings = useSettings();
  const nowMs = useNow().getTime();
  const { formatDateTime } = useDateFormatter();
  const { problems, fixProblem } = useReminderHealth();

  const { id, doneAt, dueAt, reminderOffsetMin } = value;
  const hasReminder = dueAt !== null && reminderOffsetMin !== null;
  const nextAlert = doneAt ? null : findNextAlert(value, nowMs, settings);
  const hasElapsed = hasReminder && !doneAt && !nextAlert;
  const { data: unhandledAlert } = useDatabaseQuery(
    ['unhandledAlert', id],
    async () => (id ? reminders.findUnhandledAlert(id) : null),
    { isEnabled: hasElapsed },
  );
  const isDenied = problems.includes('permission');
  const hasRung = unhandledAlert?.offsetMin === reminderOffsetMin;
  const isPast = hasElapsed && unhandledAlert !== undefined && !hasRung;
  const problem = isDenied || nextAlert ? problems[0] : undefined;

  function changeOffset(offsetMin: number | null): void {
    if (offsetMin !== reminderOffsetMin) onChange({ reminderOffsetMin: offsetMin });
  }

  function findAlertAtOffset(offsetMin: number): Alert | null {
    const fields = { ...value, reminderOffsetMin: offsetMin, ...NO_SNOOZE };
    return findNextAlert(fields, nowMs, settings);
  }

  function describeOption(offsetMin: number | null): string | undefined {
    if (offsetMin === null) return undefined;
    const alert = findAlertAtOffset(offsetMin);
    return alert ? formatDateTime(new Date(alert.atMs)) : 'Already passed';
  }

  function describeStatus(): string | undefined {
    if (isDenied) return undefined;
    if (!dueAt) return 'Pick a due date first';
    if (nextAlert) {
      const label = isButtonSnooze(nextAlert) ? 'Snoozed until' : 'Next';
      return `${label}: ${formatDateTime(new Date(nextAlert.atMs))}`;
    }
    return hasRung ? `Last: ${formatDateTime(new Date(unhandledAlert.atMs))}` : undefined;
  }

  return (
    <>
      <ChoiceRow
        icon={isDenied ? 'notifications-off-outline' : 'notifications-outline'}
        title="Reminder"
        description={describeStatus()}
        isDisabled={isDenied || !dueAt}
        value={hasReminder ? reminderOffsetMin : null}
        options={[null, ...REMINDER_OFFSETS_MIN]}
        getLabel={describeReminderOffset}
        getDescription={describeOption}
        onChange={changeOffset}
      />
      {problem && <ProblemBanner problem={problem} onFix={fixProblem} />}
      {isPast && !isDenied && (
        <Banner
          icon="time-outline"
          message="That time has passed, so no reminder is set."
          action={
            findAlertAtOffset(0)
              ? { label: 'Remind at time', onPress: () => changeOffset(0) }
              : undefined
          }
          style={styles.banner}
        />
      )}
    </>
  );
}
