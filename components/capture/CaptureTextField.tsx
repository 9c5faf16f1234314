import type { ReactNode } from 'react';

import { NotesField } from '@/components/fields/NotesField';
import { LIMITS } from '@/constants/limits';
import { selectCaptureContent } from '@/hooks/capture/useCaptureAutosave';
import { type Autosave, useEditedValue } from '@/hooks/useAutosave';
import type { Capture } from '@/types/items';

interface CaptureTextFieldProps {
  capture: Capture;
  autosave: Autosave<{ text: string }>;
}

function getHelperText(text: string): string | undefined {
  const { length } = text.trim();
  if (length === 0) return 'A capture needs some words, so the last ones are kept.';
  if (length > LIMITS.maxCaptureLength) return 'This is long, so it continues in another capture.';
  return undefined;
}

/** Edits the text of a typed capture, or the transcript of a recording. */
export function CaptureTextField({ capture, autosave }: CaptureTextFieldProps): ReactNode {
  const { text } = useEditedValue(autosave, selectCaptureContent(capture));
  const isVoice = capture.kind === 'voice';
  return (
    <NotesField
      label={isVoice ? 'Transcript' : 'Text'}
      placeholder={isVoice ? 'Add the words, so you can search for them' : 'Your thought'}
      title=""
      value={text}
      helperText={isVoice ? undefined : getHelperText(text)}
      onChange={(editedText) => autosave.updateValue({ text: editedText })}
    />
  );
}
