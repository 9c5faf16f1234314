import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { collapseWhitespace, truncateAtGrapheme } from '@/utils/text';

import { type Token, tokenizeText } from './tokenizer';

const EXCERPT_LENGTH = 160;
/** A match that starts past this index could be clipped by a two-line row. */
const MAX_VISIBLE_MATCH_INDEX = 40;
const LEADING_CONTEXT_LENGTH = 20;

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

interface TextRange {
  start: number;
  end: number;
}

export interface MatchRange extends TextRange {
  clauseIndex: number;
}

function hasTermsAt(tokens: Token[], index: number, terms: string[]): boolean {
  return terms.every((term, offset) => tokens[index + offset]?.term === term);
}

/** The number of tokens in the match that starts at `tokens[index]`; 0 when there is none. */
function countMatchedTokens(
  tokens: Token[],
  index: number,
  { terms, variants }: ClauseMatcher,
): number {
  const isLiteralMatch = terms.every((term, offset) => {
    const tokenTerm = tokens[index + offset]?.term;
    return offset === terms.length - 1 ? tokenTerm?.startsWith(term) : tokenTerm === term;
  });
  if (isLiteralMatch) return terms.length;
  return variants.find((variant) => hasTermsAt(tokens, index, variant))?.length ?? 0;
}

function findClauseRanges(tokens: Token[], matcher: ClauseMatcher): TextRange[] {
  const ranges: TextRange[] = [];
  tokens.forEach((token, index) => {
    const tokenCount = countMatchedTokens(tokens, index, matcher);
    const lastToken = tokenCount > 0 && tokens[index + tokenCount - 1];
    if (lastToken) ranges.push({ start: token.start, end: lastToken.end });
  });
  if (ranges.length > 0 || !matcher.isUnordered) return ranges;
  const matchedTokens = tokens.filter((token) => matcher.terms.includes(token.term));
  const hasAllTerms = matcher.terms.every((term) =>
    matchedTokens.some((token) => token.term === term),
  );
  return hasAllTerms ? matchedTokens : [];
}

/** Matches in `text`, ordered by `start`. Each covers whole tokens. */
export function findMatchRanges(text: string, matchers: ClauseMatcher[]): MatchRange[] {
  const tokens = tokenizeText(text);
  return matchers
    .flatMap((matcher, clauseIndex) =>
      findClauseRanges(tokens, matcher).map(({ start, end }) => ({ start, end, clauseIndex })),
    )
    .sort((a, b) => a.start - b.start);
}

function findExcerptStart(text: string, matchIndex: number): number {
  if (matchIndex <= MAX_VISIBLE_MATCH_INDEX) return 0;
  const spaceIndex = text.indexOf(' ', matchIndex - LEADING_CONTEXT_LENGTH);
  return spaceIndex >= 0 && spaceIndex < matchIndex ? spaceIndex + 1 : matchIndex;
}

/** A one-line excerpt of `sourceText` that starts near its first match. */
export function buildExcerpt(sourceText: string, matchers: ClauseMatcher[]): TextSegment[] {
  const text = collapseWhitespace(sourceText);
  const ranges = findMatchRanges(text, matchers);
  const start = findExcerptStart(text, ranges[0]?.start ?? 0);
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
  for (const range of ranges.filter((range) => range.start < end)) {
    appendSegment(boundaries.filter((boundary) => boundary <= range.start).at(-1) ?? start, false);
    appendSegment(boundaries.find((boundary) => boundary >= range.end) ?? end, true);
  }
  appendSegment(end, false);
  if (end < text.length) segments.push({ text: '…', isMatch: false });
  return segments;
}
