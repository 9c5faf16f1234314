import { useServices } from '@/contexts/ServicesContext';
import type { SearchSummary } from '@/services/search/search.service';
import { deduplicateResults, type SearchResult } from '@/services/search/searchPreview';
import type { ItemType } from '@/types/items';

import { type PagedList, usePagedList } from './usePagedList';

export interface SearchRequest {
  query: string;
  type: ItemType | null;
}

interface SearchState extends PagedList<SearchResult> {
  /** Undefined until the first results have loaded. */
  summary?: SearchSummary;
}

/** Each response is stored under its own request, so a slow earlier one never replaces a later one. */
export function useSearch({ query, type }: SearchRequest): SearchState {
  const { search } = useServices();
  const list = usePagedList<SearchResult, number, SearchSummary>(
    ['search', query, type],
    async (offset) => {
      if (offset !== null) {
        const { results, nextOffset } = await search.listMoreResults(query, type, offset);
        return { items: results, nextCursor: nextOffset };
      }
      const { results, nextOffset, ...summary } = await search.searchItems(query, { type });
      return { items: results, nextCursor: nextOffset, summary };
    },
  );
  return { ...list, items: deduplicateResults(list.items) };
}
