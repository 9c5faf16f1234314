import { DAY_MS, MONDAY } from '@/constants/time';
import { getWallTime, type WallTimeMs } from '@/utils/calendar';
import { UserFacingError } from '@/utils/errors';

const FREQUENCIES = ['HOURLY', 'DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export interface RuleWeekday {
  /** 0 is Sunday. */
  weekday: number;
  /** 2 is the second and -1 the last in the month or year; null is every one. */
  ordinal: number | null;
}

/** A parsed RFC 5545 RRULE. An empty list means that the part is absent. */
export interface RepeatRule {
  frequency: Frequency;
  interval: number;
  weekdays: RuleWeekday[];
  monthDays: number[];
  months: number[];
  hours: number[];
  minutes: number[];
  setPositions: number[];
  count: number | null;
  /** As written in the rule: `YYYYMMDD`, `YYYYMMDDTHHMMSS`, or the latter with `Z`. */
  until: string | null;
  weekStart: number;
}

export const MAX_REPEAT_INTERVAL = 999;
const MAX_REPEAT_COUNT = 9999;
const MAX_RULE_LENGTH = 500;
const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
/** Has the range of each field, because `Date.parse` in Hermes accepts month 13. */
const UNTIL_PATTERN =
  /^(\d{4})(0[1-9]|1[0-2])(0[1-9]|[12]\d|3[01])(?:T([01]\d|2[0-4])([0-5]\d)([0-5]\d)(Z)?)?$/;

export function buildRepeatRule(frequency: Frequency, parts: Partial<RepeatRule> = {}): RepeatRule {
  return {
    interval: 1,
    weekdays: [],
    monthDays: [],
    months: [],
    hours: [],
    minutes: [],
    setPositions: [],
    count: null,
    until: null,
    weekStart: MONDAY,
    ...parts,
    frequency,
  };
}

function buildRuleError(reason: string): UserFacingError {
  return new UserFacingError(`Invalid repeatRule: ${reason}`, "OhAlso can't follow that repeat.");
}

function parseInteger(text: string, min: number, max: number): number {
  const value = /^[+-]?\d+$/.test(text) ? Number(text) : NaN;
  if (value >= min && value <= max) return value;
  throw buildRuleError(`"${text}" is not an integer from ${min} to ${max}`);
}

/** A one-based position; a negative one counts from the end. */
function parsePosition(text: string, max: number): number {
  const position = parseInteger(text, -max, max);
  if (position === 0) throw buildRuleError('a position is 0');
  return position;
}

function parseWeekday(text: string): RuleWeekday {
  const weekday = WEEKDAY_CODES.indexOf(text.slice(-2));
  if (weekday < 0) throw buildRuleError(`"${text}" is not a weekday`);
  return { weekday, ordinal: text.length > 2 ? parsePosition(text.slice(0, -2), 53) : null };
}

/** The last wall time that `until` includes. */
export function parseUntil(until: string): WallTimeMs {
  const [, year, month, day, hour, minute, second, utcMarker] = UNTIL_PATTERN.exec(until) ?? [];
  const time = hour ? `${hour}:${minute}:${second}` : '00:00:00';
  const timeMs = year ? Date.parse(`${year}-${month}-${day}T${time}Z`) : NaN;
  if (Number.isNaN(timeMs)) throw buildRuleError(`UNTIL "${until}" is not a date`);
  if (!hour) return timeMs + DAY_MS - 1;
  return utcMarker ? getWallTime(new Date(timeMs)) : timeMs;
}

function parseRulePart(name: string, value: string): Partial<RepeatRule> {
  const values = [...new Set(value.split(','))];
  switch (name) {
    case 'FREQ':
      return { frequency: FREQUENCIES.find((frequency) => frequency === value) };
    case 'INTERVAL':
      return { interval: parseInteger(value, 1, MAX_REPEAT_INTERVAL) };
    case 'COUNT':
      return { count: parseInteger(value, 1, MAX_REPEAT_COUNT) };
    case 'UNTIL':
      parseUntil(value);
      return { until: value };
    case 'WKST':
      return { weekStart: parseWeekday(value).weekday };
    case 'BYDAY':
      return { weekdays: values.map(parseWeekday) };
    case 'BYMONTHDAY':
      return { monthDays: values.map((text) => parsePosition(text, 31)) };
    case 'BYMONTH':
      return { months: values.map((text) => parseInteger(text, 1, 12)) };
    case 'BYHOUR':
      return { hours: values.map((text) => parseInteger(text, 0, 23)) };
    case 'BYMINUTE':
      return { minutes: [parseInteger(value, 0, 59)] };
    case 'BYSETPOS':
      return { setPositions: values.map((text) => parsePosition(text, 366)) };
    case 'BYSECOND':
      // Due times have a resolution of one minute.
      return {};
    default:
      throw buildRuleError(`part "${name}" is unsupported`);
  }
}

/** Accepts any case and an `RRULE:` prefix. Throws `UserFacingError` for an unsupported rule. */
export function parseRepeatRule(ruleText: string): RepeatRule {
  if (ruleText.length > MAX_RULE_LENGTH) {
    throw buildRuleError(`length ${ruleText.length} exceeds ${MAX_RULE_LENGTH}`);
  }
  const partTexts = ruleText
    .toUpperCase()
    .replace(/^\s*RRULE:|\s/g, '')
    .split(';');
  const parts: Partial<RepeatRule> = {};
  for (const partText of partTexts.filter(Boolean)) {
    const [name = '', value = ''] = partText.split('=');
    Object.assign(parts, parseRulePart(name, value));
  }
  if (!parts.frequency) throw buildRuleError(`FREQ is not one of ${FREQUENCIES.join(', ')}`);

  const rule = buildRepeatRule(parts.frequency, parts);
  const allowsOrdinals = rule.frequency === 'MONTHLY' || rule.frequency === 'YEARLY';
  if (!allowsOrdinals && rule.weekdays.some(({ ordinal }) => ordinal !== null)) {
    throw buildRuleError(`BYDAY has an ordinal with FREQ=${rule.frequency}`);
  }
  return rule;
}

export function serializeRepeatRule(rule: RepeatRule): string {
  const parts = {
    FREQ: rule.frequency,
    INTERVAL: rule.interval === 1 ? null : rule.interval,
    BYMONTH: rule.months.join(),
    BYMONTHDAY: rule.monthDays.join(),
    BYDAY: rule.weekdays.map((day) => `${day.ordinal ?? ''}${WEEKDAY_CODES[day.weekday]}`).join(),
    BYHOUR: rule.hours.join(),
    BYMINUTE: rule.minutes.join(),
    BYSETPOS: rule.setPositions.join(),
    WKST: rule.weekStart === MONDAY ? null : WEEKDAY_CODES[rule.weekStart],
    COUNT: rule.count,
    UNTIL: rule.until,
  };
  return Object.entries(parts)
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${value}`)
    .join(';');
}

/** The canonical text of `ruleText`, or null when it is malformed or unsupported. */
export function normalizeRepeatRule(ruleText: string): string | null {
  try {
    return serializeRepeatRule(parseRepeatRule(ruleText));
  } catch (error) {
    if (error instanceof UserFacingError) return null;
    throw error;
  }
}
