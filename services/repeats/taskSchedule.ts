import dayjs from 'dayjs';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';
import type { DueAt, Task } from '@/types/items';
import { getDayNumber, getWallTime, serializeWallTime, type WallTimeMs } from '@/utils/calendar';
import { isAllDay, parseDueAt, serializeDueAt } from '@/utils/dueAt';
import { UserFacingError } from '@/utils/errors';

import { generateOccurrences } from './occurrences';
import { parseRepeatRule, type RepeatRule, serializeRepeatRule } from './repeatRule';

export type RepeatFields = Pick<Task, 'dueAt' | 'repeatRule' | 'repeatStart' | 'repeatFromDone'>;
type SnoozeFields = Pick<Task, 'snoozedUntil' | 'snoozedRound' | 'snoozeFromButton'>;
type RoundFields = RepeatFields & Partial<SnoozeFields>;
export type ScheduleFields = RoundFields & Pick<Task, 'reminderOffsetMin'>;
export type SchedulePatch = Partial<ScheduleFields>;

export const NO_SNOOZE = { snoozedUntil: null, snoozedRound: null, snoozeFromButton: false };
const NO_REPEAT = { repeatRule: null, repeatStart: null, repeatFromDone: false } as const;

/** The start of an hourly rule on a task that had no time. */
const DEFAULT_START_HOUR = 9;

/** Serializes as all-day or as local clock time, whichever matches `reference`. */
function serializeLike(wallTimeMs: WallTimeMs, reference: DueAt): DueAt {
  return serializeWallTime(wallTimeMs, isAllDay(reference) ? 'date' : 'local');
}

/** A repeating task stores local clock time; any other timed task stores an instant. */
function convertDueKind(dueAt: DueAt, isRepeating: boolean): DueAt {
  if (isRepeating) return serializeLike(getWallTime(dueAt), dueAt);
  return isAllDay(dueAt) ? dueAt : serializeDueAt(parseDueAt(dueAt), 'instant');
}

/** The clock time of `dueAt` on the local date of `day`. */
function replaceDate(dueAt: DueAt, day: DueAt | Date): DueAt {
  const wallTimeMs = getWallTime(dueAt);
  const dayCount = getDayNumber(getWallTime(day)) - getDayNumber(wallTimeMs);
  return serializeLike(wallTimeMs + dayCount * DAY_MS, dueAt);
}

/** `dueAt` in its repeating form. An all-day date gets a time when `rule` needs one. */
function getRuleStart(rule: RepeatRule, dueAt: DueAt): DueAt {
  const needsTime = rule.frequency === 'HOURLY' || rule.hours.length + rule.minutes.length > 0;
  if (!needsTime || !isAllDay(dueAt)) return convertDueKind(dueAt, true);
  const hour = rule.hours.length > 0 ? Math.min(...rule.hours) : DEFAULT_START_HOUR;
  const timeOfDayMs = hour * HOUR_MS + (rule.minutes[0] ?? 0) * MINUTE_MS;
  return serializeWallTime(getWallTime(dueAt) + timeOfDayMs, 'local');
}

function findOccurrence(rule: RepeatRule, start: DueAt, afterMs: WallTimeMs): DueAt | null {
  const timeMs = generateOccurrences(rule, getWallTime(start), afterMs).next().value;
  return timeMs === undefined ? null : serializeLike(timeMs, start);
}

/**
 * Yields the open rounds later than `afterMs`: `dueAt`, then the occurrences that follow it.
 * A repeat counted from completion has one open round at a time.
 */
export function* generateRounds(task: RepeatFields, afterMs: WallTimeMs): Generator<DueAt> {
  const { dueAt, repeatRule } = task;
  if (!dueAt) return;
  const dueMs = getWallTime(dueAt);
  if (dueMs > afterMs) yield dueAt;
  if (!repeatRule || task.repeatFromDone) return;

  const rule = parseRepeatRule(repeatRule);
  const startMs = getWallTime(task.repeatStart ?? dueAt);
  for (const timeMs of generateOccurrences(rule, startMs, Math.max(dueMs, afterMs))) {
    yield serializeLike(timeMs, dueAt);
  }
}

/** False once `round` has been completed, skipped or moved. */
export function isRoundOpen(task: RepeatFields, round: DueAt): boolean {
  if (!task.dueAt) return false;
  if (round === task.dueAt) return true;
  return generateRounds(task, getWallTime(round) - 1).next().value === round;
}

export function getSnoozeFields(task: Partial<SnoozeFields>): SnoozeFields {
  const { snoozedUntil = null, snoozedRound = null, snoozeFromButton = false } = task;
  return { snoozedUntil, snoozedRound, snoozeFromButton };
}

/** The round that the snooze of `task` belongs to; null without a snooze. */
export function findSnoozedRound(task: RoundFields): DueAt | null {
  const { snoozedUntil, snoozedRound, dueAt } = task;
  if (!snoozedUntil) return null;
  return snoozedRound && isRoundOpen(task, snoozedRound) ? snoozedRound : dueAt;
}

