import { describe, expect, test } from 'vitest';

import { createReminderApp, NOON } from './reminderApp';

const NUDGING = { dueAt: NOON, nudgeIntervalMin: 30 };
const DAY_BEFORE = { dueAt: '2027-01-09T12:00:00.000Z', reminderOffsetMin: 1440 };
const DAILY_ALL_DAY = { dueAt: '2027-01-09', repeatRule: 'FREQ=DAILY' };
const DAILY_TIMED = { dueAt: '2027-01-09T15:00', repeatRule: 'FREQ=DAILY' };
const SUNDAY_AFTERNOON = '2027-01-10T14:05';

async function createFixture(fields, time) {
  const app = await createReminderApp();
  const { id } = await app.addTask('Pills', fields);
  await app.advanceTo(time);
  return {
    app,
    id,
    moveTask: (target) => app.services.tasks.rescheduleTasks([id], target),
    listNextAlarms: async () => (await app.listAlarmTimes()).slice(0, 2),
  };
}

describe('Today, when the new reminder time has passed', () => {
  test.each([
    ['a timed task', {}],
    ['an all-day task', { dueAt: '2027-01-09' }],
    ['an all-day repeat', { dueAt: '2027-01-09', repeatRule: 'FREQ=WEEKLY' }],
    ['a repeat from completion', { ...DAILY_ALL_DAY, repeatFromDone: true }],
  ])('keeps nudging for %s', async (_, fields) => {
    const fixture = await createFixture({ ...NUDGING, ...fields }, SUNDAY_AFTERNOON);
    await fixture.moveTask('today');
    expect(await fixture.listNextAlarms()).toEqual(['01-10 14:35', '01-10 15:05']);
  });

  test('keeps nudging when applied to all overdue tasks', async () => {
    const { app, listNextAlarms } = await createFixture(NUDGING, SUNDAY_AFTERNOON);
    await app.services.tasks.rescheduleOverdueTasks('today');
    expect(await listNextAlarms()).toEqual(['01-10 14:35', '01-10 15:05']);
  });

  test.each([
    ['an overdue task', {}, '2027-01-10'],
    ['an upcoming task', { dueAt: '2027-01-12' }, '2027-01-10'],
    ['an overdue timed repeat', { repeatRule: 'FREQ=WEEKLY' }, '2027-01-10T12:00'],
  ])('keeps nudging when picked in the editor of %s', async (_, fields, dueAt) => {
    const fixture = await createFixture({ ...NUDGING, ...fields }, SUNDAY_AFTERNOON);
    await fixture.app.services.tasks.updateDueAt(fixture.id, dueAt);
    expect(await fixture.listNextAlarms()).toEqual(['01-10 14:35', '01-10 15:05']);
  });

  test('does not nudge in quiet hours', async () => {
    const { moveTask, listNextAlarms } = await createFixture(NUDGING, '2027-01-10T21:45');
    await moveTask('today');
    expect(await listNextAlarms()).toEqual(['01-11 08:00', '01-11 08:30']);
  });

  test('Undo restores the earlier nudges', async () => {
    const { app, moveTask, listNextAlarms } = await createFixture(NUDGING, SUNDAY_AFTERNOON);
    const { undo } = await moveTask('today');
    await app.reconcileReminders();
    await undo();
    expect(await listNextAlarms()).toEqual(['01-10 14:30', '01-10 15:00']);
  });

  test.each([
    ['an overdue task', { dueAt: NOON }],
    ['an overdue repeat', DAILY_ALL_DAY],
    ['a repeat that is already due today', { ...DAILY_ALL_DAY, dueAt: '2027-01-10' }],
  ])('keeps the snooze of %s', async (_, fields) => {
    const { app, moveTask } = await createFixture(fields, SUNDAY_AFTERNOON);
    await app.pressAction('Pills', 'snooze');
    await moveTask('today');
    expect((await app.listAlarmTimes())[0]).toBe('01-10 14:15');
  });

  test('rings an hour later for a task that had not rung yet', async () => {
    const { app, moveTask } = await createFixture({ dueAt: '2027-01-12' }, SUNDAY_AFTERNOON);
    await moveTask('today');
    expect(await app.listAlarmTimes()).toEqual(['01-10 15:05']);
  });

  test.each([
    ['has rung and does not nudge', { dueAt: NOON }],
    ['has its reminder off', { ...NUDGING, reminderOffsetMin: null }],
  ])('sets no alarm for a task that %s', async (_, fields) => {
    const { app, moveTask } = await createFixture(fields, SUNDAY_AFTERNOON);
    await moveTask('today');
    expect(await app.listAlarmTimes()).toEqual([]);
  });
});

