import { useEffect, useRef, useState } from 'react';

import { LIMITS } from '@/constants/limits';
import { useServices } from '@/contexts/ServicesContext';
import { playHaptic } from '@/hooks/haptics';
import type { Draft } from '@/services/captures/draft.repository';
import type { Capture } from '@/types/items';
import { getUserMessage } from '@/utils/errors';

const SAVE_FAILED_MESSAGE = "Couldn't save. Your words are still here. Try again.";
/** Most saves finish sooner, and skip the render that makes the field read-only. */
const READ_ONLY_DELAY_MS = 150;

interface CaptureDraft {
  hasText: boolean;
  /** True when the text will be saved as several captures. */
  willSplit: boolean;
  /** True during a slow save, which would not include further text. */
  isReadOnly: boolean;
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
  const statusRef = useRef<'editing' | 'saving' | 'saved'>('editing');
  const [hasText, setHasText] = useState(false);
  const [willSplit, setWillSplit] = useState(false);
  const [isReadOnly, setIsReadOnly] = useState(false);
  const [isSuggestionRejected, setIsSuggestionRejected] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  // Saves text that is unmounted unsaved, as when the error boundary replaces the app.
  useEffect(
    () => () => {
      const draft = draftRef.current;
      if (!draft || statusRef.current === 'saved') return;
      crashLog.runInBackground('drafts.flush', () => intake.saveCapture(draft));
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

  async function saveCapture(): Promise<Capture[] | null> {
    const draft = draftRef.current;
    if (statusRef.current !== 'editing') return null;
    if (!draft?.text.trim()) return [];
    statusRef.current = 'saving';
    const readOnlyTimer = setTimeout(() => setIsReadOnly(true), READ_ONLY_DELAY_MS);
    try {
      const { captures } = await intake
        .saveCapture(draft)
        .finally(() => clearTimeout(readOnlyTimer));
      // The draft keeps its id, so a late change event cannot become a second capture.
      statusRef.current = 'saved';
      return captures;
    } catch (error) {
      playHaptic('error');
      showSaveError(error);
      statusRef.current = 'editing';
      setIsReadOnly(false);
      return null;
    }
  }

  return {
    hasText,
    willSplit,
    isReadOnly,
    isSuggestionRejected,
    errorMessage,
    saveCapture,
    getText,
    changeText,
    rejectSuggestion,
  };
}
