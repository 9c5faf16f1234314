import { useRef } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { Autosave } from '@/hooks/useAutosave';
import { useItemAutosave } from '@/hooks/useItemAutosave';
import { validateCaptureText } from '@/services/items/itemValidation';
import type { Capture } from '@/types/items';
import { getCaptureText } from '@/utils/items';
import { joinParagraphs } from '@/utils/text';

export function selectCaptureContent(capture: Capture): { text: string } {
  return { text: getCaptureText(capture) };
}

/** Saves the text of a typed capture, or the transcript of a recording. */
export function useCaptureAutosave(capture: Capture): Autosave<{ text: string }> {
  const { captures } = useServices();
  const continuationIdsRef = useRef<string[]>([]);
  const submittedTextRef = useRef('');

  return useItemAutosave(capture, {
    selectValue: selectCaptureContent,

    async saveValue({ text }) {
      if (capture.kind === 'text' && text.trim() === '') return;
      submittedTextRef.current = validateCaptureText(text);
      const parts = await captures.editCaptureText(capture.id, text, continuationIdsRef.current);
      continuationIdsRef.current = parts.slice(1).map((part) => part.id);
    },

    onDraftReset() {
      continuationIdsRef.current = [];
    },

    // A draft would hide a transcript that arrives later, and its next save would overwrite it.
    mergeUnsavedDraft(draft, previous, current) {
      const isFirstText = previous.text === '' && current.text !== '';
      const isOwnSave = current.text === submittedTextRef.current;
      if (!isFirstText || isOwnSave) return draft;
      return { text: joinParagraphs([current.text, draft.text]) };
    },
  });
}
