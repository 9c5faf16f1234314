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
import { getFullText, getSearchableText, type SearchableText } from './searchableText';
import { removeStopWords } from './stopWords';

export interface SearchResult {
  /** The item's id. */
  id: string;
  item: Item;
  /** Text of the item's source capture. Empty when the item's own text is known to match. */
  originalText: string;
  matchers: ClauseMatcher[];
  /** True for an item with only some of the words, which follows items that have all. */
  isTrailingPartialMatch: boolean;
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

/** The best match in `texts`; null unless it improves on `titleRanks`. */
function buildOwnTextSnippet(
  texts: string[],
  matchers: ClauseMatcher[],
  titleRanks: number[],
): TextSegment[] | null {
  let snippet: TextSegment[] | null = null;
  let snippetRank = Infinity;
  for (const text of texts) {
    const ranks = listBestRanks(text, matchers);
    const isBetter = ranks.map((rank, index) => rank < (titleRanks[index] ?? Infinity));
    const textRank = Math.min(...ranks.filter((_, index) => isBetter[index]));
    if (textRank >= snippetRank) continue;
    const betterMatchers = matchers.filter((_, index) => isBetter[index]);
    snippet = buildExcerpt(text, matchers, betterMatchers);
    snippetRank = textRank;
    if (snippetRank <= MATCH_RANKS.prefix) break;
  }
  return snippet;
}

/** An edit can outdate the original words, so they are labelled, and shown only for a missing word. */
function buildOriginalSnippet(
  originalText: string,
  matchers: ClauseMatcher[],
  titleRanks: number[],
): TextSegment[] | null {
  const missingMatchers = matchers.filter((_, index) => titleRanks[index] === Infinity);
  if (findMatchRanges(originalText, missingMatchers).length === 0) return null;
  const label = { text: 'Original: ', isMatch: false };
  return [label, ...buildExcerpt(originalText, matchers, missingMatchers)];
}

/** Null when the title has the best match of every clause. */
function buildMatchSnippet(
  { title, tags, body }: SearchableText,
  originalText: string,
  matchers: ClauseMatcher[],
): TextSegment[] | null {
  const titleRanks = listBestRanks(title, matchers);
  if (titleRanks.every((rank) => rank <= MATCH_RANKS.prefix)) return null;
  return (
    buildOwnTextSnippet([body, tags], matchers, titleRanks) ??
    buildOriginalSnippet(originalText, matchers, titleRanks)
  );
}

/** Called per rendered row, so that results that are never scrolled to cost nothing. */
export function buildSearchPreview({ item, originalText, matchers }: SearchResult): SearchPreview {
  const text = getSearchableText(item);
  return {
    title: buildExcerpt(text.title, matchers),
    snippet:
      buildMatchSnippet(text, originalText, removeStopWords(matchers)) ??
      buildExcerpt(text.body.trim() || text.tags, matchers),
  };
}

function countClausesInOwnText({ item, matchers }: SearchResult): number {
  const ranges = findMatchRanges(getFullText(item), removeStopWords(matchers));
  return new Set(ranges.map((range) => range.clauseIndex)).size;
}

/** The `siblings` whose own text matches the most clauses besides stop words. */
function selectBestSiblings(siblings: SearchResult[]): SearchResult[] {
  const clauseCounts = siblings.map(countClausesInOwnText);
  const maxCount = Math.max(...clauseCounts);
  if (maxCount > 0) return siblings.filter((_, index) => clauseCounts[index] === maxCount);
  // Sorting moves words such as "friday" from a task's title to its `dueAt`.
  const datedSiblings = siblings.filter(({ item }) => item.type === 'task' && item.dueAt);
  return datedSiblings.length > 0 ? datedSiblings : siblings.slice(0, 1);
}

/** All items of one capture match its original text, so only the best of them are kept. */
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
    const bestSiblings = selectBestSiblings(siblings);
    for (const sibling of siblings) {
      if (!bestSiblings.includes(sibling)) duplicates.add(sibling);
    }
  }
  return results.filter((result) => !duplicates.has(result));
}
