import { MAX_DISPLAYED_COUNT } from '@/constants/limits';
import type { CoreServices } from '@/services/coreServices';
import { findReferencedItems } from '@/services/items/itemRead.repository';
import type { SqlExecutor } from '@/types/database';
import type { ItemType } from '@/types/items';

import { expandClauses, listVariantTerms, NO_VARIANTS } from './clauseVariants';
import { buildApproximateExpression, buildPartialStages } from './matchExpressions';
import { isTitleMatch, runStages } from './matchLists';
import { parseQuery } from './queryClauses';
import { appendApproximateMatches, findLiteralMatches } from './ranking';
import { countMatches, getIndexTable } from './search.repository';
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
  /** Best first, in an order that `limit` does not change. Render each with `buildSearchPreview`. */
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

async function runSearch(
  reader: SqlExecutor,
  query: string,
  { type = null, isInTrash = false, limit = SEARCH_PAGE_SIZE }: SearchOptions,
): Promise<SearchResponse> {
  let clauses = (await parseQuery(reader, query)).map((clause) => ({ ...clause, ...NO_VARIANTS }));
  if (clauses.length === 0) {
    return { results: [], hasMore: false, isPartialMatch: false, trashCount: 0 };
  }

  const scope = { reader, table: getIndexTable(isInTrash), type };
  // The extra match tells whether there are more.
  const matchLimit = limit + 1;
  let matches = await findLiteralMatches(scope, clauses, matchLimit);
  if (matches.length < matchLimit) {
    clauses = await expandClauses(reader, clauses);
    matches = await appendApproximateMatches(scope, matches, clauses, matchLimit);
  }
  const isPartialMatch = matches.length === 0 && clauses.length > 1;
  if (isPartialMatch) matches = await runStages(scope, buildPartialStages(clauses), matchLimit);

  const [trashCount = 0] = await countMatches(
    { ...scope, table: 'search_trash_index' },
    [buildApproximateExpression(clauses)],
    MAX_DISPLAYED_COUNT + 1,
  );

  const pageMatches = matches.slice(0, limit);
  const items = await findReferencedItems(reader, pageMatches);
  const titleMatchIds = new Set(pageMatches.filter(isTitleMatch).map((match) => match.id));
  const originalTexts = await loadOriginalTexts(
    reader,
    items.filter((item) => !titleMatchIds.has(item.id)),
  );
  const matchers = clauses.map((clause) => ({
    terms: clause.terms,
    variants: new Set(listVariantTerms(clause)),
  }));
  const results = items.map((item) => ({
    item,
    originalText: originalTexts.get(item.id) ?? '',
    matchers,
  }));
  return {
    results: deduplicateResults(results),
    hasMore: matches.length > limit,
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
