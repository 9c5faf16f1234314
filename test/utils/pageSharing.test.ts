import { expect, test } from 'vitest';

import { reuseUnchangedRows } from '@/utils/pageSharing';

const buildPages = (...rowsByPage) => rowsByPage.map((items) => ({ items, nextCursor: null }));

test('a row that moves to another page keeps its identity', () => {
  const row = { id: 'a', title: 'Milk' };
  const pages = reuseUnchangedRows(buildPages([row]), buildPages([{ id: 'b' }], [{ ...row }]));
  expect(pages[1].items[0]).toBe(row);
});

test('an edited row has its new values', () => {
  const editedRow = { id: 'a', title: 'Oat milk' };
  const pages = reuseUnchangedRows(
    buildPages([{ id: 'a', title: 'Milk' }]),
    buildPages([editedRow]),
  );
  expect(pages[0].items).toEqual([editedRow]);
});
