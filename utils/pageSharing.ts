import { replaceEqualDeep } from '@tanstack/query-core';

import type { Page } from '@/types/items';

type RowPage = Page<{ id: string }, unknown>;

/** Replaces each row of `pages` with the previous object of the same id, if the two are equal. */
export function reuseUnchangedRows(previousPages: RowPage[], pages: RowPage[]): RowPage[] {
  const previousRows = new Map(
    previousPages.flatMap((page) => page.items).map((row) => [row.id, row]),
  );
  return pages.map((page) => ({
    ...page,
    items: page.items.map((row) => replaceEqualDeep(previousRows.get(row.id), row)),
  }));
}
