import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useSettings } from '@/hooks/useSettings';
import type { Capture } from '@/types/items';
import type { SortStatus } from '@/types/sorting';

export function useSortStatus({ id }: Pick<Capture, 'id'>): SortStatus {
  const { sorting, platform } = useServices();
  const { aiEnabled } = useSettings();
  const { data: status = 'idle', refetch } = useDatabaseQuery(
    ['sortStatus', id, aiEnabled],
    () => sorting.getSortStatus(id),
    // With AI on, one transaction can queue this capture and change only another one's row.
    {
      isAffectedBy: ({ previous }) =>
        previous?.id === id || (aiEnabled && previous?.type === 'capture'),
    },
  );

  useEffect(() => platform.network.addChangeListener(() => void refetch()), [platform, refetch]);

  return status;
}
