import type { CoreServices } from '@/services/coreServices';
import { restoreLastAlerts, selectEntries } from '@/services/reminders/reminderIndex.repository';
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
  settings,
}: CoreServices): ConversionService {
  return {
    async convertTaskToMemory(id) {
      const conversion = await runUndoable(
        database,
        async (transaction) => {
          const task = await requireItem(transaction, 'task', id);
          const entries = await selectEntries(
            transaction,
            settings.getSettings(),
            'bySourceId',
            id,
          );
          const [memory, ...continuations] = itemFactory.buildMemories({
            ...task,
            type: 'memory',
            body: buildMemoryBody(task),
            updatedAt: platform.clock.getNow().toISOString(),
          });
          await applyItemChanges(transaction, [{ previous: task, current: memory }]);
          await insertItems(transaction, continuations);
          return { memory, entries };
        },
        // The task's entry was deleted with it, and nudges count from the entry's last alert.
        (transaction, { entries }) => restoreLastAlerts(transaction, entries),
      );
      return { ...conversion, result: conversion.result.memory };
    },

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
