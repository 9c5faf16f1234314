import { extractTerms } from '@/services/search/tokenizer';
import type { Suggestion } from '@/services/suggestions/suggestion';
import type { Capture } from '@/types/items';
import type { Proposal } from '@/types/sorting';
import { getCaptureText } from '@/utils/items';

import { mergeSourceText, mergeVersions } from './itemMerge';
import { buildOfflineItems, getSourceText, type UnkeyedItem } from './proposedItems';

export type SuggestForCapture = (capture: Capture) => Promise<Suggestion[]>;

/** Identifies the words that `item` was made from. Padded, so `includes` matches whole words. */
function getSegmentKey(item: UnkeyedItem): string {
  return ` ${extractTerms(getSourceText(item)).join(' ')} `;
}

function getWording({ title, body }: UnkeyedItem): string {
  return `${title}\n${body}`;
}

interface Segment {
  item: UnkeyedItem;
  index: number;
  terms: Set<string>;
}

function buildSegment(item: UnkeyedItem, index: number): Segment {
  return { item, index, terms: new Set(extractTerms(getWording(item))) };
}

/** The shared terms as a fraction of the shorter segment's. */
function getTermOverlap(first: Segment, second: Segment): number {
  const sharedTerms = [...first.terms].filter((term) => second.terms.has(term));
  return sharedTerms.length / Math.min(first.terms.size, second.terms.size);
}

/** In descending order of certainty. */
const MATCH_CRITERIA: ((base: Segment, current: Segment) => boolean)[] = [
  (base, current) => base.item.sourceText === current.item.sourceText,
  (base, current) => getTermOverlap(base, current) === 1,
  (base, current) => getTermOverlap(base, current) >= 0.5,
  (base, current) => base.index === current.index,
];

/** Maps each of `baseItems` that still exists to its version in `currentItems`. */
function matchSegments(
  baseItems: UnkeyedItem[],
  currentItems: UnkeyedItem[],
): Map<UnkeyedItem, UnkeyedItem> {
  const matches = new Map<UnkeyedItem, UnkeyedItem>();
  const baseSegments = baseItems.map(buildSegment);
  let unmatchedSegments = currentItems.map(buildSegment);
  for (const isMatch of MATCH_CRITERIA) {
    for (const base of baseSegments) {
      if (matches.has(base.item)) continue;
      const match = unmatchedSegments.find((current) => isMatch(base, current));
      if (!match) continue;
      matches.set(base.item, match.item);
      unmatchedSegments = unmatchedSegments.filter((segment) => segment !== match);
    }
  }
  return matches;
}

/** The items of `proposal` with the changes that the text of `capture` has had since. */
export async function rebaseProposal(
  capture: Capture,
  { items, origin, captureText }: Proposal,
  suggestForCapture: SuggestForCapture,
): Promise<UnkeyedItem[]> {
  if (captureText === undefined || captureText === getCaptureText(capture)) return items;
  const baseCapture = { ...capture, text: captureText, transcript: captureText };
  const baseItems = buildOfflineItems(baseCapture, await suggestForCapture(baseCapture));
  const currentItems = buildOfflineItems(capture, await suggestForCapture(capture));
  const matches = matchSegments(baseItems, currentItems);
  const baseKeys = baseItems.map(getSegmentKey);
  const addedItems = new Set(currentItems);
  let entries = items.map((item: UnkeyedItem) => ({ key: getSegmentKey(item), item }));

  for (const base of baseItems) {
    const baseKey = getSegmentKey(base);
    const current = matches.get(base);
    if (!current) {
      const deleted = entries.find(({ key, item }) => key === baseKey && item.sourceText !== null);
      entries = entries.filter((entry) => entry !== deleted);
      continue;
    }
    // A merged item includes the segment's words, and the segment includes a split item's.
    const candidates = entries.filter(({ key }) =>
      baseKeys.includes(key) ? key === baseKey : key.includes(baseKey) || baseKey.includes(key),
    );
    const entry =
      candidates.find(({ item }) => mergeSourceText(base, item, current) !== null) ?? candidates[0];
    const isReworded = getWording(base) !== getWording(current);
    // A dropped segment comes back only when it says something new.
    if (entry || (!isReworded && base.dueAt === current.dueAt)) addedItems.delete(current);
    if (!entry || base.sourceText === current.sourceText) continue;
    // The AI's unedited wording describes the old text, so it is replaced instead of merged.
    const isReplaced =
      isReworded &&
      origin !== 'suggestion' &&
      entry.key === baseKey &&
      entry.item.sourceText !== null;
    const { title, body } = isReplaced ? base : entry.item;
    entry.item = mergeVersions(base, { ...entry.item, title, body }, current);
  }
  const rebasedItems = [...entries.map(({ item }) => item), ...addedItems];
  return rebasedItems.length > 0 ? rebasedItems : currentItems;
}
