import type { DateParts, DayPeriod } from './dateParts';
import { createPartParser, MONTH_PATTERN, type PartParser, WEEKDAY_PATTERN } from './partParser';

const PERIODS = {
  morning: { defaultHour: 9, latestHour: 11 },
  midMorning: { defaultHour: 10, latestHour: 11 },
  breakfast: { defaultHour: 8, latestHour: 10 },
  lunch: { defaultHour: 12, latestHour: 14 },
  afternoon: { defaultHour: 14, latestHour: 17 },
  school: { defaultHour: 16, latestHour: 18 },
  endOfDay: { defaultHour: 17, latestHour: 17 },
  work: { defaultHour: 18, latestHour: 21 },
  dinner: { defaultHour: 18, latestHour: 21 },
  evening: { defaultHour: 19, latestHour: 23 },
  night: { defaultHour: 20, latestHour: 23 },
  bed: { defaultHour: 21, latestHour: 23 },
} satisfies Record<string, DayPeriod>;

const PERIODS_BY_ALIAS: Record<string, DayPeriod> = {
  am: PERIODS.morning,
  'late morning': { defaultHour: 11, latestHour: 11 },
  'lunch time': PERIODS.lunch,
  pm: PERIODS.afternoon,
  'late afternoon': { defaultHour: 16, latestHour: 17 },
  'early evening': { defaultHour: 18, latestHour: 19 },
  eve: PERIODS.evening,
  'late evening': PERIODS.bed,
};

export function getPeriod(name = ''): DayPeriod {
  return PERIODS_BY_ALIAS[name] ?? PERIODS[name as keyof typeof PERIODS];
}

export const PERIOD_PATTERN = '(?:morning|afternoon|evening|night)';
const PERIOD_TRIGGERS = 'morning afternoon evening night';

/**
 * Captures the hour and the minute of "9", "9:30", "9.30", "9 30" and "930". The lookahead keeps
 * "3 10" from matching in "March 3 10 30".
 */
const CLOCK = '(\\d{1,2})(?:(?:[:.]?| (?!\\d\\d [0-5]\\d\\b))([0-5]\\d))?(?::[0-5]\\d)?';
const PREPOSITION = '(?:at|by|around|before|until|after)(?: about| around)?';
const DEGREE = '(?:(?:early|late|later|mid) )?';
const NOT_A_DAY_OR_DURATION = `(?! (?:of )?${MONTH_PATTERN}(?! \\d{1,2}(?:th)?(?: |$))| (?:minute|hour|day|week|month|year)(?: |$))`;

function buildTime(
  hourText = '',
  minute: string | number = 0,
  meridiem?: string,
): DateParts | null {
  const statedHour = Number(hourText);
  if (statedHour > 23) return null;
  const isTwelveHour = statedHour >= 1 && statedHour <= 12;
  const hour =
    meridiem && isTwelveHour ? (statedHour % 12) + (meridiem === 'pm' ? 12 : 0) : statedHour;
  const isAmbiguous = isTwelveHour && !meridiem && !hourText.startsWith('0');
  return { time: { hour, minute: Number(minute), isAmbiguous } };
}

/** The start of "11-1pm" is in the morning, and that of "2-4pm" is not. */
function getRangeStartMeridiem(
  startHour: number,
  endHour: number,
  endMeridiem?: string,
): string | undefined {
  if (!endMeridiem || startHour % 12 <= endHour % 12) return endMeridiem;
  return endMeridiem === 'pm' ? 'am' : 'pm';
}

function parseRange(groups: (string | undefined)[]): DateParts | null {
  const [hour, minute, meridiem, endHour, , endMeridiem] = groups;
  const impliedMeridiem = getRangeStartMeridiem(Number(hour), Number(endHour), endMeridiem);
  return buildTime(hour, minute, meridiem ?? impliedMeridiem);
}

const RANGE = `${CLOCK}(?: ([ap]m))?(?:-| (?:-|to|until) )${CLOCK}`;

