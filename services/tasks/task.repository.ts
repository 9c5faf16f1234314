import dayjs from 'dayjs';

import { MINUTE_MS } from '@/constants/time';
import {
  buildCappedCountSql,
  buildPage,
  getDescendingBounds,
  MAX_SORT_KEY,
} from '@/services/database/sql';
import { findItemsOfType, selectItems } from '@/services/items/itemRead.repository';
import type { SqlExecutor } from '@/types/database';
import type { Page, PageCursor, Task } from '@/types/items';
import { DUE_KINDS, type DueKind, parseDueAt, serializeDueAt } from '@/utils/dueAt';

const DATED_SECTIONS = ['overdue', 'today', 'upcoming'] as const;
type DatedSection = (typeof DATED_SECTIONS)[number];
export type TaskSection = DatedSection | 'noDate' | 'done';

/** A dated section merges one index range per `DueKind`; the other sections use `newestFirst`. */
export type TaskCursor = Partial<Record<DueKind | 'newestFirst', PageCursor>>;

/** Part of the partial indexes `tasks_dated` and `tasks_undated`. */
export const OPEN_TASK_CONDITION = 'done_at IS NULL AND deleted_at IS NULL AND parked_at IS NULL';

const NEWEST_FIRST_SECTIONS = {
  noDate: { condition: `due_at IS NULL AND ${OPEN_TASK_CONDITION}`, sortColumn: 'created_at' },
  done: { condition: 'done_at IS NOT NULL AND deleted_at IS NULL', sortColumn: 'done_at' },
};

/** The half-open range of `due_at` values of one kind that belongs to `section`. */
export function getDueRange(section: DatedSection, kind: DueKind, now: Date): [string, string] {
  const currentMinute = serializeDueAt(new Date(now.getTime() - (now.getTime() % MINUTE_MS)), kind);
  const nextMidnight = serializeDueAt(dayjs(now).add(1, 'day').startOf('day'), kind);
  if (section === 'overdue') return ['', currentMinute];
  return section === 'today' ? [currentMinute, nextMidnight] : [nextMidnight, MAX_SORT_KEY];
}

/** One compound statement with a copy of `selectSql` per `DueKind`. */
function repeatForEachKind(selectSql: string): string {
  return DUE_KINDS.map(() => selectSql).join(' UNION ALL ');
}

async function selectDatedPage(
  reader: SqlExecutor,
  section: DatedSection,
  now: Date,
  cursor: TaskCursor,
  pageSize: number,
): Promise<Page<Task, TaskCursor>> {
  // Most recent first, so a task that has just become overdue is not hidden behind older ones.
  const isDescending = section === 'overdue';
  const rangeClauses = isDescending
    ? '(due_at, id) < (?, ?) AND due_at >= ? ORDER BY due_at DESC, id DESC'
    : '(due_at, id) > (?, ?) AND due_at < ? ORDER BY due_at, id';
  const rangeSql = `SELECT * FROM (
    SELECT id, due_kind AS kind, due_at AS dueAt FROM tasks
    WHERE due_kind = ? AND ${OPEN_TASK_CONDITION} AND ${rangeClauses} LIMIT ?)`;
  // Only the keys are merged, so the rows that do not make the page are never decoded.
  const keys = await reader.queryRows<{ id: string; kind: DueKind; dueAt: string }>(
    repeatForEachKind(rangeSql),
    DUE_KINDS.flatMap((kind) => {
      const range = getDueRange(section, kind, now);
      const [rangeStart, rangeEnd] = isDescending ? [range[1], range[0]] : range;
      const start = cursor[kind] ?? { sortKey: rangeStart, id: '' };
      return [kind, start.sortKey, start.id, rangeEnd, pageSize + 1];
    }),
  );
  const entries = keys.map((key) => ({ ...key, dueMs: parseDueAt(key.dueAt).valueOf() }));
  entries.sort((a, b) => (isDescending ? b.dueMs - a.dueMs : a.dueMs - b.dueMs));
  const pageEntries = entries.slice(0, pageSize);
  const nextCursor = { ...cursor };
  for (const { id, kind, dueAt } of pageEntries) {
    nextCursor[kind] = { sortKey: dueAt, id };
  }
  const ids = pageEntries.map((entry) => entry.id);
  const tasks = await findItemsOfType(reader, 'task', ids);
  return {
    items: tasks.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)),
    nextCursor: entries.length > pageSize ? nextCursor : null,
  };
}

export async function selectSectionPage(
  reader: SqlExecutor,
  section: TaskSection,
  now: Date,
  cursor: TaskCursor | null,
  pageSize: number,
): Promise<Page<Task, TaskCursor>> {
  if (section !== 'noDate' && section !== 'done') {
    return selectDatedPage(reader, section, now, cursor ?? {}, pageSize);
  }
  const { condition, sortColumn } = NEWEST_FIRST_SECTIONS[section];
  const tasks = await selectItems(
    reader,
    'task',
    `WHERE ${condition} AND (${sortColumn}, id) < (?, ?)
     ORDER BY ${sortColumn} DESC, id DESC LIMIT ?`,
    [...getDescendingBounds(cursor?.newestFirst ?? null), pageSize + 1],
  );
  const { items, nextCursor } = buildPage(tasks, pageSize, (task) => task.doneAt ?? task.createdAt);
  return { items, nextCursor: nextCursor && { newestFirst: nextCursor } };
}

/** One statement, because the Tasks tab waits for it. Each count is capped. */
export async function countSectionRows(
  reader: SqlExecutor,
  now: Date,
): Promise<Record<TaskSection, number>> {
  const rangeSql = `SELECT 1 FROM tasks
    WHERE due_kind = ? AND due_at >= ? AND due_at < ? AND ${OPEN_TASK_CONDITION}`;
  const datedCountSql = buildCappedCountSql(`(${repeatForEachKind(rangeSql)})`);
  const columns = [
    ...DATED_SECTIONS.map((section) => `${datedCountSql} AS ${section}`),
    ...Object.entries(NEWEST_FIRST_SECTIONS).map(
      ([section, { condition }]) =>
        `${buildCappedCountSql(`tasks WHERE ${condition}`)} AS ${section}`,
    ),
  ];
  const [counts] = await reader.queryRows<Record<TaskSection, number>>(
    `SELECT ${columns.join(', ')}`,
    DATED_SECTIONS.flatMap((section) =>
      DUE_KINDS.flatMap((kind) => [kind, ...getDueRange(section, kind, now)]),
    ),
  );
  if (!counts) throw new Error('The section count query returned no row');
  return counts;
}

/** The open tasks that are overdue at `time`: the earliest `limitPerKind` of each `DueKind`. */
export async function selectOverdueTasks(
  reader: SqlExecutor,
  time: Date,
  limitPerKind: number,
): Promise<Task[]> {
  const tasksByKind: Task[][] = [];
  for (const kind of DUE_KINDS) {
    const [, rangeEnd] = getDueRange('overdue', kind, time);
    tasksByKind.push(
      await selectItems(
        reader,
        'task',
        `WHERE due_kind = ? AND due_at < ? AND ${OPEN_TASK_CONDITION} ORDER BY due_at LIMIT ?`,
        [kind, rangeEnd, limitPerKind],
      ),
    );
  }
  return tasksByKind.flat();
}
