import { describe, expect, test } from 'vitest';

import { createReminderApp, NOON } from './reminderApp';

describe('keep nudging', () => {
  test('rings again at each interval with no process running', async () => {
    const app = await createReminderApp();
    await app.addTask('Pills', { dueAt: NOON, nudgeIntervalMin: 15 });
    await app.advanceWithoutProcessTo('2027-01-08T12:40');
    expect(app.listDeliveryTimes()).toEqual(['01-08 12:00', '01-08 12:15', '01-08 12:30']);
  });

  test('continues after Make Memory is undone', async () => {
    const app = await createReminderApp();
    const { id } = await app.addTask('Pills', { dueAt: NOON, nudgeIntervalMin: 15 });
    await app.advanceTo('2027-01-08T12:10');
    const conversion = await app.services.conversion.convertTaskToMemory(id);
    await app.reconcileReminders();

    await conversion.undo();

    expect((await app.listAlarmTimes())[0]).toBe('01-08 12:15');
  });

  test('two tasks ignored for four rounds leave two notifications', async () => {
    const app = await createReminderApp();
    await app.addTask('Pills', { dueAt: NOON, nudgeIntervalMin: 10 });
    await app.addTask('Bins', { dueAt: NOON, nudgeIntervalMin: 10 });
    await app.advanceWithoutProcessTo('2027-01-08T12:30');
    expect(app.listDeliveryTimes()).toHaveLength(8);
    expect(app.listShadeTitles().sort()).toEqual(['Bins', 'Pills']);
  });

  test('still nudges each morning for a week when no reconcile can run', async () => {
    const app = await createReminderApp();
    await app.addTask('Pills', { dueAt: NOON, nudgeIntervalMin: 5 });
    await app.advanceWithoutProcessTo('2027-01-15T12:00');
    expect(app.listDeliveryTimes().slice(-2)).toEqual(['01-14 08:00', '01-15 08:00']);
  });

  test('a headless reconcile weeks later continues at the chosen interval', async () => {
    const app = await createReminderApp();
    await app.addTask('Pills', { dueAt: NOON, nudgeIntervalMin: 5 });
    await app.advanceWithoutProcessTo('2027-02-01T12:01');
    expect((await app.listAlarmTimes()).slice(0, 2)).toEqual(['02-01 12:05', '02-01 12:10']);
  });

  test('stops when the task is done and resumes on Undo', async () => {
    const app = await createReminderApp();
    const task = await app.addTask('Pills', {
      dueAt: NOON,
      nudgeIntervalMin: 15,
      repeatRule: 'FREQ=DAILY',
    });
    await app.advanceTo('2027-01-08T12:20');
    const { undo } = await app.services.tasks.completeTasks([task.id]);
    expect((await app.listAlarmTimes())[0]).toBe('01-09 12:00');
    await undo();
    expect((await app.listAlarmTimes())[0]).toBe('01-08 12:30');
  });

  test('pauses during a snooze and counts from its end', async () => {
    const app = await createReminderApp({ settings: { snoozeMin: 30 } });
    await app.addTask('Pills', { dueAt: NOON, nudgeIntervalMin: 5 });
    await app.advanceTo('2027-01-08T12:01');
    await app.pressAction('Pills', 'snooze');
    expect((await app.listAlarmTimes()).slice(0, 2)).toEqual(['01-08 12:31', '01-08 12:36']);
  });

  test('plans no nudge when the repeat is as frequent as the interval', async () => {
    const app = await createReminderApp();
    await app.addTask('Water', { dueAt: NOON, nudgeIntervalMin: 60, repeatRule: 'FREQ=HOURLY' });
    expect((await app.listAlarmTimes()).slice(0, 2)).toEqual(['01-08 12:00', '01-08 13:00']);
  });

  test('a new task takes the default interval', async () => {
    const app = await createReminderApp({ settings: { defaultNudgeIntervalMin: 60 } });
    await app.addTask('Pills', { dueAt: NOON });
    expect((await app.listAlarmTimes()).slice(0, 2)).toEqual(['01-08 12:00', '01-08 13:00']);
  });
});

describe('quiet hours', () => {
  test('the night is silent, and each morning notification names its task', async () => {
    const app = await createReminderApp();
    await app.addTask('Post the form', { dueAt: '2027-01-09' });
    await app.addTask('Pills', { dueAt: '2027-01-08T21:50:00.000Z', nudgeIntervalMin: 60 });
    await app.advanceWithoutProcessTo('2027-01-09T09:00');
    expect(app.listDeliveryTimes()).toEqual([
      '01-08 21:50',
      '01-09 08:00',
      '01-09 09:00',
      '01-09 09:00',
    ]);
    expect(app.listShadeTitles().sort()).toEqual(['Pills', 'Post the form']);
  });

  test('a chosen time and its snooze ring at night', async () => {
    const app = await createReminderApp();
    await app.addTask('Pills', { dueAt: '2027-01-09T03:00:00.000Z', nudgeIntervalMin: 5 });
    await app.advanceTo('2027-01-09T03:00');
    await app.pressAction('Pills', 'snooze');
    await app.advanceTo('2027-01-09T08:00');
    expect(app.listDeliveryTimes()).toEqual(['01-09 03:00', '01-09 03:10', '01-09 08:00']);
  });

  test('their end does not bring the first nudge forward', async () => {
    const app = await createReminderApp();
    await app.addTask('Pills', { dueAt: '2027-01-09T07:55:00.000Z', nudgeIntervalMin: 60 });
    expect((await app.listAlarmTimes()).slice(1, 3)).toEqual(['01-09 08:55', '01-09 09:55']);
  });

  test('quiet hours can fall in the daytime', async () => {
    const app = await createReminderApp({
      settings: { quietHoursStart: '13:00', quietHoursEnd: '20:00' },
    });
    await app.addTask('Pills', { dueAt: NOON, nudgeIntervalMin: 30 });
    expect((await app.listAlarmTimes()).slice(1, 3)).toEqual(['01-08 12:30', '01-08 20:00']);
  });

  test('an equal start and end turn quiet hours off', async () => {
    const app = await createReminderApp({ settings: { quietHoursStart: '08:00' } });
    await app.addTask('Pills', { dueAt: NOON, nudgeIntervalMin: 60 });
    expect(await app.listAlarmTimes()).toContain('01-09 03:00');
  });
});
