import { describe, expect, test } from 'vitest';

import { createReminderApp } from './reminderApp';

const NEW_YORK = 'America/New_York';
const HONOLULU = 'Pacific/Honolulu';
const DAILY_PILLS = { dueAt: '2027-01-08T08:00', repeatRule: 'FREQ=DAILY' };

describe('travel', () => {
  const createNewYorkApp = () => createReminderApp({ timeZone: NEW_YORK, now: '2027-01-08T07:00' });

  test('a daily 08:00 task set in New York rings at 08:00 in Honolulu', async () => {
    const app = await createNewYorkApp();
    await app.addTask('Pills', DAILY_PILLS);
    await app.changeTimeZone(HONOLULU);
    await app.advanceWithoutProcessTo('2027-01-09T12:00');
    expect(app.listDeliveryTimes()).toEqual(['01-08 08:00', '01-09 08:00']);
  });

  test('a round that has rung does not ring again after travel to the west', async () => {
    const app = await createNewYorkApp();
    await app.addTask('Pills', DAILY_PILLS);
    await app.advanceTo('2027-01-08T09:00');
    await app.changeTimeZone(HONOLULU);
    expect((await app.listAlarmTimes())[0]).toBe('01-09 08:00');
  });

  test('a round that travel to the east skips is shown as missed', async () => {
    const app = await createNewYorkApp();
    await app.addTask('Pills', DAILY_PILLS);
    await app.changeTimeZone('Europe/London');
    expect(app.findPresented('Pills').payload.body).toBe(
      "Couldn't ring earlier · Fri 8 Jan, 08:00",
    );
  });

  test('a round that travel skips during a snooze rings once, with the snooze', async () => {
    const app = await createNewYorkApp();
    await app.addTask('Pills', DAILY_PILLS);
    await app.advanceTo('2027-01-09T07:00');
    await app.pressAction('Pills', 'snooze');
    await app.changeTimeZone('Europe/London');
    await app.advanceTo('2027-01-09T18:00');
    expect(app.listDeliveryTimes().slice(1)).toEqual(['01-09 12:10']);
  });

  test('Tomorrow pauses the nudges of a round that travel puts two days ahead', async () => {
    const app = await createReminderApp({ timeZone: 'Asia/Tokyo', now: '2027-01-08T07:00' });
    await app.addTask('Pills', {
      dueAt: '2027-01-09',
      reminderOffsetMin: 1440,
      nudgeIntervalMin: 60,
    });
    await app.advanceTo('2027-01-08T09:30');
    await app.changeTimeZone(NEW_YORK);
    await app.pressAction('Pills', 'tomorrow');
    expect((await app.listAlarmTimes())[0]).toBe('01-09 09:00');
  });

  test('a timed task without a repeat keeps its instant', async () => {
    const app = await createNewYorkApp();
    await app.addTask('Call', { dueAt: '2027-01-08T20:00:00.000Z' });
    await app.changeTimeZone(HONOLULU);
    expect(await app.listAlarmTimes()).toEqual(['01-08 10:00']);
  });

  test.each([HONOLULU, 'Pacific/Kiritimati'])(
    'all-day 20 July rings on 20 July in %s',
    async (timeZone) => {
      const app = await createReminderApp();
      await app.addTask('Birthday', { dueAt: '2027-07-20' });
      await app.changeTimeZone(timeZone);
      expect(await app.listAlarmTimes()).toEqual(['07-20 09:00']);
    },
  );
});

describe('daylight saving in New York', () => {
  test.each([
    ['2027-03-13T09:00', '2027-03-15T12:00', ['03-13 09:00', '03-14 09:00', '03-15 09:00']],
    ['2027-03-13T02:30', '2027-03-15T12:00', ['03-13 02:30', '03-14 03:30', '03-15 02:30']],
    ['2027-11-06T01:30', '2027-11-08T12:00', ['11-06 01:30', '11-07 01:30', '11-08 01:30']],
  ])('daily from %s', async (dueAt, endTime, expected) => {
    const app = await createReminderApp({ timeZone: NEW_YORK });
    await app.addTask('Pills', { dueAt, repeatRule: 'FREQ=DAILY' });
    await app.advanceWithoutProcessTo(endTime);
    expect(app.listDeliveryTimes()).toEqual(expected);
  });

  test('01:30 rings once when a reconcile runs inside the repeated hour', async () => {
    const app = await createReminderApp({ timeZone: NEW_YORK });
    await app.addTask('Pills', { dueAt: '2027-11-07T01:30', repeatRule: 'FREQ=DAILY' });
    await app.advanceTo('2027-11-07T06:10:00Z');
    await app.advanceTo('2027-11-07T12:00');
    expect(app.listDeliveryTimes()).toEqual(['11-07 01:30']);
  });

  test('"1 day before" keeps its clock time across the change', async () => {
    const app = await createReminderApp({ timeZone: NEW_YORK });
    await app.addTask('Flight', { dueAt: '2027-03-14T18:00:00.000Z', reminderOffsetMin: 1440 });
    expect(await app.listAlarmTimes()).toEqual(['03-13 14:00']);
  });
});

test('a reminder is armed again when a clock that was set too far ahead is corrected', async () => {
  const app = await createReminderApp();
  await app.addTask('Dentist', { dueAt: '2027-01-20' });
  await app.advanceTo('2028-01-08T10:00');
  app.platform.clock.setTime('2027-01-08T10:05');
  expect(await app.listAlarmTimes()).toEqual(['01-20 09:00']);
});
