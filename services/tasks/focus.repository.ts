import { selectItems } from '@/services/items/itemRead.repository';
import type { SqlExecutor } from '@/types/database';
import type { Task } from '@/types/items';
import { DUE_KINDS } from '@/utils/dueAt';

import { getDueRange, OPEN_TASK_CONDITION } from './task.repository';

const LIMIT_CLAUSE = 'LIMIT 20';
const ELIGIBLE_CONDITION = `${OPEN_TASK_CONDITION} AND id NOT IN (SELECT value FROM json_each(?))`;
const RANGE_CONDITION = `${ELIGIBLE_CONDITION} AND due_kind = ? AND due_at >= ? AND due_at < ?`;

const DATED_QUERIES = [
  { section: 'overdue', clauses: `WHERE ${RANGE_CONDITION} ORDER BY due_at DESC` },
  { section: 'today', clauses: `WHERE ${RANGE_CONDITION} ORDER BY due_at` },
  {
    section: 'upcoming',
    // Without repeating tasks: completing one would offer its next round, without end.
    clauses: `INDEXED BY tasks_one_off WHERE repeat_rule IS NULL AND ${RANGE_CONDITION} ORDER BY due_at`,
  },
] as const;

/** The oldest undated tasks, and from each dated section the tasks nearest to `now`. */
export async function selectFocusCandidates(
  reader: SqlExecutor,
  excludedIds: readonly string[],
  now: Date,
): Promise<Task[]> {
  const excludedIdsJson = JSON.stringify(excludedIds);
  const candidates = await selectItems(
    reader,
    'task',
    `WHERE ${ELIGIBLE_CONDITION} AND due_at IS NULL ORDER BY created_at ${LIMIT_CLAUSE}`,
    [excludedIdsJson],
  );
  for (const { section, clauses } of DATED_QUERIES) {
    for (const kind of DUE_KINDS) {
      const parameters = [excludedIdsJson, kind, ...getDueRange(section, kind, now)];
      const tasks = await selectItems(reader, 'task', `${clauses} ${LIMIT_CLAUSE}`, parameters);
      candidates.push(...tasks);
    }
  }
  return candidates;
}
