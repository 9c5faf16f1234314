import { useEffect, useEffectEvent, useRef, useState } from 'react';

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
  const { captures, crashLog, drafts, intake, platform } = useServices();
  const draftRef = useRef<Draft | null>(null);
  const savedCapturesRef = useRef<Capture[]>([]);
  const isSavingRef = useRef(false);
  const [hasText, setHasText] = useState(false);
  const [willSplit, setWillSplit] = useState(false);
  const [isSuggestionRejected, setIsSuggestionRejected] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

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

  async function writeCaptures(draft: Draft): Promise<void> {
    const [savedId, ...continuationIds] = savedCapturesRef.current.map(({ id }) => id);
    savedCapturesRef.current = savedId
      ? await captures.editCaptureText(savedId, draft.text, continuationIds)
      : (await intake.saveCapture(draft)).captures;
  }

  /** Repeats while text arrives during the commit, as the last words of a dictation can. */
  async function commitDraft(): Promise<void> {
    let savedText = '';
    while (draftRef.current?.text.trim() && draftRef.current.text !== savedText) {
      savedText = draftRef.current.text;
      await writeCaptures(draftRef.current);
    }
    draftRef.current = null;
  }

  async function saveCapture(): Promise<Capture[] | null> {
    if (isSavingRef.current) return null;
    if (!getText().trim()) return [];
    isSavingRef.current = true;
    try {
      await commitDraft();
      return savedCapturesRef.current;
    } catch (error) {
      playHaptic('error');
      showSaveError(error);
      isSavingRef.current = false;
      return null;
    }
  }

  // Saves text that is unmounted unsaved, as when the error boundary replaces the app.
  const flushDraft = useEffectEvent(() => {
    const draft = draftRef.current;
    if (draft) crashLog.runInBackground('drafts.flush', () => writeCaptures(draft));
  });
  useEffect(() => () => flushDraft(), []);

  return {
    hasText,
    willSplit,
    isSuggestionRejected,
    errorMessage,
    saveCapture,
    getText,
    changeText,
    rejectSuggestion,
  };
}
