import type { CoreServices } from '@/services/coreServices';
import type { Memory, Task, Undoable } from '@/types/items';
import { joinParagraphs } from '@/utils/text';

import { requireItem } from './itemRead.repository';
import { describeSchedule, formatStepLines } from './itemText';
import { applyItemChanges, insertItems } from './itemWrite.repository';
import { runUndoable } from './undo';

/** A converted item keeps its id. */
export interface ConversionService {
  convertTaskToMemory(id: string): Promise<Undoable & { result: Memory }>;
  convertMemoryToTask(id: string): Promise<Undoable & { result: Task }>;
}

/** A memory has no steps, due date or repeat, so they are kept as text. */
function buildMemoryBody(task: Task): string {
  return joinParagraphs([task.notes, formatStepLines(task.steps), describeSchedule(task)]);
}

export function createConversionService({
  database,
  itemFactory,
  platform,
}: CoreServices): ConversionService {
  return {
    convertTaskToMemory: (id) =>
      runUndoable(database, async (transaction) => {
        const task = await requireItem(transaction, 'task', id);
        const [memory, ...continuations] = itemFactory.buildMemories({
          ...task,
          type: 'memory',
          body: buildMemoryBody(task),
          updatedAt: platform.clock.getNow().toISOString(),
        });
        await applyItemChanges(transaction, [{ previous: task, current: memory }]);
        await insertItems(transaction, continuations);
        return memory;
      }),

    convertMemoryToTask: (id) =>
      runUndoable(database, async (transaction) => {
        const memory = await requireItem(transaction, 'memory', id);
        const task = itemFactory.buildTask({
          ...memory,
          type: 'task',
          notes: memory.body,
          updatedAt: platform.clock.getNow().toISOString(),
        });
        await applyItemChanges(transaction, [{ previous: memory, current: task }]);
        return task;
      }),
  };
}
