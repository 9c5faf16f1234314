/** More than a phone mounts at the top of a list. Later rows cost nothing until they scroll in. */
export const LEADING_ROW_COUNT = 16;

/** The first of the leading `targetRows` that `rows` lacks at the same index, or -1. */
export function findOutdatedIndex<Row>(rows: Row[], targetRows: Row[]): number {
  return targetRows.slice(0, LEADING_ROW_COUNT).findIndex((row, index) => row !== rows[index]);
}

/** Replaces one outdated row. Returns `targetRows` when there is none. */
export function stepTowardRows<Row>(rows: Row[], targetRows: Row[]): Row[] {
  const index = findOutdatedIndex(rows, targetRows);
  if (index === -1) return targetRows;
  return [...targetRows.slice(0, index + 1), ...rows.slice(index + 1, targetRows.length)];
}
