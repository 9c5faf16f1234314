import { expect, test } from 'vitest';

import { createTestApp } from '@/test/support/testApp';

const TASK_FIELDS = {
  notes: 'by post',
  dueAt: '2027-02-01',
  steps: [{ id: '1', text: 'photos', done: true }],
};

test('a task keeps its steps and due date as text in the memory', async () => {
  const app = await createTestApp();
  const { id } = await app.addTask('passport', TASK_FIELDS);
  const { result } = await app.services.conversion.convertTaskToMemory(id);
  expect(result.body).toBe('by post\n\n☑ photos\n\nDue Mon 1 Feb 2027');
});

test('a task keeps its repeat as text in the memory', async () => {
  const app = await createTestApp();
  const { id } = await app.addTask('bins', { dueAt: '2027-02-01', repeatRule: 'FREQ=WEEKLY' });
  const { result } = await app.services.conversion.convertTaskToMemory(id);
  expect(result.body).toBe('Due Mon 1 Feb 2027 · Every Monday');
});

test('undo of a conversion restores the exact task', async () => {
  const app = await createTestApp();
  const task = await app.addTask('passport', TASK_FIELDS);
  await (await app.services.conversion.convertTaskToMemory(task.id)).undo();
  expect(await app.services.tasks.getTask(task.id)).toEqual(task);
  expect(await app.services.memories.countMemories()).toBe(0);
});

test('notes over the body limit continue in a further memory', async () => {
  const app = await createTestApp();
  const notes = 'word '.repeat(3000).trim();
  await app.services.conversion.convertTaskToMemory((await app.addTask('essay', { notes })).id);
  const { items } = await app.services.memories.listMemories(null);
  expect(items.map((memory) => memory.title)).toEqual(['essay', 'essay (2)']);
  expect(items.map((memory) => memory.body).join(' ')).toBe(notes);
});

test('a memory becomes a task with the same text and tags', async () => {
  const app = await createTestApp();
  const { id } = await app.addMemory('paint', { body: 'sage green', tags: ['home'] });
  await app.services.conversion.convertMemoryToTask(id);
  expect(await app.services.tasks.getTask(id)).toMatchObject({
    title: 'paint',
    notes: 'sage green',
    tags: ['home'],
  });
});
