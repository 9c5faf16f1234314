import { describe, expect, test } from 'vitest';

import { MINUTE_MS } from '@/constants/time';
import { parseNotificationId } from '@/utils/notifications';

import { createReminderApp, NOON } from './reminderApp';

const PARIS = 'Europe/Paris';

const getEventTime = ({ id }) => parseNotificationId(id).atMs;

async function createFixture(fields, time) {
  const app = await createReminderApp();
  const { id } = await app.addTask('Pills', fields);
  await app.advanceTo(time);
  const { tasks } = app.services;
  return { app, id, tasks, getTask: () => tasks.getTask(id) };
}

describe('Done works on a notification that has the time of a handled one', () => {
  test("after travel to the east skips a move's alarm", async () => {
    const fields = {
      dueAt: '2027-01-09T11:00',
      repeatRule: 'FREQ=WEEKLY',
      reminderOffsetMin: 1440,
    };
    const { app, id, tasks, getTask } = await createFixture(fields, '2027-01-08T11:10');
    const handledEvent = await app.pressAction('Pills', 'snooze');
    await tasks.rescheduleTasks([id], 'today');
    await app.changeTimeZone(PARIS);
    const event = await app.pressAction('Pills', 'done');
    expect(getEventTime(event)).toBe(getEventTime(handledEvent) + 1);
    expect((await getTask()).dueAt).toBe('2027-01-09T11:00');
  });

  test.each([
    ['as missed', '2027-01-08T12:20'],
    ['late', '2027-01-08T12:02'],
  ])('after travel to the east shows the next round %s', async (_kind, time) => {
    const fields = { dueAt: '2027-01-08T12:00', repeatRule: 'FREQ=HOURLY' };
    const { app, getTask } = await createFixture(fields, time);
    const handledEvent = await app.pressAction('Pills', 'done');
    await app.changeTimeZone(PARIS);
    const event = await app.pressAction('Pills', 'done');
    expect(getEventTime(event)).toBe(getEventTime(handledEvent) + 1);
    expect((await getTask()).dueAt).toBe('2027-01-08T14:00');
  });

  test('after the clock is set back', async () => {
    const { app, id, tasks, getTask } = await createFixture({ dueAt: NOON }, NOON);
    const handledEvent = await app.pressAction('Pills', 'done');
    app.platform.clock.setTime('2027-01-08T11:00');
    await tasks.reopenTasks([id]);
    await app.advanceTo(NOON);
    const event = await app.pressAction('Pills', 'done');
    expect(getEventTime(event)).toBe(getEventTime(handledEvent) + 1);
    expect((await getTask()).doneAt).toBe(NOON);
  });
});

test('a repeated press changes nothing after travel shows a notification with another id', async () => {
  const fields = { dueAt: '2027-01-08T12:00', repeatRule: 'FREQ=HOURLY' };
  const { app, getTask } = await createFixture(fields, '2027-01-08T12:02');
  const handledEvent = await app.pressAction('Pills', 'snooze');
  await app.advanceTo('2027-01-08T12:30');
  await app.changeTimeZone('Europe/Athens');
  const expected = await getTask();
  await app.services.reminders.handleAction(handledEvent);
  expect(await getTask()).toEqual(expected);
});

