import type { CoreServices } from '@/services/coreServices';
import { findItems } from '@/services/items/itemRead.repository';
import type { Capture, Undoable } from '@/types/items';

import { selectDeferredAt, selectTriageCandidates, setDeferredAt } from './triage.repository';
import { ROUND_SIZE, selectRoundIds } from './triageRules';

/** "Sort one at a time". */
export interface TriageService {
  /** Up to `ROUND_SIZE` Inbox captures, none of them in `excludedIds`. */
  loadRound(excludedIds: readonly string[]): Promise<Capture[]>;
  /** "Later": the capture stays in the Inbox and moves to the end of the queue. */
  deferCapture(captureId: string): Promise<Undoable>;
}

export function createTriageService({ database, platform }: CoreServices): TriageService {
  return {
    loadRound: (excludedIds) =>
      database.runRead(async (reader) => {
        const candidates = await selectTriageCandidates(reader, ROUND_SIZE + excludedIds.length);
        const items = await findItems(reader, selectRoundIds(candidates, excludedIds));
        return items.filter((item) => item.type === 'capture');
      }),

    deferCapture: (captureId) =>
      database.runTransaction(async (transaction) => {
        const previousDeferredAt = await selectDeferredAt(transaction, captureId);
        await setDeferredAt(transaction, captureId, platform.clock.getNow().toISOString());
        return {
          undo: () =>
            database.runTransaction((writer) =>
              setDeferredAt(writer, captureId, previousDeferredAt),
            ),
        };
      }),
  };
}
