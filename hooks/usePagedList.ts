import { hashKey, keepPreviousData, type QueryKey, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { DATABASE_QUERY_SCOPE } from '@/contexts/ServicesContext';
import type { Page, PageCursor } from '@/types/items';

export interface PagedList<Row> {
  items: Row[];
  status: 'pending' | 'error' | 'success';
  hasMore: boolean;
  loadMore(): void;
  retryLoad(): void;
}

/** A keyset-paged list whose loaded pages are reread after every commit. */
export function usePagedList<Row, Cursor = PageCursor>(
  queryKey: QueryKey,
  readPage: (cursor: NoInfer<Cursor> | null) => Promise<Page<Row, Cursor>>,
): PagedList<Row> {
  const { data, status, hasNextPage, isFetching, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: [DATABASE_QUERY_SCOPE, ...queryKey],
    queryFn: ({ pageParam }) => readPage(pageParam as Cursor | null),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
  const pages = data?.pages;

  // The request is state, not a direct call, because a commit cancels the fetch that is running.
  const nextPageId = hashKey([...queryKey, pages?.length]);
  const [requestedPageId, setRequestedPageId] = useState<string | null>(null);
  const shouldFetchNextPage =
    requestedPageId === nextPageId && hasNextPage && status === 'success' && !isFetching;
  useEffect(() => {
    if (shouldFetchNextPage) void fetchNextPage({ cancelRefetch: false });
  }, [shouldFetchNextPage, fetchNextPage]);

  return {
    items: pages?.flatMap((page) => page.items) ?? [],
    status,
    hasMore: hasNextPage,
    loadMore: () => setRequestedPageId(nextPageId),
    retryLoad: () => void refetch(),
  };
}
