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
  /** Whole terms that also match. */
  variants: ReadonlySet<string>;
}

export interface MatchRange {
  start: number;
  end: number;
  clauseIndex: number;
}

/** End offset of the match that starts at `tokens[index]`, or null when there is none. */
function findMatchEnd(tokens: Token[], index: number, matcher: ClauseMatcher): number | null {
  const { terms, variants } = matcher;
  const lastOffset = terms.length - 1;
  const lastToken = tokens[index + lastOffset];
  const lastTerm = terms[lastOffset];
  if (!lastToken || !lastTerm) return null;
  if (variants.has(lastToken.term)) return lastToken.end;
  if (!lastToken.term.startsWith(lastTerm)) return null;
  const isPhraseMatch = terms
    .slice(0, lastOffset)
    .every((term, offset) => tokens[index + offset]?.term === term);
  return isPhraseMatch ? lastToken.end : null;
}

/** Matches in `text`, ordered by `start`. Each covers whole tokens. */
export function findMatchRanges(text: string, matchers: ClauseMatcher[]): MatchRange[] {
  const tokens = tokenizeText(text);
  const ranges: MatchRange[] = [];
  tokens.forEach((token, index) => {
    matchers.forEach((matcher, clauseIndex) => {
      const end = findMatchEnd(tokens, index, matcher);
      if (end !== null) ranges.push({ start: token.start, end, clauseIndex });
    });
  });
  return ranges;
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
  const end = start + truncateAtGrapheme(text.slice(start), EXCERPT_LENGTH).length;

  const segments: TextSegment[] = start > 0 ? [{ text: '…', isMatch: false }] : [];
  let position = start;
  function appendSegment(segmentEnd: number, isMatch: boolean): void {
    const clampedEnd = Math.min(segmentEnd, end);
    if (clampedEnd <= position) return;
    segments.push({ text: text.slice(position, clampedEnd), isMatch });
    position = clampedEnd;
  }
  for (const range of ranges) {
    appendSegment(range.start, false);
    appendSegment(range.end, true);
  }
  appendSegment(end, false);
  if (end < text.length) segments.push({ text: '…', isMatch: false });
  return segments;
}
