import { MINUTE_MS } from '@/constants/time';
import type { Capture } from '@/types/items';
import type { Clock } from '@/types/system';
import { getWallTime, serializeWallTime } from '@/utils/calendar';

export type CaptureTime = Pick<Capture, 'createdAt' | 'timeZone' | 'utcOffsetMin'>;

export function getCaptureTime(clock: Clock): CaptureTime {
  const now = clock.getNow();
  return {
    createdAt: now.toISOString(),
    timeZone: clock.getTimeZone(),
    // Subtraction, because negating an offset of 0 gives -0.
    utcOffsetMin: 0 - now.getTimezoneOffset(),
  };
}

export function getLocalCaptureTime({ createdAt, utcOffsetMin }: CaptureTime): string {
  return serializeWallTime(Date.parse(createdAt) + utcOffsetMin * MINUTE_MS, 'local');
}

function formatUtcOffset(offsetMin: number): string {
  const hours = String(Math.floor(Math.abs(offsetMin) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(offsetMin) % 60).padStart(2, '0');
  return `${offsetMin < 0 ? '-' : '+'}${hours}:${minutes}`;
}

/** The `nowISO` argument of `Sorter.sort`, such as `2027-01-08T23:50:00-05:00`. */
export function formatCaptureTime(time: CaptureTime): string {
  return `${getLocalCaptureTime(time)}:00${formatUtcOffset(time.utcOffsetMin)}`;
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
