import { expect, test } from 'vitest';

import { MAX_KEYWORD_MATCH_COUNT } from '@/services/related/relatedRules';
import { createTestApp } from '@/test/support/testApp';
import { getItemTitle } from '@/utils/items';

async function listRelatedTitles(app, item) {
  return (await app.services.related.listRelatedItems(item)).map(getItemTitle);
}

test('relates items of every type that share a title word', async () => {
  const app = await createTestApp();
  const task = await app.addTask('Call the dentist');
  await app.addMemory('Parking', { body: 'Free behind the dentist' });
  await app.addTextCapture('dentist moved');

  expect((await listRelatedTitles(app, task)).sort()).toEqual(['Parking', 'dentist moved']);
});

test('ranks an item that shares a tag and a word above one that shares only the tag', async () => {
  const app = await createTestApp();
  const task = await app.addTask('Service the boiler', { tags: ['Our flat'] });
  await app.addMemory('Boiler pressure', { tags: ['our flat'] });
  await app.addMemory('Paint colour', { tags: ['our flat'] });

  expect(await listRelatedTitles(app, task)).toEqual(['Boiler pressure', 'Paint colour']);
});

test('ignores stop words', async () => {
  const app = await createTestApp();
  const task = await app.addTask('Call the dentist about Friday');
  await app.addTask('Call the plumber about Friday');

  expect(await listRelatedTitles(app, task)).toEqual([]);
});

test('ignores a word that is common in the library', async () => {
  const app = await createTestApp();
  const task = await app.addTask('Meeting agenda');
  for (let index = 0; index <= MAX_KEYWORD_MATCH_COUNT; index++) await app.addTask('Meeting');

  expect(await listRelatedTitles(app, task)).toEqual([]);
});

test('excludes Trash', async () => {
  const app = await createTestApp();
  const task = await app.addTask('Call the dentist');
  await app.addMemory('Old dentist', { deletedAt: '2027-01-08T09:00:00.000Z' });

  expect(await listRelatedTitles(app, task)).toEqual([]);
});

test('treats FTS5 syntax in a title or tag as text', async () => {
  const app = await createTestApp();
  const task = await app.addTask('"boiler NEAR( title:*', { tags: ['a"b', '***'] });
  await app.addMemory('boiler');

  expect(await listRelatedTitles(app, task)).toEqual(['boiler']);
});

test('suggestMemories lists related memories before recent ones', async () => {
  const app = await createTestApp();
  await app.addMemory('Gift ideas', { createdAt: '2026-01-01T10:00:00.000Z' });
  await app.addMemory('Wi-Fi password');
  await app.addTask('Wrap the gift');
  const capture = await app.addTextCapture('gift for Mum: a teapot');

  const memories = await app.services.related.suggestMemories(capture, 6);
  expect(memories.map(getItemTitle)).toEqual(['Gift ideas', 'Wi-Fi password']);
});
