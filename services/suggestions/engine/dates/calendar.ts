// Zoneless calendar arithmetic, so that results do not depend on the device's current zone.
import { DAY_MS } from '@/constants/time';
import { type DayNumber, getWeekday } from '@/utils/calendar';

/** Index 0 is Sunday, as in `Date`. */
export const WEEKDAY_NAMES = 'sunday monday tuesday wednesday thursday friday saturday'.split(' ');
export const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

export const WEEKDAYS = { sunday: 0, monday: 1, wednesday: 3, thursday: 4, friday: 5, saturday: 6 };

/** Stands for the last day, or the last given weekday, of a month, as in an RRULE. */
export const LAST = -1;

/** `month` starts at 1. A `month` or `dayOfMonth` out of range carries over. */
export function computeDayNumber(year: number, month: number, dayOfMonth: number): DayNumber {
  return Date.UTC(year, month - 1, dayOfMonth) / DAY_MS;
}

export function getCalendarDate(day: DayNumber): {
  year: number;
  month: number;
  dayOfMonth: number;
} {
  const date = new Date(day * DAY_MS);
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    dayOfMonth: date.getUTCDate(),
  };
}

export function findWeekdayOnOrAfter(day: DayNumber, weekday: number): DayNumber {
  return day + ((weekday - getWeekday(day) + 7) % 7);
}

/** Weeks run from Monday to Sunday. */
export function findWeekdayInWeek(day: DayNumber, weekday: number): DayNumber {
  return findWeekdayOnOrAfter(findWeekdayOnOrAfter(day - 6, WEEKDAYS.monday), weekday);
}

/** `ordinal` starts at 1, or is `LAST`. */
export function findNthWeekday(
  year: number,
  month: number,
  weekday: number,
  ordinal: number,
): DayNumber {
  const earliestDay =
    ordinal === LAST
      ? computeDayNumber(year, month + 1, -6)
      : computeDayNumber(year, month, ordinal * 7 - 6);
  return findWeekdayOnOrAfter(earliestDay, weekday);
}

/** Stops at the end of a shorter month. */
export function addMonths(day: DayNumber, monthCount: number): DayNumber {
  const { year, month, dayOfMonth } = getCalendarDate(day);
  return Math.min(
    computeDayNumber(year, month + monthCount, dayOfMonth),
    computeDayNumber(year, month + monthCount + 1, 0),
  );
}

export function addBusinessDays(day: DayNumber, dayCount: number): DayNumber {
  let result = day;
  for (let remaining = dayCount; remaining > 0;) {
    result += 1;
    if (![WEEKDAYS.saturday, WEEKDAYS.sunday].includes(getWeekday(result))) remaining -= 1;
  }
  return result;
}
