import { isSortable, markCaptureSorted } from '@/services/captures/captureConversion';
import type { CoreServices } from '@/services/coreServices';
import { findItemsOfType, requireItem } from '@/services/items/itemRead.repository';
import { updateItem } from '@/services/items/itemWrite.repository';
import { selectKnownTerms } from '@/services/search/vocabulary.repository';
import { findProposal } from '@/services/sorting/proposal.repository';
import { runUndoableRemoval } from '@/services/sorting/sortUndo';
import type { Suggestion } from '@/services/suggestions/suggestion';
import type { SuggestionService } from '@/services/suggestions/suggestion.service';
import type { Capture, DueAt, Memory, Task, Undoable } from '@/types/items';
import { parseDueAt } from '@/utils/dueAt';
import { UserFacingError } from '@/utils/errors';
import { getCaptureText } from '@/utils/items';

import { selectCandidateTasks } from './duplicate.repository';
import {
  buildMergePatch,
  canMergeSchedule,
  expandKeyword,
  extractKeywords,
  findClosestTask,
} from './duplicateRules';

/** A longer text is a note, not a repeated task title. */
const MAX_KEYWORD_COUNT = 16;

export interface DuplicateMatch {
  task: Task;
  /** The due date that merging gives the task; null when it keeps its own. */
  newDueAt: DueAt | null;
}

type MatchFilter = (match: DuplicateMatch) => boolean;

export interface AcceptedProposals extends Undoable {
  createdItems: (Task | Memory)[];
  mergedCount: number;
}

/** "Already said it?": captures that nearly repeat an unfinished task. */
export interface DuplicateService {
  /** `captureSuggestions` are the capture's own. A capture with several never matches. */
  findDuplicate(capture: Capture, captureSuggestions: Suggestion[]): Promise<DuplicateMatch | null>;
  /** Adds the capture's new words, tags and date to the task, and marks the capture as sorted. */
  mergeIntoTask(captureId: string, taskId: string): Promise<Undoable>;
  /** Merges each capture that repeats a task, and accepts the suggestions of the others. */
  acceptProposals(captureIds: string[]): Promise<AcceptedProposals>;
  /** As `acceptProposals`, but merges only where the task is then due and loses no later date. */
  acceptDueCaptures(captureIds: string[]): Promise<AcceptedProposals>;
}

export function createDuplicateService(
  core: CoreServices,
  suggestions: SuggestionService,
): DuplicateService {
  const { database } = core;
  const { clock } = core.platform;

  /** The task that each capture repeats, by capture id. A stored proposal takes precedence. */
  async function findMergeTargets(
    captureIds: string[],
    canMerge: MatchFilter,
  ): Promise<Map<string, Task>> {
    const captures = await database.runRead((reader) =>
      findItemsOfType(reader, 'capture', captureIds),
    );
    const targets = new Map<string, Task>();
    for (const capture of captures.filter(isSortable)) {
      if (await database.runRead((reader) => findProposal(reader, capture.id))) continue;
      const match = await findDuplicate(capture, await suggestions.suggestForCapture(capture));
      if (match && canMerge(match)) targets.set(capture.id, match.task);
    }
    return targets;
  }

  async function findDuplicate(
    capture: Capture,
    [suggestion, ...otherSuggestions]: Suggestion[],
  ): Promise<DuplicateMatch | null> {
    if (otherSuggestions.length > 0) return null;
    const text = getCaptureText(capture);
    const keywords = extractKeywords(suggestion?.title ?? text);
    if (keywords.length === 0 || keywords.length > MAX_KEYWORD_COUNT) return null;

    const keywordVariants = await database.runRead((reader) =>
      selectKnownTerms(reader, keywords.map(expandKeyword)),
    );
    const tasks = await database.runRead((reader) => selectCandidateTasks(reader, keywordVariants));
    const mergeableTasks = tasks.filter((task) => canMergeSchedule(task, suggestion));
    const task = findClosestTask(keywordVariants, mergeableTasks);
    if (!task) return null;
    const { dueAt = null } = buildMergePatch(task, text, suggestion, clock.getNow());
    return { task, newDueAt: dueAt };
  }

  async function mergeIntoTask(captureId: string, taskId: string): Promise<Undoable> {
    const [suggestion] = await suggestions.suggestForCapture(
      await database.runRead((reader) => requireItem(reader, 'capture', captureId)),
    );
    return runUndoableRemoval(core, [captureId], async (transaction) => {
      const capture = await requireItem(transaction, 'capture', captureId);
      if (!isSortable(capture)) return;
      const task = await requireItem(transaction, 'task', taskId);
      if (task.doneAt || task.deletedAt) {
        throw new UserFacingError(
          `Task ${taskId} is done or in Trash`,
          "That task isn't open any more.",
        );
      }
      const now = clock.getNow();
      const patch = buildMergePatch(task, getCaptureText(capture), suggestion, now);
      await updateItem(transaction, task, { ...patch, updatedAt: now.toISOString() });
      await markCaptureSorted(transaction, capture, task.id, now);
    });
  }

  async function acceptProposals(
    captureIds: string[],
    canMerge: MatchFilter,
  ): Promise<AcceptedProposals> {
    const targets = await findMergeTargets(captureIds, canMerge);
    const conversion = await suggestions.acceptSuggestions(
      captureIds.filter((id) => !targets.has(id)),
    );
    // Newest first, which is the order for undoing them.
    const changes: Undoable[] = [conversion];
    for (const [captureId, task] of targets) {
      changes.unshift(await mergeIntoTask(captureId, task.id));
    }
    async function undo(): Promise<void> {
      for (const change of changes) await change.undo();
    }
    return { createdItems: conversion.result, mergedCount: targets.size, undo };
  }

  function isDueAfterMerge({ task, newDueAt }: DuplicateMatch): boolean {
    return task.dueAt ? !parseDueAt(task.dueAt).isAfter(clock.getNow(), 'day') : newDueAt !== null;
  }

  return {
    findDuplicate,
    mergeIntoTask,
    acceptProposals: (captureIds) => acceptProposals(captureIds, () => true),
    acceptDueCaptures: (captureIds) => acceptProposals(captureIds, isDueAfterMerge),
  };
}
