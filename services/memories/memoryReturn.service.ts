import type { CoreServices } from '@/services/coreServices';
import type { Memory, Undoable } from '@/types/items';
import { serializeDueAt } from '@/utils/dueAt';

import {
  findReturnCandidate,
  type MemoryReturnAnswer,
  recordMemoryShown,
  updateReturnAnswer,
} from './memoryReturn.repository';

export interface MemoryReturnService {
  /** Today's memory, until it is answered. The first call of a day records it as shown. */
  loadReturningMemory(): Promise<Memory | null>;
  answerReturn(memoryId: string, answer: MemoryReturnAnswer): Promise<Undoable>;
}

export function createMemoryReturnService({
  database,
  platform,
}: CoreServices): MemoryReturnService {
  function saveAnswer(memoryId: string, answer: MemoryReturnAnswer | null): Promise<void> {
    return database.runTransaction((writer) => updateReturnAnswer(writer, memoryId, answer));
  }

  return {
    loadReturningMemory: () =>
      database.runTransaction(
        async (transaction) => {
          const today = serializeDueAt(platform.clock.getNow(), 'date');
          const candidate = await findReturnCandidate(transaction, today);
          if (!candidate) return null;
          if (candidate.shownOn !== today) await recordMemoryShown(transaction, candidate, today);
          return candidate.memory;
        },
        { isSilent: true },
      ),

    async answerReturn(memoryId, answer) {
      await saveAnswer(memoryId, answer);
      return { undo: () => saveAnswer(memoryId, null) };
    },
  };
}
