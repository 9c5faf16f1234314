/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
export const MAX_ROWS_PER_STATEMENT = 200;

export function buildValuesClause(rowCount: number, columnCount: number): string {
  const row = `(?${', ?'.repeat(columnCount - 1)})`;
  return `VALUES ${row}${`, ${row}`.repeat(rowCount - 1)}`;
}
