import { DAY_MS, HOUR_MS, MINUTE_MS, MINUTES_PER_DAY } from '@/constants/time';
import { type CaptureTime, resolveInstant } from '@/services/captures/captureTime';
import type { DueAt } from '@/types/items';
import { serializeWallTime } from '@/utils/calendar';
import { getDueKind, isAllDay, parseDueAt } from '@/utils/dueAt';

const MAX_EPOCH_MS = Date.UTC(9999, 0);
const MAX_UTC_OFFSET_MS = 13 * HOUR_MS;
const MAX_REMINDER_OFFSET_MIN = 366 * MINUTES_PER_DAY;

/** Null when `epochMs` is unset, 0 or out of range. */
export function convertEpochMs(epochMs: number | null | undefined): string | null {
  return epochMs && epochMs > 0 && epochMs < MAX_EPOCH_MS ? new Date(epochMs).toISOString() : null;
}

export function convertToInstant(date: DueAt | null): string | null {
  return date && getDueKind(date) !== 'instant' ? parseDueAt(date).toISOString() : date;
}

/** Reads a local clock time in `timeZone`. Other forms of `date` are returned as they are. */
export function applyTimeZone(date: DueAt, timeZone: string, deviceTime: CaptureTime): DueAt {
  if (!timeZone || getDueKind(date) !== 'local') return date;
  return resolveInstant(date, { ...deviceTime, timeZone }, deviceTime.timeZone).toISOString();
}

/** The date that starts at `instant`, which is midnight in a zone from UTC-10 to UTC+13. */
export function getDateOfMidnight(instant: string): DueAt {
  return serializeWallTime(Date.parse(instant) + MAX_UTC_OFFSET_MS, 'date');
}

/** Converts an alarm `leadMs` before `dueAt`. An all-day task counts in whole days. */
export function getReminderOffset(dueAt: DueAt | null, leadMs: number | null): number | null {
  if (!dueAt || leadMs === null) return null;
  const offsetMin = isAllDay(dueAt)
    ? Math.ceil(leadMs / DAY_MS) * MINUTES_PER_DAY
    : Math.round(leadMs / MINUTE_MS);
  // Math.abs turns -0 into 0.
  return offsetMin >= 0 && offsetMin <= MAX_REMINDER_OFFSET_MIN ? Math.abs(offsetMin) : null;
}

/** Formats `date` for a line of the notes. */
export function formatNoteDate(date: DueAt | null): string | null {
  return date && !isAllDay(date) ? parseDueAt(date).format('YYYY-MM-DD HH:mm') : date;
}
