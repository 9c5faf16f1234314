import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useServices } from '@/contexts/ServicesContext';
import { type Autosaver, type AutosaveState, createAutosaver } from '@/utils/autosaver';
import { getUserMessage, UserFacingError } from '@/utils/errors';

type AutosaveStore<Value> = Pick<
  Autosaver<Value>,
  'getState' | 'addChangeListener' | 'replaceSavedDraft'
>;

/** Does not change with an edit. Read its state with `useEditedValue` and `useAutosaveStatus`. */
export interface Autosave<Value extends object = object> {
  store: AutosaveStore<Value>;
  updateValue(patch: Partial<Value>): void;
  /** Saves now. Resolves to false when the save failed; never rejects. */
  flushChanges(): Promise<boolean>;
}

interface AutosaveStatus {
  hasUnsavedChanges: boolean;
  /** True when there are edits and all of them are committed. */
  isSaved: boolean;
  errorMessage: string | null;
}

function useAutosaveState<Value, Selected>(
  store: AutosaveStore<Value>,
  selectValue: (state: AutosaveState<Value>) => Selected,
): Selected {
  return useSyncExternalStore(store.addChangeListener, () => selectValue(store.getState()));
}

/**
 * Calls `saveValue` shortly after an edit, on moving to the background, on `flushEdits` and on
 * unmount. When the screen regains focus, a saved draft is dropped and `onDraftReset` is called,
 * because another screen may have changed the item.
 */
export function useAutosave<Value extends object>(
  storedValue: Value,
  saveValue: (value: Value) => Promise<unknown>,
  onDraftReset?: () => void,
): Autosave<Value> {
  const { crashLog, pendingEdits, platform } = useServices();
  const { clock, lifecycle } = platform;
  const navigation = use(NavigationContext);
  const [autosaver] = useState(() => createAutosaver<Value>(clock));
  const failure = useAutosaveState(autosaver, (state) => state.failure);

  useEffect(() => {
    const unsubscribe = lifecycle.addChangeListener(() => void autosaver.flushDraft());
    return () => {
      unsubscribe();
      void autosaver.flushDraft();
    };
  }, [autosaver, lifecycle]);

  useEffect(() => pendingEdits.addEditor(autosaver.flushDraft), [autosaver, pendingEdits]);

  useEffect(() => {
    if (!failure || failure.error instanceof UserFacingError) return;
    void crashLog.reportError('autosave', failure.error);
  }, [crashLog, failure]);

  const resetSavedDraft = useEffectEvent(() => {
    if (autosaver.getState().hasUnsavedChanges) return;
    autosaver.discardDraft();
    onDraftReset?.();
  });
  useEffect(() => navigation?.addListener('focus', () => resetSavedDraft()), [navigation]);

  // Stable, so that a save, which changes `storedValue`, does not render every field.
  const updateValue = useLatestCallback((patch: Partial<Value>) =>
    autosaver.setDraft({ ...(autosaver.getState().draft ?? storedValue), ...patch }, saveValue),
  );

  return { store: autosaver, updateValue, flushChanges: autosaver.flushDraft };
}

/**
 * `storedValue` until the first edit, then the draft exactly as typed. Call it next to the fields,
 * because its component renders on every keystroke.
 */
export function useEditedValue<Value extends object>(
  { store }: Autosave<Value>,
  storedValue: Value,
): Value {
  return useAutosaveState(store, (state) => state.draft) ?? storedValue;
}

export function useAutosaveStatus({ store }: Autosave): AutosaveStatus {
  const hasDraft = useAutosaveState(store, (state) => state.draft !== null);
  const hasUnsavedChanges = useAutosaveState(store, (state) => state.hasUnsavedChanges);
  const failure = useAutosaveState(store, (state) => state.failure);
  return {
    hasUnsavedChanges,
    isSaved: hasDraft && !hasUnsavedChanges,
    errorMessage: failure && getUserMessage(failure.error, "Couldn't save your changes."),
  };
}
