import { PAGE_SIZE } from '@/constants/limits';
import type { CoreServices } from '@/services/coreServices';
import type { ItemInput } from '@/services/items/itemFactory';
import { findItem, findItemsOfType, requireItem } from '@/services/items/itemRead.repository';
import { validateCaptureText } from '@/services/items/itemValidation';
import { deleteItems, insertItems, updateItem } from '@/services/items/itemWrite.repository';
import { runUndoableRemoval } from '@/services/sorting/sortUndo';
import type { SqlExecutor } from '@/types/database';
import type { Capture, Memory, Page, PageCursor, Task, Undoable } from '@/types/items';
import { UserFacingError } from '@/utils/errors';

import { countInboxRows, selectInboxPage } from './capture.repository';
import { convertCapture, isSortable } from './captureConversion';
import { splitTextCapture } from './captureParts';

export interface CaptureService {
  listInbox(cursor?: PageCursor | null, pageSize?: number): Promise<Page<Capture>>;
  /** Capped; display it with `formatCount`. */
  countInbox(): Promise<number>;
  getCapture(id: string): Promise<Capture | null>;
  /**
   * Sets the text of a text capture or the transcript of a voice capture. Resolves to the updated
   * capture, followed by further captures when the text exceeds `maxCaptureLength`. An editor
   * that saves the same long text again passes their ids as `replacedPartIds`.
   */
  editCaptureText(
    id: string,
    text: string,
    replacedPartIds?: readonly string[],
  ): Promise<Capture[]>;
  /**
   * Turns each capture into the items that `buildInputs` returns for it, in one transaction. A
   * capture without inputs stays in the Inbox.
   */
  convertCaptures(
    ids: string[],
    buildInputs: (capture: Capture, reader: SqlExecutor) => ItemInput[] | Promise<ItemInput[]>,
  ): Promise<Undoable & { result: (Task | Memory)[] }>;
}

export function createCaptureService(core: CoreServices): CaptureService {
  const { database, platform } = core;

  return {
    listInbox: (cursor = null, pageSize = PAGE_SIZE) =>
      database.runRead((reader) => selectInboxPage(reader, cursor, pageSize)),

    countInbox: () => database.runRead(countInboxRows),

    getCapture: (id) => database.runRead((reader) => findItem(reader, 'capture', id)),

    editCaptureText: (id, rawText, replacedPartIds = []) =>
      database.runTransaction(async (transaction) => {
        const capture = await requireItem(transaction, 'capture', id);
        const text = validateCaptureText(rawText);
        const updatedAt = platform.clock.getNow().toISOString();
        if (capture.kind === 'voice') {
          return [await updateItem(transaction, capture, { transcript: text || null, updatedAt })];
        }
        if (!text) {
          throw new UserFacingError(`text is empty for capture ${id}`, 'Some text is needed.');
        }
        const [firstPart, ...laterParts] = splitTextCapture(
          { ...capture, updatedAt },
          text,
          platform.generateId,
        );
        const updated = await updateItem(transaction, capture, firstPart);
        const replacedParts = await findItemsOfType(transaction, 'capture', replacedPartIds);
        await deleteItems(transaction, replacedParts.filter(isSortable));
        await insertItems(transaction, laterParts);
        return [updated, ...laterParts];
      }),

    convertCaptures: (ids, buildInputs) =>
      runUndoableRemoval(core, ids, async (transaction) => {
        // All inputs are built first, so that a new item cannot alter a suggestion the user saw.
        const inputsByCapture = new Map<Capture, ItemInput[]>();
        for (const capture of await findItemsOfType(transaction, 'capture', ids)) {
          const inputs = await buildInputs(capture, transaction);
          if (inputs.length > 0) inputsByCapture.set(capture, inputs);
        }
        const items: (Task | Memory)[] = [];
        for (const [capture, inputs] of inputsByCapture) {
          items.push(...(await convertCapture(core, transaction, capture, inputs)));
        }
        return items;
      }),
  };
}
