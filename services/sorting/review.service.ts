import { convertCapture, isSortable } from '@/services/captures/captureConversion';
import type { CoreServices } from '@/services/coreServices';
import type { Transaction } from '@/services/database/database';
import { findItem, requireItem } from '@/services/items/itemRead.repository';
import { updateItem } from '@/services/items/itemWrite.repository';
import { runUndoable } from '@/services/items/undo';
import { queueCaptureReminders } from '@/services/reminders/captureReminder.repository';
import type { SuggestionService } from '@/services/suggestions/suggestion.service';
import type { Capture, Memory, Task, Undoable } from '@/types/items';
import type { Proposal, ProposedItem } from '@/types/sorting';
import { getCaptureText } from '@/utils/items';

import { deleteProposal, findProposal, upsertProposal } from './proposal.repository';
import { mergeItems, splitItem, type SuggestItem } from './proposalEditing';
import { rebaseProposal } from './proposalRebase';
import { buildOfflineItems, convertToItemInput, type UnkeyedItem } from './proposedItems';
import { finishSortJob } from './sortTransitions';

export interface Review {
  capture: Capture;
  proposal: Proposal;
}

/** Sort Review, for AI proposals and offline suggestions alike. */
export interface ReviewService {
  /** The stored proposal, or else the suggestions. Null when the capture has left the Inbox. */
  loadReview(captureId: string): Promise<Review | null>;
  /** Stores the user's edits, and cancels a pending sort whose answer would overwrite them. */
  saveProposal(captureId: string, proposal: Proposal): Promise<void>;
  /** Creates the items and marks the capture `sorted`. A repeated call creates nothing. */
  confirmProposal(
    captureId: string,
    proposal: Proposal,
  ): Promise<Undoable & { result: (Task | Memory)[] }>;
  /** Deletes the proposal. The capture stays in the Inbox. */
  discardProposal(captureId: string): Promise<Undoable>;
  mergeItems(capture: Capture, first: ProposedItem, second: ProposedItem): Promise<ProposedItem>;
  /** `splitIndex` is the `startIndex` of any word of `listSplitWords(item)` but the first. */
  splitItem(capture: Capture, item: ProposedItem, splitIndex: number): Promise<ProposedItem[]>;
}

export function createReviewService(
  core: CoreServices,
  suggestions: SuggestionService,
): ReviewService {
  const { database, platform } = core;

  function assignKey(item: UnkeyedItem): ProposedItem {
    return { ...item, key: platform.generateId() };
  }

  function createItemSuggester(capture: Capture): SuggestItem {
    return (text, type) => suggestions.suggestForSegment(capture, text, type);
  }

  async function suggestProposal(capture: Capture): Promise<Proposal> {
    const items = buildOfflineItems(capture, await suggestions.suggestForCapture(capture));
    return { origin: 'suggestion', items: items.map(assignKey) };
  }

  /** Brings `proposal` up to the capture's text, and records what later edits start from. */
  async function prepareForEditing(capture: Capture, proposal: Proposal): Promise<Proposal> {
    const items = await rebaseProposal(capture, proposal, suggestions.suggestForCapture);
    return {
      ...proposal,
      items: items.map((item) => ({ key: platform.generateId(), ...item })),
      captureText: getCaptureText(capture),
      proposedDueAts:
        proposal.proposedDueAts ??
        items.flatMap(({ type, dueAt }) => (type === 'task' && dueAt ? dueAt : [])),
    };
  }

  /** An edited proposal decides the capture's reminders, and the item change starts a reconcile. */
  async function refreshReminders(transaction: Transaction, captureId: string): Promise<void> {
    const capture = await requireItem(transaction, 'capture', captureId);
    await queueCaptureReminders(transaction, captureId);
    await updateItem(transaction, capture, { updatedAt: platform.clock.getNow().toISOString() });
  }

  function storeProposal(captureId: string, proposal: Proposal): Promise<void> {
    return database.runTransaction(async (transaction) => {
      const capture = await findItem(transaction, 'capture', captureId);
      if (!capture || !isSortable(capture)) return;
      await finishSortJob(transaction, captureId);
      await upsertProposal(transaction, captureId, proposal);
      await refreshReminders(transaction, captureId);
    });
  }

  function storeEditedProposal(captureId: string, proposal: Proposal): Promise<void> {
    return storeProposal(captureId, { ...proposal, isEdited: true });
  }

  return {
    async loadReview(captureId) {
      const { capture, storedProposal } = await database.runRead(async (reader) => ({
        capture: await findItem(reader, 'capture', captureId),
        storedProposal: await findProposal(reader, captureId),
      }));
      if (!capture || !isSortable(capture)) return null;
      const proposal = storedProposal ?? (await suggestProposal(capture));
      return { capture, proposal: await prepareForEditing(capture, proposal) };
    },

    saveProposal: storeEditedProposal,

    async confirmProposal(captureId, proposal) {
      // A transcript can arrive while Sort Review is open.
      const items = await rebaseProposal(
        await database.runRead((reader) => requireItem(reader, 'capture', captureId)),
        proposal,
        suggestions.suggestForCapture,
      );
      const conversion = await runUndoable(database, async (transaction) => {
        const capture = await requireItem(transaction, 'capture', captureId);
        await deleteProposal(transaction, captureId);
        return convertCapture(core, transaction, capture, items.map(convertToItemInput));
      });
      return {
        result: conversion.result,
        async undo() {
          await conversion.undo();
          await storeEditedProposal(captureId, proposal);
        },
      };
    },

    async discardProposal(captureId) {
      const discardedProposal = await database.runTransaction(async (transaction) => {
        const proposal = await findProposal(transaction, captureId);
        await deleteProposal(transaction, captureId);
        if (proposal?.isEdited) await refreshReminders(transaction, captureId);
        return proposal;
      });
      return {
        async undo() {
          if (discardedProposal) await storeProposal(captureId, discardedProposal);
        },
      };
    },

    mergeItems: async (capture, first, second) =>
      assignKey(await mergeItems(first, second, createItemSuggester(capture))),

    splitItem: async (capture, item, splitIndex) =>
      (await splitItem(item, splitIndex, createItemSuggester(capture))).map(assignKey),
  };
}
