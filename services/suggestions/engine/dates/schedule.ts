import { MINUTE_MS, MINUTES_PER_DAY } from '@/constants/time';
import { type DayNumber, getDayNumber, getWallTime, serializeWallTime } from '@/utils/calendar';

import type { Thought } from '../types';
import { findWeekdayOnOrAfter } from './calendar';
import { type DateParts, hasDayParts, type Repeat } from './dateParts';
import { resolveDay } from './dayResolution';
import {
  type Meridiem,
  resolveNextTime,
  resolveTimeOnLaterDay,
  resolveTimeToday,
} from './timeResolution';

export type Schedule = Pick<Thought, 'due' | 'dueInMin' | 'repeat'>;

interface LocalNow {
  today: DayNumber;
  /** Minutes since midnight. */
  nowMin: number;
}

const RRULE_WEEKDAYS = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

function parseLocalNow(now: string): LocalNow {
  const epochMinutes = getWallTime(now) / MINUTE_MS;
  const today = Math.floor(epochMinutes / MINUTES_PER_DAY);
  return { today, nowMin: epochMinutes - today * MINUTES_PER_DAY };
}

function formatDue(day: DayNumber, minutes: number | null): string {
  const wallTimeMs = (day * MINUTES_PER_DAY + (minutes ?? 0)) * MINUTE_MS;
  return serializeWallTime(wallTimeMs, minutes === null ? 'date' : 'local');
}

/** In order from Monday. Empty unless the repeat is weekly on stated days. */
function listRepeatWeekdays({ frequency, weekdays }: Repeat, { weekday }: DateParts): number[] {
  if (weekdays) return [...weekdays].sort((a, b) => (a || 7) - (b || 7));
  return frequency === 'WEEKLY' && weekday !== undefined ? [weekday] : [];
}

function formatRepeatRule(repeat: Repeat, parts: DateParts): string {
  const { weekday, weekdayOrdinal, dayOfMonth } = parts;
  const fields = [`FREQ=${repeat.frequency}`];
  if (repeat.interval > 1) fields.push(`INTERVAL=${repeat.interval}`);
  const weekdays = listRepeatWeekdays(repeat, parts);
  if (weekdays.length > 0) {
    fields.push(`BYDAY=${weekdays.map((day) => RRULE_WEEKDAYS[day]).join(',')}`);
  } else if (repeat.frequency === 'MONTHLY' && weekday !== undefined && weekdayOrdinal) {
    fields.push(`BYDAY=${weekdayOrdinal}${RRULE_WEEKDAYS[weekday]}`);
  } else if (repeat.frequency === 'MONTHLY' && dayOfMonth) {
    fields.push(`BYMONTHDAY=${dayOfMonth}`);
  }
  return fields.join(';');
}

/** The UNTIL field with its separator. Empty when `end` is before the first occurrence. */
function formatEndField(end: DateParts, firstDue: string, today: DayNumber): string {
  const firstDay = getDayNumber(getWallTime(firstDue));
  const lastDay = resolveDay(hasDayParts(end) ? end : { ...end, day: firstDay }, today);
  if (lastDay === null || lastDay < firstDay) return '';
  return `;UNTIL=${formatDue(lastDay, null).replaceAll('-', '')}`;
}

function resolveFirstOccurrence(
  repeat: Repeat,
  parts: DateParts,
  { today, nowMin }: LocalNow,
  meridiem?: Meridiem,
): string | null {
  const minutes = resolveTimeOnLaterDay(parts, meridiem);
  if (repeat.frequency === 'HOURLY' && minutes === null) {
    return formatDue(today, nowMin + repeat.interval * 60);
  }
  const earliestDay = minutes !== null && minutes <= nowMin ? today + 1 : today;
  // "Starting next week" counts from today, while "on the 1st" is searched from `earliestDay`.
  const isRelative = (parts.day ?? parts.weekOffset ?? parts.monthOffset) !== undefined;
  const isBareWeekday = parts.weekday !== undefined && parts.weekdayOrdinal === undefined;
  const searchStart = isRelative || isBareWeekday ? today : earliestDay;
  const statedDay = hasDayParts(parts) ? resolveDay(parts, searchStart) : earliestDay;
  if (statedDay === null) return null;

  const startDay = Math.max(statedDay, earliestDay);
  const days = repeat.weekdays?.map((weekday) => findWeekdayOnOrAfter(startDay, weekday));
  return formatDue(days ? Math.min(...days) : startDay, minutes);
}

function resolveDue(
  parts: DateParts,
  { today, nowMin }: LocalNow,
  meridiem?: Meridiem,
): string | null {
  if (parts.delayMin !== undefined) return formatDue(today, nowMin + parts.delayMin);
  if (!hasDayParts(parts)) {
    if (!parts.time && !parts.period) return null;
    return formatDue(today, resolveNextTime(parts, nowMin, meridiem));
  }
  const day = resolveDay(parts, today);
  if (day === null) return null;
  return formatDue(
    day,
    day === today
      ? resolveTimeToday(parts, nowMin, meridiem)
      : resolveTimeOnLaterDay(parts, meridiem),
  );
}

/** True when `parts` names today and a time or a period that is over at the local time `now`. */
export function hasElapsedToday(parts: DateParts, now: string): boolean {
  if (!parts.isToday) return false;
  const { nowMin } = parseLocalNow(now);
  if (parts.time) return (resolveTimeToday(parts, nowMin) ?? nowMin) < nowMin;
  return parts.period !== undefined && Math.floor(nowMin / 60) > parts.period.latestHour;
}

/** Keeps `due` when the earlier time has already passed. */
function subtractLeadTime(due: string, { time, leadMin }: DateParts, now: string): string {
  if (!time || !leadMin) return due;
  const earlierDue = serializeWallTime(getWallTime(due) - leadMin * MINUTE_MS, 'local');
  return earlierDue > now ? earlierDue : due;
}

/**
 * Resolves `parts` against the local time `now`. `meridiem` is what the other words imply for a
 * bare hour. Null when the date does not exist.
 */
export function resolveSchedule(
  parts: DateParts,
  now: string,
  meridiem?: Meridiem,
): Schedule | null {
  const localNow = parseLocalNow(now);
  const { repeat, delayMin = null } = parts;
  if (repeat) {
    const due = resolveFirstOccurrence(repeat, parts, localNow, meridiem);
    if (!due) return null;
    const endField = parts.repeatEnd ? formatEndField(parts.repeatEnd, due, localNow.today) : '';
    return { due, dueInMin: null, repeat: formatRepeatRule(repeat, parts) + endField };
  }
  const due = resolveDue(parts, localNow, meridiem);
  return due ? { due: subtractLeadTime(due, parts, now), dueInMin: delayMin, repeat: null } : null;
}
