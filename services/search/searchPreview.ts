import type { Item } from '@/types/items';
import { getSourceCaptureId } from '@/utils/items';

import {
  buildExcerpt,
  type ClauseMatcher,
  findMatchRanges,
  type TextSegment,
} from './highlighting';
import { getFullText, getSearchableText } from './searchableText';

export interface SearchResult {
  item: Item;
  /** Text of the item's source capture; empty when it has none. Not loaded for a title match. */
  originalText: string;
  matchers: ClauseMatcher[];
}

export interface SearchPreview {
  title: TextSegment[];
  /** Empty when the item has no text besides its title. */
  snippet: TextSegment[];
}

/** Called per rendered row, so that results that are never scrolled to cost nothing. */
export function buildSearchPreview({ item, originalText, matchers }: SearchResult): SearchPreview {
  const { title, tags, body } = getSearchableText(item);
  const titleClauseIndexes = findMatchRanges(title, matchers).map((range) => range.clauseIndex);
  const remainingMatchers = matchers.filter((_, index) => !titleClauseIndexes.includes(index));
  const matchingText =
    remainingMatchers.length > 0 &&
    [body, tags, originalText].find((text) => findMatchRanges(text, remainingMatchers).length > 0);

  return {
    title: buildExcerpt(title, matchers),
    snippet: matchingText
      ? buildExcerpt(matchingText, remainingMatchers)
      : buildExcerpt(body.trim() || tags, matchers),
  };
}

function countClausesInOwnText({ item, matchers }: SearchResult): number {
  const ranges = findMatchRanges(getFullText(item), matchers);
  return new Set(ranges.map((range) => range.clauseIndex)).size;
}

/**
 * All items of one capture match its original text. Of such siblings, keeps those whose own text
 * matches the most clauses, or the first one when none matches any.
 */
export function deduplicateResults(results: SearchResult[]): SearchResult[] {
  const resultsByCaptureId = new Map<string, SearchResult[]>();
  for (const result of results) {
    const captureId = getSourceCaptureId(result.item);
    if (!captureId) continue;
    resultsByCaptureId.set(captureId, [...(resultsByCaptureId.get(captureId) ?? []), result]);
  }

  const duplicates = new Set<SearchResult>();
  for (const siblings of resultsByCaptureId.values()) {
    if (siblings.length === 1) continue;
    const clauseCounts = siblings.map(countClausesInOwnText);
    const maxCount = Math.max(...clauseCounts);
    siblings.forEach((sibling, index) => {
      const isKept = maxCount > 0 ? clauseCounts[index] === maxCount : index === 0;
      if (!isKept) duplicates.add(sibling);
    });
  }
  return results.filter((result) => !duplicates.has(result));
}
