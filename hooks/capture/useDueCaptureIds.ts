import { matchItemTypes } from '@/contexts/databaseQueries';
import { useServices } from '@/contexts/ServicesContext';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

/** The unsorted captures with a task that is due today or earlier. Empty until they are read. */
export function useDueCaptureIds(): string[] {
  const { dueCaptures } = useServices();
  const { data } = useDatabaseQuery(['dueCaptureIds', useToday()], dueCaptures.listDueCaptureIds, {
    isAffectedBy: matchItemTypes('capture'),
    isLowPriority: true,
  });
  return data ?? [];
}
