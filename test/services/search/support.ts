import { getItemTitle } from '@/utils/items';

export async function searchTitles(app, query, options) {
  const { results } = await app.services.search.searchItems(query, options);
  return results.map((result) => getItemTitle(result.item));
}
