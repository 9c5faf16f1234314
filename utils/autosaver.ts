import type { Clock, Unsubscribe } from '@/types/system';

import { coalesceCalls } from './concurrency';
import { createEmitter } from './emitter';

/** Upper bound on the time between an edit and the start of its save, even while typing goes on. */
export const AUTOSAVE_DELAY_MS = 400;

export interface AutosaveState<Value> {
  /** Null before the first edit and after `discardDraft`. */
  draft: Value | null;
  hasUnsavedChanges: boolean;
  /** Set from a failed save until a save succeeds. */
  failure: { error: unknown } | null;
}

export interface Autosaver<Value> {
  /** The object's identity changes only when the state does. */
  getState(): AutosaveState<Value>;
  addChangeListener(listener: () => void): Unsubscribe;
  /** Schedules `saveDraft(draft)`, replacing any save that has not started. */
  setDraft(draft: Value, saveDraft: (draft: Value) => Promise<unknown>): void;
  /** Saves now. Resolves to false when the save failed; never rejects. */
  flushDraft(): Promise<boolean>;
  /** Schedules no save. Call it only while `hasUnsavedChanges` is false. */
  replaceSavedDraft(draft: Value): void;
  discardDraft(): void;
}

export function createAutosaver<Value>(clock: Pick<Clock, 'startTimer'>): Autosaver<Value> {
  const emitter = createEmitter();
  let state: AutosaveState<Value> = { draft: null, hasUnsavedChanges: false, failure: null };
  let pendingSave: (() => Promise<unknown>) | null = null;
  let cancelTimer: Unsubscribe | null = null;

  function updateState(patch: Partial<AutosaveState<Value>>): void {
    state = { ...state, ...patch, hasUnsavedChanges: pendingSave !== null };
    emitter.emitEvent();
  }

  const runPendingSave = coalesceCalls(async () => {
    const save = pendingSave;
    if (!save) return;
    try {
      await save();
      if (pendingSave === save) pendingSave = null;
      updateState({ failure: null });
    } catch (error) {
      updateState({ failure: { error } });
    }
  });

  async function flushDraft(): Promise<boolean> {
    cancelTimer?.();
    cancelTimer = null;
    await runPendingSave();
    return state.failure === null;
  }

  return {
    getState: () => state,
    addChangeListener: emitter.addListener,
    setDraft(draft, saveDraft) {
      pendingSave = () => saveDraft(draft);
      cancelTimer ??= clock.startTimer(() => void flushDraft(), AUTOSAVE_DELAY_MS);
      updateState({ draft });
    },
    flushDraft,
    replaceSavedDraft: (draft) => updateState({ draft }),
    discardDraft() {
      pendingSave = null;
      updateState({ draft: null, failure: null });
    },
  };
}
