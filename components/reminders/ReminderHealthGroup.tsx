import { Fragment, type ReactNode } from 'react';

import { Icon, SettingsGroup, SettingsRow } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { type ReminderProblem, useReminderHealth } from '@/hooks/useReminderHealth';
import { useRunAction } from '@/hooks/useRunAction';
import { TEST_REMINDER_DELAY_SEC } from '@/services/reminders/reminder.service';

import { ProblemBanner } from './ProblemBanner';
import { REMINDER_PROBLEMS } from './reminderProblems';

/** Any other check has a row only while it fails. */
const PERMANENT_CHECKS: ReminderProblem[] = ['permission', 'exactAlarms', 'battery'];

export function ReminderHealthGroup(): ReactNode {
  const { reminders } = useServices();
  const { problems, isLoading, fixProblem } = useReminderHealth();
  const runAction = useRunAction();

  function sendTestReminder(): void {
    const message = `It will ring in ${TEST_REMINDER_DELAY_SEC} seconds`;
    void runAction(() => reminders.sendTestReminder(), message);
  }

  return (
    <SettingsGroup title="Reminder health">
      {[...new Set([...PERMANENT_CHECKS, ...problems])].map((check) => {
        const { icon, title, healthyValue } = REMINDER_PROBLEMS[check];
        const hasFailed = problems.includes(check);
        const hasPassed = !isLoading && !hasFailed;
        return (
          <Fragment key={check}>
            <SettingsRow
              icon={icon}
              title={title}
              value={hasPassed ? healthyValue : undefined}
              trailing={hasPassed && <Icon name="checkmark-circle" color="successText" />}
            />
            {hasFailed && <ProblemBanner problem={check} onFix={fixProblem} />}
          </Fragment>
        );
      })}
      <SettingsRow
        icon="paper-plane-outline"
        title="Send a test reminder"
        trailing={null}
        isDisabled={problems.includes('permission') || problems.includes('channel')}
        onPress={sendTestReminder}
      />
    </SettingsGroup>
  );
}
