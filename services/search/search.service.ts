import { PAGE_SIZE } from '@/constants/limits';
import type { CoreServices } from '@/services/coreServices';
import { findReferencedItems } from '@/services/items/itemRead.repository';
import type { SqlExecutor } from '@/types/database';
import type { Item, ItemType, Page, TrashFilter } from '@/types/items';
import { getSourceCaptureId } from '@/utils/items';

import { type ExpandedClause, listVariantTerms, loadDeferredVariants } from './clauseVariants';
import type { ClauseMatcher } from './highlighting';
import { isRestrictedToOwnText } from './matchExpressions';
import { runStages } from './matchLists';
import { parseQuery } from './queryClauses';
import { findMatches, type QueryOutcome } from './ranking';
import { countPageItems } from './resultGroups';
import type { SearchScope } from './search.repository';
import { loadOriginalTexts } from './searchIndex.repository';
import { deduplicateResults, type SearchResult } from './searchPreview';
import { containsCjk } from './tokenizer';
import { countTrashMatches, NO_TRASH_MATCHES, type TrashMatches } from './trashMatches';

/** Read on every keystroke. With under two screens of rows, the list would ask for more at once. */
export const SEARCH_PAGE_SIZE = 25;

export interface SearchOptions {
  /** Null searches all types. */
  type?: ItemType | null;
  /** Below `SEARCH_PAGE_SIZE`, for a list of one page: it can end inside a split capture. */
  limit?: number;
}

interface SearchPage {
  /** Best first, in an order that `limit` does not change. Render each with `buildSearchPreview`. */
  results: SearchResult[];
  /** Null on the last page. */
  nextOffset: number | null;
}

export interface SearchSummary extends TrashMatches {
  /** True when no item has all the words, and `results` have some of them. */
  isPartialMatch: boolean;
}

type SearchResponse = SearchPage & SearchSummary;

export interface SearchService {
  /** The first page of results. */
  searchItems(query: string, options?: SearchOptions): Promise<SearchResponse>;
  /** A later page. The items of one capture can span pages, so apply `deduplicateResults` to all. */
  listMoreResults(query: string, type: ItemType | null, offset: number): Promise<SearchPage>;
  /** Newest first. `offset` is the `nextCursor` of the previous page. */
  listTrashMatches(filter: TrashFilter, offset: number | null): Promise<Page<Item, number>>;
}

function buildMatcher(clause: ExpandedClause): ClauseMatcher {
  const variants = listVariantTerms(clause).map((term) => term.split(' '));
  return { terms: clause.terms, variants, isUnordered: containsCjk(clause.exactExpression) };
}

function hasSplitCapture(items: Item[]): boolean {
  const captureIds = items.flatMap((item) => getSourceCaptureId(item) ?? []);
  return new Set(captureIds).size < captureIds.length;
}

/** `matches` must extend past `endOffset` if there are more. */
async function loadPage(
  reader: SqlExecutor,
  { clauses, matches }: QueryOutcome,
  offset: number,
  endOffset: number,
): Promise<SearchPage> {
  const pageMatches = matches.slice(offset, endOffset);
  const items = await findReferencedItems(reader, pageMatches);
  const ownTextMatchIds = new Set(
    pageMatches.filter((match) => isRestrictedToOwnText(match.stage)).map((match) => match.id),
  );
  const originalTexts = await loadOriginalTexts(
    reader,
    items.filter((item) => !ownTextMatchIds.has(item.id)),
  );
  const trailingPartialIds = new Set(
    pageMatches.flatMap((match) => (match.isTrailingPartialMatch ? match.id : [])),
  );
  // Variants decide which items of a split capture are listed. Only the first page can omit them.
  const needsVariants = offset > 0 || hasSplitCapture(items);
  const pageClauses = needsVariants ? await loadDeferredVariants(reader, clauses) : clauses;
  const matchers = pageClauses.map(buildMatcher);
  const captureIds = items.map((item) =>
    ownTextMatchIds.has(item.id) ? null : getSourceCaptureId(item),
  );
  const itemCount =
    endOffset < SEARCH_PAGE_SIZE
      ? endOffset
      : countPageItems(captureIds, endOffset - offset, matches.length - offset);
  const results = items.slice(0, itemCount).map((item) => ({
    id: item.id,
    item,
    originalText: originalTexts.get(item.id) ?? '',
    matchers,
    isTrailingPartialMatch: trailingPartialIds.has(item.id),
  }));
  return {
    results: deduplicateResults(results),
    nextOffset: matches.length > endOffset ? offset + itemCount : null,
  };
}

async function runSearch(
  reader: SqlExecutor,
  query: string,
  { type = null, limit = SEARCH_PAGE_SIZE }: SearchOptions,
): Promise<SearchResponse> {
  const parsedQuery = await parseQuery(reader, query);
  if (parsedQuery.clauses.length === 0) {
    return { results: [], nextOffset: null, isPartialMatch: false, ...NO_TRASH_MATCHES };
  }

  const scope: SearchScope = { reader, table: 'search_index', type };
  const outcome = await findMatches(scope, parsedQuery, limit + 1);
  const page = await loadPage(reader, outcome, 0, limit);
  return {
    ...page,
    isPartialMatch: outcome.isPartialMatch && page.results.length > 0,
    ...(await countTrashMatches(scope, outcome)),
  };
}

async function listMoreResults(
  reader: SqlExecutor,
  query: string,
  type: ItemType | null,
  offset: number,
): Promise<SearchPage> {
  const scope: SearchScope = { reader, table: 'search_index', type };
  const endOffset = offset + PAGE_SIZE;
  const outcome = await findMatches(scope, await parseQuery(reader, query), endOffset + 1);
  return loadPage(reader, outcome, offset, endOffset);
}

async function listTrashMatches(
  reader: SqlExecutor,
  { expression, type }: TrashFilter,
  offset: number,
): Promise<Page<Item, number>> {
  const scope: SearchScope = { reader, table: 'search_trash_index', type };
  const endOffset = offset + PAGE_SIZE;
  const matches = await runStages(scope, [expression], endOffset + 1);
  return {
    items: await findReferencedItems(reader, matches.slice(offset, endOffset)),
    nextCursor: matches.length > endOffset ? endOffset : null,
  };
}

export function createSearchService({ database }: CoreServices): SearchService {
  return {
    searchItems: (query, options = {}) =>
      database.runRead((reader) => runSearch(reader, query, options)),
    listMoreResults: (query, type, offset) =>
      database.runRead((reader) => listMoreResults(reader, query, type, offset)),
    listTrashMatches: (filter, offset) =>
      database.runRead((reader) => listTrashMatches(reader, filter, offset ?? 0)),
  };
}
