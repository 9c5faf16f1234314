import { describe, expect, test } from 'vitest';

import {
  changeDueAt,
  changeRepeat,
  completeRound,
  moveRoundToDay,
  NO_SNOOZE,
  normalizeRepeatFields,
  skipRound,
} from '@/services/repeats/taskSchedule';

/** A Friday. */
const NOW = new Date('2027-01-08T10:00');

function buildSchedule(dueAt, repeatRule = null, fields = {}) {
  const repeatStart = repeatRule && dueAt;
  return { dueAt, repeatRule, repeatStart, repeatFromDone: false, reminderOffsetMin: 0, ...fields };
}

const completeSchedule = (task, now = NOW) => ({ ...task, ...completeRound(task, now) });

describe('completeRound', () => {
  test('a task without a repeat is done', () => {
    expect(completeSchedule(buildSchedule('2027-01-08')).doneAt).toBe(NOW.toISOString());
  });

  test('a repeating task stays open and records when it was last done', () => {
    expect(completeRound(buildSchedule('2027-01-08T11:00', 'FREQ=DAILY'), NOW)).toEqual({
      dueAt: '2027-01-09T11:00',
      repeatStart: '2027-01-08T11:00',
      lastDoneAt: NOW.toISOString(),
      ...NO_SNOOZE,
    });
  });

  test('monthly from 30 January gives 28 February, then 30 March', () => {
    const february = completeSchedule(buildSchedule('2027-01-30', 'FREQ=MONTHLY'));
    expect([february.dueAt, completeSchedule(february).dueAt]).toEqual([
      '2027-02-28',
      '2027-03-30',
    ]);
  });

  test('missed rounds collapse into one', () => {
    const task = buildSchedule('2026-11-01T09:00', 'FREQ=DAILY');
    expect(completeSchedule(task).dueAt).toBe('2027-01-09T09:00');
  });

  test('"3 days after done" counts from the day of completion', () => {
    const task = buildSchedule('2027-01-01T18:00', 'FREQ=DAILY;INTERVAL=3', {
      repeatFromDone: true,
    });
    expect(completeSchedule(task).dueAt).toBe('2027-01-11T18:00');
  });

  test.each([false, true])('COUNT ends the task (repeatFromDone: %s)', (repeatFromDone) => {
    const task = buildSchedule('2027-01-08', 'FREQ=DAILY;COUNT=2', { repeatFromDone });
    const secondRound = completeSchedule(task);
    expect(secondRound.doneAt).toBeUndefined();
    expect(completeSchedule(secondRound).doneAt).toBe(NOW.toISOString());
  });
});

describe('changeDueAt', () => {
  test('the first due date turns on the "at time" reminder', () => {
    const task = buildSchedule(null, null, { reminderOffsetMin: null });
    expect(changeDueAt(task, '2027-01-09').reminderOffsetMin).toBe(0);
  });

  test('removing the due date removes the repeat and the reminder', () => {
    expect(changeDueAt(buildSchedule('2027-01-08', 'FREQ=DAILY'), null)).toMatchObject({
      repeatRule: null,
      reminderOffsetMin: null,
    });
  });

  test('a repeating task stores an instant as local clock time', () => {
    const task = buildSchedule('2027-01-08', 'FREQ=DAILY');
    expect(changeDueAt(task, '2027-07-01T08:00:00.000Z').dueAt).toBe('2027-07-01T09:00');
  });

  test('an hourly repeat keeps a time when it is given an all-day date', () => {
    const task = buildSchedule('2027-01-08T11:00', 'FREQ=HOURLY');
    expect(changeDueAt(task, '2027-01-09').dueAt).toBe('2027-01-09T09:00');
  });

  test('a new date restarts the repeat', () => {
    const task = buildSchedule('2027-01-30', 'FREQ=MONTHLY');
    const edited = { ...task, ...changeDueAt(task, '2027-01-12') };
    expect(completeSchedule(edited).dueAt).toBe('2027-02-12');
  });

  test('a new time keeps the anchor day', () => {
    const february = completeSchedule(buildSchedule('2027-01-30', 'FREQ=MONTHLY'));
    const edited = { ...february, ...changeDueAt(february, '2027-02-28T14:00:00.000Z') };
    expect(completeSchedule(edited).dueAt).toBe('2027-03-30T14:00');
  });

  test('a new date keeps the number of rounds that remain', () => {
    const secondRound = completeSchedule(buildSchedule('2027-01-08', 'FREQ=DAILY;COUNT=5'));
    expect(changeDueAt(secondRound, '2027-01-20').repeatRule).toBe('FREQ=DAILY;COUNT=4');
  });
});

describe('changeRepeat', () => {
  test('an undated task becomes due on the first occurrence', () => {
    const repeatRule = 'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO';
    expect(changeRepeat(buildSchedule(null), { repeatRule }, NOW).dueAt).toBe('2027-01-11');
  });

  test('an hourly rule gives an all-day task a time', () => {
    const patch = changeRepeat(buildSchedule('2027-01-09'), { repeatRule: 'FREQ=HOURLY' }, NOW);
    expect(patch.dueAt).toBe('2027-01-09T09:00');
  });

  test('removing the repeat turns the clock time into an instant', () => {
    const task = buildSchedule('2027-07-01T09:00', 'FREQ=DAILY');
    expect(changeRepeat(task, { repeatRule: null }, NOW).dueAt).toBe('2027-07-01T08:00:00.000Z');
  });

  test('a rule with no occurrence is refused', () => {
    const repeatRule = 'FREQ=MONTHLY;BYDAY=MO;BYSETPOS=6';
    expect(() => changeRepeat(buildSchedule('2027-01-08'), { repeatRule }, NOW)).toThrow(
      'has no occurrence',
    );
  });
});

test('moveRoundToDay leaves the later rounds where they were', () => {
  const task = buildSchedule('2027-01-04T09:00', 'FREQ=WEEKLY');
  const moved = { ...task, ...moveRoundToDay(task, NOW) };
  expect([moved.dueAt, completeSchedule(moved).dueAt]).toEqual([
    '2027-01-08T09:00',
    '2027-01-11T09:00',
  ]);
});

test("skipRound keeps today's all-day round and records no completion", () => {
  const patch = skipRound(buildSchedule('2027-01-01', 'FREQ=DAILY'), NOW);
  expect(patch).toEqual({ dueAt: '2027-01-08', repeatStart: '2027-01-01', ...NO_SNOOZE });
});

test('normalizeRepeatFields keeps an imported due date that is not an occurrence', () => {
  const input = { dueAt: '2027-01-08T09:00:00.000Z', repeatRule: 'RRULE:FREQ=WEEKLY;BYDAY=MO' };
  expect(normalizeRepeatFields(input, NOW)).toEqual({
    dueAt: '2027-01-08T09:00',
    repeatRule: 'FREQ=WEEKLY;BYDAY=MO',
    repeatStart: '2027-01-08T09:00',
    repeatFromDone: false,
  });
});
