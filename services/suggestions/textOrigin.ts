import { MINUTE_MS } from '@/constants/time';
import type { CaptureTime } from '@/services/captures/captureInput';
import { getWallTime, serializeWallTime } from '@/services/repeats/calendar';
import type { Capture, DueAt } from '@/types/items';
import { isAllDay } from '@/utils/dueAt';

import type { Thought } from './engine/types';

/** When, where and how a text was captured. */
export type TextOrigin = CaptureTime & Pick<Capture, 'hint'>;

/** Regions that write the month before the day in numeric dates (M/D/Y or Y/M/D). */
const MONTH_FIRST_REGION_PATTERN = /-(?:US|CA|PH|PR|GU|AS|VI|MP|UM|FM|MH|CN|TW|JP|KR|MN|HU|LT)\b/i;
const MONTH_FIRST_LANGUAGE_PATTERN = /^(?:en|zh|ja|ko|mn|hu|lt|fil)$/i;

export function isDayFirstLocale(languageTag: string): boolean {
  const [baseTag = ''] = languageTag.split('-u-');
  return !MONTH_FIRST_REGION_PATTERN.test(baseTag) && !MONTH_FIRST_LANGUAGE_PATTERN.test(baseTag);
}

export function getLocalCaptureTime({ createdAt, utcOffsetMin }: CaptureTime): string {
  return serializeWallTime(Date.parse(createdAt) + utcOffsetMin * MINUTE_MS, 'local');
}

/** Building a formatter costs far more than using one, and an import resolves a date per row. */
const formattersByZone = new Map<string, Intl.DateTimeFormat>();

function getZoneFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formattersByZone.set(timeZone, formatter);
  return formatter;
}

function getUtcOffsetMs(formatter: Intl.DateTimeFormat, instantMs: number): number {
  const parts = formatter.formatToParts(instantMs);
  const getPart = (type: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find((part) => part.type === type)?.value);
  const localMs = Date.UTC(
    getPart('year'),
    getPart('month') - 1,
    getPart('day'),
    getPart('hour') % 24,
    getPart('minute'),
  );
  return localMs - instantMs;
}

/** The instant at which clocks in the capture's zone show `localTime`. */
export function resolveInstant(
  localTime: string,
  origin: CaptureTime,
  deviceTimeZone: string,
): Date {
  if (origin.timeZone === deviceTimeZone) return new Date(localTime);
  const localMs = getWallTime(localTime);
  const estimateMs = localMs - origin.utcOffsetMin * MINUTE_MS;
  try {
    const formatter = getZoneFormatter(origin.timeZone);
    // The second lookup corrects an estimate that fell on the other side of a DST change.
    const refinedMs = localMs - getUtcOffsetMs(formatter, estimateMs);
    return new Date(localMs - getUtcOffsetMs(formatter, refinedMs));
  } catch {
    // A restored capture can name a zone that this device's time zone data lacks.
    return new Date(estimateMs);
  }
}

/** Converts the zoneless `thought.due` to its stored form. */
export function resolveDueAt(
  { due, dueInMin, repeat }: Thought,
  origin: TextOrigin,
  deviceTimeZone: string,
): DueAt | null {
  if (due === null || repeat !== null || isAllDay(due)) return due;
  if (dueInMin === null) return resolveInstant(due, origin, deviceTimeZone).toISOString();
  const captureMinute = Math.round(Date.parse(origin.createdAt) / MINUTE_MS);
  return new Date((captureMinute + dueInMin) * MINUTE_MS).toISOString();
}
