import { matchItemTypes } from '@/contexts/databaseQueries';
import { useServices } from '@/contexts/ServicesContext';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

/** The unsorted captures with a task that is due today or earlier. Undefined until they are read. */
export function useDueCaptureIds(): string[] | undefined {
  const { dueCaptures } = useServices();
  const { data } = useDatabaseQuery(['dueCaptureIds', useToday()], dueCaptures.listDueCaptureIds, {
    isAffectedBy: matchItemTypes('capture'),
  });
  return data;
}
