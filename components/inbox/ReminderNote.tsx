import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Typography } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useDateFormatter, useNow } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePermission } from '@/hooks/usePermission';
import { useSettings } from '@/hooks/useSettings';
import { describeScheduledReminder } from '@/services/reminders/reminderContent';

import { useStyles } from './ReminderNote.styles';

/** When an unsorted capture will ring. Shows only a reminder that is really scheduled. */
export function ReminderNote({ captureId }: { captureId: string }): ReactNode {
  const styles = useStyles();
  const { reminders } = useServices();
  const formatter = useDateFormatter();
  const now = useNow();
  const settings = useSettings();
  const { status: permissionStatus } = usePermission('notifications');
  const { data: remindAt } = useDatabaseQuery(
    ['captureReminder', captureId, settings, permissionStatus],
    () => reminders.getScheduledReminder(captureId),
  );
  if (!remindAt || new Date(remindAt) <= now) return null;

  return (
    <View style={styles.note}>
      <Icon name="notifications" size="xs" color="brandText" />
      <Typography variant="caption" color="brandText" style={styles.text}>
        {describeScheduledReminder(remindAt, formatter)}
      </Typography>
    </View>
  );
}
