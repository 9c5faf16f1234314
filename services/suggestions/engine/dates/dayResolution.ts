import { type DayNumber, getWeekday } from '@/utils/calendar';

import {
  addMonths,
  findNthWeekday,
  findWeekdayInWeek,
  findWeekdayOnOrAfter,
  getCalendarDate,
  LAST,
  computeDayNumber,
  WEEKDAYS,
} from './calendar';
import type { DateParts } from './dateParts';

/** 29 February can be eight years away. */
const YEAR_OFFSETS = [0, 1, 2, 3, 4, 5, 6, 7, 8];
/** How far "the 31st" or "Friday the 13th" is searched. */
const MONTH_OFFSETS = [0, 1, 2, 3];

/** Null when the month has no such day. */
function findDayInMonth(parts: DateParts, year: number, month: number): DayNumber | null {
  const { weekday, weekdayOrdinal, dayOfMonth = 1 } = parts;
  if (weekday !== undefined && weekdayOrdinal !== undefined) {
    return findNthWeekday(year, month, weekday, weekdayOrdinal);
  }
  const lastDay = computeDayNumber(year, month + 1, 0);
  if (dayOfMonth === LAST) return lastDay;
  const day = computeDayNumber(year, month, dayOfMonth);
  return dayOfMonth >= 1 && day <= lastDay ? day : null;
}

function listCandidateMonths(parts: DateParts, today: DayNumber): [year: number, month: number][] {
  const current = getCalendarDate(today);
  const { year, month, monthOffset } = parts;
  if (monthOffset !== undefined) return [[current.year, current.month + monthOffset]];
  if (month === undefined) {
    return MONTH_OFFSETS.map((offset) => [current.year, current.month + offset]);
  }
  return year ? [[year, month]] : YEAR_OFFSETS.map((offset) => [current.year + offset, month]);
}

function resolveCalendarDay(parts: DateParts, today: DayNumber): DayNumber | null {
  const { year, month } = getCalendarDate(today);
  const isWholeMonth = parts.dayOfMonth === undefined && parts.weekdayOrdinal === undefined;
  const isCurrentMonth =
    parts.monthOffset === 0 || (parts.month === month && (parts.year ?? year) === year);
  if (isWholeMonth && isCurrentMonth) return computeDayNumber(year, month + 1, 0);

  const days = listCandidateMonths(parts, today)
    .flatMap((candidate) => findDayInMonth(parts, ...candidate) ?? [])
    .filter((day) => day >= today || parts.year !== undefined);
  const dayWithWeekday =
    parts.month === undefined ? days.find((day) => getWeekday(day) === parts.weekday) : undefined;
  return dayWithWeekday ?? days[0] ?? null;
}

function resolveWeekDay({ weekday, weekOffset }: DateParts, today: DayNumber): DayNumber {
  if (weekOffset) return findWeekdayInWeek(today + 7 * weekOffset, weekday ?? WEEKDAYS.monday);
  if (weekday !== undefined) {
    return findWeekdayOnOrAfter(weekOffset === 0 ? today : today + 1, weekday);
  }
  const friday = findWeekdayInWeek(today, WEEKDAYS.friday);
  return friday >= today ? friday : findWeekdayInWeek(today, WEEKDAYS.sunday);
}

function resolveUnshiftedDay(parts: DateParts, today: DayNumber): DayNumber | null {
  const { day, weekday, dayOfMonth, month, monthOffset, weekdayOrdinal } = parts;
  if (day !== undefined) {
    // "Friday in two weeks" is the Friday of that week.
    return weekday !== undefined && day >= today + 7 ? findWeekdayInWeek(day, weekday) : day;
  }
  const isCalendarDay = (dayOfMonth ?? month ?? monthOffset ?? weekdayOrdinal) !== undefined;
  return isCalendarDay ? resolveCalendarDay(parts, today) : resolveWeekDay(parts, today);
}

/**
 * The day that `parts` names, for which `hasDayParts` holds. Null when there is no such day. Only a
 * stated year gives a past day, which lets the user see a mistyped year.
 */
export function resolveDay(parts: DateParts, today: DayNumber): DayNumber | null {
  const day = resolveUnshiftedDay(parts, today);
  if (day === null) return null;
  return parts.shift ? Math.max(today, addMonths(day, parts.shift.months) + parts.shift.days) : day;
}
