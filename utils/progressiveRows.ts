/** More than a phone mounts at the top of a list. Later rows cost nothing until they scroll in. */
export const MAX_STEP_COUNT = 16;

/** Replaces the first of `rows` that differs from `targetRows`. The last step returns `targetRows`. */
export function stepTowardRows<Row>(rows: Row[], targetRows: Row[]): Row[] {
  const index = targetRows.findIndex((row, rowIndex) => row !== rows[rowIndex]);
  const updatedCount = index + 1;
  if (index === -1 || updatedCount >= Math.min(targetRows.length, MAX_STEP_COUNT))
    return targetRows;
  return [...targetRows.slice(0, updatedCount), ...rows.slice(updatedCount, targetRows.length)];
}