/** `patch` with the snooze of `task` if its round stays open, and otherwise with no snooze. */
export function carrySnooze(task: RoundFields, patch: SchedulePatch): SchedulePatch {
  const snoozedRound = findSnoozedRound(task);
  return snoozedRound && isRoundOpen({ ...task, ...patch }, snoozedRound)
    ? { ...patch, ...getSnoozeFields(task), snoozedRound }
    : { ...patch, ...NO_SNOOZE };
}

/** The fields of the first round after both `now` and `round`; null when the repeat has ended. */
function findNextRound(task: RepeatFields, now: Date, round?: DueAt): SchedulePatch | null {
  const { dueAt, repeatRule } = task;
  if (!dueAt || !repeatRule) return null;
  const rule = parseRepeatRule(repeatRule);

  if (!task.repeatFromDone) {
    const afterMs = Math.max(getWallTime(round ?? dueAt), getWallTime(now));
    const repeatStart = task.repeatStart ?? convertDueKind(dueAt, true);
    const nextDueAt = findOccurrence(rule, repeatStart, afterMs);
    return nextDueAt ? { dueAt: nextDueAt, repeatStart } : null;
  }

  if (rule.count === 1) return null;
  const start =
    rule.frequency === 'HOURLY' ? serializeDueAt(now, 'local') : replaceDate(dueAt, now);
  const afterMs = Math.max(getWallTime(start), getWallTime(now));
  const nextDueAt = findOccurrence({ ...rule, count: null }, start, afterMs);
  const nextRule = serializeRepeatRule({ ...rule, count: rule.count && rule.count - 1 });
  return nextDueAt ? { dueAt: nextDueAt, repeatStart: nextDueAt, repeatRule: nextRule } : null;
}

export interface CompletionOptions {
  /** The round that a notification announced, which can be later than `dueAt`. */
  round?: DueAt;
  /** Rounds up to this time count as missed. Defaults to `now`. */
  missedUntil?: Date;
}

/** True for a repeat whose rounds are whole days on a fixed schedule. */
export function hasAllDayRounds({ dueAt, repeatFromDone }: RepeatFields): boolean {
  return dueAt !== null && isAllDay(dueAt) && !repeatFromDone;
}

/** Completes a task. A repeating task moves to its next round instead, and missed rounds collapse. */
export function completeRound(
  task: RoundFields,
  now: Date,
  { round, missedUntil = now }: CompletionOptions = {},
): Partial<Task> {
  const nextRound = findNextRound(task, missedUntil, round);
  return nextRound
    ? { ...carrySnooze(task, nextRound), lastDoneAt: now.toISOString() }
    : { doneAt: now.toISOString(), ...NO_SNOOZE };
}

function getSkipCutoff(task: RepeatFields, now: Date): Date {
  // An all-day round that is due today is not late, so it is not skipped with the late ones.
  if (hasAllDayRounds(task)) return dayjs(now).startOf('day').subtract(1, 'minute').toDate();
  // Counted from `now`, the next round of a repeat from completion could be the skipped one.
  const dueTime = task.repeatFromDone && task.dueAt ? parseDueAt(task.dueAt) : null;
  return dueTime?.isAfter(now) ? dueTime.toDate() : now;
}

/** Moves to the next round without a completion. With no round left, it removes the due date. */
export function skipRound(task: ScheduleFields, now: Date): SchedulePatch {
  const nextRound = findNextRound(task, getSkipCutoff(task, now));
  return nextRound ? carrySnooze(task, nextRound) : changeDueAt(task, null);
}

/** The rule of `task` as if it started at `dueAt`: COUNT excludes the earlier rounds. */
export function getRemainingRepeat(task: RepeatFields & { repeatRule: string }): RepeatRule {
  const rule = parseRepeatRule(task.repeatRule);
  if (rule.count === null || task.repeatFromDone) return rule;
  const openRounds = [...generateRounds(task, -Infinity)];
  return { ...rule, count: Math.min(rule.count, openRounds.length) };
}

/** An edit of the due date. A repeat restarts from a new date, and ends when `dueAt` is null. */
export function changeDueAt(task: ScheduleFields, newDueAt: DueAt | null): SchedulePatch {
  if (!newDueAt) return { ...NO_REPEAT, dueAt: null, reminderOffsetMin: null, ...NO_SNOOZE };
  const dueAt = task.repeatRule
    ? getRuleStart(parseRepeatRule(task.repeatRule), newDueAt)
    : convertDueKind(newDueAt, false);
  if (dueAt === task.dueAt) return { dueAt };
  if (!task.dueAt) return { dueAt, reminderOffsetMin: 0, ...NO_SNOOZE };
  if (!task.repeatRule) return { dueAt, ...NO_SNOOZE };

  const start = task.repeatStart ?? task.dueAt;
  const isSameDate = replaceDate(dueAt, task.dueAt) === dueAt;
  if (isSameDate && parseRepeatRule(task.repeatRule).frequency !== 'HOURLY') {
    // Keeps the anchor day: a new time on 28 February must not end "monthly on the 30th".
    return carrySnooze(task, { dueAt, repeatStart: replaceDate(dueAt, start) });
  }
  const rule = getRemainingRepeat({ ...task, repeatRule: task.repeatRule });
  return carrySnooze(task, { dueAt, repeatRule: serializeRepeatRule(rule), repeatStart: dueAt });
}

