import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useServices } from '@/contexts/ServicesContext';
import { createAutosaver } from '@/utils/autosaver';
import { getUserMessage, UserFacingError } from '@/utils/errors';

export interface AutosaveStatus {
  hasUnsavedChanges: boolean;
  /** True when there are edits and all of them are committed. */
  isSaved: boolean;
  errorMessage: string | null;
  /** Saves now. Resolves to false when the save failed; never rejects. */
  flushChanges(): Promise<boolean>;
}

export interface Autosave<Value> extends AutosaveStatus {
  /** `storedValue` until the first edit, then the draft exactly as typed. */
  value: Value;
  updateValue(patch: Partial<Value>): void;
}

/**
 * Calls `saveValue` shortly after an edit, on moving to the background and on unmount. When the
 * screen regains focus, a saved draft is dropped and `onDraftReset` is called, because another
 * screen may have changed the item.
 */
export function useAutosave<Value extends object>(
  storedValue: Value,
  saveValue: (value: Value) => Promise<unknown>,
  onDraftReset?: () => void,
): Autosave<Value> {
  const { crashLog, platform } = useServices();
  const { clock, lifecycle } = platform;
  const navigation = use(NavigationContext);
  const [autosaver] = useState(() => createAutosaver<Value>(clock));
  const { draft, hasUnsavedChanges, failure } = useSyncExternalStore(
    autosaver.addChangeListener,
    autosaver.getState,
  );

  useEffect(() => {
    const unsubscribe = lifecycle.addChangeListener(() => void autosaver.flushDraft());
    return () => {
      unsubscribe();
      void autosaver.flushDraft();
    };
  }, [autosaver, lifecycle]);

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

  return {
    value: draft ?? storedValue,
    updateValue,
    hasUnsavedChanges,
    isSaved: draft !== null && !hasUnsavedChanges,
    errorMessage: failure && getUserMessage(failure.error, "Couldn't save your changes."),
    flushChanges: autosaver.flushDraft,
  };
}
