import { extractTerms } from '@/services/search/tokenizer';
import type { Suggestion } from '@/services/suggestions/suggestion';
import type { Capture } from '@/types/items';
import type { Proposal } from '@/types/sorting';
import { getCaptureText } from '@/utils/items';

import { hasSameSchedule, mergeSourceText, mergeVersions } from './itemMerge';
import { buildOfflineItems, getSourceText, type UnkeyedItem } from './proposedItems';
import { getWording, matchSegments } from './segmentMatching';
import { mergeSplitParts } from './splitMerge';

export type SuggestForCapture = (capture: Capture) => Promise<Suggestion[]>;

interface DraftEntry {
  key: string;
  item: UnkeyedItem;
  /** True once a segment has changed the schedule of `item` during this rebase. */
  hasNewSchedule?: boolean;
}

/** Identifies the words that `item` was made from. Padded, so `includes` matches whole words. */
function getSegmentKey(item: UnkeyedItem): string {
  return ` ${extractTerms(getSourceText(item)).join(' ')} `;
}

/** Extends `textMatches` by index, where that cannot move a date or notes among segments. */
function pairSegments(
  baseItems: UnkeyedItem[],
  currentItems: UnkeyedItem[],
  draftItems: UnkeyedItem[],
  textMatches: Map<UnkeyedItem, UnkeyedItem>,
): Map<UnkeyedItem, UnkeyedItem> {
  const matches = new Map(textMatches);
  const matchedItems = new Set(matches.values());
  const isOnlyChange = Math.max(baseItems.length, currentItems.length) === matches.size + 1;
  baseItems.forEach((base, index) => {
    const current = currentItems[index];
    if (!current || matches.has(base) || matchedItems.has(current)) return;
    const isFirstTranscript = base.sourceText === null;
    const isUnedited = draftItems.some(
      ({ sourceText, dueAt }) => sourceText === base.sourceText && dueAt === base.dueAt,
    );
    if (isOnlyChange || isFirstTranscript || isUnedited) matches.set(base, current);
  });
  return matches;
}

/** True when another segment had the date of `base` and does not get the schedule of `current`. */
function isDateShared(
  base: UnkeyedItem,
  current: UnkeyedItem,
  baseItems: UnkeyedItem[],
  matches: Map<UnkeyedItem, UnkeyedItem>,
): boolean {
  return baseItems.some((other) => {
    if (other.dueAt === null || other.dueAt !== base.dueAt) return false;
    const otherCurrent = matches.get(other);
    return !otherCurrent || !hasSameSchedule(otherCurrent, current);
  });
}

/** The items of `proposal` with the changes that the text of `capture` has had since. */
export async function rebaseProposal(
  capture: Capture,
  { items, origin, captureText }: Proposal,
  suggestForCapture: SuggestForCapture,
): Promise<UnkeyedItem[]> {
  if (captureText === undefined || captureText === getCaptureText(capture)) return items;
  const suggestItems = async (text: string): Promise<UnkeyedItem[]> => {
    const version = { ...capture, text, transcript: text };
    return buildOfflineItems(version, await suggestForCapture(version));
  };
  const baseItems = await suggestItems(captureText);
  const currentItems = buildOfflineItems(capture, await suggestForCapture(capture));
  const textMatches = matchSegments(baseItems, currentItems);
  const matches = pairSegments(baseItems, currentItems, items, textMatches);
  const baseKeys = baseItems.map(getSegmentKey);
  const addedItems = new Set(currentItems);
  let entries = items.map((item): DraftEntry => ({ key: getSegmentKey(item), item }));

  for (const base of baseItems) {
    const baseKey = getSegmentKey(base);
    const current = matches.get(base);
    if (!current) {
      const deleted = entries.find(({ key, item }) => key === baseKey && item.sourceText !== null);
      // A segment without a text match can be this one rewritten, so a chosen type or tag stays.
      if (deleted?.item.isRelabeled && textMatches.size < currentItems.length) continue;
      entries = entries.filter((entry) => entry !== deleted);
      continue;
    }
    const isRescheduled = !hasSameSchedule(base, current);
    const isReworded = getWording(base) !== getWording(current);
    if (isReworded && !isRescheduled) {
      const partEntries = entries.filter(({ key }) => baseKey.includes(key));
      const parts = partEntries.map(({ item }) => item);
      const mergedParts = await mergeSplitParts(base, parts, current, suggestItems);
      for (const [index, part] of partEntries.entries()) {
        part.item = mergedParts?.[index] ?? part.item;
      }
      if (mergedParts) {
        addedItems.delete(current);
        continue;
      }
    }
    // A date changes only if it came from this segment, and never replaces another's new date.
    const canTakeSchedule = ({ item, hasNewSchedule }: DraftEntry): boolean =>
      hasNewSchedule
        ? item.type === 'task' && (item.dueAt === null || hasSameSchedule(item, current))
        : item.dueAt === base.dueAt && !isDateShared(base, current, baseItems, matches);
    const candidates = entries.filter((candidate) => {
      const { key, item } = candidate;
      if (baseKeys.includes(key)) return key === baseKey;
      // A merged item includes the segment's words, and the segment includes a split item's.
      return (
        (key.includes(baseKey) || baseKey.includes(key)) &&
        (!isRescheduled || canTakeSchedule(candidate)) &&
        mergeSourceText(base, item, current) !== null
      );
    });
    const entry = candidates.length === 1 ? candidates[0] : undefined;
    // A segment without an item of its own is added only when it says something new.
    if (entry || (!isReworded && !isRescheduled)) addedItems.delete(current);
    if (!entry || base.sourceText === current.sourceText) continue;
    // The AI's unedited wording describes the old text, so it is replaced instead of merged.
    const isReplaced =
      isReworded &&
      origin !== 'suggestion' &&
      entry.key === baseKey &&
      entry.item.sourceText !== null;
    const { title, body } = isReplaced ? base : entry.item;
    // The title of a merged item can quote the segment, with the words of its former date.
    const isQuoteOutdated = isRescheduled && !isReworded && entry.key !== baseKey;
    const datedTitle = isQuoteOutdated
      ? title.replace(getSourceText(base), () => getSourceText(current))
      : title;
    entry.item = mergeVersions(base, { ...entry.item, title: datedTitle, body }, current);
    entry.hasNewSchedule ||= isRescheduled;
  }
  const rebasedItems = [...entries.map(({ item }) => item), ...addedItems];
  return rebasedItems.length > 0 ? rebasedItems : currentItems;
}
