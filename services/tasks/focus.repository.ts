import { selectItems } from '@/services/items/itemRead.repository';
import type { SqlExecutor, SqlValue } from '@/types/database';
import type { Task } from '@/types/items';
import { DUE_KINDS } from '@/utils/dueAt';

import { getDueRange, OPEN_TASK_CONDITION } from './task.repository';

const CANDIDATES_PER_RANGE = 20;

/**
 * The oldest undated tasks and the dated tasks nearest to `now` in each direction. A repeating task
 * that is next due after today is excluded, or completing it would offer it again without end.
 */
export async function selectFocusCandidates(
  reader: SqlExecutor,
  excludedIds: readonly string[],
  now: Date,
): Promise<Task[]> {
  function selectRange(condition: string, order: string, parameters: SqlValue[]): Promise<Task[]> {
    return selectItems(
      reader,
      'task',
      `WHERE ${condition} AND ${OPEN_TASK_CONDITION} AND id NOT IN (SELECT value FROM json_each(?))
       ORDER BY ${order} LIMIT ${CANDIDATES_PER_RANGE}`,
      [...parameters, JSON.stringify(excludedIds)],
    );
  }

  const candidates = await selectRange('due_at IS NULL', 'created_at', []);
  for (const kind of DUE_KINDS) {
    const [currentMinute, nextMidnight] = getDueRange('today', kind, now);
    candidates.push(
      ...(await selectRange('due_kind = ? AND due_at < ?', 'due_at DESC', [kind, currentMinute])),
      ...(await selectRange(
        'due_kind = ? AND due_at >= ? AND (repeat_rule IS NULL OR due_at < ?)',
        'due_at',
        [kind, currentMinute, nextMidnight],
      )),
    );
  }
  return candidates;
}
