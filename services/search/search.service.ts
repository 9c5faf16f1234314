import { MAX_DISPLAYED_COUNT } from '@/constants/limits';
import type { CoreServices } from '@/services/coreServices';
import { findItems } from '@/services/items/itemRead.repository';
import type { SqlExecutor } from '@/types/database';
import type { ItemType } from '@/types/items';

import { loadClauseVariants, parseQuery } from './queryClauses';
import {
  buildApproximateStages,
  buildLiteralStages,
  buildPartialStages,
  type ExpandedClause,
} from './ranking';
import { selectMatchingItemIds } from './search.repository';
import { getTypeScopeTerm, TRASH_SCOPE_TERM } from './searchableText';
import { loadOriginalTexts } from './searchIndex.repository';
import { deduplicateResults, type SearchResult } from './searchPreview';

export const SEARCH_PAGE_SIZE = 50;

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

function applyScope(expression: string, type: ItemType | null, isInTrash: boolean): string {
  const typeFilter = type ? ` AND ${getTypeScopeTerm(type)}` : '';
  return `((${expression})${typeFilter}) ${isInTrash ? 'AND' : 'NOT'} ${TRASH_SCOPE_TERM}`;
}

async function runSearch(
  reader: SqlExecutor,
  query: string,
  { type = null, isInTrash = false, limit = SEARCH_PAGE_SIZE }: SearchOptions,
): Promise<SearchResponse> {
  const clauses: ExpandedClause[] = (await parseQuery(reader, query)).map((clause) => ({
    ...clause,
    inflections: [],
    rareTypos: [],
    others: [],
  }));
  if (clauses.length === 0) {
    return { results: [], hasMore: false, isPartialMatch: false, trashCount: 0 };
  }

  const itemIds = new Set<string>();
  const executedStages: string[] = [];
  async function runStages(stages: string[]): Promise<void> {
    for (const stage of stages) {
      if (itemIds.size > limit) return;
      if (executedStages.includes(stage)) continue;
      executedStages.push(stage);
      const expression = applyScope(stage, type, isInTrash);
      for (const id of await selectMatchingItemIds(reader, expression, limit + 1)) itemIds.add(id);
    }
  }

  let stages = buildLiteralStages(clauses);
  await runStages(stages);
  if (itemIds.size <= limit) {
    for (const clause of clauses) Object.assign(clause, await loadClauseVariants(reader, clause));
    stages = buildApproximateStages(clauses);
    await runStages(stages);
  }
  const isPartialMatch = itemIds.size === 0 && clauses.length > 1;
  if (isPartialMatch) await runStages(await buildPartialStages(reader, clauses));

  // The last stage matches a superset of the earlier stages.
  const trashExpression = applyScope(stages.at(-1) ?? '', type, true);
  const trashedIds = await selectMatchingItemIds(reader, trashExpression, MAX_DISPLAYED_COUNT + 1);

  const items = await findItems(reader, [...itemIds].slice(0, limit));
  const originalTexts = await loadOriginalTexts(reader, items);
  const matchers = clauses.map(({ terms, inflections, rareTypos, others }) => ({
    terms,
    variants: new Set([...inflections, ...rareTypos, ...others]),
  }));
  const results = items.map((item) => ({
    item,
    originalText: originalTexts.get(item.id) ?? '',
    matchers,
  }));
  return {
    results: deduplicateResults(results),
    hasMore: itemIds.size > limit,
    isPartialMatch: isPartialMatch && results.length > 0,
    trashCount: trashedIds.length,
  };
}

export function createSearchService({ database }: CoreServices): SearchService {
  return {
    searchItems: (query, options = {}) =>
      database.runRead((reader) => runSearch(reader, query, options)),
  };
}
