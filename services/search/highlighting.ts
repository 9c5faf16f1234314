import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { collapseWhitespace, truncateAtGrapheme } from '@/utils/text';

import { tokenizeNumbers } from './numberFormats';
import { removeStopWords } from './stopWords';
import { type Token, tokenizeText } from './tokenizer';

const EXCERPT_LENGTH = 160;
/** A match that starts past this index could be clipped by a two-line row. */
const MAX_VISIBLE_MATCH_INDEX = 40;
const LEADING_CONTEXT_LENGTH = 20;
/** Matches that start this close together fit in a two-line row. */
const MAX_CLUSTER_LENGTH = 30;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

export interface ClauseMatcher {
  /** Adjacent terms; the last one matches as a prefix. */
  terms: string[];
  /** Phrases of whole terms that also match. */
  variants: string[][];
  /** Whether `terms` also match separately, in a text that has all of them but not the phrase. */
  isUnordered: boolean;
}

/** Lower is closer to the query. */
export const MATCH_RANKS = { wholeWord: 0, prefix: 1, variant: 2 };

interface RankedRange {
  start: number;
  end: number;
  rank: number;
}

export interface MatchRange extends RankedRange {
  clauseIndex: number;
}

export interface MatchedText {
  /** On one line. */
  text: string;
  matchers: ClauseMatcher[];
  ranges: MatchRange[];
}

function hasTermsAt(tokens: Token[], index: number, terms: string[]): boolean {
  return terms.every((term, offset) => tokens[index + offset]?.term === term);
}

function findMatchAt(
  tokens: Token[],
  index: number,
  { terms, variants }: ClauseMatcher,
): { tokenCount: number; rank: number } | null {
  const isLiteralMatch = terms.every((term, offset) => {
    const tokenTerm = tokens[index + offset]?.term;
    return offset === terms.length - 1 ? tokenTerm?.startsWith(term) : tokenTerm === term;
  });
  if (isLiteralMatch) {
    const rank = hasTermsAt(tokens, index, terms) ? MATCH_RANKS.wholeWord : MATCH_RANKS.prefix;
    return { tokenCount: terms.length, rank };
  }
  const variant = variants.find((variantTerms) => hasTermsAt(tokens, index, variantTerms));
  return variant ? { tokenCount: variant.length, rank: MATCH_RANKS.variant } : null;
}

function findClauseRanges(tokens: Token[], matcher: ClauseMatcher): RankedRange[] {
  const ranges: RankedRange[] = [];
  const [firstTerm = ''] = matcher.terms;
  const firstVariantTerms = new Set(matcher.variants.map(([term]) => term));
  tokens.forEach((token, index) => {
    // Rejects most tokens several times faster than `findMatchAt`.
    if (!token.term.startsWith(firstTerm) && !firstVariantTerms.has(token.term)) return;
    const match = findMatchAt(tokens, index, matcher);
    const lastToken = match && tokens[index + match.tokenCount - 1];
    if (lastToken) ranges.push({ start: token.start, end: lastToken.end, rank: match.rank });
  });
  if (ranges.length > 0 || !matcher.isUnordered) return ranges;
  const matchedTokens = tokens.filter((token) => matcher.terms.includes(token.term));
  const hasAllTerms = matcher.terms.every((term) =>
    matchedTokens.some((token) => token.term === term),
  );
  if (!hasAllTerms) return [];
  return matchedTokens.map(({ start, end }) => ({ start, end, rank: MATCH_RANKS.variant }));
}

function hasMarker({ variants }: ClauseMatcher): boolean {
  return variants.some(([term]) => term?.startsWith('_'));
}

/** Matches in `text`, ordered by `start`. Each covers whole tokens. */
export function findMatchRanges(text: string, matchers: ClauseMatcher[]): MatchRange[] {
  if (text === '') return [];
  // Every row is highlighted on every keystroke, and a pasted statement has thousands of numbers.
  const numberTokens = matchers.some(hasMarker) ? tokenizeNumbers(text) : [];
  const tokens = tokenizeText(text).concat(numberTokens);
  return matchers
    .flatMap((matcher, clauseIndex) =>
      findClauseRanges(tokens, matcher).map((range) => ({ ...range, clauseIndex })),
    )
    .sort((a, b) => a.start - b.start);
}

