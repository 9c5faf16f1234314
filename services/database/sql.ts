import { MAX_DISPLAYED_COUNT } from '@/constants/limits';
import type { SqlExecutor, SqlValue } from '@/types/database';
import type { Page, PageCursor } from '@/types/items';

export async function runInTransaction<Result>(
  connection: SqlExecutor,
  job: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await job();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and ROLLBACK fails.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Counts the rows of `source` (a table with its WHERE clause) up to `MAX_DISPLAYED_COUNT + 1`. */
export function buildCappedCountSql(source: string): string {
  return `(SELECT count(*) FROM (SELECT 1 FROM ${source} LIMIT ${MAX_DISPLAYED_COUNT + 1}))`;
}

export async function countRowsCapped(
  reader: SqlExecutor,
  source: string,
  parameters: readonly SqlValue[] = [],
): Promise<number> {
  const [row] = await reader.queryRows<{ rowCount: number }>(
    `SELECT ${buildCappedCountSql(source)} AS rowCount`,
    parameters,
  );
  return row?.rowCount ?? 0;
}

/**
 * The values of a text column of the query `sql`, in its order. They cross the native bridge as one
 * string, because converting thousands of rows would block the JavaScript thread.
 */
export async function selectColumn(
  reader: SqlExecutor,
  columnName: string,
  sql: string,
  parameters: readonly SqlValue[] = [],
): Promise<string[]> {
  const [row] = await reader.queryRows<{ json: string }>(
    `SELECT json_group_array(${columnName}) AS json FROM (${sql})`,
    parameters,
  );
  return JSON.parse(row?.json ?? '[]');
}

/** Sorts after every timestamp and sort key. */
export const MAX_SORT_KEY = '\uFFFD';

/** Parameters for `(sort_key, id) < (?, ?)` in a newest-first keyset query. */
export function getDescendingBounds(cursor: PageCursor | null): [string, string] {
  return cursor ? [cursor.sortKey, cursor.id] : [MAX_SORT_KEY, ''];
}

/** Builds a page from the result of a query whose LIMIT was `pageSize + 1`. */
export function buildPage<Row extends { id: string }>(
  rows: Row[],
  pageSize: number,
  getSortKey: (row: Row) => string,
): Page<Row> {
  const items = rows.slice(0, pageSize);
  const lastItem = rows.length > pageSize ? items.at(-1) : undefined;
  return {
    items,
    nextCursor: lastItem ? { sortKey: getSortKey(lastItem), id: lastItem.id } : null,
  };
}
