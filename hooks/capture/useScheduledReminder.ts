import { useServices } from '@/contexts/ServicesContext';
import { useNow } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePermission } from '@/hooks/usePermission';
import { useSettings } from '@/hooks/useSettings';

/** When an unsorted capture will ring. Null unless a reminder is really scheduled for it. */
export function useScheduledReminder(captureId: string, hasSuggestedDate: boolean): string | null {
  const { reminders } = useServices();
  const now = useNow();
  const settings = useSettings();
  const { status: permissionStatus } = usePermission('notifications');
  const { data: remindAt } = useDatabaseQuery(
    // Undated rows share one key, so that scrolling creates no query for them.
    ['captureReminder', hasSuggestedDate && { captureId, settings, permissionStatus }],
    () => reminders.getScheduledReminder(captureId),
    { isEnabled: hasSuggestedDate },
  );
  return hasSuggestedDate && remindAt && new Date(remindAt) > now ? remindAt : null;
}
