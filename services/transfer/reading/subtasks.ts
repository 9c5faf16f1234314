import { joinParagraphs } from '@/utils/text';

import { forEachInChunks, type ReportProgress } from '../progress';
import { formatExtraFields } from './normalizeDraft';
import type { RecordDraft } from './readContext';

function addStep(task: RecordDraft, subtask: RecordDraft): void {
  const details = joinParagraphs([
    subtask.notes?.trim() ?? '',
    formatExtraFields(subtask.extraFields),
  ]);
  task.steps ??= [];
  task.tags ??= [];
  task.extraFields ??= [];
  task.steps.push({ text: subtask.title, done: subtask.isDone ?? false }, ...(subtask.steps ?? []));
  task.tags.push(...(subtask.tags ?? []));
  task.extraFields.push([subtask.title, details]);
}

/**
 * Turns subtasks at any depth into steps, and returns the remaining drafts. A step has no date, so
 * a dated subtask stays a task that names its parent. Modifies `drafts`.
 */
export async function mergeSubtasks(
  drafts: RecordDraft[],
  reportProgress: ReportProgress,
): Promise<RecordDraft[]> {
  if (!drafts.some((draft) => draft.parentKey)) return drafts;
  const draftsByKey = new Map(drafts.map((draft) => [draft.key, draft]));
  const rootsByDraft = new Map<RecordDraft, RecordDraft>();

  function findParent({ parentKey }: RecordDraft): RecordDraft | undefined {
    return parentKey ? draftsByKey.get(parentKey) : undefined;
  }

  /** In a cycle of parents, the first draft that is visited twice becomes the root. */
  function findRoot(draft: RecordDraft): RecordDraft {
    const path = new Set<RecordDraft>();
    let current = draft;
    while (!rootsByDraft.has(current) && !path.has(current)) {
      path.add(current);
      const parent = findParent(current);
      const canBeStep = current.type === 'task' && !current.dueAt && !current.repeatRule;
      if (canBeStep && parent?.type === 'task') current = parent;
    }
    const root = rootsByDraft.get(current) ?? current;
    for (const visitedDraft of path) rootsByDraft.set(visitedDraft, root);
    return root;
  }

  const roots: RecordDraft[] = [];
  await forEachInChunks(drafts, reportProgress, (draft) => {
    const root = findRoot(draft);
    if (root !== draft) return addStep(root, draft);
    draft.extraFields = [['Part of', findParent(draft)?.title], ...(draft.extraFields ?? [])];
    roots.push(draft);
  });
  return roots;
}
