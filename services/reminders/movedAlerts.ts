import { MINUTE_MS } from '@/constants/time';
import {
  generateRounds,
  getSnoozeFields,
  hasAllDayRounds,
  isRoundOpen,
  NO_SNOOZE,
  type SchedulePatch,
} from '@/services/repeats/taskSchedule';
import type { Settings } from '@/services/settings/settings.schema';
import type { DueAt, Task } from '@/types/items';
import { getDueKind, parseDueAt, serializeDueAt } from '@/utils/dueAt';

import { findNextAlert, findSnoozeAlert, getAlertTime } from './alerts';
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

function isSnoozedPast({ snoozedUntil }: SchedulePatch, timeMs: number): boolean {
  return Boolean(snoozedUntil && parseDueAt(snoozedUntil).isAfter(timeMs));
}

/** The snooze follows the local clock if `round` does. */
function buildReplacementSnooze(round: DueAt, atMs: number): SchedulePatch {
  const time = new Date(atMs);
  const localTime = serializeDueAt(time, 'local');
  // Local time cannot express a delay's seconds, or the hour that daylight saving repeats.
  const isLocal = getDueKind(round) !== 'instant' && parseDueAt(localTime).isSame(time);
  return {
    snoozedUntil: isLocal ? localTime : time.toISOString(),
    snoozedRound: round,
    snoozeFromButton: false,
  };
}

/** A snooze until `dueAt` if its alert comes before `earliestMs`, and otherwise no change. */
export function deferAlertToDueTime(
  task: Task,
  dueAt: DueAt,
  earliestMs: number,
  settings: Settings,
): SchedulePatch {
  if (getAlertTime(dueAt, task.reminderOffsetMin ?? 0, settings) >= earliestMs) return {};
  return buildReplacementSnooze(dueAt, getAlertTime(dueAt, 0, settings));
}

/** Adds a snooze to `patch` that ends at `endMs`, or at the next reminder of `task` if earlier. */
function snoozeMovedRound(
  task: Task,
  patch: SchedulePatch & { dueAt: DueAt },
  endMs: number,
  nowMs: number,
  settings: Settings,
): SchedulePatch {
  const [movedRound, nextRound] = generateRounds({ ...task, ...patch }, -Infinity);
  const keepsAlertedRound = [movedRound, nextRound].some(
    (round) =>
      round &&
      isRoundOpen(task, round) &&
      getAlertTime(round, task.reminderOffsetMin ?? 0, settings) <= nowMs,
  );
  const hasDeferredNudges =
    task.nudgeIntervalMin && !task.snoozeFromButton && isSnoozedPast(task, endMs);
  // That round keeps its nudges and snooze, unless an earlier move paused them beyond `endMs`.
  if (keepsAlertedRound && !hasDeferredNudges) return { ...patch, ...getSnoozeFields(task) };
  const nextAlert = findNextAlert({ ...task, snoozedUntil: null }, nowMs, settings);
  const atMs = Math.min(endMs, nextAlert?.atMs ?? Infinity);
  // A later round keeps the snooze, so that it still nudges once the moved round is done.
  const round = (keepsAlertedRound && patch.snoozedRound) || patch.dueAt;
  return { ...patch, ...buildReplacementSnooze(round, atMs) };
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
  if (!dueAt || dueAt === task.dueAt || offsetMin === null) return patch;
  // A round that was already open has had its own alert, so it does not displace a snooze.
  if (isSnoozedPast(patch, nowMs) && isRoundOpen(task, dueAt)) return patch;
  if (getAlertTime(dueAt, 0, settings) > nowMs) {
    return { ...patch, ...deferAlertToDueTime(task, dueAt, nowMs + 1, settings) };
  }

  const pendingAlert = findNextAlert({ ...task, repeatRule: null }, nowMs, settings);
  // The round would not have rung again without the move either.
  if (!pendingAlert && !nudgeIntervalMin) return patch;
  const endMs = Math.min(
    pendingAlert?.atMs ?? Infinity,
    getNextNudgeTime(nowMs, nudgeIntervalMin ?? REPLACEMENT_DELAY_MIN, nowMs, settings),
  );
  return snoozeMovedRound(task, { ...patch, dueAt }, endMs, nowMs, settings);
}

/**
 * Adds a snooze until the due time of the next round to a `patch` that completes a snoozed round.
 * If that snooze ended after the next round's alert, it took over the notification and the snooze
 * of that round, which would never alert again.
 */
export function replaceDisplacedAlert(
  task: Task,
  patch: SchedulePatch,
  now: Date,
  settings: Settings,
): SchedulePatch {
  const { dueAt } = patch;
  const { reminderOffsetMin: offsetMin } = task;
  if (!dueAt || patch.snoozedUntil || offsetMin === null) return patch;
  if (!isSnoozedPast(task, getAlertTime(dueAt, offsetMin, settings))) return patch;
  const nowMs = now.getTime();
  const dueMs = getAlertTime(dueAt, 0, settings);
  const nextAlertMs = findNextAlert({ ...task, ...patch }, nowMs, settings)?.atMs ?? Infinity;
  // Any alert up to `dueMs` already brings the task back in time.
  if (dueMs <= nowMs || nextAlertMs <= dueMs) return patch;
  return { ...patch, ...buildReplacementSnooze(dueAt, dueMs) };
}

/**
 * Ends the snooze when `patch` changes `reminderOffsetMin`, unless the new alert of the snoozed
 * round has elapsed, which leaves the snooze as its only alert.
 */
export function clearSupersededSnooze(
  task: Task,
  patch: SchedulePatch,
  now: Date,
  settings: Settings,
): SchedulePatch {
  const { reminderOffsetMin: offsetMin } = patch;
  if (offsetMin === undefined || offsetMin === task.reminderOffsetMin) return patch;
  const snooze = findSnoozeAlert(task);
  const nowMs = now.getTime();
  const isOnlyAlert =
    snooze &&
    snooze.atMs > nowMs &&
    offsetMin !== null &&
    getAlertTime(snooze.round, offsetMin, settings) <= nowMs;
  return isOnlyAlert ? patch : { ...NO_SNOOZE, ...patch };
}
