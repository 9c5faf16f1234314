import type { CoreServices } from '@/services/coreServices';
import { validateText } from '@/services/items/itemValidation';
import { coalesceCalls } from '@/utils/concurrency';

import { getCaptureTime } from './captureTime';
import { type Draft, selectDrafts, upsertDraft } from './draft.repository';
import type { IntakeService } from './intake.service';

export interface DraftService {
  /**
   * Stores text that is being typed. Call it on every change: concurrent writes are coalesced.
   * `IntakeService.saveCapture` with the same id deletes the draft in its transaction.
   */
  saveDraft(draft: Draft): Promise<void>;
  /** Saves drafts left by a killed process as captures. Must run before any editor opens. */
  recoverDrafts(): Promise<void>;
}

export function createDraftService(
  { database, platform }: CoreServices,
  intake: IntakeService,
): DraftService {
  const unwrittenDrafts = new Map<string, Draft>();

  // A lone statement commits durably by itself; BEGIN and COMMIT would triple the round trips.
  const writeDrafts = coalesceCalls(() =>
    database.runAutocommit(async (connection) => {
      const drafts = [...unwrittenDrafts.values()];
      unwrittenDrafts.clear();
      for (const draft of drafts) await upsertDraft(connection, draft);
    }),
  );

  return {
    async saveDraft(draft) {
      const text = validateText(draft.text);
      unwrittenDrafts.set(draft.id, { time: getCaptureTime(platform.clock), ...draft, text });
      await writeDrafts();
    },
    async recoverDrafts() {
      const drafts = await database.runRead(selectDrafts);
      if (drafts.length > 0) await intake.saveCaptures(drafts);
    },
  };
}
