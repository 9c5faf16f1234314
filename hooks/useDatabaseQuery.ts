import {
  keepPreviousData,
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type ChangeFilter, DATABASE_QUERY_SCOPE } from '@/contexts/databaseQueries';

const MAX_IDLE_WAIT_MS = 300;

interface DatabaseQueryOptions<Data> {
  /** Skips the reread after a commit whose item changes are all rejected. */
  isAffectedBy?: ChangeFilter<Data>;
  isEnabled?: boolean;
  /** Lets rendering go first, and skips the read if no component needs it by then. */
  isLowPriority?: boolean;
  /** Keeps the data of the previous `queryKey` until the data of the new one has loaded. */
  keepsPreviousData?: boolean;
}

async function readWhenIdle<Data>(
  readData: () => Promise<Data>,
  signal: AbortSignal,
): Promise<Data> {
  await new Promise((resolve) => requestIdleCallback(resolve, { timeout: MAX_IDLE_WAIT_MS }));
  // React Query ignores the outcome of a cancelled query.
  if (signal.aborted) throw new Error('signal was aborted before the read started');
  return readData();
}

/**
 * Runs `readData` now and after every commit; `data` stays defined during a reread.
 * `queryKey` must contain every value that `readData` depends on.
 */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  readData: () => Promise<Data>,
  {
    isAffectedBy,
    isEnabled = true,
    isLowPriority = false,
    keepsPreviousData = false,
  }: DatabaseQueryOptions<NoInfer<Data>> = {},
): UseQueryResult<Data> {
  return useQuery({
    queryKey: [DATABASE_QUERY_SCOPE, ...queryKey],
    queryFn: (context) => (isLowPriority ? readWhenIdle(readData, context.signal) : readData()),
    meta: { isAffectedBy },
    enabled: isEnabled,
    staleTime: Infinity,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
