import { describe, expect, test } from 'vitest';

import { changeRepeat } from '@/services/repeats/taskSchedule';

import { createReminderApp, NOON } from './reminderApp';

const DAILY_DAY_BEFORE = {
  dueAt: '2027-01-09T15:00',
  repeatRule: 'FREQ=DAILY',
  reminderOffsetMin: 1440,
};
const HOURLY = { dueAt: '2027-01-08T11:00', repeatRule: 'FREQ=HOURLY' };

/** Presses `action` at `time` on the notification that is then in the shade. */
async function createFixture(fields, time, action = 'snooze', settings = {}) {
  const app = await createReminderApp({ settings });
  const { id } = await app.addTask('Pills', fields);
  await app.advanceTo(time);
  await app.pressAction('Pills', action);
  return { app, id, tasks: app.services.tasks };
}

describe("the snooze of the next round's early reminder", () => {
  const EXPECTED_ALARM = {
    time: '01-09 15:15',
    body: 'Back from snooze',
    round: '2027-01-10T15:00',
  };
  const createSnoozedFixture = () => createFixture(DAILY_DAY_BEFORE, '2027-01-09T15:05');

  test.each([
    ['ticked', (tasks, id) => tasks.completeTasks([id])],
    ['skipped', (tasks, id) => tasks.rescheduleTasks([id], 'noDate')],
    ['moved to tomorrow', (tasks, id) => tasks.rescheduleTasks([id], 'tomorrow')],
    ["given tomorrow's date", (tasks, id) => tasks.updateDueAt(id, '2027-01-10T15:00')],
  ])("stays when today's round is %s", async (_, closeRound) => {
    const { app, id, tasks } = await createSnoozedFixture();
    await closeRound(tasks, id);
    expect(await app.getNextAlarm()).toEqual(EXPECTED_ALARM);
  });

  test('stays when a new repeat starts at that round', async () => {
    const { app, id, tasks } = await createSnoozedFixture();
    const repeat = { repeatRule: 'FREQ=WEEKLY;BYDAY=SU' };
    const now = app.platform.clock.getNow();
    await tasks.updateSchedule(id, changeRepeat(await tasks.getTask(id), repeat, now));
    expect(await app.getNextAlarm()).toEqual(EXPECTED_ALARM);
  });

  test("stays when today's all-day round is ticked", async () => {
    const fields = { ...DAILY_DAY_BEFORE, dueAt: '2027-01-09' };
    const { app, id, tasks } = await createFixture(fields, '2027-01-09T09:05');
    await tasks.completeTasks([id]);
    expect(await app.getNextAlarm()).toMatchObject({ time: '01-09 09:15', round: '2027-01-10' });
  });

  test('stays when Tomorrow stops at that round', async () => {
    const repeatRule = 'FREQ=DAILY;BYHOUR=8,20';
    const fields = { dueAt: '2027-01-09T08:00', repeatRule, reminderOffsetMin: 60 };
    const { app, id, tasks } = await createFixture(fields, '2027-01-09T19:05');
    await tasks.rescheduleTasks([id], 'tomorrow');
    expect(await app.getNextAlarm()).toMatchObject({ time: '01-09 19:15' });
  });

  test('gives way to the alarm of a round that Today moves to the next hour', async () => {
    const { app, id, tasks } = await createSnoozedFixture();
    await tasks.rescheduleTasks([id], 'today');
    expect(await app.getNextAlarm()).toEqual({
      time: '01-09 16:00',
      body: 'Due now',
      round: '2027-01-09T16:00',
    });
  });

  test('ends when its own round is ticked', async () => {
    const { app, id, tasks } = await createSnoozedFixture();
    await tasks.completeTasks([id]);
    await tasks.completeTasks([id]);
    expect(await app.getNextAlarm()).toMatchObject({ time: '01-10 15:00', body: 'Due tomorrow' });
  });

  test('returns when that tick is undone', async () => {
    const { app, id, tasks } = await createSnoozedFixture();
    await tasks.completeTasks([id]);
    await (await tasks.completeTasks([id])).undo();
    expect(await app.getNextAlarm()).toEqual(EXPECTED_ALARM);
  });

  test('returns when a conversion to a Memory is undone', async () => {
    const { app, id } = await createSnoozedFixture();
    await (await app.services.conversion.convertTaskToMemory(id)).undo();
    expect(await app.getNextAlarm()).toEqual(EXPECTED_ALARM);
  });

  test('stays whole when an earlier move is undone', async () => {
    const app = await createReminderApp();
    const { id } = await app.addTask('Pills', { ...DAILY_DAY_BEFORE, dueAt: '2027-01-08T15:00' });
    await app.advanceTo('2027-01-08T16:00');
    const { undo } = await app.services.tasks.rescheduleTasks([id], 'tomorrow');
    await app.advanceTo('2027-01-09T15:05');
    await app.pressAction('Pills', 'snooze');
    await undo();
    expect(await app.getNextAlarm()).toEqual(EXPECTED_ALARM);
  });
});

test("Tomorrow on the next round's early reminder outlasts a tick of today's round", async () => {
  const fields = { ...DAILY_DAY_BEFORE, repeatRule: 'FREQ=WEEKLY;BYDAY=SA,SU' };
  const { app, id, tasks } = await createFixture(fields, '2027-01-09T15:05', 'tomorrow');
  await tasks.completeTasks([id]);
  expect(await app.getNextAlarm()).toEqual({
    time: '01-10 15:00',
    body: 'Due now',
    round: '2027-01-10T15:00',
  });
});

