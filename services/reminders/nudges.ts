import { MINUTE_MS } from '@/constants/time';
import type { Settings } from '@/services/settings/settings.schema';

import { getNextClockTime, getPreviousClockTime } from './clockTime';

export type QuietHours = Pick<Settings, 'quietHoursStart' | 'quietHoursEnd'>;

function getNextMultiple(startMs: number, intervalMs: number, afterMs: number): number {
  return startMs + (Math.floor((afterMs - startMs) / intervalMs) + 1) * intervalMs;
}

/**
 * The first nudge later than `afterMs` for an alert at `alertMs`.
 * Nudges stop when quiet hours start, and count again from the moment that they end.
 */
export function getNextNudgeTime(
  alertMs: number,
  intervalMin: number,
  afterMs: number,
  { quietHoursStart, quietHoursEnd }: QuietHours,
): number {
  const intervalMs = intervalMin * MINUTE_MS;
  const firstNudgeMs = alertMs + intervalMs;
  const searchStartMs = Math.max(afterMs, firstNudgeMs - 1);
  if (quietHoursStart === quietHoursEnd) {
    return getNextMultiple(firstNudgeMs, intervalMs, searchStartMs);
  }

  const activeStartMs = getPreviousClockTime(quietHoursEnd, searchStartMs);
  const activeEndMs = getNextClockTime(quietHoursStart, activeStartMs);
  const nudgeMs = getNextMultiple(Math.max(firstNudgeMs, activeStartMs), intervalMs, searchStartMs);
  return nudgeMs < activeEndMs ? nudgeMs : getNextClockTime(quietHoursEnd, searchStartMs);
}