describe('a press that is redelivered after a restart changes nothing', () => {
  async function expectRedeliveryIgnored(app, id, event) {
    await app.runWithoutProcess(() => app.platform.clock.advanceBy(MINUTE_MS));
    const expected = await app.services.tasks.getTask(id);
    await app.services.reminders.handleAction(event);
    expect(await app.services.tasks.getTask(id)).toEqual(expected);
  }

  test.each(['snooze', 'tomorrow'])('%s, after the clock is set back', async (action) => {
    const fields = { dueAt: '2027-01-09T12:00:00.000Z', reminderOffsetMin: 1440 };
    const { app, id } = await createFixture(fields, '2027-01-08T12:02');
    const event = await app.pressAction('Pills', action);
    app.platform.clock.setTime('2027-01-08T11:55');
    await expectRedeliveryIgnored(app, id, event);
  });

  test('after the clock is set back before an earlier round', async () => {
    const fields = { dueAt: '2027-01-08T11:00', repeatRule: 'FREQ=HOURLY' };
    const { app, id } = await createFixture(fields, '2027-01-08T12:02');
    const event = await app.pressAction('Pills', 'snooze');
    app.platform.clock.setTime('2027-01-08T10:30');
    await expectRedeliveryIgnored(app, id, event);
  });

  test('after travel to the east shows a skipped alert at the handled time', async () => {
    const fields = { dueAt: '2027-01-08T13:00', repeatRule: 'FREQ=DAILY', reminderOffsetMin: 60 };
    const { app, id, tasks } = await createFixture(fields, '2027-01-08T12:02');
    const event = await app.pressAction('Pills', 'snooze');
    await tasks.updateSchedule(id, { reminderOffsetMin: 0 });
    await app.changeTimeZone(PARIS);
    await expectRedeliveryIgnored(app, id, event);
  });
});

test('Done works on a nudge that rings again after the clock is set back', async () => {
  const fields = { dueAt: NOON, nudgeIntervalMin: 30 };
  const { app, id, tasks, getTask } = await createFixture(fields, '2027-01-08T12:30');
  const handledEvent = await app.pressAction('Pills', 'done');
  await tasks.reopenTasks([id]);
  app.platform.clock.setTime('2027-01-08T12:10');
  await app.advanceTo('2027-01-08T12:31');
  const event = await app.pressAction('Pills', 'done');
  expect(getEventTime(event)).toBe(getEventTime(handledEvent) + 1);
  expect((await getTask()).doneAt).toBe('2027-01-08T12:31:00.000Z');
});

test('a press from before the clock was set back does not pause later nudges', async () => {
  const fields = {
    dueAt: '2027-01-08T12:00',
    repeatRule: 'FREQ=HOURLY',
    reminderOffsetMin: 1440,
    nudgeIntervalMin: 15,
  };
  const { app, id, tasks } = await createFixture(fields, '2027-01-08T18:02');
  await app.pressAction('Pills', 'snooze');
  app.platform.clock.setTime('2027-01-08T11:55');
  await app.advanceTo('2027-01-08T12:05');
  await tasks.updateSchedule(id, { reminderOffsetMin: 10 });
  expect((await app.getNextAlarm()).time).toBe('01-08 12:15');
});

test.each([
  ['an alert', '2027-01-08T12:02'],
  ['a nudge', '2027-01-08T12:20'],
])(
  'a press on %s before travel to the east does not count for a skipped alert',
  async (_kind, time) => {
    const fields = {
      dueAt: '2027-01-09T11:00',
      repeatRule: 'FREQ=HOURLY',
      reminderOffsetMin: 1440,
      nudgeIntervalMin: 15,
    };
    const { app, id, tasks } = await createFixture(fields, time);
    await app.pressAction('Pills', 'tomorrow');
    await app.changeTimeZone(PARIS);
    await tasks.updateSchedule(id, { reminderOffsetMin: 0 });
    await app.reconcileReminders();
    expect(app.listShadeTitles()).toEqual(['Pills']);
  },
);

test('an alert that travel moves hours before the last press is shown as missed', async () => {
  const fields = { dueAt: '2027-01-08T12:00', repeatRule: 'FREQ=HOURLY;INTERVAL=6' };
  const { app } = await createFixture(fields, '2027-01-08T12:02');
  await app.pressAction('Pills', 'done');
  await app.changeTimeZone('Asia/Tokyo');
  expect(app.findPresented('Pills').payload.body).toContain("Couldn't ring earlier");
});

test('a skipped alert stays in the shade when the clock is set back before the press', async () => {
  const fields = { dueAt: '2027-01-08T12:00', repeatRule: 'FREQ=HOURLY;INTERVAL=6' };
  const { app } = await createFixture(fields, '2027-01-08T12:02');
  await app.pressAction('Pills', 'done');
  await app.changeTimeZone('Asia/Tokyo');
  app.platform.clock.setTime('2027-01-08T20:30');
  await app.reconcileReminders();
  expect(app.listShadeTitles()).toEqual(['Pills']);
});
