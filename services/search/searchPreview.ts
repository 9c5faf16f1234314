import type { Item } from '@/types/items';
import { getSourceCaptureId } from '@/utils/items';

import {
  buildExcerpt,
  type ClauseMatcher,
  findBestRange,
  findMatchRanges,
  MATCH_RANKS,
  type MatchedText,
  matchText,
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
  isTrailingPartialMatch: boolean;
}

export interface SearchPreview {
  title: TextSegment[];
  /** Empty when the item has no text besides its title. */
  snippet: TextSegment[];
}

/** Infinite when the clause has no match. */
function getBestRank({ ranges }: MatchedText, clauseIndex: number): number {
  return findBestRange(ranges, clauseIndex)?.rank ?? Infinity;
}

/** The best match of `clauseIndexes` in `texts`; null unless it is better than `title`'s. */
function buildOwnTextSnippet(
  title: MatchedText,
  texts: MatchedText[],
  clauseIndexes: number[],
): TextSegment[] | null {
  if (clauseIndexes.every((index) => getBestRank(title, index) <= MATCH_RANKS.prefix)) return null;

  let snippet: TextSegment[] | null = null;
  let snippetRank = Infinity;
  for (const text of texts) {
    const betterIndexes = clauseIndexes.filter(
      (index) => getBestRank(text, index) < getBestRank(title, index),
    );
    const textRank = Math.min(...betterIndexes.map((index) => getBestRank(text, index)));
    if (textRank >= snippetRank) continue;
    snippet = buildExcerpt(text, betterIndexes);
    snippetRank = textRank;
    if (snippetRank <= MATCH_RANKS.prefix) break;
  }
  return snippet;
}

/** An edit can outdate the original words, so they are labelled, and shown only for a missing word. */
function buildOriginalSnippet(
  title: MatchedText,
  originalText: string,
  clauseIndexes: number[],
): TextSegment[] | null {
  const missingIndexes = clauseIndexes.filter((index) => getBestRank(title, index) === Infinity);
  if (missingIndexes.length === 0) return null;
  const original = matchText(originalText, title.matchers);
  if (missingIndexes.every((index) => getBestRank(original, index) === Infinity)) return null;
  return [{ text: 'Original: ', isMatch: false }, ...buildExcerpt(original, missingIndexes)];
}

/** Called per rendered row, so that results that are never scrolled to cost nothing. */
export function buildSearchPreview({ item, originalText, matchers }: SearchResult): SearchPreview {
  const text = getSearchableText(item);
  const title = matchText(text.title, matchers);
  const body = matchText(text.body, matchers);
  const tags = matchText(text.tags, matchers);
  const contentIndexes = removeStopWords(matchers).map((matcher) => matchers.indexOf(matcher));
  return {
    title: buildExcerpt(title),
    snippet:
      buildOwnTextSnippet(title, [body, tags], contentIndexes) ??
      buildOriginalSnippet(title, originalText, contentIndexes) ??
      buildExcerpt(body.text ? body : tags),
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
