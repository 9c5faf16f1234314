import { INBOX_CONDITION } from '@/services/captures/capture.repository';
import {
  buildPage,
  countRowsCapped,
  getDescendingBounds,
  selectColumn,
} from '@/services/database/sql';
import { findItems } from '@/services/items/itemRead.repository';
import { getDueRange, OPEN_TASK_CONDITION } from '@/services/tasks/task.repository';
import type { SqlExecutor } from '@/types/database';
import type { Page, PageCursor } from '@/types/items';
import { DUE_KINDS } from '@/utils/dueAt';

import { DAILY_RETURN_COUNT, type ParkableItem, type ParkedReturnCandidate } from './parkingRules';

/** Matches the partial indexes `captures_parked` and `tasks_parked`. */
const PARKED_CONDITION = 'parked_at IS NOT NULL AND deleted_at IS NULL';
const PARKABLE_TABLES = ['captures', 'tasks'];

const PARKED_ROWS = `(
  SELECT id, created_at FROM captures WHERE ${PARKED_CONDITION}
  UNION ALL
  SELECT id, created_at FROM tasks WHERE ${PARKED_CONDITION}
)`;

/** Captures created and tasks due before `cutoff`: the oldest `rowLimit` of each index range. */
export async function selectWaitingIds(
  reader: SqlExecutor,
  cutoff: Date,
  rowLimit = Number.MAX_SAFE_INTEGER,
): Promise<string[]> {
  const selectIds = (source: string, parameters: string[]): Promise<string[]> =>
    selectColumn(reader, 'id', `SELECT id FROM ${source} LIMIT ?`, [...parameters, rowLimit]);

  const idsByRange = [
    await selectIds(`captures WHERE ${INBOX_CONDITION} AND created_at < ? ORDER BY created_at`, [
      cutoff.toISOString(),
    ]),
  ];
  for (const kind of DUE_KINDS) {
    const [, rangeEnd] = getDueRange('overdue', kind, cutoff);
    const source = `tasks WHERE due_kind = ? AND due_at < ? AND ${OPEN_TASK_CONDITION} ORDER BY due_at`;
    idsByRange.push(await selectIds(source, [kind, rangeEnd]));
  }
  return idsByRange.flat();
}

/** The captures and tasks among `ids`, in the order of `ids`. */
export async function findParkableItems(
  reader: SqlExecutor,
  ids: readonly string[],
): Promise<ParkableItem[]> {
  const items = await findItems(reader, ids);
  return items.filter((item) => item.type !== 'memory');
}

/** Those of `ids` that are parked and not in Trash, in the order of `ids`. */
export async function findParkedItems(
  reader: SqlExecutor,
  ids: readonly string[],
): Promise<ParkableItem[]> {
  const items = await findParkableItems(reader, ids);
  return items.filter((item) => item.parkedAt !== null && item.deletedAt === null);
}

export async function selectParkedPage(
  reader: SqlExecutor,
  cursor: PageCursor | null,
  pageSize: number,
): Promise<Page<ParkableItem>> {
  const rows = await reader.queryRows<{ id: string }>(
    `SELECT id, created_at FROM ${PARKED_ROWS} WHERE (created_at, id) < (?, ?)
     ORDER BY created_at DESC, id DESC LIMIT ?`,
    [...getDescendingBounds(cursor), pageSize + 1],
  );
  const ids = rows.map((row) => row.id);
  return buildPage(await findParkedItems(reader, ids), pageSize, (item) => item.createdAt);
}

export function countParkedRows(reader: SqlExecutor): Promise<number> {
  return countRowsCapped(reader, PARKED_ROWS);
}

/** From each table, the newest items never shown and the items least recently shown. */
export async function selectReturnCandidates(
  reader: SqlExecutor,
): Promise<ParkedReturnCandidate[]> {
  const candidates: ParkedReturnCandidate[] = [];
  const sources = PARKABLE_TABLES.flatMap((table) => [
    `${table} LEFT JOIN parked_returns ON item_id = id
     WHERE ${PARKED_CONDITION} AND item_id IS NULL ORDER BY created_at DESC`,
    `parked_returns CROSS JOIN ${table} ON id = item_id WHERE ${PARKED_CONDITION} ORDER BY shown_on`,
  ]);
  for (const source of sources) {
    const rows = await reader.queryRows<ParkedReturnCandidate>(
      `SELECT id, created_at AS createdAt, parked_at AS parkedAt, shown_on AS shownOn
       FROM ${source} LIMIT ${DAILY_RETURN_COUNT}`,
    );
    candidates.push(...rows);
  }
  return candidates;
}

export async function selectIdsShownOn(reader: SqlExecutor, date: string): Promise<string[]> {
  const rows = await reader.queryRows<{ itemId: string }>(
    'SELECT item_id AS itemId FROM parked_returns WHERE shown_on = ? ORDER BY item_id',
    [date],
  );
  return rows.map((row) => row.itemId);
}

export async function recordIdsShown(
  writer: SqlExecutor,
  ids: readonly string[],
  date: string,
): Promise<void> {
  await writer.runStatement(
    'INSERT OR REPLACE INTO parked_returns (item_id, shown_on) SELECT value, ? FROM json_each(?)',
    [date, JSON.stringify(ids)],
  );
}
