import { describe, expect, test } from 'vitest';

import { createReminderApp } from './reminderApp';

const WEEKEND_DAY_BEFORE = {
  dueAt: '2027-01-09T15:00',
  repeatRule: 'FREQ=WEEKLY;BYDAY=SA,SU',
  reminderOffsetMin: 1440,
};
const SUNDAY_ALARM = { time: '01-10 15:00', body: 'Due now', round: '2027-01-10T15:00' };

/** On Saturday at 15:05, that day's round is overdue and Sunday's reminder is in the shade. */
async function createFixture(fields = {}) {
  const app = await createReminderApp();
  const { id } = await app.addTask('Pills', { ...WEEKEND_DAY_BEFORE, ...fields });
  await app.advanceTo('2027-01-09T15:05');
  const { tasks } = app.services;
  return {
    app,
    moveToToday: () => tasks.rescheduleTasks([id], 'today'),
    completeTask: () => tasks.completeTasks([id]),
  };
}

describe("the notification's Tomorrow", () => {
  test('rings tomorrow when it stops at a round whose reminder has rung', async () => {
    const { app, moveToToday } = await createFixture();
    await moveToToday();
    await app.advanceTo('2027-01-09T16:01');
    await app.pressAction('Pills', 'tomorrow');
    expect(await app.getNextAlarm()).toEqual(SUNDAY_ALARM);
  });

  test("replaces the alarm that today's round has ahead", async () => {
    const { app, moveToToday } = await createFixture();
    await moveToToday();
    await app.pressAction('Pills', 'tomorrow');
    expect(await app.getNextAlarm()).toEqual(SUNDAY_ALARM);
  });
});

describe.each(['snooze', 'tomorrow'])(
  "a round whose %s gave way to the alarm of today's round rings at its due time",
  (action) => {
    async function createMovedFixture() {
      const fixture = await createFixture();
      await fixture.app.pressAction('Pills', action);
      await fixture.moveToToday();
      return fixture;
    }

    test("when today's round is ticked before that alarm", async () => {
      const { app, completeTask } = await createMovedFixture();
      await completeTask();
      expect(await app.getNextAlarm()).toEqual(SUNDAY_ALARM);
    });

    test('when Done is pressed on that alarm', async () => {
      const { app } = await createMovedFixture();
      await app.advanceTo('2027-01-09T16:01');
      await app.pressAction('Pills', 'done');
      expect(await app.getNextAlarm()).toEqual(SUNDAY_ALARM);
    });

    test("when that alarm is snoozed and today's round is then ticked", async () => {
      const { app, completeTask } = await createMovedFixture();
      await app.advanceTo('2027-01-09T16:01');
      await app.pressAction('Pills', 'snooze');
      await completeTask();
      expect(await app.getNextAlarm()).toEqual(SUNDAY_ALARM);
    });
  },
);

describe("a tick of today's round sets no alarm for the next", () => {
  test('when nothing displaced its reminder', async () => {
    const { app, completeTask } = await createFixture();
    await completeTask();
    expect((await app.getNextAlarm()).time).toBe('01-15 15:00');
  });

  test('when the task rings by its due time anyway, so its nudges continue', async () => {
    const fields = { repeatRule: 'FREQ=DAILY', nudgeIntervalMin: 30 };
    const { app, moveToToday, completeTask } = await createFixture(fields);
    await moveToToday();
    await completeTask();
    expect((await app.getNextAlarm()).time).toBe('01-09 15:30');
  });
});

test.each(['snooze', 'tomorrow'])(
  "%s clears a reminder that rang in place of an earlier round's alarm",
  async (action) => {
    const { app, completeTask } = await createFixture({ repeatRule: 'FREQ=DAILY' });
    await app.pressAction('Pills', 'tomorrow');
    await completeTask();
    await app.advanceTo('2027-01-10T15:02');
    await app.pressAction('Pills', action);
    expect(app.listShadeTitles()).toEqual([]);
  },
);
