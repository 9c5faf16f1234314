import dayjs, { type Dayjs } from 'dayjs';

import { DAYS_PER_WEEK, MINUTE_MS, MINUTES_PER_HOUR } from '@/constants/time';
import type { DueAt } from '@/types/items';
import type { LocalePreferences } from '@/types/system';

import { getDayNumber, type WallTimeMs } from './calendar';
import { isAllDay } from './dueAt';

/** A string is an ISO timestamp or any form of `DueAt`. */
type DateInput = Date | Dayjs | string;

export interface DateContext {
  now: Date;
  locale: LocalePreferences;
}

/** The examples are for `en-GB` with a 24-hour clock. The year appears when it is not this year. */
export interface DateFormatter {
  /** Calendar days from today: 0 for today, -1 for yesterday. */
  getDayOffset(date: DateInput): number;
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

const INTL_FORMATS = {
  time24: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
  time12: { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
  shortDate: { day: 'numeric', month: 'short' },
  shortDateWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  date: { weekday: 'short', day: 'numeric', month: 'short' },
  dateWithYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  fullDate: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  dayAndMonth: { day: 'numeric', month: 'long' },
  month: { month: 'short', year: 'numeric' },
  weekday: { weekday: 'short' },
  weekdayInitial: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Constructing an Intl.DateTimeFormat costs far more than formatting with one.
const intlFormatCache = new Map<string, Intl.DateTimeFormat>();

function getLocalFieldsAsUtc(date: DateInput): WallTimeMs {
  const time = dayjs(date);
  return Date.UTC(time.year(), time.month(), time.date(), time.hour(), time.minute());
}

/** The number of days from 1970-01-01 to the local date of `date`. */
function getEpochDay(date: DateInput): number {
  return getDayNumber(getLocalFieldsAsUtc(date));
}

function getEpochMinute(date: DateInput): number {
  return Math.floor(dayjs(date).valueOf() / MINUTE_MS);
}

export function createDateFormatter({ now, locale }: DateContext): DateFormatter {
  const currentEpochDay = getEpochDay(now);

  function formatAs(formatName: keyof typeof INTL_FORMATS, date: DateInput): string {
    const cacheKey = `${locale.languageTag} ${formatName}`;
    const intlFormat =
      intlFormatCache.get(cacheKey) ??
      new Intl.DateTimeFormat(locale.languageTag, { ...INTL_FORMATS[formatName], timeZone: 'UTC' });
    intlFormatCache.set(cacheKey, intlFormat);
    // Hermes applies a zone's current offset to past dates and Intl does not, so only one converts.
    return intlFormat.format(getLocalFieldsAsUtc(date));
  }

  function getDayOffset(date: DateInput): number {
    return getEpochDay(date) - currentEpochDay;
  }

  function isThisYear(date: DateInput): boolean {
    return dayjs(date).year() === now.getFullYear();
  }

  function formatTime(date: DateInput): string {
    return formatAs(locale.uses24HourClock ? 'time24' : 'time12', date);
  }

  function formatDate(date: DateInput): string {
    return formatAs(isThisYear(date) ? 'date' : 'dateWithYear', date);
  }

  function formatDay(date: DateInput): string {
    return DAY_NAMES_BY_OFFSET[getDayOffset(date)] ?? formatDate(date);
  }

  function formatDateTime(date: DateInput): string {
    return `${formatDay(date)}, ${formatTime(date)}`;
  }

  return {
    getDayOffset,
    formatTime,
    formatDate,
    formatDay,
    formatDateTime,
    formatFullDate: (date) => formatAs('fullDate', date),
    formatDayAndMonth: (date) => formatAs('dayAndMonth', date),
    formatMonth: (date) => formatAs('month', date),
    formatWeekdayInitial: (date) => formatAs('weekdayInitial', date),
    formatClockTime: (clockTime) => formatTime(`${CLOCK_TIME_REFERENCE_DATE}T${clockTime}`),
    formatTimestamp(date) {
      const dayOffset = getDayOffset(date);
      if (dayOffset === 0) return formatTime(date);
      return (
        DAY_NAMES_BY_OFFSET[dayOffset] ??
        formatAs(isThisYear(date) ? 'shortDate' : 'shortDateWithYear', date)
      );
    },
    formatDueAt: (dueAt) => (isAllDay(dueAt) ? formatDay(dueAt) : formatDateTime(dueAt)),
    formatDueAtWithWeekday: (dueAt) =>
      isAllDay(dueAt) ? formatDate(dueAt) : `${formatDate(dueAt)}, ${formatTime(dueAt)}`,
    formatRelative(date) {
      if (typeof date === 'string' && isAllDay(date)) return formatDay(date);
      const minuteOffset = getEpochMinute(date) - getEpochMinute(now);
      if (minuteOffset === 0) return 'now';
      if (Math.abs(minuteOffset) < MINUTES_PER_HOUR) {
        return minuteOffset > 0 ? `in ${minuteOffset} min` : `${-minuteOffset} min ago`;
      }
      const dayOffset = getDayOffset(date);
      if (dayOffset <= 1 || dayOffset >= DAYS_PER_WEEK) return formatDateTime(date);
      return `${formatAs('weekday', date)} ${formatTime(date)}`;
    },
  };
}
