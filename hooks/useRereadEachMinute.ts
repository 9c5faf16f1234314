import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { DATABASE_QUERY_SCOPE } from '@/contexts/databaseQueries';

import { useNow } from './useClock';

/** Rereads, on each clock tick, the database queries whose key starts with `keyPrefix`. */
export function useRereadEachMinute(keyPrefix: string): void {
  const queryClient = useQueryClient();
  const now = useNow();
  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: [DATABASE_QUERY_SCOPE, keyPrefix] });
  }, [queryClient, keyPrefix, now]);
}
