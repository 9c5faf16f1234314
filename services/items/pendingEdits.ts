import type { Unsubscribe } from '@/types/system';

/** The edits that open editors have not saved yet, because their autosave is delayed. */
export interface PendingEdits {
  /** `flushEditor` saves now, and must not reject. */
  addEditor(flushEditor: () => Promise<unknown>): Unsubscribe;
  /**
   * Await it before a write that the user starts outside an editor, so that writes commit in the
   * order of the user's actions. Calling it inside a database job deadlocks.
   */
  flushEdits(): Promise<void>;
}

export function createPendingEdits(): PendingEdits {
  const flushCallbacks = new Set<() => Promise<unknown>>();
  return {
    addEditor(flushEditor) {
      flushCallbacks.add(flushEditor);
      return () => void flushCallbacks.delete(flushEditor);
    },
    async flushEdits() {
      await Promise.all([...flushCallbacks].map((flushEditor) => flushEditor()));
    },
  };
}
