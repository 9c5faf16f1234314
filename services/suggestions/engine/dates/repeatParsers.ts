import { LAST, MONTH_NAMES, WEEKDAY_NAMES, WEEKDAYS } from './calendar';
import type { DateParts, Repeat } from './dateParts';
import { createPartParser, MONTH_PATTERN, type PartParser, WEEKDAY_PATTERN } from './partParser';
import { getPeriod, PERIOD_PATTERN } from './timeParsers';

const REPEATS_BY_UNIT: Record<string, Repeat> = {
  hour: { frequency: 'HOURLY', interval: 1 },
  day: { frequency: 'DAILY', interval: 1 },
  week: { frequency: 'WEEKLY', interval: 1 },
  fortnight: { frequency: 'WEEKLY', interval: 2 },
  month: { frequency: 'MONTHLY', interval: 1 },
  quarter: { frequency: 'MONTHLY', interval: 3 },
  year: { frequency: 'YEARLY', interval: 1 },
};
const WORKING_WEEKDAYS = [1, 2, 3, 4, 5];

const UNIT = `(?:${Object.keys(REPEATS_BY_UNIT).join('|')})`;
const EVERY =
  '(every other|alternate|every couple(?: of)?|every few|every [1-9]\\d{0,2}(?:th)?|every)';
const LIST_SEPARATOR = ' (?:[,/] )?(?:and )?';
const WEEKDAY_LIST = `${WEEKDAY_PATTERN}s?(?:${LIST_SEPARATOR}${WEEKDAY_PATTERN}s?){0,6}`;

function parseInterval(quantifier = ''): number {
  if (/other|alternate|couple/.test(quantifier)) return 2;
  return quantifier.includes('few') ? 3 : Number(/\d+/.exec(quantifier)?.[0] ?? 1);
}

function buildRepeat(unit = '', quantifier?: string): DateParts | null {
  const repeat = REPEATS_BY_UNIT[unit];
  if (!repeat) return null;
  return { repeat: { ...repeat, interval: repeat.interval * parseInterval(quantifier) } };
}

function buildWeeklyRepeat(weekdays: number[], quantifier?: string): DateParts {
  return { repeat: { frequency: 'WEEKLY', interval: parseInterval(quantifier), weekdays } };
}

function parseWeekdayList(list = ''): number[] {
  return WEEKDAY_NAMES.flatMap((name, weekday) => (list.includes(name) ? weekday : []));
}

const intervalParsers = [
  createPartParser(['every alternate'], `${EVERY} (${UNIT})`, ([quantifier, unit]) =>
    buildRepeat(unit, quantifier),
  ),
  createPartParser(['once 1'], `(?:once|1) (?:an?|per|every) (${UNIT})`, ([unit]) =>
    buildRepeat(unit),
  ),
  createPartParser(['twice times'], '(?:twice|\\d times) (?:a day|per day|daily)', () =>
    buildRepeat('day'),
  ),
  createPartParser(['twice'], 'twice a year', () => buildRepeat('month', '6')),
  createPartParser(
    ['hourly daily weekly fortnightly monthly quarterly yearly'],
    `daily|(${UNIT})ly`,
    ([unit = 'day']) => buildRepeat(unit),
  ),
  createPartParser(
    ['every alternate mornings afternoons evenings nightly'],
    `${EVERY} (${PERIOD_PATTERN})|(?:in the )?(morning|afternoon|evening)s|nightly`,
    ([quantifier, name, pluralName]) => ({
      ...buildRepeat('day', quantifier),
      period: getPeriod(name ?? pluralName ?? 'night'),
    }),
  ),
];

const weekdayParsers = [
  createPartParser(['monday', 'friday'], '(?:every )?monday - friday|every monday to friday', () =>
    buildWeeklyRepeat(WORKING_WEEKDAYS),
  ),
  // Without a time, "Monday to Friday" is one span.
  createPartParser(
    ['monday', 'friday'],
    '(?<=(?:\\d|[ap]m) )monday to friday|monday to friday(?= (?:at )?\\d)',
    () => buildWeeklyRepeat(WORKING_WEEKDAYS),
  ),
  createPartParser(
    ['except'],
    `(?:every day|daily) except (?:on |for )?(${WEEKDAY_LIST}|(?:the )?weekends?)`,
    ([list = '']) => {
      if (list.includes('weekend')) return buildWeeklyRepeat(WORKING_WEEKDAYS);
      const excludedWeekdays = parseWeekdayList(list);
      const weekdays = [...WEEKDAY_NAMES.keys()].filter((day) => !excludedWeekdays.includes(day));
      return weekdays.length > 0 ? buildWeeklyRepeat(weekdays) : null;
    },
  ),
  createPartParser(
    ['<weekday>'],
    `(?:${EVERY} )?(${WEEKDAY_LIST})(?: (${PERIOD_PATTERN})s)?`,
    ([quantifier, list = '', periodName]) => {
      const weekdays = parseWeekdayList(list);
      if (!quantifier && !periodName && !list.includes('days') && weekdays.length < 3) return null;
      return {
        ...buildWeeklyRepeat(weekdays, quantifier),
        ...(periodName && { period: getPeriod(periodName) }),
      };
    },
  ),
  createPartParser(
    ['every weekday weekdays weeknights'],
    `every (?:weekday|weeknight|(?:week|work|working|business) day)|weekdays|weeknights|weekday (${PERIOD_PATTERN})s`,
    ([periodName]) => ({
      ...buildWeeklyRepeat(WORKING_WEEKDAYS),
      ...(periodName && { period: getPeriod(periodName) }),
    }),
  ),
  createPartParser(['weekend weekends'], `${EVERY} weekend|weekends`, ([quantifier]) =>
    buildWeeklyRepeat([WEEKDAYS.saturday, WEEKDAYS.sunday], quantifier),
  ),
];

const calendarParsers = [
  createPartParser(
    ['every', '<weekday>'],
    `every ([1-4]th|last) (${WEEKDAY_PATTERN})( of (?:the|every) month)?`,
    ([ordinal = '', name = '', monthSuffix]) => {
      // "Every second Tuesday" on its own means every other Tuesday.
      if (ordinal === '2th' && !monthSuffix) return null;
      return {
        ...buildRepeat('month'),
        weekday: WEEKDAY_NAMES.indexOf(name),
        weekdayOrdinal: ordinal === 'last' ? LAST : parseInt(ordinal),
      };
    },
  ),
  createPartParser(
    ['every', 'th'],
    `every (\\d{1,2})th(?! (?:of )?${MONTH_PATTERN})(?: of (?:the |every )?month)?`,
    ([dayOfMonth]) => ({ ...buildRepeat('month'), dayOfMonth: Number(dayOfMonth) }),
  ),
  createPartParser(
    ['every', '<number>'],
    `every(?= \\d+/\\d| ${MONTH_PATTERN} \\d| \\d{1,2}(?:th)? (?:of )?${MONTH_PATTERN})`,
    () => buildRepeat('year'),
  ),
  createPartParser(['every', '<month>'], `every (${MONTH_PATTERN})(?! \\d)`, ([name = '']) => ({
    ...buildRepeat('year'),
    month: MONTH_NAMES.indexOf(name) + 1,
  })),
];

/** Where two parsers match the same text, the earlier one wins. */
export const REPEAT_PARSERS: PartParser[] = [
  ...calendarParsers,
  ...intervalParsers,
  ...weekdayParsers,
];
