import fc from 'fast-check';
import ICAL from 'ical.js';
import { describe, expect, test } from 'vitest';

import { describeRepeat } from '@/services/repeats/describeRepeat';
import { generateOccurrences } from '@/services/repeats/occurrences';
import { normalizeRepeatRule, parseRepeatRule } from '@/services/repeats/repeatRule';
import { getWallTime, serializeWallTime } from '@/utils/calendar';
import { createDateFormatter } from '@/utils/dateFormatter';
import { getDueKind } from '@/utils/dueAt';

function listOccurrences(ruleText, start, maxCount, after?) {
  const startMs = getWallTime(start);
  const afterMs = after ? getWallTime(after) : startMs - 1;
  const occurrences = [];
  for (const timeMs of generateOccurrences(parseRepeatRule(ruleText), startMs, afterMs)) {
    occurrences.push(serializeWallTime(timeMs, getDueKind(start)));
    if (occurrences.length === maxCount) break;
  }
  return occurrences;
}

describe('occurrences', () => {
  test.each([
    ['FREQ=DAILY;INTERVAL=10', '2027-01-08', '2027-01-08 2027-01-18 2027-01-28'],
    ['FREQ=WEEKLY', '2027-01-08', '2027-01-08 2027-01-15 2027-01-22'],
    ['FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR', '2027-01-08', '2027-01-08 2027-01-11 2027-01-12'],
    ['FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,SU', '1997-08-05', '1997-08-05 1997-08-10 1997-08-19'],
    ['FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,SU;WKST=SU', '1997-08-05', '1997-08-05 1997-08-17'],
    ['FREQ=MONTHLY', '2027-01-31', '2027-01-31 2027-02-28 2027-03-31 2027-04-30'],
    ['FREQ=MONTHLY;BYMONTHDAY=-1', '2028-01-08', '2028-01-31 2028-02-29 2028-03-31'],
    ['FREQ=MONTHLY;BYMONTHDAY=1,15', '2027-01-08', '2027-01-15 2027-02-01 2027-02-15'],
    ['FREQ=MONTHLY;BYDAY=2TU', '2027-01-08', '2027-01-12 2027-02-09 2027-03-09'],
    ['FREQ=MONTHLY;BYDAY=-1FR', '2027-01-08', '2027-01-29 2027-02-26 2027-03-26'],
    ['FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1', '2027-01-08', '2027-01-29 2027-02-26'],
    ['FREQ=MONTHLY;BYDAY=FR;BYMONTHDAY=13', '2027-01-08', '2027-08-13 2028-10-13'],
    ['FREQ=YEARLY', '2028-02-29', '2028-02-29 2029-02-28 2030-02-28 2031-02-28 2032-02-29'],
    ['FREQ=YEARLY;BYMONTH=11;BYDAY=4TH', '2027-01-08', '2027-11-25 2028-11-23'],
    ['FREQ=YEARLY;BYDAY=20MO', '1997-05-19', '1997-05-19 1998-05-18 1999-05-17'],
    ['FREQ=HOURLY;INTERVAL=5', '2027-01-08T20:30', '2027-01-08T20:30 2027-01-09T01:30'],
    ['FREQ=DAILY;BYHOUR=20,8;BYMINUTE=0', '2027-01-08T10:15', '2027-01-08T20:00 2027-01-09T08:00'],
  ])('%s from %s', (ruleText, start, expectedText) => {
    const expected = expectedText.split(' ');
    expect(listOccurrences(ruleText, start, expected.length)).toEqual(expected);
  });

  test.each([
    ['FREQ=DAILY;COUNT=3', 3],
    ['FREQ=DAILY;UNTIL=20270110', 3],
    ['FREQ=DAILY;UNTIL=20270110T085900Z', 2],
    ['FREQ=DAILY;UNTIL=20200101', 0],
    ['FREQ=MONTHLY;BYDAY=MO;BYSETPOS=6', 0],
    ['FREQ=DAILY;INTERVAL=7;BYDAY=MO', 0],
    ['FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30;BYDAY=MO', 0],
    ['FREQ=HOURLY;INTERVAL=24;BYHOUR=3', 0],
    ['FREQ=YEARLY;INTERVAL=999', 8],
  ])('%s ends after %i occurrences', (ruleText, expectedCount) => {
    expect(listOccurrences(ruleText, '2027-01-08T09:00', 100)).toHaveLength(expectedCount);
  });

  test('COUNT includes the occurrences that are already past', () => {
    expect(listOccurrences('FREQ=DAILY;COUNT=3', '2027-01-08', 9, '2027-01-09')).toEqual([
      '2027-01-10',
    ]);
  });

  const arbitraryRule = fc
    .tuple(
      fc.constantFrom(
        'FREQ=DAILY',
        'FREQ=WEEKLY',
        'FREQ=WEEKLY;BYDAY=MO,TH,SU',
        'FREQ=MONTHLY;BYMONTHDAY=3,28',
        'FREQ=MONTHLY;BYDAY=2WE',
        'FREQ=MONTHLY;BYDAY=-1SU',
        'FREQ=YEARLY;BYMONTH=3;BYDAY=1MO',
      ),
      fc.integer({ min: 1, max: 5 }),
    )
    .map(([pattern, interval]) => `${pattern};INTERVAL=${interval}`);
  const arbitraryDate = fc
    .date({ min: new Date('2020-01-01'), max: new Date('2035-01-01'), noInvalidDate: true })
    .map((date) => date.toISOString().slice(0, 10));

  test('occurrences equal those of ical.js', () => {
    const property = fc.property(arbitraryRule, arbitraryDate, (ruleText, date) => {
      const [start] = listOccurrences(ruleText, date, 1);
      const iterator = ICAL.Recur.fromString(ruleText).iterator(ICAL.Time.fromDateString(start));
      const expected = Array.from({ length: 12 }, () => iterator.next().toString());
      expect(listOccurrences(ruleText, start, 12)).toEqual(expected);
    });
    fc.assert(property, { seed: 4, numRuns: 300 });
  });

  test('seeking gives the same occurrences as iterating from the start', () => {
    const property = fc.property(arbitraryRule, arbitraryDate, (ruleText, start) => {
      const occurrences = listOccurrences(ruleText, start, 30);
      expect(listOccurrences(ruleText, start, 5, occurrences[24])).toEqual(occurrences.slice(25));
    });
    fc.assert(property, { seed: 4, numRuns: 300 });
  });
});

