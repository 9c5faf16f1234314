import { describe, expect, test } from 'vitest';

import { createReminderApp, NOON } from './reminderApp';

const PARIS = 'Europe/Paris';

async function createFixture(fields, time) {
  const app = await createReminderApp();
  const { id } = await app.addTask('Pills', fields);
  await app.advanceTo(time);
  const { tasks } = app.services;
  return { app, id, tasks, getTask: () => tasks.getTask(id) };
}

describe('Done works on a notification that has the id of a handled one', () => {
  test("after travel to the east skips a move's alarm", async () => {
    const fields = {
      dueAt: '2027-01-09T11:00',
      repeatRule: 'FREQ=WEEKLY',
      reminderOffsetMin: 1440,
    };
    const { app, id, tasks, getTask } = await createFixture(fields, '2027-01-08T11:10');
    const handledEvent = await app.pressAction('Pills', 'snooze');
    await tasks.rescheduleTasks([id], 'today');
    await app.changeTimeZone(PARIS);
    const event = await app.pressAction('Pills', 'done');
    expect(event.id).toBe(handledEvent.id);
    expect((await getTask()).dueAt).toBe('2027-01-09T11:00');
  });

  test.each([
    ['as missed', '2027-01-08T12:20'],
    ['late', '2027-01-08T12:02'],
  ])('after travel to the east shows the next round %s', async (_kind, time) => {
    const fields = { dueAt: '2027-01-08T12:00', repeatRule: 'FREQ=HOURLY' };
    const { app, getTask } = await createFixture(fields, time);
    const handledEvent = await app.pressAction('Pills', 'done');
    await app.changeTimeZone(PARIS);
    const event = await app.pressAction('Pills', 'done');
    expect(event.id).toBe(handledEvent.id);
    expect((await getTask()).dueAt).toBe('2027-01-08T14:00');
  });

  test('after the clock is set back', async () => {
    const { app, id, tasks, getTask } = await createFixture({ dueAt: NOON }, NOON);
    const handledEvent = await app.pressAction('Pills', 'done');
    app.platform.clock.setTime('2027-01-08T11:00');
    await tasks.reopenTasks([id]);
    await app.advanceTo(NOON);
    const event = await app.pressAction('Pills', 'done');
    expect(event.id).toBe(handledEvent.id);
    expect((await getTask()).doneAt).toBe(NOON);
  });
});

test('a repeated press changes nothing after travel shows a notification with another id', async () => {
  const fields = { dueAt: '2027-01-08T12:00', repeatRule: 'FREQ=HOURLY' };
  const { app, getTask } = await createFixture(fields, '2027-01-08T12:02');
  const handledEvent = await app.pressAction('Pills', 'snooze');
  await app.advanceTo('2027-01-08T12:30');
  await app.changeTimeZone('Europe/Athens');
  const expected = await getTask();
  await app.services.reminders.handleAction(handledEvent);
  expect(await getTask()).toEqual(expected);
});
