import type { DayNumber } from '@/utils/calendar';

export interface ClockTime {
  /** 24 is the word "midnight". */
  hour: number;
  /** Negative in "quarter to nine". */
  minute: number;
  /** True when `hour` is from 1 to 12 and could be am or pm. */
  isAmbiguous: boolean;
}

/** A vague time such as "morning". */
export interface DayPeriod {
  defaultHour: number;
  /** The last hour that still belongs to the period. */
  latestHour: number;
}

export interface Repeat {
  frequency: 'HOURLY' | 'DAILY' | 'WEEKLY' | 'MONTHLY' | 'YEARLY';
  interval: number;
  weekdays?: number[];
}

/** What a phrase says about a date. `resolveSchedule` turns it into a due date. */
export interface DateParts {
  day?: DayNumber;
  weekday?: number;
  /** With `weekday`: 1 in "first Monday", or `LAST`. */
  weekdayOrdinal?: number;
  /** 0 is this week and 1 is next week. */
  weekOffset?: number;
  /** From 1 to 31, or `LAST`. */
  dayOfMonth?: number;
  month?: number;
  /** 0 is this month and 1 is next month. */
  monthOffset?: number;
  year?: number;
  /** Distance from the date that the other parts give: "three days before". */
  shift?: { days: number; months: number };
  /** Minutes from now: "in an hour". */
  delayMin?: number;
  /** Minutes before `time`: "an hour before". */
  leadMin?: number;
  time?: ClockTime;
  period?: DayPeriod;
  repeat?: Repeat;
  /** The last day of `repeat`. With only a `shift`, it counts from the first occurrence. */
  repeatEnd?: DateParts;
  /** True for "today", "tonight" and "this morning", which diary entries use as often as tasks. */
  isToday?: boolean;
  /** True for "yesterday" and "last Friday". */
  isPast?: boolean;
}

/** A date phrase in a text. */
export interface DateMention {
  parts: DateParts;
  /**
   * - `due`: says when to act.
   * - `topic`: dates something else ("for Friday", "Monday's meeting"); used when nothing is `due`.
   * - `end`: "until Friday", which ends a repeat and is otherwise `due`.
   * - `correction`: replaces the mention before it.
   * - `negated`: "not today".
   * - `past`: already happened.
   */
  role: 'due' | 'topic' | 'end' | 'correction' | 'negated' | 'past';
  /** True for a time of today that is over: "this morning", said in the afternoon. */
  isElapsed: boolean;
}

/** True for "yesterday", and for "today", "at 4" and "on Monday", which have no tense. */
export function canBePast({ role, parts }: DateMention): boolean {
  if (role !== 'due') return role === 'past';
  return (
    parts.isToday === true ||
    Object.keys(parts).every((key) => ['weekday', 'time', 'period'].includes(key))
  );
}

export function hasDayParts(parts: DateParts): boolean {
  const { day, weekday, weekOffset, dayOfMonth, month, monthOffset } = parts;
  return (day ?? weekday ?? weekOffset ?? dayOfMonth ?? month ?? monthOffset) !== undefined;
}

/** True for "the day before" and "an hour before", which count from another phrase. */
export function isOffsetOnly(parts: DateParts): boolean {
  return parts.shift ? !hasDayParts(parts) : parts.leadMin !== undefined && !parts.time;
}

/** True when `a` and `b` state the same part, so that they cannot describe one date. */
export function hasConflict(a: DateParts, b: DateParts): boolean {
  return Object.keys(b).some((key) => key in a);
}
