import { expect, test } from 'vitest';

import { PAGE_SIZE } from '@/constants/limits';
import { SEARCH_PAGE_SIZE } from '@/services/search/search.service';
import { createTestApp } from '@/test/support/testApp';

import { searchTrashTitles } from './support';

async function addTrashedTask(app, title) {
  await app.services.trash.moveToTrash([(await app.addTask(title)).id]);
}

async function expectCountedAndListed(app, query, options, expectedTitles) {
  const { trashCount } = await app.services.search.searchItems(query, options);
  expect(trashCount).toBe(expectedTitles.length);
  expect((await searchTrashTitles(app, query, options)).sort()).toEqual(expectedTitles);
}

test('only trashed items of the chosen type are counted and listed', async () => {
  const app = await createTestApp();
  await app.addTask('milk kept');
  await addTrashedTask(app, 'milk trashed');
  await app.services.trash.moveToTrash([(await app.addMemory('milk memory')).id]);

  await expectCountedAndListed(app, 'milk', { type: 'task' }, ['milk trashed']);
});

test('the list agrees with the count when literal matches fill the page', async () => {
  const app = await createTestApp();
  await app.addTask('oat milk');
  await app.addTask('soy milk');
  await addTrashedTask(app, 'milk trashed');
  await addTrashedTask(app, 'buttermilk');

  await expectCountedAndListed(app, 'milk', { limit: 1 }, ['milk trashed']);
});

test('the list agrees with the count for the items of a split capture', async () => {
  const app = await createTestApp();
  const { id } = await app.addTextCapture('call the vet, oh also bin bags');
  const { result: items } = await app.services.captures.convertCaptures([id], () => [
    { type: 'task', title: 'Call the vet' },
    { type: 'task', title: 'Bin bags' },
  ]);
  await app.services.trash.moveToTrash(items.map((item) => item.id));

  await expectCountedAndListed(app, 'vet', {}, ['Bin bags', 'Call the vet']);
});

test.each(['blue kitchen paint', 'matt blue kitchen paint'])(
  'a partial match of "%s" is counted beside live partial matches',
  async (query) => {
    const app = await createTestApp();
    await app.addTask('kitchen paint');
    await addTrashedTask(app, 'blue paint');
    await addTrashedTask(app, 'blue socks');

    await expectCountedAndListed(app, query, {}, ['blue paint']);
  },
);

test.each(['blue kitchen paint', 'matt kitchen paint', 'matt blue paint', 'matt blue kitchen'])(
  'beside a live item that lacks one of four words, "%s" is counted but half of them is not',
  async (title) => {
    const app = await createTestApp();
    await app.addTask('buy blue kitchen paint');
    await addTrashedTask(app, title);
    await addTrashedTask(app, 'kitchen paint');

    await expectCountedAndListed(app, 'matt blue kitchen paint', {}, [title]);
  },
);

test('partial matches are not counted beside a full match in Trash', async () => {
  const app = await createTestApp();
  await addTrashedTask(app, 'gate code');
  await addTrashedTask(app, 'discount code');

  await expectCountedAndListed(app, 'gate code', {}, ['gate code']);
});

test('partial matches are not counted beside a live full match', async () => {
  const app = await createTestApp();
  await app.addTask('gate code');
  await addTrashedTask(app, 'discount code');

  expect((await app.services.search.searchItems('the gate code')).trashCount).toBe(0);
});

test('an item without the stop words of the query is counted', async () => {
  const app = await createTestApp();
  await app.addTask('call the dentist');
  await addTrashedTask(app, 'dentist Tuesday');

  await expectCountedAndListed(app, 'the dentist', {}, ['dentist Tuesday']);
});

test('corrections are not counted when literal matches fill the first page', async () => {
  const app = await createTestApp();
  for (let index = 0; index <= SEARCH_PAGE_SIZE; index++) await app.addTask(`brush ${index}`);
  await addTrashedTask(app, 'brush trashed');
  await addTrashedTask(app, 'rush hour');

  await expectCountedAndListed(app, 'brush', {}, ['brush trashed']);
});

test.each([
  ['priya.nair@acme.com', 'priya@acme.com'],
  ['明天去银行取钱', '去银行存钱'],
])('"%s" is counted for the words of the phrase "%s"', async (title, query) => {
  const app = await createTestApp();
  await addTrashedTask(app, title);

  await expectCountedAndListed(app, query, {}, [title]);
});

test('an item that joins two words of the query is counted', async () => {
  const app = await createTestApp();
  for (const title of ['400 metres', 'mg rover']) await app.addTask(title);
  await addTrashedTask(app, 'ibuprofen 400mg');

  await expectCountedAndListed(app, '400 mg', {}, ['ibuprofen 400mg']);
});

test('the pages list every match once', async () => {
  const app = await createTestApp();
  const { search } = app.services;
  for (let index = 0; index <= PAGE_SIZE; index++) await addTrashedTask(app, `milk ${index}`);
  const { trashFilter } = await search.searchItems('milk');

  const firstPage = await search.listTrashMatches(trashFilter, null);
  const lastPage = await search.listTrashMatches(trashFilter, firstPage.nextCursor);

  expect(lastPage).toMatchObject({ items: [{}], nextCursor: null });
  expect(new Set([...firstPage.items, ...lastPage.items].map(({ id }) => id)).size).toBe(
    PAGE_SIZE + 1,
  );
});
