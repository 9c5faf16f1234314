import { PAGE_SIZE } from '@/constants/limits';
import type { CoreServices } from '@/services/coreServices';
import { findReferencedItems } from '@/services/items/itemRead.repository';
import type { SqlExecutor } from '@/types/database';
import type { Item, ItemType, Page, TrashFilter } from '@/types/items';

import { type ExpandedClause, listVariantTerms } from './clauseVariants';
import type { ClauseMatcher } from './highlighting';
import { isRestrictedToOwnText } from './matchExpressions';
import { parseQuery } from './queryClauses';
import { findMatches } from './ranking';
import { type SearchScope, selectStageMatches } from './search.repository';
import { loadOriginalTexts } from './searchIndex.repository';
import { deduplicateResults, type SearchResult } from './searchPreview';
import { containsCjk } from './tokenizer';
import { countTrashMatches, type TrashMatches } from './trashMatches';

/** Read on every keystroke. With under two screens of rows, the list would ask for more at once. */
export const SEARCH_PAGE_SIZE = 25;

export interface SearchOptions {
  /** Null searches all types. */
  type?: ItemType | null;
  limit?: number;
}

export interface SearchResponse extends TrashMatches {
  /** Best first, in an order that `limit` does not change. Render each with `buildSearchPreview`. */
  results: SearchResult[];
  /** True when a higher `limit` finds more. */
  hasMore: boolean;
  /** True when no item has all the words, and `results` have some of them. */
  isPartialMatch: boolean;
}

export interface SearchService {
  searchItems(query: string, options?: SearchOptions): Promise<SearchResponse>;
  /** Newest first. `offset` is the `nextCursor` of the previous page. */
  listTrashMatches(filter: TrashFilter, offset: number | null): Promise<Page<Item, number>>;
}

function buildMatcher(clause: ExpandedClause): ClauseMatcher {
  const variants = listVariantTerms(clause).map((term) => term.split(' '));
  return { terms: clause.terms, variants, isUnordered: containsCjk(clause.exactExpression) };
}

async function runSearch(
  reader: SqlExecutor,
  query: string,
  { type = null, limit = SEARCH_PAGE_SIZE }: SearchOptions,
): Promise<SearchResponse> {
  const parsedQuery = await parseQuery(reader, query);
  if (parsedQuery.clauses.length === 0) {
    return { results: [], hasMore: false, isPartialMatch: false, trashCount: 0, trashFilter: null };
  }

  const scope: SearchScope = { reader, table: 'search_index', type };
  // The extra match tells whether there are more.
  const outcome = await findMatches(scope, parsedQuery, limit + 1);
  const { clauses, matches, isPartialMatch } = outcome;
  // A later page can add variants, which must not change the count while the list scrolls.
  const firstPageOutcome =
    limit > SEARCH_PAGE_SIZE
      ? await findMatches(scope, parsedQuery, SEARCH_PAGE_SIZE + 1)
      : outcome;

  const pageMatches = matches.slice(0, limit);
  const items = await findReferencedItems(reader, pageMatches);
  const ownTextMatchIds = new Set(
    pageMatches.filter((match) => isRestrictedToOwnText(match.stage)).map((match) => match.id),
  );
  const originalTexts = await loadOriginalTexts(
    reader,
    items.filter((item) => !ownTextMatchIds.has(item.id)),
  );
  const matchers = clauses.map(buildMatcher);
  const results = items.map((item) => ({
    item,
    originalText: originalTexts.get(item.id) ?? '',
    matchers,
  }));
  return {
    results: deduplicateResults(results),
    hasMore: matches.length > limit,
    isPartialMatch: isPartialMatch && results.length > 0,
    ...(await countTrashMatches(scope, firstPageOutcome)),
  };
}

async function listTrashMatches(
  reader: SqlExecutor,
  { expression, type }: TrashFilter,
  offset: number,
): Promise<Page<Item, number>> {
  const scope: SearchScope = { reader, table: 'search_trash_index', type };
  const endOffset = offset + PAGE_SIZE;
  const matches = await selectStageMatches(scope, [expression], endOffset + 1);
  return {
    items: await findReferencedItems(reader, matches.slice(offset, endOffset)),
    nextCursor: matches.length > endOffset ? endOffset : null,
  };
}

export function createSearchService({ database }: CoreServices): SearchService {
  return {
    searchItems: (query, options = {}) =>
      database.runRead((reader) => runSearch(reader, query, options)),
    listTrashMatches: (filter, offset) =>
      database.runRead((reader) => listTrashMatches(reader, filter, offset ?? 0)),
  };
}
