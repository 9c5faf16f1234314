import { DAY_MS, DAYS_PER_WEEK, HOUR_MS, MINUTE_MS, MONTHS_PER_YEAR } from '@/constants/time';
import {
  type DayNumber,
  getDayNumber,
  getDayOfMonth,
  getFirstDayOfMonth,
  getMonthNumber,
  getMonthOfYear,
  getWeekday,
  type WallTimeMs,
} from '@/utils/calendar';

import { parseUntil, type RepeatRule } from './repeatRule';

// RRULE libraries iterate from DTSTART, scan to year 9999 when a rule has no occurrence, and skip
// months that lack the anchor day. This evaluator seeks to the period, is bounded, and clamps.

/** A half-open range of days. */
type DayRange = [start: DayNumber, end: DayNumber];

/** Exceeds the longest gap of an ordinary rule, such as a fixed date on a fixed weekday. */
const MAX_UNMATCHED_DAY_COUNT = 13 * 366;
const MAX_WALL_TIME_MS = Date.UTC(9999, 11, 31);

/** RFC 5545 takes the parts that a rule omits from DTSTART. */
function applyStartDefaults(rule: RepeatRule, startDay: DayNumber): RepeatRule {
  if (rule.weekdays.length > 0 || rule.monthDays.length > 0) return rule;
  switch (rule.frequency) {
    case 'WEEKLY':
      return { ...rule, weekdays: [{ weekday: getWeekday(startDay), ordinal: null }] };
    case 'MONTHLY':
      return { ...rule, monthDays: [getDayOfMonth(startDay)] };
    case 'YEARLY': {
      const months = rule.months.length > 0 ? rule.months : [getMonthOfYear(startDay)];
      return { ...rule, months, monthDays: [getDayOfMonth(startDay)] };
    }
    default:
      return rule;
  }
}

/** The number of the day, week, month or year that contains `day`. Hourly rules use days. */
function getPeriodNumber(rule: RepeatRule, day: DayNumber): number {
  switch (rule.frequency) {
    case 'WEEKLY':
      return Math.floor((day - getPeriodStart(rule, 0)) / DAYS_PER_WEEK);
    case 'MONTHLY':
      return getMonthNumber(day);
    case 'YEARLY':
      return Math.floor(getMonthNumber(day) / MONTHS_PER_YEAR);
    default:
      return day;
  }
}

function getPeriodStart(rule: RepeatRule, periodNumber: number): DayNumber {
  switch (rule.frequency) {
    case 'WEEKLY':
      return periodNumber * DAYS_PER_WEEK + rule.weekStart - getWeekday(0);
    case 'MONTHLY':
      return getFirstDayOfMonth(periodNumber);
    case 'YEARLY':
      return getFirstDayOfMonth(periodNumber * MONTHS_PER_YEAR);
    default:
      return periodNumber;
  }
}

/** `ordinalRange` is the month or year in which "second" and "last" are counted. */
function matchesWeekday(rule: RepeatRule, day: DayNumber, ordinalRange: DayRange): boolean {
  const weekdayOfDay = getWeekday(day);
  return rule.weekdays.some(({ weekday, ordinal }) => {
    if (weekday !== weekdayOfDay) return false;
    if (ordinal === null) return true;
    const dayPosition = ordinal > 0 ? day - ordinalRange[0] + 1 : ordinalRange[1] - day;
    return Math.ceil(dayPosition / DAYS_PER_WEEK) === Math.abs(ordinal);
  });
}

function resolveMonthDays(rule: RepeatRule, [monthStart, monthEnd]: DayRange): DayNumber[] {
  // "The 30th" falls on the last day of February. With BYDAY, BYMONTHDAY is only a filter.
  const lastAllowedDay = rule.weekdays.length === 0 ? monthEnd - 1 : Infinity;
  return rule.monthDays.map((monthDay) =>
    monthDay > 0 ? Math.min(monthStart + monthDay - 1, lastAllowedDay) : monthEnd + monthDay,
  );
}

