import type { CaptureService } from '@/services/captures/capture.service';
import { buildVerbatimInput } from '@/services/captures/captureConversion';
import { getCaptureTime } from '@/services/captures/captureTime';
import type { CoreServices } from '@/services/coreServices';
import { type ItemInput, splitTitleFromText } from '@/services/items/itemFactory';
import { requireItem } from '@/services/items/itemRead.repository';
import { updateItem } from '@/services/items/itemWrite.repository';
import { runUndoable } from '@/services/items/undo';
import { findProposal } from '@/services/sorting/proposal.repository';
import { buildProposalInputs } from '@/services/sorting/proposalInputs';
import type { SuggestForCapture } from '@/services/sorting/proposalRebase';
import { isOverdue } from '@/services/tasks/rescheduleRules';
import type { SqlExecutor } from '@/types/database';
import type { Capture, Memory, Task, Undoable } from '@/types/items';
import { parseDueAt } from '@/utils/dueAt';
import { getCaptureText } from '@/utils/items';

import type { Suggester } from './suggester';
import { buildItemInput, type Suggestion } from './suggestion';
import type { TextOrigin } from './textOrigin';

type Conversion = Undoable & { result: (Task | Memory)[] };

export interface SuggestionService {
  /** For text that is being typed. Empty when the text cannot be read. */
  suggestForText(text: string, hint?: Capture['hint']): Promise<Suggestion[]>;
  /**
   * Dates are resolved against the capture's own time and zone. Empty when the capture has no
   * words, cannot be read, or its suggestion was rejected.
   */
  suggestForCapture(capture: Capture): Promise<Suggestion[]>;
  /** Reads the non-blank `text`, a part of `capture`, as exactly one item, of `type` when given. */
  suggestForSegment(capture: Capture, text: string, type?: Suggestion['type']): Promise<Suggestion>;
  /**
   * The suggestions that are clearly tasks and have a `dueAt`, which may be in the past. Depends
   * only on `capture` and the locale, and does not use the database.
   */
  findDatedTasks(capture: Capture): Promise<Suggestion[]>;
  /**
   * Creates every suggested item. A proposal stored by Sort Review or the AI takes precedence. A
   * capture with neither stays in the Inbox.
   */
  acceptSuggestions(captureIds: string[]): Promise<Conversion>;
  /**
   * Make Task and Make Memory: one item per capture, or the items of its edited proposal. A task
   * takes the suggested date.
   */
  convertCapturesToType(captureIds: string[], type: Suggestion['type']): Promise<Conversion>;
  rejectSuggestion(captureId: string): Promise<Undoable>;
}

/** The text to analyse; empty when the capture must get no suggestion. */
function getSuggestibleText(capture: Capture): string {
  return capture.suggestionRejected ? '' : getCaptureText(capture).trim();
}

/** `suggestForCapture` inside the transaction of `reader`. */
function bindReader(suggester: Suggester, reader: SqlExecutor): SuggestForCapture {
  return (capture) => suggester.suggestItems(reader, getSuggestibleText(capture), capture);
}

/** The earliest of `tasks` that can still ring. */
function findUpcomingTask(tasks: Suggestion[], now: Date): Suggestion | undefined {
  const getDueMs = ({ dueAt }: Suggestion): number => (dueAt ? parseDueAt(dueAt).valueOf() : 0);
  return tasks
    .filter(({ dueAt, repeatRule }) => repeatRule || (dueAt && !isOverdue(dueAt, now)))
    .sort((a, b) => getDueMs(a) - getDueMs(b))[0];
}

export function createSuggestionService(
  { database, platform }: CoreServices,
  captures: CaptureService,
): SuggestionService {
  /** Keeps chrono-node and the word lists out of start-up. */
  async function loadSuggester(): Promise<Suggester> {
    const { createSuggester } = await import('./suggester');
    return createSuggester(platform);
  }

  async function suggestItems(text: string, origin: TextOrigin): Promise<Suggestion[]> {
    if (!text) return [];
    const suggester = await loadSuggester();
    return suggester.previewItems(database, text, origin);
  }

  async function buildSingleInput(
    suggester: Suggester,
    reader: SqlExecutor,
    capture: Capture,
    type: Suggestion['type'],
  ): Promise<ItemInput> {
    const text = getSuggestibleText(capture);
    if (!text) return buildVerbatimInput(capture, type);
    const suggestion = await suggester.suggestSingleItem(reader, text, capture, type);
    const datedTasks = type === 'task' ? suggester.findDatedTasks(text, capture) : [];
    const upcomingTask = findUpcomingTask([suggestion, ...datedTasks], platform.clock.getNow());
    if (!upcomingTask || upcomingTask === suggestion) return buildItemInput(suggestion);
    // The suggested title omits the date that is being replaced, so the whole text is used.
    const { dueAt, repeatRule } = upcomingTask;
    return buildItemInput({ ...suggestion, ...splitTitleFromText(text), dueAt, repeatRule });
  }

  return {
    suggestForText: (text, hint = 'none') =>
      suggestItems(text.trim(), { ...getCaptureTime(platform.clock), hint }),

    suggestForCapture: (capture) => suggestItems(getSuggestibleText(capture), capture),

    async suggestForSegment(capture, text, type) {
      const suggester = await loadSuggester();
      return database.runRead((reader) => suggester.suggestSingleItem(reader, text, capture, type));
    },

    async findDatedTasks(capture) {
      const text = getSuggestibleText(capture);
      return text ? (await loadSuggester()).findDatedTasks(text, capture) : [];
    },

    async acceptSuggestions(captureIds) {
      const suggester = await loadSuggester();
      return captures.convertCaptures(captureIds, async (capture, reader) => {
        const proposal = await findProposal(reader, capture.id);
        const suggestForCapture = bindReader(suggester, reader);
        if (proposal) return buildProposalInputs(capture, proposal, suggestForCapture);
        return (await suggestForCapture(capture)).map(buildItemInput);
      });
    },

    async convertCapturesToType(captureIds, type) {
      const suggester = await loadSuggester();
      return captures.convertCaptures(captureIds, async (capture, reader) => {
        const proposal = await findProposal(reader, capture.id);
        if (proposal?.isEdited && proposal.items.length > 0) {
          return buildProposalInputs(capture, proposal, bindReader(suggester, reader), type);
        }
        return [await buildSingleInput(suggester, reader, capture, type)];
      });
    },

    rejectSuggestion: (captureId) =>
      runUndoable(database, async (transaction) => {
        const capture = await requireItem(transaction, 'capture', captureId);
        const updatedAt = platform.clock.getNow().toISOString();
        await updateItem(transaction, capture, { suggestionRejected: true, updatedAt });
      }),
  };
}