describe('an edit of the due date sets no alarm', () => {
  test('when a nudging task gets a date in the past', async () => {
    const { app, id } = await createFixture(NUDGING, SUNDAY_AFTERNOON);
    await app.services.tasks.updateDueAt(id, '2027-01-09');
    expect(await app.listAlarmTimes()).toEqual([]);
  });

  test('when a task without nudges gets a reminder time in the past', async () => {
    const { app, id } = await createFixture({ dueAt: '2027-01-12' }, SUNDAY_AFTERNOON);
    await app.services.tasks.updateDueAt(id, '2027-01-10');
    expect(await app.listAlarmTimes()).toEqual([]);
  });
});

describe('an early reminder that has passed rings at the due time', () => {
  test.each([
    ['today', '2027-01-10T10:00', '01-10 12:00'],
    ['tomorrow', SUNDAY_AFTERNOON, '01-11 12:00'],
  ])('after a move to %s', async (target, time, expectedAlarm) => {
    const { app, moveTask } = await createFixture(DAY_BEFORE, time);
    await moveTask(target);
    expect(await app.listAlarmTimes()).toEqual([expectedAlarm]);
  });

  test.each([
    ['completed', (tasks, id) => tasks.completeTasks([id])],
    ['skipped', (tasks, id) => tasks.rescheduleTasks([id], 'noDate')],
  ])('after a repeat from completion is %s', async (_, closeRound) => {
    const fields = { ...DAY_BEFORE, repeatRule: 'FREQ=DAILY', repeatFromDone: true };
    const { app, id } = await createFixture(fields, SUNDAY_AFTERNOON);
    await closeRound(app.services.tasks, id);
    expect(await app.listAlarmTimes()).toEqual(['01-11 12:00']);
  });
});

describe.each([
  ['in the list', ({ app, id }) => app.services.tasks.completeTasks([id])],
  ['on the notification', ({ app }) => app.pressAction('Pills', 'done')],
])('a daily repeat from completion that is ticked %s a day early', (_, completeTask) => {
  async function createCompletedFixture() {
    const repeat = { repeatRule: 'FREQ=DAILY', repeatFromDone: true, nudgeIntervalMin: 30 };
    const fixture = await createFixture({ ...DAY_BEFORE, ...repeat }, '2027-01-08T12:05');
    await completeTask(fixture);
    await fixture.app.reconcileReminders();
    return fixture;
  }

  test('leaves the shade', async () => {
    const { app } = await createCompletedFixture();
    expect(app.listShadeTitles()).toEqual([]);
  });

  test('next rings at its due time, which is unchanged', async () => {
    const { listNextAlarms } = await createCompletedFixture();
    expect(await listNextAlarms()).toEqual(['01-09 12:00', '01-09 12:30']);
  });
});

test.each([
  ['FREQ=DAILY', '2027-01-10T12:00'],
  ['FREQ=WEEKLY', '2027-01-16T12:00'],
])(
  '%s from completion that is skipped early counts from its due date',
  async (repeatRule, dueAt) => {
    const fields = { dueAt: '2027-01-09T12:00', repeatRule, repeatFromDone: true };
    const { app, id, moveTask } = await createFixture(fields, NOON);
    await moveTask('noDate');
    expect(await app.services.tasks.getTask(id)).toMatchObject({ dueAt });
  },
);

test('a twice-daily repeat from completion that is ticked late moves to a future round', async () => {
  const repeat = { repeatRule: 'FREQ=DAILY;BYHOUR=8,20', repeatFromDone: true };
  const fields = { ...repeat, dueAt: '2027-01-09T08:00' };
  const { app, id } = await createFixture(fields, '2027-01-09T21:00');
  await app.services.tasks.completeTasks([id]);
  expect(await app.listAlarmTimes()).toEqual(['01-10 08:00']);
});