function listPeriodDays(rule: RepeatRule, period: DayRange): DayNumber[] {
  const days: DayNumber[] = [];
  const lastMonthNumber = getMonthNumber(period[1] - 1);
  for (let monthNumber = getMonthNumber(period[0]); monthNumber <= lastMonthNumber; monthNumber++) {
    const month: DayRange = [getFirstDayOfMonth(monthNumber), getFirstDayOfMonth(monthNumber + 1)];
    if (rule.months.length > 0 && !rule.months.includes(getMonthOfYear(month[0]))) continue;
    const monthDays = resolveMonthDays(rule, month);
    const ordinalRange = rule.months.length > 0 ? month : period;
    const endDay = Math.min(month[1], period[1]);
    for (let day = Math.max(month[0], period[0]); day < endDay; day++) {
      if (monthDays.length > 0 && !monthDays.includes(day)) continue;
      if (rule.weekdays.length === 0 || matchesWeekday(rule, day, ordinalRange)) days.push(day);
    }
  }
  return days;
}

const HOURS_OF_DAY = Array.from({ length: 24 }, (_, hour) => hour);

function listTimesOfDay(rule: RepeatRule, day: DayNumber, startMs: WallTimeMs): WallTimeMs[] {
  const start = new Date(startMs);
  const isHourly = rule.frequency === 'HOURLY';
  const defaultHours = isHourly ? HOURS_OF_DAY : [start.getUTCHours()];
  const minute = rule.minutes[0] ?? start.getUTCMinutes();
  const startHourNumber = Math.floor(startMs / HOUR_MS);
  return (rule.hours.length > 0 ? rule.hours : defaultHours)
    .map((hour) => day * HOURS_OF_DAY.length + hour)
    .filter((hourNumber) => !isHourly || (hourNumber - startHourNumber) % rule.interval === 0)
    .map((hourNumber) => hourNumber * HOUR_MS + minute * MINUTE_MS)
    .sort((a, b) => a - b);
}

function listPeriodTimes(rule: RepeatRule, period: DayRange, startMs: WallTimeMs): WallTimeMs[] {
  const times = listPeriodDays(rule, period).flatMap((day) => listTimesOfDay(rule, day, startMs));
  const { setPositions } = rule;
  if (setPositions.length === 0) return times;
  return times.filter(
    (_, index) => setPositions.includes(index + 1) || setPositions.includes(index - times.length),
  );
}

/** Yields, in order, the occurrences later than `afterMs` of the rule that starts at `startMs`. */
export function* generateOccurrences(
  ruleAsWritten: RepeatRule,
  startMs: WallTimeMs,
  afterMs: WallTimeMs,
): Generator<WallTimeMs, undefined> {
  const rule = applyStartDefaults(ruleAsWritten, getDayNumber(startMs));
  const untilMs = rule.until ? parseUntil(rule.until) : MAX_WALL_TIME_MS;
  const periodStep = rule.frequency === 'HOURLY' ? 1 : rule.interval;

  let periodNumber = getPeriodNumber(rule, getDayNumber(startMs));
  // COUNT includes the occurrences before `afterMs`, so such a rule cannot seek.
  if (rule.count === null && afterMs > startMs) {
    const elapsedPeriodCount = getPeriodNumber(rule, getDayNumber(afterMs)) - periodNumber;
    periodNumber += elapsedPeriodCount - (elapsedPeriodCount % periodStep);
  }

  let remainingCount = rule.count ?? Infinity;
  let unmatchedDayCount = 0;
  for (; unmatchedDayCount < MAX_UNMATCHED_DAY_COUNT; periodNumber += periodStep) {
    const periodStart = getPeriodStart(rule, periodNumber);
    const periodEnd = getPeriodStart(rule, periodNumber + 1);
    if (periodStart * DAY_MS > untilMs) return;
    unmatchedDayCount += periodEnd - periodStart;

    for (const timeMs of listPeriodTimes(rule, [periodStart, periodEnd], startMs)) {
      if (timeMs < startMs) continue;
      if (timeMs > untilMs || remainingCount === 0) return;
      remainingCount -= 1;
      unmatchedDayCount = 0;
      if (timeMs > afterMs) yield timeMs;
    }
  }
}
