import { expect, test } from 'vitest';

import { buildClockTimeInput, parseClockTimeInput, stepClockTime } from '@/utils/clockTimeInput';

test.each([
  ['00:05', { hourText: '12', minuteText: '05', isPm: false }],
  ['12:00', { hourText: '12', minuteText: '00', isPm: true }],
  ['21:30', { hourText: '9', minuteText: '30', isPm: true }],
])('%s converts to and from the 12-hour clock', (clockTime, input) => {
  expect(buildClockTimeInput(clockTime, false)).toEqual(input);
  expect(parseClockTimeInput(input, false)).toBe(clockTime);
});

test('the 24-hour clock ignores isPm', () => {
  expect(parseClockTimeInput({ hourText: '7', minuteText: '5', isPm: true }, true)).toBe('07:05');
});

test.each([
  ['24', '00', true],
  ['0', '00', false],
  ['13', '00', false],
  ['9', '60', true],
  ['', '00', true],
  ['-1', '00', true],
])('rejects hour "%s" and minute "%s" (24-hour: %s)', (hourText, minuteText, uses24HourClock) => {
  expect(parseClockTimeInput({ hourText, minuteText, isPm: false }, uses24HourClock)).toBeNull();
});

test.each([
  ['09:00', 15, '09:15'],
  ['09:07', 15, '09:15'],
  ['09:07', -15, '09:00'],
  ['09:00', -15, '08:45'],
  ['23:45', 15, '00:00'],
  ['00:00', -15, '23:45'],
])('%s stepped by %i minutes is %s', (clockTime, stepMin, expected) => {
  expect(stepClockTime(clockTime, stepMin)).toBe(expected);
});
