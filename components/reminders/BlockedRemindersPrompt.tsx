import type { ReactNode } from 'react';

import { Banner } from '@/components/ui';
import { matchItemTypes } from '@/contexts/databaseQueries';
import { useServices } from '@/contexts/ServicesContext';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useHomePromptSlot } from '@/hooks/useHomePromptSlot';
import { useReminderHealth } from '@/hooks/useReminderHealth';
import { useRunAction } from '@/hooks/useRunAction';
import { useSettings } from '@/hooks/useSettings';
import { abbreviateText } from '@/utils/text';

import { REMINDER_PROBLEMS } from './reminderProblems';

const MAX_TITLE_LENGTH = 40;

/** Home's warning that a reminder is ahead while Android shows none of the app's reminders. */
export function BlockedRemindersPrompt(): ReactNode {
  const { blockedReminders } = useServices();
  const { problems, fixProblem } = useReminderHealth();
  const { reminderWarningDismissedAt, remindUnsorted } = useSettings();
  const runAction = useRunAction();
  const problem = problems.find((name) => name === 'permission' || name === 'channel');
  const { data: title } = useDatabaseQuery(
    ['blockedReminder', useToday(), reminderWarningDismissedAt, remindUnsorted],
    blockedReminders.findTitleToWarnAbout,
    {
      isEnabled: problem !== undefined,
      isLowPriority: true,
      isAffectedBy: matchItemTypes('capture', 'task'),
    },
  );
  const isVisible = useHomePromptSlot('warning', Boolean(problem && title));
  if (!isVisible || !problem || !title) return null;

  return (
    <Banner
      icon="notifications-off-outline"
      title={`“${abbreviateText(title, MAX_TITLE_LENGTH)}” can't ring`}
      message={REMINDER_PROBLEMS[problem].message}
      action={{ label: 'Turn on', onPress: () => fixProblem(problem) }}
      secondaryAction={{
        label: 'Not now',
        onPress: () => void runAction(blockedReminders.dismissWarning),
      }}
    />
  );
}
