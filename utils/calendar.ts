import { DAY_MS, DAYS_PER_WEEK, MINUTE_MS, MONTHS_PER_YEAR } from '@/constants/time';
import type { DueAt } from '@/types/items';

import { getDueKind } from './dueAt';

/** A local date and time encoded as if it were UTC, so that every day has 24 hours. */
export type WallTimeMs = number;

/** Days since 1970-01-01. */
export type DayNumber = number;

// 1970-01-01 was a Thursday.
const EPOCH_WEEKDAY = 4;

export function getWallTime(time: DueAt | Date): WallTimeMs {
  if (typeof time !== 'string') {
    return (Math.floor(time.getTime() / MINUTE_MS) - time.getTimezoneOffset()) * MINUTE_MS;
  }
  const kind = getDueKind(time);
  if (kind === 'instant') return getWallTime(new Date(time));
  return Date.parse(kind === 'date' ? `${time}T00:00:00Z` : `${time}:00Z`);
}

export function serializeWallTime(wallTimeMs: WallTimeMs, kind: 'date' | 'local'): DueAt {
  const pattern = kind === 'date' ? 'YYYY-MM-DD' : 'YYYY-MM-DDTHH:mm';
  return new Date(wallTimeMs).toISOString().slice(0, pattern.length);
}

export function getDayNumber(wallTimeMs: WallTimeMs): DayNumber {
  return Math.floor(wallTimeMs / DAY_MS);
}

/** 0 is Sunday. */
export function getWeekday(day: DayNumber): number {
  return (((day + EPOCH_WEEKDAY) % DAYS_PER_WEEK) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

/** Months since January 1970. */
export function getMonthNumber(day: DayNumber): number {
  const date = new Date(day * DAY_MS);
  return (date.getUTCFullYear() - 1970) * MONTHS_PER_YEAR + date.getUTCMonth();
}

/** 1 is January. */
export function getMonthOfYear(day: DayNumber): number {
  return new Date(day * DAY_MS).getUTCMonth() + 1;
}

export function getDayOfMonth(day: DayNumber): number {
  return new Date(day * DAY_MS).getUTCDate();
}

export function getFirstDayOfMonth(monthNumber: number): DayNumber {
  return Date.UTC(1970, monthNumber, 1) / DAY_MS;
}
