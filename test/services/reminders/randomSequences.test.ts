import dayjs from 'dayjs';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { MINUTE_MS } from '@/constants/time';
import { changeRepeat } from '@/services/repeats/taskSchedule';
import { isAllDay, serializeDueAt } from '@/utils/dueAt';
import { UserFacingError } from '@/utils/errors';

import { createReminderApp } from './reminderApp';

const TITLES = ['Alpha', 'Beta', 'Gamma'];
const TIME_ZONES = [
  'Europe/London',
  'America/New_York',
  'Pacific/Honolulu',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];
/** Shortly before a daylight-saving change in one of `TIME_ZONES`. */
const START_TIMES = ['2027-03-12', '2027-03-26', '2027-04-02', '2027-10-29', '2027-11-05'];
const DAYS_BY_RULE = { 'FREQ=DAILY': 1, 'FREQ=DAILY;INTERVAL=3': 3, 'FREQ=WEEKLY': 7 };
const MAX_STEP_MIN = 3 * 1440;
const NUDGE_BODY = 'Still to do';

const title = fc.constantFrom(...TITLES);
const durationMin = fc.oneof(
  fc.integer({ min: 1, max: 90 }),
  fc.integer({ min: 1, max: MAX_STEP_MIN }),
);
const schedule = fc.record({
  dueInMin: fc.integer({ min: -120, max: 1800 }),
  isAllDay: fc.boolean(),
  repeatRule: fc.constantFrom(null, ...Object.keys(DAYS_BY_RULE)),
  reminderOffsetMin: fc.constantFrom(0, 0, 10, 60, 1440, null),
  nudgeIntervalMin: fc.constantFrom(null, null, 60),
});
const defineStep = (type, fields = {}) => fc.record({ type: fc.constant(type), ...fields });
const step = fc.oneof(
  { weight: 5, arbitrary: defineStep('advance', { durationMin }) },
  { weight: 2, arbitrary: defineStep('edit', { title, schedule }) },
  {
    weight: 3,
    arbitrary: defineStep('press', { title, action: fc.constantFrom('snooze', 'done') }),
  },
  defineStep('advanceWithoutProcess', { durationMin }),
  defineStep('reboot', { durationMin }),
  defineStep('travel', { timeZone: fc.constantFrom(...TIME_ZONES) }),
  defineStep('complete', { title }),
  defineStep('trash', { title }),
  defineStep('restore', { title }),
  defineStep('undo'),
);

const isOpen = (task) => !task.doneAt && !task.deletedAt;

/** A brute-force model that shares no code with the plan. Maps a key for each alert to its time. */
function getExpectedAlertTimes(task, now) {
  const times = new Map();
  const { dueAt, repeatRule, reminderOffsetMin: offsetMin, snoozedUntil } = task;
  if (!isOpen(task) || !dueAt || offsetMin === null) return times;
  if (snoozedUntil) times.set(`${task.title} snooze ${snoozedUntil}`, Date.parse(snoozedUntil));

  const rounds = [dueAt];
  const date = new Date(task.repeatStart?.slice(0, 10));
  while (repeatRule && dayjs(now).add(7, 'day').isAfter(date)) {
    const round = date.toISOString().slice(0, 10) + task.repeatStart.slice(10);
    if (round > dueAt) rounds.push(round);
    date.setUTCDate(date.getUTCDate() + DAYS_BY_RULE[repeatRule]);
  }
  for (const round of rounds) {
    const due = dayjs(isAllDay(round) ? `${round}T09:00` : round);
    const time = offsetMin === 1440 ? due.subtract(1, 'day') : due.subtract(offsetMin, 'minute');
    times.set(`${task.title} ${round} ${offsetMin}`, time.valueOf());
  }
  return times;
}

