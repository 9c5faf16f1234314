import type { IconName } from '@/components/ui';
import type { ReminderProblem } from '@/hooks/useReminderHealth';

interface ProblemText {
  icon: IconName;
  title: string;
  message: string;
  fixLabel: string;
  /** Shown when the problem is absent. */
  healthyValue: string;
}

export const REMINDER_PROBLEMS: Record<ReminderProblem, ProblemText> = {
  permission: {
    icon: 'notifications-outline',
    title: 'Notifications',
    message: 'Enable notifications to get reminders',
    fixLabel: 'Enable notifications',
    healthyValue: 'On',
  },
  channel: {
    icon: 'megaphone-outline',
    title: 'Reminders category',
    message: "The Reminders category is off in Android's notification settings.",
    fixLabel: 'Turn category on',
    healthyValue: 'On',
  },
  exactAlarms: {
    icon: 'alarm-outline',
    title: 'Exact alarms',
    message: 'Without exact alarms, Android can ring a reminder late.',
    fixLabel: 'Allow exact alarms',
    healthyValue: 'Allowed',
  },
  battery: {
    icon: 'battery-half-outline',
    title: 'Battery',
    message: "OhAlso's battery use is restricted, which holds reminders back.",
    fixLabel: 'Open battery settings',
    healthyValue: 'Not restricted',
  },
};