describe('a snooze that ends after the next round rings', () => {
  const createSnoozedFixture = (fields) =>
    createFixture({ ...HOURLY, ...fields }, '2027-01-08T11:30', 'snooze', { snoozeMin: 60 });

  test('clears its notification', async () => {
    const { app } = await createSnoozedFixture();
    expect(app.listShadeTitles()).toEqual([]);
  });

  test('pauses the nudges', async () => {
    const { app } = await createSnoozedFixture({ nudgeIntervalMin: 10 });
    expect((await app.getNextAlarm()).time).toBe('01-08 12:00');
  });

  test("leaves the next round's notification in the shade", async () => {
    const { app } = await createSnoozedFixture();
    await app.advanceTo('2027-01-08T12:01');
    expect(app.listShadeTitles()).toEqual(['Pills']);
  });
});

describe('the alarm of the Snooze button says "Back from snooze"', () => {
  test('when it ends at the due time', async () => {
    const { app } = await createFixture({ dueAt: NOON, reminderOffsetMin: 10 }, '2027-01-08T11:50');
    expect(await app.getNextAlarm()).toMatchObject({
      time: '01-08 12:00',
      body: 'Back from snooze',
    });
  });

  test('after the task gets a repeat', async () => {
    const { app, id, tasks } = await createFixture({ dueAt: NOON }, NOON);
    const repeat = { repeatRule: 'FREQ=DAILY' };
    await tasks.updateSchedule(id, changeRepeat(await tasks.getTask(id), repeat, new Date(NOON)));
    expect(await app.getNextAlarm()).toEqual({
      time: '01-08 12:10',
      body: 'Back from snooze',
      round: '2027-01-08T12:00',
    });
  });
});

describe('the alarm of a move does not say "Back from snooze"', () => {
  test('when the task returns to a day on which it has rung', async () => {
    const fields = { dueAt: '2027-01-09' };
    const { app, id, tasks } = await createFixture(fields, '2027-01-09T14:00', 'tomorrow');
    await tasks.rescheduleTasks([id], 'today');
    expect(await app.getNextAlarm()).toMatchObject({ time: '01-09 15:00', body: 'Due today' });
  });

  test('after the time of all-day reminders changes', async () => {
    const fields = { dueAt: '2027-01-10', reminderOffsetMin: 1440 };
    const { app } = await createFixture(fields, '2027-01-09T09:05', 'tomorrow');
    await app.services.settings.updateSettings({ allDayReminderTime: '08:00' });
    expect((await app.getNextAlarm()).body).toBe('Due today');
  });
});

test('a snooze does not replace the first reminder of a new hourly repeat', async () => {
  const settings = { allDayReminderTime: '07:00' };
  const fields = { dueAt: '2027-01-09' };
  const { app, id, tasks } = await createFixture(fields, '2027-01-09T07:05', 'snooze', settings);
  const repeat = { repeatRule: 'FREQ=HOURLY;INTERVAL=8' };
  const now = app.platform.clock.getNow();
  await tasks.updateSchedule(id, changeRepeat(await tasks.getTask(id), repeat, now));
  await app.advanceTo('2027-01-09T07:16');
  expect((await app.getNextAlarm()).time).toBe('01-09 09:00');
});

test('Today resumes the nudges that Tomorrow on an early reminder paused', async () => {
  const fields = { ...DAILY_DAY_BEFORE, dueAt: '2027-01-10', nudgeIntervalMin: 60 };
  const { app, id, tasks } = await createFixture(fields, '2027-01-09T09:05', 'tomorrow');
  await tasks.rescheduleTasks([id], 'today');
  expect((await app.getNextAlarm()).time).toMatch(/^01-09 10:0/);
});

test('a round that Tomorrow snoozed still nudges when a round moved to today is ticked', async () => {
  const repeatRule = 'FREQ=MONTHLY;BYMONTHDAY=10';
  const fields = { dueAt: '2027-01-10', repeatRule, reminderOffsetMin: 1440, nudgeIntervalMin: 60 };
  const { app, id, tasks } = await createFixture(fields, '2027-01-09T09:05', 'tomorrow');
  await tasks.rescheduleTasks([id], 'today');
  await app.advanceTo('2027-01-09T10:30');
  await tasks.completeTasks([id]);
  expect(await app.getNextAlarm()).toMatchObject({ round: '2027-01-10' });
});

test('a new reminder offset rings after a snooze that Undo brings back', async () => {
  const fields = { dueAt: NOON, reminderOffsetMin: 60 };
  const { app, id, tasks } = await createFixture(fields, '2027-01-08T11:02');
  const { undo } = await tasks.completeTasks([id]);
  await tasks.updateSchedule(id, { reminderOffsetMin: 0 });
  await undo();
  await app.advanceTo('2027-01-08T11:12');
  expect(app.listDeliveryTimes()).toEqual(['01-08 11:00', '01-08 11:12']);
  expect(await app.listAlarmTimes()).toEqual(['01-08 12:00']);
});

test("a round that rang in place of a snooze keeps nudging when today's round is ticked", async () => {
  const fields = { ...DAILY_DAY_BEFORE, dueAt: '2027-01-08T15:00', nudgeIntervalMin: 60 };
  const { app, id, tasks } = await createFixture(fields, '2027-01-08T15:02', 'tomorrow');
  await app.advanceTo('2027-01-09T15:02');
  await tasks.completeTasks([id]);
  expect(await app.getNextAlarm()).toMatchObject({
    time: '01-09 16:00',
    round: '2027-01-10T15:00',
  });
});
