import { useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { type Autosave, useAutosave } from '@/hooks/useAutosave';
import { useRunAction } from '@/hooks/useRunAction';
import { editItem, replaceItems } from '@/services/sorting/proposalEditing';
import type { Review } from '@/services/sorting/review.service';
import type { Undoable } from '@/types/items';
import type { Proposal, ProposedItem } from '@/types/sorting';

export interface ProposalEditor {
  /** A store, so that an edit renders only its subscribers and Undo reads the latest items. */
  proposalStore: StoreApi<Proposal>;
  autosave: Autosave;
  updateItem(key: string, patch: Partial<ProposedItem>): void;
  dropItem(item: ProposedItem): void;
  mergeItems(first: ProposedItem, second: ProposedItem): void;
  splitItem(item: ProposedItem, splitIndex: number): void;
}

/** Edits are stored as a draft. Drop, merge and split each offer Undo. */
export function useProposalEditor({ capture, proposal }: Review): ProposalEditor {
  const { review } = useServices();
  const runAction = useRunAction();
  const [proposalStore] = useState(() => createStore<Proposal>(() => proposal));
  const autosave = useAutosave(proposal, (draft) => review.saveProposal(capture.id, draft));

  function getItems(): ProposedItem[] {
    return proposalStore.getState().items;
  }

  function setItems(items: ProposedItem[]): void {
    proposalStore.setState({ items });
    autosave.updateValue(proposalStore.getState());
  }

  function applyReplacement(removedItems: ProposedItem[], addedItems: ProposedItem[]): Undoable {
    const index = getItems().findIndex((item) => item.key === removedItems[0]?.key);
    setItems(replaceItems(getItems(), index, removedItems, addedItems));
    return {
      undo: async () => setItems(replaceItems(getItems(), index, addedItems, removedItems)),
    };
  }

  return {
    proposalStore,
    autosave,

    updateItem: (key, patch) =>
      setItems(getItems().map((item) => (item.key === key ? editItem(item, patch) : item))),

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
