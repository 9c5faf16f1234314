import type { DueAt } from '@/types/items';
import type { ScheduledNotification } from '@/types/notifier';

import { type Alert, type AlertSettings, generateAlerts } from './alerts';
import { getClockTimeOnDay } from './clockTime';
import { getNextNudgeTime, type QuietHours } from './nudges';
import { buildAlertNotification, buildNudgeNotification } from './reminderContent';
import { type ActiveEntry, isUnhandled } from './reminderEntry';

export interface PlanContext {
  nowMs: number;
  settings: AlertSettings & QuietHours;
}

interface Budget {
  total: number;
  perSource: number;
}

interface Nudge {
  atMs: number;
  round: DueAt;
}

// Android allows 500 alarms. Each kind has its own budget, so nudges and later rounds never
// displace another source's next alert. Every delivery triggers a reconcile that refills them.
export const MAX_NEXT_ALERT_COUNT = 150;
export const MAX_NUDGING_SOURCE_COUNT = 50;
const LATER_ALERT_BUDGET: Budget = { total: 70, perSource: 31 };
const NUDGE_BUDGET: Budget = { total: 100, perSource: 48 };
/** One nudge a day beyond `NUDGE_BUDGET`, for when Android does not let that reconcile run. */
const DAILY_NUDGE_BUDGET: Budget = { total: 30, perSource: 7 };
/** Ends the search when no nudge fits between alerts, as with hourly alerts and hourly nudges. */
const MAX_EMPTY_GAP_COUNT = 25;

/** Merges the ascending sequences of all `entries` and returns the earliest values in `budget`. */
function takeEarliest<Value extends { atMs: number }>(
  entries: ActiveEntry[],
  budget: Budget,
  generateValues: (entry: ActiveEntry) => Generator<Value, undefined>,
): [ActiveEntry, Value][] {
  const cursors = entries.map((entry) => {
    const values = generateValues(entry);
    return { entry, values, value: values.next().value, takenCount: 0 };
  });
  const result: [ActiveEntry, Value][] = [];
  while (result.length < budget.total) {
    let earliest = cursors[0];
    for (const cursor of cursors) {
      if (cursor.value && cursor.value.atMs < (earliest?.value?.atMs ?? Infinity))
        earliest = cursor;
    }
    if (!earliest?.value) break;
    result.push([earliest.entry, earliest.value]);
    earliest.takenCount += 1;
    earliest.value =
      earliest.takenCount < budget.perSource ? earliest.values.next().value : undefined;
  }
  return result;
}

function* generateFutureAlerts(
  { source, nextAlert, lastAlert }: ActiveEntry,
  { settings }: PlanContext,
): Generator<Alert, undefined> {
  if (!nextAlert) return;
  yield nextAlert;
  yield* generateAlerts(source, nextAlert.atMs, settings, lastAlert);
}

/** Nudges follow each alert until the next one. */
function* generateNudges(
  entry: ActiveEntry,
  afterMs: number,
  context: PlanContext,
): Generator<Nudge, undefined> {
  const intervalMin = entry.source.nudgeIntervalMin;
  if (!intervalMin) return;
  const futureAlerts = generateFutureAlerts(entry, context);
  let alert = isUnhandled(entry) ? entry.lastAlert : futureAlerts.next().value;
  let emptyGapCount = 0;
  while (alert && emptyGapCount < MAX_EMPTY_GAP_COUNT) {
    const followingAlert = futureAlerts.next().value;
    const endMs = followingAlert?.atMs ?? Infinity;
    if (endMs > afterMs) emptyGapCount += 1;
    let atMs = afterMs;
    while (atMs < endMs) {
      atMs = getNextNudgeTime(alert.atMs, intervalMin, atMs, context.settings);
      if (atMs >= endMs) break;
      emptyGapCount = 0;
      yield { atMs, round: alert.round };
    }
    alert = followingAlert;
  }
}

function* generateDailyNudges(
  entry: ActiveEntry,
  context: PlanContext,
): Generator<Nudge, undefined> {
  const findFirstNudgeOfNextDay = (dayMs: number): Nudge | undefined =>
    generateNudges(entry, getClockTimeOnDay('00:00', dayMs, 1), context).next().value;

  let nudge = findFirstNudgeOfNextDay(context.nowMs);
  while (nudge) {
    yield nudge;
    nudge = findFirstNudgeOfNextDay(nudge.atMs);
  }
}

/** The next alert of each of `upcomingEntries`, and the nearest later rounds of those that repeat. */
export function planAlerts(
  upcomingEntries: ActiveEntry[],
  context: PlanContext,
): ScheduledNotification[] {
  const alerts = takeEarliest(
    upcomingEntries.filter((entry) => entry.source.repeatRule),
    LATER_ALERT_BUDGET,
    (entry) => generateFutureAlerts(entry, context),
  ).filter(([entry, alert]) => alert !== entry.nextAlert);
  for (const entry of upcomingEntries) {
    if (entry.nextAlert) alerts.push([entry, entry.nextAlert]);
  }
  return alerts.map(([entry, alert]) => buildAlertNotification(entry, alert));
}

/**
 * `nudgingEntries` nudge now, and `upcomingEntries` have the nearest alerts, nearest first. An entry
 * can be in both, and the result can list a nudge twice.
 */
export function planNudges(
  nudgingEntries: ActiveEntry[],
  upcomingEntries: ActiveEntry[],
  context: PlanContext,
): ScheduledNotification[] {
  const nudgingIds = new Set(nudgingEntries.map((entry) => entry.sourceId));
  const laterNudgingEntries = upcomingEntries.filter(
    (entry) => entry.source.nudgeIntervalMin && !nudgingIds.has(entry.sourceId),
  );
  const entries = [...nudgingEntries, ...laterNudgingEntries].slice(0, MAX_NUDGING_SOURCE_COUNT);
  return [
    ...takeEarliest(entries, NUDGE_BUDGET, (entry) =>
      generateNudges(entry, context.nowMs, context),
    ),
    ...takeEarliest(entries, DAILY_NUDGE_BUDGET, (entry) => generateDailyNudges(entry, context)),
  ].map(([entry, nudge]) => buildNudgeNotification(entry, nudge.atMs, nudge.round));
}
