import { casual } from 'chrono-node/en';

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';
import type { DueAt } from '@/types/items';
import { serializeWallTime } from '@/utils/calendar';
import { serializeDueAt } from '@/utils/dueAt';

import { convertEpochMs } from './timestamps';

export interface ParsedDate {
  date: DueAt;
  /** True when the text has no year, so that `date` depends on the current time. */
  isRelative: boolean;
}

export interface DateTextOptions {
  now: Date;
  isDayFirst: boolean;
  /** Reads a numeric date and time without an offset as UTC instead of local time. */
  isUtcDefault: boolean;
}

export const WEEKDAY_PREFIX_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i;
export const YEAR_LAST_PATTERN = /^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)(?!\d)(.*)$/;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?!\d)(.*)$/;
const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)(T.*)?$/;
const TIME_PATTERN =
  /^(?:T|,? (?:at )?)(\d\d?)(?:[:.]?(\d\d)(?::?(\d\d)([.,]\d+)?)?)? ?(?:([ap])\.?m\.?)? ?(Z|UTC|GMT)?(?:([+-])(\d\d):?(\d\d)?)?$/i;
const SPREADSHEET_SERIAL_PATTERN = /^[2-7]\d{4}(?:[.,]\d+)?$/;
const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);
const MAX_DATE_TEXT_LENGTH = 80;
const MIN_YEAR = 1900;
const MAX_YEAR = 9998;
const TWO_DIGIT_YEAR_PIVOT = 70;

function buildDate(
  [year = 0, month = 0, day = 0]: number[],
  timeText: string | undefined,
  isUtcDefault: boolean,
): DueAt | null {
  const dayMs = Date.UTC(year, month - 1, day);
  const isExistingDay = new Date(dayMs).getUTCMonth() === month - 1;
  if (!isExistingDay || year < MIN_YEAR || year > MAX_YEAR) return null;
  if (!timeText) return serializeWallTime(dayMs, 'date');

  const match = TIME_PATTERN.exec(timeText);
  if (!match) return null;
  const [, hour, minute = 0, second = 0, fraction = '', meridiem, utcName, sign] = match;
  const [offsetHours = 0, offsetMinutes = 0] = match.slice(-2);
  if (Number(hour) > 23 || Number(minute) > 59) return null;
  const afternoonHours = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  const hourOfDay = meridiem ? (Number(hour) % 12) + afternoonHours : Number(hour);
  const wallTimeMs = dayMs + hourOfDay * HOUR_MS + Number(minute) * MINUTE_MS;
  if (!utcName && !sign && !isUtcDefault) return serializeWallTime(wallTimeMs, 'local');

  const offsetMs = Number(offsetHours) * HOUR_MS + Number(offsetMinutes) * MINUTE_MS;
  const secondMs = Math.round(Number(`${second}.${fraction.slice(1)}`) * SECOND_MS);
  return new Date(wallTimeMs + secondMs + (sign === '-' ? offsetMs : -offsetMs)).toISOString();
}

function expandYear(year: number): number {
  if (year >= 100) return year;
  return year + (year < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900);
}

/** Undefined when `text` is not numeric, and null when it is numeric but not a date. */
function parseNumericDate(text: string, options: DateTextOptions): DueAt | null | undefined {
  const yearFirst = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  if (yearFirst) {
    return buildDate(yearFirst.slice(1, 4).map(Number), yearFirst[4], options.isUtcDefault);
  }
  const yearLast = YEAR_LAST_PATTERN.exec(text);
  if (yearLast) {
    const [, first = 0, , second = 0, year = 0] = yearLast.map(Number);
    const isDayFirst = first > 12 || (second <= 12 && options.isDayFirst);
    const monthAndDay = isDayFirst ? [second, first] : [first, second];
    return buildDate([expandYear(year), ...monthAndDay], yearLast[5], options.isUtcDefault);
  }
  if (SPREADSHEET_SERIAL_PATTERN.test(text)) {
    const dayCount = Number(text.replace(',', '.'));
    const elapsedMs = Math.round((dayCount * DAY_MS) / MINUTE_MS) * MINUTE_MS;
    const kind = Number.isInteger(dayCount) ? 'date' : 'local';
    return serializeWallTime(SPREADSHEET_EPOCH_MS + elapsedMs, kind);
  }
  if (/^\d{10}$/.test(text)) return convertEpochMs(Number(text) * SECOND_MS);
  return /^\d{13}$/.test(text) ? convertEpochMs(Number(text)) : undefined;
}

function parseEnglishDate(text: string, now: Date): ParsedDate | null {
  // chrono would guess the day and month order of "Fri 3/4".
  if (/\d\/\d/.test(text) || !/[a-z]{3}/i.test(text)) return null;
  const [result] = casual.parse(text, now);
  if (!result || result.end || result.text.length < text.length) return null;
  const { start } = result;
  if (!start.isCertain('day') && start.isCertain('month')) return null;
  const year = start.date().getFullYear();
  if (!(year >= MIN_YEAR && year <= MAX_YEAR)) return null;

  const isRelative = !start.isCertain('year') || !/\d{4}|\d\W[a-z]{3,}\W\d\d/i.test(text);
  const timeKind = start.isCertain('timezoneOffset') && !isRelative ? 'instant' : 'local';
  const date = serializeDueAt(start.date(), start.isCertain('hour') ? timeKind : 'date');
  return { date, isRelative };
}

/** Null unless all of `text` is one date, with or without a time. */
export function parseDateText(text: string, options: DateTextOptions): ParsedDate | null {
  if (text.length > MAX_DATE_TEXT_LENGTH) return null;
  const normalizedText = text.replace(/ ?@ ?/, ' at ');
  const date = parseNumericDate(normalizedText.replace(WEEKDAY_PREFIX_PATTERN, ''), options);
  if (date === undefined) return parseEnglishDate(normalizedText, options.now);
  return date ? { date, isRelative: false } : null;
}
