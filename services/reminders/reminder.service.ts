import { SECOND_MS } from '@/constants/time';
import type { CoreServices } from '@/services/coreServices';
import { findItems, findItemsByCaptureIds } from '@/services/items/itemRead.repository';
import type { SuggestionService } from '@/services/suggestions/suggestion.service';
import type { SqlExecutor } from '@/types/database';
import type { Item } from '@/types/items';
import type { NotificationActionEvent, NotificationTarget, ReminderTarget } from '@/types/notifier';
import type { Worker } from '@/types/worker';
import { combineSubscriptions } from '@/utils/emitter';
import { isReminderTarget } from '@/utils/notifications';

import type { Alert } from './alerts';
import { isDailyNoteUseful } from './dailyNote';
import { createReminderWorker } from './reminder.worker';
import { applyReminderAction } from './reminderActions';
import { buildTestNotification } from './reminderContent';
import { isUnhandled, refreshEntry } from './reminderEntry';
import { selectEntries } from './reminderIndex.repository';

export const TEST_REMINDER_DELAY_SEC = 5;

/** As a `Worker`, it reconciles the `Notifier` with the database and handles notification actions. */
export interface ReminderService extends Worker {
  /** Resolves once the reminder tables reflect every earlier commit. */
  waitUntilReconciled(): Promise<void>;
  /**
   * The ISO time of the next notification that the `Notifier` holds for a task or capture, after
   * a reconcile. Null when it holds none. Never rejects.
   */
  getScheduledReminder(itemId: string): Promise<string | null>;
  /** The ISO times of the scheduled reminders, earliest first, by capture id. */
  getScheduledCaptureReminders(): Promise<Record<string, string[]>>;
  /** The alert that the task has raised for its current round; null when there is none. */
  findUnhandledAlert(taskId: string): Promise<Alert | null>;
  /** Idempotent. Resolves after the change is stored and the alarms match it. */
  handleAction(event: NotificationActionEvent): Promise<void>;
  /** The item to open for a tap: a sorted capture gives its task. Null when it was deleted. */
  findTargetItem(target: NotificationTarget): Promise<Item | null>;
  /** Uses a real alarm, `TEST_REMINDER_DELAY_SEC` ahead. */
  sendTestReminder(): Promise<void>;
  /** True once the first capture is old enough for Home to offer the daily note. */
  isDailyNoteUseful(): Promise<boolean>;
}

async function findTargetItem(
  reader: SqlExecutor,
  target: NotificationTarget,
): Promise<Item | null> {
  if (!('itemId' in target)) return null;
  const [item] = await findItems(reader, [target.itemId]);
  if (!item || item.deletedAt) return null;
  if (item.type !== 'capture' || item.state !== 'sorted') return item;

  const round = isReminderTarget(target) ? target.round : null;
  const results = (await findItemsByCaptureIds(reader, [item.id])).filter(
    (result) => !result.deletedAt,
  );
  const task = results.find((result) => result.type === 'task' && result.dueAt === round);
  return task ?? results[0] ?? null;
}

export function createReminderService(
  core: CoreServices,
  suggestions: SuggestionService,
): ReminderService {
  const { crashLog, database } = core;
  const { clock, notifier } = core.platform;
  const worker = createReminderWorker(core, suggestions);

  async function handleAction(event: NotificationActionEvent): Promise<void> {
    await core.pendingEdits.flushEdits();
    await applyReminderAction(core, suggestions, event);
    // The reconcile also dismisses the notification, so a failed write leaves it in the shade.
    await worker.processPendingWork();
  }

  async function findUnhandledAlert(taskId: string): Promise<Alert | null> {
    const settings = core.settings.getSettings();
    const [stored] = await database.runRead((reader) =>
      selectEntries(reader, settings, 'bySourceId', taskId),
    );
    const entry = stored && refreshEntry(stored, clock.getNow().getTime(), settings, 0);
    return entry && isUnhandled(entry) ? entry.lastAlert : null;
  }

  /** Earliest first. Empty when no reminder can ring. */
  async function listScheduledReminders(): Promise<{ target: ReminderTarget; atISO: string }[]> {
    try {
      await worker.waitUntilReconciled();
      if ((await notifier.listRestrictions()).includes('channel')) return [];
    } catch (error) {
      await crashLog.reportError('reminders.reconcile', error);
      return [];
    }
    return worker
      .getScheduledNotifications()
      .flatMap(({ atISO, payload: { target } }) =>
        isReminderTarget(target) ? { target, atISO } : [],
      );
  }

  return {
    processPendingWork: worker.processPendingWork,
    waitUntilReconciled: worker.waitUntilReconciled,
    subscribeToEvents: () =>
      combineSubscriptions([
        worker.subscribeToEvents(),
        notifier.addActionListener((event) =>
          crashLog.runInBackground('reminders.action', () => handleAction(event)),
        ),
      ]),
    handleAction,
    findUnhandledAlert,

    async getScheduledReminder(itemId) {
      const reminders = await listScheduledReminders();
      return reminders.find(({ target }) => target.itemId === itemId)?.atISO ?? null;
    },

    async getScheduledCaptureReminders() {
      const timesByCaptureId: Record<string, string[]> = {};
      for (const { target, atISO } of await listScheduledReminders()) {
        if (target.type === 'capture') (timesByCaptureId[target.itemId] ??= []).push(atISO);
      }
      return timesByCaptureId;
    },

    isDailyNoteUseful: () =>
      database.runRead((reader) => isDailyNoteUseful(reader, clock.getNow())),

    findTargetItem: (target) => database.runRead((reader) => findTargetItem(reader, target)),

    async sendTestReminder() {
      // A reconcile after a change of the exact alarm permission replaces every pending alarm.
      await worker.processPendingWork();
      const atMs = clock.getNow().getTime() + TEST_REMINDER_DELAY_SEC * SECOND_MS;
      const { id, atISO, payload } = buildTestNotification(atMs);
      await notifier.schedule(id, atISO, payload);
    },
  };
}
