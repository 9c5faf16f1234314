import {
  keepPreviousData,
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type ChangeFilter, DATABASE_QUERY_SCOPE } from '@/contexts/databaseQueries';
import { useIdleQueue } from '@/contexts/ServicesContext';
import { useUiStore } from '@/contexts/UiContext';
import { selectIsHomeCovered } from '@/contexts/uiStore';

interface DatabaseQueryOptions<Data> {
  /** Skips the reread after a commit whose item changes are all rejected. */
  isAffectedBy?: ChangeFilter<Data>;
  /** A function is called again after navigation, without a render. */
  isEnabled?: boolean | (() => boolean);
  /**
   * For secondary data on Home. The read waits while Home is covered, lets rendering and scrolling
   * go first, and is skipped if no component needs it by then.
   */
  isLowPriority?: boolean;
  /** Keeps the data of the previous `queryKey` until the data of the new one has loaded. */
  keepsPreviousData?: boolean;
}

function selectWholeData<Data>(data: Data): Data {
  return data;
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
  const enqueueIdleJob = useIdleQueue();
  const uiStore = useUiStore();

  // A function, so that covering Home does not render each of its rows.
  function canRead(): boolean {
    if (isLowPriority && selectIsHomeCovered(uiStore.getState())) return false;
    return typeof isEnabled === 'function' ? isEnabled() : isEnabled;
  }

  return useQuery({
    queryKey: [DATABASE_QUERY_SCOPE, ...queryKey],
    queryFn: (context) => (isLowPriority ? enqueueIdleJob(readData, context.signal) : readData()),
    meta: { isAffectedBy },
    enabled: isEnabled && canRead,
    staleTime: Infinity,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    // Only selected data shares its unchanged parts with the data of the previous key.
    select: keepsPreviousData ? selectWholeData : undefined,
  });
}
