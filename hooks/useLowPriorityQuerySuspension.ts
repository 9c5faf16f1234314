import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { applyEnabledOptions } from '@/contexts/databaseQueries';
import { useUiState } from '@/contexts/UiContext';
import { selectIsHomeCovered } from '@/contexts/uiStore';

/** Cancels the low-priority queries when Home is covered, and resumes them when it is shown. */
export function useLowPriorityQuerySuspension(): void {
  const queryClient = useQueryClient();
  const isHomeCovered = useUiState(selectIsHomeCovered);
  useEffect(() => {
    void applyEnabledOptions(queryClient);
  }, [queryClient, isHomeCovered]);
}
