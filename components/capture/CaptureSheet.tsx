import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  Banner,
  Chip,
  IconButton,
  LiveRegion,
  Sheet,
  TextField,
  StyledText,
} from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useCaptureDraft } from '@/hooks/capture/useCaptureDraft';
import { useLiveSuggestions } from '@/hooks/capture/useLiveSuggestions';
import type { SavedToastOptions } from '@/hooks/capture/useSavedToast';
import { useCaptureLauncher } from '@/hooks/useCaptureLauncher';
import { useDateFormatter } from '@/hooks/useClock';
import { useRunAction } from '@/hooks/useRunAction';

import { ROUND_BUTTON_SIZE, useStyles } from './CaptureSheet.styles';
import { summarizeSuggestions } from './suggestionSummary';

interface CaptureSheetProps {
  onSaved(options: SavedToastOptions): void;
  onClose(): void;
}

function getHint(willSplit: boolean, isSuggestionRejected: boolean): string {
  if (willSplit) return 'This is long, so it will be saved as several captures.';
  return isSuggestionRejected ? 'Kept just as you wrote it.' : 'Type it or say it. Sort it later.';
}

/** Mounted only while it is open, so each opening starts a new draft. */
export function CaptureSheet({ onSaved, onClose }: CaptureSheetProps): ReactNode {
  const styles = useStyles();
  const { sharing } = useServices().platform;
  const formatter = useDateFormatter();
  const runAction = useRunAction();
  const { startRecording } = useCaptureLauncher();
  const draft = useCaptureDraft();
  // Destructured, so that the handlers below do not change with the rest of `draft`.
  const { changeText, getText, isSuggestionRejected, rejectSuggestion, saveCapture } = draft;
  const { suggestions, requestSuggestions } = useLiveSuggestions();
  const hasSuggestion = suggestions.length > 0 && draft.hasText && !isSuggestionRejected;
  const summary = summarizeSuggestions(suggestions, formatter);

  function handleChangeText(text: string): void {
    changeText(text);
    if (!isSuggestionRejected) requestSuggestions(text);
  }

  async function saveAndClose({ hasUndo }: { hasUndo: boolean }): Promise<void> {
    const captures = await saveCapture();
    if (!captures) return;
    onClose();
    if (captures.length > 0) onSaved({ captureIds: captures.map(({ id }) => id), hasUndo });
  }

  async function switchToRecording(): Promise<void> {
    if (await startRecording()) await saveAndClose({ hasUndo: true });
  }

  async function copyAndClose(): Promise<void> {
    if (await runAction(() => sharing.copyText(getText()), 'Copied')) onClose();
  }

  const composer = (
    <View style={styles.composer}>
      <TextField
        label="Your thought"
        placeholder="Oh, also…"
        variant="plain"
        multiline
        autoFocus
        readOnly={draft.isReadOnly}
        onChangeText={handleChangeText}
        onSubmitShortcut={() => saveAndClose({ hasUndo: false })}
        containerStyle={styles.pill}
        style={styles.input}
      />
      <IconButton
        variant="primary"
        diameter={ROUND_BUTTON_SIZE}
        icon={draft.hasText ? 'arrow-up' : 'mic'}
        label={draft.hasText ? 'Save' : 'Record'}
        onPress={draft.hasText ? () => saveAndClose({ hasUndo: false }) : switchToRecording}
        style={styles.roundButton}
      />
    </View>
  );

  return (
    <Sheet
      isOpen
      title="New capture"
      hasAutoFocusField
      onClose={() => saveAndClose({ hasUndo: true })}
      contentStyle={styles.content}
      footer={composer}
    >
      {draft.errorMessage ? (
        <View role="alert">
          <Banner
            tone="danger"
            icon="alert-circle-outline"
            message={draft.errorMessage}
            secondaryAction={{ label: 'Copy text and close', onPress: copyAndClose }}
          />
        </View>
      ) : (
        <LiveRegion style={styles.preview}>
          {hasSuggestion ? (
            <Chip
              {...summary}
              aria-label={`Remove suggestion: ${summary.label}`}
              trailingIcon="close"
              onPress={rejectSuggestion}
              style={styles.chip}
            />
          ) : (
            <StyledText variant="caption" color="textSecondary">
              {getHint(draft.willSplit, isSuggestionRejected)}
            </StyledText>
          )}
        </LiveRegion>
      )}
    </Sheet>
  );
}
