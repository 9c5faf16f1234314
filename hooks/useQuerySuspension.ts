import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { applyEnabledOptions } from '@/contexts/databaseQueries';
import { useUiState } from '@/contexts/UiContext';
import { selectIsHomeCovered } from '@/contexts/uiStore';

/** Suspends and resumes the queries that wait while a sheet or another screen covers theirs. */
export function useQuerySuspension(): void {
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const isHomeCovered = useUiState(selectIsHomeCovered);

  useEffect(() => {
    // When idle, so that the sheet or its toast is painted first.
    const requestId = requestIdleCallback(() => void applyEnabledOptions(queryClient));
    return () => cancelIdleCallback(requestId);
  }, [queryClient, isHomeCovered]);

  useEffect(
    () => navigation.addListener('state', () => void applyEnabledOptions(queryClient)),
    [navigation, queryClient],
  );
}
