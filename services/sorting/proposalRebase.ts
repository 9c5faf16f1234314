import { extractTerms } from '@/services/search/tokenizer';
import type { Suggestion } from '@/services/suggestions/suggestion';
import { normalizeTags } from '@/services/tags/tagNames';
import type { Capture } from '@/types/items';
import type { Proposal } from '@/types/sorting';
import { getCaptureText } from '@/utils/items';
import { joinParagraphs } from '@/utils/text';

import { buildOfflineItems, buildSchedule, type UnkeyedItem } from './proposedItems';

export type SuggestForCapture = (capture: Capture) => Promise<Suggestion[]>;

/** Identifies the part of the capture that `item` was made from, whatever its punctuation. */
function getSegmentKey({ sourceText, formerSourceText }: UnkeyedItem): string {
  return extractTerms(sourceText ?? formerSourceText ?? '').join(' ');
}

function excludeSegments(items: UnkeyedItem[], otherItems: UnkeyedItem[]): UnkeyedItem[] {
  const otherKeys = new Set(otherItems.map(getSegmentKey));
  return items.filter((item) => !otherKeys.has(getSegmentKey(item)));
}

/**
 * A three-way merge of `edited` and `current`, which both descend from `base`. In a conflict it
 * keeps the text of both and the schedule of `current`, which is the later change.
 */
function mergeVersions(base: UnkeyedItem, edited: UnkeyedItem, current: UnkeyedItem): UnkeyedItem {
  const selectValue = <Field extends 'type' | 'title' | 'body'>(
    field: Field,
  ): UnkeyedItem[Field] => (edited[field] === base[field] ? current[field] : edited[field]);
  const getConflictingText = (field: 'title' | 'body'): string =>
    [base[field], selectValue(field)].includes(current[field]) ? '' : current[field];
  const hasNewSchedule = current.dueAt !== base.dueAt || current.repeatRule !== base.repeatRule;
  const addedTags = current.tags.filter((tag) => !base.tags.includes(tag));
  return {
    type: selectValue('type'),
    title: selectValue('title'),
    body: joinParagraphs([
      selectValue('body'),
      getConflictingText('title'),
      getConflictingText('body'),
    ]),
    tags: normalizeTags([...edited.tags, ...addedTags]),
    sourceText: edited.sourceText && current.sourceText,
    formerSourceText: current.sourceText ?? '',
    ...buildSchedule(hasNewSchedule ? current : edited),
  };
}

/** The items of `proposal` with the changes that the text of `capture` has had since. */
export async function rebaseProposal(
  capture: Capture,
  { items, captureText }: Proposal,
  suggestForCapture: SuggestForCapture,
): Promise<UnkeyedItem[]> {
  if (captureText === undefined || captureText === getCaptureText(capture)) return items;
  const baseCapture = { ...capture, text: captureText, transcript: captureText };
  const baseItems = buildOfflineItems(baseCapture, await suggestForCapture(baseCapture));
  const currentItems = buildOfflineItems(capture, await suggestForCapture(capture));
  // An added segment counts as the new version of the removed one at the same index.
  const removedItems = excludeSegments(baseItems, currentItems);
  const addedItems = excludeSegments(currentItems, baseItems);

  const unmergedItems = new Set(addedItems);
  const rebasedItems = items.flatMap((item) => {
    const index = removedItems.findIndex((base) => getSegmentKey(base) === getSegmentKey(item));
    const base = removedItems[index];
    const current = addedItems[index];
    if (!base) return item;
    if (!current) return item.sourceText === null ? item : [];
    unmergedItems.delete(current);
    return mergeVersions(base, item, current);
  });
  return [...rebasedItems, ...unmergedItems];
}
