import dayjs from 'dayjs';

import {
  changeDueAt,
  findOvertakenRound,
  moveRoundToDay,
  type ScheduleFields,
  type SchedulePatch,
  skipRound,
} from '@/services/repeats/taskSchedule';
import type { DueAt } from '@/types/items';
import { isAllDay, parseDueAt, serializeDueAt } from '@/utils/dueAt';
import { applyQuickDate, getNextHourToday, resolveQuickDate } from '@/utils/quickDates';

export const RESCHEDULE_TARGETS = ['today', 'tomorrow', 'noDate'] as const;
export type RescheduleTarget = (typeof RESCHEDULE_TARGETS)[number];

/** An all-day date is overdue when its day has ended, and a time when its minute has. */
export function isOverdue(dueAt: DueAt, now: Date): boolean {
  return dayjs(now).isAfter(parseDueAt(dueAt), isAllDay(dueAt) ? 'day' : 'minute');
}

/**
 * The result is never overdue. A repeating task keeps its rule: only the current round moves, at
 * most to the next one, and `noDate` skips that round.
 */
export function buildReschedulePatch(
  task: ScheduleFields,
  target: RescheduleTarget,
  now: Date,
): SchedulePatch {
  if (target === 'noDate') return skipRound(task, now);
  if (!task.repeatRule) return changeDueAt(task, applyQuickDate(task.dueAt, target, now));
  const patch = moveRoundToDay(task, resolveQuickDate(target, now).toDate());
  if (!task.dueAt || !patch.dueAt) return patch;
  const dueAt = isOverdue(patch.dueAt, now)
    ? serializeDueAt(getNextHourToday(now), 'local')
    : patch.dueAt;
  return { ...patch, dueAt: findOvertakenRound(task, task.dueAt, dueAt, now) ?? dueAt };
}
