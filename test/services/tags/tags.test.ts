import { expect, test } from 'vitest';

import { normalizeTags } from '@/services/tags/tagNames';
import { createTestApp } from '@/test/support/testApp';

test('normalizeTags drops hash signs, blanks and case-insensitive duplicates', () => {
  expect(normalizeTags([' #Home ', 'home', '', '#', 'Ärzte', 'ärzte'])).toEqual(['Home', 'Ärzte']);
});

test('normalizeTags refuses a tag over the limit', () => {
  expect(() => normalizeTags(['x'.repeat(51)])).toThrow('exceeds maxTagLength 50');
});

test('a tag typed in another case takes the spelling in use', async () => {
  const app = await createTestApp();
  await app.addTask('first', { tags: ['Home'] });
  const { id } = await app.addMemory('second');
  const [memory] = await app.services.memories.updateMemory(id, { tags: ['HOME'] });
  expect(memory.tags).toEqual(['Home']);
});

test('memory tag counts exclude tasks and Trash', async () => {
  const app = await createTestApp();
  await app.addTask('task', { tags: ['home', 'work'] });
  await app.addMemory('kept', { tags: ['home'] });
  await app.services.trash.moveToTrash([(await app.addMemory('trashed', { tags: ['home'] })).id]);
  expect(await app.services.tags.listMemoryTags()).toEqual([{ name: 'home', count: 1 }]);
});

test('completions put prefix matches first', async () => {
  const app = await createTestApp();
  await app.addTask('task', { tags: ['homework', 'Work', 'cat'] });
  expect(await app.services.tags.listCompletions('WOR', [])).toEqual(['Work', 'homework']);
});

test('completions omit the tags already chosen', async () => {
  const app = await createTestApp();
  await app.addTask('task', { tags: ['Work', 'workout'] });
  expect(await app.services.tags.listCompletions('wor', ['workout'])).toEqual(['Work']);
});
