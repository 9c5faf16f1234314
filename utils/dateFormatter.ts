import dayjs, { type Dayjs } from 'dayjs';

import { DAYS_PER_WEEK, MINUTES_PER_HOUR } from '@/constants/time';
import type { DueAt } from '@/types/items';
import type { LocalePreferences } from '@/types/system';

import { isAllDay } from './dueAt';

/** A string is an ISO timestamp or any form of `DueAt`. */
type DateInput = Date | Dayjs | string;

export interface DateContext {
  now: Date;
  timeZone: string;
  locale: LocalePreferences;
}

/** The examples are for `en-GB` with a 24-hour clock. The year appears when it is not this year. */
export interface DateFormatter {
  /** "14:00" */
  formatTime(date: DateInput): string;
  /** Formats a stored `HH:mm` value like `formatTime`. */
  formatClockTime(clockTime: string): string;
  /** "Thu 14 Jan" */
  formatDate(date: DateInput): string;
  /** "Thursday, 14 January 2027", always with the year. */
  formatFullDate(date: DateInput): string;
  /** "14 January" */
  formatDayAndMonth(date: DateInput): string;
  /** "Jan 2027", always with the year. */
  formatMonth(date: DateInput): string;
  /** "T" */
  formatWeekdayInitial(date: DateInput): string;
  /** "Today", "Tomorrow", "Yesterday" or "Thu 14 Jan" */
  formatDay(date: DateInput): string;
  /** "Today, 14:00" or "Thu 14 Jan, 14:00" */
  formatDateTime(date: DateInput): string;
  /** For a list row: "14:00" today, then "Yesterday", then "6 Jan". */
  formatTimestamp(date: DateInput): string;
  /** `formatDay` for an all-day date, otherwise `formatDateTime`. */
  formatDueAt(dueAt: DueAt): string;
  /** Always names the weekday: "Sat 9 Jan" or "Sat 9 Jan, 14:00". */
  formatDueAtWithWeekday(dueAt: DueAt): string;
  /** "now", "in 25 min", "5 min ago", "Thu 14:00" in the next week, otherwise `formatDueAt`. */
  formatRelative(date: DateInput): string;
}

const DAY_NAMES_BY_OFFSET: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};
/** A date without a daylight saving transition, so that every clock time exists on it. */
const CLOCK_TIME_REFERENCE_DATE = '2020-01-15';

// Constructing an Intl.DateTimeFormat costs far more than formatting with one.
const intlFormatCache = new Map<string, Intl.DateTimeFormat>();

export function createDateFormatter({ now, timeZone, locale }: DateContext): DateFormatter {
  function formatWithOptions(date: DateInput, options: Intl.DateTimeFormatOptions): string {
    // An instance keeps the zone that was current at its construction.
    const cacheKey = JSON.stringify([locale.languageTag, timeZone, options]);
    const intlFormat =
      intlFormatCache.get(cacheKey) ?? new Intl.DateTimeFormat(locale.languageTag, options);
    intlFormatCache.set(cacheKey, intlFormat);
    return intlFormat.format(dayjs(date).toDate());
  }

  function getDayOffset(date: DateInput): number {
    return Math.round(dayjs(date).startOf('day').diff(dayjs(now).startOf('day'), 'day', true));
  }

  function getDateOptions(date: DateInput): Intl.DateTimeFormatOptions {
    const isThisYear = dayjs(date).isSame(now, 'year');
    return { day: 'numeric', month: 'short', ...(!isThisYear && { year: 'numeric' }) };
  }

  function formatTime(date: DateInput): string {
    return formatWithOptions(
      date,
      locale.uses24HourClock
        ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
        : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
    );
  }

  function formatDate(date: DateInput): string {
    return formatWithOptions(date, { weekday: 'short', ...getDateOptions(date) });
  }

  function formatDay(date: DateInput): string {
    return DAY_NAMES_BY_OFFSET[getDayOffset(date)] ?? formatDate(date);
  }

  function formatDateTime(date: DateInput): string {
    return `${formatDay(date)}, ${formatTime(date)}`;
  }

  return {
    formatTime,
    formatDate,
    formatDay,
    formatDateTime,
    formatFullDate: (date) =>
      formatWithOptions(date, { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' }),
    formatDayAndMonth: (date) => formatWithOptions(date, { day: 'numeric', month: 'long' }),
    formatMonth: (date) => formatWithOptions(date, { month: 'short', year: 'numeric' }),
    formatWeekdayInitial: (date) => formatWithOptions(date, { weekday: 'narrow' }),
    formatClockTime: (clockTime) => formatTime(`${CLOCK_TIME_REFERENCE_DATE}T${clockTime}`),
    formatTimestamp(date) {
      const dayOffset = getDayOffset(date);
      if (dayOffset === 0) return formatTime(date);
      return DAY_NAMES_BY_OFFSET[dayOffset] ?? formatWithOptions(date, getDateOptions(date));
    },
    formatDueAt: (dueAt) => (isAllDay(dueAt) ? formatDay(dueAt) : formatDateTime(dueAt)),
    formatDueAtWithWeekday: (dueAt) =>
      isAllDay(dueAt) ? formatDate(dueAt) : `${formatDate(dueAt)}, ${formatTime(dueAt)}`,
    formatRelative(date) {
      if (typeof date === 'string' && isAllDay(date)) return formatDay(date);
      const minuteOffset = dayjs(date)
        .startOf('minute')
        .diff(dayjs(now).startOf('minute'), 'minute');
      if (minuteOffset === 0) return 'now';
      if (Math.abs(minuteOffset) < MINUTES_PER_HOUR) {
        return minuteOffset > 0 ? `in ${minuteOffset} min` : `${-minuteOffset} min ago`;
      }
      const dayOffset = getDayOffset(date);
      if (dayOffset <= 1 || dayOffset >= DAYS_PER_WEEK) return formatDateTime(date);
      return `${formatWithOptions(date, { weekday: 'short' })} ${formatTime(date)}`;
    },
  };
}
