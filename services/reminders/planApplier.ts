import type { Notifier, ScheduledNotification } from '@/types/notifier';

async function applyDifference(
  notifier: Notifier,
  previousPlan: ScheduledNotification[],
  plan: ScheduledNotification[],
): Promise<void> {
  const plannedIds = new Set(plan.map(({ id }) => id));
  for (const { id } of previousPlan) {
    if (!plannedIds.has(id)) await notifier.cancel(id);
  }
  const previousPayloads = new Map(previousPlan.map(({ id, payload }) => [id, payload]));
  for (const { id, atISO, payload } of plan) {
    const isUnchanged = JSON.stringify(previousPayloads.get(id)) === JSON.stringify(payload);
    if (!isUnchanged) await notifier.schedule(id, atISO, payload);
  }
}

/** Returns a function that makes `notifier` match a plan. Its calls must not overlap. */
export function createPlanApplier(
  notifier: Notifier,
): (plan: ScheduledNotification[]) => Promise<void> {
  // Null when the system's alarms are unknown: after a failure, and in a new process, because a
  // force-stop clears them without notice.
  let applied: { plan: ScheduledNotification[]; isExact: boolean } | null = null;

  return async (plan) => {
    const isExact = !(await notifier.listRestrictions()).includes('exactAlarms');
    const previous = applied;
    applied = null;
    // An alarm stays inexact until it is registered again with the permission granted.
    if (previous?.isExact === isExact) await applyDifference(notifier, previous.plan, plan);
    else await notifier.rescheduleAll(plan);
    applied = { plan, isExact };
  };
}
