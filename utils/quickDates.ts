import dayjs, { type Dayjs } from 'dayjs';

import { DAYS_PER_WEEK, MONDAY, SATURDAY } from '@/constants/time';
import type { DueAt } from '@/types/items';

import { getDueKind, isAllDay, parseDueAt, serializeDueAt } from './dueAt';

export const QUICK_DATES = ['today', 'tomorrow', 'weekend', 'nextWeek'] as const;
export type QuickDate = (typeof QUICK_DATES)[number];

export const QUICK_DATE_LABELS: Record<QuickDate, string> = {
  today: 'Today',
  tomorrow: 'Tomorrow',
  weekend: 'Weekend',
  nextWeek: 'Next week',
};

/** The first `weekday` strictly after `day`. */
function getNextWeekday(day: Dayjs, weekday: number): Dayjs {
  return day.add((weekday - day.day() + DAYS_PER_WEEK) % DAYS_PER_WEEK || DAYS_PER_WEEK, 'day');
}

export function resolveQuickDate(quickDate: QuickDate, now: Date): Dayjs {
  const today = dayjs(now).startOf('day');
  switch (quickDate) {
    case 'today':
      return today;
    case 'tomorrow':
      return today.add(1, 'day');
    case 'weekend':
      return getNextWeekday(today, SATURDAY);
    case 'nextWeek':
      return getNextWeekday(today, MONDAY);
  }
}

/**
 * Moves `dueAt` to `quickDate`. An instant becomes all-day if it would be in the past. A local time
 * is always kept, because it is also the time of a repeat's later rounds.
 */
export function applyQuickDate(dueAt: DueAt | null, quickDate: QuickDate, now: Date): DueAt {
  const day = resolveQuickDate(quickDate, now);
  if (dueAt && !isAllDay(dueAt)) {
    const previousTime = parseDueAt(dueAt);
    const time = day.hour(previousTime.hour()).minute(previousTime.minute());
    const kind = getDueKind(dueAt);
    if (kind === 'local' || time.isAfter(now)) return serializeDueAt(time, kind);
  }
  return serializeDueAt(day, 'date');
}

/** The next full hour, or 23:59 during the last hour of the day. */
export function getNextHourToday(now: Date): Dayjs {
  const nextHour = dayjs(now).add(1, 'hour').startOf('hour');
  return nextHour.isSame(now, 'day') ? nextHour : nextHour.subtract(1, 'minute');
}
