import { isSortable } from '@/services/captures/captureConversion';
import type { CoreServices } from '@/services/coreServices';
import { findItemsOfType } from '@/services/items/itemRead.repository';
import { normalizeRepeatRule } from '@/services/repeats/repeatRule';
import type { Suggestion } from '@/services/suggestions/suggestion';
import type { SuggestionService } from '@/services/suggestions/suggestion.service';
import type { SqlExecutor } from '@/types/database';
import type { Capture } from '@/types/items';
import { yieldToEventLoop } from '@/utils/concurrency';

import {
  type ParsedCapture,
  replaceCaptureReminders,
  selectUnparsedCaptures,
  transferCaptureReminders,
} from './captureReminder.repository';

const BATCH_SIZE = 25;

async function filterUnchanged(
  reader: SqlExecutor,
  parsedCaptures: ParsedCapture[],
): Promise<ParsedCapture[]> {
  const ids = parsedCaptures.map(({ capture }) => capture.id);
  const storedCaptures = await findItemsOfType(reader, 'capture', ids);
  const storedJson = new Set(storedCaptures.map((capture) => JSON.stringify(capture)));
  return parsedCaptures.filter(({ capture }) => storedJson.has(JSON.stringify(capture)));
}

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
    const parsedCaptures: ParsedCapture[] = [];
    for (const capture of captures) {
      parsedCaptures.push({ capture, datedTasks: await parseDatedTasks(capture) });
    }

    await database.runTransaction(
      async (transaction) => {
        // A capture that changed during parsing stays queued for the reconcile of that change.
        const unchangedCaptures = await filterUnchanged(transaction, parsedCaptures);
        for (const { capture } of unchangedCaptures) {
          if (capture.state === 'sorted') await transferCaptureReminders(transaction, capture.id);
        }
        await replaceCaptureReminders(transaction, unchangedCaptures);
      },
      { isSilent: true },
    );
    return captures.length;
  }

  while ((await processBatch()) === BATCH_SIZE) await yieldToEventLoop();
}
