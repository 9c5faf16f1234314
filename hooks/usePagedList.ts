import {
  hashKey,
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  replaceEqualDeep,
  useInfiniteQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { type ChangeFilter, DATABASE_QUERY_SCOPE } from '@/contexts/databaseQueries';
import type { Page, PageCursor } from '@/types/items';
import { reuseUnchangedRows } from '@/utils/pageSharing';

import { useScreenVisibilityCheck } from './useScreenVisibilityCheck';

export interface PagedList<Row> {
  items: Row[];
  status: 'pending' | 'error' | 'success';
  hasMore: boolean;
  loadMore(): void;
  retryLoad(): void;
}

interface WithSummary<Summary> {
  /** Describes the whole list, and is read with its first page. */
  summary?: Summary;
}

type LoadedPages = InfiniteData<Page<{ id: string }, unknown>>;

/** The default compares rows by index, so one new row would make every later row render again. */
function shareRowsById(previousData: unknown, data: unknown): unknown {
  if (!previousData) return data;
  if (replaceEqualDeep(previousData, data) === previousData) return previousData;
  const { pages, pageParams } = data as LoadedPages;
  return { pages: reuseUnchangedRows((previousData as LoadedPages).pages, pages), pageParams };
}

/**
 * A paged list whose loaded pages are reread after every commit that affects it. While its
 * screen is covered, as during an editor's autosaves, the reread waits.
 */
export function usePagedList<Row extends { id: string }, Cursor = PageCursor, Summary = never>(
  queryKey: QueryKey,
  readPage: (cursor: NoInfer<Cursor> | null) => Promise<Page<Row, Cursor> & WithSummary<Summary>>,
  isAffectedBy?: ChangeFilter<LoadedPages>,
): PagedList<Row> & WithSummary<Summary> {
  const queryClient = useQueryClient();
  const isScreenVisible = useScreenVisibilityCheck();
  const scopedKey = [DATABASE_QUERY_SCOPE, ...queryKey];
  const query = useInfiniteQuery({
    queryKey: scopedKey,
    queryFn: ({ pageParam }) => readPage(pageParam as Cursor | null),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (page) => page.nextCursor,
    meta: { isAffectedBy },
    enabled: isScreenVisible,
    structuralSharing: shareRowsById,
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
  const { data, status, hasNextPage, fetchNextPage, refetch } = query;
  const pages = data?.pages;

  // The request is state, not a direct call, because a commit cancels the fetch that is running.
  const nextPageId = hashKey([...queryKey, pages?.length]);
  const [requestedPageId, setRequestedPageId] = useState<string | null>(null);
  const isPageRequested = requestedPageId === nextPageId && hasNextPage && status === 'success';
  // Read only on a request, because each property that is read adds a render to every reread.
  const shouldFetchNextPage = isPageRequested && !query.isFetching;
  const dataUpdatedAt = isPageRequested ? query.dataUpdatedAt : null;
  const appendPage = useEffectEvent(() => {
    // A new page would mark the others as current, so a waiting reread goes first.
    if (queryClient.getQueryState(scopedKey)?.isInvalidated) return;
    void fetchNextPage({ cancelRefetch: false });
  });
  // `dataUpdatedAt` also reports a reread that ended before `isFetching` was rendered.
  useEffect(() => {
    if (shouldFetchNextPage) appendPage();
  }, [shouldFetchNextPage, dataUpdatedAt]);

  return {
    items: pages?.flatMap((page) => page.items) ?? [],
    summary: pages?.[0]?.summary,
    status,
    // `hasNextPage` is false while the rows of the previous `queryKey` are shown.
    hasMore: (pages?.at(-1)?.nextCursor ?? null) !== null,
    loadMore: () => setRequestedPageId(nextPageId),
    retryLoad: () => void refetch(),
  };
}