const clockParsers = [
  createPartParser(
    ['past after to before quarter', '<number>'],
    `(?:(at|by|around|for) )?(?:a )?(half|quarter|\\d{1,2})( minute)? (past|after|to|before|(?<=quarter )(?:until|of)) ${CLOCK}(?: oclock)?(?: ([ap]m))?`,
    ([preposition, amount = '', unit, direction, hour, minute = '0', meridiem]) => {
      const offsetMin = { half: 30, quarter: 15 }[amount] ?? Number(amount);
      const isNumeric = /\d/.test(amount) && !unit;
      // "5 to 6" is a range or a score, unless it is introduced as a time.
      if (isNumeric && direction !== 'past' && !(preposition && offsetMin % 5 === 0)) return null;
      return buildTime(
        hour,
        Number(minute) + (direction === 'past' || direction === 'after' ? offsetMin : -offsetMin),
        meridiem,
      );
    },
  ),
  createPartParser(
    ['half'],
    `half (\\d{1,2})(?: ([ap]m))?${NOT_A_DAY_OR_DURATION}`,
    ([hour, meridiem]) => buildTime(hour, 30, meridiem),
  ),
  createPartParser(['- to until', 'am pm'], `(?:from )?${RANGE} ([ap]m)`, parseRange),
  createPartParser(
    ['between'],
    `between ${CLOCK}(?: ([ap]m))?(?: and |-)${CLOCK}(?: ([ap]m))?${NOT_A_DAY_OR_DURATION}`,
    parseRange,
  ),
  createPartParser(
    ['am pm oclock clock ish'],
    `(?:${PREPOSITION} )?${CLOCK}(?: (?:oclock|o clock|ish|sharp))?(?: ([ap]m)| oclock| o clock| ish)(?: sharp| ish)?`,
    ([hour, minute, meridiem]) => buildTime(hour, minute, meridiem),
  ),
  createPartParser(
    [':'],
    '(\\d{1,2}):([0-5]\\d)(?::[0-5]\\d)?(?:-\\d{1,2}:\\d\\d)?',
    ([hour, minute]) => buildTime(hour, minute),
  ),
  // "At 1700 hours" and "at 21:00 hrs".
  createPartParser(
    ['hour'],
    `at ${CLOCK} hour(?! (?:a|per|before|after|from)(?: |$))`,
    ([hour, minute]) => buildTime(hour, minute),
  ),
  // "7h30" is a form of the 24-hour clock.
  createPartParser(['h'], '(\\d{1,2}) h ([0-5]\\d)', ([hour = '', minute]) =>
    buildTime(hour.padStart(2, '0'), minute),
  ),
  createPartParser(
    ['at by around before until after', '<number>'],
    `${PREPOSITION} (${CLOCK})(?: sharp)?${NOT_A_DAY_OR_DURATION}`,
    ([clock = '', hour, minute]) => {
      // "at 200" is an oven temperature, "by 2030" a year and "at 18" an age.
      const isQuantity = /^(?:[1-4]\d\d|\d00|20[2-9]\d|1[3-9]|2\d|0)$/.test(clock);
      return isQuantity ? null : buildTime(hour, minute);
    },
  ),
  createPartParser(
    ['noon day'],
    '(?:at )?(?:12 )?(?:oclock )?(?:noon|mid day|in the middle of the day)',
    () => buildTime('12', 0, 'pm'),
  ),

  createPartParser(['midnight mid'], '(?:at )?(?:12 )?(?:midnight|mid night)', () => ({
    time: { hour: 24, minute: 0, isAmbiguous: false },
  })),
  createPartParser(
    ['- to until', '<number>'],
    `(?:from )?${RANGE}${NOT_A_DAY_OR_DURATION}`,
    parseRange,
    { isWeak: true },
  ),
  createPartParser(
    ['<number>'],
    `(?:about |from )?${CLOCK}(?: sharp)?${NOT_A_DAY_OR_DURATION}`,
    ([hour, minute]) => (Number(minute ?? 0) % 5 === 0 ? buildTime(hour, minute) : null),
    { isWeak: true },
  ),
];

const periodParsers = [
  createPartParser(
    ['tonight this'],
    `${DEGREE}(?:tonight|this (${PERIOD_PATTERN}|lunch time|eve))`,
    ([name], today) => ({
      day: today,
      isToday: true,
      period: getPeriod(name ?? 'night'),
    }),
  ),
  createPartParser(['mid'], 'mid morning', () => ({ period: PERIODS.midMorning })),
  createPartParser(['this'], 'this pm', (_, today) => ({ day: today, period: PERIODS.afternoon })),
  createPartParser(
    [PERIOD_TRIGGERS],
    `${DEGREE}(?:in the|at|mid) ${DEGREE}(${PERIOD_PATTERN})`,
    ([name]) => ({
      period: getPeriod(name),
    }),
  ),
  createPartParser(
    ['thing work school'],
    '1th thing(?: in the morning)?|before (?:work|school)',
    () => ({
      period: PERIODS.breakfast,
    }),
  ),
  createPartParser(
    ['breakfast lunch dinner bed bedtime work school'],
    '(?:at|by|before) (breakfast|lunch|dinner|bed)(?:time| time)?|after (work|school)',
    ([meal, activity]) => ({ period: getPeriod(meal ?? activity) }),
  ),
  createPartParser(
    ['breakfast lunch dinner'],
    'after (?:(breakfast)|(lunch)|dinner)',
    ([breakfast, lunch]) => {
      if (breakfast) return { period: PERIODS.morning };
      return { period: lunch ? PERIODS.afternoon : PERIODS.night };
    },
  ),
  createPartParser(
    ['end close'],
    `(?:the )?(?:end|close) of(?: the)?(?: (?:(?:work |working )?day|business|play)|(?= today| tomorrow| ${WEEKDAY_PATTERN}))`,
    () => ({ period: PERIODS.endOfDay }),
  ),
  createPartParser(
    [`${PERIOD_TRIGGERS} lunch am pm eve`],
    `(${Object.keys(PERIODS_BY_ALIAS).join('|')})|${DEGREE}(${PERIOD_PATTERN}|lunch time|am|pm|eve)`,
    ([alias, name]) => ({ period: getPeriod(alias ?? name) }),
    { isWeak: true },
  ),
];

export const TIME_PARSERS: PartParser[] = [...clockParsers, ...periodParsers];
