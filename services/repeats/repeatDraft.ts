import { DAYS_PER_WEEK } from '@/constants/time';
import type { DueAt } from '@/types/items';
import { parseDueAt } from '@/utils/dueAt';

import { buildRepeatRule, type Frequency, parseRepeatRule, type RepeatRule } from './repeatRule';

/** The parts of a rule that select days within a month. */
export type MonthPattern = Pick<RepeatRule, 'weekdays' | 'monthDays' | 'setPositions'>;

export const REPEAT_PRESETS = [
  'FREQ=DAILY',
  'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR',
  'FREQ=WEEKLY',
  'FREQ=MONTHLY',
  'FREQ=YEARLY',
];

export function createDraftRule(repeatRule: string | null): RepeatRule {
  return repeatRule ? parseRepeatRule(repeatRule) : buildRepeatRule('WEEKLY');
}

/** Keeps the interval and the end, and drops the parts that select days and times. */
export function resetRulePattern(rule: RepeatRule, frequency: Frequency): RepeatRule {
  const { interval, count, until } = rule;
  return buildRepeatRule(frequency, { interval, count, until });
}

/** A weekly rule without BYDAY repeats on the weekday of `start`. */
export function getSelectedWeekdays(rule: RepeatRule, start: DueAt): number[] {
  const weekdays = rule.weekdays.map(({ weekday }) => weekday);
  return weekdays.length > 0 ? weekdays : [parseDueAt(start).day()];
}

/** The only selected weekday stays selected. */
export function toggleWeekday(rule: RepeatRule, start: DueAt, weekday: number): RepeatRule {
  const weekdays = new Set(getSelectedWeekdays(rule, start));
  if (weekdays.has(weekday) && weekdays.size > 1) weekdays.delete(weekday);
  else weekdays.add(weekday);
  return {
    ...rule,
    weekdays: [...weekdays].sort().map((day) => ({ weekday: day, ordinal: null })),
  };
}

/** The day of `start`, its weekday's position, that weekday's last, and the month's last day. */
export function listMonthPatterns(start: DueAt): MonthPattern[] {
  const date = parseDueAt(start);
  const weekNumber = Math.ceil(date.date() / DAYS_PER_WEEK);
  // Most months have no fifth occurrence of a weekday.
  const ordinals = weekNumber < 5 ? [weekNumber, -1] : [-1];
  const emptyPattern = { weekdays: [], monthDays: [], setPositions: [] };
  return [
    { ...emptyPattern, monthDays: [date.date()] },
    ...ordinals.map((ordinal) => ({
      ...emptyPattern,
      weekdays: [{ weekday: date.day(), ordinal }],
    })),
    { ...emptyPattern, monthDays: [-1] },
  ];
}

/** The one numbered day on which a monthly rule repeats; null for any other pattern. */
export function getSingleMonthDay(rule: RepeatRule, start: DueAt): number | null {
  if (rule.weekdays.length > 0 || rule.monthDays.length > 1) return null;
  const monthDay = rule.monthDays[0] ?? parseDueAt(start).date();
  return monthDay > 0 ? monthDay : null;
}
