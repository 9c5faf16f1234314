import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { createDateFormatter } from '@/utils/dateFormatter';

const BRITISH_LOCALE = { languageTag: 'en-GB', uses24HourClock: true, firstWeekday: 1 };

/** `now` is a local time, so the tests hold in any zone. */
function createFormatter(localeOverrides = {}, now = '2027-01-08T10:00:30') {
  return createDateFormatter({
    now: new Date(now),
    locale: { ...BRITISH_LOCALE, ...localeOverrides },
  });
}

describe('formatTime', () => {
  test('uses the 24-hour setting in a 12-hour locale', () => {
    expect(createFormatter({ languageTag: 'en-US' }).formatTime('2027-01-08T00:05')).toBe('00:05');
  });

  test('uses the 12-hour setting in a 24-hour locale', () => {
    const formatter = createFormatter({ uses24HourClock: false });
    expect(formatter.formatTime('2027-01-08T12:05')).toMatch(/^12:05\spm$/);
  });

  test('formats a stored clock time', () => {
    expect(createFormatter({ uses24HourClock: false }).formatClockTime('22:00')).toMatch(
      /^10:00\spm$/,
    );
  });
});

test.each([
  ['en-IE', 'Etc/GMT+12'],
  ['en-NZ', 'Etc/GMT-14'],
])(
  'in %s, a local date and time are kept when Intl assumes the zone %s',
  (languageTag, timeZone) => {
    const { DateTimeFormat } = Intl;
    const spy = vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locale, options) {
      return new DateTimeFormat(locale, { timeZone, ...options });
    });
    onTestFinished(() => spy.mockRestore());
    // A locale that no other test uses, because the formats are cached.
    const formatter = createFormatter({ languageTag });

    expect(formatter.formatClockTime('09:00')).toBe('09:00');
    expect(formatter.formatDayAndMonth('2026-02-14')).toBe('14 February');
  },
);

describe('formatDate', () => {
  test('follows the order of the locale', () => {
    expect(createFormatter({ languageTag: 'en-US' }).formatDate('2027-01-14')).toBe('Thu, Jan 14');
  });

  test('includes the year of a date in another year', () => {
    expect(createFormatter().formatDate('2028-01-14')).toContain('14 Jan 2028');
  });
});

describe('formatDueAt', () => {
  test.each([
    ['2027-01-07', 'Yesterday'],
    ['2027-01-08', 'Today'],
    ['2027-01-09T00:10', 'Tomorrow, 00:10'],
    ['2027-01-14', 'Thu 14 Jan'],
  ])('formats %s as "%s"', (dueAt, expected) => {
    expect(createFormatter().formatDueAt(dueAt)).toBe(expected);
  });

  test('names the weekday of tomorrow in formatDueAtWithWeekday', () => {
    expect(createFormatter().formatDueAtWithWeekday('2027-01-09T14:00')).toBe('Sat 9 Jan, 14:00');
  });
});

describe('formatTimestamp', () => {
  test.each([
    ['2027-01-08T09:15', '09:15'],
    ['2027-01-07T23:59', 'Yesterday'],
    ['2027-01-06T09:15', '6 Jan'],
    ['2026-12-31T09:15', '31 Dec 2026'],
  ])('formats %s as "%s"', (timestamp, expected) => {
    expect(createFormatter().formatTimestamp(timestamp)).toBe(expected);
  });
});

describe('formatRelative', () => {
  test.each([
    ['2027-01-08T10:00', 'now'],
    ['2027-01-08T10:25', 'in 25 min'],
    ['2027-01-08T09:55', '5 min ago'],
    ['2027-01-08T11:00', 'Today, 11:00'],
    ['2027-01-14T14:00', 'Thu 14:00'],
    ['2027-01-15T14:00', 'Fri 15 Jan, 14:00'],
  ])('formats %s as "%s"', (time, expected) => {
    expect(createFormatter().formatRelative(time)).toBe(expected);
  });

  test('does not count minutes to an all-day date', () => {
    expect(createFormatter({}, '2027-01-08T23:45').formatRelative('2027-01-09')).toBe('Tomorrow');
  });
});
