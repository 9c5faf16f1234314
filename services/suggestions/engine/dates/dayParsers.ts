import { getWeekday } from '@/utils/calendar';

import {
  findWeekdayOnOrAfter,
  getCalendarDate,
  LAST,
  MONTH_NAMES,
  WEEKDAY_NAMES,
  WEEKDAYS,
} from './calendar';
import type { DateParts } from './dateParts';
import { createPartParser, MONTH_PATTERN, type PartParser, WEEKDAY_PATTERN } from './partParser';

const NEXT = '(?:next|following|coming|upcoming)';
const POSITION = '(?:the )?(end|late|last day|start|beginning|early|1th day|middle|mid)(?: of)?';
const POSITION_TRIGGERS = 'end late day start beginning early middle mid';
/** A day that is within the last seven of every month. */
const LAST_WEEK_START = 25;

function getMonthNumber(name = ''): number {
  return MONTH_NAMES.indexOf(name) + 1;
}

/** Chooses the value for the start, middle or end of a period. */
function selectByPosition<Value>(
  position: string,
  [start, middle, end]: [Value, Value, Value],
): Value {
  if (position.startsWith('mid')) return middle;
  return ['end', 'late', 'last day'].includes(position) ? end : start;
}

function parseMonthReference(reference = ''): DateParts {
  if (MONTH_NAMES.includes(reference)) return { month: getMonthNumber(reference) };
  return reference.startsWith('next') ? { monthOffset: 1 } : {};
}

const relativeDayParsers = [
  createPartParser(['today day'], '(?:later )?(?:today|this day)', (_, today) => ({
    day: today,
    isToday: true,
  })),
  createPartParser(['tomorrow day'], 'tomorrow|the (?:next|following) day', (_, today) => ({
    day: today + 1,
  })),
  createPartParser(['day', 'tomorrow'], '(?:the )?day after tomorrow', (_, today) => ({
    day: today + 2,
  })),
  createPartParser(
    ['yesterday last past'],
    `yesterday|(?:last|this past) (?:${WEEKDAY_PATTERN}|${MONTH_PATTERN}|night|weekend|week|month|year)`,
    () => ({ isPast: true }),
  ),
];

const weekParsers = [
  createPartParser(
    ['<weekday>'],
    `(?:(this|next|following|(?:this |the )?(?:coming|upcoming)) )?(${WEEKDAY_PATTERN})( week| after next)?`,
    ([modifier, name = '', suffix], today) => {
      const weekday = WEEKDAY_NAMES.indexOf(name);
      if (suffix) return { day: findWeekdayOnOrAfter(today + 1, weekday) + 7 };
      if (modifier === 'this') return { weekday, weekOffset: 0 };
      return modifier === 'next' || modifier === 'following'
        ? { weekday, weekOffset: 1 }
        : { weekday };
    },
  ),
  createPartParser(
    ['week'],
    `(?:later )?this week|(?:during|over) the week|(?:the |this )?(${NEXT}) week`,
    ([next]) => ({
      weekOffset: next ? 1 : 0,
    }),
  ),
  createPartParser(
    ['now later'],
    `([1-9]) (${WEEKDAY_PATTERN})s? (?:from now|later)`,
    ([count, name = ''], today) => ({
      day: findWeekdayOnOrAfter(today + 1, WEEKDAY_NAMES.indexOf(name)) + 7 * (Number(count) - 1),
    }),
  ),
  createPartParser(['weekend'], 'after the weekend', () => ({ weekday: WEEKDAYS.monday })),
  createPartParser(['week', 'after'], '(?:the )?week after next', () => ({ weekOffset: 2 })),
  createPartParser(
    ['week', POSITION_TRIGGERS],
    `${POSITION} (?:the |this |(next) )?week`,
    ([position = '', next]) => ({
      weekday: selectByPosition(position, [WEEKDAYS.monday, WEEKDAYS.wednesday, WEEKDAYS.friday]),
      weekOffset: next ? 1 : 0,
    }),
  ),
  createPartParser(['weekend'], '(?:this |the |this coming |(next) )?weekend', ([next], today) => {
    if (!next && getWeekday(today) === WEEKDAYS.sunday) return { day: today };
    return { weekday: WEEKDAYS.saturday, weekOffset: next ? 1 : 0 };
  }),
];

const monthParsers = [
  createPartParser(['month'], `(?:of )?(?:this|(?:the )?(${NEXT})) month`, ([next]) => ({
    monthOffset: next ? 1 : 0,
  })),
  createPartParser(
    [POSITION_TRIGGERS, 'month <month>'],
    `${POSITION} ((?:the |this |next )?month|${MONTH_PATTERN})(?! \\d\\d?(?:th)?(?: |$))`,
    ([position = '', reference]) => ({
      dayOfMonth: selectByPosition(position, [1, 15, LAST]),
      ...parseMonthReference(reference),
    }),
  ),
  createPartParser(
    ['week', 'of in'],
    `(?:the )?([1-4]th|last) week (?:of|in) ((?:the|this|next) month|${MONTH_PATTERN})`,
    ([ordinal = '', reference]) => ({
      dayOfMonth: ordinal === 'last' ? LAST_WEEK_START : parseInt(ordinal) * 7 - 6,
      ...parseMonthReference(reference),
    }),
  ),
  createPartParser(
    [POSITION_TRIGGERS, 'every'],
    `${POSITION}(?= every month)`,
    ([position = '']) => ({
      dayOfMonth: selectByPosition(position, [1, 15, LAST]),
    }),
  ),
  createPartParser(
    ['th last', '<weekday>'],
    `(?:the )?([1-4]th|last) (${WEEKDAY_PATTERN}) (?:of|in)(?: ((?:the|this|next) month|${MONTH_PATTERN})|(?= every))`,
    ([ordinal = '', name = '', reference]) => ({
      weekday: WEEKDAY_NAMES.indexOf(name),
      weekdayOrdinal: ordinal === 'last' ? LAST : parseInt(ordinal),
      ...parseMonthReference(reference),
    }),
  ),
  createPartParser(
    ['th', '<weekday>'],
    `the ([1-4])th (${WEEKDAY_PATTERN})`,
    ([ordinal, name = '']) => ({
      weekday: WEEKDAY_NAMES.indexOf(name),
      weekdayOrdinal: Number(ordinal),
    }),
  ),
];

