import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { SettingsRow } from '@/components/ui';
import { useReminderHealth } from '@/hooks/useReminderHealth';

export function ReminderSettingsRow(): ReactNode {
  const navigation = useNavigation();
  const hasProblem = useReminderHealth().problems.length > 0;

  return (
    <SettingsRow
      icon={hasProblem ? 'alert-circle-outline' : 'notifications-outline'}
      title="Reminders"
      value={hasProblem ? 'Needs a look' : undefined}
      description={hasProblem ? undefined : 'Nudges, quiet hours, daily note'}
      onPress={() => navigation.navigate('ReminderSettings')}
    />
  );
}
