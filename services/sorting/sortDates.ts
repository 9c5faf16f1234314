import { z } from 'zod/v3';

import { InvalidAnswerError } from '@/services/ai/aiErrors';
import { type CaptureTime, resolveInstant } from '@/services/captures/captureTime';
import type { DueAt } from '@/types/items';

// Groups: date, optional time, optional UTC offset. Seconds are ignored.
const ANSWER_DATE_PATTERN =
  /^((?:19|2\d)\d\d-\d\d-\d\d)(?:[T ]((?:[01]\d|2[0-3]):[0-5]\d)(?::[0-5]\d(?:\.\d+)?)?(Z|[+-][01]\d:[0-5]\d)?)?$/;

const calendarDateSchema = z.string().date();

/** Converts `SortResult.dueAt` to its stored form. Throws `InvalidAnswerError` for a bad date. */
export function resolveAnswerDate(dueAt: string, time: CaptureTime, deviceTimeZone: string): DueAt {
  const [, date, clockTime, utcOffset] = ANSWER_DATE_PATTERN.exec(dueAt) ?? [];
  if (!date || !calendarDateSchema.safeParse(date).success) {
    throw new InvalidAnswerError('answer.dueAt is not a valid ISO 8601 date or date-time');
  }
  if (!clockTime) return date;
  const localTime = `${date}T${clockTime}`;
  const instant = utcOffset
    ? new Date(`${localTime}:00${utcOffset}`)
    : resolveInstant(localTime, time, deviceTimeZone);
  return instant.toISOString();
}
