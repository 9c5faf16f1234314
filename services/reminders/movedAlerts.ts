import { MINUTE_MS } from '@/constants/time';
import { hasAllDayRounds, type SchedulePatch } from '@/services/repeats/taskSchedule';
import type { Settings } from '@/services/settings/settings.schema';
import type { Task } from '@/types/items';

import { findNextAlert, getAlertTime } from './alerts';
import { getPreviousClockTime } from './clockTime';
import { getNextNudgeTime } from './nudges';

const REPLACEMENT_DELAY_MIN = 60;

/** Rounds up to the returned time have elapsed. Today's all-day round elapses at its alert. */
export function getElapsedCutoff(task: Task, now: Date, settings: Settings): Date {
  if (!hasAllDayRounds(task)) return now;
  const shiftedNowMs = now.getTime() + (task.reminderOffsetMin ?? 0) * MINUTE_MS;
  return new Date(
    Math.min(now.getTime(), getPreviousClockTime(settings.allDayReminderTime, shiftedNowMs)),
  );
}

/**
 * Adds a snooze to a `patch` that puts the alert of `task` in the past, where it would never ring
 * or nudge. The snooze ends at the new due time or, once that has passed, at the next nudge.
 */
export function replaceElapsedAlert(
  task: Task,
  patch: SchedulePatch,
  now: Date,
  settings: Settings,
): SchedulePatch {
  const { dueAt } = patch;
  const { reminderOffsetMin: offsetMin, nudgeIntervalMin } = task;
  const nowMs = now.getTime();
  if (!dueAt || offsetMin === null || getAlertTime(dueAt, offsetMin, settings) > nowMs) {
    return patch;
  }
  if (dueAt === task.dueAt) return { ...patch, snoozedUntil: task.snoozedUntil };

  let snoozeEndMs = getAlertTime(dueAt, 0, settings);
  if (snoozeEndMs <= nowMs) {
    const pendingAlert = findNextAlert({ ...task, repeatRule: null }, nowMs, settings);
    // The round would not have rung again without the move either.
    if (!pendingAlert && !nudgeIntervalMin) return patch;
    snoozeEndMs = Math.min(
      pendingAlert?.atMs ?? Infinity,
      getNextNudgeTime(nowMs, nudgeIntervalMin ?? REPLACEMENT_DELAY_MIN, nowMs, settings),
    );
  }
  return { ...patch, snoozedUntil: new Date(snoozeEndMs).toISOString() };
}