/** Moves only the current round to the local date of `day`, keeping its time and the anchor. */
export function moveRoundToDay(task: ScheduleFields, day: Date): SchedulePatch {
  if (!task.dueAt) return changeDueAt(task, serializeDueAt(day, 'date'));
  const dueAt = convertDueKind(replaceDate(task.dueAt, day), task.repeatRule !== null);
  const repeatStart = task.repeatRule && (task.repeatStart ?? convertDueKind(task.dueAt, true));
  return carrySnooze(task, { dueAt, repeatStart });
}

/**
 * The first round after `round` and `cutoff`, if moving `round` to `movedDueAt` would pass it.
 * Rounds before `dueAt` are closed, so the task has to become due at that round instead.
 */
export function findOvertakenRound(
  task: RepeatFields,
  round: DueAt,
  movedDueAt: DueAt,
  cutoff: Date,
): DueAt | null {
  const [nextRound] = generateRounds(task, Math.max(getWallTime(round), getWallTime(cutoff)));
  return nextRound && getWallTime(nextRound) < getWallTime(movedDueAt) ? nextRound : null;
}

/**
 * Sets or removes the repeat. The due date (today when there is none) moves to the rule's first
 * occurrence. Throws `UserFacingError` when the rule is unsupported or has no occurrence.
 */
export function changeRepeat(
  task: ScheduleFields,
  repeat: { repeatRule: string | null; repeatFromDone?: boolean },
  now: Date,
): SchedulePatch {
  if (!repeat.repeatRule) {
    const { dueAt, snoozedUntil } = task;
    const patch = { ...NO_REPEAT, dueAt: dueAt && convertDueKind(dueAt, false) };
    if (!dueAt || !snoozedUntil || isAllDay(dueAt)) return patch;
    // The due time stops following the local clock, so the snooze has to as well.
    return { ...patch, snoozedUntil: convertDueKind(snoozedUntil, false) };
  }
  const rule = parseRepeatRule(repeat.repeatRule);
  const start = getRuleStart(rule, task.dueAt ?? serializeDueAt(now, 'date'));
  // The interval counts from the first occurrence: "every other Monday" starts next Monday.
  const dueAt = findOccurrence({ ...rule, interval: 1 }, start, getWallTime(start) - 1);
  if (!dueAt) {
    throw new UserFacingError(
      `repeatRule ${repeat.repeatRule} has no occurrence from ${start}`,
      'That repeat has no dates left.',
    );
  }
  const patch = {
    dueAt,
    repeatRule: serializeRepeatRule(rule),
    repeatStart: dueAt,
    repeatFromDone: repeat.repeatFromDone ?? false,
    reminderOffsetMin: task.dueAt ? task.reminderOffsetMin : 0,
  };
  if (dueAt !== start) return carrySnooze(task, patch);
  // The due time starts following the local clock, so a snooze that ends at it has to as well.
  const isSnoozedUntilDue = task.snoozedUntil === task.dueAt && parseDueAt(dueAt).isAfter(now);
  return task.snoozedUntil && isSnoozedUntilDue ? { ...patch, snoozedUntil: dueAt } : patch;
}

/**
 * Puts the repeat fields of a new or imported task in their stored form without moving `dueAt`.
 * Throws `UserFacingError` when the rule is unsupported.
 */
export function normalizeRepeatFields(input: Partial<RepeatFields>, now: Date): RepeatFields {
  const { dueAt = null, repeatRule, repeatFromDone = false } = input;
  if (!repeatRule) return { ...NO_REPEAT, dueAt };
  const rule = parseRepeatRule(repeatRule);
  if (!dueAt || isAllDay(dueAt) !== isAllDay(getRuleStart(rule, dueAt))) {
    const task = { ...NO_REPEAT, dueAt, reminderOffsetMin: null };
    const firstDueAt = changeRepeat(task, { repeatRule }, now).dueAt;
    return normalizeRepeatFields({ dueAt: firstDueAt, repeatRule, repeatFromDone }, now);
  }
  return {
    dueAt: convertDueKind(dueAt, true),
    repeatRule: serializeRepeatRule(rule),
    repeatStart: convertDueKind(input.repeatStart ?? dueAt, true),
    repeatFromDone,
  };
}
