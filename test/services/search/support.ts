import { expect } from 'vitest';

import { insertItems } from '@/services/items/itemWrite.repository';
import { buildSearchPreview } from '@/services/search/searchPreview';
import { createTestApp } from '@/test/support/testApp';
import { getItemTitle } from '@/utils/items';

/** Each entry is a title or a `[title, body]` pair. Later entries are newer. */
export async function createLibrary(entries) {
  const app = await createTestApp();
  const memories = entries.flatMap((entry) => {
    const [title, body] = [entry].flat();
    return app.services.itemFactory.buildMemories({ type: 'memory', title, body });
  });
  await app.services.database.runTransaction((writer) => insertItems(writer, memories));
  return app;
}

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
