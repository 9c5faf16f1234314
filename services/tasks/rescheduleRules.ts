import dayjs from 'dayjs';

import { getElapsedCutoff, replaceElapsedAlert } from '@/services/reminders/movedAlerts';
import {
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

function buildMovePatch(
  task: Task,
  target: RescheduleTarget,
  now: Date,
  settings: Settings,
): SchedulePatch {
  if (target === 'noDate') return skipRound(task, now);
  if (!task.repeatRule) return changeDueAt(task, applyQuickDate(task.dueAt, target, now));
  const patch = moveRoundToDay(task, resolveQuickDate(target, now).toDate());
  if (!task.dueAt || !patch.dueAt) return patch;
  const dueAt = isOverdue(patch.dueAt, now)
    ? serializeDueAt(getNextHourToday(now), 'local')
    : patch.dueAt;
  const cutoff = getElapsedCutoff(task, now, settings);
  return { ...patch, dueAt: findOvertakenRound(task, task.dueAt, dueAt, cutoff) ?? dueAt };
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
  return replaceElapsedAlert(task, buildMovePatch(task, target, now, settings), now, settings);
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
