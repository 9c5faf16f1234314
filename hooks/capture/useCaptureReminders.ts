import { matchItemTypes } from '@/contexts/databaseQueries';
import { useServices } from '@/contexts/ServicesContext';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePermission } from '@/hooks/usePermission';
import { useSettings } from '@/hooks/useSettings';

/** When each unsorted capture will ring, by id. Holds only reminders that are really scheduled. */
export function useCaptureReminders(isEnabled: boolean): Record<string, string[]> | undefined {
  const { reminders } = useServices();
  const settings = useSettings();
  const { status: permissionStatus } = usePermission('notifications');
  return useDatabaseQuery(
    ['captureReminders', settings, permissionStatus],
    reminders.getScheduledCaptureReminders,
    { isEnabled, isAffectedBy: matchItemTypes('capture', 'task'), keepsPreviousData: true },
  ).data;
}
