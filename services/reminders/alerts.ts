import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';
import {
  findSnoozedRound,
  generateRounds,
  type ScheduleFields,
} from '@/services/repeats/taskSchedule';
import type { Settings } from '@/services/settings/settings.schema';
import type { DueAt, Task } from '@/types/items';
import type { ReminderTarget } from '@/types/notifier';
import { getWallTime } from '@/utils/calendar';
import { getDueKind, isAllDay, parseDueAt } from '@/utils/dueAt';

import { getClockTimeOnDay } from './clockTime';

export type AlertSettings = Pick<Settings, 'allDayReminderTime'>;

/** An open task, or one dated task inside an unsorted capture. */
export interface ReminderSource extends ScheduleFields, Pick<Task, 'title' | 'nudgeIntervalMin'> {
  type: ReminderTarget['type'];
  itemId: string;
}

/** A time that the user chose: a round's reminder or the end of a snooze. Nudges are not alerts. */
export interface Alert {
  atMs: number;
  round: DueAt;
  /** The offset at which `round` alerts or last alerted. Null for a snooze not set for `round`. */
  offsetMin: number | null;
  isSnooze: boolean;
  /** True for a snooze that a move set in place of the round's reminder. */
  isReplacement?: boolean;
  /** The end of a snooze that follows the local clock, so that travel changes its `atMs`. */
  localTime?: DueAt;
}

/** Covers the difference between wall time and elapsed time at a daylight-saving change. */
const DAYLIGHT_SAVING_MARGIN_MS = 2 * HOUR_MS;

export function getAlertTime(round: DueAt, offsetMin: number, settings: AlertSettings): number {
  const dueMs = parseDueAt(round).valueOf();
  const time = new Date(
    isAllDay(round) ? getClockTimeOnDay(settings.allDayReminderTime, dueMs) : dueMs,
  );
  const offsetMs = offsetMin * MINUTE_MS;
  // Whole days are calendar days, so "1 day before" keeps its clock time across daylight saving.
  if (offsetMs >= DAY_MS) time.setDate(time.getDate() - Math.floor(offsetMs / DAY_MS));
  return time.getTime() - (offsetMs % DAY_MS);
}

export function findSnoozeAlert(source: ScheduleFields): Alert | null {
  const round = findSnoozedRound(source);
  const { snoozedUntil } = source;
  if (!round || !snoozedUntil) return null;
  return {
    atMs: parseDueAt(snoozedUntil).valueOf(),
    round,
    offsetMin: round === source.snoozedRound ? source.reminderOffsetMin : null,
    isSnooze: true,
    isReplacement: !source.snoozeFromButton,
    localTime: getDueKind(snoozedUntil) === 'local' ? snoozedUntil : undefined,
  };
}

export function isButtonSnooze(alert: Alert): boolean {
  return alert.isSnooze && !alert.isReplacement;
}

/** After travel to the west, the local time of a snooze that has ended comes a second time. */
export function isSameLocalSnooze({ localTime, round }: Alert, lastAlert: Alert | null): boolean {
  return localTime !== undefined && localTime === lastAlert?.localTime && round === lastAlert.round;
}

/** Yields the alerts later than `afterMs`, in order. `lastAlert` is the last one that elapsed. */
export function* generateAlerts(
  source: ScheduleFields,
  afterMs: number,
  settings: AlertSettings,
  lastAlert: Alert | null = null,
): Generator<Alert, undefined> {
  const { dueAt, reminderOffsetMin: offsetMin } = source;
  if (!dueAt || offsetMin === null) return;
  let snooze = findSnoozeAlert(source);
  if (snooze && (snooze.atMs <= afterMs || isSameLocalSnooze(snooze, lastAlert))) snooze = null;
  // An offset that was set after the round alerted still has its own alert ahead.
  if (snooze && snooze.round === lastAlert?.round) snooze.offsetMin = lastAlert.offsetMin;

  const marginMs = DAYLIGHT_SAVING_MARGIN_MS + (isAllDay(dueAt) ? DAY_MS : 0);
  const earliestRoundMs = getWallTime(new Date(afterMs)) + offsetMin * MINUTE_MS - marginMs;
  for (const round of generateRounds(source, earliestRoundMs)) {
    const atMs = getAlertTime(round, offsetMin, settings);
    // After travel to the west, the clock time of a round that has alerted comes a second time.
    const hasAlerted = round === lastAlert?.round && offsetMin === lastAlert.offsetMin;
    const isSnoozed = round === snooze?.round && atMs <= snooze.atMs;
    if (atMs <= afterMs || hasAlerted || isSnoozed) continue;
    if (snooze && snooze.atMs <= atMs) {
      if (snooze.atMs < atMs) yield snooze;
      snooze = null;
    }
    yield { atMs, round, offsetMin, isSnooze: false };
  }
  if (snooze) yield snooze;
}

export function findNextAlert(
  source: ScheduleFields,
  afterMs: number,
  settings: AlertSettings,
  lastAlert: Alert | null = null,
): Alert | null {
  return generateAlerts(source, afterMs, settings, lastAlert).next().value ?? null;
}
