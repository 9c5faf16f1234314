import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/constants/time';

const HOURS_PER_PERIOD = 12;
const DIGITS_PATTERN = /^\d{1,2}$/;

/** The fields of a time picker. `isPm` is ignored with a 24-hour clock. */
export interface ClockTimeInput {
  hourText: string;
  minuteText: string;
  isPm: boolean;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function splitClockTime(clockTime: string): { hour: number; minute: number } {
  const [hour = 0, minute = 0] = clockTime.split(':').map(Number);
  return { hour, minute };
}

/** `clockTime` is `HH:mm`. */
export function buildClockTimeInput(clockTime: string, uses24HourClock: boolean): ClockTimeInput {
  const { hour, minute } = splitClockTime(clockTime);
  return {
    hourText: uses24HourClock
      ? padTwoDigits(hour)
      : String(hour % HOURS_PER_PERIOD || HOURS_PER_PERIOD),
    minuteText: padTwoDigits(minute),
    isPm: hour >= HOURS_PER_PERIOD,
  };
}

/** Returns `HH:mm`, or null when a field is empty or out of range. */
export function parseClockTimeInput(
  { hourText, minuteText, isPm }: ClockTimeInput,
  uses24HourClock: boolean,
): string | null {
  if (!DIGITS_PATTERN.test(hourText) || !DIGITS_PATTERN.test(minuteText)) return null;
  const hour = Number(hourText);
  const minute = Number(minuteText);
  const [minHour, maxHour] = uses24HourClock ? [0, 23] : [1, HOURS_PER_PERIOD];
  if (hour < minHour || hour > maxHour || minute >= MINUTES_PER_HOUR) return null;
  const periodOffset = isPm ? HOURS_PER_PERIOD : 0;
  const hourOfDay = uses24HourClock ? hour : (hour % HOURS_PER_PERIOD) + periodOffset;
  return `${padTwoDigits(hourOfDay)}:${padTwoDigits(minute)}`;
}

/** The next multiple of `stepMin`, or the previous one when it is negative. Wraps at midnight. */
export function stepClockTime(clockTime: string, stepMin: number): string {
  const { hour, minute } = splitClockTime(clockTime);
  const steppedMin = (Math.floor((hour * MINUTES_PER_HOUR + minute) / stepMin) + 1) * stepMin;
  const minuteOfDay = (steppedMin + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  const steppedHour = Math.floor(minuteOfDay / MINUTES_PER_HOUR);
  return `${padTwoDigits(steppedHour)}:${padTwoDigits(minuteOfDay % MINUTES_PER_HOUR)}`;
}