async function createStepRunner(app) {
  const { clock } = app.platform;
  const ids = {};
  for (const taskTitle of TITLES) ids[taskTitle] = (await app.addTask(taskTitle)).id;
  const getTimeAfter = (minutes) => new Date(clock.getNow().getTime() + minutes * MINUTE_MS);
  let lastUndoable = null;

  const handlers = {
    advance: (step) => app.advanceTo(getTimeAfter(step.durationMin)),
    advanceWithoutProcess: (step) => app.advanceWithoutProcessTo(getTimeAfter(step.durationMin)),
    reboot: (step) => app.powerOffUntil(getTimeAfter(step.durationMin)),
    travel: (step) => app.changeTimeZone(step.timeZone),
    press: (step) => app.findPresented(step.title) && app.pressAction(step.title, step.action),
    complete: (step) => app.services.tasks.completeTasks([ids[step.title]]),
    trash: (step) => app.services.trash.moveToTrash([ids[step.title]]),
    restore: (step) => app.services.trash.restoreItems([ids[step.title]]),
    undo: () =>
      lastUndoable?.undo().catch((error) => expect(error).toBeInstanceOf(UserFacingError)),
    async edit(step) {
      const { dueInMin, isAllDay, repeatRule, ...fields } = step.schedule;
      const dueAt = serializeDueAt(getTimeAfter(dueInMin), isAllDay ? 'date' : 'instant');
      const repeat = changeRepeat({ dueAt }, { repeatRule }, clock.getNow());
      await app.services.tasks.updateSchedule(ids[step.title], {
        ...repeat,
        ...fields,
        snoozedUntil: null,
      });
      lastUndoable = null;
    },
  };

  return {
    listTasks: () => Promise.all(Object.values(ids).map((id) => app.services.tasks.getTask(id))),
    async runStep(step) {
      const { services } = app;
      const result = await handlers[step.type](step);
      if (result?.undo) lastUndoable = result;
      // Undo does not outlive its process.
      if (app.services !== services) lastUndoable = null;
      await app.reconcileReminders();
    },
  };
}

function expectDeliveries(step, task, expectedTimes, deliveries) {
  const ownDeliveries = deliveries.filter(({ payload }) =>
    `${payload.title} ${payload.body}`.includes(task.title),
  );
  const nudges = ownDeliveries.filter(({ payload }) => payload.body === NUDGE_BODY);
  const alerts = ownDeliveries.filter(({ payload }) => payload.body !== NUDGE_BODY);

  if (step.type === 'reboot' || step.type === 'travel') {
    expect(alerts).toHaveLength(Math.min(1, expectedTimes.length));
  } else {
    expect(alerts.map(({ atISO }) => Date.parse(atISO))).toEqual(
      [...new Set(expectedTimes)].sort(),
    );
  }
  if (!isOpen(task) || !task.nudgeIntervalMin) expect(nudges).toEqual([]);
  const nudgeHours = nudges.map(({ atISO }) => dayjs(atISO).hour());
  expect(nudgeHours.filter((hour) => hour < 8 || hour >= 22)).toEqual([]);
  expect(new Set(ownDeliveries.map(({ atISO }) => atISO)).size).toBe(ownDeliveries.length);
}

async function checkSequence(timeZone, startDate, schedules, steps) {
  const app = await createReminderApp({ timeZone, now: `${startDate}T12:00:00Z` });
  const { clock, notifier } = app.platform;
  const { listTasks, runStep } = await createStepRunner(app);
  const initialSteps = TITLES.map((title, index) => ({
    type: 'edit',
    title,
    schedule: schedules[index],
  }));
  const elapsedKeys = new Set();

  for (const step of [...initialSteps, ...steps]) {
    const start = clock.getNow();
    const pendingKeys = (await listTasks())
      .flatMap((task) => [...getExpectedAlertTimes(task, start)])
      .filter(([key, atMs]) => atMs > start.getTime() && !elapsedKeys.has(key))
      .map(([key]) => key);

    await runStep(step);

    const end = clock.getNow();
    const deliveries = notifier.deliveries.splice(0);
    for (const task of await listTasks()) {
      // A round that travel skips collapses into a snooze that is about to ring.
      const isCollapsed = step.type === 'travel' && task.snoozedUntil > end.toISOString();
      const elapsedAlerts = [...getExpectedAlertTimes(task, end)].filter(
        ([key, atMs]) => !isCollapsed && pendingKeys.includes(key) && atMs <= end.getTime(),
      );
      for (const [key] of elapsedAlerts) elapsedKeys.add(key);
      expectDeliveries(
        step,
        task,
        elapsedAlerts.map(([, atMs]) => atMs),
        deliveries,
      );
      if (!isOpen(task)) expect(app.listShadeTitles()).not.toContain(task.title);
    }
  }
}

test.each(TIME_ZONES)(
  'no reminder is missed, doubled or stale, starting in %s',
  async (timeZone) => {
    const property = fc.asyncProperty(
      fc.constantFrom(...START_TIMES),
      fc.tuple(schedule, schedule, schedule),
      fc.array(step, { minLength: 1, maxLength: 50, size: 'max' }),
      (startDate, schedules, steps) => checkSequence(timeZone, startDate, schedules, steps),
    );
    await fc.assert(property, { seed: TIME_ZONES.indexOf(timeZone), numRuns: 15 });
  },
);