const monthNameParsers = [
  createPartParser(
    ['<month>'],
    `(${MONTH_PATTERN})`,
    ([name]) => ({ month: getMonthNumber(name) }),
    {
      isWeak: true,
    },
  ),
  // Without a preposition, a month on its own is too often a name.
  createPartParser(
    ['<month>'],
    `(?:in|by|before|next|month of) (${MONTH_PATTERN})(?: (20\\d\\d)|(?! (?:the )?\\d))`,
    ([name, year]) => ({ month: getMonthNumber(name), ...(year && { year: Number(year) }) }),
  ),
  // chrono-node reads "January 31" as a year where the day comes first, and misses "May the 4th".
  createPartParser(
    ['<month>', '<number>'],
    `(${MONTH_PATTERN}) (?:the (?=\\d+th))?(\\d{1,2})(?:th)?(?! [ap]m| oclock)(?:(?: ,| of)? (20\\d\\d))?`,
    ([name, dayOfMonth, year]) => ({
      month: getMonthNumber(name),
      dayOfMonth: Number(dayOfMonth),
      ...(year && { year: Number(year) }),
    }),
  ),
  createPartParser(
    ['<month>', '<year>'],
    `(20\\d\\d) (${MONTH_PATTERN}) (\\d{1,2})(?:th)?`,
    ([year, name, dayOfMonth]) => ({
      year: Number(year),
      month: getMonthNumber(name),
      dayOfMonth: Number(dayOfMonth),
    }),
  ),
  // "The 3rd to the 5th of May" starts on 3 May, and "28th to 2nd May" on 28 April.
  createPartParser(
    ['<month>', 'th'],
    `(\\d{1,2})th (?:-|to|until|and|or) (?:the )?(\\d{1,2})th (?:of )?(${MONTH_PATTERN})(?! 20\\d\\d)`,
    ([firstDay, lastDay, name]) => {
      const month = getMonthNumber(name) - (Number(firstDay) > Number(lastDay) ? 1 : 0);
      return { month: month || 12, dayOfMonth: Number(firstDay) };
    },
  ),
  createPartParser(
    ['<month>', 'day'],
    `(?:the )?(\\d{1,2})th day of (${MONTH_PATTERN})`,
    ([dayOfMonth, name]) => ({
      month: getMonthNumber(name),
      dayOfMonth: Number(dayOfMonth),
    }),
  ),
];

const dayOfMonthParsers = [
  createPartParser(
    ['on', '<number>'],
    'on (?:the )?(\\d{1,2})(?= (?:at|,) \\d)|on the (\\d{1,2})$|on (1[3-9]|2\\d|3[01])$',
    (groups) => ({ dayOfMonth: Number(groups.find(Boolean)) }),
  ),
  createPartParser(['month', 'th'], '(\\d{1,2})th(?: day)? of the month', ([day]) => ({
    dayOfMonth: Number(day),
  })),
  createPartParser(
    ['<number>'],
    '(\\d{1,2})th(?: day(?= of))?|(1[3-9]|2\\d|3[01])|(\\d{1,2})(?= of (?:this|next|every) month)',
    ([ordinal, aboveTwelve, cardinal]) => ({
      dayOfMonth: Number(ordinal ?? aboveTwelve ?? cardinal),
    }),
    { isWeak: true },
  ),
];

const yearParsers = [
  // chrono-node leaves the year out of "2 June in 2028" and "the 1st of June, 2028".
  createPartParser(
    ['<year>'],
    `(?<=(?:${MONTH_PATTERN}|\\dth|${MONTH_PATTERN} \\d\\d?) )(?:in|,) (20\\d\\d)`,
    ([year]) => ({ year: Number(year) }),
    { isWeak: true },
  ),
  createPartParser(['year'], '(?:the )?end of (?:the |this )?year', () => ({
    month: 12,
    dayOfMonth: 31,
  })),
  createPartParser(
    ['year'],
    '(this|next) year',
    ([modifier], today) => ({ year: getCalendarDate(today).year + (modifier === 'next' ? 1 : 0) }),
    { isWeak: true },
  ),
];

export const DAY_PARSERS: PartParser[] = [
  ...relativeDayParsers,
  ...weekParsers,
  ...monthParsers,
  ...monthNameParsers,
  ...dayOfMonthParsers,
  ...yearParsers,
];
