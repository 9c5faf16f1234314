import type { Item } from '@/types/items';
import { getSourceCaptureId } from '@/utils/items';

import {
  buildExcerpt,
  type ClauseMatcher,
  findBestRange,
  findMatchRanges,
  MATCH_RANKS,
  type TextSegment,
} from './highlighting';
import { getFullText, getSearchableText } from './searchableText';
import { removeStopWords } from './stopWords';

export interface SearchResult {
  /** The item's id. */
  id: string;
  item: Item;
  /** Text of the item's source capture. Empty when the item's own text is known to match. */
  originalText: string;
  matchers: ClauseMatcher[];
  /** True for an item with only some of the words, which follows items that have all. */
  isCloseMatch: boolean;
}

export interface SearchPreview {
  title: TextSegment[];
  /** Empty when the item has no text besides its title. */
  snippet: TextSegment[];
}

/** The best rank of each of `matchers` in `text`; infinite where there is no match. */
function listBestRanks(text: string, matchers: ClauseMatcher[]): number[] {
  const ranges = findMatchRanges(text, matchers);
  return matchers.map((_, index) => findBestRange(ranges, index)?.rank ?? Infinity);
}

/** An excerpt of the best match in `texts`; null unless it is better than `title`'s. */
function buildMatchSnippet(
  title: string,
  texts: string[],
  matchers: ClauseMatcher[],
): TextSegment[] | null {
  const titleRanks = listBestRanks(title, matchers);
  if (titleRanks.every((rank) => rank <= MATCH_RANKS.prefix)) return null;

  let snippet: TextSegment[] | null = null;
  let snippetRank = Infinity;
  for (const text of texts) {
    const ranks = listBestRanks(text, matchers);
    const isBetter = ranks.map((rank, index) => rank < (titleRanks[index] ?? Infinity));
    const textRank = Math.min(...ranks.filter((_, index) => isBetter[index]));
    if (textRank >= snippetRank) continue;
    const betterMatchers = matchers.filter((_, index) => isBetter[index]);
    snippet = buildExcerpt(text, betterMatchers);
    snippetRank = textRank;
    if (snippetRank <= MATCH_RANKS.prefix) break;
  }
  return snippet;
}

/** Called per rendered row, so that results that are never scrolled to cost nothing. */
export function buildSearchPreview({ item, originalText, matchers }: SearchResult): SearchPreview {
  const { title, tags, body } = getSearchableText(item);
  return {
    title: buildExcerpt(title, matchers),
    snippet:
      buildMatchSnippet(title, [body, tags, originalText], removeStopWords(matchers)) ??
      buildExcerpt(body.trim() || tags, matchers),
  };
}

function countClausesInOwnText({ item, matchers }: SearchResult): number {
  const ranges = findMatchRanges(getFullText(item), removeStopWords(matchers));
  return new Set(ranges.map((range) => range.clauseIndex)).size;
}

/**
 * All items of one capture match its original text. Of such siblings, keeps those whose own text
 * matches the most clauses besides stop words, or the first one when none matches any.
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
