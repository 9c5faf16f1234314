import { MINUTE_MS } from '@/constants/time';
import type { Settings } from '@/services/settings/settings.schema';

import { getNextClockTime, getPreviousClockTime } from './clockTime';

export type QuietHours = Pick<Settings, 'quietHoursStart' | 'quietHoursEnd'>;

export function hasQuietHours({ quietHoursStart, quietHoursEnd }: QuietHours): boolean {
  return quietHoursStart !== quietHoursEnd;
}

function getNextMultiple(startMs: number, intervalMs: number, afterMs: number): number {
  return startMs + (Math.floor((afterMs - startMs) / intervalMs) + 1) * intervalMs;
}

/**
 * The first nudge later than `afterMs` for an alert at `alertMs`, where `alertMs <= afterMs`.
 * Nudges stop when quiet hours start, and count again from the moment that they end.
 */
export function getNextNudgeTime(
  alertMs: number,
  intervalMin: number,
  afterMs: number,
  quietHours: QuietHours,
): number {
  const intervalMs = intervalMin * MINUTE_MS;
  if (!hasQuietHours(quietHours)) return getNextMultiple(alertMs, intervalMs, afterMs);

  const activeStartMs = getPreviousClockTime(quietHours.quietHoursEnd, afterMs);
  const activeEndMs = getNextClockTime(quietHours.quietHoursStart, activeStartMs);
  const nudgeMs = getNextMultiple(Math.max(alertMs, activeStartMs), intervalMs, afterMs);
  return nudgeMs < activeEndMs ? nudgeMs : getNextClockTime(quietHours.quietHoursEnd, afterMs);
}
