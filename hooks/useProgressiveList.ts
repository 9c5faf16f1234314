import { startTransition, useEffect, useState } from 'react';

import { findOutdatedIndex, stepTowardRows } from '@/utils/progressiveRows';

import type { PagedList } from './usePagedList';

/**
 * Follows `list` from the top, one row per render, so that a keystroke never waits for a whole
 * screen of rows. Key the rows by index: between steps, an item can be listed twice.
 */
export function useProgressiveList<Row>(list: PagedList<Row>): PagedList<Row> {
  const targetRows = list.items;
  const [rows, setRows] = useState<Row[]>([]);

  useEffect(() => {
    if (rows !== targetRows) startTransition(() => setRows(stepTowardRows(rows, targetRows)));
  }, [rows, targetRows]);

  if (findOutdatedIndex(rows, targetRows) === -1) return list;
  return {
    ...list,
    items: rows,
    status: rows.length === 0 ? 'pending' : list.status,
    // The end of an incomplete list is not the end of its page.
    loadMore: () => undefined,
  };
}
