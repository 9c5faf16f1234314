import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';
import type { Platform } from '@/types/platform';
import { createDateFormatter, type DateFormatter } from '@/utils/dateFormatter';
import { formatQuantity } from '@/utils/quantity';

/** "10 min", "1 hour" or "2 days". */
export function formatMinutes(minutes: number): string {
  const durationMs = minutes * MINUTE_MS;
  if (durationMs % HOUR_MS !== 0) return `${minutes} min`;
  if (durationMs % DAY_MS !== 0) return formatQuantity(durationMs / HOUR_MS, 'hour');
  return formatQuantity(durationMs / DAY_MS, 'day');
}

export function describeReminderOffset(offsetMin: number | null): string {
  if (offsetMin === null) return 'None';
  return offsetMin === 0 ? 'At time' : `${formatMinutes(offsetMin)} before`;
}

export function describeNudgeInterval(intervalMin: number | null): string {
  return intervalMin ? `Every ${formatMinutes(intervalMin).replace(/^1 /, '')}` : 'Off';
}

export function createPlatformDateFormatter(
  { clock, device }: Platform,
  now: Date = clock.getNow(),
): DateFormatter {
  return createDateFormatter({ now, locale: device.getLocale() });
}

/** "Reminding you Thu 09:00". Holds no saved text, so it can show on the lock screen. */
export function describeScheduledReminder(atISO: string, dateFormatter: DateFormatter): string {
  const time = dateFormatter
    .formatRelative(atISO)
    .replace(/^(Today|Tomorrow),/, (_, day: string) => day.toLowerCase());
  return `Reminding you ${time}`;
}

/** Counts from the nearest minute, as `resolveDueAt` does, so "in 20 minutes" is confirmed as 20. */
export function describeNewReminder(atISO: string, platform: Platform): string {
  const nearestMinuteMs = Math.round(platform.clock.getNow().getTime() / MINUTE_MS) * MINUTE_MS;
  const dateFormatter = createPlatformDateFormatter(platform, new Date(nearestMinuteMs));
  return describeScheduledReminder(atISO, dateFormatter);
}
