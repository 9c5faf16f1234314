import { describe, expect, test } from 'vitest';

import { changeRepeat } from '@/services/repeats/taskSchedule';

import { createReminderApp } from './reminderApp';

const NEW_YORK = 'America/New_York';
const TOKYO = 'Asia/Tokyo';
const WEEKLY = { dueAt: '2027-01-09T12:00', repeatRule: 'FREQ=WEEKLY' };

/** In London at `time`, the task is moved to today, after its "1 day before" reminder. */
async function createFixture(fields, time = '2027-01-10T07:00') {
  const app = await createReminderApp();
  const { id } = await app.addTask('Pills', { reminderOffsetMin: 1440, ...fields });
  await app.advanceTo(time);
  const { tasks } = app.services;
  await tasks.rescheduleTasks([id], 'today');
  return { app, id, tasks };
}

describe("a move's alarm", () => {
  test.each([
    ['a repeating', WEEKLY, '01-10 12:00'],
    ['an all-day', { dueAt: '2027-01-09' }, '01-10 09:00'],
  ])('for %s task follows the local clock', async (_kind, fields, expectedTime) => {
    const { app } = await createFixture(fields);
    await app.changeTimeZone(NEW_YORK);
    expect((await app.getNextAlarm()).time).toBe(expectedTime);
  });

  test('that waits for the end of quiet hours follows the local clock', async () => {
    const fields = { dueAt: '2027-01-09', nudgeIntervalMin: 60 };
    const { app } = await createFixture(fields, '2027-01-10T23:00:20');
    await app.changeTimeZone(NEW_YORK);
    expect((await app.getNextAlarm()).time).toBe('01-11 08:00');
  });

  test('for a timed task without a repeat keeps its instant', async () => {
    const { app } = await createFixture({ dueAt: '2027-01-09T12:00:00.000Z' });
    await app.changeTimeZone(NEW_YORK);
    expect(await app.listAlarmTimes()).toEqual(['01-10 07:00']);
  });

  test('keeps its instant once the repeat is removed', async () => {
    const { app, id, tasks } = await createFixture(WEEKLY);
    const now = app.platform.clock.getNow();
    const task = await tasks.getTask(id);
    await tasks.updateSchedule(id, changeRepeat(task, { repeatRule: null }, now));
    await app.changeTimeZone(NEW_YORK);
    expect(await app.listAlarmTimes()).toEqual(['01-10 07:00']);
  });

  test('follows the local clock once a repeat is added', async () => {
    const { app, id, tasks } = await createFixture({ dueAt: '2027-01-09T12:00:00.000Z' });
    const now = app.platform.clock.getNow();
    const task = await tasks.getTask(id);
    await tasks.updateSchedule(id, changeRepeat(task, { repeatRule: 'FREQ=WEEKLY' }, now));
    await app.changeTimeZone(NEW_YORK);
    expect((await app.getNextAlarm()).time).toBe('01-10 12:00');
  });

  test('that has rung does not ring again after travel to the west', async () => {
    const { app } = await createFixture(WEEKLY);
    await app.advanceTo('2027-01-10T12:30');
    await app.changeTimeZone(NEW_YORK);
    expect((await app.getNextAlarm()).time).toBe('01-15 12:00');
  });

  test('that has rung keeps nudging after travel to the west', async () => {
    const fields = { dueAt: '2027-01-10T12:00', repeatRule: 'FREQ=DAILY', nudgeIntervalMin: 30 };
    const { app } = await createFixture(fields, '2027-01-09T12:05');
    await app.advanceTo('2027-01-09T13:05');
    await app.changeTimeZone(NEW_YORK);
    expect(await app.getNextAlarm()).toMatchObject({ time: '01-09 08:30', body: 'Still to do' });
  });

  test('that travel to the east skips is shown as missed', async () => {
    const { app } = await createFixture(WEEKLY);
    await app.changeTimeZone(TOKYO);
    expect(app.findPresented('Pills').payload.body).toBe(
      "Couldn't ring earlier · Sun 10 Jan, 12:00",
    );
  });

  test('rings in the hour that daylight saving repeats', async () => {
    const settings = { quietHoursStart: '08:00', quietHoursEnd: '08:00' };
    const app = await createReminderApp({ now: '2027-10-30T23:30:00Z', settings });
    const { id } = await app.addTask('Pills', { dueAt: '2027-11-02', nudgeIntervalMin: 60 });
    await app.services.settings.updateSettings({ allDayReminderTime: '00:00' });
    await app.advanceTo('2027-10-31T00:30:00Z');
    await app.services.tasks.rescheduleTasks([id], 'today');
    await app.advanceTo('2027-10-31T01:31:00Z');
    expect(app.platform.notifier.deliveries).toMatchObject([{ atISO: '2027-10-31T01:30:00.000Z' }]);
  });
});

test("the Snooze button keeps its instant after a move's alarm", async () => {
  const { app } = await createFixture(WEEKLY);
  await app.advanceTo('2027-01-10T12:00');
  await app.pressAction('Pills', 'snooze');
  await app.changeTimeZone(NEW_YORK);
  expect((await app.getNextAlarm()).time).toBe('01-10 07:10');
});
