import type { DayNumber } from '@/utils/calendar';

import { findNthWeekday, getCalendarDate, computeDayNumber, WEEKDAYS } from './calendar';
import { createPartParser } from './partParser';

/** Gauss's Easter algorithm, with the constants for 1900 to 2099. */
function findEasterSunday(year: number): DayNumber {
  const fullMoonOffset = (19 * (year % 19) + 24) % 30;
  const sundayOffset = (2 * (year % 4) + 4 * (year % 7) + 6 * fullMoonOffset + 5) % 7;
  const isWeekLate = sundayOffset === 6 && fullMoonOffset >= 28;
  return computeDayNumber(year, 3, 22 + fullMoonOffset + sundayOffset - (isWeekLate ? 7 : 0));
}

/** Holidays whose date differs between English-speaking countries (Mother's Day) are left out. */
const HOLIDAYS: [pattern: string, findDay: (year: number) => DayNumber][] = [
  ['christmas eve', (year) => computeDayNumber(year, 12, 24)],
  ['christmas(?: day)?', (year) => computeDayNumber(year, 12, 25)],
  ['boxing day', (year) => computeDayNumber(year, 12, 26)],
  ['new years? eve', (year) => computeDayNumber(year, 12, 31)],
  ['new years?(?: day)?', (year) => computeDayNumber(year, 1, 1)],
  ['valentines(?: day)?', (year) => computeDayNumber(year, 2, 14)],
  ['(?:st|saint) patricks?(?: day)?', (year) => computeDayNumber(year, 3, 17)],
  ['halloween', (year) => computeDayNumber(year, 10, 31)],
  ['bonfire night', (year) => computeDayNumber(year, 11, 5)],
  ['independence day', (year) => computeDayNumber(year, 7, 4)],
  ['veterans day', (year) => computeDayNumber(year, 11, 11)],
  ['earth day', (year) => computeDayNumber(year, 4, 22)],
  ['juneteenth', (year) => computeDayNumber(year, 6, 19)],
  ['good friday', (year) => findEasterSunday(year) - 2],
  ['easter monday', (year) => findEasterSunday(year) + 1],
  ['easter(?: sunday| day)?', findEasterSunday],
  ['memorial day', (year) => findNthWeekday(year, 6, WEEKDAYS.monday, 1) - 7],
  ['labor day', (year) => findNthWeekday(year, 9, WEEKDAYS.monday, 1)],
  ['thanksgiving(?: day)?', (year) => findNthWeekday(year, 11, WEEKDAYS.thursday, 4)],
  ['black friday', (year) => findNthWeekday(year, 11, WEEKDAYS.thursday, 4) + 1],
  ['cyber monday', (year) => findNthWeekday(year, 11, WEEKDAYS.thursday, 4) + 4],
];

/** The words of `HOLIDAYS` that no other date phrase uses. */
export const HOLIDAY_WORDS = `christmas eve boxing new years valentines st saint patrick patricks
  halloween bonfire independence veterans earth juneteenth good easter memorial labor thanksgiving black
  cyber`.split(/\s+/);

/** Weak, because "Christmas cards" and "Easter eggs" name no date. */
export const HOLIDAY_PARSER = createPartParser(
  [HOLIDAY_WORDS.join(' ')],
  `(?:this |next )?(?:${HOLIDAYS.map(([pattern]) => `(${pattern})`).join('|')})(?: (?:of )?(20\\d\\d|next year))?`,
  (groups, today) => {
    const findDay = HOLIDAYS[groups.findIndex(Boolean)]?.[1];
    if (!findDay) return null;
    const statedYear = groups[HOLIDAYS.length];
    const { year } = getCalendarDate(today);
    if (statedYear) {
      return { day: findDay(statedYear === 'next year' ? year + 1 : Number(statedYear)) };
    }
    return { day: findDay(year) >= today ? findDay(year) : findDay(year + 1) };
  },
  { isWeak: true },
);
