import { MINUTE_MS } from '@/constants/time';
import { type CaptureTime, resolveInstant } from '@/services/captures/captureTime';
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
