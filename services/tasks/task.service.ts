import { PAGE_SIZE } from '@/constants/limits';
import type { CoreServices } from '@/services/coreServices';
import { findItem, findItemsOfType, requireItem } from '@/services/items/itemRead.repository';
import { validateText, validateTitle } from '@/services/items/itemValidation';
import { updateItem, updateItems } from '@/services/items/itemWrite.repository';
import { runUndoable } from '@/services/items/undo';
import { resolveTagSpellings } from '@/services/tags/tag.repository';
import { normalizeTags } from '@/services/tags/tagNames';
import type { Page, Task, Undoable } from '@/types/items';

import {
  countSectionRows,
  selectSectionPage,
  type TaskCursor,
  type TaskSection,
} from './task.repository';

export type TaskPatch = Partial<
  Pick<Task, 'title' | 'notes' | 'tags' | 'dueAt' | 'reminderOffsetMin'>
>;

export interface TaskService {
  listSection(
    section: TaskSection,
    cursor?: TaskCursor | null,
    pageSize?: number,
  ): Promise<Page<Task, TaskCursor>>;
  /** Capped; display each with `formatCount`. */
  countSections(): Promise<Record<TaskSection, number>>;
  getTask(id: string): Promise<Task | null>;
  updateTask(id: string, patch: TaskPatch): Promise<Task>;
  completeTasks(ids: string[]): Promise<Undoable>;
  reopenTasks(ids: string[]): Promise<Undoable>;
}

export function createTaskService({ database, platform }: CoreServices): TaskService {
  const { clock } = platform;

  function setTasksDone(ids: string[], isDone: boolean): Promise<Undoable> {
    return runUndoable(database, async (transaction) => {
      const now = clock.getNow().toISOString();
      const tasks = await findItemsOfType(transaction, 'task', ids);
      await updateItems(
        transaction,
        tasks.filter((task) => Boolean(task.doneAt) !== isDone),
        { doneAt: isDone ? now : null, updatedAt: now },
      );
    });
  }

  return {
    listSection: (section, cursor = null, pageSize = PAGE_SIZE) =>
      database.runRead((reader) =>
        selectSectionPage(reader, section, clock.getNow(), cursor, pageSize),
      ),

    countSections: () =>
      database.runRead(async (reader) => {
        const now = clock.getNow();
        return {
          overdue: await countSectionRows(reader, 'overdue', now),
          today: await countSectionRows(reader, 'today', now),
          upcoming: await countSectionRows(reader, 'upcoming', now),
          noDate: await countSectionRows(reader, 'noDate', now),
          done: await countSectionRows(reader, 'done', now),
        };
      }),

    getTask: (id) => database.runRead((reader) => findItem(reader, 'task', id)),

    updateTask: (id, patch) =>
      database.runTransaction(async (transaction) => {
        const task = await requireItem(transaction, 'task', id);
        const isFirstDueDate = task.dueAt === null && Boolean(patch.dueAt);
        return updateItem(transaction, task, {
          ...(isFirstDueDate && { reminderOffsetMin: 0 }),
          ...patch,
          title: validateTitle(patch.title ?? task.title),
          notes: validateText(patch.notes ?? task.notes),
          tags: await resolveTagSpellings(transaction, normalizeTags(patch.tags ?? task.tags)),
          updatedAt: clock.getNow().toISOString(),
        });
      }),

    completeTasks: (ids) => setTasksDone(ids, true),
    reopenTasks: (ids) => setTasksDone(ids, false),
  };
}
