import { expect } from 'vitest';

import { buildSearchPreview } from '@/services/search/searchPreview';
import { getItemTitle } from '@/utils/items';

export async function searchTitles(app, query, options) {
  const { results } = await app.services.search.searchItems(query, options);
  return results.map((result) => getItemTitle(result.item));
}

/** The first page behind the "more in Trash" link. */
export async function searchTrashTitles(app, query, options) {
  const { trashFilter } = await app.services.search.searchItems(query, options);
  const { items } = await app.services.search.listTrashMatches(trashFilter, null);
  return items.map((item) => getItemTitle(item));
}

export async function getFirstPreview(app, query) {
  const { results } = await app.services.search.searchItems(query);
  expect(results).toHaveLength(1);
  return buildSearchPreview(results[0]);
}

export const getHighlights = (segments) =>
  segments.filter((segment) => segment.isMatch).map((segment) => segment.text);

export const queryRows = (app, sql) =>
  app.services.database.runRead((reader) => reader.queryRows(sql));
