import { MAX_DISPLAYED_COUNT } from '@/constants/limits';
import type { CoreServices } from '@/services/coreServices';
import { findItems } from '@/services/items/itemRead.repository';
import type { SqlExecutor } from '@/types/database';
import type { ItemType } from '@/types/items';

import { createMatchCollector } from './matchCollector';
import { listVariants, loadClauseVariants, NO_VARIANTS, parseQuery } from './queryClauses';
import {
  buildApproximateExpression,
  buildLiteralExpression,
  buildLiteralStages,
  type ExpandedClause,
  loadApproximateStages,
  loadPartialStages,
} from './ranking';
import { countMatches, getIndexTable, selectMatchingItemIds } from './search.repository';
import { getTypeScopeTerm } from './searchableText';
import { loadOriginalTexts } from './searchIndex.repository';
import { deduplicateResults, type SearchResult } from './searchPreview';

/** Read on every keystroke. With under two screens of rows, the list would ask for more at once. */
export const SEARCH_PAGE_SIZE = 25;

export interface SearchOptions {
  /** Null searches all types. */
  type?: ItemType | null;
  /** Searches Trash instead of everything else. */
  isInTrash?: boolean;
  limit?: number;
}

export interface SearchResponse {
  /** Best rank first; newest first within a rank. Render each with `buildSearchPreview`. */
  results: SearchResult[];
  /** True when a higher `limit` finds more. */
  hasMore: boolean;
  /** True when no item has all the words, and `results` have at least half of them. */
  isPartialMatch: boolean;
  /** Capped count of the matches in Trash; display it with `formatCount`. */
  trashCount: number;
}

export interface SearchService {
  searchItems(query: string, options?: SearchOptions): Promise<SearchResponse>;
}

function filterByType(expression: string, type: ItemType | null): string {
  return type ? `(${expression}) AND ${getTypeScopeTerm(type)}` : expression;
}

async function runSearch(
  reader: SqlExecutor,
  query: string,
  { type = null, isInTrash = false, limit = SEARCH_PAGE_SIZE }: SearchOptions,
): Promise<SearchResponse> {
  const clauses: ExpandedClause[] = (await parseQuery(reader, query)).map((clause) => ({
    ...clause,
    ...NO_VARIANTS,
  }));
  if (clauses.length === 0) {
    return { results: [], hasMore: false, isPartialMatch: false, trashCount: 0 };
  }

  const table = getIndexTable(isInTrash);
  const matches = createMatchCollector(
    (expression) => selectMatchingItemIds(reader, filterByType(expression, type), limit + 1, table),
    limit,
  );
  let broadestExpression = buildLiteralExpression(clauses);
  await matches.addRankedMatches(broadestExpression, async () => buildLiteralStages(clauses));
  if (!matches.isFull()) {
    for (const clause of clauses) Object.assign(clause, await loadClauseVariants(reader, clause));
    broadestExpression = buildApproximateExpression(clauses);
    await matches.addRankedMatches(broadestExpression, () =>
      loadApproximateStages(reader, clauses, table),
    );
  }
  const isPartialMatch = matches.itemIds.size === 0 && clauses.length > 1;
  if (isPartialMatch) await matches.addStages(await loadPartialStages(reader, clauses, table));

  const [trashCount = 0] = await countMatches(
    reader,
    [filterByType(broadestExpression, type)],
    MAX_DISPLAYED_COUNT + 1,
    'search_trash_index',
  );

  const items = await findItems(reader, [...matches.itemIds].slice(0, limit));
  const originalTexts = await loadOriginalTexts(reader, items);
  const matchers = clauses.map((clause) => ({
    terms: clause.terms,
    variants: new Set(listVariants(clause)),
  }));
  const results = items.map((item) => ({
    item,
    originalText: originalTexts.get(item.id) ?? '',
    matchers,
  }));
  return {
    results: deduplicateResults(results),
    hasMore: matches.isFull(),
    isPartialMatch: isPartialMatch && results.length > 0,
    trashCount,
  };
}

export function createSearchService({ database }: CoreServices): SearchService {
  return {
    searchItems: (query, options = {}) =>
      database.runRead((reader) => runSearch(reader, query, options)),
  };
}
