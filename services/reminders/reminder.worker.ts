import { SECOND_MS } from '@/constants/time';
import type { CoreServices } from '@/services/coreServices';
import type { DatabaseEvent } from '@/services/database/database';
import type { SuggestionService } from '@/services/suggestions/suggestion.service';
import type { ItemChange } from '@/types/items';
import type { ScheduledNotification } from '@/types/notifier';
import type { Worker } from '@/types/worker';
import { coalesceCalls } from '@/utils/concurrency';
import { combineSubscriptions } from '@/utils/emitter';
import { addForegroundListener } from '@/utils/lifecycle';

import { processCaptureQueue } from './captureReminders';
import { createPlanApplier } from './planApplier';
import { loadPlan } from './planLoader';
import { dismissHandledReminders, presentMissedReminders } from './presentedReminders';
import type { ReminderEntry } from './reminderEntry';
import { computeStaleEntries, refreshReminderIndex } from './reminderIndex';
import { discardNextAlerts } from './reminderIndex.repository';

/** `processPendingWork` is the reconcile step: it makes the `Notifier` match the database. */
export interface ReminderWorker extends Worker {
  /** Joins the latest reconcile. Starts another only if that failed or had another permission. */
  waitUntilReconciled(): Promise<void>;
  /** What the last successful reconcile scheduled, earliest first. */
  getScheduledNotifications(): ScheduledNotification[];
}

/** Lets other alarms of the same instant arrive before a reconcile takes them for undelivered. */
const DELIVERY_RECONCILE_DELAY_MS = 5 * SECOND_MS;

/** A purge deletes items in Trash and sorted captures, whose reminders have already ended. */
function isPurge({ previous, current }: ItemChange): boolean {
  if (current || !previous) return false;
  return (
    previous.deletedAt !== null || (previous.type === 'capture' && previous.state === 'sorted')
  );
}

/** An edit of only fields that no notification shows or depends on. */
function isDetailEdit({ previous, current }: ItemChange): boolean {
  if (!previous || !current || current.type === 'capture') return false;
  // Any update marks a reminder's entry as stale, and a running reconcile would cancel its alarm.
  if (current.type === 'task' && current.reminderOffsetMin !== null) return false;
  const { tags, updatedAt } = current;
  const details =
    current.type === 'task'
      ? { notes: current.notes, steps: current.steps }
      : { body: current.body };
  return JSON.stringify({ ...previous, ...details, tags, updatedAt }) === JSON.stringify(current);
}

function canChangePlan(change: ItemChange): boolean {
  return !isPurge(change) && !isDetailEdit(change);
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
  let hasFailed = false;

  function reportError(error: unknown): void {
    hasFailed = true;
    void crashLog.reportError('reminders.reconcile', error);
  }

  async function checkPermission(): Promise<boolean> {
    return (await permissions.getStatus('notifications')) === 'granted';
  }

  async function reconcileReminders(): Promise<void> {
    // Before any query, so that after a commit the screens' reads enter the database queue first.
    const isPermitted = await checkPermission();
    wasPermitted = isPermitted;
    hasFailed = false;
    await processCaptureQueue(core, suggestions).catch(reportError);
    const presented = await notifier.listPresented();
    const deliveredIds = await notifier.listDeliveredIds();
    const now = clock.getNow();
    const settings = core.settings.getSettings();

    let unstoredEntries: ReminderEntry[] = [];
    try {
      await refreshReminderIndex(core, now, settings, deliveredIds);
      if (deliveredIds.length > 0) await notifier.acknowledgeDeliveries(deliveredIds);
      await dismissHandledReminders(core, presented, settings);
    } catch (error) {
      // Reminders must still be scheduled when the index cannot be written, as on a full disk.
      reportError(error);
      unstoredEntries = await computeStaleEntries(core, now.getTime(), settings, deliveredIds);
    }

    const plan = isPermitted ? await loadPlan(core, now.getTime(), settings, unstoredEntries) : [];
    await applyPlan(plan);
    scheduledNotifications = plan;
    if (isPermitted) await presentMissedReminders(core, now.getTime(), settings);

    // `Notifier.schedule` drops a time that passed while this reconcile was running.
    if (plan[0] && plan[0].atISO <= clock.getNow().toISOString()) await reconcileReminders();
  }

  const enqueueReconcile = coalesceCalls(reconcileReminders);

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
    processPendingWork().catch(reportError);
  }

  function handleRestore(): void {
    crashLog.runInBackground('reminders.restore', () =>
      database.runTransaction(discardNextAlerts, { isSilent: true }),
    );
  }

  function handleDatabaseChange({ itemChanges, isReplaced, isImport }: DatabaseEvent): void {
    // An import requests one reconcile after its last batch.
    if (isImport) return;
    if (isReplaced) handleRestore();
    // A purge can free the disk space that a failed reconcile lacked.
    if (isReplaced || itemChanges.some((change) => hasFailed || canChangePlan(change))) {
      startReconcile();
    }
  }

  return {
    processPendingWork,
    waitUntilReconciled,
    getScheduledNotifications: () => scheduledNotifications,
    subscribeToEvents: () =>
      combineSubscriptions([
        database.addChangeListener(handleDatabaseChange),
        core.settings.addChangeListener(startReconcile),
        clock.addChangeListener(startReconcile),
        addForegroundListener(lifecycle, startReconcile),
        notifier.addDeliveryListener(() => {
          clock.startTimer(startReconcile, DELIVERY_RECONCILE_DELAY_MS);
        }),
      ]),
  };
}
