import { expect, test } from 'vitest';

import { createTestApp } from '@/test/support/testApp';

test('undo keeps a later edit of another field', async () => {
  const app = await createTestApp();
  const { id } = await app.addVoiceCapture();
  const deletion = await app.services.trash.moveToTrash([id]);
  await app.services.captures.editCaptureText(id, 'late transcript');
  await deletion.undo();
  expect(await app.services.captures.getCapture(id)).toMatchObject({
    deletedAt: null,
    transcript: 'late transcript',
  });
});

test('a second call of undo changes nothing', async () => {
  const app = await createTestApp();
  const { id } = await app.addTask('milk');
  const firstDeletion = await app.services.trash.moveToTrash([id]);
  await firstDeletion.undo();
  await app.services.trash.moveToTrash([id]);
  await firstDeletion.undo();
  expect(await app.services.trash.countTrash()).toBe(1);
});

test('undo does not revive a purged item', async () => {
  const app = await createTestApp();
  const { id } = await app.addTask('milk');
  const deletion = await app.services.trash.moveToTrash([id]);
  await app.services.trash.emptyTrash();
  await expect(deletion.undo()).rejects.toThrow('purged');
  expect(await app.services.tasks.getTask(id)).toBeNull();
});

test('undo refuses to drop a created item that was edited since', async () => {
  const app = await createTestApp();
  const capture = await app.addTextCapture('milk');
  const sorting = await app.services.captures.convertCaptures([capture.id], () => [
    { type: 'task', title: 'milk' },
  ]);
  app.platform.clock.advanceBy(1000);
  const editedTask = await app.services.tasks.updateTask(sorting.result[0].id, { notes: 'oat' });
  await expect(sorting.undo()).rejects.toThrow('edited');
  expect(await app.services.tasks.getTask(editedTask.id)).toEqual(editedTask);
});

test('undo refuses to overwrite words that were typed since', async () => {
  const app = await createTestApp();
  const { id } = await app.addMemory('Gate', { body: 'code 4417' });
  const capture = await app.addTextCapture('side door');
  const addition = await app.services.memories.appendCapture(id, capture.id);
  const [editedMemory] = await app.services.memories.updateMemory(id, { body: 'new code 9001' });
  await expect(addition.undo()).rejects.toThrow('edited');
  expect(await app.services.memories.getMemory(id)).toEqual(editedMemory);
});
