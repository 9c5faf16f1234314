import { describe, expect, test } from 'vitest';

import { createReminderApp, NOON } from './reminderApp';

describe('missed reminders', () => {
  test('those due while the phone was off are shown once, together', async () => {
    const app = await createReminderApp();
    await app.addTask('Dentist', { dueAt: NOON });
    await app.addTask('Pills', { dueAt: '2027-01-08T13:00', repeatRule: 'FREQ=DAILY' });
    await app.powerOffUntil('2027-01-11T10:00');
    await app.restartApp();
    expect(app.platform.notifier.deliveries.map(({ payload }) => payload)).toMatchObject([
      { title: "2 reminders couldn't ring earlier", body: 'Pills, Dentist' },
    ]);
  });

  test('a single one keeps its actions', async () => {
    const app = await createReminderApp();
    const task = await app.addTask('Dentist', { dueAt: NOON });
    await app.powerOffUntil('2027-01-08T15:00');
    await app.pressAction('Dentist', 'done');
    expect((await app.services.tasks.getTask(task.id)).doneAt).not.toBeNull();
  });

  test('one that rang before a reboot is not missed', async () => {
    const app = await createReminderApp();
    await app.addTask('Dentist', { dueAt: NOON });
    await app.runWithoutProcess(() => {
      app.platform.clock.setTime('2027-01-08T15:00');
      app.platform.notifier.simulatePowerOff(0);
    });
    expect(app.listDeliveryTimes()).toEqual(['01-08 12:00']);
  });

  test('a missed snooze is shown', async () => {
    const app = await createReminderApp();
    await app.addTask('Dentist', { dueAt: NOON });
    await app.advanceTo(NOON);
    await app.pressAction('Dentist', 'snooze');
    await app.powerOffUntil('2027-01-08T15:00');
    expect(app.listDeliveryTimes()).toEqual(['01-08 12:00', '01-08 15:00']);
  });

  test('alerts that are a minute late are shown as ordinary reminders', async () => {
    const app = await createReminderApp();
    await app.addTask('Dentist', { dueAt: NOON });
    await app.addTask('Pills', { dueAt: NOON });
    await app.powerOffUntil('2027-01-08T12:01');
    expect(app.listShadeTitles().sort()).toEqual(['Dentist', 'Pills']);
  });

  test('one that elapsed while notifications were denied is shown when they return', async () => {
    const app = await createReminderApp();
    await app.addTask('Dentist', { dueAt: NOON });
    app.platform.permissions.statuses.notifications = 'denied';
    await app.advanceTo('2027-01-08T15:00');
    app.platform.permissions.statuses.notifications = 'granted';
    await app.reconcileReminders();
    expect(app.listShadeTitles()).toEqual(['Dentist']);
  });
});

describe('dates that were never in the future', () => {
  test('an imported task with a past date never rings, nudges or counts as missed', async () => {
    const app = await createReminderApp({ settings: { defaultNudgeIntervalMin: 5 } });
    const createdAt = '2026-01-01T00:00:00.000Z';
    await app.addTask('Imported', {
      dueAt: '2027-01-08T09:59:00.000Z',
      createdAt,
      updatedAt: createdAt,
    });
    await app.powerOffUntil('2027-01-09T10:00');
    await app.advanceTo('2027-01-10T10:00');
    expect(app.listDeliveryTimes()).toEqual([]);
  });

  test('an imported repeating task rings only its future rounds', async () => {
    const app = await createReminderApp();
    await app.addTask('Pills', { dueAt: '2024-01-01T09:00', repeatRule: 'FREQ=DAILY' });
    await app.advanceTo('2027-01-09T10:00');
    expect(app.listDeliveryTimes()).toEqual(['01-09 09:00']);
  });

  test('a due date moved into the past does not ring', async () => {
    const app = await createReminderApp();
    const task = await app.addTask('Dentist', { dueAt: NOON, nudgeIntervalMin: 5 });
    await app.reconcileReminders();
    await app.services.tasks.updateDueAt(task.id, '2027-01-08T09:00:00.000Z');
    await app.advanceTo('2027-01-09T10:00');
    expect(app.listDeliveryTimes()).toEqual([]);
  });
});
