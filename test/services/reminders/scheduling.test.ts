import { describe, expect, test, vi } from 'vitest';

import { MINUTE_MS } from '@/constants/time';
import { insertItems } from '@/services/items/itemWrite.repository';
import { findIdsWithFutureReminder } from '@/services/reminders/futureReminders';
import { MAX_NEXT_ALERT_COUNT } from '@/services/reminders/reminderPlan';

import { createReminderApp, NOON } from './reminderApp';

describe('offsets', () => {
  test.each([
    [null, []],
    [0, ['01-10 14:00']],
    [10, ['01-10 13:50']],
    [60, ['01-10 13:00']],
    [1440, ['01-09 14:00']],
  ])('offset %s schedules %j', async (reminderOffsetMin, expected) => {
    const app = await createReminderApp();
    await app.addTask('Dentist', { dueAt: '2027-01-10T14:00:00.000Z', reminderOffsetMin });
    expect(await app.listAlarmTimes()).toEqual(expected);
  });

  test('an all-day task follows the all-day reminder time', async () => {
    const app = await createReminderApp();
    await app.addTask('Bins', { dueAt: '2027-01-09' });
    expect(await app.listAlarmTimes()).toEqual(['01-09 09:00']);
    await app.services.settings.updateSettings({ allDayReminderTime: '07:15' });
    expect(await app.listAlarmTimes()).toEqual(['01-09 07:15']);
  });

  test('a reminder time in the past sets no alarm', async () => {
    const app = await createReminderApp();
    await app.addTask('Dentist', { dueAt: '2027-01-08T10:30:00.000Z', reminderOffsetMin: 60 });
    expect(await app.listAlarmTimes()).toEqual([]);
  });
});

describe('edits', () => {
  test('a commit starts a reconcile by itself', async () => {
    const app = await createReminderApp();
    await app.addTask('Dentist', { dueAt: NOON });
    await expect.poll(() => app.platform.notifier.getState().alarms).toHaveLength(1);
  });

  test('a new due date replaces the alarm', async () => {
    const app = await createReminderApp();
    const task = await app.addTask('Dentist', { dueAt: NOON });
    await app.reconcileReminders();
    await app.services.tasks.updateDueAt(task.id, '2027-01-08T15:00:00.000Z');
    expect(await app.listAlarmTimes()).toEqual(['01-08 15:00']);
  });

  test('a new title reaches the notification', async () => {
    const app = await createReminderApp();
    const task = await app.addTask('Dentist', { dueAt: NOON });
    await app.reconcileReminders();
    await app.services.tasks.updateTask(task.id, { title: 'Doctor' });
    await app.advanceTo(NOON);
    expect(app.listShadeTitles()).toEqual(['Doctor']);
  });

  test.each([
    ['completing', (services, id) => services.tasks.completeTasks([id])],
    ['trashing', (services, id) => services.trash.moveToTrash([id])],
    ['converting to a memory', (services, id) => services.conversion.convertTaskToMemory(id)],
  ])('%s cancels the alarm until it is undone', async (_, closeTask) => {
    const app = await createReminderApp();
    const task = await app.addTask('Dentist', { dueAt: NOON });
    await app.reconcileReminders();
    const { undo } = await closeTask(app.services, task.id);
    expect(await app.listAlarmTimes()).toEqual([]);
    await undo();
    expect(await app.listAlarmTimes()).toEqual(['01-08 12:00']);
  });

  test('completing a task in the app clears its notification', async () => {
    const app = await createReminderApp();
    const task = await app.addTask('Dentist', { dueAt: NOON });
    await app.advanceTo(NOON);
    await app.services.tasks.completeTasks([task.id]);
    await app.reconcileReminders();
    expect(app.listShadeTitles()).toEqual([]);
  });

  test('a parked task sets no alarm', async () => {
    const app = await createReminderApp();
    await app.addTask('Dentist', { dueAt: NOON, parkedAt: '2027-01-08T09:00:00.000Z' });
    expect(await app.listAlarmTimes()).toEqual([]);
  });

  test('ten edits, five launches and a reboot leave exactly one alarm', async () => {
    const app = await createReminderApp();
    const task = await app.addTask('Dentist', { dueAt: NOON });
    for (let minute = 10; minute < 20; minute++) {
      await app.services.tasks.updateDueAt(task.id, `2027-01-08T12:${minute}:00.000Z`);
      await app.reconcileReminders();
    }
    for (let launchIndex = 0; launchIndex < 5; launchIndex++) await app.restartApp();
    await app.powerOffUntil('2027-01-08T10:02');
    expect(await app.listAlarmTimes()).toEqual(['01-08 12:19']);
  });

  test('the old alarm of a trashed task shows nothing and leaves it in Trash', async () => {
    const app = await createReminderApp();
    const task = await app.addTask('Dentist', { dueAt: '2027-01-08T10:02:00.000Z' });
    await app.reconcileReminders();
    const [alarm] = app.platform.notifier.getState().alarms;
    await app.services.trash.moveToTrash([task.id]);
    await app.advanceTo('2027-01-08T10:02');
    app.platform.notifier.fireAlarm(alarm.id);
    expect(app.listDeliveryTimes()).toEqual([]);
    expect((await app.services.tasks.getTask(task.id)).deletedAt).not.toBeNull();
  });

  test('an unrelated edit makes no scheduling call', async () => {
    const app = await createReminderApp();
    await app.addTask('Dentist', { dueAt: NOON });
    await app.reconcileReminders();
    const schedule = vi.spyOn(app.platform.notifier, 'schedule');
    await app.addMemory('Gate code');
    await app.reconcileReminders();
    expect(schedule).not.toHaveBeenCalled();
  });
});

