import { isSortable } from '@/services/captures/captureConversion';
import type { CoreServices } from '@/services/coreServices';
import { findItem } from '@/services/items/itemRead.repository';
import { normalizeRepeatRule } from '@/services/repeats/repeatRule';
import type { Suggestion } from '@/services/suggestions/suggestion';
import type { SuggestionService } from '@/services/suggestions/suggestion.service';
import type { Capture } from '@/types/items';
import { yieldToEventLoop } from '@/utils/concurrency';

import {
  replaceCaptureReminders,
  selectUnparsedCaptures,
  transferCaptureReminders,
} from './captureReminder.repository';

const BATCH_SIZE = 25;

/** Parses each capture that is new or has changed, once, and stores its dated tasks. */
export async function processCaptureQueue(
  { database, crashLog }: CoreServices,
  suggestions: SuggestionService,
): Promise<void> {
  async function parseDatedTasks(capture: Capture): Promise<Suggestion[]> {
    if (!isSortable(capture) || capture.parkedAt) return [];
    try {
      const datedTasks = await suggestions.findDatedTasks(capture);
      return datedTasks.map((task) => ({
        ...task,
        repeatRule: task.repeatRule && normalizeRepeatRule(task.repeatRule),
      }));
    } catch (error) {
      // A capture that stayed queued would fail every later reconcile.
      await crashLog.reportError('reminders.parseCapture', error);
      return [];
    }
  }

  async function processBatch(): Promise<number> {
    const captures = await database.runRead((reader) => selectUnparsedCaptures(reader, BATCH_SIZE));
    if (captures.length === 0) return 0;
    const datedTasksByCapture = new Map<Capture, Suggestion[]>();
    for (const capture of captures)
      datedTasksByCapture.set(capture, await parseDatedTasks(capture));

    await database.runTransaction(
      async (transaction) => {
        for (const [capture, datedTasks] of datedTasksByCapture) {
          const stored = await findItem(transaction, 'capture', capture.id);
          // A capture that changed during parsing stays queued for the reconcile of that change.
          if (JSON.stringify(stored) !== JSON.stringify(capture)) continue;
          if (capture.state === 'sorted') await transferCaptureReminders(transaction, capture.id);
          await replaceCaptureReminders(transaction, capture.id, datedTasks);
        }
      },
      { isSilent: true },
    );
    return captures.length;
  }

  while ((await processBatch()) === BATCH_SIZE) await yieldToEventLoop();
}
