import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { OriginalCaptureCard } from '@/components/capture/OriginalCaptureCard';
import { EditorScreen } from '@/components/detail/EditorScreen';
import { Button, Icon, StyledText } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useProposalEditor } from '@/hooks/sorting/useProposalEditor';
import { useDateFormatter } from '@/hooks/useClock';
import { useRunAction } from '@/hooks/useRunAction';
import type { Review } from '@/services/sorting/review.service';
import { formatConversionMessage } from '@/utils/itemSummary';

import { ProposedItemList } from './ProposedItemList';
import { useStyles } from './SortReviewForm.styles';

const ORIGIN_NOTES = {
  ai: { icon: 'sparkles', text: 'Proposed by AI. Change anything.' },
  suggestion: { icon: 'phone-portrait-outline', text: 'Suggested on this phone. Change anything.' },
  fallback: {
    icon: 'information-circle-outline',
    text: "The AI's answer couldn't be read, so these are your own words.",
  },
} as const;

export function SortReviewForm({ review }: { review: Review }): ReactNode {
  const styles = useStyles();
  const services = useServices();
  const navigation = useNavigation();
  const formatter = useDateFormatter();
  const runAction = useRunAction();
  const editor = useProposalEditor(review);
  const isClosing = useRef(false);
  const { capture } = review;
  const { proposalStore, autosave } = editor;
  const originNote = useStore(proposalStore, (proposal) => ORIGIN_NOTES[proposal.origin]);

  /** Ignores repeated taps, which would otherwise also pop the screen underneath. */
  async function runAndClose(action: () => Promise<boolean>): Promise<void> {
    if (isClosing.current) return;
    isClosing.current = true;
    if (await action()) navigation.goBack();
    else isClosing.current = false;
  }

  function confirmProposal(): Promise<boolean> {
    return runAction(
      () => services.review.confirmProposal(capture.id, proposalStore.getState()),
      ({ result }) => formatConversionMessage(result, 1, formatter) || 'Already sorted',
    );
  }

  async function discardProposal(): Promise<boolean> {
    // A pending autosave would store the proposal again after it was discarded.
    await autosave.flushChanges();
    return runAction(() => services.review.discardProposal(capture.id), 'Back in the Inbox');
  }

  return (
    <EditorScreen
      title="Sort Review"
      autosave={autosave}
      savedLabel="Draft kept"
      footer={
        <View style={styles.actions}>
          <Button
            label="Discard"
            variant="neutral"
            accessibilityHint="Keeps the capture in the Inbox"
            style={styles.discardButton}
            onPress={() => void runAndClose(discardProposal)}
          />
          <Button
            label="Confirm"
            icon="checkmark"
            style={styles.confirmButton}
            onPress={() => void runAndClose(confirmProposal)}
          />
        </View>
      }
    >
      <OriginalCaptureCard capture={capture} />
      <View style={styles.originNote}>
        <Icon name={originNote.icon} size="sm" color="brandText" />
        <StyledText variant="caption" color="textSecondary" style={styles.originText}>
          {originNote.text}
        </StyledText>
      </View>
      <ProposedItemList editor={editor} />
    </EditorScreen>
  );
}
