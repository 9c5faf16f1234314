import type { Query, QueryClient } from '@tanstack/react-query';

import type { DatabaseEvent } from '@/services/database/database';
import type { ItemChange, ItemType } from '@/types/items';

/** First element of the key of every query that is reread after a commit. */
export const DATABASE_QUERY_SCOPE = 'database';

/** Whether `change` can alter the result of a query whose current result is `data`. */
export type ChangeFilter<Data = unknown> = (change: ItemChange, data: Data | undefined) => boolean;

/** The filter of a query that reads only items of the given types. */
export function matchItemTypes(...types: ItemType[]): ChangeFilter {
  return ({ previous, current }) =>
    types.some((type) => previous?.type === type || current?.type === type);
}

/** The filter of a query that reads only parked items. */
export function isParkedItemChange({ previous, current }: ItemChange): boolean {
  return [previous, current].some((item) => item && item.type !== 'memory' && item.parkedAt);
}

/** A restore, and a commit that changed only other tables, affect every query. */
function isQueryAffected({ meta, state }: Query, { itemChanges }: DatabaseEvent): boolean {
  const isAffectedBy = meta?.isAffectedBy as ChangeFilter | undefined;
  if (!isAffectedBy || itemChanges.length === 0) return true;
  return itemChanges.some((change) => isAffectedBy(change, state.data));
}

export async function refetchAffectedQueries(
  queryClient: QueryClient,
  event: DatabaseEvent,
): Promise<void> {
  const filters = {
    queryKey: [DATABASE_QUERY_SCOPE],
    predicate: (query: Query) => isQueryAffected(query, event),
  };
  // Invalidation alone would reuse a first fetch that started before the commit.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

/** Call it when the result of an `enabled` function changes, which React Query does not notice. */
export async function applyEnabledOptions(queryClient: QueryClient): Promise<void> {
  const filters = {
    queryKey: [DATABASE_QUERY_SCOPE],
    predicate: ({ state }: Query) => state.isInvalidated || state.status === 'pending',
  };
  await queryClient.cancelQueries({ ...filters, type: 'inactive' });
  await queryClient.refetchQueries({ ...filters, type: 'active' }, { cancelRefetch: false });
}
