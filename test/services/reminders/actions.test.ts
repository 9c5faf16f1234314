import { describe, expect, test } from 'vitest';

import { createReminderApp, NOON } from './reminderApp';

const DAILY = { dueAt: '2027-01-08T11:00', repeatRule: 'FREQ=DAILY' };

async function createAppWithReminder(fields, time) {
  const app = await createReminderApp();
  const { id } = await app.addTask('Pills', fields);
  await app.advanceTo(time);
  return { app, id, getTask: () => app.services.tasks.getTask(id) };
}

describe('Done', () => {
  test('completes the task and clears the notification', async () => {
    const { app, getTask } = await createAppWithReminder({ dueAt: NOON }, NOON);
    await app.pressAction('Pills', 'done');
    expect((await getTask()).doneAt).toBe(NOON);
    expect(app.listShadeTitles()).toEqual([]);
  });

  test('completes the announced round along with the earlier ones', async () => {
    const fields = { ...DAILY, reminderOffsetMin: 10 };
    const { app, getTask } = await createAppWithReminder(fields, '2027-01-10T10:52');
    await app.pressAction('Pills', 'done');
    expect((await getTask()).dueAt).toBe('2027-01-11T11:00');
  });

  test('does not complete a second round after the first was ticked in the app', async () => {
    const { app, id, getTask } = await createAppWithReminder(DAILY, NOON);
    const request = app.findPresented('Pills');
    await app.services.tasks.completeTasks([id]);
    await app.services.reminders.handleAction({ ...request, action: 'done' });
    expect((await getTask()).dueAt).toBe('2027-01-09T11:00');
  });
});

describe.each([
  ["a notification's Done", (app) => app.pressAction('Pills', 'done')],
  ['completeTasks', (app, id) => app.services.tasks.completeTasks([id])],
])("%s on yesterday's all-day round", (_name, completeTask) => {
  test.each([
    ['00:20', 0, '01-10 09:00'],
    ['09:20', 0, '01-11 09:00'],
    ['07:50', 60, '01-10 08:00'],
    ['08:10', 60, '01-11 08:00'],
  ])(
    'at %s with offset %i moves to the round that rings at %s',
    async (clockTime, reminderOffsetMin, expectedAlarm) => {
      const fields = { dueAt: '2027-01-09', repeatRule: 'FREQ=DAILY', reminderOffsetMin };
      const { app, id } = await createAppWithReminder(fields, `2027-01-10T${clockTime}`);
      await completeTask(app, id);
      expect((await app.services.tasks.getTask(id)).dueAt).toBe(
        `2027-${expectedAlarm.slice(0, 5)}`,
      );
      expect((await app.listAlarmTimes())[0]).toBe(expectedAlarm);
    },
  );
});

describe('Snooze', () => {
  test('rings again without moving the due date', async () => {
    const { app, getTask } = await createAppWithReminder({ dueAt: NOON }, NOON);
    await app.pressAction('Pills', 'snooze');
    expect(await app.listAlarmTimes()).toEqual(['01-08 12:10']);
    expect((await getTask()).dueAt).toBe(NOON);
  });

  test('survives a full reschedule, and the next round rings with the app unopened', async () => {
    const { app, id } = await createAppWithReminder(DAILY, '2027-01-08T11:00');
    await app.pressAction('Pills', 'snooze');
    await app.advanceWithoutProcessTo('2027-01-08T11:01');
    await app.advanceTo('2027-01-08T11:15');
    await app.services.tasks.completeTasks([id]);
    await app.advanceWithoutProcessTo('2027-01-09T12:00');
    expect(app.listDeliveryTimes()).toEqual(['01-08 11:00', '01-08 11:10', '01-09 11:00']);
  });
});

describe('Tomorrow', () => {
  test('keeps the rounds before the same time tomorrow', async () => {
    const fields = { dueAt: '2027-01-08T18:00', repeatRule: 'FREQ=HOURLY;INTERVAL=8' };
    const { app } = await createAppWithReminder(fields, '2027-01-08T18:00');
    await app.pressAction('Pills', 'tomorrow');
    expect((await app.listAlarmTimes()).slice(0, 3)).toEqual([
      '01-09 02:00',
      '01-09 10:00',
      '01-09 18:00',
    ]);
  });

  test("on an overdue round in the list keeps today's round", async () => {
    const { app, id } = await createAppWithReminder(DAILY, '2027-01-09T08:00');
    await app.services.tasks.rescheduleTasks([id], 'tomorrow');
    expect((await app.listAlarmTimes())[0]).toBe('01-09 11:00');
  });

  test.each([
    ['a timed task', { dueAt: NOON }, '2027-01-09T12:00:00.000Z', '01-09 12:00'],
    [
      'an early reminder',
      { dueAt: NOON, reminderOffsetMin: 60 },
      '2027-01-09T12:00:00.000Z',
      '01-09 11:00',
    ],
    ['a weekly task', { ...DAILY, repeatRule: 'FREQ=WEEKLY' }, '2027-01-09T11:00', '01-09 11:00'],
    [
      'a task already due tomorrow',
      { dueAt: '2027-01-09T11:00:00.000Z', reminderOffsetMin: 1440 },
      '2027-01-09T11:00:00.000Z',
      '01-09 11:00',
    ],
  ])('%s is due and rings tomorrow', async (_, fields, expectedDueAt, expectedAlarm) => {
    const { app, getTask } = await createAppWithReminder(fields, NOON);
    await app.pressAction('Pills', 'tomorrow');
    expect((await getTask()).dueAt).toBe(expectedDueAt);
    expect((await app.listAlarmTimes())[0]).toBe(expectedAlarm);
  });

  test('an all-day task stays all-day', async () => {
    const { app, getTask } = await createAppWithReminder(
      { dueAt: '2027-01-09' },
      '2027-01-09T09:00',
    );
    await app.pressAction('Pills', 'tomorrow');
    expect((await getTask()).dueAt).toBe('2027-01-10');
  });
});

describe.each(['done', 'snooze', 'tomorrow'])('%s', (action) => {
  test('changes nothing when it is delivered again later', async () => {
    const { app, getTask } = await createAppWithReminder(DAILY, NOON);
    const event = await app.pressAction('Pills', action);
    const expected = await getTask();
    await app.advanceWithoutProcessTo('2027-01-09T08:00');
    await app.services.reminders.handleAction(event);
    expect(await getTask()).toEqual(expected);
  });

  test('leaves a trashed task untouched', async () => {
    const { app, id, getTask } = await createAppWithReminder({ dueAt: NOON }, NOON);
    const request = app.findPresented('Pills');
    await app.services.trash.moveToTrash([id]);
    const expected = await getTask();
    await app.services.reminders.handleAction({ ...request, action });
    expect(await getTask()).toEqual(expected);
  });
});

test('Done from the listener and the headless task at once completes one round', async () => {
  const { app, getTask } = await createAppWithReminder(DAILY, NOON);
  const event = { ...app.findPresented('Pills'), action: 'done' };
  app.platform.notifier.emitAction(event);
  await app.services.reminders.handleAction(event);
  expect((await getTask()).dueAt).toBe('2027-01-09T11:00');
});

test("tomorrow's round rings although today's was never ticked", async () => {
  const { app } = await createAppWithReminder(DAILY, NOON);
  await app.advanceWithoutProcessTo('2027-01-10T12:00');
  expect(app.listDeliveryTimes()).toEqual(['01-08 11:00', '01-09 11:00', '01-10 11:00']);
});
