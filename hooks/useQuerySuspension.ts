import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { applyEnabledOptions } from '@/contexts/databaseQueries';
import { useUiStore } from '@/contexts/UiContext';
import { selectIsHomeCovered } from '@/contexts/uiStore';

/** Suspends and resumes the queries that wait while a sheet or another screen covers theirs. */
export function useQuerySuspension(): void {
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const uiStore = useUiStore();

  // Home may have been focused before this hook was mounted.
  useEffect(() => void applyEnabledOptions(queryClient), [queryClient]);

  useEffect(
    () =>
      uiStore.subscribe((state, previousState) => {
        if (selectIsHomeCovered(state) === selectIsHomeCovered(previousState)) return;
        // When idle, so that the sheet or its toast is painted first.
        requestIdleCallback(() => void applyEnabledOptions(queryClient));
      }),
    [queryClient, uiStore],
  );

  useEffect(
    () => navigation.addListener('state', () => void applyEnabledOptions(queryClient)),
    [navigation, queryClient],
  );
}
