import dayjs from 'dayjs';

import { DAYS_PER_WEEK } from '@/constants/time';
import { serializeWallTime } from '@/utils/calendar';
import type { DateFormatter } from '@/utils/dateFormatter';
import { parseDueAt } from '@/utils/dueAt';
import { formatQuantity } from '@/utils/quantity';

import { type Frequency, parseRepeatRule, parseUntil, type RepeatRule } from './repeatRule';
import type { RepeatFields } from './taskSchedule';

export type RepeatFormatter = Pick<
  DateFormatter,
  'formatClockTime' | 'formatDate' | 'formatDayAndMonth'
>;

const FREQUENCY_UNITS: Record<Frequency, string> = {
  HOURLY: 'hour',
  DAILY: 'day',
  WEEKLY: 'week',
  MONTHLY: 'month',
  YEARLY: 'year',
};

const ORDINAL_WORDS = ['first', 'second', 'third', 'fourth', 'fifth'];
const ORDINAL_SUFFIXES = ['th', 'st', 'nd', 'rd'];
/** Keyed by the sorted weekday numbers of the group. */
const WEEKDAY_GROUP_NAMES: Record<string, string> = {
  '12345': 'weekday',
  '06': 'weekend day',
  '0123456': 'day',
};

function joinWords(words: string[]): string {
  return words.length > 1
    ? `${words.slice(0, -1).join(', ')} and ${words.at(-1)}`
    : (words[0] ?? '');
}

function formatNumericOrdinal(value: number): string {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  return `${value}${isTeen ? 'th' : (ORDINAL_SUFFIXES[value % 10] ?? 'th')}`;
}

function formatPosition(position: number): string {
  if (position === -1) return 'last';
  if (position < 0) return `${formatPosition(-position)} to last`;
  return ORDINAL_WORDS[position - 1] ?? formatNumericOrdinal(position);
}

function formatMonthDay(monthDay: number): string {
  return monthDay > 0 ? formatNumericOrdinal(monthDay) : `${formatPosition(monthDay)} day`;
}

/** 0 is Sunday. */
export function formatWeekday(weekday: number, format: 'ddd' | 'dddd'): string {
  return dayjs(0).day(weekday).format(format);
}

function formatMonth(month: number): string {
  return dayjs(new Date(1970, month - 1)).format('MMMM');
}

function findWeekdayGroupName({ weekdays }: RepeatRule): string | undefined {
  if (weekdays.some(({ ordinal }) => ordinal !== null)) return undefined;
  const weekdayNumbers = weekdays.map(({ weekday }) => weekday).sort();
  return WEEKDAY_GROUP_NAMES[weekdayNumbers.join('')];
}

function describeWeekdays({ weekdays }: RepeatRule): string {
  const format = weekdays.length > 2 ? 'ddd' : 'dddd';
  const getMondayIndex = (weekday: number): number => (weekday + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  const names = [...weekdays]
    .sort((a, b) => getMondayIndex(a.weekday) - getMondayIndex(b.weekday))
    .map(({ weekday, ordinal }) => {
      const name = formatWeekday(weekday, format);
      return ordinal === null ? name : `the ${formatPosition(ordinal)} ${name}`;
    });
  return joinWords(names);
}

/** The days that the rule names, such as "the last Friday"; empty when it names none. */
export function describeRuleDays(rule: RepeatRule): string {
  const monthDays = joinWords(rule.monthDays.map(formatMonthDay));
  const days = [describeWeekdays(rule), monthDays && `the ${monthDays}`].filter(Boolean).join(' ');
  if (rule.setPositions.length === 0 || !days) return days;
  const candidates =
    findWeekdayGroupName(rule) ?? (rule.weekdays.length === 1 ? days : `of ${days}`);
  return `the ${joinWords(rule.setPositions.map(formatPosition))} ${candidates}`;
}

function describeStartDay(
  rule: RepeatRule,
  start: dayjs.Dayjs,
  formatter: RepeatFormatter,
): string {
  if (rule.frequency === 'WEEKLY') return start.format('dddd');
  if (rule.frequency === 'YEARLY' && rule.months.length === 0) {
    return formatter.formatDayAndMonth(start);
  }
  const usesMonthDay = rule.frequency === 'MONTHLY' || rule.frequency === 'YEARLY';
  return usesMonthDay ? `the ${formatMonthDay(start.date())}` : '';
}

function describePattern(
  rule: RepeatRule,
  task: Partial<RepeatFields>,
  formatter: RepeatFormatter,
): string {
  const unit = FREQUENCY_UNITS[rule.frequency];
  const period = rule.interval === 1 ? unit : formatQuantity(rule.interval, unit);
  const ruleDays = describeRuleDays(rule);
  if (task.repeatFromDone && !ruleDays) {
    return `${formatQuantity(rule.interval, unit)} after done`;
  }

  const isWeeklyPattern = rule.frequency === 'WEEKLY' || rule.frequency === 'DAILY';
  const start = task.repeatStart ?? task.dueAt;
  const days = ruleDays || (start ? describeStartDay(rule, parseDueAt(start), formatter) : '');
  if (!days) return `Every ${period}`;
  if (!isWeeklyPattern || rule.interval > 1 || days.startsWith('the ')) {
    return `Every ${period} on ${days}`;
  }
  return `Every ${(rule.weekdays.length > 2 && findWeekdayGroupName(rule)) || days}`;
}

function describeTimes(
  { hours, minutes }: RepeatRule,
  task: Partial<RepeatFields>,
  formatter: RepeatFormatter,
): string {
  const minute = minutes[0] ?? (task.dueAt ? parseDueAt(task.dueAt).minute() : 0);
  const clockTimes = hours.map((hour) => dayjs(0).hour(hour).minute(minute).format('HH:mm'));
  return joinWords(clockTimes.map(formatter.formatClockTime));
}

function describeEnd({ count, until }: RepeatRule, formatter: RepeatFormatter): string {
  if (count !== null) return count === 1 ? ', once' : `, ${count} times`;
  if (until === null) return '';
  return `, until ${formatter.formatDate(serializeWallTime(parseUntil(until), 'date'))}`;
}

/** The repeat in plain words, such as "Every month on the last Friday". */
export function describeRepeat(task: Partial<RepeatFields>, formatter: RepeatFormatter): string {
  if (!task.repeatRule) return "Doesn't repeat";
  const rule = parseRepeatRule(task.repeatRule);
  const months = joinWords(rule.months.map(formatMonth));
  const times = describeTimes(rule, task, formatter);
  const phrases = [
    describePattern(rule, task, formatter),
    months && `in ${months}`,
    times && `at ${times}`,
  ];
  return phrases.filter(Boolean).join(' ') + describeEnd(rule, formatter);
}
