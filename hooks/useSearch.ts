import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';

import { PAGE_SIZE } from '@/constants/limits';
import { useServices } from '@/contexts/ServicesContext';
import { SEARCH_PAGE_SIZE } from '@/services/search/search.service';
import type { SearchResult } from '@/services/search/searchPreview';
import type { ItemType, TrashFilter } from '@/types/items';

import { useDatabaseQuery } from './useDatabaseQuery';
import type { PagedList } from './usePagedList';
import { useScreenVisibilityCheck } from './useScreenVisibilityCheck';

const NO_RESULTS: SearchResult[] = [];

export interface SearchRequest {
  query: string;
  type: ItemType | null;
}

interface SearchState extends PagedList<SearchResult> {
  isPartialMatch: boolean;
  trashCount: number;
  trashFilter: TrashFilter | null;
}

/** Each response is stored under its own request, so a slow earlier one never replaces a later one. */
export function useSearch({ query, type }: SearchRequest): SearchState {
  const { search } = useServices();
  const isScreenVisible = useScreenVisibilityCheck();
  const requestId = hashKey([query, type]);
  const [extension, setExtension] = useState({ requestId, limit: SEARCH_PAGE_SIZE });
  const limit = extension.requestId === requestId ? extension.limit : SEARCH_PAGE_SIZE;

  const { data, status, isPlaceholderData, refetch } = useDatabaseQuery(
    ['search', requestId, limit],
    () => search.searchItems(query, { type, limit }),
    { isEnabled: isScreenVisible, keepsPreviousData: true },
  );
  const hasMore = data?.hasMore ?? false;

  return {
    items: data?.results ?? NO_RESULTS,
    isPartialMatch: data?.isPartialMatch ?? false,
    trashCount: data?.trashCount ?? 0,
    trashFilter: data?.trashFilter ?? null,
    status,
    hasMore,
    loadMore() {
      if (hasMore && !isPlaceholderData) setExtension({ requestId, limit: limit + PAGE_SIZE });
    },
    retryLoad: () => void refetch(),
  };
}
