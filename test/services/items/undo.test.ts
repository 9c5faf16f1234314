import { describe, expect, test } from 'vitest';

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

describe('undo of completing a repeating task', () => {
  const STEPS = [{ id: 'fill', text: 'Fill the can', done: true }];

  async function completeRepeatingTask() {
    const app = await createTestApp();
    const { tasks } = app.services;
    const { id } = await app.addTask('Water the plants', {
      dueAt: '2027-01-08',
      repeatRule: 'FREQ=DAILY',
      steps: STEPS,
    });
    app.platform.clock.advanceBy(1000);
    const { undo } = await tasks.completeTasks([id]);
    app.platform.clock.advanceBy(1000);
    return { tasks, id, undo };
  }

  test('restores the date and the steps after a note was typed', async () => {
    const { tasks, id, undo } = await completeRepeatingTask();
    await tasks.updateTask(id, { notes: 'rain water' });
    await undo();
    expect(await tasks.getTask(id)).toMatchObject({
      dueAt: '2027-01-08',
      steps: STEPS,
      notes: 'rain water',
    });
  });

  test('checks the steps again after one was renamed and one added', async () => {
    const { tasks, id, undo } = await completeRepeatingTask();
    const renamedStep = { id: 'fill', text: 'Fill the jug', done: false };
    const addedStep = { id: 'feed', text: 'Add feed', done: false };
    await tasks.updateTask(id, { steps: [renamedStep, addedStep] });
    await undo();
    expect((await tasks.getTask(id)).steps).toEqual([{ ...renamedStep, done: true }, addedStep]);
  });

  test.each(['2027-01-20', null])('keeps the date %s that was chosen since', async (dueAt) => {
    const { tasks, id, undo } = await completeRepeatingTask();
    const editedTask = await tasks.updateDueAt(id, dueAt);
    await undo();
    expect(await tasks.getTask(id)).toEqual({ ...editedTask, steps: STEPS, lastDoneAt: null });
  });
});

test('undo of a later action does not hide an edit from the undo of Make Task', async () => {
  const app = await createTestApp();
  const { suggestions, tasks } = app.services;
  const capture = await app.addTextCapture('milk');
  const sorting = await suggestions.convertCapturesToType([capture.id], 'task');
  const [{ id }] = sorting.result;
  app.platform.clock.advanceBy(1000);
  const completion = await tasks.completeTasks([id]);
  app.platform.clock.advanceBy(1000);
  await tasks.updateTask(id, { notes: 'oat' });
  await completion.undo();
  await expect(sorting.undo()).rejects.toThrow('edited');
});

test('undo of a move keeps the reminder of a date that was chosen since', async () => {
  const app = await createTestApp();
  const { tasks } = app.services;
  const { id } = await app.addTask('milk');
  const move = await tasks.rescheduleTasks([id], 'tomorrow');
  await tasks.updateDueAt(id, '2027-01-20');
  await move.undo();
  expect(await tasks.getTask(id)).toMatchObject({ dueAt: '2027-01-20', reminderOffsetMin: 0 });
});
