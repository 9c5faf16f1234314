import { PAGE_SIZE } from '@/constants/limits';
import type { CoreServices } from '@/services/coreServices';
import { findItem, findItemsOfType, requireItem } from '@/services/items/itemRead.repository';
import { validateText, validateTitle } from '@/services/items/itemValidation';
import { applyItemChanges, updateItem } from '@/services/items/itemWrite.repository';
import { runUndoable } from '@/services/items/undo';
import { clearSupersededSnooze } from '@/services/reminders/movedAlerts';
import type { SchedulePatch } from '@/services/repeats/taskSchedule';
import { resolveTagSpellings } from '@/services/tags/tag.repository';
import { normalizeTags } from '@/services/tags/tagNames';
import type { SqlExecutor } from '@/types/database';
import type { DueAt, Page, Task, Undoable } from '@/types/items';

import { selectFocusCandidates } from './focus.repository';
import { chooseFocusTask } from './focusRules';
import { buildDueAtPatch, buildReschedulePatch, type RescheduleTarget } from './rescheduleRules';
import { restoreMoveSnoozes } from './restoredSnoozes';
import {
  countSectionRows,
  selectOverdueTasks,
  selectSectionPage,
  type TaskCursor,
  type TaskSection,
} from './task.repository';
import { buildCompletionPatch } from './taskCompletion';
import { updateStep, validateSteps } from './taskSteps';

export type TaskContent = Pick<Task, 'title' | 'notes' | 'tags' | 'steps'>;

export type TaskSchedulePatch = SchedulePatch & Partial<Pick<Task, 'nudgeIntervalMin'>>;

/** `result` holds the changed tasks, as stored. */
export type TaskBatchResult = Undoable & { result: Task[] };

export interface TaskService {
  listSection(
    section: TaskSection,
    cursor?: TaskCursor | null,
    pageSize?: number,
  ): Promise<Page<Task, TaskCursor>>;
  /** Capped; display each with `formatCount`. */
  countSections(): Promise<Record<TaskSection, number>>;
  getTask(id: string): Promise<Task | null>;
  /** The task for "Just one thing" at `time` (default: now); null when none is eligible. */
  getFocusTask(excludedIds: readonly string[], time?: Date): Promise<Task | null>;
  updateTask(id: string, content: Partial<TaskContent>): Promise<Task>;
  /** Also adjusts the reminder and the repeat, as `buildDueAtPatch` describes. */
  updateDueAt(id: string, dueAt: DueAt | null): Promise<Task>;
  /** A new reminder offset can end the snooze. Build a change of repeat with `changeRepeat`. */
  updateSchedule(id: string, patch: TaskSchedulePatch): Promise<Task>;
  /** A repeating task moves to its next occurrence instead of becoming done. */
  completeTasks(ids: string[]): Promise<TaskBatchResult>;
  reopenTasks(ids: string[]): Promise<TaskBatchResult>;
  completeStep(taskId: string, stepId: string): Promise<TaskBatchResult>;
  rescheduleTasks(ids: string[], target: RescheduleTarget): Promise<TaskBatchResult>;
  rescheduleOverdueTasks(target: RescheduleTarget): Promise<TaskBatchResult>;
}

type TaskLoader = (reader: SqlExecutor, now: Date) => Promise<Task[]>;

function createTaskLoader(ids: string[], state: 'open' | 'done'): TaskLoader {
  return async (reader) => {
    const tasks = await findItemsOfType(reader, 'task', ids);
    return tasks.filter((task) => !task.deletedAt && (task.doneAt ? 'done' : 'open') === state);
  };
}

export function createTaskService({ database, platform, settings }: CoreServices): TaskService {
  const { clock } = platform;

  function patchTasks(
    loadTasks: TaskLoader,
    buildPatch: (task: Task, now: Date) => Partial<Task>,
  ): Promise<TaskBatchResult> {
    let previousTasks: Task[] = [];
    return runUndoable(
      database,
      async (transaction) => {
        const now = clock.getNow();
        previousTasks = await loadTasks(transaction, now);
        const changes = previousTasks.map((task) => ({
          previous: task,
          current: {
            ...task,
            ...buildPatch(task, now),
            parkedAt: null,
            updatedAt: now.toISOString(),
          },
        }));
        await applyItemChanges(transaction, changes);
        return changes.map((change) => change.current);
      },
      (transaction) =>
        restoreMoveSnoozes(transaction, previousTasks, clock.getNow(), settings.getSettings()),
    );
  }

  function patchSchedule(id: string, buildPatch: (task: Task) => TaskSchedulePatch): Promise<Task> {
    return database.runTransaction(async (transaction) => {
      const task = await requireItem(transaction, 'task', id);
      return updateItem(transaction, task, {
        ...buildPatch(task),
        // A parked task never rings, so a new schedule has to unpark it.
        parkedAt: null,
        updatedAt: clock.getNow().toISOString(),
      });
    });
  }

  return {
    listSection: (section, cursor = null, pageSize = PAGE_SIZE) =>
      database.runRead((reader) =>
        selectSectionPage(reader, section, clock.getNow(), cursor, pageSize),
      ),

    countSections: () => database.runRead((reader) => countSectionRows(reader, clock.getNow())),

    getTask: (id) => database.runRead((reader) => findItem(reader, 'task', id)),

    getFocusTask: (excludedIds, time = clock.getNow()) =>
      database.runRead(async (reader) =>
        chooseFocusTask(await selectFocusCandidates(reader, excludedIds, time), time),
      ),

    updateTask: (id, content) =>
      database.runTransaction(async (transaction) => {
        const task = await requireItem(transaction, 'task', id);
        return updateItem(transaction, task, {
          title: validateTitle(content.title ?? task.title),
          notes: validateText(content.notes ?? task.notes),
          tags: await resolveTagSpellings(transaction, normalizeTags(content.tags ?? task.tags)),
          steps: content.steps ? validateSteps(content.steps, task.steps.length) : task.steps,
          updatedAt: clock.getNow().toISOString(),
        });
      }),

    updateDueAt: (id, dueAt) =>
      patchSchedule(id, (task) =>
        buildDueAtPatch(task, dueAt, clock.getNow(), settings.getSettings()),
      ),

    updateSchedule: (id, patch) =>
      patchSchedule(id, (task) =>
        clearSupersededSnooze(task, patch, clock.getNow(), settings.getSettings()),
      ),

    completeTasks: (ids) =>
      patchTasks(createTaskLoader(ids, 'open'), (task, now) =>
        buildCompletionPatch(task, now, settings.getSettings()),
      ),

    reopenTasks: (ids) => patchTasks(createTaskLoader(ids, 'done'), () => ({ doneAt: null })),

    completeStep: (taskId, stepId) =>
      patchTasks(createTaskLoader([taskId], 'open'), (task) => ({
        steps: updateStep(task.steps, stepId, { done: true }),
      })),

    rescheduleTasks: (ids, target) =>
      patchTasks(createTaskLoader(ids, 'open'), (task, now) =>
        buildReschedulePatch(task, target, now, settings.getSettings()),
      ),

    rescheduleOverdueTasks: (target) =>
      patchTasks(
        (reader, now) => selectOverdueTasks(reader, now, Number.MAX_SAFE_INTEGER),
        (task, now) => buildReschedulePatch(task, target, now, settings.getSettings()),
      ),
  };
}