describe('recovery', () => {
  test('a launch registers the alarms that a force-stop cleared', async () => {
    const app = await createReminderApp();
    await app.addTask('Dentist', { dueAt: NOON });
    await app.runWithoutProcess(() => app.platform.notifier.setState({ alarms: [] }));
    expect(await app.listAlarmTimes()).toEqual(['01-08 12:00']);
  });

  test('a reminder chosen while notifications are denied is armed when they return', async () => {
    const app = await createReminderApp();
    app.platform.permissions.statuses.notifications = 'denied';
    await app.addTask('Dentist', { dueAt: NOON });
    expect(await app.listAlarmTimes()).toEqual([]);
    app.platform.permissions.statuses.notifications = 'granted';
    app.platform.lifecycle.setForeground(true);
    await expect.poll(() => app.platform.notifier.getState().alarms).toHaveLength(1);
  });

  test('allowing exact alarms registers every alarm again', async () => {
    const app = await createReminderApp();
    app.platform.notifier.setState({ restrictions: ['exactAlarms'] });
    await app.addTask('Dentist', { dueAt: NOON });
    await app.reconcileReminders();
    const rescheduleAll = vi.spyOn(app.platform.notifier, 'rescheduleAll');
    app.platform.notifier.setState({ restrictions: [] });
    await app.reconcileReminders();
    expect(rescheduleAll).toHaveBeenCalledWith([expect.objectContaining({ atISO: NOON })]);
  });

  test('the next reconcile retries an alarm that failed to register', async () => {
    const app = await createReminderApp();
    const reportError = vi.spyOn(app.services.crashLog, 'reportError').mockResolvedValue();
    vi.spyOn(app.platform.notifier, 'schedule').mockRejectedValueOnce(new Error('Binder died'));
    await app.addTask('Dentist', { dueAt: NOON });
    await vi.waitFor(() => expect(reportError).toHaveBeenCalled());
    expect(await app.listAlarmTimes()).toEqual(['01-08 12:00']);
  });

  test('a restore rebuilds the alarms and counts nothing as missed', async () => {
    const app = await createReminderApp();
    const { database, trash } = app.services;
    const tasks = [
      await app.addTask('Elapsed', { dueAt: NOON }),
      await app.addTask('Ahead', { dueAt: '2027-01-20' }),
    ];
    await app.reconcileReminders();
    await database.runExclusive((connection) => connection.copyToFile('snapshot.db'));
    await trash.moveToTrash(tasks.map(({ id }) => id));
    await app.advanceTo('2027-01-10T10:00');
    await database.runExclusive((connection) => connection.replaceFromFile('snapshot.db'));
    database.notifyReplaced();
    expect(await app.listAlarmTimes()).toEqual(['01-20 09:00']);
    expect(app.listDeliveryTimes()).toEqual([]);
  });
});