export function matchText(sourceText: string, matchers: ClauseMatcher[]): MatchedText {
  const text = collapseWhitespace(sourceText);
  return { text, matchers, ranges: findMatchRanges(text, matchers) };
}

/** The first of a clause's lowest-ranked `ranges`. */
export function findBestRange(ranges: MatchRange[], clauseIndex: number): MatchRange | null {
  let bestRange: MatchRange | null = null;
  for (const range of ranges) {
    if (range.clauseIndex !== clauseIndex) continue;
    if (!bestRange || range.rank < bestRange.rank) bestRange = range;
  }
  return bestRange;
}

/** Each clause in `ranges` scores 1, less a fraction that grows with the rank of its best match. */
function scoreCluster(ranges: MatchRange[], clauseIndexes: number[]): number {
  const rankPenalty = 1 / (MATCH_RANKS.variant * clauseIndexes.length + 1);
  const bestRanges = clauseIndexes.flatMap((index) => findBestRange(ranges, index) ?? []);
  return bestRanges.length - rankPenalty * bestRanges.reduce((sum, { rank }) => sum + rank, 0);
}

/**
 * The start of the first of the best clusters that has one of `mainIndexes`. Stop words count only
 * by themselves.
 */
function findMainMatchIndex(
  allRanges: MatchRange[],
  matchers: ClauseMatcher[],
  mainIndexes: number[],
): number {
  const matchedClauses = matchers.flatMap(({ terms }, index) =>
    findBestRange(allRanges, index) ? { terms, index } : [],
  );
  const clauseIndexes = removeStopWords(matchedClauses).map(({ index }) => index);
  const ranges = allRanges.filter((range) => clauseIndexes.includes(range.clauseIndex));

  let best = { start: 0, score: 0 };
  let endIndex = 0;
  ranges.forEach(({ start }, index) => {
    while ((ranges[endIndex]?.start ?? Infinity) <= start + MAX_CLUSTER_LENGTH) endIndex += 1;
    const cluster = ranges.slice(index, endIndex);
    if (!cluster.some(({ clauseIndex }) => mainIndexes.includes(clauseIndex))) return;
    const score = scoreCluster(cluster, clauseIndexes);
    if (score > best.score) best = { start, score };
  });
  return best.start;
}

function findExcerptStart(text: string, matchIndex: number): number {
  if (matchIndex <= MAX_VISIBLE_MATCH_INDEX) return 0;
  const spaceIndex = text.indexOf(' ', matchIndex - LEADING_CONTEXT_LENGTH);
  return spaceIndex >= 0 && spaceIndex < matchIndex ? spaceIndex + 1 : matchIndex;
}

/** An excerpt that starts near the best match of the clauses at `mainIndexes`. */
export function buildExcerpt(
  { text, matchers, ranges }: MatchedText,
  mainIndexes: number[] = [...matchers.keys()],
): TextSegment[] {
  const start = findExcerptStart(text, findMainMatchIndex(ranges, matchers, mainIndexes));
  const excerpt = truncateAtGrapheme(text.slice(start), EXCERPT_LENGTH);
  // An emoji sequence is several tokens, and is drawn as one glyph only within one segment.
  const boundaries = [start];
  for (const grapheme of splitGraphemes(excerpt)) {
    boundaries.push((boundaries.at(-1) ?? 0) + grapheme.length);
  }
  const end = start + excerpt.length;

  const segments: TextSegment[] = start > 0 ? [{ text: '…', isMatch: false }] : [];
  let position = start;
  function appendSegment(segmentEnd: number, isMatch: boolean): void {
    if (segmentEnd <= position) return;
    segments.push({ text: text.slice(position, segmentEnd), isMatch });
    position = segmentEnd;
  }
  for (const range of ranges.filter((range) => range.end > start && range.start < end)) {
    appendSegment(boundaries.filter((boundary) => boundary <= range.start).at(-1) ?? start, false);
    appendSegment(boundaries.find((boundary) => boundary >= range.end) ?? end, true);
  }
  appendSegment(end, false);
  if (end < text.length) segments.push({ text: '…', isMatch: false });
  return segments;
}
