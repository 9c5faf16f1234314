import {
  keepPreviousData,
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { DATABASE_QUERY_SCOPE } from '@/contexts/ServicesContext';

interface DatabaseQueryOptions {
  isEnabled?: boolean;
  /** Keeps the data of the previous `queryKey` until the data of the new one has loaded. */
  keepsPreviousData?: boolean;
}

/**
 * Runs `readData` now and after every commit; `data` stays defined during a reread.
 * `queryKey` must contain every value that `readData` depends on.
 */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  readData: () => Promise<Data>,
  { isEnabled = true, keepsPreviousData = false }: DatabaseQueryOptions = {},
): UseQueryResult<Data> {
  return useQuery({
    queryKey: [DATABASE_QUERY_SCOPE, ...queryKey],
    queryFn: () => readData(),
    enabled: isEnabled,
    staleTime: Infinity,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
