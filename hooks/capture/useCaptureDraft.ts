import { useEffect, useRef, useState } from 'react';

import { LIMITS } from '@/constants/limits';
import { useServices } from '@/contexts/ServicesContext';
import { playHaptic } from '@/hooks/haptics';
import type { Draft } from '@/services/captures/draft.repository';
import type { Capture } from '@/types/items';
import { getUserMessage } from '@/utils/errors';

const SAVE_FAILED_MESSAGE = "Couldn't save. Your words are still here. Try again.";

interface CaptureDraft {
  hasText: boolean;
  /** True when the text will be saved as several captures. */
  willSplit: boolean;
  isSaving: boolean;
  isSuggestionRejected: boolean;
  errorMessage: string | null;
  getText(): string;
  changeText(text: string): void;
  rejectSuggestion(): void;
  /** Resolves to no captures for blank text, and to null on failure or during another save. */
  saveCapture(): Promise<Capture[] | null>;
}

/** One capture being typed. The text is kept in a ref and on disk, so a keystroke renders nothing. */
export function useCaptureDraft(): CaptureDraft {
  const { crashLog, drafts, intake, platform } = useServices();
  const draftRef = useRef<Draft | null>(null);
  const isSavingRef = useRef(false);
  const [hasText, setHasText] = useState(false);
  const [willSplit, setWillSplit] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const [isSuggestionRejected, setIsSuggestionRejected] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  // Saves text that is unmounted unsaved, as when the error boundary replaces the app.
  useEffect(
    () => () => {
      const draft = draftRef.current;
      if (draft) crashLog.runInBackground('drafts.flush', () => intake.saveCapture(draft));
    },
    [crashLog, intake],
  );

  function showSaveError(error: unknown): void {
    setErrorMessage(getUserMessage(error, SAVE_FAILED_MESSAGE));
  }

  function updateDraft(patch: Partial<Draft>): void {
    const previous: Draft = draftRef.current ?? {
      id: platform.generateId(),
      kind: 'text',
      source: 'app',
      text: '',
    };
    draftRef.current = { ...previous, ...patch };
    drafts.saveDraft(draftRef.current).then(() => setErrorMessage(null), showSaveError);
  }

  function getText(): string {
    return draftRef.current?.text ?? '';
  }

  function changeText(text: string): void {
    updateDraft({ text });
    setHasText(text.trim() !== '');
    setWillSplit(text.trim().length > LIMITS.maxCaptureLength);
  }

  function rejectSuggestion(): void {
    updateDraft({ suggestionRejected: true });
    setIsSuggestionRejected(true);
  }

  /** `saveCapture` reads the ref, so that the controls that call it do not render during a save. */
  function updateIsSaving(value: boolean): void {
    isSavingRef.current = value;
    setIsSaving(value);
  }

  async function saveCapture(): Promise<Capture[] | null> {
    const draft = draftRef.current;
    if (isSavingRef.current) return null;
    if (!draft?.text.trim()) return [];
    updateIsSaving(true);
    try {
      const { captures } = await intake.saveCapture(draft);
      draftRef.current = null;
      return captures;
    } catch (error) {
      playHaptic('error');
      showSaveError(error);
      updateIsSaving(false);
      return null;
    }
  }

  return {
    hasText,
    willSplit,
    isSaving,
    isSuggestionRejected,
    errorMessage,
    saveCapture,
    getText,
    changeText,
    rejectSuggestion,
  };
}
