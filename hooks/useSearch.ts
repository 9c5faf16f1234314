import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';

import { PAGE_SIZE } from '@/constants/limits';
import { useServices } from '@/contexts/ServicesContext';
import { SEARCH_PAGE_SIZE } from '@/services/search/search.service';
import type { SearchResult } from '@/services/search/searchPreview';
import type { ItemType } from '@/types/items';

import { useDatabaseQuery } from './useDatabaseQuery';
import type { PagedList } from './usePagedList';

export interface SearchRequest {
  query: string;
  type: ItemType | null;
  isInTrash?: boolean;
}

interface SearchState extends PagedList<SearchResult> {
  isPartialMatch: boolean;
  trashCount: number;
}

/** Each response is stored under its own request, so a slow earlier one never replaces a later one. */
export function useSearch({ query, type, isInTrash = false }: SearchRequest): SearchState {
  const { search } = useServices();
  const requestId = hashKey([query, type, isInTrash]);
  const [extension, setExtension] = useState({ requestId, limit: SEARCH_PAGE_SIZE });
  const limit = extension.requestId === requestId ? extension.limit : SEARCH_PAGE_SIZE;

  const { data, status, isPlaceholderData, refetch } = useDatabaseQuery(
    ['search', requestId, limit],
    () => search.searchItems(query, { type, isInTrash, limit }),
    { keepsPreviousData: true },
  );
  const hasMore = data?.hasMore ?? false;

  return {
    items: data?.results ?? [],
    isPartialMatch: data?.isPartialMatch ?? false,
    trashCount: data?.trashCount ?? 0,
    status,
    hasMore,
    loadMore() {
      if (hasMore && !isPlaceholderData) setExtension({ requestId, limit: limit + PAGE_SIZE });
    },
    retryLoad: () => void refetch(),
  };
}
