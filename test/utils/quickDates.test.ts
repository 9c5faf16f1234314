import { expect, test } from 'vitest';

import { applyQuickDate } from '@/utils/quickDates';

const FRIDAY = new Date('2027-01-08T10:00');

test.each([
  ['today', '2027-01-08T10:00', '2027-01-08'],
  ['tomorrow', '2027-01-31T23:59', '2027-02-01'],
  ['weekend', '2027-01-08T10:00', '2027-01-09'],
  ['weekend', '2027-01-09T10:00', '2027-01-16'],
  ['nextWeek', '2027-01-10T10:00', '2027-01-11'],
  ['nextWeek', '2027-01-11T10:00', '2027-01-18'],
])('%s at %s is the all-day date %s', (quickDate, now, expected) => {
  expect(applyQuickDate(null, quickDate, new Date(now))).toBe(expected);
});

test('keeps the clock time across a daylight-saving change', () => {
  const now = new Date('2027-03-27T10:00');
  expect(applyQuickDate('2027-03-20T09:00:00.000Z', 'tomorrow', now)).toBe(
    '2027-03-28T08:00:00.000Z',
  );
});

test('drops a clock time that has already passed today', () => {
  expect(applyQuickDate('2027-01-02T09:00:00.000Z', 'today', FRIDAY)).toBe('2027-01-08');
});

test('keeps a local clock time local', () => {
  expect(applyQuickDate('2027-01-02T18:00', 'today', FRIDAY)).toBe('2027-01-08T18:00');
});

test("keeps a repeat's clock time that has already passed today", () => {
  expect(applyQuickDate('2027-01-09T07:00', 'today', FRIDAY)).toBe('2027-01-08T07:00');
});
