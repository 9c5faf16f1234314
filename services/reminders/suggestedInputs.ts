import type { CoreServices } from '@/services/coreServices';
import type { ItemInput } from '@/services/items/itemFactory';
import { findProposal } from '@/services/sorting/proposal.repository';
import { buildProposalInputs } from '@/services/sorting/proposalInputs';
import { buildItemInput, type Suggestion } from '@/services/suggestions/suggestion';
import type { SuggestionService } from '@/services/suggestions/suggestion.service';
import type { Capture } from '@/types/items';
import type { Proposal } from '@/types/sorting';

import { findMatchingTask, type TaskIdentity } from './taskMatching';

/** A renamed `task` is recognized only while all `datedTasks` with its `dueAt` are proposed. */
function isTaskProposed({ items }: Proposal, task: Suggestion, datedTasks: Suggestion[]): boolean {
  const hasSameDueAt = ({ dueAt }: TaskIdentity): boolean => dueAt === task.dueAt;
  const candidates = items
    .filter((item) => item.type === 'task' && item.reminderOffsetMin !== null)
    .filter(hasSameDueAt);
  return (
    candidates.some(({ title }) => title === task.title) ||
    candidates.length === datedTasks.filter(hasSameDueAt).length
  );
}

/**
 * The items of the proposal stored for `capture`, which holds the user's edits, or else its
 * suggestions. One of them is always the task that `reminder` announces.
 */
export async function buildSuggestedInputs(
  { database }: CoreServices,
  suggestions: SuggestionService,
  capture: Capture,
  reminder: TaskIdentity,
): Promise<ItemInput[]> {
  const datedTasks = await suggestions.findDatedTasks(capture);
  const proposal = await database.runRead((reader) => findProposal(reader, capture.id));
  if (proposal) {
    const inputs = await buildProposalInputs(capture, proposal, suggestions.suggestForCapture);
    const isAnnounced = (input: ItemInput): boolean =>
      input.type === 'task' && input.title === reminder.title && input.dueAt === reminder.dueAt;
    if (proposal.isEdited && inputs.some(isAnnounced)) return inputs;
    const task = findMatchingTask(datedTasks, reminder);
    if (!task || isTaskProposed(proposal, task, datedTasks)) return inputs;
    // First, so that no other task with the same `dueAt` takes over its reminder.
    return [buildItemInput(task), ...inputs];
  }
  // A learned correction can suggest a memory for a part that has just reminded as a task.
  return (await suggestions.suggestForCapture(capture)).map((suggestion) => {
    const datedTask = datedTasks.find(({ sourceText }) => sourceText === suggestion.sourceText);
    return buildItemInput(datedTask ? { ...datedTask, tags: suggestion.tags } : suggestion);
  });
}
