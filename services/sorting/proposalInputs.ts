import type { ItemInput } from '@/services/items/itemFactory';
import { describeSchedule } from '@/services/items/itemText';
import type { Capture } from '@/types/items';
import type { Proposal, ProposedItem } from '@/types/sorting';
import { joinParagraphs } from '@/utils/text';

import { rebaseProposal, type SuggestForCapture } from './proposalRebase';
import { buildVerbatimItem, convertToItemInput, type UnkeyedItem } from './proposedItems';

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

/** The text of the items that the user has edited. */
export function formatEditedItems({ items, isEdited }: Proposal): string {
  const editedItems = isEdited ? items.filter(({ sourceText }) => sourceText === null) : [];
  return joinParagraphs(
    editedItems.flatMap((item) => [item.title, changeType(item, 'memory').body]),
  );
}