describe.each([
  ['in the list', ({ moveTask }) => moveTask('tomorrow')],
  ['on the notification', ({ app }) => app.pressAction('Pills', 'tomorrow')],
])("Tomorrow %s for yesterday's all-day round", (_, moveToTomorrow) => {
  test.each([
    ['08:30', 0, '01-10 09:00'],
    ['09:30', 0, '01-11 09:00'],
    ['07:30', 60, '01-10 08:00'],
    ['08:30', 60, '01-11 08:00'],
  ])('at %s with offset %i rings next at %s', async (time, reminderOffsetMin, expectedAlarm) => {
    const fields = { ...DAILY_ALL_DAY, reminderOffsetMin };
    const fixture = await createFixture(fields, `2027-01-10T${time}`);
    await moveToTomorrow(fixture);
    expect((await fixture.listNextAlarms())[0]).toBe(expectedAlarm);
  });
});

test('Tomorrow makes an all-day repeat without a reminder due tomorrow', async () => {
  const fields = { ...DAILY_ALL_DAY, reminderOffsetMin: null };
  const { app, id, moveTask } = await createFixture(fields, '2027-01-10T08:30');
  await moveTask('tomorrow');
  expect((await app.services.tasks.getTask(id)).dueAt).toBe('2027-01-11');
});

describe("Today, after the early reminder of tomorrow's round", () => {
  test('rings for the moved round, so Done closes only that one', async () => {
    const fields = { ...DAILY_TIMED, reminderOffsetMin: 1440 };
    const { app, id, moveTask } = await createFixture(fields, '2027-01-09T16:10');
    await moveTask('today');
    await app.advanceTo('2027-01-09T17:01');
    await app.pressAction('Pills', 'done');
    expect((await app.services.tasks.getTask(id)).dueAt).toBe('2027-01-10T15:00');
  });

  test('leaves the nudges of an all-day repeat as they are', async () => {
    const fields = { ...NUDGING, ...DAILY_ALL_DAY, reminderOffsetMin: 1440 };
    const { moveTask, listNextAlarms } = await createFixture(fields, SUNDAY_AFTERNOON);
    await moveTask('today');
    expect(await listNextAlarms()).toEqual(['01-10 14:30', '01-10 15:00']);
  });
});

describe('Today in quiet hours', () => {
  test.each([
    [0, ['01-09 23:00', '01-10 15:00']],
    [10, ['01-09 22:50', '01-10 14:50']],
    [60, ['01-09 23:00', '01-10 14:00']],
  ])('still rings that day, at offset %i', async (offsetMin, expectedAlarms) => {
    const fields = { ...DAILY_TIMED, reminderOffsetMin: offsetMin };
    const { moveTask, listNextAlarms } = await createFixture(fields, '2027-01-09T22:30');
    await moveTask('today');
    expect(await listNextAlarms()).toEqual(expectedAlarms);
  });

  test.each([
    ['2027-01-08T23:45', 'FREQ=DAILY', ['01-09 23:45', '01-10 23:45']],
    ['2027-01-09T15:00', 'FREQ=HOURLY', ['01-09 23:00', '01-10 00:00']],
  ])('rings at the chosen times of %s %s', async (dueAt, repeatRule, expectedAlarms) => {
    const fixture = await createFixture({ dueAt, repeatRule }, '2027-01-09T22:30');
    await fixture.moveTask('today');
    expect(await fixture.listNextAlarms()).toEqual(expectedAlarms);
  });
});

describe('the wording of an alarm', () => {
  test.each([
    ['Due today', { dueAt: '2027-01-12' }, SUNDAY_AFTERNOON],
    ['Due now', DAY_BEFORE, '2027-01-10T10:00'],
    ['Still to do', { dueAt: '2027-01-12' }, '2027-01-10T21:30'],
  ])('is "%s" after a move', async (expectedBody, fields, time) => {
    const { app, id, moveTask } = await createFixture(fields, time);
    await moveTask('today');
    expect((await app.services.tasks.getTask(id)).snoozeFromButton).toBe(false);
    await app.advanceTo('2027-01-11T08:01');
    expect(app.findPresented('Pills').payload.body).toBe(expectedBody);
  });

  test('is "Back from snooze" once the alarm of a move is snoozed', async () => {
    const { app, id, moveTask } = await createFixture({ dueAt: '2027-01-12' }, SUNDAY_AFTERNOON);
    await moveTask('today');
    await app.advanceTo('2027-01-10T15:06');
    await app.pressAction('Pills', 'snooze');
    expect((await app.services.tasks.getTask(id)).snoozeFromButton).toBe(true);
    await app.advanceTo('2027-01-10T15:17');
    expect(app.findPresented('Pills').payload.body).toBe('Back from snooze');
  });
});
