/** Per match, the id of the capture whose text may be all that the item matches, or null. */
type CaptureIds = (string | null)[];

/** The first index of the adjacent items that have the same capture as the one at `index`. */
function findGroupStart(captureIds: CaptureIds, index: number): number {
  let start = index;
  while (captureIds[index] && captureIds[start - 1] === captureIds[index]) start -= 1;
  return start;
}

/**
 * The number of items on a page of up to `pageSize`, when `matchCount` are left. The last group may
 * continue beyond `pageSize`, so it moves to the next page unless it fills this one.
 */
export function countPageItems(
  captureIds: CaptureIds,
  pageSize: number,
  matchCount: number,
): number {
  if (matchCount <= pageSize || !captureIds[pageSize - 1]) return pageSize;
  const groupStart = findGroupStart(captureIds, pageSize - 1);
  return groupStart > 0 ? groupStart : pageSize;
}
