import { MINUTE_MS } from '@/constants/time';
import { convertCapture, isSortable } from '@/services/captures/captureConversion';
import type { CoreServices } from '@/services/coreServices';
import { findItem } from '@/services/items/itemRead.repository';
import { updateItem } from '@/services/items/itemWrite.repository';
import { isRoundOpen } from '@/services/repeats/taskSchedule';
import type { Settings } from '@/services/settings/settings.schema';
import type { SuggestionService } from '@/services/suggestions/suggestion.service';
import { postponeToTomorrow } from '@/services/tasks/rescheduleRules';
import { buildCompletionPatch } from '@/services/tasks/taskCompletion';
import type { SqlExecutor } from '@/types/database';
import type { DueAt, Task } from '@/types/items';
import type { NotificationActionEvent, ReminderAction } from '@/types/notifier';
import { isReminderTarget, parseNotificationId } from '@/utils/notifications';

import type { ReminderSource } from './alerts';
import { transferCaptureReminders } from './captureReminder.repository';
import { type ActiveEntry, isActive } from './reminderEntry';
import { markNotificationHandled, selectEntries } from './reminderIndex.repository';
import { buildSuggestedInputs } from './suggestedInputs';

function buildActionPatch(
  action: ReminderAction,
  task: Task,
  round: DueAt,
  now: Date,
  settings: Settings,
): Partial<Task> {
  if (action === 'done') return buildCompletionPatch(task, now, settings, round);
  if (action === 'tomorrow') return postponeToTomorrow(task, round, now, settings);
  const snoozedUntil = new Date(now.getTime() + settings.snoozeMin * MINUTE_MS).toISOString();
  return { snoozedUntil, snoozedRound: round, snoozeFromButton: true };
}

/** Creates every item suggested for the capture, so that no part of a ramble is lost. */
async function sortCapture(
  core: CoreServices,
  suggestions: SuggestionService,
  source: ReminderSource,
): Promise<void> {
  const captureId = source.itemId;
  const capture = await core.database.runRead((reader) => findItem(reader, 'capture', captureId));
  if (!capture || !isSortable(capture)) return;
  const inputs = await buildSuggestedInputs(core, suggestions, capture, source);
  await core.database.runTransaction(async (transaction) => {
    const stored = await findItem(transaction, 'capture', captureId);
    const hasSameText = stored?.text === capture.text && stored.transcript === capture.transcript;
    if (!hasSameText || inputs.length === 0) return;
    await convertCapture(core, transaction, stored, inputs);
    await transferCaptureReminders(transaction, captureId);
  });
}

/** Does nothing when the notification was already handled or its round is no longer open. */
export async function applyReminderAction(
  core: CoreServices,
  suggestions: SuggestionService,
  { id, action, payload: { target } }: NotificationActionEvent,
): Promise<void> {
  if (!isReminderTarget(target)) return;
  const { round } = target;
  const settings = core.settings.getSettings();

  async function findActionableEntry(reader: SqlExecutor): Promise<ActiveEntry | undefined> {
    const tags = JSON.stringify([parseNotificationId(id).tag]);
    return (await selectEntries(reader, settings, 'byTags', tags))
      .filter(isActive)
      .find((entry) => entry.handledNotificationId !== id && isRoundOpen(entry.source, round));
  }

  const source = (await core.database.runRead(findActionableEntry))?.source;
  if (source?.type === 'capture') await sortCapture(core, suggestions, source);

  await core.database.runTransaction(async (transaction) => {
    const entry = await findActionableEntry(transaction);
    const task = entry && (await findItem(transaction, 'task', entry.sourceId));
    if (!task) return;
    const now = core.platform.clock.getNow();
    const patch = buildActionPatch(action, task, round, now, settings);
    await updateItem(transaction, task, { ...patch, updatedAt: now.toISOString() });
    await markNotificationHandled(transaction, task.id, id);
  });
}