describe('alarm budget', () => {
  async function addTasksOneMinuteApart(app, taskCount, fields) {
    const tasks = Array.from({ length: taskCount }, (_, index) =>
      app.services.itemFactory.buildTask({
        type: 'task',
        title: `Task ${index}`,
        dueAt: new Date(Date.parse(NOON) + index * MINUTE_MS).toISOString(),
        ...fields,
      }),
    );
    await app.services.database.runTransaction((transaction) => insertItems(transaction, tasks));
    await app.reconcileReminders();
  }

  test('600 nudging, repeating tasks use at most 350 alarms', async () => {
    const app = await createReminderApp();
    await addTasksOneMinuteApart(app, 600, { nudgeIntervalMin: 5, repeatRule: 'FREQ=DAILY' });
    await app.advanceTo('2027-01-08T14:00');
    expect((await app.listAlarmTimes()).length).toBeLessThanOrEqual(350);
  });

  test("nudges never displace another task's first alert", async () => {
    const app = await createReminderApp();
    await addTasksOneMinuteApart(app, MAX_NEXT_ALERT_COUNT - 1, { nudgeIntervalMin: 5 });
    await app.addTask('Passport', { dueAt: '2027-12-01' });
    expect(await app.listAlarmTimes()).toContain('12-01 09:00');
  });

  test('tasks beyond the budget are scheduled after earlier alarms fire', async () => {
    const app = await createReminderApp();
    await addTasksOneMinuteApart(app, 200);
    await app.advanceTo('2027-01-08T14:00');
    await app.advanceTo('2027-01-08T16:00');
    expect(new Set(app.listDeliveryTimes()).size).toBe(200);
  });
});

test('the test reminder rings through a real alarm', async () => {
  const app = await createReminderApp();
  await app.services.reminders.sendTestReminder();
  await app.advanceTo('2027-01-08T10:00:05');
  expect(app.listShadeTitles()).toEqual(['Test reminder']);
});

test('the test reminder rings straight after exact alarms are allowed', async () => {
  const app = await createReminderApp();
  app.platform.notifier.setState({ restrictions: ['exactAlarms'] });
  await app.reconcileReminders();
  app.platform.notifier.setState({ restrictions: [] });

  await app.services.reminders.sendTestReminder();

  await app.advanceTo('2027-01-08T10:00:05');
  expect(app.listShadeTitles()).toEqual(['Test reminder']);
});

test('findIdsWithFutureReminder finds reminders, repeats, snoozes and dated captures', async () => {
  const app = await createReminderApp();
  const itemsWithFutureReminder = [
    await app.addTask('Future', { dueAt: NOON }),
    await app.addTask('Repeating', { dueAt: '2026-10-01', repeatRule: 'FREQ=WEEKLY' }),
    await app.addTask('Snoozed', { dueAt: '2026-10-01', snoozedUntil: NOON }),
    await app.addTextCapture('call the vet tomorrow at nine'),
  ];
  const otherItems = [
    await app.addTask('Late', { dueAt: '2026-10-01', nudgeIntervalMin: 5 }),
    await app.addTask('Silent', { dueAt: NOON, reminderOffsetMin: null }),
    await app.addTextCapture('bin bags'),
  ];
  await app.reconcileReminders();
  const ids = await app.services.database.runRead((reader) =>
    findIdsWithFutureReminder(
      reader,
      [...itemsWithFutureReminder, ...otherItems],
      app.platform.clock.getNow(),
      app.services.settings.getSettings(),
    ),
  );
  expect(ids).toEqual(new Set(itemsWithFutureReminder.map(({ id }) => id)));
});
