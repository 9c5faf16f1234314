import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createLibrary } from './support';

const WORDS = [
  'plant',
  'plants',
  'planet',
  'paint',
  'plan',
  'eggplant',
  'slant',
  'garden',
  'the',
  'in',
];
const ITEM_COUNT = 120;

const phraseArbitrary = fc
  .array(fc.constantFrom(...WORDS), { minLength: 1, maxLength: 2 })
  .map((terms) => terms.join(' '));
const queryArbitrary = fc.oneof(
  phraseArbitrary,
  fc.constantFrom('plnat', 'plat', 'lant', 'plane', 'gard', 'paint slant zzz'),
  fc.constantFrom('the plant', 'the plnat', 'paint slant garden zzz', 'plan the plant'),
  fc.constantFrom('plant in', 'in plnat', 'plant in garden', 'paint in plants'),
);

function createPlantLibrary() {
  const entryArbitrary = fc.tuple(phraseArbitrary, phraseArbitrary);
  return createLibrary(fc.sample(entryArbitrary, { seed: 1, numRuns: ITEM_COUNT }));
}

async function searchIds(app, query, limit) {
  const { results } = await app.services.search.searchItems(query, { limit });
  return results.map(({ id }) => id);
}

async function readAllPages(app, query) {
  let page = await app.services.search.searchItems(query);
  const results = [...page.results];
  while (page.nextOffset !== null) {
    page = await app.services.search.listMoreResults(query, null, page.nextOffset);
    results.push(...page.results);
  }
  return results.map(({ id }) => id);
}

test('a higher limit only appends results, each once', async () => {
  const app = await createPlantLibrary();

  await fc.assert(
    fc.asyncProperty(queryArbitrary, fc.integer({ min: 1, max: 100 }), async (query, limit) => {
      const allIds = [...new Set(await searchIds(app, query, ITEM_COUNT))];
      expect(await searchIds(app, query, limit)).toEqual(allIds.slice(0, limit));
    }),
    { seed: 20270108, numRuns: 150 },
  );
});

test('the pages hold every result once, in order', async () => {
  const app = await createPlantLibrary();

  await fc.assert(
    fc.asyncProperty(queryArbitrary, async (query) => {
      expect(await readAllPages(app, query)).toEqual(await searchIds(app, query, ITEM_COUNT));
    }),
    { seed: 20270109, numRuns: 60 },
  );
});

test('a later page has only items of the chosen type', async () => {
  const app = await createLibrary(['milk 1', 'milk 2']);
  const olderTask = await app.addTask('milk 3');
  await app.addTask('milk 4');

  const { results } = await app.services.search.listMoreResults('milk', 'task', 1);

  expect(results.map(({ id }) => id)).toEqual([olderTask.id]);
});
