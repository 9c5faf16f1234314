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
  /** Flushes the edits, then runs `job`. The saves of item editors wait until it settles. */
  runWithSavesPaused(job: () => Promise<void>): Promise<void>;
  /** Resolves when the job of `runWithSavesPaused` settles; null when none is running. */
  getSavePause(): Promise<unknown> | null;
}

export function createPendingEdits(): PendingEdits {
  const flushCallbacks = new Set<() => Promise<unknown>>();
  let savePause: Promise<unknown> | null = null;

  async function flushEdits(): Promise<void> {
    await Promise.all([...flushCallbacks].map((flushEditor) => flushEditor()));
  }

  return {
    addEditor(flushEditor) {
      flushCallbacks.add(flushEditor);
      return () => void flushCallbacks.delete(flushEditor);
    },
    flushEdits,
    async runWithSavesPaused(job) {
      await flushEdits();
      const result = job().finally(() => {
        savePause = null;
      });
      // A paused save continues after a failed job too.
      savePause = result.catch(() => {});
      await result;
    },
    getSavePause: () => savePause,
  };
}
