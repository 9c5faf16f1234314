import { extractKeywords } from '@/services/duplicates/duplicateRules';
import { classifyTypo, isCorrectable } from '@/services/search/termVariants';
import { computeEditDistance } from '@/utils/editDistance';

import { getSourceText, type UnkeyedItem } from './proposedItems';

/** Exclusive, because "call mum" and "call the bank" share half of their keywords. */
const MIN_KEYWORD_OVERLAP = 0.5;
/** Exclusive. "Shawn" and "Sean" share 0.6 of their letters, and "bank" and "bins" 0.5. */
const MIN_LETTER_OVERLAP = 0.5;
/** "resteraunt" is 0.3 edits a letter from "restaurant", and "batteries" 0.44 from "berries". */
const MAX_EDITS_PER_LETTER = 0.4;

interface Segment {
  item: UnkeyedItem;
  keywords: string[];
  /** Includes the words of the date, which tell apart segments with the same title. */
  sourceKeywords: string[];
}

export function getWording({ title, body }: UnkeyedItem): string {
  return `${title}\n${body}`;
}

function buildSegment(item: UnkeyedItem): Segment {
  return {
    item,
    keywords: extractKeywords(getWording(item)),
    sourceKeywords: extractKeywords(getSourceText(item)),
  };
}

/** The shared values as a fraction of the length that `selectLength` returns. */
function getOverlap(first: string[], second: string[], selectLength: typeof Math.min): number {
  const sharedCount = first.length + second.length - new Set([...first, ...second]).size;
  return sharedCount / selectLength(first.length, second.length);
}

function isWithinEditLimit(first: string, second: string): boolean {
  // This also keeps a pasted key away from `computeEditDistance`, which takes quadratic time.
  if (!isCorrectable(first)) return classifyTypo(first, second) !== null;
  const maxEditCount = Math.max(2, MAX_EDITS_PER_LETTER * Math.max(first.length, second.length));
  return computeEditDistance(first, second) <= maxEditCount;
}

/** Shared letters alone would also pair "dentist" with "dinner", so the edits are limited too. */
function hasSimilarSpelling(first: string, second: string): boolean {
  return (
    first[0] === second[0] &&
    getOverlap([...new Set(first)], [...new Set(second)], Math.max) > MIN_LETTER_OVERLAP &&
    isWithinEditLimit(first, second)
  );
}

/** True when `current` has most keywords of `base`, or all of them with corrected spellings. */
function isSimilarSegment(base: Segment, current: Segment): boolean {
  if (getOverlap(base.keywords, current.keywords, Math.min) > MIN_KEYWORD_OVERLAP) return true;
  // A keyword of both corrects nothing: "call" is not a spelling of "Carl" in "call Carl".
  const removedKeywords = base.keywords.filter((keyword) => !current.keywords.includes(keyword));
  const addedKeywords = current.keywords.filter((keyword) => !base.keywords.includes(keyword));
  return (
    removedKeywords.length > 0 &&
    removedKeywords.every((keyword) =>
      addedKeywords.some((candidate) => hasSimilarSpelling(keyword, candidate)),
    )
  );
}

/** Maps each of `baseItems` to the identical or the single most similar one of `currentItems`. */
export function matchSegments(
  baseItems: UnkeyedItem[],
  currentItems: UnkeyedItem[],
): Map<UnkeyedItem, UnkeyedItem> {
  const matches = new Map<UnkeyedItem, UnkeyedItem>();
  let changedItems = currentItems;
  for (const base of baseItems) {
    const match = changedItems.find(({ sourceText }) => sourceText === base.sourceText);
    if (match) matches.set(base, match);
    changedItems = changedItems.filter((item) => item !== match);
  }

  const baseSegments = baseItems.filter((item) => !matches.has(item)).map(buildSegment);
  const currentSegments = changedItems.map(buildSegment);
  const pairs = baseSegments.flatMap((base) =>
    currentSegments
      .filter((current) => isSimilarSegment(base, current))
      .map(({ item, sourceKeywords }) => ({
        base: base.item,
        current: item,
        score: getOverlap(base.sourceKeywords, sourceKeywords, Math.max),
      })),
  );
  for (const { base, current, score } of pairs) {
    const bestPairs = pairs.filter(
      (pair) => (pair.base === base || pair.current === current) && pair.score >= score,
    );
    if (bestPairs.length === 1) matches.set(base, current);
  }
  return matches;
}
