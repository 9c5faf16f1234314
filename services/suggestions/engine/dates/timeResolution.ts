// Times are minutes from the start of a day. A value of 24 hours or more falls on the next day.
import { MINUTES_PER_DAY } from '@/constants/time';

import type { ClockTime, DateParts, DayPeriod } from './dateParts';

export type Meridiem = 'am' | 'pm';

const HALF_DAY_MIN = MINUTES_PER_DAY / 2;
/** A bare hour is not read as a time from 23:00 to 06:59, unless that is this close. */
const NEAR_FUTURE_MIN = 4 * 60;
const FIRST_WAKING_HOUR = 7;
const LAST_WAKING_HOUR = 22;

function getMorningMinutes({ hour, minute }: ClockTime): number {
  return (hour % 12) * 60 + minute;
}

/** Null when nothing says whether `time` is am or pm. */
function resolveStatedTime(
  time: ClockTime,
  period?: DayPeriod,
  meridiem?: Meridiem,
): number | null {
  const morningMinutes = getMorningMinutes(time);
  const isNight = period !== undefined && period.defaultHour >= 20;
  if (!time.isAmbiguous) {
    // "Tonight at 1am" is after midnight.
    return time.hour * 60 + time.minute + (isNight && time.hour < 5 ? MINUTES_PER_DAY : 0);
  }
  if (isNight && time.hour % 12 < 5) return morningMinutes + MINUTES_PER_DAY;
  if (period) {
    const isMorningCloser = period.defaultHour * 60 - morningMinutes <= HALF_DAY_MIN / 2;
    const isMorning =
      period.latestHour < 12 ? time.hour !== 12 : isMorningCloser && period.defaultHour <= 12;
    return morningMinutes + (isMorning ? 0 : HALF_DAY_MIN);
  }
  if (!meridiem || time.hour === 12) return null;
  return morningMinutes + (meridiem === 'pm' ? HALF_DAY_MIN : 0);
}

function findNextOccurrence(time: ClockTime, nowMin: number): number {
  const occurrences = [0, 1, 2, 3]
    .map((halfDayCount) => getMorningMinutes(time) + halfDayCount * HALF_DAY_MIN)
    .filter((minutes) => minutes > nowMin);
  const likelyOccurrence = occurrences.find((minutes) => {
    const hour = ((minutes - time.minute) / 60) % 24;
    const isWakingHour = hour >= FIRST_WAKING_HOUR && hour <= LAST_WAKING_HOUR;
    return isWakingHour || minutes - nowMin <= NEAR_FUTURE_MIN;
  });
  return likelyOccurrence ?? Math.min(...occurrences);
}

/** The time on a day other than today. Null means all day. */
export function resolveTimeOnLaterDay(
  { time, period }: DateParts,
  meridiem?: Meridiem,
): number | null {
  if (!time) return period ? period.defaultHour * 60 : null;
  // The last minute of the day keeps "Friday midnight" on Friday.
  if (time.hour === 24) return MINUTES_PER_DAY - 1;
  const isAfternoon = time.hour % 12 < FIRST_WAKING_HOUR;
  return (
    resolveStatedTime(time, period, meridiem) ??
    getMorningMinutes(time) + (isAfternoon ? HALF_DAY_MIN : 0)
  );
}

/** The time when the text says "today". It may have passed. Null means all day. */
export function resolveTimeToday(
  parts: DateParts,
  nowMin: number,
  meridiem?: Meridiem,
): number | null {
  const { time, period } = parts;
  const minutes = resolveTimeOnLaterDay(parts, meridiem);
  if (minutes === null) return null;
  // "Tonight at 2", said just after midnight, is in the night that has begun.
  if (minutes - MINUTES_PER_DAY > nowMin) return minutes - MINUTES_PER_DAY;
  if (minutes > nowMin) return minutes;
  if (time) {
    const canBeLater = time.isAmbiguous && !period && minutes < HALF_DAY_MIN;
    return canBeLater ? minutes + HALF_DAY_MIN : minutes;
  }
  const nextHour = Math.floor(nowMin / 60) + 1;
  return period && nextHour <= period.latestHour ? nextHour * 60 : null;
}

/** The next such time when the text names no day. Null means today, all day. */
export function resolveNextTime(
  parts: DateParts,
  nowMin: number,
  meridiem?: Meridiem,
): number | null {
  const { time, period } = parts;
  if (time) {
    const minutes = resolveStatedTime(time, period, meridiem) ?? findNextOccurrence(time, nowMin);
    return minutes > nowMin ? minutes : minutes + MINUTES_PER_DAY;
  }
  if (!period) return null;
  const defaultMinutes = period.defaultHour * 60;
  // "In the morning", said during the morning, is tomorrow's.
  if (period.latestHour < 12 && defaultMinutes <= nowMin) return defaultMinutes + MINUTES_PER_DAY;
  const minutes = resolveTimeToday(parts, nowMin);
  return minutes === null && period.defaultHour < 17 ? defaultMinutes + MINUTES_PER_DAY : minutes;
}