describe('validation', () => {
  test.each([
    ['RRULE:freq=weekly; byday=mo,mo,we;', 'FREQ=WEEKLY;BYDAY=MO,WE'],
    ['INTERVAL=1;WKST=MO;FREQ=DAILY', 'FREQ=DAILY'],
    ['FREQ=MONTHLY;BYDAY=+1MO;BYSECOND=0', 'FREQ=MONTHLY;BYDAY=1MO'],
    ['FREQ=DAILY;BYHOUR=0;BYMINUTE=0', 'FREQ=DAILY;BYHOUR=0;BYMINUTE=0'],
  ])('normalizes %s', (ruleText, expected) => {
    expect(normalizeRepeatRule(ruleText)).toBe(expected);
  });

  test.each([
    '',
    'every day',
    'FREQ=SECONDLY',
    'FREQ=DAILY;INTERVAL=0',
    'FREQ=DAILY;INTERVAL=1.5',
    'FREQ=DAILY;COUNT=1000000',
    'FREQ=DAILY;UNTIL=20271301',
    'FREQ=WEEKLY;BYDAY=XX',
    'FREQ=WEEKLY;BYDAY=2MO',
    'FREQ=MONTHLY;BYMONTHDAY=0',
    'FREQ=YEARLY;BYWEEKNO=20',
  ])('rejects "%s"', (ruleText) => {
    expect(normalizeRepeatRule(ruleText)).toBeNull();
  });
});

describe('descriptions', () => {
  const buildFormatter = (languageTag, uses24HourClock) =>
    createDateFormatter({
      now: new Date('2027-01-08T10:00:00Z'),
      locale: { languageTag, uses24HourClock, firstWeekday: 1 },
    });
  const formatter = buildFormatter('en-GB', true);

  test.each([
    ['FREQ=DAILY;BYHOUR=8,20;BYMINUTE=0', /^Every day at 8:00\sAM and 8:00\sPM$/],
    ['FREQ=YEARLY', /^Every year on January 8$/],
    ['FREQ=WEEKLY;UNTIL=20280301', /^Every Friday, until Wed, Mar 1, 2028$/],
  ])('%s follows a US locale with a 12-hour clock', (repeatRule, expected) => {
    const task = { repeatRule, dueAt: '2027-01-08' };
    expect(describeRepeat(task, buildFormatter('en-US', false))).toMatch(expected);
  });

  test.each([
    [null, "Doesn't repeat"],
    ['FREQ=HOURLY;INTERVAL=8', 'Every 8 hours'],
    ['FREQ=DAILY', 'Every day'],
    ['FREQ=DAILY;BYHOUR=8,20;BYMINUTE=0', 'Every day at 08:00 and 20:00'],
    ['FREQ=DAILY;INTERVAL=3;COUNT=5', 'Every 3 days, 5 times'],
    ['FREQ=WEEKLY', 'Every Friday'],
    ['FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR', 'Every weekday'],
    ['FREQ=WEEKLY;BYDAY=SU,SA', 'Every Saturday and Sunday'],
    ['FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,WE,FR', 'Every 2 weeks on Mon, Wed and Fri'],
    ['FREQ=WEEKLY;UNTIL=20270301', 'Every Friday, until Mon 1 Mar'],
    ['FREQ=MONTHLY', 'Every month on the 8th'],
    ['FREQ=MONTHLY;BYMONTHDAY=1,11,22', 'Every month on the 1st, 11th and 22nd'],
    ['FREQ=MONTHLY;BYMONTHDAY=-1', 'Every month on the last day'],
    ['FREQ=MONTHLY;BYDAY=-1FR', 'Every month on the last Friday'],
    ['FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=1', 'Every month on the first weekday'],
    ['FREQ=YEARLY', 'Every year on 8 January'],
    ['FREQ=YEARLY;BYMONTH=11;BYDAY=4TH', 'Every year on the fourth Thursday in November'],
  ])('%s reads "%s"', (repeatRule, expected) => {
    expect(describeRepeat({ repeatRule, dueAt: '2027-01-08' }, formatter)).toBe(expected);
  });

  test('a repeat counted from completion says so', () => {
    expect(
      describeRepeat({ repeatRule: 'FREQ=DAILY;INTERVAL=3', repeatFromDone: true }, formatter),
    ).toBe('3 days after done');
  });
});
