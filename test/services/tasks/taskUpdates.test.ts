import { describe, expect, test } from 'vitest';

import { createTestApp } from '@/test/support/testApp';

const DAILY_AT_EIGHT = {
  dueAt: '2027-01-05T08:00',
  repeatRule: 'FREQ=DAILY',
  repeatStart: '2027-01-05T08:00',
};

async function createFixture(fields = {}, now = '2027-01-08T10:20') {
  const app = await createTestApp({ now });
  const task = await app.addTask('Pay rent', fields);
  return { app, task, id: task.id, tasks: app.services.tasks };
}

describe('editing', () => {
  test.each([
    ['  ', 'A title is needed.'],
    ['a'.repeat(201), 'A title can have up to 200 characters.'],
  ])('refuses an invalid title (%#)', async (title, userMessage) => {
    const { tasks, id } = await createFixture();

    await expect(tasks.updateTask(id, { title })).rejects.toMatchObject({ userMessage });
  });

  test('a tag takes the spelling that is already in use', async () => {
    const { app, tasks, id } = await createFixture();
    await app.addMemory('Paint colour', { tags: ['Home'] });

    expect((await tasks.updateTask(id, { tags: ['#home', 'HOME'] })).tags).toEqual(['Home']);
  });

  test('the first due date reminds at time', async () => {
    const { tasks, id } = await createFixture();

    expect(await tasks.updateDueAt(id, '2027-01-09')).toMatchObject({ reminderOffsetMin: 0 });
  });

  test('a new due date unparks the task', async () => {
    const { tasks, id } = await createFixture({ parkedAt: '2027-01-07T10:00:00.000Z' });

    expect(await tasks.updateDueAt(id, '2027-01-09')).toMatchObject({ parkedAt: null });
  });
});

describe('completing', () => {
  test('moves the task to Done', async () => {
    const { tasks, id } = await createFixture();
    await tasks.completeTasks([id]);

    expect(await tasks.countSections()).toMatchObject({ noDate: 0, done: 1 });
  });

  test('reopening moves it back', async () => {
    const { tasks, id } = await createFixture({ doneAt: '2027-01-07T10:00:00.000Z' });
    await tasks.reopenTasks([id]);

    expect(await tasks.countSections()).toMatchObject({ noDate: 1, done: 0 });
  });

  test('a repeating task moves to its next round', async () => {
    const { tasks, id } = await createFixture(DAILY_AT_EIGHT);
    await tasks.completeTasks([id]);

    expect(await tasks.getTask(id)).toMatchObject({
      dueAt: '2027-01-09T08:00',
      doneAt: null,
      lastDoneAt: '2027-01-08T10:20:00.000Z',
    });
  });

  test.each([{}, DAILY_AT_EIGHT])('undo restores a task with %o exactly', async (fields) => {
    const { tasks, task, id } = await createFixture(fields);
    const { undo } = await tasks.completeTasks([id]);
    await undo();

    expect(await tasks.getTask(id)).toEqual(task);
  });

  test('ignores a task in Trash', async () => {
    const { tasks, task, id } = await createFixture({ deletedAt: '2027-01-07T10:00:00.000Z' });
    await tasks.completeTasks([id]);

    expect(await tasks.getTask(id)).toEqual(task);
  });
});

describe('rescheduling', () => {
  test.each([
    ['2027-01-02', 'today', '2027-01-08'],
    ['2027-01-02T09:00:00.000Z', 'today', '2027-01-08'],
    ['2027-01-02T18:00:00.000Z', 'today', '2027-01-08T18:00:00.000Z'],
    ['2027-01-02T09:00:00.000Z', 'tomorrow', '2027-01-09T09:00:00.000Z'],
    ['2027-01-02', 'noDate', null],
  ])('%s moved to %s is due %s', async (dueAt, target, expectedDueAt) => {
    const { tasks, id } = await createFixture({ dueAt });
    await tasks.rescheduleTasks([id], target);

    expect(await tasks.getTask(id)).toMatchObject({ dueAt: expectedDueAt });
  });

  test.each([
    ['today', '2027-01-08T10:20', '2027-01-08T11:00'],
    ['today', '2027-01-08T23:20', '2027-01-08T23:59'],
    ['tomorrow', '2027-01-08T10:20', '2027-01-09T08:00'],
    ['noDate', '2027-01-08T10:20', '2027-01-09T08:00'],
  ])('a repeating task moved to %s at %s keeps its rule', async (target, now, expectedDueAt) => {
    const { tasks, id } = await createFixture(DAILY_AT_EIGHT, now);
    await tasks.rescheduleTasks([id], target);

    expect(await tasks.getTask(id)).toMatchObject({ ...DAILY_AT_EIGHT, dueAt: expectedDueAt });
  });

  test('moving all overdue tasks covers more than one page and no other section', async () => {
    const { app, tasks } = await createFixture({ dueAt: '2027-01-08' });
    for (let index = 0; index < 45; index++) await app.addTask('late', { dueAt: '2027-01-02' });
    await tasks.rescheduleOverdueTasks('tomorrow');

    expect(await tasks.countSections()).toMatchObject({ overdue: 0, today: 1, upcoming: 45 });
  });
});
