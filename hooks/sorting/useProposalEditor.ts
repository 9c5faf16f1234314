import { useRef, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { type Autosave, useAutosave } from '@/hooks/useAutosave';
import { useRunAction } from '@/hooks/useRunAction';
import { editItem, replaceItems } from '@/services/sorting/proposalEditing';
import type { Review } from '@/services/sorting/review.service';
import type { Undoable } from '@/types/items';
import type { Proposal, ProposedItem } from '@/types/sorting';

export interface ProposalEditor {
  proposal: Proposal;
  autosave: Autosave;
  updateItem(key: string, patch: Partial<ProposedItem>): void;
  dropItem(item: ProposedItem): void;
  mergeItems(first: ProposedItem, second: ProposedItem): void;
  splitItem(item: ProposedItem, splitIndex: number): void;
}

/** Edits are stored as a draft. Drop, merge and split each offer Undo. */
export function useProposalEditor({ capture, proposal: initialProposal }: Review): ProposalEditor {
  const { review } = useServices();
  const runAction = useRunAction();
  const [proposal, setProposal] = useState(initialProposal);
  const autosave = useAutosave(proposal, (draft) => review.saveProposal(capture.id, draft));
  // Undo and the asynchronous edits run after later renders, and need the items as they are then.
  const latestItems = useRef(proposal.items);

  function setItems(items: ProposedItem[]): void {
    latestItems.current = items;
    setProposal({ origin: proposal.origin, items });
    autosave.updateValue({ items });
  }

  function applyReplacement(removedItems: ProposedItem[], addedItems: ProposedItem[]): Undoable {
    const index = latestItems.current.findIndex((item) => item.key === removedItems[0]?.key);
    setItems(replaceItems(latestItems.current, index, removedItems, addedItems));
    return {
      undo: async () =>
        setItems(replaceItems(latestItems.current, index, addedItems, removedItems)),
    };
  }

  return {
    proposal,
    autosave,

    updateItem: (key, patch) =>
      setItems(
        latestItems.current.map((item) => (item.key === key ? editItem(item, patch) : item)),
      ),

    dropItem: (item) => void runAction(async () => applyReplacement([item], []), 'Dropped'),

    mergeItems: (first, second) =>
      void runAction(
        async () =>
          applyReplacement([first, second], [await review.mergeItems(capture, first, second)]),
        'Merged',
      ),

    splitItem: (item, splitIndex) =>
      void runAction(
        async () => applyReplacement([item], await review.splitItem(capture, item, splitIndex)),
        'Split in two',
      ),
  };
}
