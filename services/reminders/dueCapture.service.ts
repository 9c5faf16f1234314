import { convertCapture } from '@/services/captures/captureConversion';
import type { CoreServices } from '@/services/coreServices';
import { requireItem } from '@/services/items/itemRead.repository';
import { updateItem } from '@/services/items/itemWrite.repository';
import { runUndoableRemoval } from '@/services/sorting/sortUndo';
import type { SuggestionService } from '@/services/suggestions/suggestion.service';
import { buildCompletionPatch } from '@/services/tasks/taskCompletion';
import type { Undoable } from '@/types/items';
import { getCaptureText } from '@/utils/items';

import {
  type DueCaptureTask,
  selectDueCaptureIds,
  selectEarliestDueTask,
} from './dueCapture.repository';
import type { ReminderService } from './reminder.service';
import { buildSuggestedInputs } from './suggestedInputs';
import { findMatchingTask } from './taskMatching';

/** Unsorted captures that clearly hold a task that is due today or earlier. */
export interface DueCaptureService {
  listDueCaptureIds(): Promise<string[]>;
  /** The capture's earliest due task; null when it has none. */
  findDueTask(captureId: string): Promise<DueCaptureTask | null>;
  /**
   * Creates every suggested item and completes the result of `findDueTask`. Resolves to null, with
   * no change, when the capture has no due task.
   */
  completeDueTask(captureId: string): Promise<Undoable | null>;
}

export function createDueCaptureService(
  core: CoreServices,
  suggestions: SuggestionService,
  reminders: ReminderService,
): DueCaptureService {
  const { database } = core;
  const { clock } = core.platform;

  async function findDueTask(captureId: string): Promise<DueCaptureTask | null> {
    await reminders.waitUntilReconciled();
    return database.runRead((reader) => selectEarliestDueTask(reader, captureId, clock.getNow()));
  }

  return {
    findDueTask,

    async listDueCaptureIds() {
      await reminders.waitUntilReconciled();
      return database.runRead((reader) => selectDueCaptureIds(reader, clock.getNow()));
    },

    async completeDueTask(captureId) {
      const capture = await database.runRead((reader) => requireItem(reader, 'capture', captureId));
      const dueTask = await findDueTask(captureId);
      if (!dueTask) return null;
      const inputs = await buildSuggestedInputs(core, suggestions, capture, dueTask);

      const completion = await runUndoableRemoval(core, [captureId], async (transaction) => {
        const stored = await requireItem(transaction, 'capture', captureId);
        if (getCaptureText(stored) !== getCaptureText(capture)) return [];
        const items = await convertCapture(core, transaction, stored, inputs);
        const tasks = items.filter((item) => item.type === 'task');
        const task = findMatchingTask(tasks, dueTask);
        if (task) {
          const patch = buildCompletionPatch(task, clock.getNow(), core.settings.getSettings());
          await updateItem(transaction, task, patch);
        }
        return items;
      });
      return completion.result.length > 0 ? completion : null;
    },
  };
}
