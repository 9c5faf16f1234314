import type { ItemInput } from '@/services/items/itemFactory';
import { describeSchedule } from '@/services/items/itemText';
import type { Capture } from '@/types/items';
import type { Proposal, ProposedItem } from '@/types/sorting';
import { getCaptureText } from '@/utils/items';
import { formatTagList } from '@/utils/tagList';
import { collapseWhitespace, joinParagraphs } from '@/utils/text';

import { rebaseProposal, type SuggestForCapture } from './proposalRebase';
import {
  buildOfflineItems,
  buildVerbatimItem,
  convertToItemInput,
  type UnkeyedItem,
} from './proposedItems';
import { excludeLines } from './textMerge';

/** A memory has no schedule, so a task's is kept as text. */
function changeType(item: UnkeyedItem, type: ProposedItem['type']): UnkeyedItem {
  const scheduleText = item.type === 'task' && type === 'memory' ? describeSchedule(item) : '';
  return { ...item, type, body: joinParagraphs([item.body, scheduleText]) };
}

/** The inputs for a `proposal` that is accepted outside Sort Review, all of `type` when given. */
export async function buildProposalInputs(
  capture: Capture,
  proposal: Proposal,
  suggestForCapture: SuggestForCapture,
  type?: ProposedItem['type'],
): Promise<ItemInput[]> {
  const items = await rebaseProposal(capture, proposal, suggestForCapture);
  return items.map((item) => {
    const title = item.title.trim() || buildVerbatimItem(capture).title;
    return convertToItemInput({ ...changeType(item, type ?? item.type), title });
  });
}

/** The lines, dates and tags that the user's edits in `proposal` add to `capture`. */
export async function formatDraftAdditions(
  capture: Capture,
  proposal: Proposal | null,
  suggestForCapture: SuggestForCapture,
): Promise<string> {
  if (!proposal?.isEdited) return '';
  const text = getCaptureText(capture);
  const offlineItems = buildOfflineItems(capture, await suggestForCapture(capture));
  const knownTexts = [text, ...offlineItems.flatMap(({ title, body }) => [title, body])];
  const knownTags = offlineItems.flatMap(({ tags }) => tags);
  const items = await rebaseProposal(capture, proposal, suggestForCapture);
  const paragraphs = items.flatMap((item) => {
    const tagList = formatTagList(item.tags.filter((tag) => !knownTags.includes(tag)));
    // After a split, `sourceText` can hold words that were typed in Sort Review.
    const isUnedited =
      item.sourceText !== null &&
      collapseWhitespace(text).includes(collapseWhitespace(item.sourceText));
    return isUnedited ? tagList : [item.title, changeType(item, 'memory').body, tagList];
  });
  return excludeLines(joinParagraphs(paragraphs), knownTexts);
}
