import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OriginalCaptureCard } from '@/components/capture/OriginalCaptureCard';
import { ProposalCard } from '@/components/capture/ProposalCard';
import { Icon, Touchable, StyledText } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { SPACING } from '@/design';
import { useCaptureAnalysis } from '@/hooks/capture/useCaptureAnalysis';
import type { TriageDecision, TriageRound } from '@/hooks/capture/useTriageRound';
import { useDateFormatter } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useToastClearance } from '@/hooks/useToastClearance';
import type { TriageChoice } from '@/services/triage/swipeChoice';
import type { Capture, Memory, Task, Undoable } from '@/types/items';
import { formatConversionMessage } from '@/utils/itemSummary';

import { SwipeCard } from './SwipeCard';
import { TRIAGE_CHOICES } from './triageChoices';
import { useStyles } from './TriageStep.styles';

/** Memory is on the left and Task on the right, like their swipes. */
const BUTTON_ORDER: TriageChoice[] = ['memory', 'task', 'trash', 'later'];

interface TriageStepProps {
  /** The capture as it was when the round began. */
  initialCapture: Capture;
  onDecide: TriageRound['recordDecision'];
}

export function TriageStep({ initialCapture, onDecide }: TriageStepProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const formatter = useDateFormatter();
  const { captures, duplicates, suggestions, trash, triage } = useServices();
  const { id } = initialCapture;
  // A transcript can arrive during the round.
  const capture =
    useDatabaseQuery(['triageCapture', id], () => captures.getCapture(id)).data ?? initialCapture;
  const analysis = useCaptureAnalysis(capture);
  const suggestedType =
    analysis.suggestions.length === 1 && !analysis.duplicate ? analysis.suggestions[0]?.type : null;

  const [buttonsHeight, setButtonsHeight] = useState(0);
  useToastClearance(buttonsHeight + SPACING.lg + insets.bottom);

  function describeConversion({
    result,
    undo,
  }: Undoable & { result: (Task | Memory)[] }): TriageDecision {
    return { undo, message: formatConversionMessage(result, 1, formatter) || 'Already sorted' };
  }

  function applyChoice(choice: TriageChoice): Promise<boolean> {
    return onDecide(async () => {
      if (choice === 'later')
        return { ...(await triage.deferCapture(id)), message: 'Kept for later' };
      if (choice === 'trash')
        return { ...(await trash.moveToTrash([id])), message: 'Moved to Trash' };
      return describeConversion(await suggestions.convertCapturesToType([id], choice));
    });
  }

  function acceptSuggestion(): void {
    void onDecide(async () => describeConversion(await suggestions.acceptSuggestions([id])));
  }

  function mergeIntoTask(taskId: string): void {
    void onDecide(async () => ({
      ...(await duplicates.mergeIntoTask(id, taskId)),
      message: 'Merged into your Task',
    }));
  }

  return (
    <>
      <SwipeCard key={id} onChoose={applyChoice}>
        <OriginalCaptureCard capture={capture} isProminent />
        <ProposalCard analysis={analysis} onAccept={acceptSuggestion} onMerge={mergeIntoTask} />
      </SwipeCard>
      <View
        style={styles.buttons}
        onLayout={(event) => setButtonsHeight(event.nativeEvent.layout.height)}
      >
        {BUTTON_ORDER.map((choice) => {
          const { name, icon } = TRIAGE_CHOICES[choice];
          const color = choice === suggestedType ? 'onBrand' : 'text';
          return (
            <Touchable
              key={choice}
              aria-label={name}
              onPress={() => applyChoice(choice)}
              style={[styles.button, choice === suggestedType && styles.suggestedButton]}
            >
              <Icon name={icon} size="lg" color={color} />
              <StyledText variant="bodyStrong" color={color}>
                {name}
              </StyledText>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}
