import dayjs from 'dayjs';

import {
  deferAlertToDueTime,
  getElapsedCutoff,
  replaceElapsedAlert,
} from '@/services/reminders/movedAlerts';
import {
  carrySnooze,
  changeDueAt,
  findOvertakenRound,
  moveRoundToDay,
  type SchedulePatch,
  skipRound,
} from '@/services/repeats/taskSchedule';
import type { Settings } from '@/services/settings/settings.schema';
import type { DueAt, Task } from '@/types/items';
import { isAllDay, parseDueAt, serializeDueAt } from '@/utils/dueAt';
import { applyQuickDate, getNextHourToday, resolveQuickDate } from '@/utils/quickDates';

export const RESCHEDULE_TARGETS = ['today', 'tomorrow', 'noDate'] as const;
export type RescheduleTarget = (typeof RESCHEDULE_TARGETS)[number];

/** An all-day date is overdue when its day has ended, and a time when its minute has. */
export function isOverdue(dueAt: DueAt, now: Date): boolean {
  return dayjs(now).isAfter(parseDueAt(dueAt), isAllDay(dueAt) ? 'day' : 'minute');
}

/** Limits a `patch` that moves `round`, so that it passes no round that is still ahead. */
function limitToNextRound(
  task: Task,
  round: DueAt,
  patch: SchedulePatch,
  now: Date,
  settings: Settings,
): SchedulePatch {
  // Without a reminder, today's all-day round has no alert to wait for.
  const cutoff = task.reminderOffsetMin === null ? now : getElapsedCutoff(task, now, settings);
  const dueAt = findOvertakenRound(task, round, patch.dueAt ?? round, cutoff);
  return dueAt ? carrySnooze(task, { ...patch, dueAt }) : patch;
}

function buildMovePatch(task: Task, target: RescheduleTarget, now: Date): SchedulePatch {
  if (target === 'noDate') return skipRound(task, now);
  if (!task.repeatRule) return changeDueAt(task, applyQuickDate(task.dueAt, target, now));
  return moveRoundToDay(task, resolveQuickDate(target, now).toDate());
}

/**
 * The result is never overdue. A repeating task keeps its rule: only the current round moves, at
 * most to the next one, and `noDate` skips that round.
 */
export function buildReschedulePatch(
  task: Task,
  target: RescheduleTarget,
  now: Date,
  settings: Settings,
): SchedulePatch {
  const move = buildMovePatch(task, target, now);
  if (target === 'noDate' || !task.repeatRule || !task.dueAt || !move.dueAt) {
    return replaceElapsedAlert(task, move, now, settings);
  }
  const dueAt = isOverdue(move.dueAt, now)
    ? serializeDueAt(getNextHourToday(now), 'local')
    : move.dueAt;
  const patch = carrySnooze(task, { ...move, dueAt });
  const limitedMove = limitToNextRound(task, task.dueAt, patch, now, settings);
  return replaceElapsedAlert(task, limitedMove, now, settings);
}

/** Makes `round` due tomorrow, unless it already is, and makes it alert tomorrow. Later rounds stay. */
export function postponeToTomorrow(
  task: Task,
  round: DueAt,
  now: Date,
  settings: Settings,
): SchedulePatch {
  const tomorrow = resolveQuickDate('tomorrow', now);
  const move = parseDueAt(round).isBefore(tomorrow) ? moveRoundToDay(task, tomorrow.toDate()) : {};
  const limitedMove = limitToNextRound(task, round, move, now, settings);
  // The round that stops the move keeps an alert that is ahead, even one that is today.
  if (limitedMove.dueAt !== move.dueAt) {
    return replaceElapsedAlert(task, limitedMove, now, settings);
  }
  const dueAt = move.dueAt ?? round;
  // After travel to the west, a round whose alert has rung can be due later than tomorrow.
  const dueDayMs = parseDueAt(dueAt).startOf('day').valueOf();
  return { ...move, ...deferAlertToDueTime(task, dueAt, dueDayMs, settings) };
}

/**
 * `changeDueAt`, which also keeps the nudges unless the edit backdates the task. Without nudges, an
 * alert in the past is not replaced, because the editor warns of it.
 */
export function buildDueAtPatch(
  task: Task,
  dueAt: DueAt | null,
  now: Date,
  settings: Settings,
): SchedulePatch {
  const patch = changeDueAt(task, dueAt);
  if (!task.nudgeIntervalMin || !task.dueAt || !dueAt) return patch;
  // The Today chip keeps the time of a repeat, so an overdue round can stay overdue.
  const precision = isOverdue(task.dueAt, now) || isAllDay(dueAt) ? 'day' : 'minute';
  const isBackdated = parseDueAt(dueAt).isBefore(now, precision);
  return isBackdated ? patch : replaceElapsedAlert(task, patch, now, settings);
}
