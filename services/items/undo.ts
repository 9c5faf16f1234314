import type { Database, Transaction } from '@/services/database/database';
import type { Item, ItemChange, Task, TaskStep, Undoable } from '@/types/items';
import { UserFacingError } from '@/utils/errors';

import { findItems } from './itemRead.repository';
import { applyItemChanges } from './itemWrite.repository';

const TEXT_FIELDS = ['text', 'transcript', 'title', 'notes', 'body', 'tags'];
const DATE_FIELDS = ['dueAt', 'repeatRule', 'repeatStart', 'repeatFromDone'];
const SNOOZE_FIELDS = ['snoozedUntil', 'snoozedRound', 'snoozeFromButton'];
const SCHEDULE_FIELDS = [...DATE_FIELDS, ...SNOOZE_FIELDS, 'reminderOffsetMin'];

function isFieldEqual(first: Item, second: Item, field: string): boolean {
  return JSON.stringify(first[field as keyof Item]) === JSON.stringify(second[field as keyof Item]);
}

/** Merges successive changes of one item into a single change, keyed by item id. */
function mergeChangesById(changes: ItemChange[]): Map<string, ItemChange> {
  const changesById = new Map<string, ItemChange>();
  for (const change of changes) {
    const item = change.current ?? change.previous;
    if (!item) continue;
    const firstChange = changesById.get(item.id) ?? change;
    changesById.set(item.id, { previous: firstChange.previous, current: change.current });
  }
  return changesById;
}

/** No undoable action changes more of a step than `done`. */
function revertSteps(stored: Task, previous: Task, current: Task): TaskStep[] {
  return stored.steps.map((step) => {
    const isDone = ({ steps }: Task): boolean =>
      steps.some(({ id, done }) => done && id === step.id);
    return isDone(previous) === isDone(current) ? step : { ...step, done: isDone(previous) };
  });
}

/** Reverts the fields that were not edited after `change`. */
function revertItem(stored: Item | null, { previous, current }: ItemChange): Item | null {
  if (!stored || !previous || previous.type !== current?.type) return previous;
  const isEdited = (field: string): boolean => !isFieldEqual(stored, current, field);
  // The fields of a schedule or a snooze are valid only together, so a later edit keeps them all.
  const keptFields = [
    ...(DATE_FIELDS.some(isEdited) ? SCHEDULE_FIELDS : []),
    ...(SNOOZE_FIELDS.some(isEdited) ? SNOOZE_FIELDS : []),
  ];
  const uneditedFields = Object.entries(previous).filter(
    ([field]) => !isEdited(field) && !keptFields.includes(field),
  );
  const reverted = { ...stored, ...Object.fromEntries(uneditedFields) };
  if (reverted.type !== 'task') return reverted;
  return { ...reverted, steps: revertSteps(reverted, previous as Task, current as Task) };
}

function canRevert(stored: Item | null, { previous, current }: ItemChange): boolean {
  if (stored?.type !== current?.type) return false;
  if (!stored || !current) return true;
  // Reverting an insert or a conversion drops the whole row, with any edits made since.
  if (previous?.type !== current.type) return stored.updatedAt === current.updatedAt;
  // Reverting a text field that was edited again would drop that edit.
  return TEXT_FIELDS.every(
    (field) => isFieldEqual(previous, current, field) || isFieldEqual(current, stored, field),
  );
}

async function revertChanges(transaction: Transaction, changes: ItemChange[]): Promise<void> {
  const changesById = mergeChangesById(changes);
  const storedItems = await findItems(transaction, [...changesById.keys()]);
  const storedItemsById = new Map(storedItems.map((item) => [item.id, item]));
  const reversals = [...changesById].map(([id, change]) => {
    const stored = storedItemsById.get(id) ?? null;
    if (!canRevert(stored, change)) {
      throw new UserFacingError(
        `Item ${id} was edited, converted or purged after the change to undo`,
        "That has changed since, so it can't be undone.",
      );
    }
    return { previous: stored, current: revertItem(stored, change) };
  });
  await applyItemChanges(transaction, reversals);
}

/**
 * Runs `job` in a transaction. `undo` reverts its item changes, at most once, and then runs
 * `restoreOtherRows` in the same transaction.
 */
export async function runUndoable<Result>(
  database: Database,
  job: (transaction: Transaction) => Promise<Result>,
  restoreOtherRows?: (transaction: Transaction, result: Result) => Promise<void>,
): Promise<Undoable & { result: Result }> {
  const { result, changes } = await database.runTransaction(async (transaction) => ({
    result: await job(transaction),
    changes: transaction.itemChanges,
  }));

  let reversal: Promise<void> | null = null;
  async function undo(): Promise<void> {
    reversal ??= database.runTransaction(async (transaction) => {
      await revertChanges(transaction, changes);
      await restoreOtherRows?.(transaction, result);
    });
    try {
      await reversal;
    } catch (error) {
      reversal = null;
      throw error;
    }
  }
  return { result, undo };
}
