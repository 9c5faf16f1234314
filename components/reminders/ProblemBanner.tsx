import type { ReactNode } from 'react';

import { Banner } from '@/components/ui';
import type { ReminderProblem } from '@/hooks/useReminderHealth';

import { useStyles } from './ProblemBanner.styles';
import { REMINDER_PROBLEMS } from './reminderProblems';

interface ProblemBannerProps {
  problem: ReminderProblem;
  onFix(problem: ReminderProblem): void;
}

/** Goes under a row of a `SettingsGroup`. */
export function ProblemBanner({ problem, onFix }: ProblemBannerProps): ReactNode {
  const styles = useStyles();
  const { message, fixLabel } = REMINDER_PROBLEMS[problem];
  return (
    <Banner
      icon="alert-circle-outline"
      message={message}
      action={{ label: fixLabel, onPress: () => onFix(problem) }}
      style={styles.banner}
    />
  );
}
