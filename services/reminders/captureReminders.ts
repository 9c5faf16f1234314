import { isSortable } from '@/services/captures/captureConversion';
import type { CoreServices } from '@/services/coreServices';
import type { ItemInput } from '@/services/items/itemFactory';
import { findItemsOfType } from '@/services/items/itemRead.repository';
import { updateItems } from '@/services/items/itemWrite.repository';
import { normalizeRepeatRule } from '@/services/repeats/repeatRule';
import { findProposal } from '@/services/sorting/proposal.repository';
import { buildProposalInputs } from '@/services/sorting/proposalInputs';
import { buildItemInput } from '@/services/suggestions/suggestion';
import type { SuggestionService } from '@/services/suggestions/suggestion.service';
import type { SqlExecutor } from '@/types/database';
import type { Capture } from '@/types/items';
import { yieldToEventLoop } from '@/utils/concurrency';

import { findNextAlert } from './alerts';
import {
  type DatedTask,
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

/** The tasks among `inputs` that have a date and a reminder. */
function listDatedTasks(inputs: ItemInput[]): DatedTask[] {
  return inputs.flatMap((input) => {
    if (input.type !== 'task' || !input.dueAt || input.reminderOffsetMin === null) return [];
    // A repeat that counts from completion has only its first round until then.
    const repeatRule = input.repeatFromDone ? null : input.repeatRule;
    return {
      title: input.title,
      dueAt: input.dueAt,
      repeatRule: repeatRule ? normalizeRepeatRule(repeatRule) : null,
      offsetMin: input.reminderOffsetMin ?? 0,
    };
  });
}

/** A parked capture never rings, so one that has gained a reminder returns to the Inbox. */
function listCapturesToUnpark(parsedCaptures: ParsedCapture[]): Capture[] {
  return parsedCaptures.flatMap(({ capture, datedTasks }) =>
    capture.parkedAt && datedTasks.length > 0 ? capture : [],
  );
}

/** Parses each capture that is new or has changed, once, and stores its dated tasks. */
export async function processCaptureQueue(
  { database, crashLog, platform, settings }: CoreServices,
  suggestions: SuggestionService,
): Promise<void> {
  /** The items of an edited proposal, and the text's tasks with a date that it never offered. */
  async function loadInputs(capture: Capture): Promise<ItemInput[]> {
    // The dates in an imported text are relative to an unknown day.
    const textTasks = capture.source === 'import' ? [] : await suggestions.findDatedTasks(capture);
    const proposal = await database.runRead((reader) => findProposal(reader, capture.id));
    if (!proposal?.isEdited) return textTasks.map(buildItemInput);

    const inputs = await buildProposalInputs(capture, proposal, suggestions.suggestForCapture);
    if (proposal.origin === 'suggestion') return inputs;
    const knownDueAts = listDatedTasks(inputs)
      .map(({ dueAt }) => dueAt)
      .concat(proposal.proposedDueAts ?? []);
    const otherTasks = textTasks.filter(({ dueAt }) => dueAt && !knownDueAts.includes(dueAt));
    return [...inputs, ...otherTasks.map(buildItemInput)];
  }

  function hasFutureAlert(task: DatedTask): boolean {
    const source = {
      ...task,
      reminderOffsetMin: task.offsetMin,
      repeatStart: null,
      repeatFromDone: false,
    };
    const nowMs = platform.clock.getNow().getTime();
    return findNextAlert(source, nowMs, settings.getSettings()) !== null;
  }

  async function parseDatedTasks(capture: Capture): Promise<DatedTask[]> {
    const { parkedAt, updatedAt } = capture;
    // Parking queues every capture, but only a later edit can give one a future alert.
    if (!isSortable(capture) || (parkedAt && updatedAt <= parkedAt)) return [];
    try {
      const datedTasks = listDatedTasks(await loadInputs(capture));
      return !parkedAt || datedTasks.some(hasFutureAlert) ? datedTasks : [];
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
        await updateItems(transaction, listCapturesToUnpark(unchangedCaptures), { parkedAt: null });
        await replaceCaptureReminders(transaction, unchangedCaptures);
      },
      { isSilent: listCapturesToUnpark(parsedCaptures).length === 0 },
    );
    return captures.length;
  }

  while ((await processBatch()) === BATCH_SIZE) await yieldToEventLoop();
}
