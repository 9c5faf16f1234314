import fc from 'fast-check';
import { expect, test } from 'vitest';

import { SEARCH_PAGE_SIZE } from '@/services/search/search.service';
import { buildSearchPreview, deduplicateResults } from '@/services/search/searchPreview';
import { createTestApp } from '@/test/support/testApp';

import { createLibrary, getHighlights, searchTitles } from './support';

const SINGLE_PAGE_LIMIT = 1000;

async function addSplitCapture(app, text, tasks) {
  const { id } = await app.addTextCapture(text);
  await app.services.captures.convertCaptures([id], () =>
    tasks.map((task) => ({ type: 'task', ...task })),
  );
}

const buildTitles = (text, count) =>
  Array.from({ length: count }, (_, index) => `${text} ${100 + index}`);

/** The items that the Search screen lists after each page. */
async function readListsByPage(app, query) {
  let page = await app.services.search.searchItems(query);
  const results = [...page.results];
  const lists = [deduplicateResults(results)];
  while (page.nextOffset !== null) {
    page = await app.services.search.listMoreResults(query, null, page.nextOffset);
    results.push(...page.results);
    lists.push(deduplicateResults(results));
  }
  return lists.map((list) => list.map(({ item }) => item));
}

test('a capture at the end of a page is listed only as its best item', async () => {
  // "Buy milk" is the last match of the first page, and "Dentist" is the next.
  const app = await createLibrary(buildTitles('friday', SEARCH_PAGE_SIZE - 1));
  await addSplitCapture(app, 'dentist on friday, oh also buy milk', [
    { title: 'Dentist', dueAt: '2027-01-15' },
    { title: 'Buy milk' },
  ]);

  const lists = await readListsByPage(app, 'friday');

  const tasksByPage = lists.map((list) => list.filter((item) => item.type === 'task'));
  expect(tasksByPage).toMatchObject([[], [{ title: 'Dentist' }]]);
});

test('a capture with more items than a page has does not stop the paging', async () => {
  const app = await createTestApp();
  const tasks = buildTitles('pack', 100).map((title) => ({ title, dueAt: '2027-01-15' }));
  await addSplitCapture(app, 'pack it all on friday', tasks);

  const lists = await readListsByPage(app, 'friday');

  expect(lists.at(-1)).toHaveLength(100);
});

test('a list shorter than a page is filled', async () => {
  const app = await createTestApp();
  for (const title of buildTitles('dentist', 4)) {
    await addSplitCapture(app, `${title} on friday`, [{ title }]);
  }

  expect(await searchTitles(app, 'friday', { limit: 3 })).toHaveLength(3);
});

/** For "vet at", the short item ranks before the titles with "vet", and the long item after them. */
function addCaptureWithLongText(app) {
  return addSplitCapture(app, 'ring the vet, oh also lunch at noon', [
    { title: 'Lunch at noon' },
    { title: 'Phone call', notes: `${'filler '.repeat(50)}vet` },
  ]);
}

test('a better item on a later page replaces a listed item of its capture', async () => {
  const app = await createLibrary(buildTitles('vet', SEARCH_PAGE_SIZE));
  await addCaptureWithLongText(app);

  const lists = await readListsByPage(app, 'vet at');

  const tasksByPage = lists.map((list) => list.filter((item) => item.type === 'task'));
  expect(tasksByPage).toMatchObject([[{ title: 'Lunch at noon' }], [{ title: 'Phone call' }]]);
});

test('the first page compares items of a capture that are not adjacent', async () => {
  const app = await createLibrary(['vet']);
  await addCaptureWithLongText(app);

  expect(await searchTitles(app, 'vet at')).toEqual(['vet', 'Phone call']);
});

test('a full first page lists an item of a split capture that matches inside a word', async () => {
  const app = await createTestApp();
  for (const title of buildTitles('groom', SEARCH_PAGE_SIZE)) {
    await addSplitCapture(app, `brush ${title}`, [{ title }]);
  }
  await addSplitCapture(app, 'brush the dog, oh also new toothbrush', [
    { title: 'Brush the dog' },
    { title: 'New toothbrush' },
  ]);

  expect(await searchTitles(app, 'brush')).toContain('New toothbrush');
});

test('a later page lists an item of a split capture that has another form of the word', async () => {
  const app = await createLibrary(buildTitles('wifi', SEARCH_PAGE_SIZE));
  await addSplitCapture(app, 'pay wifi, oh also the wi-fi code', [
    { title: 'Pay wifi' },
    { title: 'Wi-Fi code' },
  ]);

  const lists = await readListsByPage(app, 'wifi');

  expect(lists.at(-1).map(({ title }) => title)).toContain('Wi-Fi code');
});

test('a later page highlights another form of the word', async () => {
  const app = await createLibrary([
    ['Batteries', 'one battery is flat'],
    ...buildTitles('battery', SEARCH_PAGE_SIZE),
  ]);

  const { results } = await app.services.search.listMoreResults('battery', null, SEARCH_PAGE_SIZE);

  expect(getHighlights(buildSearchPreview(results[0]).title)).toEqual(['Batteries']);
});

test('paging ends with the items that one large page lists', async () => {
  const words = ['plant', 'plants', 'eggplant', 'paint', 'garden', 'vet', 'milk', 'the', 'in'];
  const phraseArbitrary = fc
    .array(fc.constantFrom(...words), { minLength: 1, maxLength: 2 })
    .map((terms) => terms.join(' '));
  const taskArbitrary = fc.record({
    title: phraseArbitrary,
    dueAt: fc.constantFrom(null, '2027-01-15'),
  });
  const tasksArbitrary = fc.array(taskArbitrary, { minLength: 2, maxLength: 5 });
  const app = await createTestApp();
  for (const tasks of fc.sample(tasksArbitrary, { seed: 1, numRuns: 35 })) {
    await addSplitCapture(app, `${tasks.map(({ title }) => title).join(', ')} friday`, tasks);
  }
  const queryArbitrary = fc.oneof(
    phraseArbitrary,
    fc.constantFrom('friday', 'plnat', 'lant', 'vet friday', 'paint zzz', 'garden in'),
  );

  await fc.assert(
    fc.asyncProperty(queryArbitrary, async (query) => {
      const lists = await readListsByPage(app, query);
      const { results } = await app.services.search.searchItems(query, {
        limit: SINGLE_PAGE_LIMIT,
      });
      expect(lists.at(-1)).toEqual(results.map(({ item }) => item));
    }),
    { seed: 20270110, numRuns: 40 },
  );
});
