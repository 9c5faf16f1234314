import { expect, test } from 'vitest';

import { HOUR_MS } from '@/constants/time';
import { silenceWarnings } from '@/test/support/warnings';

import { createReminderApp } from './reminderApp';

test('alarms lost to a force-stop are registered again while every write fails', async () => {
  silenceWarnings();
  const app = await createReminderApp();
  const { clock, databaseDriver, notifier } = app.platform;
  await app.addTask('Pills', { dueAt: '2027-01-08T11:00', repeatRule: 'FREQ=DAILY' });
  await app.addTask('Dentist', { dueAt: '2027-01-09T14:00:00.000Z' });

  await app.runWithoutProcess(() => {
    void notifier.rescheduleAll([]);
    clock.advanceBy(2 * HOUR_MS);
    const { openMainDatabase } = databaseDriver;
    databaseDriver.openMainDatabase = async () => {
      const connection = await openMainDatabase();
      await connection.executeScript('PRAGMA query_only = ON');
      return connection;
    };
  });

  const alarmTimes = notifier.getState().alarms.map((alarm) => alarm.atISO);
  expect(alarmTimes.slice(0, 2)).toEqual(['2027-01-09T11:00:00.000Z', '2027-01-09T14:00:00.000Z']);
});
