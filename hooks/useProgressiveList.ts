import { startTransition, useEffect, useState } from 'react';

import { stepTowardRows } from '@/utils/progressiveRows';

import type { PagedList } from './usePagedList';

/**
 * Follows `list` from the top, one row per render, so that a keystroke never waits for a whole
 * screen of rows. Key the rows by index: between steps, an item can be listed twice.
 */
export function useProgressiveList<Row>(list: PagedList<Row>): PagedList<Row> {
  const { items: targetRows, status, loadMore } = list;
  const [rows, setRows] = useState<Row[]>([]);
  const isComplete = rows === targetRows;

  useEffect(() => {
    if (rows !== targetRows) startTransition(() => setRows(stepTowardRows(rows, targetRows)));
  }, [rows, targetRows]);

  return {
    ...list,
    items: rows,
    status: rows.length === 0 && targetRows.length > 0 ? 'pending' : status,
    loadMore() {
      if (isComplete) loadMore();
    },
  };
}
