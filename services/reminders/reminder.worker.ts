import { SECOND_MS } from '@/constants/time';
import type { CoreServices } from '@/services/coreServices';
import type { Settings } from '@/services/settings/settings.schema';
import type { SuggestionService } from '@/services/suggestions/suggestion.service';
import type { ScheduledNotification } from '@/types/notifier';
import type { Worker } from '@/types/worker';
import { coalesceCalls } from '@/utils/concurrency';
import { combineSubscriptions } from '@/utils/emitter';

import { processCaptureQueue } from './captureReminders';
import { planDailyNotes } from './dailyNote';
import { createPlanApplier } from './planApplier';
import { dismissHandledReminders, presentMissedReminders } from './presentedReminders';
import { isActive } from './reminderEntry';
import { refreshReminderIndex } from './reminderIndex';
import { discardNextAlerts, selectEntries } from './reminderIndex.repository';
import { MAX_NEXT_ALERT_COUNT, MAX_NUDGING_SOURCE_COUNT, planReminders } from './reminderPlan';

/** `processPendingWork` is the reconcile step: it makes the `Notifier` match the database. */
export interface ReminderWorker extends Worker {
  /** Joins the latest reconcile. Starts another only if that failed or had another permission. */
  waitUntilReconciled(): Promise<void>;
  /** What the last successful reconcile scheduled, earliest first. */
  getScheduledNotifications(): ScheduledNotification[];
}

/** Lets other alarms of the same instant arrive before a reconcile takes them for undelivered. */
const DELIVERY_SETTLE_DELAY_MS = 5 * SECOND_MS;

async function buildPlan(
  core: CoreServices,
  nowMs: number,
  settings: Settings,
): Promise<ScheduledNotification[]> {
  const { upcoming, nudging } = await core.database.runRead(async (reader) => ({
    upcoming: await selectEntries(reader, settings, 'upcoming', MAX_NEXT_ALERT_COUNT),
    nudging: await selectEntries(reader, settings, 'nudging', MAX_NUDGING_SOURCE_COUNT),
  }));
  const context = { nowMs, settings };
  return [
    ...planReminders(upcoming.filter(isActive), nudging.filter(isActive), context),
    ...(await planDailyNotes(core, nowMs, settings)),
  ].sort((a, b) => (a.atISO < b.atISO ? -1 : 1));
}

export function createReminderWorker(
  core: CoreServices,
  suggestions: SuggestionService,
): ReminderWorker {
  const { database, crashLog } = core;
  const { clock, lifecycle, notifier, permissions } = core.platform;
  const applyPlan = createPlanApplier(notifier);
  let scheduledNotifications: ScheduledNotification[] = [];
  let latestReconcile: Promise<void> | null = null;
  let wasPermitted = false;
  let isStopped = false;

  async function checkPermission(): Promise<boolean> {
    return (await permissions.getStatus('notifications')) === 'granted';
  }

  async function reconcile(): Promise<void> {
    await processCaptureQueue(core, suggestions);
    const isPermitted = await checkPermission();
    wasPermitted = isPermitted;
    const presented = await notifier.listPresented();
    const deliveredIds = await notifier.listDeliveredIds();
    const now = clock.getNow();
    const settings = core.settings.getSettings();

    await refreshReminderIndex(core, now, settings, deliveredIds);
    if (deliveredIds.length > 0) await notifier.acknowledgeDeliveries(deliveredIds);
    await dismissHandledReminders(core, presented, settings);

    const plan = isPermitted ? await buildPlan(core, now.getTime(), settings) : [];
    await applyPlan(plan);
    scheduledNotifications = plan;
    if (isPermitted) await presentMissedReminders(core, now.getTime(), settings);

    // `Notifier.schedule` drops a time that passed while this reconcile was running.
    if (plan[0] && plan[0].atISO <= clock.getNow().toISOString()) await reconcile();
  }

  const enqueueReconcile = coalesceCalls(reconcile);

  function processPendingWork(): Promise<void> {
    latestReconcile = enqueueReconcile();
    return latestReconcile;
  }

  async function waitUntilReconciled(): Promise<void> {
    const hasSucceeded = await latestReconcile?.then(
      () => true,
      () => false,
    );
    if (!hasSucceeded || (await checkPermission()) !== wasPermitted) await processPendingWork();
  }

  function startReconcile(): void {
    if (isStopped) return;
    processPendingWork().catch((error: unknown) => {
      // The database closes under a reconcile that is running when the services are disposed.
      if (!isStopped) void crashLog.reportError('reminders.reconcile', error);
    });
  }

  function handleRestore(): void {
    crashLog.runInBackground('reminders.restore', () =>
      database.runTransaction(discardNextAlerts, { isSilent: true }),
    );
  }

  return {
    processPendingWork,
    waitUntilReconciled,
    getScheduledNotifications: () => scheduledNotifications,
    subscribeToEvents: () =>
      combineSubscriptions([
        database.addChangeListener(({ itemChanges, isReplaced }) => {
          if (isReplaced) handleRestore();
          if (isReplaced || itemChanges.length > 0) startReconcile();
        }),
        core.settings.addChangeListener(startReconcile),
        clock.addChangeListener(startReconcile),
        lifecycle.addChangeListener((isForeground) => {
          if (isForeground) startReconcile();
        }),
        notifier.addDeliveryListener(() => {
          clock.startTimer(startReconcile, DELIVERY_SETTLE_DELAY_MS);
        }),
        () => {
          isStopped = true;
        },
      ]),
  };
}
