import { describe, expect, test } from 'vitest';

import { createReminderApp, NOON } from './reminderApp';

const DAY_BEFORE = { dueAt: '2027-01-09T12:00:00.000Z', reminderOffsetMin: 1440 };

async function createFixture(fields, time, settings = {}) {
  const app = await createReminderApp({ settings });
  const { id } = await app.addTask('Pills', fields);
  await app.advanceTo(time);
  const { tasks } = app.services;
  return {
    app,
    completeTask: () => tasks.completeTasks([id]),
    moveToTomorrow: () => tasks.rescheduleTasks([id], 'tomorrow'),
    moveToToday: () => tasks.rescheduleTasks([id], 'today'),
    setOffset: (reminderOffsetMin) => tasks.updateSchedule(id, { reminderOffsetMin }),
  };
}

describe('a new reminder time that is ahead replaces', () => {
  test('the alarm of a move in the list', async () => {
    const { app, moveToToday, setOffset } = await createFixture(DAY_BEFORE, '2027-01-10T10:00');
    await moveToToday();
    await setOffset(10);
    expect(await app.listAlarmTimes()).toEqual(['01-10 11:50']);
  });

  test("the alarm of the notification's Tomorrow", async () => {
    const { app, setOffset } = await createFixture(DAY_BEFORE, NOON);
    await app.pressAction('Pills', 'tomorrow');
    await setOffset(10);
    expect(await app.listAlarmTimes()).toEqual(['01-09 11:50']);
  });

  test('the alarm of a move that was made in another time zone', async () => {
    const fields = { ...DAY_BEFORE, dueAt: '2027-01-09T12:00', repeatRule: 'FREQ=WEEKLY' };
    const { app, moveToToday, setOffset } = await createFixture(fields, '2027-01-10T10:00');
    await moveToToday();
    await app.changeTimeZone('America/New_York');
    await setOffset(10);
    app.platform.notifier.deliveries.length = 0;
    await app.advanceTo('2027-01-10T08:00');
    await app.advanceTo('2027-01-10T13:00');
    expect(app.listDeliveryTimes()).toEqual(['01-10 11:50']);
  });

  test('a snooze that would end after it', async () => {
    const fields = { dueAt: NOON, reminderOffsetMin: 60 };
    const { app, setOffset } = await createFixture(fields, '2027-01-08T11:30', { snoozeMin: 60 });
    await app.pressAction('Pills', 'snooze');
    await setOffset(10);
    expect(await app.listAlarmTimes()).toEqual(['01-08 11:50']);
  });
});

describe('a new reminder time that has passed keeps', () => {
  test('the alarm of a move', async () => {
    const { app, moveToToday, setOffset } = await createFixture(DAY_BEFORE, '2027-01-10T11:30');
    await moveToToday();
    await setOffset(60);
    expect(await app.listAlarmTimes()).toEqual(['01-10 12:00']);
  });

  test("the snooze of today's round", async () => {
    const fields = { dueAt: '2027-01-08T12:00', repeatRule: 'FREQ=DAILY' };
    const { app, setOffset } = await createFixture(fields, NOON);
    await app.pressAction('Pills', 'snooze');
    await setOffset(10);
    expect((await app.listAlarmTimes()).slice(0, 2)).toEqual(['01-08 12:10', '01-09 11:50']);
  });
});

test('a snooze does not return when the reminder is turned off and on', async () => {
  const { app, setOffset } = await createFixture({ dueAt: NOON }, NOON);
  await app.pressAction('Pills', 'snooze');
  await setOffset(null);
  await setOffset(0);
  expect(await app.listAlarmTimes()).toEqual([]);
});

test('an unchanged offset keeps the alarm of a move', async () => {
  const fields = { dueAt: '2027-01-09T00:30:00.000Z', reminderOffsetMin: 60 };
  const { app, setOffset } = await createFixture(fields, '2027-01-09T10:00');
  await app.pressAction('Pills', 'tomorrow');
  await setOffset(60);
  expect(await app.listAlarmTimes()).toEqual(['01-10 00:30']);
});

describe.each(['completeTask', 'moveToTomorrow'])('Undo of %s after an offset edit', (action) => {
  async function undoAfterOffsetEdit(time, offsetMin) {
    const fixture = await createFixture(DAY_BEFORE, time);
    await fixture.moveToToday();
    const { undo } = await fixture[action]();
    await fixture.setOffset(offsetMin);
    await undo();
    return fixture.app;
  }

  test("rings at the new reminder time instead of an earlier move's alarm", async () => {
    const app = await undoAfterOffsetEdit('2027-01-10T10:00', 10);
    expect(await app.listAlarmTimes()).toEqual(['01-10 11:50']);
  });

  test('brings that alarm back when the new reminder time has passed', async () => {
    const app = await undoAfterOffsetEdit('2027-01-10T11:30', 60);
    expect(await app.listAlarmTimes()).toEqual(['01-10 12:00']);
  });
});

test("Undo brings back an earlier move's alarm after an offset edit ended the later one", async () => {
  const fields = { dueAt: '2027-01-09', reminderOffsetMin: 1440, nudgeIntervalMin: 30 };
  const fixture = await createFixture(fields, '2027-01-08T10:00');
  await fixture.moveToToday();
  const { undo } = await fixture.moveToTomorrow();
  await fixture.setOffset(0);
  await undo();
  expect((await fixture.app.listAlarmTimes()).slice(0, 2)).toEqual(['01-08 10:30', '01-08 11:00']);
});

describe("a nudging hourly repeat whose reminder has rung for tomorrow's round", () => {
  const fields = {
    dueAt: '2027-01-08T12:00',
    repeatRule: 'FREQ=HOURLY',
    reminderOffsetMin: 1440,
    nudgeIntervalMin: 15,
  };
  const createHourlyFixture = () => createFixture(fields, '2027-01-08T12:05');

  test('keeps nudging when the offset is shortened', async () => {
    const { app, setOffset } = await createHourlyFixture();
    await setOffset(10);
    expect((await app.getNextAlarm()).time).toBe('01-08 12:15');
  });

  test('Tomorrow after a shorter offset pauses the nudges until the next round', async () => {
    const { app, setOffset } = await createHourlyFixture();
    await setOffset(10);
    await app.pressAction('Pills', 'tomorrow');
    expect((await app.listAlarmTimes()).slice(0, 2)).toEqual(['01-08 12:50', '01-08 13:05']);
  });

  test('Tomorrow after a shorter offset clears the notification', async () => {
    const { app, setOffset } = await createHourlyFixture();
    await setOffset(10);
    await app.pressAction('Pills', 'tomorrow');
    expect(app.listShadeTitles()).toEqual([]);
  });

  test.each(['snooze', 'tomorrow'])(
    'a shorter offset after %s leaves the nudges paused',
    async (action) => {
      const { app, setOffset } = await createHourlyFixture();
      await app.pressAction('Pills', action);
      await setOffset(10);
      expect((await app.getNextAlarm()).time).toBe('01-08 12:50');
    },
  );
});

test("Tomorrow after a shorter offset pauses the nudges until a move's alarm", async () => {
  const fields = {
    dueAt: '2027-01-08T12:00',
    repeatRule: 'FREQ=HOURLY;INTERVAL=6',
    reminderOffsetMin: 1440,
    nudgeIntervalMin: 15,
  };
  const { app, moveToToday, setOffset } = await createFixture(fields, '2027-01-08T12:05');
  await moveToToday();
  await setOffset(60);
  await app.pressAction('Pills', 'tomorrow');
  expect((await app.getNextAlarm()).time).toBe('01-08 13:00');
});
